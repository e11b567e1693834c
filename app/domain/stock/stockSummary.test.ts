import fc from 'fast-check';

import { buildItem } from '@dev/testing/factories';

import { createBuckets } from '../replica/buckets';
import { getFineGoldMg, sumListedWeightMg, summarizeStock } from './stockSummary';

const SILVER = { metalType: 'Silver', karat: null };

function summarizeItems(fieldsList) {
  return summarizeStock(createBuckets(fieldsList.map(buildItem)));
}

it('multiplies weights and prices by quantity', () => {
  const { inStock } = summarizeItems([
    { quantity: 3, grossWeightG: 0.1, netWeightG: 0.07, price: 19.99 },
    { ...SILVER, grossWeightG: 1.005, netWeightG: 1.001, price: 0.2 },
  ]);

  expect(inStock).toMatchObject({
    itemCount: 2,
    pieceCount: 4,
    grossWeightMg: 1305,
    netWeightMg: 1211,
    valueThousandths: 60_170,
  });
});

it.each([
  [[{ karat: 22, netWeightG: 10, quantity: 2 }], 18_333],
  [[{ karat: 24, netWeightG: 31.103 }], 31_103],
  [[{ karat: 18, grossWeightG: 5 }], 0],
  [[{ ...SILVER, netWeightG: 10 }], 0],
  // Rounding each item's 916.67 mg would give 2,751.
  [Array(3).fill({ karat: 22, netWeightG: 1 }), 2750],
])('computes the fine gold of %j as %i mg', (fieldsList, expectedMg) => {
  expect(getFineGoldMg(summarizeItems(fieldsList).inStock)).toBe(expectedMg);
});

it('totals missing items apart, and leaves out sold and archived ones', () => {
  const summary = summarizeItems([
    { status: 'in_stock', grossWeightG: 1 },
    { status: 'missing', grossWeightG: 2 },
    { status: 'sold', grossWeightG: 4 },
    { status: 'archived', grossWeightG: 8 },
  ]);

  expect(summary).toMatchObject({
    inStock: { grossWeightMg: 1000 },
    missing: { grossWeightMg: 2000 },
    groups: { metal: [{ grossWeightMg: 1000 }] },
  });
});

it('counts the items in stock that have no weight or price', () => {
  const summary = summarizeItems([{ grossWeightG: 0, price: 0 }, { price: 5 }, { status: 'sold' }]);

  expect(summary.emptyFieldCounts).toEqual({ grossWeightG: 1, netWeightG: 2, price: 0 });
});

it.each([
  ['metal', [{ karat: 22 }, { karat: 22 }, { karat: 18 }, SILVER]],
  ['location', [{ locationId: 'a' }, { locationId: 'a' }, { locationId: 'b' }, {}]],
  ['category', [{ category: 'Ring' }, { category: 'ring' }, { category: 'Chain' }, {}]],
])('groups by %s', (grouping, fieldsList) => {
  const groups = summarizeItems(fieldsList).groups[grouping];

  expect(groups.map(group => group.itemCount).sort()).toEqual([1, 1, 2]);
});

it('gives the exact weight in the total, in every grouping and in the list', () => {
  const lot = fc.record({
    weightMg: fc.integer({ min: 0, max: 10_000_000 }),
    quantity: fc.integer({ min: 0, max: 9999 }),
    karat: fc.constantFrom(9, 18, 22),
    category: fc.constantFrom('Ring', 'Chain', ''),
    locationId: fc.constantFrom('a', 'b'),
    status: fc.constantFrom('in_stock', 'sold', 'missing'),
  });
  const sumValues = values => values.reduce((sum, value) => sum + value, 0);

  fc.assert(
    fc.property(fc.array(lot), lots => {
      const items = lots.map(fields =>
        buildItem({ ...fields, grossWeightG: fields.weightMg / 1000 }),
      );
      const expectedMg = sumValues(
        lots.map(({ status, weightMg, quantity }) =>
          status === 'in_stock' ? weightMg * quantity : 0,
        ),
      );

      const { inStock, groups } = summarizeStock(createBuckets(items));

      expect([
        inStock.grossWeightMg,
        sumListedWeightMg(createBuckets(items), items),
        sumListedWeightMg(createBuckets([...items, buildItem({ grossWeightG: 1 })]), items),
        ...Object.values(groups).map(list => sumValues(list.map(group => group.grossWeightMg))),
      ]).toEqual(Array(6).fill(expectedMg));
    }),
    { seed: 1 },
  );
});
