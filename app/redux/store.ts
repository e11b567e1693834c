import { configureStore, type Store } from '@reduxjs/toolkit';
import {
  type PersistConfig,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';

import type { KeyValueStorage } from '@app/device/types';
import type { Author } from '@app/domain/applyMutations';
import { UserFacingError } from '@app/domain/errors';

import { PartStorage } from './persistence/PartStorage';
import { ReplicaStorage } from './persistence/ReplicaStorage';
import { createReplicaReducer, type ReplicaState } from './replicaSlice';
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
  /** Resolves once the current state is stored. Rejects with a `UserFacingError` if it is not. */
  saveState(): Promise<void>;
  /** Stops storing later changes. */
  stopSaving(): void;
}

/** Opens the Redux store kept under `keyPrefix`. If that cannot be read, rejects and changes nothing. */
export async function openPersistentStore(
  storage: KeyValueStorage,
  keyPrefix: string,
  author: Author,
): Promise<PersistentStore> {
  const replicaStorage: ReplicaStorage = new ReplicaStorage(
    new PartStorage(storage, keyPrefix),
    hasStorageFailed => store.dispatch(syncStatusChanged({ hasStorageFailed })),
  );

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
  replicaStorage.allowWrites();

  async function saveState(): Promise<void> {
    // `flush` resolves even if its write fails; `writeChanges` then tries once more and rejects.
    await persistor.flush();
    await replicaStorage.writeChanges().catch(() => {
      throw new UserFacingError(
        'This couldn’t be saved on the phone. Free some space and try again.',
      );
    });
  }

  return { store, saveState, stopSaving: persistor.pause };
}
