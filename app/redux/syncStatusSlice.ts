import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncStatus {
  isDeviceConnected: boolean;
  /** False if the last sync cycle failed. */
  isServerReachable: boolean;
  /** True if the last write to the phone's storage failed. */
  hasStorageFailed: boolean;
  /** The number of items that the running first download has received. */
  downloadedItemCount: number;
}

const INITIAL_STATE: SyncStatus = {
  isDeviceConnected: true,
  isServerReachable: true,
  hasStorageFailed: false,
  downloadedItemCount: 0,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: INITIAL_STATE,
  reducers: {
    syncStatusChanged: (status, { payload }: PayloadAction<Partial<SyncStatus>>) => {
      Object.assign(status, payload);
    },
  },
});

export const { syncStatusChanged } = syncStatusSlice.actions;
