import type { KeyValueStorage } from '@app/device/types';
import { splitIntoChunks } from '@app/domain/chunks';

// Android's CursorWindow fails above 2 MB per row. A UTF-16 code unit is at most 3 bytes of UTF-8.
const MAX_SLICE_LENGTH = 450_000;
// SQLite on older Android binds at most 999 keys per statement.
const MAX_KEYS_PER_CALL = 500;
// Bounds the JSON text in memory, and the keys per call: a part has a few slices at most.
const PARTS_PER_CALL = 64;

/** A part has two sets of keys, slots 0 and 1, and is stored in one of them. */
type Manifest = Record<string, [slot: number, sliceCount: number]>;

export interface StoredParts {
  parts: Map<string, unknown>;
  /** The parts that the manifest lists, and that are missing or are not JSON. */
  damagedNames: string[];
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

/** Returns undefined if a slice is missing or the text is not JSON. */
function parseSlices(slices: (string | null | undefined)[]): unknown {
  try {
    return slices.every(Boolean) ? JSON.parse(slices.join('')) : undefined;
  } catch {
    return undefined;
  }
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
  private manifest: Manifest = {};
  private readonly manifestKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {
    this.manifestKey = `${keyPrefix}/manifest`;
  }

  /** Rejects if the storage or the manifest cannot be read. */
  async readParts(): Promise<StoredParts> {
    const manifestJson = (await this.storage.getMany([this.manifestKey]))[this.manifestKey];
    this.manifest = JSON.parse(manifestJson ?? '{}');

    const result: StoredParts = { parts: new Map(), damagedNames: [] };
    for (const names of splitIntoChunks(Object.keys(this.manifest), PARTS_PER_CALL)) {
      const values = await this.storage.getMany(names.flatMap(name => this.listSliceKeys(name)));
      for (const name of names) {
        const value = parseSlices(this.listSliceKeys(name).map(key => values[key]));
        if (value === undefined) {
          result.damagedNames.push(name);
        } else {
          result.parts.set(name, value);
        }
      }
    }
    return result;
  }

  /**
   * Applies all the changes or none. Parts that do not fit in the last transaction are written
   * before it, to their unused slots, and take effect when it replaces the manifest.
   */
  async writeParts(changedParts: [string, unknown][], removedNames: string[] = []): Promise<void> {
    const manifestChanges: Manifest = {};
    const chunks = splitIntoChunks(changedParts, PARTS_PER_CALL);
    const lastChunk = chunks.pop() ?? [];
    for (const chunk of chunks) {
      const staged = this.encodeParts(chunk, { isStaged: true });
      await this.storage.setMany(staged.entries);
      Object.assign(manifestChanges, staged.manifestChanges);
    }
    const last = this.encodeParts(lastChunk, { isStaged: false });
    Object.assign(manifestChanges, last.manifestChanges);

    if (removedNames.length > 0 || Object.keys(manifestChanges).length > 0) {
      await this.commitManifest(last.entries, manifestChanges, removedNames);
    } else {
      await this.storage.setMany(last.entries);
    }
  }

  /**
   * Deletes the keys that start with one of `namePrefixes`, also those that an interrupted write
   * left. It calls no `setMany`: a part that the manifest still lists reads as damaged.
   */
  eraseParts(namePrefixes: string[]): Promise<void> {
    const keyPrefixes = namePrefixes.map(namePrefix => `${this.keyPrefix}/${namePrefix}`);
    return removeKeys(this.storage, key => keyPrefixes.some(prefix => key.startsWith(prefix)));
  }

  async eraseAllParts(): Promise<void> {
    // Without the manifest, an interrupted erasure reads as empty and not as damaged.
    await this.storage.removeMany([this.manifestKey]);
    this.manifest = {};
    await this.eraseParts(['']);
  }

  private encodeParts(parts: [string, unknown][], { isStaged }: { isStaged: boolean }) {
    const entries: Record<string, string> = {};
    const manifestChanges: Manifest = {};
    for (const [name, value] of parts) {
      const [storedSlot, storedSliceCount] = this.manifest[name] ?? [0, 0];
      const slot = isStaged ? 1 - storedSlot : storedSlot;
      const slices = sliceText(JSON.stringify(value));
      slices.forEach((slice, index) => (entries[this.getSliceKey(name, slot, index)] = slice));
      if (slot !== storedSlot || slices.length !== storedSliceCount) {
        manifestChanges[name] = [slot, slices.length];
      }
    }
    return { entries, manifestChanges };
  }

  private async commitManifest(
    entries: Record<string, string>,
    manifestChanges: Manifest,
    removedNames: string[],
  ): Promise<void> {
    const names = [...removedNames, ...Object.keys(manifestChanges)];
    const previousKeys = names.flatMap(name => this.listSliceKeys(name));
    const manifest = { ...this.manifest, ...manifestChanges };
    removedNames.forEach(name => delete manifest[name]);
    await this.storage.setMany({ ...entries, [this.manifestKey]: JSON.stringify(manifest) });
    this.manifest = manifest;

    const currentKeys = new Set(names.flatMap(name => this.listSliceKeys(name)));
    const staleKeys = previousKeys.filter(key => !currentKeys.has(key));
    for (const keys of splitIntoChunks(staleKeys, MAX_KEYS_PER_CALL)) {
      // The write has succeeded. A key that stays is never read, because the manifest omits it.
      await this.storage.removeMany(keys).catch(() => undefined);
    }
  }

  private getSliceKey(name: string, slot: number, index: number): string {
    return `${this.keyPrefix}/${name}#${slot}.${index}`;
  }

  private listSliceKeys(name: string): string[] {
    const [slot, length] = this.manifest[name] ?? [0, 0];
    return Array.from({ length }, (_, index) => this.getSliceKey(name, slot, index));
  }
}
