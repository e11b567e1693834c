import { ApiError, hasErrorCode } from '@app/api/errors';
import { type ChangePage, listChanges } from '@app/api/generated';
import { MAX_PAGE_SIZE } from '@app/api/pagination';
import type { RejectedMutation } from '@app/domain/replica/mutations';
import {
  cursorExpired,
  mutationsRejected,
  pullCompleted,
  rejectionsReceived,
} from '@app/redux/replicaSlice';
import { syncStatusChanged } from '@app/redux/syncStatusSlice';

import { cancelMutations } from './cancelMutations';
import type { Outbox } from './Outbox';
import { groupIntoBatches, type MutationBatch, pushBatch } from './pushMutations';
import { RefusalDetector } from './RefusalDetector';
import type { SyncContext } from './SyncContext';

/** One round of sync: push the queue in order, then pull. Runs must not overlap. */
export class SyncCycle {
  /** Confirmed by the server, and still queued until a pull delivers their effects. */
  private readonly acknowledgedIds = new Set<string>();
  private readonly refusalDetector = new RefusalDetector();
  private isStopped = false;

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

  /** Makes a running cycle reject at its next response, without changing the state. */
  stop(): void {
    this.isStopped = true;
  }

  private async awaitResponse<T>(request: Promise<T>): Promise<T> {
    const response = await request;
    if (this.isStopped) {
      throw new Error('SyncCycle was stopped during a request');
    }
    return response;
  }

  private async pushQueue(): Promise<void> {
    await this.confirmRejections();
    const unsent = this.outbox
      .listStoredMutations()
      .filter(({ id }) => !this.acknowledgedIds.has(id));
    for (const batch of groupIntoBatches(unsent)) {
      const rejections = await this.awaitResponse(this.sendBatch(batch));
      batch.forEach(({ id }) => this.acknowledgedIds.add(id));
      if (rejections.length > 0) {
        this.context.store.dispatch(rejectionsReceived(rejections));
        await this.confirmRejections();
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

  /** Shows a mutation as refused only once it is cancelled, so that Fix cannot apply it twice. */
  private async confirmRejections(): Promise<void> {
    const { store, saveState } = this.context;
    const rejections = store.getState().replica.unconfirmedRejections;
    const firstMutation = rejections[0]?.mutation;
    if (!firstMutation) {
      return;
    }
    const auditId = firstMutation.type === 'recordAuditEntry' ? firstMutation.auditId : null;
    if (auditId) {
      // The server ignores a cancelled entry without an error, so a restart must not resend it.
      await saveState();
    }
    const mutationIds = rejections.map(({ mutation }) => mutation.id);
    const appliedIds = await this.awaitResponse(
      cancelMutations(this.context, { mutationIds, auditId }),
    );
    appliedIds.forEach(id => this.acknowledgedIds.add(id));
    store.dispatch(
      mutationsRejected(rejections.filter(({ mutation }) => !appliedIds.includes(mutation.id))),
    );
  }

  private async pullChanges(): Promise<void> {
    const { client, store, storeId } = this.context;
    const pages: ChangePage[] = [];
    let page: ChangePage | undefined;
    do {
      const cursor: string | null = page?.nextCursor ?? store.getState().replica.cursor;
      const query = { cursor, limit: MAX_PAGE_SIZE };
      const request = listChanges({ client, path: { store_id: storeId }, query });
      page = (await this.awaitResponse(request)).data;
      pages.push(page);
      this.reportProgress(pages);
    } while (page.hasMore);

    const clockOffsetMs = Date.parse(page.serverTime) - Date.now();
    store.dispatch(
      pullCompleted({ pages, acknowledgedIds: [...this.acknowledgedIds], clockOffsetMs }),
    );
    this.acknowledgedIds.clear();
  }

  private reportProgress(pages: ChangePage[]): void {
    const total = pages[0]?.downloadSize;
    if (!total) {
      return;
    }
    const countRecords = (list: 'items' | 'auditLines') =>
      pages.reduce((count, page) => count + page[list].length, 0);
    // A record that changes during the download arrives twice.
    const received = {
      itemCount: Math.min(countRecords('items'), total.itemCount),
      auditLineCount: Math.min(countRecords('auditLines'), total.auditLineCount),
    };
    this.context.store.dispatch(syncStatusChanged({ downloadProgress: { received, total } }));
  }
}
