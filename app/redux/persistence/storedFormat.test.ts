/**
 * Installed phones hold unsent work in the format of `fixtures/`. docs/sync.md says what to do when
 * these tests fail.
 */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getRecord } from '@app/domain/replica/buckets';
import { AUDIT_ID, buildAudit, buildItem, buildLine, LOCATION_ID } from '@dev/testing/factories';
import { MemoryStorage } from '@dev/testing/MemoryStorage';
import { buildPullAction, buildQueueAction, openReplica, SERVER_TIME } from '@dev/testing/replicas';

import { photoQueued } from '../photoQueueSlice';
import { mutationsRejected } from '../replicaSlice';

const getId = number => `00000000-0000-4000-8000-0000000000${number}`;
const getFixturePath = version => path.join(__dirname, `fixtures/format-${version}.json`);
const readFixture = version => JSON.parse(readFileSync(getFixturePath(version), 'utf8'));

const ITEM = buildItem({ id: getId(10), barcodeId: 'B100', quantity: 5 });
const { storeId, photoUrl, createdBy, createdAt, updatedAt, ...NEW_ITEM } = buildItem({
  id: getId(11),
});
const LINE = buildLine({ id: ITEM.id, itemId: ITEM.id, barcodeId: 'B100', expectedQty: 5 });

const [REFUSED_MUTATION, ...QUEUED_MUTATIONS] = [
  { type: 'deleteItem', itemId: ITEM.id },
  ...[
    { kind: 'increment' },
    { kind: 'undo', entryId: getId(21) },
    { kind: 'count', quantity: 2 },
    { kind: 'scan', tag: 'B100', locationId: null },
  ].map(entry => ({ type: 'recordAuditEntry', auditId: AUDIT_ID, lineId: ITEM.id, entry })),
  { type: 'createLocation', locationId: getId(12), name: 'Tray 1' },
  { type: 'createItem', item: NEW_ITEM },
  { type: 'updateItem', itemId: ITEM.id, changes: { size: '54' }, baseValues: { size: '' } },
  { type: 'adjustQuantity', itemId: ITEM.id, delta: -1, reason: 'Sold' },
  { type: 'moveItems', itemIds: [ITEM.id], locationId: getId(12) },
].map((draft, index) => ({ ...draft, id: getId(20 + index), occurredAt: SERVER_TIME }));

const REJECTION = { mutation: REFUSED_MUTATION, message: 'Only an owner can do this.' };
const PHOTO = { id: getId(13), itemId: ITEM.id, path: 'documents/1.jpg', rejectionMessage: null };

it('writes the current format as its fixture has it', async () => {
  const storage = new MemoryStorage();
  const { store, stopSaving } = await openReplica(storage);
  const locations = [{ id: LOCATION_ID, storeId, name: 'Showcase A', sortOrder: 1 }];

  store.dispatch(
    buildPullAction({ locations, items: [ITEM], audits: [buildAudit()], auditLines: [LINE] }),
  );
  store.dispatch(buildQueueAction(QUEUED_MUTATIONS));
  store.dispatch(mutationsRejected([REJECTION]));
  store.dispatch(photoQueued(PHOTO));
  await stopSaving();

  const values = Object.fromEntries(storage.values);
  const { version } = store.getState().replica._persist;
  if (process.env.UPDATE_FIXTURE) {
    writeFileSync(getFixturePath(version), `${JSON.stringify(values, null, 2)}\n`);
  }
  expect(values).toEqual(readFixture(version));
});

it('opens format 1 with its cache and its unsent work', async () => {
  const storage = new MemoryStorage(new Map(Object.entries(readFixture(1))));

  const { store, stopSaving } = await openReplica(storage);
  await stopSaving();

  const { optimisticState, ...replica } = store.getState().replica;
  expect(replica).toMatchObject({
    cursor: 'epoch.1',
    mutationQueue: QUEUED_MUTATIONS,
    rejectedMutations: [REJECTION],
    photoQueue: [PHOTO],
  });
  expect(getRecord(optimisticState.items, ITEM.id)).toMatchObject({ quantity: 4, size: '54' });
  expect(getRecord(optimisticState.auditLines[AUDIT_ID], ITEM.id).countedQty).toBe(3);
});

// Only a store of hundreds of records has a journal, so the fixture has none.
it('replays a journal entry of format 1', async () => {
  const values = readFixture(1);
  const manifest = { ...JSON.parse(values['replica/manifest']), 'journal/0': [0, 1] };
  const entry = [{ name: 'items/16', records: [{ ...ITEM, quantity: 9 }], deletedIds: [] }];
  values['replica/manifest'] = JSON.stringify(manifest);
  values['replica/journal/0#0.0'] = JSON.stringify(entry);
  const storage = new MemoryStorage(new Map(Object.entries(values)));

  const { store, stopSaving } = await openReplica(storage);
  await stopSaving();

  expect(getRecord(store.getState().replica.serverState.items, ITEM.id).quantity).toBe(9);
});
