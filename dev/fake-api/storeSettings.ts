import type { Member, PickList, Store } from '@app/api/generated';

import { FakeApiError, requireFound } from './errors';
import type { FakeMember } from './FakeMember';
import { type FakeStore, generateInviteCode } from './FakeStore';

export function updateStore(store: FakeStore, changes: Partial<Store>): Store {
  store.changeData({ store: { ...store.data.store, ...changes } });
  return store.data.store;
}

export function updatePickList(
  store: FakeStore,
  kind: PickList['kind'],
  values: string[],
): PickList {
  if (kind === 'metal' && !values.includes('Gold')) {
    throw new FakeApiError(422, 'validation_failed', "Gold can't be removed", 'values');
  }
  const pickList = { storeId: store.id, kind, values };
  store.changeData({
    pickLists: store.data.pickLists.map(other => (other.kind === kind ? pickList : other)),
  });
  return pickList;
}

function saveMembers(store: FakeStore, members: Member[]): void {
  if (members.every(member => member.role !== 'owner')) {
    throw new FakeApiError(
      409,
      'last_owner',
      'A store needs an owner. Make someone else one first.',
    );
  }
  store.changeData({ members });
}

export function changeRole(store: FakeStore, userId: string, role: Member['role']): Member {
  const { members } = store.data;
  const member = {
    ...requireFound(
      members.find(other => other.userId === userId),
      'member',
    ),
    role,
  };
  saveMembers(
    store,
    members.map(other => (other.userId === userId ? member : other)),
  );
  return member;
}

export function requireOwner(member: FakeMember): FakeMember {
  if (member.store.findRole(member.user) !== 'owner') {
    throw new FakeApiError(403, 'owner_only', 'Only an owner of the store can do this.');
  }
  return member;
}

export function removeMember(caller: FakeMember, userId: string): void {
  const { store } = userId === caller.user.id ? caller : requireOwner(caller);
  saveMembers(
    store,
    store.data.members.filter(member => member.userId !== userId),
  );
  updateStore(store, { inviteCode: generateInviteCode() });
}
