import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { StandaloneScreen } from '@app/components/screen/StandaloneScreen';
import { useSession } from '@app/sync/hooks';

export function StorageFailedScreen() {
  const session = useSession();
  return (
    <StandaloneScreen>
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title="Can’t open this phone’s data"
        message="Nothing has been erased. Check that the phone has free space, then try again."
      >
        <Button label="Try again" onPress={() => session.restoreSession()} />
        {session.getUser() && (
          <Button label="Sign out" variant="plain" onPress={() => session.signOut()} />
        )}
      </EmptyState>
    </StandaloneScreen>
  );
}
