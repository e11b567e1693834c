import type { Item } from '@app/api/generated';

import {
  type Bucket,
  type Buckets,
  getRecord,
  listBucketRecords,
  memoizeByBucket,
} from '../buckets';
import { compactCode, normalizeWords } from './words';

/** Stands on each side of each code. A search text cannot contain it: it is a control character. */
export const CODE_DELIMITER = '\x1f';

export interface SearchEntry {
  item: Item;
  nameWords: string;
  /** The name, category, metal, colour, stones and size. */
  words: string;
  /** The product code and number, the certificate number and the tags. */
  codes: string;
}

export function listItemCodes(item: Item): (string | null)[] {
  return [item.productCode, item.productNo, item.certificateNo, item.barcodeId, item.rfidTagId];
}

function createEntry(item: Item): SearchEntry {
  const nameWords = normalizeWords(item.name);
  const words =
    nameWords +
    normalizeWords(item.category) +
    normalizeWords(item.metalType) +
    normalizeWords(item.colour) +
    normalizeWords(item.stoneDetails) +
    normalizeWords(item.size);
  return {
    item,
    nameWords,
    // Every other plural begins with its singular, and so is found by it.
    words: words.includes('ies ') ? words.replace(/(\w+)ies /g, '$&$1y ') : words,
    codes: CODE_DELIMITER + compactCode(listItemCodes(item).join(CODE_DELIMITER)) + CODE_DELIMITER,
  };
}

export const indexBucket = memoizeByBucket((bucket: Bucket<Item>): Bucket<SearchEntry> => {
  const entries: Record<string, SearchEntry> = {};
  for (const item of listBucketRecords(bucket)) {
    entries[item.id] = createEntry(item);
  }
  return entries;
});

let lastSortedItems: readonly Item[] = [];
let lastEntries: readonly SearchEntry[] = [];

/** Returns the entries of `items` in the order of `sortedItems`. */
export function listSearchEntries(
  items: Buckets<Item>,
  sortedItems: readonly Item[],
): readonly SearchEntry[] {
  if (sortedItems !== lastSortedItems) {
    const entryBuckets = items.map(indexBucket);
    lastEntries = sortedItems.map((item, index) => {
      // After an edit most items keep their position, which saves the lookup by id.
      const lastEntry = lastEntries[index];
      return lastEntry?.item === item ? lastEntry : getRecord(entryBuckets, item.id)!;
    });
    lastSortedItems = sortedItems;
  }
  return lastEntries;
}
