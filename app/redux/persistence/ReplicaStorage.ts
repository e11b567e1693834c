import type { Storage } from 'redux-persist';

import { createSerialTask } from '@app/domain/serialTask';

import type { PersistedReplica } from '../replicaSlice';
import { EMPTY_JOURNAL, planWrite, replayJournal } from './journal';
import type { PartStorage } from './PartStorage';
import { joinReplica, type Parts, splitReplica } from './replicaParts';

export interface ReplicaSource {
  /** Passes the current replica to `setItem`, if it has changed, before it returns. */
  flushReplica(): void;
  onWriteSettled(hasFailed: boolean): void;
}

/** redux-persist's storage engine. It writes only the parts that differ from the stored ones. */
export class ReplicaStorage implements Storage {
  private storedParts: Parts = new Map();
  private journal = EMPTY_JOURNAL;
  private unsavedReplica: PersistedReplica | null = null;
  private readonly pendingRollbacks: (() => void)[] = [];
  /** Null blocks writes, as it must at first: redux-persist saves its initial state after a failed read. */
  private source: ReplicaSource | null = null;

  constructor(private readonly partStorage: PartStorage) {}

  startWriting(source: ReplicaSource): void {
    this.source = source;
  }

  /** Attempts a last write, and resolves once no write is running. */
  async stopWriting(): Promise<void> {
    await this.writeChanges().catch(() => undefined);
    this.source = null;
    await this.writeChanges();
  }

  /** Stores the current replica. If that fails, calls `rollBack` before any other write begins. */
  saveReplica(rollBack?: () => void): Promise<void> {
    if (rollBack) {
      this.pendingRollbacks.unshift(rollBack);
    }
    return this.writeChanges();
  }

  async getItem(): Promise<PersistedReplica | undefined> {
    const stored = await this.partStorage.readParts();
    this.journal = replayJournal(stored.parts);
    this.storedParts = new Map(stored.parts);
    // A damaged part equals no value, so the next write replaces or removes it.
    stored.damagedNames.forEach(name => this.storedParts.set(name, undefined));
    return this.storedParts.size > 0 ? joinReplica(stored) : undefined;
  }

  async setItem(_key: string, replica: PersistedReplica): Promise<void> {
    // redux-persist passes the same mutable object each time.
    this.unsavedReplica = { ...replica };
    // `onWriteSettled` reports a failure, and the next write includes these changes.
    await this.writeChanges().catch(() => undefined);
  }

  async removeItem(): Promise<void> {
    await this.partStorage.eraseAllParts();
    this.storedParts = new Map();
    this.journal = EMPTY_JOURNAL;
  }

  private readonly writeChanges = createSerialTask(async () => {
    const { source } = this;
    source?.flushReplica();
    const rollbacks = this.pendingRollbacks.splice(0);
    const replica = this.unsavedReplica;
    if (!source || !replica) {
      return;
    }
    const parts = splitReplica(replica);
    const { changedParts, removedNames, journal } = planWrite(
      this.storedParts,
      this.journal,
      parts,
    );
    if (changedParts.length === 0 && removedNames.length === 0) {
      this.unsavedReplica = null;
      return;
    }
    try {
      await this.partStorage.writeParts(changedParts, removedNames);
    } catch (error) {
      rollbacks.forEach(rollBack => rollBack());
      source.onWriteSettled(true);
      throw error;
    }
    this.storedParts = parts;
    this.journal = journal;
    if (this.unsavedReplica === replica) {
      this.unsavedReplica = null;
    }
    source.onWriteSettled(false);
  });
}
