import { AUDIT_ID, buildEntry, buildItem, buildLine, USER_ID } from '@dev/testing/factories';

import { addEntry } from '../audits/counting';
import { createBuckets } from '../replica/buckets';
import { planAuditScan } from './planAuditScan';

const OTHER_USER = { userId: 'other-user' };

function planScan({ expectedQty = 1, entries = [], itemFields = {}, ...scanFields }) {
  const tags = { rfidTagId: 'R100', barcodeId: 'B100' };
  const line = entries.map(buildEntry).reduce(addEntry, buildLine({ ...tags, expectedQty }));
  const items = createBuckets([buildItem({ id: line.id, ...tags, ...itemFields })]);
  return planAuditScan(
    { items, auditLines: { [AUDIT_ID]: createBuckets([line]) } },
    {
      auditId: AUDIT_ID,
      tag: 'R100',
      userId: USER_ID,
      locationId: null,
      isRepeat: false,
      ...scanFields,
    },
  );
}

it('puts the tag and the counted location in the entry', () => {
  const { mutation } = planScan({ tag: 'B100', locationId: 'safe' });

  expect(mutation.entry).toEqual({ kind: 'scan', tag: 'B100', locationId: 'safe' });
});

it.each([
  ['a pending piece', {}],
  ['an unregistered tag', { tag: 'X999' }],
  ['a piece that was unticked', { entries: [{}, { kind: 'count', quantity: 0 }] }],
  ['a lot whose RFID tag was absent', { expectedQty: 5, entries: [{}] }],
  ['a lot whose barcode repeats', { expectedQty: 5, entries: [{}], tag: 'B100', isRepeat: true }],
  ['a lot that is complete', { expectedQty: 2, entries: [{}, {}] }],
])('counts %s', (_name, fields) => {
  expect(planScan(fields)).toMatchObject({
    isAlreadyCounted: false,
    mutation: { type: 'recordAuditEntry' },
  });
});

it.each([
  ['a piece that this user scanned', { entries: [{}] }],
  ['the other tag of that piece', { entries: [{}], tag: 'B100' }],
  ['the same location', { entries: [{ locationId: 'safe' }], locationId: 'safe' }],
  ['a scan without a location', { entries: [{ locationId: 'safe' }] }],
  ['a lot whose RFID tag repeats', { expectedQty: 5, entries: [{}], isRepeat: true }],
  [
    'a retagged lot whose new RFID tag repeats',
    { expectedQty: 5, entries: [{}], itemFields: { rfidTagId: 'R2' }, tag: 'R2', isRepeat: true },
  ],
])('adds no entry for %s', (_name, fields) => {
  expect(planScan(fields)).toMatchObject({ isAlreadyCounted: true, mutation: null });
});

it.each([
  ['only another user scanned it', { entries: [OTHER_USER] }],
  ['it was only ticked by hand', { entries: [{ kind: 'count', quantity: 1 }] }],
  ['a count replaced the own scan', { entries: [{}, { kind: 'count', quantity: 0 }, OTHER_USER] }],
  ['the location differs', { entries: [{ locationId: 'window' }], locationId: 'safe' }],
  [
    'another user has since named another location',
    {
      entries: [{ locationId: 'safe' }, { ...OTHER_USER, locationId: 'window' }],
      locationId: 'safe',
    },
  ],
])('adds an entry to an already counted piece when %s', (_name, fields) => {
  expect(planScan(fields)).toMatchObject({
    isAlreadyCounted: true,
    mutation: { type: 'recordAuditEntry' },
  });
});
