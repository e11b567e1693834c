import { deriveLocationId } from '@app/domain/locations';
import { getRecord } from '@app/domain/replica/buckets';
import { createItemUpdate } from '@app/domain/replica/mutations';
import { selectIsOffline, selectLocations } from '@app/redux/selectors';
import { FakeApiError } from '@dev/fake-api/errors';
import { buildItem } from '@dev/testing/factories';
import {
  buildSale,
  failWithStatus,
  loseResponse,
  startPhone,
  waitUntil,
} from '@dev/testing/TestPhone';
import { createTestStore } from '@dev/testing/TestStore';

const THREE_SERVER_ERRORS = Array(3).fill(failWithStatus(500));

let store;
let item;
let phone;

beforeEach(async () => {
  store = await createTestStore();
  item = store.createItem({ name: 'Curb chain', barcodeId: 'B100', quantity: 5 });
  phone = await startPhone(store);
});

const getServerQuantity = () => store.owner.items.getItem(item.id).quantity;
const listRefusals = ({ replica }) => replica.rejectedMutations.map(({ message }) => message);

async function fixRefusals(correctMutation = mutation => mutation) {
  const rejections = phone.replica.rejectedMutations;
  await phone.workspace.queueMutations(
    rejections.map(({ mutation }) => correctMutation(mutation)),
    rejections,
  );
  await phone.syncOnline();
}

describe('two offline phones', () => {
  async function syncInOrder(firstDraft, secondDraft) {
    const secondPhone = await startPhone(store, 'staff');
    await secondPhone.queueOffline(secondDraft);
    await phone.queueOffline(firstDraft);
    await phone.syncOnline();
    await secondPhone.syncOnline();
    await phone.syncOnline();
    return [phone, secondPhone];
  }

  it('leave 3 when each sells 1 of 5', async () => {
    const phones = await syncInOrder(buildSale(item), buildSale(item));

    expect(phones.map(each => each.getItem(item).quantity)).toEqual([3, 3]);
  });

  it('leave 0 and one refusal when both sell the last pieces', async () => {
    const phones = await syncInOrder(buildSale(item, 5), buildSale(item, 5));

    expect(phones.map(each => each.getItem(item).quantity)).toEqual([0, 0]);
    expect(phones.map(listRefusals)).toEqual([[], ['There is none left in stock.']]);
  });

  it('get one location when each adds the same name', async () => {
    const buildLocation = name => ({
      type: 'createLocation',
      name,
      locationId: deriveLocationId(item.storeId, name, []),
    });

    const [, secondPhone] = await syncInOrder(buildLocation('Tray 1'), buildLocation('tray 1'));

    const locations = selectLocations(secondPhone.workspace.store.getState());
    expect(locations.map(({ name }) => name)).toEqual(['Showcase A', 'Tray 1']);
    expect(listRefusals(secondPhone)).toEqual([]);
  });

  it.each([
    ['both edits of different fields', { size: '45' }, { name: 'Rope chain', size: '45' }],
    ['the edit of one field that arrives last', { name: 'Box chain' }, { name: 'Box chain' }],
  ])('keep %s', async (_name, secondValues, expectedValues) => {
    const phones = await syncInOrder(
      createItemUpdate(item, { name: 'Rope chain' }),
      createItemUpdate(item, { name: 'Curb chain', ...secondValues }),
    );

    expect(phones.map(each => each.getItem(item))).toMatchObject([expectedValues, expectedValues]);
  });
});

it('sends the values that the user saw, so that the server can mark a conflict', async () => {
  let body;
  store.api.supplyRoute('PATCH /stores/:storeId/items/:id', ({ getBody }) => (body = getBody()));
  await phone.queueOffline(createItemUpdate(item, { name: 'Rope chain' }));

  await phone.syncOnline();

  expect(body.baseValues).toEqual({ name: 'Curb chain' });
});

