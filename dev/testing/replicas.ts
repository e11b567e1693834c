/** Redux actions and stores for tests of persistence. */
import type { ChangePage } from '@app/api/generated';
import type { KeyValueStorage } from '@app/device/types';
import type { Mutation } from '@app/domain/replica/mutations';
import { mutationsQueued, pullCompleted } from '@app/redux/replicaSlice';
import { openPersistentStore, type PersistentStore } from '@app/redux/store';

import { STORE_ID, USER_ID } from './factories';

export const SERVER_TIME = '2027-01-09T10:00:00.000Z';
const AUTHOR = { id: USER_ID, email: 'owner@example.com' };

export function openReplica(storage: KeyValueStorage): Promise<PersistentStore> {
  return openPersistentStore(storage, 'replica', AUTHOR);
}

export function buildPullAction(fields: Partial<ChangePage>): ReturnType<typeof pullCompleted> {
  const page: ChangePage = {
    nextCursor: 'epoch.1',
    hasMore: false,
    serverTime: SERVER_TIME,
    store: {
      id: STORE_ID,
      name: 'Test Jewellers',
      currencyNote: 'EUR',
      ownerId: USER_ID,
      inviteCode: 'ABC234',
      createdAt: SERVER_TIME,
    },
    members: [],
    pickLists: [],
    syncedAuditIds: fields.audits?.map(({ id }) => id) ?? [],
    tombstones: [],
    locations: [],
    items: [],
    audits: [],
    auditLines: [],
    ...fields,
  };
  return pullCompleted({ pages: [page], acknowledgedIds: [], clockOffsetMs: 0 });
}

export function buildQueueAction(mutations: Mutation[]): ReturnType<typeof mutationsQueued> {
  return mutationsQueued({ mutations, replacedRejections: [] });
}
