import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage, TokenStorage } from '@app/device/types';

import { previewControls } from '../controls';

// localStorage holds only 5 MB.
const valueStore = createStore('vitrine-storage', 'values');

export const storage: KeyValueStorage = {
  async getMany(requestedKeys) {
    const values = await getMany<string>(requestedKeys, valueStore);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
  },
  async setMany(entries) {
    if (previewControls.isEnabled('isStorageFull')) {
      throw new Error('The simulated storage is full');
    }
    await setMany(Object.entries(entries), valueStore);
  },
  removeMany: removedKeys => delMany(removedKeys, valueStore),
  getAllKeys: () => keys<string>(valueStore),
};

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem('token'),
  writeToken: async token => localStorage.setItem('token', token),
  deleteToken: async () => localStorage.removeItem('token'),
};
