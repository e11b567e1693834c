import type { Scan } from './scans';

const MIN_ABSENCE_MS = 1000;

/** Recognises the reads that an RFID reader repeats for as long as a tag is in its range. */
export class ReaderRepeatFilter {
  private readonly lastReadAtMsByTag = new Map<string, number>();

  /** Records `scan`, and returns whether a reader read its tag less than 1 s before. */
  detectRepeat(scan: Scan): boolean {
    if (scan.source !== 'reader') {
      return false;
    }
    const lastReadAtMs = this.lastReadAtMsByTag.get(scan.tag) ?? -Infinity;
    this.lastReadAtMsByTag.set(scan.tag, scan.timestampMs);
    return scan.timestampMs - lastReadAtMs < MIN_ABSENCE_MS;
  }

  /** Makes the next read of `tag` a first read. */
  resetTag(tag: string): void {
    this.lastReadAtMsByTag.delete(tag);
  }
}
