import type { Item } from '@app/api/generated';

import { MAX_QUANTITY } from '../items/quantity';
import type { Buckets } from '../replica/buckets';
import { createRecordSorter, getNaturalSortKey } from '../replica/sortedRecords';

export type ItemSort = 'newest' | 'code' | 'quantity';

// Keys are compared as text. Subtracting from these gives descending keys of a constant length.
const TIME_KEY_BASE = 9e14;
const QUANTITY_KEY_BASE = MAX_QUANTITY * 10;

const getCodeKey = (item: Item): string => getNaturalSortKey(item.productCode);

const SORTERS: Record<ItemSort, (items: Buckets<Item>) => readonly Item[]> = {
  // The items of one import have the same `createdAt`, so the code breaks the tie.
  newest: createRecordSorter(
    item => `${TIME_KEY_BASE - Date.parse(item.createdAt)}${getCodeKey(item)}`,
  ),
  code: createRecordSorter(getCodeKey),
  quantity: createRecordSorter(item => `${QUANTITY_KEY_BASE - item.quantity}${getCodeKey(item)}`),
};

/** Lists the newest item, the lowest code or the highest quantity first. */
export function sortItems(items: Buckets<Item>, sort: ItemSort): readonly Item[] {
  return SORTERS[sort](items);
}
