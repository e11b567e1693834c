/** Looks up items and audit lines by normalised tag. */
import { type Bucket, type Buckets, listBucketRecords, memoizeByBucket } from './buckets';

interface TaggedRecord {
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
  return buckets.some(bucket =>
    [...getIdsByTag(bucket).keys()].some(tag => tag !== text && tag.startsWith(text)),
  );
}
