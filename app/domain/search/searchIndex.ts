import type { Item } from '@app/api/generated';

import { type Bucket, type Buckets, listBucketRecords, memoizeByBucket } from '../replica/buckets';
import { compactCode, normalizeWords } from './words';

/** Stands on each side of each code. A search text cannot contain it: it is a control character. */
export const CODE_DELIMITER = '\x1f';

export interface SearchEntry {
  item: Item;
  /** The item's index in the sorted list that `indexItems` was last given. */
  sortedIndex: number;
  isInStock: boolean;
  nameWords: string;
  /** The name, category, metal, colour, stones and size. */
  words: string;
  /** The product code and number, the certificate number and the tags. */
  codes: string;
}

export interface BucketIndex {
  entries: SearchEntry[];
  /** The codes of all the entries, so that one comparison can rule them all out. */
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
    sortedIndex: 0,
    isInStock: item.status === 'in_stock',
    nameWords,
    // Every other plural begins with its singular, and so is found by it.
    words: words.includes('ies ') ? words.replace(/(\w+)ies /g, '$&$1y ') : words,
    codes: CODE_DELIMITER + compactCode(listItemCodes(item).join(CODE_DELIMITER)) + CODE_DELIMITER,
  };
}

const entriesByItem = new WeakMap<Item, SearchEntry>();

/** An unchanged item keeps its entry, and so its `sortedIndex`, when its bucket changes. */
function getEntry(item: Item): SearchEntry {
  let entry = entriesByItem.get(item);
  if (!entry) {
    entry = createEntry(item);
    entriesByItem.set(item, entry);
  }
  return entry;
}

export const indexBucket = memoizeByBucket((bucket: Bucket<Item>): BucketIndex => {
  const entries = listBucketRecords(bucket).map(getEntry);
  return { entries, codes: entries.map(entry => entry.codes).join('') };
});

let lastSortedItems: readonly Item[] = [];

/**
 * Returns the index of each bucket, with every `sortedIndex` set from `sortedItems`. A search reads
 * the entries by bucket, as they lie in memory: in sorted order, cache misses double its time.
 */
export function indexItems(
  items: Buckets<Item>,
  sortedItems: readonly Item[],
): readonly BucketIndex[] {
  const indexes = items.map(indexBucket);
  if (sortedItems !== lastSortedItems) {
    sortedItems.forEach((item, sortedIndex) => {
      if (item !== lastSortedItems[sortedIndex]) {
        getEntry(item).sortedIndex = sortedIndex;
      }
    });
    lastSortedItems = sortedItems;
  }
  return indexes;
}
