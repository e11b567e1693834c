import { createBuckets } from '@app/domain/replica/buckets';
import { summarizeStock } from '@app/domain/stock/stockSummary';
import { buildItem } from '@dev/testing/factories';

import { formatCompactWeight, formatDaysSince, formatSummaryMessage } from './summaryText';

const NOW = new Date(2027, 0, 9, 8, 30);

it.each([
  [0, '0 g'],
  [3420, '3.42 g'],
  [412_345, '412 g'],
  [999_999, '1 kg'],
  [5_191_295, '5.19 kg'],
])('shows %i mg on a tile as %s', (weightMg, expectedText) => {
  expect(formatCompactWeight(weightMg)).toBe(expectedText);
});

it.each([
  ['2027-01-09T07:00:00', '0 days'],
  ['2027-01-08T23:00:00', '1 day'],
  ['2026-12-31T18:00:00', '9 days'],
])('counts the days since %s as %s', (timestamp, expectedText) => {
  expect(formatDaysSince(timestamp, NOW)).toBe(expectedText);
});

it('writes the summary as a message', () => {
  const items = createBuckets([
    buildItem({ karat: 22, quantity: 2, grossWeightG: 12.5, netWeightG: 12, price: 1400 }),
    buildItem({ metalType: 'Silver', karat: null, grossWeightG: 5, netWeightG: 5 }),
    buildItem({ status: 'missing', price: 300 }),
  ]);
  const store = { name: 'Test Jewellers', currencyNote: 'EUR' };

  const message = formatSummaryMessage(summarizeStock(items), store, NOW);

  expect(message.split('\n\n')).toEqual([
    'Test Jewellers, 9 Jan 2027, 08:30',
    'In stock\n2 items · 3 pieces · 30.000\u00a0g gross · 29.000\u00a0g net · 22.000\u00a0g fine · 2,800 EUR',
    'Gold 22K\n1 item · 2 pieces · 25.000\u00a0g gross · 24.000\u00a0g net · 22.000\u00a0g fine · 2,800 EUR',
    'Silver\n1 item · 1 piece · 5.000\u00a0g gross · 5.000\u00a0g net',
    'Missing, not included above\n1 item · 1 piece · 300 EUR',
    'No price: 1 item',
  ]);
});
