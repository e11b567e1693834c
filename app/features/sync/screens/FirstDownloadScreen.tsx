import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { StandaloneScreen } from '@app/components/screen/StandaloneScreen';
import { Spinner } from '@app/components/Spinner';
import { formatCount } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline } from '@app/redux/selectors';
import { useSession, useWorkspace } from '@app/sync/hooks';

export function FirstDownloadScreen() {
  const session = useSession();
  const workspace = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const itemCount = useAppSelector(state => state.syncStatus.downloadedItemCount);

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
          message={itemCount > 0 ? `${formatCount(itemCount, 'item')} so far` : 'One moment…'}
        >
          <Spinner />
        </EmptyState>
      )}
    </StandaloneScreen>
  );
}
