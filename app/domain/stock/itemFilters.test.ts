import { buildItem } from '@dev/testing/factories';

import { countFieldValues, filterItems } from './itemFilters';

const ITEMS = [
  buildItem({ name: 'A', karat: 22, category: 'Ring', colour: 'Yellow', price: 0 }),
  buildItem({ name: 'B', karat: 18, category: 'ring', status: 'sold', price: 10 }),
  buildItem({ name: 'C', metalType: 'Silver', karat: null, locationId: 'safe' }),
];

it.each([
  [{}, ['A', 'B', 'C']],
  [{ karat: [] }, ['A', 'B', 'C']],
  [{ metalType: ['Gold'], karat: [22] }, ['A']],
  [{ karat: [18, 22] }, ['A', 'B']],
  [{ karat: [null] }, ['C']],
  [{ colour: ['Yellow'] }, ['A']],
  [{ locationId: ['safe'] }, ['C']],
  [{ status: ['sold'] }, ['B']],
  [{ category: ['Ring'] }, ['A', 'B']],
  [{ category: [''] }, ['C']],
  [{ emptyField: 'price' }, ['C']],
  [{ metalType: ['Silver'], karat: [22] }, []],
])('filters by %j', (filters, expectedNames) => {
  expect(filterItems(ITEMS, filters).map(item => item.name)).toEqual(expectedNames);
});

it('counts a category once, whatever its case', () => {
  expect([...countFieldValues(ITEMS, 'category').values()]).toEqual([
    { value: 'Ring', itemCount: 2 },
    { value: '', itemCount: 1 },
  ]);
});
