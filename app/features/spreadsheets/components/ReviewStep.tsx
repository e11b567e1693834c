import { useState } from 'react';

import type { ImportPreview, ImportUpdate } from '@app/api/generated';
import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { Row } from '@app/components/Row';
import { ModalScreen } from '@app/components/screen/Screen';
import { ScreenScrollView } from '@app/components/screen/ScreenScrollView';
import { useDiscardGuard } from '@app/components/screen/useDiscardGuard';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { TextButton } from '@app/components/TextButton';
import { formatCount } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline } from '@app/redux/selectors';

import {
  describeIgnoredColumns,
  findCommitBlocker,
  getCommitLabel,
  OFFLINE_REASON,
} from '../importText';
import { ColumnsTab } from './ColumnsTab';
import { RowsTab } from './RowsTab';

const TABS = { rows: RowsTab, columns: ColumnsTab };

interface ReviewStepProps {
  preview: ImportPreview;
  isUpdating: boolean;
  /** An update that is running or has failed. Until it succeeds, `preview` may be outdated. */
  unconfirmedUpdate: ImportUpdate | null;
  errorMessage: string | undefined;
  onUpdate: (update: ImportUpdate) => void;
  onChooseFile: () => Promise<void>;
  onConfirm: () => Promise<void>;
}

interface CommitButtonProps extends Pick<ReviewStepProps, 'preview' | 'onConfirm'> {
  isDisabled: boolean;
}

function CommitButton({ preview, isDisabled, onConfirm }: CommitButtonProps) {
  const requestConfirmation = useConfirmation();
  const label = getCommitLabel(preview);

  async function confirmImport(): Promise<void> {
    const isConfirmed =
      preview.invalidCount === 0 ||
      (await requestConfirmation({
        title: `Leave out ${formatCount(preview.invalidCount, 'row')}?`,
        message: 'Rows with problems aren’t imported. You can correct them and import them later.',
        confirmLabel: label,
      }));
    if (isConfirmed) {
      await onConfirm();
    }
  }

  return <Button label={label} isDisabled={isDisabled} onPress={confirmImport} />;
}

export function ReviewStep({
  preview,
  isUpdating,
  unconfirmedUpdate,
  errorMessage,
  onUpdate,
  onChooseFile,
  onConfirm,
}: ReviewStepProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const [tabName, setTabName] = useState<keyof typeof TABS>('rows');
  const [hasChangedOptions, setHasChangedOptions] = useState(false);
  useDiscardGuard(hasChangedOptions);

  function updateOptions(update: ImportUpdate): void {
    setHasChangedOptions(true);
    onUpdate(update);
  }

  const Tab = TABS[tabName];
  const isDisabled = isOffline || isUpdating;
  const mappedCount = preview.columns.filter(column => column.field).length;
  const blocker = isOffline ? OFFLINE_REASON : findCommitBlocker(preview);

  return (
    <ModalScreen
      title="Import"
      isScrollable={false}
      footerNote={isUpdating ? undefined : blocker}
      footer={
        unconfirmedUpdate ? (
          <Button
            label={isUpdating ? 'Checking the rows…' : 'Try again'}
            isBusy={isUpdating}
            isDisabled={isOffline}
            onPress={() => onUpdate(unconfirmedUpdate)}
          />
        ) : (
          <CommitButton preview={preview} isDisabled={Boolean(blocker)} onConfirm={onConfirm} />
        )
      }
    >
      {errorMessage ? (
        <Banner icon="alert-circle-outline" tone="danger" message={errorMessage} />
      ) : null}
      <SegmentedControl
        segments={[
          { value: 'rows', label: 'Preview' },
          { value: 'columns', label: `Columns ${mappedCount} of ${preview.columns.length}` },
        ]}
        value={tabName}
        onChange={setTabName}
      />
      <ScreenScrollView key={tabName}>
        <Group>
          <Row
            title={preview.fileName}
            titleVariant="bodyStrong"
            titleLineCount={1}
            detail={describeIgnoredColumns(preview)}
            leading={<IconTile icon="file-table-outline" />}
            action={
              <TextButton
                label="Change"
                accessibleName="Change the file"
                isDisabled={isDisabled}
                onPress={onChooseFile}
              />
            }
          />
        </Group>
        <Tab
          // A native switch snaps back unless its value follows the tap at once.
          preview={{
            ...preview,
            updateStock: unconfirmedUpdate?.updateStock ?? preview.updateStock,
          }}
          isDisabled={isDisabled}
          onUpdate={updateOptions}
        />
      </ScreenScrollView>
    </ModalScreen>
  );
}
