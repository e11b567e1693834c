import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '@app/domain/serialTask';

import type { KeyValueStorage } from '../types';

export function createStorage(): KeyValueStorage {
  // The library's default export is its legacy storage, whose `setMany` is not atomic on iOS.
  const database = createAsyncStorage('vitrine');
  // The native module runs concurrent calls in no defined order.
  const enqueueCall = createSerialQueue();

  return {
    getMany: keys => enqueueCall(() => database.getMany(keys)),
    setMany: entries => enqueueCall(() => database.setMany(entries)),
    removeMany: keys => enqueueCall(() => database.removeMany(keys)),
    getAllKeys: () => enqueueCall(() => database.getAllKeys()),
  };
}
