import type { KeyValueStorage } from '@app/device/types';
import { createSerialQueue } from '@app/domain/serialTask';
import { PartStorage, removeKeys } from '@app/redux/persistence/PartStorage';

/** How many responses of each kind are kept. The lines of one audit can be 30 MB. */
const CAPACITIES = { itemEvents: 200, auditLines: 3 };

export type CachedResponseKind = keyof typeof CAPACITIES;

/** Keeps the most recently fetched responses that the change feed does not carry, for offline use. */
export class ResponseCache {
  private readonly enqueueAccess = createSerialQueue();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  readResponse<T>(kind: CachedResponseKind, id: string): Promise<T | undefined> {
    return this.enqueueAccess(() => this.readValue<T>(`${kind}/${id}`));
  }

  /** Writes in the background. A failed write costs only the offline copy. */
  storeResponse(kind: CachedResponseKind, id: string, response: unknown): void {
    if (!this.isClosed) {
      this.enqueueAccess(() => this.writeResponse(kind, id, response)).catch(() => undefined);
    }
  }

  async eraseAndClose(): Promise<void> {
    this.isClosed = true;
    await this.enqueueAccess(() => removeKeys(this.storage, key => key.startsWith(this.keyPrefix)));
  }

  private async writeResponse(
    kind: CachedResponseKind,
    id: string,
    response: unknown,
  ): Promise<void> {
    const cachedIds = (await this.readValue<string[]>(`${kind}/ids`)) ?? [];
    const ids = [id, ...cachedIds.filter(cachedId => cachedId !== id)];
    for (const evictedId of ids.splice(CAPACITIES[kind])) {
      await removeKeys(this.storage, key =>
        key.startsWith(`${this.keyPrefix}/${kind}/${evictedId}`),
      );
    }
    await this.writeValue(`${kind}/ids`, ids);
    await this.writeValue(`${kind}/${id}`, response);
  }

  private async readValue<T>(name: string): Promise<T | undefined> {
    const { parts } = await new PartStorage(this.storage, `${this.keyPrefix}/${name}`).readParts();
    return parts.get('value') as T | undefined;
  }

  private writeValue(name: string, value: unknown): Promise<void> {
    return new PartStorage(this.storage, `${this.keyPrefix}/${name}`).writeParts([
      ['value', value],
    ]);
  }
}
