import { configureStore, type Store } from '@reduxjs/toolkit';
import {
  type PersistConfig,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';

import type { KeyValueStorage } from '@app/device/types';
import { UserFacingError } from '@app/domain/errors';
import type { Author } from '@app/domain/replica/applyMutations';

import { PartStorage } from './persistence/PartStorage';
import { CACHE_PART_PREFIXES } from './persistence/replicaParts';
import { ReplicaStorage } from './persistence/ReplicaStorage';
import { cacheCleared, createReplicaReducer, type ReplicaState } from './replicaSlice';
import { type StockQuery, stockQuerySlice } from './stockQuerySlice';
import { type SyncStatus, syncStatusChanged, syncStatusSlice } from './syncStatusSlice';

/** The version of the stored replica. A change of format raises it and migrates in `migrate`. */
const FORMAT_VERSION = 1;

export interface RootState {
  replica: ReplicaState;
  stockQuery: StockQuery;
  syncStatus: SyncStatus;
}

export type AppStore = Store<RootState>;

export interface PersistentStore {
  store: AppStore;
  /**
   * Resolves once the current state is stored. Otherwise it calls `rollBack`, before any other
   * write can store that state, and rejects with a `UserFacingError`.
   */
  saveState(rollBack?: () => void): Promise<void>;
  /** Attempts a last write. From this call on, `saveState` rejects. */
  stopSaving(): Promise<void>;
  /** Stops saving, and erases what can be downloaded again, also if writes fail. */
  eraseStoredCache(): Promise<void>;
  /** Stops saving, and erases the queues too. */
  eraseStoredState(): Promise<void>;
}

/** Opens the Redux store kept under `keyPrefix`. If that cannot be read, rejects and changes nothing. */
export async function openPersistentStore(
  storage: KeyValueStorage,
  keyPrefix: string,
  author: Author,
): Promise<PersistentStore> {
  const partStorage = new PartStorage(storage, keyPrefix);
  const replicaStorage = new ReplicaStorage(partStorage);

  let isReadable = false;
  const config: PersistConfig<ReplicaState> & { deserialize: false } = {
    key: 'replica',
    version: FORMAT_VERSION,
    storage: replicaStorage,
    blacklist: ['optimisticState'],
    serialize: false,
    deserialize: false,
    // The reducer merges the stored state itself.
    stateReconciler: false,
    // With a timeout, a slow read would be replaced by the initial state.
    timeout: 0,
    // Called only after a successful read. A replica from a newer app version is not readable.
    migrate: async (state: PersistedState) => {
      isReadable = !state || state._persist.version === FORMAT_VERSION;
      return isReadable ? state : undefined;
    },
  };

  const replicaReducer = persistReducer(config, createReplicaReducer(author));
  const store = configureStore({
    reducer: {
      replica: replicaReducer,
      stockQuery: stockQuerySlice.reducer,
      syncStatus: syncStatusSlice.reducer,
    },
    // Both checks walk the whole state on every action.
    middleware: getDefault => getDefault({ immutableCheck: false, serializableCheck: false }),
  });

  const persistor = await new Promise<Persistor>(resolve => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  if (!isReadable) {
    throw new Error(`The replica under ${keyPrefix} cannot be read`);
  }
  replicaStorage.startWriting({
    flushReplica: persistor.flush,
    onWriteSettled: hasStorageFailed => store.dispatch(syncStatusChanged({ hasStorageFailed })),
  });

  let isStopped = false;

  async function saveState(rollBack?: () => void): Promise<void> {
    if (isStopped) {
      rollBack?.();
      throw new UserFacingError('This wasn’t saved, because the store is no longer open.');
    }
    await replicaStorage.saveReplica(rollBack).catch(() => {
      throw new UserFacingError(
        'This couldn’t be saved on the phone. Free some space and try again.',
      );
    });
  }

  function stopSaving(): Promise<void> {
    isStopped = true;
    return replicaStorage.stopWriting();
  }

  async function eraseStoredCache(): Promise<void> {
    store.dispatch(cacheCleared());
    await stopSaving();
    await partStorage.eraseParts(CACHE_PART_PREFIXES);
  }

  async function eraseStoredState(): Promise<void> {
    await stopSaving();
    await replicaStorage.removeItem();
  }

  return { store, saveState, stopSaving, eraseStoredCache, eraseStoredState };
}
