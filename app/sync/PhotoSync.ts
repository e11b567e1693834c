import { v4 as uuidv4 } from 'uuid';

import { createAuthorizationHeader, TRANSFER_TIMEOUT_MS } from '@app/api/client';
import { ApiError } from '@app/api/errors';
import { deletePhoto, uploadPhoto } from '@app/api/generated';
import { createUploadOptions } from '@app/api/uploads';
import type { FilePath } from '@app/device/types';
import { getRecord } from '@app/domain/replica/buckets';
import {
  photoDequeued,
  photoQueued,
  photoRejected,
  type QueuedPhoto,
} from '@app/redux/photoQueueSlice';

import { cancelMutations } from './cancelMutations';
import { RefusalDetector } from './RefusalDetector';
import type { SyncContext } from './SyncContext';

const PHOTO_SIZES = ['thumbnail', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Uploads photos from their own queue, so that they hold up no scan, and caches downloaded ones. */
export class PhotoSync {
  readonly directory: FilePath;
  private readonly downloadDirectory: FilePath;
  private readonly downloads = new Map<FilePath, Promise<string>>();
  private readonly refusalDetector = new RefusalDetector();
  private readonly unstoredIds = new Set<string>();
  private areDownloadsErased = false;

  constructor(
    private readonly context: SyncContext,
    private readonly pullChanges: () => Promise<void>,
  ) {
    this.directory = `documents/photos/${context.storageKey}`;
    this.downloadDirectory = `${this.directory}/downloaded`;
  }

  async queuePhoto(itemId: string, sourceUri: string | null): Promise<void> {
    const { device, store, saveState } = this.context;
    const id = uuidv4();
    const path: FilePath = `${this.directory}/queued/${id}.jpg`;
    if (sourceUri) {
      await device.files.copyFile(sourceUri, path);
    }
    const replacedPhoto = store
      .getState()
      .replica.photoQueue.find(photo => photo.itemId === itemId);
    this.unstoredIds.add(id);
    store.dispatch(
      photoQueued({ id, itemId, path: sourceUri ? path : null, rejectionMessage: null }),
    );
    try {
      await saveState(() =>
        store.dispatch(replacedPhoto ? photoQueued(replacedPhoto) : photoDequeued(id)),
      );
    } catch (error) {
      await device.files.deletePath(path);
      throw error;
    } finally {
      this.unstoredIds.delete(id);
    }
    if (replacedPhoto?.path) {
      await device.files.deletePath(replacedPhoto.path);
    }
  }

  async removeQueuedPhoto(photo: QueuedPhoto): Promise<void> {
    this.context.store.dispatch(photoDequeued(photo.id));
    await this.context.saveState();
    if (photo.path) {
      await this.context.device.files.deletePath(photo.path);
    }
  }

  /** Returns the URI of a local copy of an item's photo, downloading it the first time. */
  async getPhotoUri(photoUrl: string, size: PhotoSize): Promise<string> {
    const { device, serverUrl, getToken } = this.context;
    const path = this.getDownloadPath(photoUrl, size);
    const cachedUri = await device.files.findFile(path);
    if (cachedUri) {
      return cachedUri;
    }

    let download = this.downloads.get(path);
    if (!download) {
      const request = {
        url: `${serverUrl}${photoUrl}&size=${size}`,
        headers: createAuthorizationHeader(getToken()),
        timeoutMs: TRANSFER_TIMEOUT_MS,
      };
      download = device.files.downloadFile(request, path).finally(() => {
        this.downloads.delete(path);
        return this.discardLateDownload(path);
      });
      this.downloads.set(path, download);
    }
    return download;
  }

  /** Also erases, once they finish, the downloads that are still running. */
  eraseDownloads(): Promise<void> {
    this.areDownloadsErased = true;
    return this.context.device.files.deletePath(this.downloadDirectory);
  }

  /** Sends the photos whose items the server has, and drops those whose items are gone. */
  async sendQueuedPhotos(): Promise<void> {
    const { store } = this.context;
    // The first sync cycle after reconnecting calls this again.
    if (!store.getState().syncStatus.isDeviceConnected) {
      return;
    }
    for (const photo of store.getState().replica.photoQueue) {
      const { serverState } = store.getState().replica;
      if (!serverState || !this.isReadyToSend(photo)) {
        continue;
      }
      if (getRecord(serverState.items, photo.itemId)) {
        await this.sendOrRejectPhoto(photo);
      } else {
        await this.removeQueuedPhoto(photo);
      }
    }
  }

  private async discardLateDownload(path: FilePath): Promise<void> {
    if (this.areDownloadsErased) {
      await this.context.device.files.deletePath(path);
    }
  }

  /** `photo` may have been replaced or withdrawn while an earlier one was uploading. */
  private isReadyToSend(photo: QueuedPhoto): boolean {
    const { photoQueue } = this.context.store.getState().replica;
    return (
      photoQueue.some(({ id }) => id === photo.id) &&
      !this.unstoredIds.has(photo.id) &&
      !photo.rejectionMessage &&
      !this.isItemUnsent(photo.itemId)
    );
  }

  private isItemUnsent(itemId: string): boolean {
    const { mutationQueue, rejectedMutations } = this.context.store.getState().replica;
    return [...mutationQueue, ...rejectedMutations.map(({ mutation }) => mutation)].some(
      mutation => mutation.type === 'createItem' && mutation.item.id === itemId,
    );
  }

  private async sendOrRejectPhoto(photo: QueuedPhoto): Promise<void> {
    const { device, store } = this.context;
    const uri = photo.path && (await device.files.findFile(photo.path));
    // Uploading a missing file fails like a network error, which would be retried forever.
    if (photo.path && !uri) {
      store.dispatch(
        photoRejected({ id: photo.id, message: 'The photo is no longer on this phone.' }),
      );
      return;
    }
    try {
      await this.sendPhoto(photo, uri);
    } catch (error) {
      if (!(error instanceof ApiError && this.refusalDetector.isRefusal(photo.id, error))) {
        throw error;
      }
      const appliedIds = await cancelMutations(this.context, { mutationIds: [photo.id] });
      if (appliedIds.length === 0) {
        store.dispatch(photoRejected({ id: photo.id, message: error.message }));
        return;
      }
    }
    // The queued photo stays on screen until the item has its new `photoUrl`.
    await this.pullChanges();
    await this.removeQueuedPhoto(photo);
  }

  private async sendPhoto(photo: QueuedPhoto, uri: string | null): Promise<void> {
    const { client, device } = this.context;
    const options = {
      client,
      headers: { 'Idempotency-Key': photo.id },
      path: { item_id: photo.itemId },
    };
    if (!uri) {
      await deletePhoto(options);
      return;
    }
    const upload = await createUploadOptions(device.files, {
      uri,
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
    const { photoUrl } = (await uploadPhoto({ ...options, ...upload })).data;
    for (const size of PHOTO_SIZES) {
      const path = this.getDownloadPath(photoUrl!, size);
      // On a full phone the copy fails, and the photo is downloaded when it is next shown.
      await device.files.copyFile(uri, path).catch(() => undefined);
      await this.discardLateDownload(path);
    }
  }

  private getDownloadPath(photoUrl: string, size: PhotoSize): FilePath {
    const version = photoUrl.split('version=')[1];
    return `${this.downloadDirectory}/${version}-${size}.jpg`;
  }
}
