import { EmptyState, ErrorState, LoadingState } from '@app/components/EmptyState';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline } from '@app/redux/selectors';

import type { ReportLines } from '../hooks/useReportLines';

/** Shown until an older audit's lines have loaded. */
export function LinesLoadingState({ error, refetch }: Pick<ReportLines, 'error' | 'refetch'>) {
  const isOffline = useAppSelector(selectIsOffline);
  if (!error) {
    return <LoadingState message="Loading the items…" />;
  }
  return isOffline ? (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title="Not on this phone yet"
      message="This audit’s items will load when you are back online."
    />
  ) : (
    <ErrorState title="The items didn’t load" error={error} onRetry={refetch} />
  );
}
