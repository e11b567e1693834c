import { buildEntry, buildLine } from '@dev/testing/factories';

import { describeScanResult } from './describeScanResult';

const UNEXPECTED = { isExpected: false, expectedQty: 0 };

function describeScan(outcome, lineFields, itemStatus?) {
  const line = buildLine({ productCode: 'RG-1', countedQty: 1, ...lineFields });
  return describeScanResult({ outcome, line, entryIds: [] }, itemStatus);
}

it.each([
  ['Found · RG-1', 'counted', {}],
  ['9 of 12 · RG-1', 'counted', { expectedQty: 12, countedQty: 9 }],
  ['12 of 12 · RG-1', 'counted', { expectedQty: 12, countedQty: 12 }],
  ['6 of 5 · 1 over · RG-1', 'counted', { expectedQty: 5, countedQty: 6 }],
  ['Unexpected · RG-1', 'counted', UNEXPECTED],
  ['Unexpected · 2 counted · RG-1', 'counted', { ...UNEXPECTED, isLot: true, countedQty: 2 }],
  ['Unexpected · Tag not registered', 'counted', { ...UNEXPECTED, productCode: '' }],
  ['Already counted · RG-1', 'alreadyCounted', {}],
  ['Scan undone · RG-1', 'undone', { countedQty: 0 }],
  ['Scan undone · Still counted · RG-1', 'undone', {}],
  ['Scan undone · 8 of 12 · RG-1', 'undone', { expectedQty: 12, countedQty: 8 }],
  ['Not saved, scan it again · RG-1', 'failed', {}],
])('says "%s"', (expectedDetail, outcome, lineFields) => {
  expect(describeScan(outcome, lineFields).detail).toBe(expectedDetail);
});

it.each([
  [null, {}, 'in_stock'],
  [
    'Misplaced: recorded in Showcase A',
    { entries: [buildEntry({ locationId: 'safe' })] },
    'in_stock',
  ],
  [
    'Moved during the audit',
    { stockChange: 'moved', entries: [buildEntry({ locationId: 'safe' })] },
    'in_stock',
  ],
  ['Sold during the audit', { stockChange: 'sold', soldQty: 1 }, 'sold'],
  ['Deleted during the audit', { stockChange: 'deleted' }, undefined],
  ['Recorded in Showcase A', UNEXPECTED, 'in_stock'],
  ['Recorded as sold', UNEXPECTED, 'sold'],
])('notes %j', (expectedNote, lineFields, itemStatus) => {
  expect(describeScan('counted', lineFields, itemStatus).note).toBe(expectedNote);
});
