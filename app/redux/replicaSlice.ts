/**
 * The phone's copy of the store and the user's unsynced work.
 *
 * This is a plain reducer and not `createSlice`, because Immer would walk and freeze every record
 * of a 50,000-item download.
 */
import { createAction, type Reducer } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import type { ChangePage } from '@app/api/generated';
import { applyMutations, type Author } from '@app/domain/replica/applyMutations';
import type { Mutation, RejectedMutation } from '@app/domain/replica/mutations';
import { applyChangePages, type StoreData } from '@app/domain/replica/storeData';

import { photoQueueSlice, type QueuedPhoto } from './photoQueueSlice';

export interface PersistedReplica {
  /** What the change feed delivered. Null until the first download has finished. */
  serverState: StoreData | null;
  /** Null makes the next pull download everything. */
  cursor: string | null;
  /** The server's clock minus the phone's, at the last pull. */
  clockOffsetMs: number;
  lastSyncedAt: string | null;
  mutationQueue: Mutation[];
  /** Queued mutations that got an error, until the server says whether it has applied them. */
  unconfirmedRejections: RejectedMutation[];
  rejectedMutations: RejectedMutation[];
  photoQueue: QueuedPhoto[];
}

export interface ReplicaState extends PersistedReplica {
  /** `serverState` with `mutationQueue` applied. Screens read this. */
  optimisticState: StoreData | null;
}

export const EMPTY_CACHE = { serverState: null, cursor: null, lastSyncedAt: null };
const INITIAL_STATE: ReplicaState = {
  ...EMPTY_CACHE,
  optimisticState: null,
  clockOffsetMs: 0,
  mutationQueue: [],
  unconfirmedRejections: [],
  rejectedMutations: [],
  photoQueue: [],
};

interface QueueChange {
  mutations: Mutation[];
  /** The refusals that `mutations` replace. */
  replacedRejections: RejectedMutation[];
}

interface CompletedPull {
  pages: ChangePage[];
  /** Mutations that the server confirmed before the pull, so `pages` include their effects. */
  acknowledgedIds: string[];
  clockOffsetMs: number;
}

export const mutationsQueued = createAction<QueueChange>('replica/mutationsQueued');
/** Reverts `mutationsQueued` when the queue could not be stored. */
export const mutationsWithdrawn = createAction<QueueChange>('replica/mutationsWithdrawn');
export const rejectionsReceived = createAction<RejectedMutation[]>('replica/rejectionsReceived');
/** Settles `unconfirmedRejections`. The payload has those that the server has not applied. */
export const mutationsRejected = createAction<RejectedMutation[]>('replica/mutationsRejected');
export const rejectionsDiscarded = createAction<RejectedMutation[]>('replica/rejectionsDiscarded');
export const pullCompleted = createAction<CompletedPull>('replica/pullCompleted');
export const cursorExpired = createAction('replica/cursorExpired');
export const cacheCleared = createAction('replica/cacheCleared');
const replicaRehydrated = createAction<PersistedReplica | undefined>(REHYDRATE);

function omitMutations(queue: Mutation[], ids: string[]): Mutation[] {
  const omittedIds = new Set(ids);
  return ids.length > 0 ? queue.filter(mutation => !omittedIds.has(mutation.id)) : queue;
}

function omitRejections(
  rejections: RejectedMutation[],
  omitted: RejectedMutation[],
): RejectedMutation[] {
  const omittedIds = new Set(omitted.map(({ mutation }) => mutation.id));
  return omitted.length > 0
    ? rejections.filter(({ mutation }) => !omittedIds.has(mutation.id))
    : rejections;
}

export function createReplicaReducer(author: Author): Reducer<ReplicaState> {
  function replayQueue(state: ReplicaState): ReplicaState {
    const { serverState, mutationQueue } = state;
    return {
      ...state,
      optimisticState: serverState && applyMutations(serverState, mutationQueue, author),
    };
  }

  return (state = INITIAL_STATE, action) => {
    if (replicaRehydrated.match(action)) {
      return replayQueue({ ...state, ...action.payload });
    }
    if (mutationsQueued.match(action)) {
      const { mutations, replacedRejections } = action.payload;
      return {
        ...state,
        mutationQueue: state.mutationQueue.concat(mutations),
        rejectedMutations: omitRejections(state.rejectedMutations, replacedRejections),
        optimisticState:
          state.optimisticState && applyMutations(state.optimisticState, mutations, author),
      };
    }
    if (mutationsWithdrawn.match(action)) {
      const ids = action.payload.mutations.map(mutation => mutation.id);
      return replayQueue({
        ...state,
        mutationQueue: omitMutations(state.mutationQueue, ids),
        rejectedMutations: state.rejectedMutations.concat(action.payload.replacedRejections),
      });
    }
    if (rejectionsReceived.match(action)) {
      return { ...state, unconfirmedRejections: action.payload };
    }
    if (mutationsRejected.match(action)) {
      const ids = action.payload.map(({ mutation }) => mutation.id);
      return replayQueue({
        ...state,
        mutationQueue: omitMutations(state.mutationQueue, ids),
        unconfirmedRejections: [],
        rejectedMutations: state.rejectedMutations.concat(action.payload),
      });
    }
    if (rejectionsDiscarded.match(action)) {
      return {
        ...state,
        rejectedMutations: omitRejections(state.rejectedMutations, action.payload),
      };
    }
    if (pullCompleted.match(action)) {
      const { pages, acknowledgedIds, clockOffsetMs } = action.payload;
      const lastPage = pages[pages.length - 1]!;
      return replayQueue({
        ...state,
        serverState: applyChangePages(state.cursor ? state.serverState : null, pages),
        cursor: lastPage.nextCursor,
        clockOffsetMs,
        lastSyncedAt: lastPage.serverTime,
        mutationQueue: omitMutations(state.mutationQueue, acknowledgedIds),
      });
    }
    if (cursorExpired.match(action)) {
      return { ...state, cursor: null };
    }
    if (cacheCleared.match(action)) {
      return { ...state, ...EMPTY_CACHE, optimisticState: null };
    }

    const photoQueue = photoQueueSlice.reducer(state.photoQueue, action);
    return photoQueue === state.photoQueue ? state : { ...state, photoQueue };
  };
}
