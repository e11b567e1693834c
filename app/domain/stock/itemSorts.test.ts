import { buildItem } from '@dev/testing/factories';

import { createBuckets } from '../replica/buckets';
import { sortItems } from './itemSorts';

const ITEMS = createBuckets([
  buildItem({ productCode: 'RG-10', quantity: 9999, createdAt: '2027-01-09T09:00:00Z' }),
  buildItem({ productCode: 'rg-2', quantity: 0, createdAt: '2027-01-09T09:00:00Z' }),
  buildItem({ productCode: 'SG-1', quantity: 9, createdAt: '2027-01-09T09:00:00.500000Z' }),
  buildItem({ productCode: 'BG-7', quantity: 10, createdAt: '1999-12-31T09:00:00Z' }),
]);

it.each([
  ['newest', ['SG-1', 'rg-2', 'RG-10', 'BG-7']],
  ['code', ['BG-7', 'rg-2', 'RG-10', 'SG-1']],
  ['quantity', ['RG-10', 'BG-7', 'SG-1', 'rg-2']],
] as const)('sorts by %s', (sort, expectedCodes) => {
  expect(sortItems(ITEMS, sort).map(item => item.productCode)).toEqual(expectedCodes);
});
