import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreventRemove } from '@react-navigation/native';

import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Icon } from '@app/components/Icon';
import { useToast } from '@app/components/overlays/ToastProvider';
import { ProgressBar } from '@app/components/ProgressBar';
import { Row } from '@app/components/Row';
import { ModalScreen, Screen } from '@app/components/screen/Screen';
import { Spinner } from '@app/components/Spinner';

interface StepRowProps {
  title: string;
  status: 'waiting' | 'running' | 'done';
  /** From 0 to 1, for a step whose progress is known. */
  fraction?: number;
}

const STATUS_MARKS: Record<StepRowProps['status'], ReactNode> = {
  waiting: <Icon name="circle-outline" size={24} />,
  running: <Spinner />,
  done: <Icon name="check-circle" size={24} color="success" />,
};

function StepRow({ title, status, fraction }: StepRowProps) {
  const showsProgress = status === 'running' && fraction !== undefined;
  const statusText = status === 'done' ? 'Done' : undefined;
  return (
    <Row
      title={title}
      titleVariant={status === 'running' ? 'bodyStrong' : 'body'}
      titleColor={status === 'waiting' ? 'secondaryText' : 'text'}
      leading={<View style={styles.mark}>{STATUS_MARKS[status]}</View>}
      value={showsProgress ? `${Math.floor(fraction * 100)}%` : statusText}
    >
      {showsProgress && (
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={fraction} />
        </View>
      )}
    </Row>
  );
}

interface StepListProps {
  title: string;
  fileName: string;
  children: ReactNode;
}

function StepList({ title, fileName, children }: StepListProps) {
  return (
    <View style={styles.centered}>
      <EmptyState icon="table-arrow-down" title={title} message={fileName} />
      <Group footer="A long list can take a minute. Keep Vitrine open.">{children}</Group>
    </View>
  );
}

export function UploadStep({ fileName, fraction }: { fileName: string; fraction: number }) {
  const isUploaded = fraction >= 1;
  return (
    <ModalScreen title="Import">
      <StepList title="Reading your list" fileName={fileName}>
        <StepRow
          title="Uploading the file"
          status={isUploaded ? 'done' : 'running'}
          fraction={fraction}
        />
        <StepRow title="Checking every row" status={isUploaded ? 'running' : 'waiting'} />
      </StepList>
    </ModalScreen>
  );
}

export function CommitStep({ fileName, isSaved }: { fileName: string; isSaved: boolean }) {
  const showToast = useToast();
  // Leaving would not stop the commit, only hide its outcome.
  usePreventRemove(true, () => showToast('Wait for the import to finish.'));
  return (
    <Screen title="Import">
      <StepList title="Importing" fileName={fileName}>
        <StepRow title="Saving the items" status={isSaved ? 'done' : 'running'} />
        <StepRow title="Updating this phone" status={isSaved ? 'running' : 'waiting'} />
      </StepList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { marginVertical: 'auto', paddingBottom: 48 },
  mark: { width: 24, alignItems: 'center' },
  progress: { marginTop: 8, marginBottom: 4 },
});