it('shows why a sale made before an applied count is refused', async () => {
  store.api.supplyRoute('POST /stores/:storeId/items/:id/adjustments', () => {
    throw new FakeApiError(409, 'superseded_by_audit', 'An audit counted this item.');
  });
  await phone.queueOffline(buildSale(item));

  await phone.syncOnline();

  expect(listRefusals(phone)).toEqual(['An audit counted this item.']);
  expect(phone.getItem(item).quantity).toBe(5);
});

it.each(['2001', '2099'])('dates a change by the server clock, which is in %s', async year => {
  store.api.supplyRoute('GET /stores/:storeId/changes', ({ member }) => ({
    ...member.store.getChangePage(member.user, null),
    serverTime: `${year}-06-01T12:00:00Z`,
  }));
  await phone.syncOnline();

  await phone.queueOffline(buildSale(item));

  expect(phone.replica.mutationQueue[0].occurredAt).toMatch(`${year}-06-01T12:`);
});

it('applies a sale once and never shows it twice when its response is lost', async () => {
  await phone.queueOffline(buildSale(item));
  phone.injectFaults(/adjustments/, loseResponse);
  const shownQuantities = new Set();
  phone.workspace.store.subscribe(() => shownQuantities.add(phone.getItem(item).quantity));

  await phone.syncOnline();

  expect([getServerQuantity(), ...shownQuantities]).toEqual([4, 4]);
});

it('syncs the 20 changes behind a refused one', async () => {
  await phone.queueOffline(buildSale(item, 6), ...Array(20).fill(buildSale(item, -1)));

  await phone.syncOnline();

  expect(getServerQuantity()).toBe(25);
  expect(listRefusals(phone)).toEqual(['There is none left in stock.']);
});

it('sends a fixed item and its refused sale again, in order and under new ids', async () => {
  const newItem = buildItem({ locationId: store.locationId, barcodeId: 'B100', quantity: 2 });
  await phone.queueOffline({ type: 'createItem', item: newItem }, buildSale(newItem));
  await phone.syncOnline();

  await fixRefusals(mutation =>
    mutation.item ? { ...mutation, item: { ...newItem, barcodeId: 'B200' } } : mutation,
  );

  expect(store.owner.items.getItem(newItem.id).quantity).toBe(1);
  expect(listRefusals(phone)).toEqual([]);
});

it.each([408, 429, 502, 503, 504])('keeps sending a change that gets status %i', async status => {
  await phone.queueOffline(buildSale(item));
  phone.injectFaults(/adjustments/, ...Array(5).fill(failWithStatus(status)));

  await phone.syncOnline();

  expect(getServerQuantity()).toBe(4);
});

it.each([
  ['status 500', failWithStatus(500)],
  ['the 404 page of a proxy', failWithStatus(404, '<h1>Not Found</h1>')],
  ['the page of a captive portal', async () => ({ status: 200, data: '<h1>Wi-Fi</h1>' })],
])('keeps a change queued while every request gets %s', async (_name, fault) => {
  await phone.queueOffline(buildSale(item));
  phone.injectFaults(/./, ...Array(6).fill(fault));
  phone.device.setConnected(true);

  for (let cycleCount = 0; cycleCount < 3; cycleCount += 1) {
    await phone.workspace.syncNow().catch(() => undefined);
  }

  expect(phone.replica).toMatchObject({ mutationQueue: [{ delta: -1 }], rejectedMutations: [] });
  expect(selectIsOffline(phone.workspace.store.getState())).toBe(true);
});

it('refuses a change that gets status 500 three times', async () => {
  await phone.queueOffline(buildSale(item));
  phone.injectFaults(/adjustments/, ...THREE_SERVER_ERRORS);

  await phone.syncOnline();

  expect(listRefusals(phone)).toEqual(['The server had a problem. Try again in a moment.']);
});

it('does not refuse an applied change whose retries get status 500', async () => {
  await phone.queueOffline(buildSale(item));
  phone.injectFaults(/adjustments/, loseResponse, ...THREE_SERVER_ERRORS);

  await phone.syncOnline();

  expect(phone.replica).toMatchObject({ mutationQueue: [], rejectedMutations: [] });
  expect(phone.getItem(item).quantity).toBe(4);
});

