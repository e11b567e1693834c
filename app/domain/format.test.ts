import { formatPrice, formatWeight } from './format';

it.each([
  [3.42, '3.420\u00a0g'],
  [1234567.891, '1,234,567.891\u00a0g'],
])('formats the weight %d as %s', (grams, expected) => {
  expect(formatWeight(grams)).toBe(expected);
});

it.each([
  [1250, 'EUR', '1,250 EUR'],
  [19.9, 'EUR', '19.90 EUR'],
  [12.125, 'KWD', '12.125 KWD'],
  [1000, '£', '£1,000'],
  [0, '', '0'],
])('formats the price %d with the note "%s" as %s', (price, currencyNote, expected) => {
  expect(formatPrice(price, currencyNote)).toBe(expected);
});
