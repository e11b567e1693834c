import { useMemo } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import { type ItemEvent, listItemEvents } from '@app/api/generated';
import { fetchAllPages } from '@app/api/pagination';
import { getRecord } from '@app/domain/replica/buckets';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationsById } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';
import { useCachedQuery } from '@app/sync/useCachedQuery';

import { listWaitingEvents, type WaitingEvent } from './waitingEvents';

interface ItemHistory {
  waitingEvents: WaitingEvent[];
  query: UseQueryResult<ItemEvent[]>;
}

export function useItemHistory(itemId: string): ItemHistory {
  const { storeId } = useWorkspace();
  const locations = useAppSelector(selectLocationsById);
  const queue = useAppSelector(state => state.replica.mutationQueue);
  const serverItem = useAppSelector(({ replica }) =>
    replica.serverState ? getRecord(replica.serverState.items, itemId) : undefined,
  );

  const path = { store_id: storeId, item_id: itemId };
  const query = useCachedQuery({
    kind: 'itemEvents',
    id: itemId,
    version: serverItem?.updatedAt,
    isEnabled: serverItem !== undefined,
    fetchData: client => fetchAllPages(page => listItemEvents({ client, path, query: page })),
  });
  const waitingEvents = useMemo(
    () => listWaitingEvents(itemId, serverItem, queue, locations),
    [itemId, serverItem, queue, locations],
  );
  return { waitingEvents, query };
}
