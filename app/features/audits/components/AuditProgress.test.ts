import { getFoundPercentage } from './AuditProgress';

it.each([
  [1131, 1204, 93],
  [49_999, 50_000, 99],
  [5, 5, 100],
  [0, 0, 100],
])('shows %i of %i as %i%%', (foundCount, expectedCount, expectedPercentage) => {
  expect(getFoundPercentage({ foundCount, expectedCount })).toBe(expectedPercentage);
});
