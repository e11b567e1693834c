import { createSelector } from '@reduxjs/toolkit';

import type { Item } from '@app/api/generated';
import { type Bucket, listBucketRecords, memoizeByBucket } from '@app/domain/replica/buckets';
import { selectItems } from '@app/redux/selectors';

type CountsByLocationId = Map<string, number>;

function addCount(counts: CountsByLocationId, locationId: string, count: number): void {
  counts.set(locationId, (counts.get(locationId) ?? 0) + count);
}

const countBucketItems = memoizeByBucket((bucket: Bucket<Item>) => {
  const counts: CountsByLocationId = new Map();
  listBucketRecords(bucket).forEach(item => addCount(counts, item.locationId, 1));
  return counts;
});

/** Counts items of every status, since each of them blocks deleting its location. */
export const selectItemCountsByLocationId = createSelector([selectItems], items => {
  const counts: CountsByLocationId = new Map();
  for (const bucket of items) {
    countBucketItems(bucket).forEach((count, locationId) => addCount(counts, locationId, count));
  }
  return counts;
});
