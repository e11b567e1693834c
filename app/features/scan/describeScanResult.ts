import type { AuditLine } from '@app/api/generated';
import type { BadgeTone } from '@app/components/Badge';
import type { IconName } from '@app/components/Icon';
import {
  getMisplacedLocationId,
  getOverQuantity,
  listStockChangeNotes,
} from '@app/domain/audits/lineNotes';
import { formatFraction, formatInteger, joinDetails } from '@app/domain/format';
import type { ItemStatus } from '@app/domain/items/quantity';
import type { ScanResult } from '@app/domain/scanning/scanResults';

interface ScanStatus {
  icon: IconName;
  tone: BadgeTone;
  status: string;
}

interface ScanDescription extends Omit<ScanStatus, 'status'> {
  detail: string;
  /** Where the piece belongs, what changed during the audit, or why it was not expected. */
  note: string | null;
}

function formatLineCount({ isExpected, countedQty, expectedQty }: AuditLine): string {
  return isExpected
    ? formatFraction(countedQty, expectedQty)
    : `${formatInteger(countedQty)} counted`;
}

function getCountedStatus(line: AuditLine): ScanStatus {
  const count = formatLineCount(line);
  const overQuantity = getOverQuantity(line);
  if (!line.isExpected) {
    return { icon: 'help', tone: 'info', status: joinDetails('Unexpected', line.isLot && count) };
  }
  if (overQuantity > 0) {
    const status = joinDetails(count, `${formatInteger(overQuantity)} over`);
    return { icon: 'alert-outline', tone: 'warning', status };
  }
  if (line.countedQty < line.expectedQty) {
    return { icon: 'plus', tone: 'warning', status: count };
  }
  return { icon: 'check-bold', tone: 'success', status: line.isLot ? count : 'Found' };
}

function getScanStatus({ outcome, line }: ScanResult): ScanStatus {
  switch (outcome) {
    case 'counted':
      return getCountedStatus(line);
    case 'alreadyCounted':
      return { icon: 'check-all', tone: 'silver', status: 'Already counted' };
    case 'undone': {
      const remainder = line.isLot ? formatLineCount(line) : line.countedQty > 0 && 'Still counted';
      return { icon: 'undo', tone: 'silver', status: joinDetails('Scan undone', remainder) };
    }
    case 'failed':
      return { icon: 'alert-circle-outline', tone: 'danger', status: 'Not saved, scan it again' };
  }
}

function getScanNote({ outcome, line }: ScanResult, itemStatus?: ItemStatus): string | null {
  if (outcome === 'undone' || outcome === 'failed') {
    return null;
  }
  if (line.isExpected) {
    // After a move, `locationName` is no longer the recorded location.
    const isMisplaced = line.stockChange !== 'moved' && getMisplacedLocationId(line) !== null;
    const locationNote = isMisplaced && `Misplaced: recorded in ${line.locationName}`;
    return joinDetails(locationNote, ...listStockChangeNotes(line)) || null;
  }
  if (!itemStatus) {
    return null;
  }
  return itemStatus === 'in_stock'
    ? `Recorded in ${line.locationName}`
    : `Recorded as ${itemStatus}`;
}

/** `itemStatus` is undefined for an unregistered tag and for a deleted item. */
export function describeScanResult(result: ScanResult, itemStatus?: ItemStatus): ScanDescription {
  const { status, ...appearance } = getScanStatus(result);
  return {
    ...appearance,
    detail: joinDetails(status, result.line.productCode || 'Tag not registered'),
    note: getScanNote(result, itemStatus),
  };
}
