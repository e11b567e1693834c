/** What must hold whatever the faults. Each check throws an error that starts with its name. */
import { isDeepStrictEqual } from 'node:util';

import type { Item, ItemEvent } from '@app/api/generated';
import { applyMutations } from '@app/domain/replica/applyMutations';
import { listRecords } from '@app/domain/replica/buckets';
import type { Mutation } from '@app/domain/replica/mutations';
import type { ReplicaState } from '@app/redux/replicaSlice';

import type { ServerRecords } from './Backend';
import type { ServerLog } from './ServerLog';
import type { SimulatedPhone, UserChange } from './SimulatedPhone';

const ALLOWED_COUNTS: Record<UserChange['status'], number[]> = {
  confirmed: [1],
  unconfirmed: [0, 1],
  failed: [0],
};

function assertEqual(invariant: string, actual: unknown, expected: unknown): void {
  // `toEqual` is too slow for every state, but describes a difference better.
  if (isDeepStrictEqual(actual, expected)) {
    return;
  }
  try {
    expect(actual).toEqual(expected);
  } catch (error) {
    throw new Error(`${invariant}: ${(error as Error).message}`);
  }
}

/**
 * A confirmed change is in exactly one of the pulled state, the queue and the refused list. In none
 * it has flickered or is lost; in two it shows twice, or is both applied and refused.
 */
export function checkShownState(
  phone: SimulatedPhone,
  replica: ReplicaState,
  log: ServerLog,
): void {
  const idsByList = {
    serverState: log.listPulledIds(replica.lastSyncedAt!),
    mutationQueue: replica.mutationQueue.map(({ id }) => id),
    rejectedMutations: replica.rejectedMutations.map(({ mutation }) => mutation.id),
  };
  for (const { mutations, status } of phone.changes) {
    const listNames = Object.entries(idsByList).flatMap(([name, ids]) =>
      mutations.filter(({ id }) => ids.includes(id)).map(() => name),
    );
    if (!ALLOWED_COUNTS[status].includes(listNames.length)) {
      throw new Error(
        `Shown once: phone ${phone.index} has a ${status} change in [${listNames}]: ${JSON.stringify(mutations)}`,
      );
    }
  }
  const { serverState, mutationQueue, optimisticState } = replica;
  const replayedState = applyMutations(serverState!, mutationQueue, phone.authentication.user);
  assertEqual('Shown state equals a replay of the queue', optimisticState, replayedState);
}

export function checkConvergence(phone: SimulatedPhone, { data }: ServerRecords): void {
  const isOwner = phone.authentication.user.id === data.store.ownerId;
  const store = isOwner ? data.store : { ...data.store, inviteCode: null };
  assertEqual('Queue is empty', phone.getReplica()?.mutationQueue, []);
  assertEqual('Phone equals server', phone.getReplica()?.optimisticState, { ...data, store });
}

function getQuantityDelta({ oldValue, newValue }: ItemEvent): number {
  return Number(newValue) - Number(oldValue);
}

export function checkQuantities({ data, events }: ServerRecords): void {
  for (const item of listRecords(data.items)) {
    const historySum = events
      .filter(event => event.itemId === item.id && event.field === 'quantity')
      .reduce((sum, event) => sum + getQuantityDelta(event), 0);
    assertEqual('Quantity equals history', item.quantity, historySum);
  }
}

function describeEvent(event: ItemEvent): string {
  const details: Partial<Record<ItemEvent['type'], string>> = {
    qty: ` ${getQuantityDelta(event)} ${event.reason}`,
    edit: ` ${event.newValue}`,
  };
  return `${event.type} ${event.itemId}${details[event.type] ?? ''}`;
}

/** Predicts `describeEvent` of each event that `mutation` writes. Updates `locationIdsByItemId`. */
function predictEvents(mutation: Mutation, locationIdsByItemId: Map<string, string>): string[] {
  switch (mutation.type) {
    case 'createItem':
      locationIdsByItemId.set(mutation.item.id, mutation.item.locationId);
      return [`create ${mutation.item.id}`];
    case 'deleteItem':
      locationIdsByItemId.delete(mutation.itemId);
      return [`delete ${mutation.itemId}`];
    case 'updateItem':
      return Object.values(mutation.changes).map(value => `edit ${mutation.itemId} ${value}`);
    case 'adjustQuantity':
      return [`qty ${mutation.itemId} ${mutation.delta} ${mutation.reason}`];
    case 'moveItems': {
      const movedIds = [...locationIdsByItemId]
        .filter(
          ([id, locationId]) => mutation.itemIds.includes(id) && locationId !== mutation.locationId,
        )
        .map(([id]) => id);
      movedIds.forEach(id => locationIdsByItemId.set(id, mutation.locationId));
      return movedIds.map(id => `move ${id}`);
    }
    case 'createLocation':
    case 'recordAuditEntry':
      return [];
  }
}

function predictEntryIds(appliedMutations: Mutation[], { lateEntryIds }: ServerLog): string[] {
  const entryIds = new Set<string>();
  for (const { id, entry } of appliedMutations.filter(
    mutation => mutation.type === 'recordAuditEntry',
  )) {
    if (entry.kind !== 'undo') {
      entryIds.add(id);
    } else if (lateEntryIds.has(id) === lateEntryIds.has(entry.entryId)) {
      // An undo that arrives after the close leaves the closed count as it is.
      entryIds.delete(entry.entryId);
    }
  }
  return [...entryIds];
}

/** The database has the effect of each accepted mutation once, and of no other mutation. */
export function checkEffects(
  records: ServerRecords,
  log: ServerLog,
  mutations: Mutation[],
  initialItems: Item[],
): void {
  const appliedMutations = log.appliedIds.map(id =>
    mutations.find(mutation => mutation.id === id)!,
  );
  const locationIdsByItemId = new Map(initialItems.map(item => [item.id, item.locationId]));
  const mutationEvents = records.events
    .slice(initialItems.length)
    .filter(event => event.type !== 'status' && !event.reason.startsWith('Correction'));
  assertEqual(
    'Applied once',
    mutationEvents.map(describeEvent).sort(),
    appliedMutations.flatMap(mutation => predictEvents(mutation, locationIdsByItemId)).sort(),
  );
  assertEqual(
    'Counted once',
    records.entries.map(({ id }) => id).sort(),
    predictEntryIds(appliedMutations, log).sort(),
  );
}
