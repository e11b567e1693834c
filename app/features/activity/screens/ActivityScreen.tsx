import { EmptyState, ErrorState, LoadingState } from '@app/components/EmptyState';
import { Screen } from '@app/components/screen/Screen';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline } from '@app/redux/selectors';

import { ActivityList } from '../components/ActivityList';
import { type ActivityQuery, useActivityQuery } from '../useActivityQuery';

/** Says why there is nothing to list. */
function EmptyActivity({ query }: { query: ActivityQuery }) {
  if (useAppSelector(selectIsOffline)) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Activity needs a connection"
        message="It will appear here as soon as you are back online."
      />
    );
  }
  if (query.isError) {
    return <ErrorState title="Activity didn’t load" error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState message="Loading activity…" />;
  }
  return (
    <EmptyState
      icon="history"
      title="No activity yet"
      message="When a piece is added, changed, moved or deleted, you’ll see here who did it."
    />
  );
}

export function ActivityScreen() {
  const query = useActivityQuery();
  const hasEntries = Boolean(query.data?.length);

  return (
    <Screen title="Activity" backLabel="Stock" isScrollable={!hasEntries}>
      {hasEntries ? <ActivityList query={query} /> : <EmptyActivity query={query} />}
    </Screen>
  );
}
