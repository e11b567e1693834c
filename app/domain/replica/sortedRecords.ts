import { type Buckets, EMPTY_BUCKETS, listDifferingRecords, listRecords } from './buckets';

// Above this many changed records, one sort is faster than reinserting each.
const MAX_REINSERT_COUNT = 1000;

function subtractBuckets<T extends { id: string }>(buckets: Buckets<T>, other: Buckets<T>): T[] {
  return buckets.flatMap((bucket, index) => listDifferingRecords(bucket, other[index]!));
}

export function findInsertionIndex(sortedKeys: string[], key: string): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedKeys[middle]! < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns a key that sorts text without regard to case, and RG-2 before RG-10. */
export function getNaturalSortKey(text: string): string {
  return text
    .toLowerCase()
    .replace(
      /0*(\d+)/g,
      (_, digits: string) => `0${String.fromCharCode(48 + digits.length)}${digits}`,
    );
}

/**
 * Creates a function that lists records in ascending order of `getSortKey`. It remembers its last
 * result and reinserts the changed records, because sorting 50,000 takes 300 ms in Hermes.
 */
export function createRecordSorter<T extends { id: string }>(
  getSortKey: (record: T) => string,
): (buckets: Buckets<T>) => readonly T[] {
  const getUniqueKey = (record: T) => `${getSortKey(record)}\t${record.id}`;
  let lastBuckets: Buckets<T> = EMPTY_BUCKETS;
  let sortedKeys: string[] = [];
  let sortedRecords: T[] = [];

  function sortAllRecords(buckets: Buckets<T>): void {
    const entries = listRecords(buckets).map(record => ({ key: getUniqueKey(record), record }));
    entries.sort((first, second) => (first.key < second.key ? -1 : 1));
    sortedKeys = entries.map(entry => entry.key);
    sortedRecords = entries.map(entry => entry.record);
  }

  function reinsertRecords(removedRecords: T[], addedRecords: T[]): void {
    sortedRecords = sortedRecords.slice();
    // A record whose key is unchanged is replaced where it stands, which shifts no others.
    const removedKeys = new Set(removedRecords.map(getUniqueKey));
    for (const record of addedRecords) {
      const key = getUniqueKey(record);
      const index = findInsertionIndex(sortedKeys, key);
      if (removedKeys.delete(key)) {
        sortedRecords[index] = record;
      } else {
        sortedKeys.splice(index, 0, key);
        sortedRecords.splice(index, 0, record);
      }
    }
    for (const key of removedKeys) {
      const index = findInsertionIndex(sortedKeys, key);
      sortedKeys.splice(index, 1);
      sortedRecords.splice(index, 1);
    }
  }

  return buckets => {
    if (buckets !== lastBuckets) {
      const removedRecords = subtractBuckets(lastBuckets, buckets);
      const addedRecords = subtractBuckets(buckets, lastBuckets);
      if (removedRecords.length + addedRecords.length > MAX_REINSERT_COUNT) {
        sortAllRecords(buckets);
      } else {
        reinsertRecords(removedRecords, addedRecords);
      }
      lastBuckets = buckets;
    }
    return sortedRecords;
  };
}
