import type { KeyValueStorage } from '@app/device/types';

// Android's CursorWindow fails above 2 MB per row. A UTF-16 code unit is at most 3 bytes of UTF-8.
const MAX_SLICE_LENGTH = 450_000;
// SQLite on older Android binds at most 999 keys per statement.
const MAX_KEYS_PER_CALL = 500;

export function splitIntoChunks<T>(values: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function sliceText(text: string): string[] {
  const slices = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_SLICE_LENGTH;
    // Native code would replace each half of a split surrogate pair.
    if (/[\udc00-\udfff]/.test(text.charAt(end))) {
      end += 1;
    }
    slices.push(text.slice(start, end));
    start = end;
  }
  return slices;
}

export async function removeKeys(
  storage: KeyValueStorage,
  shouldRemove: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(shouldRemove);
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(chunk);
  }
}

/**
 * A set of named JSON values of any size, under one key prefix. A manifest lists the parts, so one
 * `setMany` transaction replaces and removes any of them atomically. Calls must not overlap.
 */
export class PartStorage {
  private sliceCounts: Record<string, number> = {};
  private readonly manifestKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {
    this.manifestKey = `${keyPrefix}/manifest`;
  }

  /** Returns every part. Rejects if one is missing or damaged. */
  async readParts(): Promise<Map<string, unknown>> {
    const manifest = (await this.storage.getMany([this.manifestKey]))[this.manifestKey];
    this.sliceCounts = JSON.parse(manifest ?? '{}');

    const parts = new Map<string, unknown>();
    // Reading 100 parts at a time keeps only a few megabytes of JSON text in memory.
    for (const names of splitIntoChunks(Object.keys(this.sliceCounts), 100)) {
      const slices = await this.storage.getMany(names.flatMap(name => this.listSliceKeys(name)));
      for (const name of names) {
        const text = this.listSliceKeys(name).map(key => slices[key]);
        parts.set(name, JSON.parse(text.join('')));
      }
    }
    return parts;
  }

  async writeParts(changedParts: [string, unknown][], removedNames: string[] = []): Promise<void> {
    const entries: Record<string, string> = {};
    const changedCounts: Record<string, number> = {};
    for (const [name, value] of changedParts) {
      const slices = sliceText(JSON.stringify(value));
      slices.forEach((slice, index) => (entries[this.getSliceKey(name, index)] = slice));
      if (slices.length !== this.sliceCounts[name]) {
        changedCounts[name] = slices.length;
      }
    }
    if (removedNames.length === 0 && Object.keys(changedCounts).length === 0) {
      return this.storage.setMany(entries);
    }

    const staleKeys = [...removedNames, ...Object.keys(changedCounts)].flatMap(name =>
      this.listSliceKeys(name).slice(changedCounts[name] ?? 0),
    );
    const sliceCounts = { ...this.sliceCounts, ...changedCounts };
    removedNames.forEach(name => delete sliceCounts[name]);
    await this.storage.setMany({ ...entries, [this.manifestKey]: JSON.stringify(sliceCounts) });
    this.sliceCounts = sliceCounts;

    for (const keys of splitIntoChunks(staleKeys, MAX_KEYS_PER_CALL)) {
      // The write has succeeded. A key that stays is never read, because the manifest omits it.
      await this.storage.removeMany(keys).catch(() => undefined);
    }
  }

  private getSliceKey(name: string, index: number): string {
    return `${this.keyPrefix}/${name}#${index}`;
  }

  private listSliceKeys(name: string): string[] {
    const length = this.sliceCounts[name] ?? 0;
    return Array.from({ length }, (_, index) => this.getSliceKey(name, index));
  }
}
