import { v4 as uuidv4 } from 'uuid';

import type { Mutation, MutationDraft, RejectedMutation } from '@app/domain/replica/mutations';
import { mutationsQueued, mutationsWithdrawn } from '@app/redux/replicaSlice';
import type { PersistentStore } from '@app/redux/store';

/** A refused mutation that is queued again keeps its `occurredAt` and gets a new id. */
function createMutations(drafts: (MutationDraft | Mutation)[], occurredAt: string): Mutation[] {
  const newIdsByOldId = new Map<string, string>();
  return drafts.map(draft => {
    const mutation = { occurredAt, ...draft, id: uuidv4() };
    if ('id' in draft) {
      newIdsByOldId.set(draft.id, mutation.id);
    }
    if (mutation.type === 'recordAuditEntry' && mutation.entry.kind === 'undo') {
      const { entryId } = mutation.entry;
      mutation.entry = { kind: 'undo', entryId: newIdsByOldId.get(entryId) ?? entryId };
    }
    return mutation;
  });
}

/** Adds mutations to the queue, and releases them for sending once they are stored. */
export class Outbox {
  private readonly unstoredIds = new Set<string>();

  constructor(private readonly context: PersistentStore) {}

  async queueMutations(
    drafts: MutationDraft[],
    replacedRejections: RejectedMutation[],
  ): Promise<Mutation[]> {
    const { store, saveState } = this.context;
    const mutations = createMutations(drafts, this.getOccurredAt());

    mutations.forEach(({ id }) => this.unstoredIds.add(id));
    store.dispatch(mutationsQueued({ mutations, replacedRejections }));
    try {
      await saveState(() => store.dispatch(mutationsWithdrawn({ mutations, replacedRejections })));
      return mutations;
    } finally {
      mutations.forEach(({ id }) => this.unstoredIds.delete(id));
    }
  }

  /** Returns the queue up to the first mutation that may still be withdrawn. */
  listStoredMutations(): Mutation[] {
    const queue = this.context.store.getState().replica.mutationQueue;
    const unstoredIndex = queue.findIndex(({ id }) => this.unstoredIds.has(id));
    return unstoredIndex < 0 ? queue : queue.slice(0, unstoredIndex);
  }

  /** Estimates the server's time. It never goes back, even if the phone's clock is set back. */
  private getOccurredAt(): string {
    const { clockOffsetMs, mutationQueue, lastSyncedAt } = this.context.store.getState().replica;
    const knownTimes = [mutationQueue.at(-1)?.occurredAt, lastSyncedAt].map(timestamp =>
      timestamp ? Date.parse(timestamp) : 0,
    );
    return new Date(Math.max(Date.now() + clockOffsetMs, ...knownTimes)).toISOString();
  }
}
