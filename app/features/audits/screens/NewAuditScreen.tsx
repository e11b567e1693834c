import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { startAudit } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { TextField } from '@app/components/form/TextField';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { ModalScreen } from '@app/components/screen/Screen';
import { useDiscardGuard } from '@app/components/screen/useDiscardGuard';
import { formatCount, formatDate } from '@app/domain/format';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectAudit, selectLocations } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

import { selectInStockCounts, selectStartBlockedReason } from '../selectors';

const newAuditSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name').max(80, 'Use at most 80 characters'),
});

/** The ids of the selected locations, or null for all locations. */
type Scope = string[] | null;

function ScopeFields({ scope, onChange }: { scope: Scope; onChange: (scope: Scope) => void }) {
  const locations = useAppSelector(selectLocations);
  const inStockCounts = useAppSelector(selectInStockCounts);
  return (
    <>
      <Group label="What to count">
        <ChoiceRow
          role="radio"
          title="All locations"
          isChecked={scope === null}
          onPress={() => onChange(null)}
        />
        <ChoiceRow
          role="radio"
          title="Selected locations"
          isChecked={scope !== null}
          onPress={() => onChange(scope ?? [])}
        />
      </Group>
      {scope && (
        <Group label="Locations">
          {locations.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              title={name}
              detail={`${formatCount(inStockCounts.get(id) ?? 0, 'item')} in stock`}
              isChecked={scope.includes(id)}
              onPress={() =>
                onChange(scope.includes(id) ? scope.filter(other => other !== id) : [...scope, id])
              }
            />
          ))}
        </Group>
      )}
    </>
  );
}

export function NewAuditScreen({ navigation }: ScreenProps<'NewAudit'>) {
  const workspace = useWorkspace();
  const inStockCounts = useAppSelector(selectInStockCounts);
  const startBlockedReason = useAppSelector(selectStartBlockedReason);
  const [scope, setScope] = useState<Scope>(null);
  const locationIds = useAppSelector(selectLocations)
    .map(({ id }) => id)
    .filter(id => scope?.includes(id) ?? true);
  const itemCount = locationIds.reduce((sum, id) => sum + (inStockCounts.get(id) ?? 0), 0);

  const form = useForm({
    resolver: zodResolver(newAuditSchema),
    defaultValues: { name: `Audit ${formatDate(new Date())}` },
  });
  const allowClosing = useDiscardGuard(form.formState.isDirty || Boolean(scope?.length));
  const { isSubmitting, submitForm } = useFormSubmission(form, async ({ name }) => {
    const body = { storeId: workspace.storeId, name, scopeLocationIds: scope ? locationIds : [] };
    const audit = await workspace.runOnline(client => startAudit({ client, body }));
    allowClosing();
    // If the pull after the request failed, the list shows the audit when it arrives.
    if (selectAudit(workspace.store.getState(), audit.id)) {
      navigation.replace('AuditSession', { auditId: audit.id });
    } else {
      navigation.goBack();
    }
  });

  const scopeReason =
    scope && locationIds.length === 0 ? 'Choose at least one location.' : undefined;
  // The new audit itself is an open one, and arrives before this screen closes.
  const blockedReason = isSubmitting ? undefined : (startBlockedReason ?? scopeReason);

  return (
    <ModalScreen
      title="New audit"
      footerNote={blockedReason ?? `${formatCount(itemCount, 'item')} to count`}
      footer={
        <Button
          label="Start audit"
          isDisabled={Boolean(blockedReason)}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormErrorBanner control={form.control} />
      <Group>
        <TextField control={form.control} name="name" label="Name" returnKeyType="done" />
      </Group>
      <ScopeFields scope={scope} onChange={setScope} />
    </ModalScreen>
  );
}
