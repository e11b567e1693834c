import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DownloadSize } from '@app/api/generated';

export interface DownloadProgress {
  received: DownloadSize;
  total: DownloadSize;
}

export interface SyncStatus {
  isDeviceConnected: boolean;
  /** False if the last sync cycle failed. */
  isServerReachable: boolean;
  /** True if the last write to the phone's storage failed. */
  hasStorageFailed: boolean;
  /** Null until a first download of several pages has received one. */
  downloadProgress: DownloadProgress | null;
}

const INITIAL_STATE: SyncStatus = {
  isDeviceConnected: true,
  isServerReachable: true,
  hasStorageFailed: false,
  downloadProgress: null,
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
