import { v4 as uuidv4 } from 'uuid';

import { countLines } from '@app/domain/audits/counting';
import { countRecords, getRecord } from '@app/domain/replica/buckets';
import { AUDIT_ID, buildAudit, buildItem, buildLine } from '@dev/testing/factories';
import { MemoryStorage } from '@dev/testing/MemoryStorage';
import { buildPullAction, buildQueueAction, openReplica, SERVER_TIME } from '@dev/testing/replicas';

const FIRST_ITEM = buildItem({ id: '00000000-0000-4000-8000-000000000001' });
const SECOND_ITEM = buildItem({ id: '00000000-0000-4000-8000-000000000002' });

const buildScan = (item = FIRST_ITEM) => ({
  type: 'recordAuditEntry',
  id: uuidv4(),
  occurredAt: SERVER_TIME,
  auditId: AUDIT_ID,
  lineId: item.id,
  entry: { kind: 'scan', tag: item.barcodeId, locationId: null },
});

let storage;
let persistentStore;

const findKey = partName => [...storage.values.keys()].find(key => key.includes(`/${partName}`));
const readAfterRestart = async () => (await openReplica(storage)).store.getState().replica;

function saveActions(...actions) {
  actions.forEach(action => persistentStore.store.dispatch(action));
  return persistentStore.saveState();
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new MemoryStorage();
  persistentStore = await openReplica(storage);
});

afterEach(() => jest.clearAllTimers());

describe('with two items and 150 queued scans', () => {
  beforeEach(() =>
    saveActions(
      buildPullAction({ items: [FIRST_ITEM, SECOND_ITEM] }),
      buildQueueAction(Array.from({ length: 150 }, () => buildScan())),
    ),
  );

  it.each([
    ['a scan', buildQueueAction([buildScan()]), ['mutationQueue/1']],
    [
      'a pulled item',
      buildPullAction({ nextCursor: 'epoch.2', items: [{ ...SECOND_ITEM, quantity: 2 }] }),
      ['header', 'items/2'],
    ],
  ])('writes only the changed parts for %s', async (_name, action, expectedNames) => {
    const setMany = jest.spyOn(storage, 'setMany');

    await saveActions(action);
    await jest.runAllTimersAsync();

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      expectedNames.map(name => expect.stringContaining(`/${name}#`)),
    ]);
  });

  it('reports a failed write until a later one stores its changes', async () => {
    const hasStorageFailed = () => persistentStore.store.getState().syncStatus.hasStorageFailed;
    storage.isWritable = false;
    await expect(saveActions(buildQueueAction([buildScan()]))).rejects.toThrow('Free some space');
    expect(hasStorageFailed()).toBe(true);

    storage.isWritable = true;
    await saveActions();

    expect(hasStorageFailed()).toBe(false);
    expect((await readAfterRestart()).mutationQueue).toHaveLength(151);
  });

  function raiseFormatVersion() {
    const header = JSON.parse(storage.values.get(findKey('header')));
    header._persist.version += 1;
    storage.values.set(findKey('header'), JSON.stringify(header));
  }

  it.each([
    ['a failed read', () => (storage.isReadable = false)],
    ['a newer format', raiseFormatVersion],
    ['a damaged manifest', () => storage.values.set(findKey('manifest'), '{')],
    ['a damaged queue', () => storage.values.delete(findKey('mutationQueue/0'))],
  ])('refuses to open and writes nothing after %s', async (_name, damageStorage) => {
    damageStorage();
    const valuesBefore = new Map(storage.values);

    await expect(openReplica(storage)).rejects.toThrow('cannot be read');
    await jest.runAllTimersAsync();

    expect(storage.values).toEqual(valuesBefore);
  });

  it.each([
    ['missing', key => storage.values.delete(key)],
    ['truncated', key => storage.values.set(key, '{"0')],
  ])('keeps the queue and drops the cache when a cache part is %s', async (_name, damageKey) => {
    damageKey(findKey('items/1'));

    const { serverState, cursor, mutationQueue } = await readAfterRestart();

    expect([serverState, cursor, mutationQueue.length]).toEqual([null, null, 150]);
  });

  it('stores the download that replaces a damaged cache', async () => {
    storage.values.delete(findKey('items/1'));
    persistentStore = await openReplica(storage);

    await saveActions(buildPullAction({ items: [SECOND_ITEM] }));

    expect(countRecords((await readAfterRestart()).serverState.items)).toBe(1);
  });
});

it.each([
  ['no notes', {}],
  ['the longest notes', { notes: '戒'.repeat(2000), stoneDetails: '戒'.repeat(500) }],
])('keeps 50,000 items with %s and 20,000 queued scans over a restart', async (_name, fields) => {
  const items = Array.from({ length: 50_000 }, () => buildItem(fields));
  const audits = [buildAudit(), buildAudit({ id: uuidv4(), status: 'closed' })];
  const line = buildLine();
  const auditLines = audits.flatMap(audit =>
    items.map(({ id }) => ({ ...line, id, auditId: audit.id })),
  );
  await saveActions(
    buildPullAction({ items, audits, auditLines }),
    buildQueueAction(items.slice(0, 20_000).map(buildScan)),
  );

  const { optimisticState } = await readAfterRestart();

  expect(countRecords(optimisticState.items)).toBe(50_000);
  expect(getRecord(optimisticState.items, items[0].id)).toEqual(items[0]);
  expect(countLines(optimisticState.auditLines[AUDIT_ID]).foundCount).toBe(20_000);
});
