import type { KeyValueStorage } from '@app/device/types';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_KEYS_PER_CALL = 999;

function checkKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`${keys.length} keys in one call; the limit is ${MAX_KEYS_PER_CALL}`);
  }
}

/** Key-value storage with Android's limits. */
export class MemoryStorage implements KeyValueStorage {
  isReadable = true;
  isWritable = true;

  constructor(readonly values = new Map<string, string>()) {}

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    checkKeyCount(keys);
    if (!this.isReadable) {
      throw new Error('MemoryStorage.isReadable is false');
    }
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    checkKeyCount(Object.keys(entries));
    if (!this.isWritable) {
      throw new Error('MemoryStorage.isWritable is false');
    }
    const oversizedKey = Object.keys(entries).find(
      key => Buffer.byteLength(entries[key]!) > MAX_VALUE_BYTES,
    );
    if (oversizedKey) {
      throw new Error(`The value of ${oversizedKey} exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    checkKeyCount(keys);
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
