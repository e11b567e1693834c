/** What an audit line says beside its count, in the session, the report and the PDF. */
import type { AuditLine, LineEntry } from '@app/api/generated';

import { formatInteger } from '../format';
import type { StoreData } from '../replica/storeData';
import { hasLateEntry } from './counting';

type LocationsById = StoreData['locations'];

const STOCK_CHANGE_NOTES: Record<NonNullable<AuditLine['stockChange']>, string> = {
  added: 'Added during the audit',
  deleted: 'Deleted during the audit',
  sold: 'Sold during the audit',
  archived: 'Archived during the audit',
  moved: 'Moved during the audit',
  adjusted: 'Quantity raised during the audit',
};

/** Returns the location that the line's last located scan was counted in. */
export function getCountedLocationId(line: AuditLine): string | null {
  const scan = line.entries.findLast(entry => !entry.isLate && entry.locationId !== null);
  return line.countedQty > 0 && scan ? scan.locationId : null;
}

/** Returns where an expected line was counted, if its record names another location. */
export function getMisplacedLocationId(line: AuditLine): string | null {
  const locationId = getCountedLocationId(line);
  return line.isExpected && locationId !== line.locationId ? locationId : null;
}

export function getOverQuantity(line: AuditLine): number {
  return line.isExpected ? Math.max(0, line.countedQty - line.expectedQty) : 0;
}

/** The item's name, or the tag itself if it is not registered. */
export function getLineTitle(line: AuditLine): string {
  return line.name || (line.scannedTag ?? '');
}

/** Returns the entries that make up `countedQty`: a typed count replaces those before it. */
export function listEffectiveEntries(line: AuditLine): LineEntry[] {
  const entries = line.entries.filter(entry => !entry.isLate);
  const lastCountIndex = entries.findLastIndex(entry => entry.kind === 'count');
  return entries.slice(Math.max(0, lastCountIndex)).filter(entry => entry.quantity !== 0);
}

function getManualEntryNote(line: AuditLine): string | null {
  const entries = listEffectiveEntries(line);
  const manualEntries = entries.filter(entry => entry.kind !== 'scan');
  const isTick = !line.isLot && line.countedQty === 1;
  if (manualEntries.length === 0 || (isTick && manualEntries.length < entries.length)) {
    return null;
  }
  const emails = [...new Set(manualEntries.map(entry => entry.userEmail))];
  return `${isTick ? 'Ticked' : 'Counted'} by hand (${emails.join(', ')})`;
}

function getLocationNote(line: AuditLine, locationsById: LocationsById): string | null {
  const locationId = line.isExpected ? getMisplacedLocationId(line) : getCountedLocationId(line);
  if (locationId === null) {
    return null;
  }
  const locationName = locationsById[locationId]?.name ?? 'a deleted location';
  // A moved item's line keeps its first location, so the piece may be where its record now says.
  const isMisplaced = line.isExpected && line.stockChange !== 'moved';
  return `${isMisplaced ? 'Misplaced: found' : 'Found'} in ${locationName}`;
}

export function listStockChangeNotes({ stockChange, soldQty }: AuditLine): string[] {
  const notes = stockChange ? [STOCK_CHANGE_NOTES[stockChange]] : [];
  if (soldQty === 0 || stockChange === 'sold') {
    return notes;
  }
  // `soldQty` counts every reduction of the quantity, whatever its reason.
  const reductionNote = `${formatInteger(soldQty)} sold or removed during the audit`;
  return stockChange === 'adjusted' ? [reductionNote] : [...notes, reductionNote];
}

export function listLineNotes(line: AuditLine, locationsById: LocationsById): string[] {
  const overQuantity = getOverQuantity(line);
  return [
    line.itemId === null ? 'Tag not registered' : null,
    overQuantity > 0 ? `${formatInteger(overQuantity)} over` : null,
    getLocationNote(line, locationsById),
    ...listStockChangeNotes(line),
    getManualEntryNote(line),
    hasLateEntry(line) ? 'Scanned after closing' : null,
  ].filter(note => note !== null);
}
