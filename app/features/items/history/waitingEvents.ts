/** Predicts the history entries that this phone's queued changes will become. */
import type { ItemEvent } from '@app/api/generated';
import { computeAdjustedStock } from '@app/domain/items/quantity';
import type { Mutation, NewItem } from '@app/domain/replica/mutations';
import type { StoreData } from '@app/domain/replica/storeData';

import type { EventChange } from './describeEvent';

export type WaitingEvent = EventChange & Pick<ItemEvent, 'id' | 'reason' | 'at'>;

const EVENT_TYPES: Partial<Record<keyof NewItem, ItemEvent['type']>> = {
  quantity: 'qty',
  locationId: 'move',
  status: 'status',
};

function getChanges(item: NewItem, mutation: Mutation): Partial<NewItem> {
  if (mutation.type === 'updateItem' && mutation.itemId === item.id) {
    return mutation.changes;
  }
  if (mutation.type === 'adjustQuantity' && mutation.itemId === item.id) {
    return computeAdjustedStock(item, mutation) ?? {};
  }
  if (mutation.type === 'moveItems' && mutation.itemIds.includes(item.id)) {
    return { locationId: mutation.locationId };
  }
  return {};
}

function listFieldChanges(
  item: NewItem,
  changes: Partial<NewItem>,
  locations: StoreData['locations'],
): EventChange[] {
  const formatValue = (field: keyof NewItem, value: unknown) =>
    field === 'locationId' ? (locations[String(value)]?.name ?? '') : String(value ?? '');
  return (Object.keys(changes) as (keyof NewItem)[])
    .filter(field => changes[field] !== item[field])
    .map(field => ({
      type: EVENT_TYPES[field] ?? 'edit',
      field,
      oldValue: formatValue(field, item[field]),
      newValue: formatValue(field, changes[field]),
    }));
}

/** Newest first. `serverItem` is undefined while the item's creation is in `queue`. */
export function listWaitingEvents(
  itemId: string,
  serverItem: NewItem | undefined,
  queue: readonly Mutation[],
  locations: StoreData['locations'],
): WaitingEvent[] {
  const events: WaitingEvent[] = [];
  let item = serverItem;
  for (const mutation of queue) {
    const addEvent = (change: EventChange) =>
      events.unshift({
        ...change,
        id: `${mutation.id}/${change.field}`,
        reason: ('reason' in mutation && mutation.reason) || '',
        at: mutation.occurredAt,
      });
    if (mutation.type === 'createItem' && mutation.item.id === itemId) {
      item = mutation.item;
      addEvent({ type: 'create', field: 'quantity', oldValue: '', newValue: `${item.quantity}` });
    } else if (item) {
      const changes = getChanges(item, mutation);
      listFieldChanges(item, changes, locations).forEach(addEvent);
      item = { ...item, ...changes };
    }
  }
  return events;
}
