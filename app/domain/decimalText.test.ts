import { formatUnambiguousDecimal, isAmbiguousDecimal, parseDecimal } from './decimalText';

it.each([
  ['', null],
  ['13,75', 13.75],
  ['13.750', 13.75],
  [',5', 0.5],
  ['12.', 12],
  ['1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ['1.250.000', 1250000],
  ['1 250,5', 1250.5],
  ['1’250', 1250],
  ['1,25,000', 125000],
])('reads %j as %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['.', '-1', '1e3', '0x10', '12 g', '1 2', '1,2,3', '12,50.5', '1,250,5', '1.250.00'])(
  'reads %j as no number',
  text => {
    expect(parseDecimal(text)).toBeNaN();
  },
);

it.each([
  ['1,250', true],
  ['125.000', true],
  ['0.125', false],
  ['1250.125', false],
  ['1.25', false],
  ['1 250', false],
])('finds %j ambiguous: %j', (text, expected) => {
  expect(isAmbiguousDecimal(text)).toBe(expected);
});

it.each([
  [1250, '1250'],
  [19.9, '19.9'],
  [12.125, '12.1250'],
])('writes %j as %j', (value, expected) => {
  expect(formatUnambiguousDecimal(value)).toBe(expected);
});
