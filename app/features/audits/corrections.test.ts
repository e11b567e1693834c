import {
  createSelection,
  describeCorrection,
  findSelection,
  getCorrectionKey,
} from './corrections';

const STOCK = { status: 'in_stock', quantity: 8, locationId: 'safe', locationName: 'Safe' };

function buildCorrection(fields) {
  return {
    itemId: 'item',
    kind: 'short',
    mode: 'needs_quantity',
    skipReason: null,
    current: STOCK,
    proposed: null,
    ...fields,
  };
}

it.each([
  ['In stock → Missing', { proposed: { ...STOCK, status: 'missing' } }, {}],
  ['Quantity 8 → 7', { proposed: { ...STOCK, quantity: 7 } }, {}],
  [
    'Sold → In stock · Quantity 0 → 8',
    { current: { ...STOCK, status: 'sold', quantity: 0 }, proposed: STOCK },
    {},
  ],
  ['Quantity stays 8', {}, {}],
  ['Quantity 8 → 5', {}, { quantity: 5 }],
  ['In stock → Missing · Quantity 8 → 0', {}, { quantity: 0 }],
  ['Scanned after closing', { skipReason: 'late_scan' }, {}],
])('describes a correction as "%s"', (expectedText, fields, selection) => {
  expect(describeCorrection(buildCorrection(fields), selection)).toBe(expectedText);
});

it.each([
  ['keeps a selection if nothing changed', {}, 5],
  ['drops a selection if the quantity changed', { current: { ...STOCK, quantity: 7 } }, undefined],
  ['drops a selection if the correction is now skipped', { mode: 'skipped' }, undefined],
])('%s in a new preview', (_name, changes, expectedQuantity) => {
  const correction = buildCorrection();
  const selections = {
    [getCorrectionKey(correction)]: createSelection(correction, { quantity: 5 }),
  };

  expect(findSelection(buildCorrection(changes), selections)?.quantity).toBe(expectedQuantity);
});
