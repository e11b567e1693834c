import { buildEntry, buildLine, LOCATION_ID } from '@dev/testing/factories';

import { addEntry } from './counting';
import { listLineNotes } from './lineNotes';

const LOCATIONS = { window: { name: 'Window' } };
const SCAN = {};
const SCAN_IN_WINDOW = { locationId: 'window' };
const TICK = { kind: 'increment', userEmail: 'staff@example.com' };
const createCount = quantity => ({ kind: 'count', quantity });

function listNotes(fields, entries) {
  const line = entries.map(buildEntry).reduce(addEntry, buildLine(fields));
  return listLineNotes(line, LOCATIONS);
}

it.each([
  ['a scanned piece', {}, [SCAN], []],
  ['a ticked piece', {}, [TICK], ['Ticked by hand (staff@example.com)']],
  ['a piece that was ticked and scanned', {}, [TICK, SCAN], []],
  ['an unticked piece', {}, [TICK, createCount(0)], []],
  [
    'a tick after a cancelled scan',
    {},
    [SCAN, createCount(0), TICK],
    ['Ticked by hand (staff@example.com)'],
  ],
  [
    'a lot counted by two users',
    { expectedQty: 5 },
    [createCount(3), TICK, SCAN],
    ['Counted by hand (owner@example.com, staff@example.com)'],
  ],
  ['a lot with one piece too many', { expectedQty: 2 }, [SCAN, SCAN, SCAN], ['1 over']],
  ['a misplaced piece', {}, [SCAN_IN_WINDOW, SCAN], ['Misplaced: found in Window']],
  [
    'a piece last scanned in its own location',
    {},
    [SCAN_IN_WINDOW, { locationId: LOCATION_ID }],
    [],
  ],
  [
    'a piece that was moved and scanned in another location',
    { stockChange: 'moved' },
    [SCAN_IN_WINDOW],
    ['Found in Window', 'Moved during the audit'],
  ],
  ['a misplaced piece that was unticked', {}, [SCAN_IN_WINDOW, createCount(0)], []],
  [
    'a piece scanned in a deleted location',
    {},
    [{ locationId: 'deleted' }],
    ['Misplaced: found in a deleted location'],
  ],
  ['a late scan', {}, [{ ...SCAN_IN_WINDOW, isLate: true }], ['Scanned after closing']],
  [
    'an unregistered tag',
    { isExpected: false, itemId: null },
    [SCAN_IN_WINDOW],
    ['Tag not registered', 'Found in Window'],
  ],
])('lists the notes of %s', (_name, fields, entries, expectedNotes) => {
  expect(listNotes(fields, entries)).toEqual(expectedNotes);
});

it.each([
  ['sold', 5, ['Sold during the audit']],
  ['added', 0, ['Added during the audit']],
  ['deleted', 0, ['Deleted during the audit']],
  ['adjusted', 0, ['Quantity raised during the audit']],
  ['adjusted', 2, ['2 sold or removed during the audit']],
  ['moved', 2, ['Moved during the audit', '2 sold or removed during the audit']],
])('notes stockChange %s with soldQty %i', (stockChange, soldQty, expectedNotes) => {
  expect(listNotes({ expectedQty: 5, stockChange, soldQty }, [])).toEqual(expectedNotes);
});