describe('in an audit', () => {
  let auditId;
  const buildEntry = entry => ({ type: 'recordAuditEntry', auditId, lineId: item.id, entry });
  const buildScan = () => buildEntry({ kind: 'scan', tag: 'B100', locationId: null });
  const getCount = () =>
    getRecord(phone.replica.serverState.auditLines[auditId], item.id).countedQty;

  beforeEach(async () => {
    auditId = store.owner.audits.startAudit().id;
    await phone.syncOnline();
  });

  it('sends at most 500 scans in a request', async () => {
    const batchSizes = [];
    store.api.supplyRoute('POST /audits/:id/scan', ({ getBody }) => {
      batchSizes.push(getBody().scans.length);
      return { rejectedEntries: [] };
    });
    await phone.queueOffline(...Array(501).fill(buildScan()));

    await phone.syncOnline();

    expect(batchSizes).toEqual([500, 1]);
  });

  it('keeps a refused scan undone when both entries are sent again', async () => {
    await phone.queueOffline(buildScan());
    await phone.queueOffline(
      buildEntry({ kind: 'undo', entryId: phone.replica.mutationQueue[0].id }),
    );
    phone.injectFaults(/scan/, ...THREE_SERVER_ERRORS);
    await phone.syncOnline();

    await fixRefusals();

    expect([getCount(), store.owner.store.receivedEntryIds.size]).toEqual([0, 2]);
  });

  it('shows a scan as refused when the app restarts during its cancellation', async () => {
    const neverRespond = jest.fn(() => new Promise(() => undefined));
    await phone.queueOffline(buildScan());
    phone.injectFaults(/scan|cancellations/, ...THREE_SERVER_ERRORS, neverRespond);
    phone.syncOnline();
    await waitUntil(() => neverRespond.mock.calls.length);

    await phone.launchApp();
    await phone.syncOnline();

    expect(listRefusals(phone)).toHaveLength(1);
  });
});

it('shows a confirmed change after a restart without a network', async () => {
  await phone.queueOffline(buildSale(item));
  phone.device.storage.isWritable = false;

  await phone.launchApp();

  expect(phone.getItem(item).quantity).toBe(4);
});

it('withdraws and never sends a change that cannot be stored', async () => {
  phone.device.storage.isWritable = false;

  const confirmation = phone.workspace.queueMutations([buildSale(item)]);
  await Promise.allSettled([confirmation, phone.syncOnline()]);

  await expect(confirmation).rejects.toThrow('This couldn’t be saved on the phone.');
  expect([phone.getItem(item).quantity, getServerQuantity()]).toEqual([5, 5]);
});

it('downloads everything again and keeps its queue after a restore from a backup', async () => {
  const newerItem = store.createItem();
  await phone.syncOnline();
  await phone.queueOffline(buildSale(item));
  store.owner.items.deleteItem(newerItem.id);
  // The restored server lacks the acknowledged sale, and a tombstone for `newerItem`.
  phone.injectFaults(/adjustments/, async () => ({ status: 200, data: {} }));
  const staleCursor = phone.replica.cursor;
  store.api.supplyRoute('GET /stores/:storeId/changes', ({ member, query }) => {
    if (query.get('cursor') === staleCursor) {
      throw new FakeApiError(410, 'stale_cursor', 'The store has to be downloaded again.');
    }
    return member.store.getChangePage(member.user, query.get('cursor'));
  });

  await phone.syncOnline();

  expect(phone.getItem(newerItem)).toBeUndefined();
  expect([phone.getItem(item).quantity, getServerQuantity()]).toEqual([4, 4]);
});

it('pulls when the server announces a revision', async () => {
  store.staff.items.updateItem(item.id, { name: 'Rope chain' });

  await waitUntil(() => phone.getItem(item).name !== 'Curb chain');

  expect(phone.getItem(item).name).toBe('Rope chain');
});
