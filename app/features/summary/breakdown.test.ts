import { createBuckets } from '@app/domain/replica/buckets';
import { filterItems } from '@app/domain/stock/itemFilters';
import { summarizeStock } from '@app/domain/stock/stockSummary';
import { buildItem, LOCATION_ID } from '@dev/testing/factories';

import { chooseMeasure, listBreakdownEntries } from './breakdown';

const LOCATIONS = { [LOCATION_ID]: { name: 'Showcase A' }, safe: { name: 'Safe' } };
const ITEMS = [
  buildItem({ karat: 22, netWeightG: 1, category: 'Ring' }),
  buildItem({ karat: 22, netWeightG: 1, category: 'Ring' }),
  buildItem({ karat: 22, netWeightG: 1, category: 'Ring', status: 'sold' }),
  buildItem({ metalType: 'Silver', karat: null, netWeightG: 8, locationId: 'safe' }),
];

it.each([
  ['metal', ['Silver: 1', 'Gold 22K: 2']],
  ['location', ['Safe: 1', 'Showcase A: 2']],
  ['category', ['No category: 1', 'Ring: 2']],
])('lists the heaviest %s first, with filters that find its items', (grouping, expectedRows) => {
  const entries = listBreakdownEntries(summarizeStock(createBuckets(ITEMS)), grouping, LOCATIONS);

  const rows = entries.map(entry => `${entry.label}: ${filterItems(ITEMS, entry.filters).length}`);

  expect(rows).toEqual(expectedRows);
});

it.each([
  [{ grossWeightG: 2, netWeightG: 1 }, 'netWeightMg'],
  [{ grossWeightG: 2 }, 'grossWeightMg'],
  [{}, 'pieceCount'],
])('compares a stock of %j by %s', (fields, expectedMeasure) => {
  expect(chooseMeasure(summarizeStock(createBuckets([buildItem(fields)])))).toBe(expectedMeasure);
});
