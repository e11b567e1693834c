import { addEntry } from '@app/domain/audits/counting';
import { buildEntry, buildLine } from '@dev/testing/factories';

import { createToggle, typedQuantitySchema } from './manualEntries';

const TICK = buildEntry({ id: 'tick', kind: 'increment' });
const SCAN = buildEntry();

it.each([
  ['ticks a pending piece', [], { kind: 'increment' }],
  ['undoes a tick, so that an unsent scan still stands', [TICK], { kind: 'undo', entryId: 'tick' }],
  ['sets a scanned piece to 0', [SCAN], { kind: 'count', quantity: 0 }],
  ['sets a scanned and ticked piece to 0', [SCAN, TICK], { kind: 'count', quantity: 0 }],
])('%s', (_name, entries, expectedEntry) => {
  expect(createToggle(entries.reduce(addEntry, buildLine())).entry).toEqual(expectedEntry);
});

it.each([
  [' 12 ', 12],
  ['0', 0],
  ['9999', 9999],
  ['10000', undefined],
  ['', undefined],
  ['-1', undefined],
  ['1.5', undefined],
])('reads the typed quantity "%s" as %s', (text, expectedQuantity) => {
  expect(typedQuantitySchema.safeParse(text).data).toBe(expectedQuantity);
});
