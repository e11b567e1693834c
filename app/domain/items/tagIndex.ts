/** Looks up items and audit lines by normalised tag. */
import { type Bucket, type Buckets, listBucketRecords, memoizeByBucket } from '../replica/buckets';
import { findInsertionIndex } from '../replica/sortedRecords';

export interface TaggedRecord {
  id: string;
  rfidTagId: string | null;
  barcodeId: string | null;
  isExpected?: boolean;
}

const getIdsByTag = memoizeByBucket((bucket: Bucket<TaggedRecord>) => {
  const idsByTag = new Map<string, string>();
  for (const { id, rfidTagId, barcodeId, isExpected } of listBucketRecords(bucket)) {
    // Only lines from the start of an audit keep their tags; an unexpected one follows its item.
    if (isExpected === false) {
      continue;
    }
    if (rfidTagId) {
      idsByTag.set(rfidTagId, id);
    }
    if (barcodeId) {
      idsByTag.set(barcodeId, id);
    }
  }
  return idsByTag;
});

const getSortedTags = memoizeByBucket((bucket: Bucket<TaggedRecord>) =>
  [...getIdsByTag(bucket).keys()].sort(),
);

/** Builds the indexes now, which the first lookup would otherwise have to do. */
export function buildTagIndex(buckets: Buckets<TaggedRecord>): void {
  buckets.forEach(getSortedTags);
}

export function findRecordByTag<T extends TaggedRecord>(
  buckets: Buckets<T>,
  tag: string,
): T | undefined {
  for (const bucket of buckets) {
    const id = getIdsByTag(bucket).get(tag);
    if (id) {
      return bucket[id];
    }
  }
  return undefined;
}

/** Whether a longer tag begins with `text`. */
export function isTagPrefix(buckets: Buckets<TaggedRecord>, text: string): boolean {
  const smallestLongerText = `${text}\0`;
  return buckets.some(bucket => {
    const tags = getSortedTags(bucket);
    return tags[findInsertionIndex(tags, smallestLongerText)]?.startsWith(text);
  });
}
