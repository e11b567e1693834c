import { buildItem } from '@dev/testing/factories';

import { createAdjustmentSchema, createStatusChange } from './adjustments';

it.each([
  [{ quantity: '5', reason: 'Sold' }, 'Raise or lower the quantity first'],
  [{ quantity: '4', reason: ' ' }, 'Choose or type a reason'],
  [{ quantity: '-1', reason: 'Sold' }, 'Enter a whole number from 0 to 9,999'],
])('refuses the adjustment %j of 5 pieces', (values, expected) => {
  const result = createAdjustmentSchema(5).safeParse({ ...values, statusAtZero: 'sold' });

  expect(result.error.issues.map(issue => issue.message)).toEqual([expected]);
});

it.each([
  [{ status: 'missing', quantity: 2 }, 'in_stock', [{ changes: { status: 'in_stock' } }]],
  [{ status: 'in_stock', quantity: 2 }, 'archived', [{ changes: { status: 'archived' } }]],
  [{ status: 'in_stock', quantity: 2 }, 'sold', [{ delta: -2, status: 'sold' }]],
  [
    { status: 'missing', quantity: 0 },
    'in_stock',
    [{ changes: { status: 'in_stock' } }, { delta: 1 }],
  ],
])('changes %j to %s', (stock, status, expected) => {
  expect(createStatusChange(buildItem(stock), status)).toMatchObject(expected);
});
