import { buildLine } from '@dev/testing/factories';

import { createBuckets } from '../replica/buckets';
import { computeAuditWeights } from './auditWeights';

const computeWeights = (...lines) => computeAuditWeights(createBuckets(lines.map(buildLine)));

it('sums by metal and karat to the milligram, heaviest first', () => {
  const { metals, total } = computeWeights(
    { grossWeightG: 0.1 },
    { grossWeightG: 0.2, countedQty: 1 },
    { grossWeightG: 1.005, karat: 22 },
    { grossWeightG: 14.801, metalType: 'Silver', karat: null, expectedQty: 12, countedQty: 9 },
  );

  expect(metals).toMatchObject([
    { metal: 'Silver', expectedMg: 177_612, missingMg: 44_403 },
    { metal: 'Gold 22K', expectedMg: 1005, missingMg: 1005 },
    { metal: 'Gold 18K', expectedMg: 300, missingMg: 100 },
  ]);
  expect(total).toMatchObject({ expectedMg: 178_917, missingMg: 45_508, missingQty: 5 });
});

it.each([
  ['a missing piece', {}, 2000, 19_900],
  ['a piece sold during the audit', { soldQty: 1 }, 0, 0],
  ['a partly sold lot', { expectedQty: 10, countedQty: 5, soldQty: 3 }, 4000, 39_800],
  ['a lot that is over', { expectedQty: 5, countedQty: 6 }, 0, 0],
  ['an unexpected piece', { isExpected: false, expectedQty: 0, countedQty: 1 }, 0, 0],
])('computes the loss of %s', (_name, fields, missingMg, missingValueThousandths) => {
  const { total } = computeWeights({ grossWeightG: 2, price: 19.9, ...fields });

  expect(total).toMatchObject({ missingMg, missingValueThousandths });
});

it('sums the expected value exactly', () => {
  const { total } = computeWeights({ price: 19.9, expectedQty: 3 }, { price: 0.1, countedQty: 1 });

  expect(total.expectedValueThousandths).toBe(59_800);
});

it('counts the lines that the sums leave out', () => {
  const { total } = computeWeights({}, { countedQty: 1 }, { grossWeightG: 1, price: 5 });

  expect(total).toMatchObject({
    unweighedLineCount: 2,
    unpricedLineCount: 2,
    unpricedMissingLineCount: 1,
  });
});

it('returns the same sums when it reuses cached buckets', () => {
  const lines = createBuckets(Array.from({ length: 600 }, () => buildLine({ grossWeightG: 1 })));
  computeAuditWeights(lines);

  expect(computeAuditWeights(lines).total.expectedMg).toBe(600_000);
});
