import { shallowEqual } from 'react-redux';
import type { Storage } from 'redux-persist';

import { createSerialTask } from '@app/domain/serialTask';

import type { PersistedReplica } from '../replicaSlice';
import type { PartStorage } from './PartStorage';
import { joinReplica, type Parts, splitReplica } from './replicaParts';

/** redux-persist's storage engine. It writes only the parts that differ from the stored ones. */
export class ReplicaStorage implements Storage {
  private storedParts: Parts = new Map();
  private unsavedReplica: PersistedReplica | null = null;
  private isWritable = false;

  constructor(
    private readonly partStorage: PartStorage,
    private readonly onWriteSettled: (hasFailed: boolean) => void,
  ) {}

  /** Writes are blocked at first, because redux-persist saves its initial state after a failed read. */
  allowWrites(): void {
    this.isWritable = true;
  }

  async getItem(): Promise<PersistedReplica | undefined> {
    this.storedParts = await this.partStorage.readParts();
    return this.storedParts.size > 0 ? joinReplica(this.storedParts) : undefined;
  }

  async setItem(_key: string, replica: PersistedReplica): Promise<void> {
    // redux-persist passes the same mutable object each time.
    this.unsavedReplica = { ...replica };
    // `onWriteSettled` reports a failure, and the next `writeChanges` tries again.
    await this.writeChanges().catch(() => undefined);
  }

  async removeItem(): Promise<void> {
    await this.partStorage.writeParts([], [...this.storedParts.keys()]);
    this.storedParts = new Map();
  }

  /** Resolves once the replica that `setItem` last received is stored. */
  readonly writeChanges = createSerialTask(async () => {
    const replica = this.unsavedReplica;
    if (!replica || !this.isWritable) {
      return;
    }
    const parts = splitReplica(replica);
    try {
      await this.partStorage.writeParts(
        [...parts].filter(([name, value]) => !shallowEqual(this.storedParts.get(name), value)),
        [...this.storedParts.keys()].filter(name => !parts.has(name)),
      );
    } catch (error) {
      this.onWriteSettled(true);
      throw error;
    }
    this.storedParts = parts;
    if (this.unsavedReplica === replica) {
      this.unsavedReplica = null;
    }
    this.onWriteSettled(false);
  });
}
