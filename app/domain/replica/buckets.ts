/**
 * An immutable map from UUID to record, split into 256 buckets. Changing one of 50,000 records
 * copies about 200 entries, and anything derived from a bucket is reused until that bucket changes.
 */
export type Bucket<T> = Readonly<Record<string, T>>;
export type Buckets<T> = readonly Bucket<T>[];

const BUCKET_COUNT = 256;

export const EMPTY_BUCKET: Bucket<never> = {};
export const EMPTY_BUCKETS: Buckets<never> = new Array(BUCKET_COUNT).fill(EMPTY_BUCKET);

function getBucketIndex(id: string): number {
  return parseInt(id.slice(-2), 16);
}

export function getRecord<T>(buckets: Buckets<T>, id: string): T | undefined {
  return buckets[getBucketIndex(id)]?.[id];
}

/** Caches `compute`'s result for as long as the bucket that it was given is in use. */
export function memoizeByBucket<T, Result extends object>(
  compute: (bucket: Bucket<T>) => Result,
): (bucket: Bucket<T>) => Result {
  const results = new WeakMap<Bucket<T>, Result>();
  return bucket => {
    let result = results.get(bucket);
    if (!result) {
      result = compute(bucket);
      results.set(bucket, result);
    }
    return result;
  };
}

export const listBucketRecords: <T>(bucket: Bucket<T>) => readonly T[] = memoizeByBucket(
  Object.values,
);

export function listRecords<T>(buckets: Buckets<T>): T[] {
  return ([] as T[]).concat(...buckets.map(listBucketRecords));
}

export function countRecords(buckets: Buckets<unknown>): number {
  return buckets.reduce((count, bucket) => count + listBucketRecords(bucket).length, 0);
}

/** Returns the records of `bucket` that `other` lacks or has in another version. */
export function listDifferingRecords<T extends { id: string }>(
  bucket: Bucket<T>,
  other: Bucket<T>,
): T[] {
  if (bucket === other) {
    return [];
  }
  // A copy of a bucket keeps its order, so the index rules out most records without a lookup.
  const otherRecords = listBucketRecords(other);
  return listBucketRecords(bucket).filter(
    (record, index) => record !== otherRecords[index] && record !== other[record.id],
  );
}

/** Makes any number of changes, copying each affected bucket once. */
export class BucketWriter<T extends { id: string }> {
  private readonly copies = new Map<number, Record<string, T>>();

  constructor(private readonly original: Buckets<T>) {}

  getRecord(id: string): T | undefined {
    const index = getBucketIndex(id);
    return (this.copies.get(index) ?? this.original[index])?.[id];
  }

  setRecord(record: T): void {
    this.getCopy(record.id)[record.id] = record;
  }

  deleteRecord(id: string): void {
    delete this.getCopy(id)[id];
  }

  getBuckets(): Buckets<T> {
    if (this.copies.size === 0) {
      return this.original;
    }
    return this.original.map((bucket, index) => this.copies.get(index) ?? bucket);
  }

  private getCopy(id: string): Record<string, T> {
    const index = getBucketIndex(id);
    let copy = this.copies.get(index);
    if (!copy) {
      copy = { ...this.original[index] };
      this.copies.set(index, copy);
    }
    return copy;
  }
}

export function createBuckets<T extends { id: string }>(records: readonly T[]): Buckets<T> {
  const writer = new BucketWriter<T>(EMPTY_BUCKETS);
  records.forEach(record => writer.setRecord(record));
  return writer.getBuckets();
}
