import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { ProgressBar } from '@app/components/ProgressBar';
import { StandaloneScreen } from '@app/components/screen/StandaloneScreen';
import { Spinner } from '@app/components/Spinner';
import { formatCount, formatInteger } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline } from '@app/redux/selectors';
import type { DownloadProgress } from '@app/redux/syncStatusSlice';
import { useSession, useWorkspace } from '@app/sync/hooks';

function describeProgress({ received, total }: DownloadProgress): string {
  const items = `${formatInteger(received.itemCount)} of ${formatCount(total.itemCount, 'item')}`;
  const areOnlyAuditsLeft =
    received.itemCount === total.itemCount && received.auditLineCount < total.auditLineCount;
  return areOnlyAuditsLeft ? `${items}. Now the audits…` : items;
}

function computeFraction({ received, total }: DownloadProgress): number {
  const totalCount = total.itemCount + total.auditLineCount;
  return (received.itemCount + received.auditLineCount) / Math.max(totalCount, 1);
}

export function FirstDownloadScreen() {
  const session = useSession();
  const workspace = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const progress = useAppSelector(state => state.syncStatus.downloadProgress);

  return (
    <StandaloneScreen>
      {isOffline ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title="Waiting for a connection"
          message="Vitrine downloads your store once. After that it works offline."
        >
          <Button label="Try again" onPress={() => workspace.syncNow()} />
          <Button label="Sign out" variant="plain" onPress={() => session.signOut()} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="Downloading your store"
          message={progress ? describeProgress(progress) : 'One moment…'}
        >
          {progress ? (
            <ProgressBar label="Downloaded" fraction={computeFraction(progress)} />
          ) : (
            <Spinner />
          )}
        </EmptyState>
      )}
    </StandaloneScreen>
  );
}
