import { buildItem } from '@dev/testing/factories';

import { BucketWriter, createBuckets, getRecord } from './buckets';

it('leaves the original buckets unchanged by a write', () => {
  const item = buildItem({ name: 'Before' });
  const buckets = createBuckets([item]);

  new BucketWriter(buckets).setRecord({ ...item, name: 'After' });

  expect(getRecord(buckets, item.id).name).toBe('Before');
});

it('copies only the bucket of a changed record', () => {
  const items = Array.from({ length: 1000 }, () => buildItem());
  const buckets = createBuckets(items);
  const writer = new BucketWriter(buckets);

  writer.deleteRecord(items[0].id);

  expect(writer.getBuckets().filter((bucket, index) => bucket !== buckets[index])).toHaveLength(1);
});
