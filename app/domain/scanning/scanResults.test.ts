import { buildLine } from '@dev/testing/factories';

import { addScanResult, removeUndoneEntry, type ScanResult } from './scanResults';

const RING = buildLine();
const CHAIN = buildLine({ expectedQty: 12 });

function buildResult(line, outcome, ...entryIds): ScanResult {
  return { line, outcome, entryIds };
}

it('merges the scans of a lot into its newest result', () => {
  const results = [buildResult(RING, 'counted', 'b'), buildResult(CHAIN, 'counted', 'a')];

  expect(addScanResult(results, buildResult(CHAIN, 'counted', 'c'), false)).toEqual([
    buildResult(CHAIN, 'counted', 'a', 'c'),
    buildResult(RING, 'counted', 'b'),
  ]);
});

it('leaves the list as it is for a repeat that it already shows', () => {
  const results = [buildResult(CHAIN, 'counted', 'a'), buildResult(RING, 'alreadyCounted')];

  expect(addScanResult(results, buildResult(RING, 'alreadyCounted'), true)).toBe(results);
});

it.each(['failed', 'undone'])('replaces a result that is %s with the next scan', outcome => {
  const result = buildResult(RING, 'counted', 'a');

  expect(addScanResult([buildResult(RING, outcome)], result, false)).toEqual([result]);
});

it('keeps the latest 100 results', () => {
  const results = Array.from({ length: 100 }, () => buildResult(buildLine(), 'counted'));

  expect(addScanResult(results, buildResult(RING, 'counted'), false)).toHaveLength(100);
});

it('keeps the earlier scans of a lot undoable', () => {
  const results = [buildResult(CHAIN, 'counted', 'a', 'b')];

  expect(removeUndoneEntry(results, 'b', CHAIN)).toEqual([buildResult(CHAIN, 'counted', 'a')]);
});

it('drops "already counted" when the scan that counted the line is undone', () => {
  const results = [buildResult(RING, 'alreadyCounted'), buildResult(RING, 'counted', 'a')];

  expect(removeUndoneEntry(results, 'a', RING)).toEqual([buildResult(RING, 'undone')]);
});
