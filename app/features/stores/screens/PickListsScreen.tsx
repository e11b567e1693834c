import { useState } from 'react';

import { type PickList, updatePickList } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { IconButton } from '@app/components/IconButton';
import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/screen/Screen';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { createPickListValueSchema, REQUIRED_METAL } from '@app/domain/stores';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectPickListValues } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

const KINDS = [
  { value: 'metal', label: 'Metals' },
  { value: 'karat', label: 'Karats' },
  { value: 'colour', label: 'Colours' },
] as const;

export function PickListsScreen() {
  const workspace = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const [kind, setKind] = useState<PickList['kind']>('metal');
  const [isAdding, setIsAdding] = useState(false);
  const values = useAppSelector(state => selectPickListValues(state, kind));
  const formatValue = (value: string) => (kind === 'karat' ? `${value}K` : value);

  function changeValues(getNewValues: (values: string[]) => string[]): Promise<PickList> {
    return workspace.runOnline(client => {
      // Read after `runOnline` has pulled, so that another phone's change is kept.
      const currentValues = selectPickListValues(workspace.store.getState(), kind);
      const path = { store_id: workspace.storeId, kind };
      return updatePickList({ client, path, body: { values: getNewValues(currentValues) } });
    });
  }

  return (
    <Screen
      title="Pick lists"
      backLabel="Settings"
      footer={
        <Button
          label={`Add ${kind}`}
          icon="plus"
          isDisabled={isOffline}
          onPress={() => setIsAdding(true)}
        />
      }
      footerNote={isOffline ? 'Changing these lists needs a connection.' : undefined}
    >
      <SegmentedControl segments={KINDS} value={kind} onChange={setKind} />
      {values.length === 0 ? (
        <EmptyState
          icon="gold"
          tone="gold"
          title={`No ${kind}s`}
          message="Add the ones that the item form should offer."
        />
      ) : (
        <Group footer="The item form offers these. Items keep a value that you remove.">
          {values.map(value =>
            kind === 'metal' && value === REQUIRED_METAL ? (
              <Row key={value} title={value} value="Always offered" />
            ) : (
              <Row
                key={value}
                title={formatValue(value)}
                action={
                  <IconButton
                    icon="minus-circle-outline"
                    label={`Remove ${formatValue(value)}`}
                    color="danger"
                    isDisabled={isOffline}
                    onPress={() =>
                      changeValues(current => current.filter(other => other !== value))
                    }
                  />
                }
              />
            ),
          )}
        </Group>
      )}
      {isAdding && (
        <PromptDialog
          title={`New ${kind}`}
          label={kind === 'karat' ? 'Karat' : 'Name'}
          inputProps={kind === 'karat' ? { inputMode: 'numeric' } : { autoCapitalize: 'sentences' }}
          schema={createPickListValueSchema(kind, values)}
          submitLabel={`Add ${kind}`}
          onSubmit={value => changeValues(current => [...current, value])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
