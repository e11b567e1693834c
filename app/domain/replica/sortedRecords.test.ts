import fc from 'fast-check';

import { BucketWriter, EMPTY_BUCKETS, listRecords } from './buckets';
import { createRecordSorter, getNaturalSortKey } from './sortedRecords';

it.each([
  ['RG-2', 'RG-10'],
  ['rg-1', 'RG-2'],
  ['RG-009', 'RG-10'],
  ['RG-10', 'RG-10A'],
  ['999', 'A1'],
])('sorts %s before %s', (first, second) => {
  expect(getNaturalSortKey(first) < getNaturalSortKey(second)).toBe(true);
});

it('gives the result of a full sort after any sequence of changes', () => {
  const change = fc.record({
    id: fc.integer({ min: 10, max: 30 }).map(String),
    rank: fc.option(fc.constantFrom('a', 'b', 'c')),
  });
  const compareRecords = (first, second) =>
    (first.rank + first.id).localeCompare(second.rank + second.id);

  const property = fc.property(fc.array(fc.array(change)), batches => {
    const sortRecords = createRecordSorter(record => record.rank);
    let buckets = EMPTY_BUCKETS;
    for (const batch of batches) {
      const writer = new BucketWriter(buckets);
      batch.forEach(record =>
        record.rank ? writer.setRecord(record) : writer.deleteRecord(record.id),
      );
      buckets = writer.getBuckets();

      expect(sortRecords(buckets)).toEqual(listRecords(buckets).sort(compareRecords));
    }
  });

  fc.assert(property, { seed: 1 });
});
