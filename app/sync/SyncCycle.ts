import { ApiError, hasErrorCode } from '@app/api/errors';
import { type ChangePage, listChanges } from '@app/api/generated';
import { MAX_PAGE_SIZE } from '@app/api/pagination';
import type { RejectedMutation } from '@app/domain/mutations';
import { cursorExpired, mutationsRejected, pullCompleted } from '@app/redux/replicaSlice';
import { syncStatusChanged } from '@app/redux/syncStatusSlice';

import type { Outbox } from './Outbox';
import { groupIntoBatches, type MutationBatch, pushBatch } from './pushMutations';
import { RefusalDetector } from './RefusalDetector';
import type { SyncContext } from './SyncContext';

/** One round of sync: push the queue in order, then pull. Runs must not overlap. */
export class SyncCycle {
  /** Confirmed by the server, and still queued until a pull delivers their effects. */
  private readonly acknowledgedIds = new Set<string>();
  private readonly refusalDetector = new RefusalDetector();

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
  ) {}

  /** A push with an unknown outcome rejects before the pull, which might otherwise show it twice. */
  async pushAndPull(): Promise<void> {
    await this.pushQueue();
    try {
      await this.pullChanges();
    } catch (error) {
      if (!hasErrorCode(error, 'stale_cursor')) {
        throw error;
      }
      // The server was restored from a backup, which may lack what it had acknowledged.
      this.acknowledgedIds.clear();
      this.context.store.dispatch(cursorExpired());
      await this.pushQueue();
      await this.pullChanges();
    }
  }

  private async pushQueue(): Promise<void> {
    const unsent = this.outbox
      .listStoredMutations()
      .filter(({ id }) => !this.acknowledgedIds.has(id));
    for (const batch of groupIntoBatches(unsent)) {
      const rejections = await this.sendBatch(batch);
      batch.forEach(({ id }) => this.acknowledgedIds.add(id));
      if (rejections.length > 0) {
        this.context.store.dispatch(mutationsRejected(rejections));
      }
    }
  }

  private async sendBatch(batch: MutationBatch): Promise<RejectedMutation[]> {
    try {
      return await pushBatch(this.context.client, this.context.storeId, batch);
    } catch (error) {
      if (error instanceof ApiError && this.refusalDetector.isRefusal(batch[0].id, error)) {
        return batch.map(mutation => ({ mutation, message: error.message }));
      }
      throw error;
    }
  }

  private async pullChanges(): Promise<void> {
    const { client, store, storeId } = this.context;
    const pages: ChangePage[] = [];
    let downloadedItemCount = 0;
    let page: ChangePage | undefined;
    do {
      const cursor: string | null = page?.nextCursor ?? store.getState().replica.cursor;
      const query = { cursor, limit: MAX_PAGE_SIZE };
      page = (await listChanges({ client, path: { store_id: storeId }, query })).data;
      pages.push(page);
      downloadedItemCount += page.items.length;
      if (page.hasMore) {
        store.dispatch(syncStatusChanged({ downloadedItemCount }));
      }
    } while (page.hasMore);

    const clockOffsetMs = Date.parse(page.serverTime) - Date.now();
    store.dispatch(
      pullCompleted({ pages, acknowledgedIds: [...this.acknowledgedIds], clockOffsetMs }),
    );
    this.acknowledgedIds.clear();
  }
}
