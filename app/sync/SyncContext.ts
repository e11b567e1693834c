import type { ApiClient } from '@app/api/client';
import type { Device } from '@app/device/types';
import type { PersistentStore } from '@app/redux/store';

/** What the parts of a workspace share. */
export interface SyncContext extends PersistentStore {
  device: Device;
  client: ApiClient;
  serverUrl: string;
  getToken(): string;
  storeId: string;
  /** Identifies the server, the user and the store in storage keys and file paths. */
  storageKey: string;
}
