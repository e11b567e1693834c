import { createBuckets } from '@app/domain/replica/buckets';
import { buildLine } from '@dev/testing/factories';

import { partitionByTab, searchLines, sortLines, summarizeLocations } from './lineLists';

const listCodes = lines => lines.map(line => line.productCode);

const COUNTED_LINES = [
  { productCode: 'pending' },
  { productCode: 'short', expectedQty: 5, countedQty: 4 },
  { productCode: 'over', expectedQty: 5, countedQty: 6 },
  { productCode: 'unexpected', isExpected: false, countedQty: 1 },
  { productCode: 'removed', isExpected: false },
].map(buildLine);

it('sorts by the order of locations, then by code, with unregistered tags last', () => {
  const lines = [
    { productCode: '', locationId: null, scannedTag: 'A1' },
    { productCode: 'AA-1', locationId: 'deleted' },
    { productCode: 'BG-1', locationId: 'safe' },
    { productCode: 'RG-10', locationId: 'window' },
    { productCode: 'RG-2', locationId: 'window' },
  ].map(buildLine);

  const sortedLines = sortLines(createBuckets(lines), {
    window: { sortOrder: 9 },
    safe: { sortOrder: 10 },
  });

  expect(listCodes(sortedLines)).toEqual(['RG-2', 'RG-10', 'BG-1', 'AA-1', '']);
});

it('lists pending and short lines as missing, and a removed line nowhere', () => {
  expect(Object.values(partitionByTab(COUNTED_LINES)).map(listCodes)).toEqual([
    ['pending', 'short'],
    ['over'],
    ['unexpected'],
  ]);
});

it('counts the expected lines of a location', () => {
  expect(summarizeLocations(COUNTED_LINES)).toMatchObject([
    { locationName: 'Showcase A', foundCount: 1, shortCount: 1, missingCount: 1 },
  ]);
});

it.each([
  ['creole 18k', ['ER-1']],
  ['rg-', ['RG-1']],
  ['9d07', ['RG-1']],
  [' ', ['ER-1', 'RG-1']],
  ['null', []],
])('searches for "%s"', (query, expectedCodes) => {
  const lines = [
    buildLine({ productCode: 'ER-1', name: 'Créole earrings' }),
    buildLine({ productCode: 'RG-1', rfidTagId: 'E2809D07' }),
  ];

  expect(listCodes(searchLines(lines, query))).toEqual(expectedCodes);
});
