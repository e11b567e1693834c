import type * as api from '@app/api/generated';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

export interface HttpRequest {
  method: string;
  /** With the query string. */
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** What the server has done, from every response that it sent, also those that no phone received. */
export class ServerLog {
  /** In the order in which they were first applied. */
  readonly appliedIds: string[] = [];
  readonly lateEntryIds = new Set<string>();
  private readonly cancelledIds = new Set<string>();
  private readonly appliedCountsByPullTime = new Map<string, number>();

  recordSuccess(request: HttpRequest, response: HttpResponse): void {
    const idempotencyKey = request.headers[IDEMPOTENCY_HEADER];
    if (idempotencyKey) {
      this.recordApplied(idempotencyKey);
    } else if (request.path.endsWith('/scan')) {
      this.recordEntries(JSON.parse(request.body!), JSON.parse(response.body));
    } else if (request.path.endsWith('/cancellations')) {
      const { mutationIds }: api.CancellationRequest = JSON.parse(request.body!);
      mutationIds.forEach(id => this.cancelledIds.add(id));
    } else if (request.path.includes('/changes?')) {
      const { serverTime }: api.ChangePage = JSON.parse(response.body);
      this.appliedCountsByPullTime.set(serverTime, this.appliedIds.length);
    }
  }

  /** Returns the mutations whose effects the pull that ended at `serverTime` delivered. */
  listPulledIds(serverTime: string): string[] {
    return this.appliedIds.slice(0, this.appliedCountsByPullTime.get(serverTime));
  }

  private recordEntries(batch: api.EntryBatch, result: api.EntryBatchResult): void {
    for (const { id } of batch.scans) {
      if (!result.rejectedEntries.some(entry => entry.id === id)) {
        this.recordApplied(id!, { isLate: result.status !== 'open' });
      }
    }
  }

  private recordApplied(id: string, { isLate = false } = {}): void {
    if (this.appliedIds.includes(id) || this.cancelledIds.has(id)) {
      return;
    }
    this.appliedIds.push(id);
    if (isLate) {
      this.lateEntryIds.add(id);
    }
  }
}
