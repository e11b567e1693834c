/** How entries add up on a line. `test-vectors/counting.json` keeps this equal to the server's. */
import type { Audit, AuditLine, AuditLineWithResult, LineEntry } from '@app/api/generated';

import { MAX_QUANTITY } from '../items/quantity';
import { type Bucket, type Buckets, listBucketRecords, memoizeByBucket } from '../replica/buckets';

export type LineResult = AuditLineWithResult['result'];
export type AuditCounts = Pick<
  Audit,
  'expectedCount' | 'foundCount' | 'shortCount' | 'missingCount' | 'unexpectedCount'
>;

function replaceEntries(line: AuditLine, entries: LineEntry[]): AuditLine {
  let count = 0;
  for (const entry of entries) {
    if (entry.isLate) {
      continue;
    }
    if (entry.quantity !== null) {
      count = entry.quantity;
    } else if (line.isLot || count === 0) {
      count += 1;
    }
  }
  return { ...line, entries, countedQty: Math.min(count, MAX_QUANTITY) };
}

export function addEntry(line: AuditLine, entry: LineEntry): AuditLine {
  const entries = [...line.entries];
  let index = entries.length;
  while (index > 0 && Date.parse(entries[index - 1]!.occurredAt) > Date.parse(entry.occurredAt)) {
    index -= 1;
  }
  entries.splice(index, 0, entry);
  return replaceEntries(line, entries);
}

/** Removes an entry. An undo that arrives after the close removes only a late one. */
export function undoEntry(line: AuditLine, entryId: string, isLate: boolean): AuditLine {
  const entries = line.entries.filter(entry => entry.id !== entryId || entry.isLate !== isLate);
  return replaceEntries(line, entries);
}

export function getLineResult(line: AuditLine, auditStatus: Audit['status']): LineResult {
  if (!line.isExpected) {
    return 'unexpected';
  }
  if (line.countedQty >= line.expectedQty) {
    return 'found';
  }
  if (line.countedQty > 0) {
    return 'short';
  }
  return auditStatus === 'open' ? 'pending' : 'missing';
}

export function hasLateEntry(line: AuditLine): boolean {
  return line.entries.some(entry => entry.isLate);
}

/** False for an unexpected line that was removed or undone: lines are never deleted. */
export function isLineListed(line: AuditLine): boolean {
  return line.isExpected || line.countedQty > 0 || hasLateEntry(line);
}

const countBucketResults = memoizeByBucket((bucket: Bucket<AuditLine>) => {
  const counts = { pending: 0, found: 0, short: 0, missing: 0, unexpected: 0 };
  for (const line of listBucketRecords(bucket)) {
    if (line.isExpected || line.countedQty > 0) {
      counts[getLineResult(line, 'closed')] += 1;
    }
  }
  return counts;
});

/** Counts lines: expected = found + short + missing. Missing includes pending. */
export function countLines(lines: Buckets<AuditLine>): AuditCounts {
  const counts = { foundCount: 0, shortCount: 0, missingCount: 0, unexpectedCount: 0 };
  for (const bucket of lines) {
    const { found, short, missing, unexpected } = countBucketResults(bucket);
    counts.foundCount += found;
    counts.shortCount += short;
    counts.missingCount += missing;
    counts.unexpectedCount += unexpected;
  }
  return { ...counts, expectedCount: counts.foundCount + counts.shortCount + counts.missingCount };
}
