import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FilePath } from '@app/device/types';

/** A photo change that waits to be sent. An item has at most one. */
export interface QueuedPhoto {
  /** The request's `Idempotency-Key`. */
  id: string;
  itemId: string;
  /** Null removes the item's photo. */
  path: FilePath | null;
  /** The server's reason for refusing the photo, in the user's words. */
  rejectionMessage: string | null;
}

export const photoQueueSlice = createSlice({
  name: 'photoQueue',
  initialState: [] as QueuedPhoto[],
  reducers: {
    photoQueued: (queue, { payload }: PayloadAction<QueuedPhoto>) => [
      ...queue.filter(photo => photo.itemId !== payload.itemId),
      payload,
    ],
    photoRejected: (queue, { payload }: PayloadAction<{ id: string; message: string }>) =>
      queue.map(photo =>
        photo.id === payload.id ? { ...photo, rejectionMessage: payload.message } : photo,
      ),
    photoDequeued: (queue, { payload: id }: PayloadAction<string>) =>
      queue.filter(photo => photo.id !== id),
  },
});

export const { photoQueued, photoRejected, photoDequeued } = photoQueueSlice.actions;
