/** The routes of the fake API. History, corrections, import and export are the real server's alone. */
import type * as api from '@app/api/generated';

import type { FakeAccounts, FakeUser } from './FakeAccounts';
import type { FakeMember } from './FakeMember';
import { generateInviteCode } from './FakeStore';
import { changeRole, removeMember, updatePickList, updateStore } from './storeSettings';

/** Reading `user`, `member` or `owner` throws the 401, 404 or 403 that the real server would send. */
export interface FakeRequest {
  accounts: FakeAccounts;
  user: FakeUser;
  member: FakeMember;
  owner: FakeMember;
  /** The `:id` segment of the path. */
  id: string;
  query: URLSearchParams;
  getBody<Body>(): Body;
  hasSucceeded(idempotencyKey: string): boolean;
}

export type RouteHandler = (request: FakeRequest) => unknown;

export const SUCCESS_STATUSES: Record<string, number> = {
  'POST /auth/signup': 201,
  'POST /stores': 201,
  'POST /stores/:storeId/locations': 201,
  'POST /stores/:storeId/items': 201,
  'POST /audits': 201,
};

function createPage<T>(results: T[]): { results: T[]; nextCursor: null } {
  return { results, nextCursor: null };
}

export const ROUTES: Record<string, RouteHandler> = {
  'GET /health': () => ({ service: 'vitrine', status: 'ok' }),

  'POST /auth/signup': ({ accounts, getBody }) =>
    accounts.getAuthentication(accounts.signUp(getBody())),
  'POST /auth/login': ({ accounts, getBody }) =>
    accounts.getAuthentication(accounts.logIn(getBody())),
  'POST /auth/refresh': ({ accounts, user }) => accounts.getAuthentication(user),
  'POST /auth/reset-request': () => undefined,
  'POST /auth/reset-confirm': ({ accounts, getBody }) =>
    accounts.getAuthentication(accounts.resetPassword(getBody())),
  'GET /me': ({ accounts, user }) => accounts.getUser(user),
  'POST /me/password': ({ accounts, user, getBody }) => {
    const { currentPassword, newPassword } = getBody<api.ChangePasswordData['body']>();
    accounts.confirmPassword(user, currentPassword, 'currentPassword');
    return accounts.getAuthentication(Object.assign(user, { password: newPassword }));
  },
  'DELETE /me': request => {
    const { accounts, user, getBody } = request;
    accounts.confirmPassword(user, getBody<api.DeleteAccountData['body']>().password, 'password');
    if (accounts.findStore(user)) {
      removeMember(request.member, user.id);
    }
    accounts.users.delete(user.email);
  },

  'POST /stores': ({ accounts, user, getBody }) =>
    accounts.createStore(user, getBody()).store.getStore(user),
  'POST /stores/join': ({ accounts, user, getBody }) =>
    accounts.joinStore(user, getBody<api.StoreJoin>().inviteCode).store.getStore(user),
  'GET /stores/:storeId': ({ member }) => member.store.getStore(member.user),
  'PATCH /stores/:storeId': ({ owner, getBody }) => updateStore(owner.store, getBody()),
  'DELETE /stores/:storeId': ({ accounts, owner }) => void accounts.stores.delete(owner.store),
  'POST /stores/:storeId/invite-code': ({ owner }) =>
    updateStore(owner.store, { inviteCode: generateInviteCode() }),
  'GET /stores/:storeId/changes': ({ member, query }) =>
    member.store.getChangePage(member.user, query.get('cursor')),
  'POST /stores/:storeId/cancellations': ({ member, getBody, hasSucceeded }) => ({
    appliedIds: getBody<api.CancellationRequest>().mutationIds.filter(
      id => member.store.receivedEntryIds.has(id) || hasSucceeded(id),
    ),
  }),

  'GET /stores/:storeId/members': ({ member }) => createPage(member.store.data.members),
  'PATCH /stores/:storeId/members/:id': ({ owner, id, getBody }) =>
    changeRole(owner.store, id, getBody<api.MemberUpdate>().role),
  'DELETE /stores/:storeId/members/:id': ({ member, id }) => removeMember(member, id),

  'GET /stores/:storeId/pick-lists': ({ member }) => createPage(member.store.data.pickLists),
  'PATCH /stores/:storeId/pick-lists/:id': ({ owner, id, getBody }) =>
    updatePickList(owner.store, id as api.PickList['kind'], getBody<api.PickListUpdate>().values),

  'GET /stores/:storeId/locations': ({ member }) =>
    createPage(Object.values(member.store.data.locations)),
  'POST /stores/:storeId/locations': ({ member, getBody }) =>
    member.locations.createLocation(getBody()),
  'PATCH /stores/:storeId/locations/:id': ({ owner, id, getBody }) =>
    owner.locations.renameLocation(id, getBody<api.LocationUpdate>().name),
  'DELETE /stores/:storeId/locations/:id': ({ owner, id }) => owner.locations.deleteLocation(id),

  'GET /stores/:storeId/items': ({ member }) => createPage(member.items.listItems()),
  'POST /stores/:storeId/items': ({ member, getBody }) => member.items.createItem(getBody()),
  'GET /stores/:storeId/items/:id': ({ member, id }) => member.items.getItem(id),
  'PATCH /stores/:storeId/items/:id': ({ member, id, getBody }) =>
    member.items.updateItem(id, getBody<api.ItemUpdate>().changes),
  'DELETE /stores/:storeId/items/:id': ({ owner, id }) => owner.items.deleteItem(id),
  'POST /stores/:storeId/items/:id/adjustments': ({ member, id, getBody }) =>
    member.items.adjustQuantity(id, getBody()),
  'POST /stores/:storeId/item-moves': ({ member, getBody }) => member.items.moveItems(getBody()),
  'GET /stores/:storeId/items/:id/events': ({ member }) => member && createPage([]),
  'GET /stores/:storeId/events': ({ owner }) => owner && createPage([]),
  'POST /items/:id/photo': ({ member, id }) => member.items.changePhoto(id, true),
  'DELETE /items/:id/photo': ({ member, id }) => member.items.changePhoto(id, false),

  'GET /stores/:storeId/audits': ({ member }) =>
    createPage(Object.values(member.store.data.audits).reverse()),
  'POST /audits': ({ owner, getBody }) => owner.audits.startAudit(getBody()),
  'GET /audits/:id': ({ member, id }) => member.audits.getAudit(id),
  'DELETE /audits/:id': ({ owner, id }) => owner.audits.discardAudit(id),
  'GET /audits/:id/lines': ({ member, id }) => createPage(member.audits.listLines(id)),
  'POST /audits/:id/scan': ({ member, id, getBody }) =>
    member.audits.recordEntries(id, getBody<api.EntryBatch>().scans),
  'POST /audits/:id/close': ({ owner, id }) => owner.audits.closeAudit(id),
  'GET /audits/:id/corrections': ({ owner }) => owner && createPage([]),
  'POST /audits/:id/apply': ({ owner, id }) => owner.audits.applyAudit(id),
};
