import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Icon } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { ModalScreen } from '@app/components/screen/Screen';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

import { MAX_FILE_MEGABYTES } from '../importRequests';
import { OFFLINE_REASON } from '../importText';
import { shareImportTemplate } from '../shareSpreadsheet';

interface FileStepProps {
  errorMessage: string | undefined;
  onChooseFile: () => Promise<void>;
}

export function FileStep({ errorMessage, onChooseFile }: FileStepProps) {
  const workspace = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <ModalScreen
      title="Import"
      footerNote={
        isOffline ? OFFLINE_REASON : `Excel (XLSX) or CSV, up to ${MAX_FILE_MEGABYTES} MB`
      }
      footer={
        <Button
          label="Choose a file"
          icon="folder-open-outline"
          isDisabled={isOffline}
          onPress={onChooseFile}
        />
      }
    >
      {errorMessage ? (
        <Banner icon="alert-circle-outline" tone="danger" message={errorMessage} />
      ) : null}
      <EmptyState
        icon="table-arrow-down"
        title="Bring in your stock list"
        message="Use the spreadsheet you already have. You see every change before it is made."
      />
      <Group>
        <Row
          title="Your own columns"
          detail="They are recognised by name, in any order."
          leading={<IconTile icon="table-column" tone="info" />}
        />
        <Row
          title="No tags yet?"
          detail="Each piece gets a barcode, ready for a label."
          leading={<IconTile icon="barcode" tone="gold" />}
        />
        <Row
          title="No duplicates"
          detail="A known product code updates its item."
          leading={<IconTile icon="sync" tone="success" />}
        />
      </Group>
      <Group footer="An empty spreadsheet with every column, to fill in on a computer.">
        <Row
          title="Share a template"
          titleColor="accent"
          trailing={<Icon name="export-variant" size={20} color="accent" />}
          isDisabled={isOffline}
          onPress={() => shareImportTemplate(workspace)}
        />
      </Group>
    </ModalScreen>
  );
}
