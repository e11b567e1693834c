import { AppState } from 'react-native';

import type { ApiClient } from '@app/api/client';
import { ApiError, hasErrorCode } from '@app/api/errors';
import type { Author } from '@app/domain/replica/applyMutations';
import type { Mutation, MutationDraft, RejectedMutation } from '@app/domain/replica/mutations';
import type { AppStore } from '@app/redux/store';
import { syncStatusChanged } from '@app/redux/syncStatusSlice';

import { Outbox } from './Outbox';
import { PhotoSync } from './PhotoSync';
import { ResponseCache } from './ResponseCache';
import { RetryLoop } from './RetryLoop';
import { subscribeToRevisions } from './revisionSocket';
import type { SyncContext } from './SyncContext';
import { SyncCycle } from './SyncCycle';

export interface WorkspaceEvents {
  onSynced(): void;
  onMembershipEnded(): void;
}

/** One signed-in user's work in one store. Screens read `store` and make changes through this. */
export class Workspace {
  readonly store: AppStore;
  readonly storeId: string;
  readonly client: ApiClient;
  readonly photos: PhotoSync;
  readonly responseCache: ResponseCache;

  private readonly outbox: Outbox;
  private readonly cycle: SyncCycle;
  private readonly syncLoop = new RetryLoop(() => this.runCycle());
  private readonly photoLoop = new RetryLoop(() => this.photos.sendQueuedPhotos());
  private unsubscribers: (() => void)[] = [];

  constructor(
    readonly context: SyncContext,
    readonly user: Author,
    private readonly events: WorkspaceEvents,
  ) {
    this.store = context.store;
    this.storeId = context.storeId;
    this.client = context.client;
    this.photos = new PhotoSync(context, this.syncLoop.runNow);
    this.responseCache = new ResponseCache(
      context.device.storage,
      `${context.storageKey}/responses`,
    );
    this.outbox = new Outbox(context);
    this.cycle = new SyncCycle(context, this.outbox);
  }

  /**
   * Applies `drafts` to the local state before it returns, and resolves once they are stored. If
   * they cannot be stored, it takes them back and rejects.
   */
  async queueMutations(
    drafts: MutationDraft[],
    replacedRejections: RejectedMutation[] = [],
  ): Promise<Mutation[]> {
    const mutations = await this.outbox.queueMutations(drafts, replacedRejections);
    this.syncLoop.requestRun();
    return mutations;
  }

  /** Queues the image at `sourceUri` as the item's photo. Null removes the photo. */
  async queuePhoto(itemId: string, sourceUri: string | null): Promise<void> {
    await this.photos.queuePhoto(itemId, sourceUri);
    this.photoLoop.requestRun();
  }

  /** Resolves once what is queued has been sent and the local state is current. */
  syncNow(): Promise<void> {
    return this.syncLoop.runNow();
  }

  /** Makes a change that needs the server: after what is queued, and followed by a pull. */
  async runOnline<T>(sendRequest: (client: ApiClient) => Promise<{ data: T }>): Promise<T> {
    await this.syncNow();
    try {
      return (await sendRequest(this.client)).data;
    } finally {
      // The request's outcome stands even if this pull fails; the loop retries it.
      await this.syncNow().catch(() => undefined);
    }
  }

  startSyncing(): void {
    const { device, saveState } = this.context;
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        this.syncLoop.requestRun();
      } else {
        // `syncStatus.hasStorageFailed` reports a failure.
        saveState().catch(() => undefined);
      }
    });
    this.unsubscribers = [
      () => appStateSubscription.remove(),
      subscribeToRevisions(this.context, this.syncLoop.requestRun),
      device.network.subscribeToConnectivity(isDeviceConnected => {
        this.store.dispatch(syncStatusChanged({ isDeviceConnected }));
        this.syncLoop.requestRun();
      }),
    ];
    this.syncLoop.requestRun();
  }

  stopSyncing(): void {
    this.cycle.stop();
    this.syncLoop.stop();
    this.photoLoop.stop();
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
  }

  /**
   * Erases what can be downloaded or generated again. Queued and refused changes and their photos
   * stay. A part that cannot be erased stops neither the other parts nor the sign-out.
   */
  async eraseCache(): Promise<void> {
    await Promise.allSettled([
      // Reports, labels and exports.
      this.context.device.files.deletePath('cache/'),
      this.photos.eraseDownloads(),
      this.responseCache.eraseAndClose(),
      this.context.eraseStoredCache(),
    ]);
  }

  async eraseAllData(): Promise<void> {
    await this.eraseCache();
    await this.context.eraseStoredState();
    await this.context.device.files.deletePath(this.photos.directory);
  }

  private async runCycle(): Promise<void> {
    try {
      if (!this.store.getState().syncStatus.isDeviceConnected) {
        throw new ApiError();
      }
      await this.cycle.pushAndPull();
    } catch (error) {
      if (hasErrorCode(error, 'not_a_member')) {
        this.events.onMembershipEnded();
      }
      this.store.dispatch(syncStatusChanged({ isServerReachable: false }));
      throw error;
    }
    this.store.dispatch(syncStatusChanged({ isServerReachable: true }));
    this.photoLoop.requestRun();
    this.events.onSynced();
  }
}
