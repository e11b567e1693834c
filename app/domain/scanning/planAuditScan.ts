import type { AuditLine } from '@app/api/generated';

import { resolveLineId } from '../audits/auditLines';
import { getCountedLocationId, listEffectiveEntries } from '../audits/lineNotes';
import { EMPTY_BUCKETS, getRecord } from '../replica/buckets';
import type { MutationDraft } from '../replica/mutations';
import type { StoreData } from '../replica/storeData';

interface AuditScan {
  auditId: string;
  tag: string;
  userId: string;
  /** The location that the user is counting, if they named one. */
  locationId: string | null;
  /** Whether a reader read the same tag less than 1 s before. */
  isRepeat: boolean;
}

interface AuditScanPlan {
  lineId: string;
  isAlreadyCounted: boolean;
  /** Null if the scan would add nothing to the line. */
  mutation: MutationDraft | null;
}

/**
 * A counted single piece needs this user's own entry, or another phone's undo would erase the scan.
 * It needs a further one for a new location.
 */
function isEntryNeeded(line: AuditLine, { userId, locationId }: AuditScan): boolean {
  const ownEntry = listEffectiveEntries(line).findLast(
    entry => entry.kind === 'scan' && entry.userId === userId,
  );
  if (!ownEntry) {
    return true;
  }
  const recordedLocationIds = [ownEntry.locationId, getCountedLocationId(line)];
  return locationId !== null && recordedLocationIds.some(id => id !== locationId);
}

/** Decides what one scan means in an open audit. */
export function planAuditScan(
  { items, auditLines }: Pick<StoreData, 'items' | 'auditLines'>,
  scan: AuditScan,
): AuditScanPlan {
  const { auditId, tag, locationId } = scan;
  const lines = auditLines[auditId] ?? EMPTY_BUCKETS;
  const lineId = resolveLineId(auditId, lines, items, tag);
  const line = getRecord(lines, lineId);
  const entry = { kind: 'scan', tag, locationId } as const;
  const mutation: MutationDraft = { type: 'recordAuditEntry', auditId, lineId, entry };

  if (!line || line.countedQty === 0) {
    return { lineId, isAlreadyCounted: false, mutation };
  }
  if (!line.isLot) {
    return {
      lineId,
      isAlreadyCounted: true,
      mutation: isEntryNeeded(line, scan) ? mutation : null,
    };
  }
  const isRfidTag = [line.rfidTagId, getRecord(items, lineId)?.rfidTagId].includes(tag);
  const isAlreadyCounted = isRfidTag && scan.isRepeat;
  return { lineId, isAlreadyCounted, mutation: isAlreadyCounted ? null : mutation };
}
