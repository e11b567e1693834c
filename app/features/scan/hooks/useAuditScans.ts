import { useCallback, useState } from 'react';

import type { AuditLine } from '@app/api/generated';
import {
  getLineTitle,
  getMisplacedLocationId,
  getOverQuantity,
} from '@app/domain/audits/lineNotes';
import { joinDetails } from '@app/domain/format';
import { getRecord } from '@app/domain/replica/buckets';
import type { Mutation, MutationDraft } from '@app/domain/replica/mutations';
import { planAuditScan } from '@app/domain/scanning/planAuditScan';
import { ReaderRepeatFilter } from '@app/domain/scanning/ReaderRepeatFilter';
import {
  addScanResult,
  removeUndoneEntry,
  type ScanResult,
} from '@app/domain/scanning/scanResults';
import type { Scan } from '@app/domain/scanning/scans';
import { selectAuditLines, selectStoreData } from '@app/redux/selectors';
import type { AppStore } from '@app/redux/store';
import { useWorkspace } from '@app/sync/hooks';

import { describeScanResult } from '../describeScanResult';
import type { FeedbackKind, GiveFeedback } from './useScanFeedback';

interface AuditScans {
  results: ScanResult[];
  recordScan: (scan: Scan) => Promise<void>;
  undoScan: (lineId: string, entryId: string) => Promise<void>;
}

/** For a line that was scanned: it exists, because an open audit never loses a line. */
function getScannedLine(store: AppStore, auditId: string, lineId: string): AuditLine {
  return getRecord(selectAuditLines(store.getState(), auditId)!, lineId)!;
}

function getFeedbackKind({ outcome, line }: ScanResult): FeedbackKind {
  if (outcome === 'failed') {
    return 'error';
  }
  const isAsRecorded = line.isExpected && !getOverQuantity(line) && !getMisplacedLocationId(line);
  return outcome === 'counted' && isAsRecorded ? 'success' : 'warning';
}

/** Records scans in an open audit, and confirms each one once it is stored. */
export function useAuditScans(
  auditId: string,
  locationId: string | null,
  giveFeedback: GiveFeedback,
): AuditScans {
  const workspace = useWorkspace();
  const [results, setResults] = useState<ScanResult[]>([]);
  const [repeatFilter] = useState(() => new ReaderRepeatFilter());
  const [pendingWritesByLineId] = useState(() => new Map<string, Promise<unknown>>());

  async function storeEntry(lineId: string, mutation: MutationDraft | null): Promise<Mutation[]> {
    if (!mutation) {
      // "Already counted" is true only once the scan that counted the line is stored.
      await pendingWritesByLineId.get(lineId);
      return [];
    }
    const write = workspace.queueMutations([mutation]);
    pendingWritesByLineId.set(lineId, write);
    try {
      return await write;
    } finally {
      pendingWritesByLineId.delete(lineId);
    }
  }

  async function recordScan(scan: Scan): Promise<void> {
    const { store, user } = workspace;
    const isRepeat = repeatFilter.detectRepeat(scan);
    const plan = planAuditScan(selectStoreData(store.getState()), {
      auditId,
      locationId,
      isRepeat,
      tag: scan.tag,
      userId: user.id,
    });
    const write = storeEntry(plan.lineId, plan.mutation);
    const line = getScannedLine(store, auditId, plan.lineId);

    let result: ScanResult;
    try {
      const entryIds = (await write).map(mutation => mutation.id);
      result = { line, entryIds, outcome: plan.isAlreadyCounted ? 'alreadyCounted' : 'counted' };
    } catch {
      repeatFilter.resetTag(scan.tag);
      result = { line, entryIds: [], outcome: 'failed' };
    }

    setResults(current => addScanResult(current, result, isRepeat));
    // An RFID reader repeats a tag many times a second, and the phone would not stop vibrating.
    if (!isRepeat || result.outcome !== 'alreadyCounted') {
      const announcement = joinDetails(getLineTitle(line), describeScanResult(result).detail);
      giveFeedback(getFeedbackKind(result), announcement);
    }
  }

  const undoScan = useCallback(
    async (lineId: string, entryId: string) => {
      const write = workspace.queueMutations([
        { type: 'recordAuditEntry', auditId, lineId, entry: { kind: 'undo', entryId } },
      ]);
      const line = getScannedLine(workspace.store, auditId, lineId);
      await write;
      setResults(current => removeUndoneEntry(current, entryId, line));
    },
    [workspace, auditId],
  );

  return { results, recordScan, undoScan };
}
