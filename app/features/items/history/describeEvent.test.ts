import { describeEvent } from './describeEvent';

it.each([
  ['create', 'quantity', '', '1', 'Added'],
  ['create', 'quantity', '', '12', 'Added with 12 pieces'],
  ['edit', 'netWeightG', '3.300', '3.320', 'Net weight: 3.300\u00a0g → 3.320\u00a0g'],
  ['edit', 'price', '', '1250.000', 'Price added: 1,250 EUR'],
  ['edit', 'karat', '18', '', 'Karat removed: 18K'],
  ['edit', 'photo', 'photo', 'photo', 'Photo replaced'],
  ['edit', 'photo', 'photo', '', 'Photo removed'],
  ['qty', 'quantity', '1', '0', 'Quantity: 1 → 0'],
  ['move', 'locationId', 'Safe', 'Window', 'Location: Safe → Window'],
  ['status', 'status', 'in_stock', 'sold', 'Status: In stock → Sold'],
  ['delete', 'quantity', '1', '', 'Deleted'],
])('describes %s of %s from %j to %j', (type, field, oldValue, newValue, expected) => {
  expect(describeEvent({ type, field, oldValue, newValue }, 'EUR').title).toBe(expected);
});
