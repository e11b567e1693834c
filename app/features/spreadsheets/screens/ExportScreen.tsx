import { useState } from 'react';

import { Button } from '@app/components/Button';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { ModalScreen } from '@app/components/screen/Screen';
import { formatCount } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectItemCount } from '@app/redux/selectors';
import { useIsOwner, useWorkspace } from '@app/sync/hooks';

import { OwnerOnlyScreen } from '../components/OwnerOnlyScreen';
import { type FileFormat, shareStockExport } from '../shareSpreadsheet';

const TITLE = 'Export';

export function ExportScreen() {
  const workspace = useWorkspace();
  const isOwner = useIsOwner();
  const isOffline = useAppSelector(selectIsOffline);
  const itemCount = useAppSelector(selectItemCount);
  const [format, setFormat] = useState<FileFormat>('xlsx');

  if (!isOwner) {
    return <OwnerOnlyScreen title={TITLE} />;
  }
  if (itemCount === 0) {
    return (
      <ModalScreen title={TITLE} closeLabel="Close">
        <EmptyState
          icon="table-arrow-up"
          title="Nothing to export yet"
          message="Once you have added items, you can save them as a spreadsheet here."
        />
      </ModalScreen>
    );
  }

  return (
    <ModalScreen
      title={TITLE}
      closeLabel="Close"
      footerNote={isOffline ? 'Exporting needs a connection.' : undefined}
      footer={
        <Button
          label={`Export ${formatCount(itemCount, 'item')}`}
          icon="export-variant"
          isDisabled={isOffline}
          onPress={() => shareStockExport(workspace, format)}
        />
      }
    >
      <EmptyState
        icon="table-arrow-up"
        title="Your stock in one file"
        message="Every item, sold ones too, with every detail but its photo."
      />
      <Group
        label="File type"
        footer="To change many items at once, edit the file and import it again."
      >
        <ChoiceRow
          role="radio"
          title="Excel (XLSX)"
          detail="Best for editing. Long tags stay intact."
          leading={<IconTile icon="file-table-outline" tone="success" />}
          isChecked={format === 'xlsx'}
          onPress={() => setFormat('xlsx')}
        />
        <ChoiceRow
          role="radio"
          title="CSV"
          detail="For accounting and shop programs."
          leading={<IconTile icon="file-delimited-outline" tone="silver" />}
          isChecked={format === 'csv'}
          onPress={() => setFormat('csv')}
        />
      </Group>
    </ModalScreen>
  );
}
