import { removeMember } from '@dev/fake-api/storeSettings';
import logins from '@dev/logins.json';
import { buildSale, failWithStatus, startPhone, waitUntil } from '@dev/testing/TestPhone';
import { createTestStore } from '@dev/testing/TestStore';

import { readStoredSession, writeCredentials } from './storedSession';

let store;
let item;
let phone;

beforeEach(async () => {
  store = await createTestStore();
  item = store.createItem({ name: 'Curb chain', quantity: 5 });
  phone = await startPhone(store, 'staff');
});

const getStoredText = () => [...phone.device.storage.values.values()].join();
const listFiles = () => [...phone.device.files.contents.keys()];
const getStaffAccount = () => store.api.accounts.users.get(logins.staffEmail);

async function fillCachesAndQueues() {
  await phone.queueOffline(buildSale(item));
  const { workspace, device } = phone;
  await workspace.queuePhoto(item.id, 'file:///picked.jpg');
  await workspace.photos.getPhotoUri('/photo?version=1', 'full');
  workspace.responseCache.storeResponse('itemEvents', item.id, [{ itemName: 'Curb chain' }]);
  await device.files.writeBase64('', 'cache/pdf/report.pdf');
  await device.files.writeBase64('', 'cache/spreadsheets/stock.xlsx');
}

async function receiveStatus401() {
  getStaffAccount().token = 'replaced';
  phone.device.setConnected(true);
  await phone.waitForPhase('signedOut');
}

async function signOutOnFullPhone() {
  phone.device.storage.isWritable = false;
  await phone.session.signOut();
  phone.device.storage.isWritable = true;
}

describe.each([
  ['status 401', receiveStatus401, true],
  ['sign-out', () => phone.session.signOut(), false],
  ['sign-out on a full phone', signOutOnFullPhone, false],
])('after %s', (_name, endSession, wasTokenRefused) => {
  beforeEach(async () => {
    await fillCachesAndQueues();
    await endSession();
  });

  it('is signed out', () => {
    expect(phone.session.getState()).toEqual({ phase: 'signedOut', wasTokenRefused });
    expect(phone.device.token).toBeNull();
  });

  it('has no record of the store, and no file but the queued photo', () => {
    expect(getStoredText()).not.toMatch(/Curb chain|Test Jewellers/);
    expect(listFiles()).toEqual([expect.stringContaining('/queued/')]);
  });

  it('sends the queues when the same user signs in', async () => {
    await phone.signIn('staff');

    await phone.syncOnline();
    await waitUntil(() => phone.replica.photoQueue.length === 0);

    expect(phone.getItem(item)).toMatchObject({ quantity: 4, photoUrl: expect.any(String) });
  });

  it('neither shows nor sends the queues for another user', async () => {
    await phone.signIn('owner');

    await phone.syncOnline();

    expect(phone.replica).toMatchObject({ mutationQueue: [], photoQueue: [] });
    expect(phone.getItem(item)).toMatchObject({ quantity: 5, photoUrl: null });
  });
});

it('does not confirm a change that is made after sign-out', async () => {
  const { workspace } = phone;

  await phone.session.signOut();

  await expect(workspace.queueMutations([buildSale(item)])).rejects.toThrow('This wasn’t saved');
});

it('discards a pull that is answered after sign-out', async () => {
  const { workspace } = phone;
  phone.injectFaults(/changes/, sendRequest => phone.session.signOut().then(sendRequest));

  await workspace.syncNow().catch(() => undefined);

  expect(workspace.store.getState().replica.serverState).toBeNull();
});

it('signs out when the storage refuses even deletions', async () => {
  phone.device.storage.removeMany = () => Promise.reject(new Error('SQLITE_FULL'));

  await signOutOnFullPhone();

  expect(phone.session.getState().phase).toBe('signedOut');
});

it('does not open the previous account with the token of a failed sign-in', async () => {
  phone.device.token = null;
  await phone.launchApp();
  phone.device.storage.isWritable = false;

  await phone.signIn('owner').catch(() => undefined);
  await phone.launchApp();

  expect(phone.session.getUser()).toBeUndefined();
});

it.each([
  ['a push', fillCachesAndQueues],
  ['a pull', () => phone.queueOffline()],
])('erases everything of the store when %s gets not_a_member', async (_name, preparePhone) => {
  await preparePhone();
  removeMember(store.owner, store.staff.user.id);

  phone.device.setConnected(true);
  await phone.waitForPhase('withoutStore');

  expect([...phone.device.storage.values.keys()]).toEqual(['account']);
  expect(listFiles()).toEqual([]);
});

it.each([
  [404, { code: 'not_found' }],
  [404, '<h1>Not Found</h1>'],
  [403, { code: 'owner_only' }],
])('erases nothing when a pull gets status %i with %j', async (status, body) => {
  phone.injectFaults(/changes/, failWithStatus(status, body));

  await expect(phone.workspace.syncNow()).rejects.toMatchObject({ status });
  phone.device.setConnected(false);
  await phone.session.restoreSession();

  expect(phone.getItem(item).name).toBe('Curb chain');
});

describe('token renewal', () => {
  async function launchWithTokenAge(hourCount, ...refreshFaults) {
    const { credentials } = await readStoredSession(phone.device);
    const tokenReceivedAt = Date.now() - hourCount * 3_600_000;
    await writeCredentials(phone.device, { ...credentials, tokenReceivedAt });
    await phone.launchApp();
    phone.injectFaults(/refresh/, ...refreshFaults);
    // Renewal starts when a cycle ends, so it has ended when the next cycle has.
    for (let cycleCount = 0; cycleCount <= refreshFaults.length; cycleCount += 1) {
      await phone.syncOnline();
    }
  }

  async function renewToken() {
    getStaffAccount().token = 'renewed';
    return { status: 200, data: { token: 'renewed' } };
  }

  it.each([
    [23, false],
    [25, true],
  ])('of a token that is %i hours old is %s', async (hourCount, isRenewed) => {
    await launchWithTokenAge(hourCount, renewToken);

    expect(phone.device.token === 'renewed').toBe(isRenewed);
  });

  it.each([
    ['status 503', failWithStatus(503)],
    ['the page of a captive portal', async () => ({ status: 200, data: '<h1>Wi-Fi</h1>' })],
  ])('is tried again after %s', async (_name, fault) => {
    await launchWithTokenAge(25, fault, renewToken);

    expect(phone.device.token).toBe('renewed');
  });

  it('does not replace the token of a later password change', async () => {
    let sendResponse;
    store.api.supplyRoute('POST /me/password', ({ user }) => ({ token: (user.token = 'changed') }));
    await launchWithTokenAge(25, () => new Promise(resolve => (sendResponse = resolve)));

    await phone.session.changePassword({});
    sendResponse({ status: 200, data: { token: 'revoked' } });
    await phone.syncOnline();

    expect(phone.device.token).toBe('changed');
  });
});
