/** The list of an audit's latest scans on this phone, newest first. */
import type { AuditLine } from '@app/api/generated';

const MAX_RESULT_COUNT = 100;

export interface ScanResult {
  outcome: 'counted' | 'alreadyCounted' | 'undone' | 'failed';
  /** The line as it was after the scan. */
  line: AuditLine;
  /** The entries that can be undone, oldest first. */
  entryIds: string[];
}

export function getResultKey({ line, outcome }: ScanResult): string {
  return `${line.id}/${outcome}`;
}

/**
 * Puts `result` first, merged with the line's earlier result of the same outcome. A reader's repeat
 * that adds no entry leaves that result where it is, so that the list does not flicker.
 */
export function addScanResult(
  results: ScanResult[],
  result: ScanResult,
  isRepeat: boolean,
): ScanResult[] {
  const isSameLine = (other: ScanResult) => other.line.id === result.line.id;
  const earlier = results.find(other => isSameLine(other) && other.outcome === result.outcome);
  if (earlier && isRepeat && result.entryIds.length === 0) {
    return results;
  }
  const isSuperseded = (other: ScanResult) =>
    isSameLine(other) && [result.outcome, 'undone', 'failed'].includes(other.outcome);
  return [
    { ...result, entryIds: [...(earlier?.entryIds ?? []), ...result.entryIds] },
    ...results.filter(other => !isSuperseded(other)),
  ].slice(0, MAX_RESULT_COUNT);
}

/** `line` is the entry's line after the undo. */
export function removeUndoneEntry(
  results: ScanResult[],
  entryId: string,
  line: AuditLine,
): ScanResult[] {
  return results.flatMap(result => {
    if (result.entryIds.includes(entryId)) {
      const entryIds = result.entryIds.filter(id => id !== entryId);
      return { line, entryIds, outcome: entryIds.length > 0 ? result.outcome : 'undone' };
    }
    // The line's "already counted" may no longer be true.
    return result.line.id === line.id && result.entryIds.length === 0 ? [] : result;
  });
}
