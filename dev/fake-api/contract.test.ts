/** Runs against the fake API and the real server, so that screen tests can trust the fake. */
import { v4 as uuidv4 } from 'uuid';

import { createApiClient } from '@app/api/client';
import * as api from '@app/api/generated';

import openApi from '../../server/openapi.json';
import logins from '../logins.json';
import { startApiServer } from '../scripts/apiServer';
import { buildItem } from '../testing/factories';
import { FakeApi } from './FakeApi';
import { ROUTES } from './routes';

async function startFakeApi() {
  const fakeApi = new FakeApi();
  return { url: await fakeApi.start(), stop: () => fakeApi.stop() };
}

it('has only routes that the real server has', () => {
  const removeParameterNames = route => route.replace(/:\w+|\{\w+\}/g, '*');
  const realRoutes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => removeParameterNames(`${method.toUpperCase()} ${path}`)),
  );

  expect(realRoutes).toEqual(expect.arrayContaining(Object.keys(ROUTES).map(removeParameterNames)));
});

describe.each([
  ['the fake API', startFakeApi],
  ['the real server', () => startApiServer(['--temporary'])],
])('%s', (_name, startServer) => {
  let server;
  let owner;
  let storeId;
  let locationId;

  /** Returns a function that calls a generated operation as a new user, in the current store. */
  async function createCaller() {
    const body = { email: `${uuidv4()}@example.com`, password: logins.password };
    const { data } = await api.signUp({ client: createApiClient({ serverUrl: server.url }), body });
    const client = createApiClient({ serverUrl: server.url, getToken: () => data.token });
    return async (operation, { path, ...options } = {}) =>
      (
        await operation({
          client,
          path: { store_id: storeId, user_id: data.user.id, ...path },
          ...options,
        })
      ).data;
  }

  async function createStaff() {
    const staff = await createCaller();
    const { inviteCode } = await owner(api.getStore);
    await staff(api.joinStore, { body: { inviteCode: inviteCode.toLowerCase() } });
    return staff;
  }

  const createItem = fields =>
    owner(api.createItem, { body: buildItem({ locationId, ...fields }) });
  const startAudit = async () => ({
    audit_id: (await owner(api.startAudit, { body: { storeId, name: 'Audit' } })).id,
  });
  const recordEntries = (path, scans) => owner(api.recordAuditEntries, { path, body: { scans } });
  const sellPiece = (item, headers) =>
    owner(api.adjustQuantity, {
      path: { item_id: item.id },
      headers,
      body: { delta: -1, reason: 'Sold' },
    });

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    owner = await createCaller();
    storeId = (await owner(api.createStore, { body: { name: 'Test Jewellers' } })).id;
    locationId = (await owner(api.createLocation, { body: { name: 'Showcase A' } })).id;
  });

  it('answers an invalid token with 401', async () => {
    const client = createApiClient({ serverUrl: server.url, getToken: () => 'invalid' });

    await expect(api.getCurrentUser({ client })).rejects.toMatchObject({
      status: 401,
      code: 'invalid_token',
    });
  });

  it('answers a user outside the store with 404', async () => {
    const outsider = await createCaller();

    await expect(outsider(api.listItems)).rejects.toMatchObject({
      status: 404,
      code: 'not_a_member',
    });
  });

  it('answers staff who delete an item with 403', async () => {
    const path = { item_id: (await createItem()).id };
    const staff = await createStaff();

    await expect(staff(api.deleteItem, { path })).rejects.toMatchObject({ status: 403 });
  });

  it('hides the invite code from staff', async () => {
    const staff = await createStaff();

    expect((await staff(api.listChanges)).store.inviteCode).toBeNull();
  });

  it('refuses to remove the last owner', async () => {
    await expect(owner(api.removeMember)).rejects.toMatchObject({
      status: 409,
      code: 'last_owner',
    });
  });

  it('gives a new store the default pick lists', async () => {
    const { results } = await owner(api.listPickLists);

    expect(results.map(pickList => pickList.values.join())).toEqual([
      'Yellow,White,Rose,Two-tone',
      '9,10,14,18,21,22,24',
      'Gold,Silver,Platinum,Palladium,Steel,Other',
    ]);
  });

  it('refuses to delete a location that has items', async () => {
    await createItem();

    const deletion = owner(api.deleteLocation, { path: { location_id: locationId } });

    await expect(deletion).rejects.toMatchObject({ status: 409, code: 'location_in_use' });
  });

  it('answers a duplicate tag with 409', async () => {
    await createItem({ productCode: 'RG-7', rfidTagId: 'B100' });

    await expect(createItem({ barcodeId: ' b100' })).rejects.toMatchObject({
      status: 409,
      code: 'duplicate_tag',
      fields: { barcodeId: 'Tag already on item RG-7' },
    });
  });

  it('answers gold without a karat with 422', async () => {
    await expect(createItem({ karat: null })).rejects.toMatchObject({
      status: 422,
      fields: { karat: 'Gold needs a karat' },
    });
  });

  it('marks an item sold when its last piece is sold', async () => {
    expect(await sellPiece(await createItem())).toMatchObject({ quantity: 0, status: 'sold' });
  });

  it('refuses a sale below quantity 0', async () => {
    const item = await createItem({ quantity: 0 });

    await expect(sellPiece(item)).rejects.toMatchObject({
      status: 409,
      code: 'quantity_out_of_range',
    });
  });

  it('applies a repeated Idempotency-Key once', async () => {
    const item = await createItem({ quantity: 5 });
    const headers = { 'Idempotency-Key': uuidv4() };

    await sellPiece(item, headers);
    await sellPiece(item, headers);

    expect((await owner(api.getItem, { path: { item_id: item.id } })).quantity).toBe(4);
  });

  it('sends a tombstone for an item deleted since the cursor', async () => {
    const item = await createItem();
    const query = { cursor: (await owner(api.listChanges)).nextCursor };

    await owner(api.deleteItem, { path: { item_id: item.id } });

    expect(await owner(api.listChanges, { query })).toMatchObject({
      items: [],
      tombstones: [{ recordType: 'item', recordId: item.id }],
    });
  });

  it('answers a second open audit with 409', async () => {
    await startAudit();

    await expect(startAudit()).rejects.toMatchObject({ status: 409, code: 'audit_already_open' });
  });

  it('counts the lines of a closed audit', async () => {
    await Promise.all([{ barcodeId: 'B1' }, { barcodeId: 'B2', quantity: 3 }, {}].map(createItem));
    const path = await startAudit();
    await recordEntries(
      path,
      ['B1', 'B1', 'B2', 'X9', 'X9'].map(tag => ({ tag })),
    );

    const audit = await owner(api.closeAudit, { path });

    expect(audit).toMatchObject({
      expectedCount: 3,
      foundCount: 1,
      shortCount: 1,
      missingCount: 1,
      unexpectedCount: 1,
    });
  });

  it('ignores an entry id that it already holds', async () => {
    await createItem({ barcodeId: 'B1', quantity: 3 });
    const path = await startAudit();
    const scans = [{ id: uuidv4(), tag: 'B1' }];

    await recordEntries(path, scans);
    await recordEntries(path, scans);

    expect((await owner(api.listAuditLines, { path })).results).toMatchObject([{ countedQty: 1 }]);
  });

  it('stores a scan that arrives after the close as late', async () => {
    await createItem({ barcodeId: 'B1' });
    const path = await startAudit();
    await owner(api.closeAudit, { path });

    await recordEntries(path, [{ tag: 'B1' }]);

    expect((await owner(api.listAuditLines, { path })).results).toMatchObject([
      { result: 'missing', entries: [{ isLate: true }] },
    ]);
  });
});
