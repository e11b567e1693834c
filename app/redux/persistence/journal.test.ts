import fc from 'fast-check';

import { listRecords } from '@app/domain/replica/buckets';
import { buildItem } from '@dev/testing/factories';
import { MemoryStorage } from '@dev/testing/MemoryStorage';
import { buildPullAction, openReplica } from '@dev/testing/replicas';

import { cacheCleared } from '../replicaSlice';

const BUCKET_COUNT = 6;

// One write rewrites two of these buckets of 200 items.
const ITEMS = Array.from({ length: 200 * BUCKET_COUNT }, (_, index) =>
  buildItem({ id: `${index}-0${index % BUCKET_COUNT}` }),
);
const ONE_ITEM_PER_BUCKET = ITEMS.slice(0, BUCKET_COUNT);

let storage;
let persistentStore;

const listJournalKeys = () => [...storage.values.keys()].filter(key => key.includes('/journal/'));
const getServerState = () => persistentStore.store.getState().replica.serverState;
const listQuantities = () =>
  listRecords(getServerState().items)
    .map(({ id, quantity }) => `${id}: ${quantity}`)
    .sort();

async function restartApp() {
  await persistentStore.stopSaving();
  persistentStore = await openReplica(storage);
}

function pullItems(items, quantity, deletedItems = []) {
  persistentStore.store.dispatch(
    buildPullAction({
      items: items.map(item => ({ ...item, quantity })),
      tombstones: deletedItems.map(({ id }) => ({ recordType: 'item', recordId: id })),
    }),
  );
  return persistentStore.saveState();
}

async function downloadStore() {
  storage = new MemoryStorage();
  persistentStore = await openReplica(storage);
  await pullItems(ITEMS, 1);
}

beforeEach(() => {
  jest.useFakeTimers();
  return downloadStore();
});

afterEach(() => jest.clearAllTimers());

it('writes one entry and two buckets for changes in six buckets', async () => {
  const setMany = jest.spyOn(storage, 'setMany');

  await pullItems(ONE_ITEM_PER_BUCKET, 2);

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['replica/items/0#0.0', 'replica/items/1#0.0', 'replica/journal/0#0.0', 'replica/manifest'],
  ]);
});

it('removes each entry once its buckets are rewritten', async () => {
  for (let quantity = 2; quantity < 20; quantity += 1) {
    await pullItems(ONE_ITEM_PER_BUCKET, quantity);
  }

  expect(listJournalKeys()).toEqual(['replica/journal/16#0.0', 'replica/journal/17#0.0']);
});

it('drops the cache when an entry is damaged', async () => {
  await pullItems(ONE_ITEM_PER_BUCKET, 2);
  storage.values.set(listJournalKeys()[0], '[{');

  await restartApp();

  expect(getServerState()).toBeNull();
});

it('erases the journal with the cache', async () => {
  await pullItems(ONE_ITEM_PER_BUCKET, 2);
  storage.isWritable = false;

  await persistentStore.eraseStoredCache();

  expect(listJournalKeys()).toEqual([]);
});

it('reads the old or the new items after a kill at any call of a staged write', async () => {
  await pullItems(ONE_ITEM_PER_BUCKET, 2);
  const oldQuantities = listQuantities();
  const newItems = Array.from({ length: 150 }, (_, index) =>
    buildItem({ id: `new-${index.toString(16).padStart(2, '0')}` }),
  );
  const snapshots = [];
  const setMany = storage.setMany.bind(storage);
  storage.setMany = entries => setMany(entries).then(() => snapshots.push(new Map(storage.values)));

  await pullItems([...ONE_ITEM_PER_BUCKET, ...newItems], 3);

  const newQuantities = listQuantities();
  const storedQuantities = [];
  for (const snapshot of snapshots) {
    persistentStore = await openReplica(new MemoryStorage(snapshot));
    storedQuantities.push(listQuantities());
  }
  expect(storedQuantities).toEqual([oldQuantities, oldQuantities, newQuantities]);
});

it('reads back the items after any pulls, failed writes, downloads and restarts', async () => {
  async function expectSameItemsAfterRestart() {
    const expectedQuantities = listQuantities();
    await restartApp();
    expect(listQuantities()).toEqual(expectedQuantities);
  }
  async function downloadAgain() {
    persistentStore.store.dispatch(cacheCleared());
    await persistentStore.saveState();
    await pullItems(ITEMS.slice(3), 1);
  }
  const someItems = fc.subarray(ITEMS.slice(0, 2 * BUCKET_COUNT));
  const pull = fc
    .tuple(someItems, fc.nat(), someItems, fc.boolean())
    .map(([items, quantity, deletedItems, isWritable]) => async () => {
      storage.isWritable = isWritable;
      await Promise.allSettled([pullItems(items, quantity, deletedItems)]);
      storage.isWritable = true;
    });
  const step = fc.oneof(
    { arbitrary: pull, weight: 5 },
    { arbitrary: fc.constantFrom(expectSameItemsAfterRestart, downloadAgain), weight: 1 },
  );

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5 }), async steps => {
      await downloadStore();
      for (const runStep of [...steps, expectSameItemsAfterRestart]) {
        await runStep();
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});
