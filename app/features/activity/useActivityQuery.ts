import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type ItemEvent, listStoreEvents } from '@app/api/generated';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

import { type ActivityEntry, listActivityEntries } from './activityEntries';

export type ActivityQuery = UseInfiniteQueryResult<ActivityEntry[]>;

const PAGE_SIZE = 100;

function selectEntries({ pages }: InfiniteData<{ results: ItemEvent[] }>): ActivityEntry[] {
  return listActivityEntries(pages.flatMap(page => page.results));
}

export function useActivityQuery(): ActivityQuery {
  const { client, storeId } = useWorkspace();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);

  return useInfiniteQuery({
    queryKey: ['storeEvents'],
    queryFn: async ({ pageParam: cursor }: { pageParam: string | null }) => {
      const query = { cursor, limit: PAGE_SIZE };
      return (await listStoreEvents({ client, path: { store_id: storeId }, query })).data;
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectEntries,
    // Enabling fetches again: on reconnection, and on return from an item that may have changed.
    enabled: isFocused && !isOffline,
    // A cached query would fetch every page of the last visit again.
    gcTime: 0,
  });
}
