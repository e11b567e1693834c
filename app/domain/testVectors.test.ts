/** The server's tests read the same vectors, which keeps the two implementations equal. */
import { buildEntry, buildItem, buildLine } from '@dev/testing/factories';

import adjustments from '../../test-vectors/adjustments.json';
import counting from '../../test-vectors/counting.json';
import ids from '../../test-vectors/ids.json';
import metals from '../../test-vectors/metals.json';
import stockChanges from '../../test-vectors/stock-changes.json';
import tags from '../../test-vectors/tags.json';
import { computeStockChange, resolveLineId } from './audits/auditLines';
import { addEntry, getLineResult, undoEntry } from './audits/counting';
import { isGold } from './items/metals';
import { computeAdjustedStock } from './items/quantity';
import { normalizeTag } from './items/tags';
import { deriveLocationId } from './locations';

it.each(tags)('normalizeTag: $name', ({ input, expected }) => {
  expect(normalizeTag(input)).toBe(expected);
});

it.each(metals)('isGold: $name', vector => {
  expect(isGold(vector.metalType)).toBe(vector.isGold);
});

it.each(adjustments)('computeAdjustedStock: $name', ({ item, adjustment, expected }) => {
  expect(computeAdjustedStock(item, adjustment)).toEqual(expected);
});

it.each(stockChanges)('computeStockChange: $name', ({ line, item, expected }) => {
  expect(computeStockChange(buildLine(line), item ? buildItem(item) : undefined)).toEqual(expected);
});

it.each(counting)('counting: $name', vector => {
  const applyEntry = (line, entry) =>
    entry.kind === 'undo'
      ? undoEntry(line, entry.entryId, entry.isLate)
      : addEntry(line, buildEntry(entry));

  const line = vector.entries.reduce(applyEntry, buildLine(vector.line));

  expect({ countedQty: line.countedQty, result: getLineResult(line, vector.auditStatus) }).toEqual(
    vector.expected,
  );
});

it.each(ids.locations)('deriveLocationId: $name', ({ storeId, locationName, expectedId }) => {
  expect(deriveLocationId(storeId, locationName, [])).toBe(expectedId);
});

it.each(ids.unregisteredTagLines)('resolveLineId: $name', ({ auditId, tag, expectedId }) => {
  expect(resolveLineId(auditId, [], [], tag)).toBe(expectedId);
});
