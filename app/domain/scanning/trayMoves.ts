/** Moving a scanned tray to one location. */
import type { Item } from '@app/api/generated';

import { splitIntoChunks } from '../chunks';
import { type Buckets, getRecord } from '../replica/buckets';
import type { MutationDraft } from '../replica/mutations';

// The server's limit for one request.
const MAX_MOVED_ITEM_COUNT = 5000;

export interface TrayEntry {
  tag: string;
  /** Null for an unregistered tag. */
  itemId: string | null;
}

/** An item's RFID tag and its barcode give the same key. */
export function getTrayEntryKey(entry: TrayEntry): string {
  return entry.itemId ?? entry.tag;
}

/** Leaves out unregistered tags, deleted items and items that are already in the location. */
export function listMovableItemIds(
  entries: readonly TrayEntry[],
  items: Buckets<Item>,
  locationId: string,
): string[] {
  return entries.flatMap(({ itemId }) => {
    const item = itemId && getRecord(items, itemId);
    return item && item.locationId !== locationId ? item.id : [];
  });
}

/** Returns one mutation, unless `itemIds` exceeds what the server takes in one request. */
export function createMoveMutations(itemIds: string[], locationId: string): MutationDraft[] {
  return splitIntoChunks(itemIds, MAX_MOVED_ITEM_COUNT).map(chunk => ({
    type: 'moveItems',
    itemIds: chunk,
    locationId,
  }));
}
