import dayjs from 'dayjs';

import type { ItemEvent } from '@app/api/generated';
import { SALE_REASON } from '@app/domain/items/adjustments';

export interface ActivityEntry {
  event: ItemEvent;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** The sale of a last piece logs its quantity and its status, and the first already says "Sold". */
function isRedundantSaleStatus({ type, newValue, reason }: ItemEvent): boolean {
  return type === 'status' && newValue === 'sold' && reason === SALE_REASON;
}

/** Lists `events` newest first, and marks where each day of the phone's time zone begins and ends. */
export function listActivityEntries(events: readonly ItemEvent[]): ActivityEntry[] {
  // The server lists events as it received them, and a change made offline arrives late.
  const sortedEvents = events
    .filter(event => !isRedundantSaleStatus(event))
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  const days = sortedEvents.map(event => dayjs(event.at).format('YYYY-MM-DD'));
  return sortedEvents.map((event, index) => ({
    event,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}
