/** Sorts, filters and groups an audit's lines. Only the first sort costs more than one pass. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { AuditLine } from '@app/api/generated';
import { getLineResult, isLineListed } from '@app/domain/audits/counting';
import { getMisplacedLocationId, getOverQuantity } from '@app/domain/audits/lineNotes';
import { formatMetal } from '@app/domain/format';
import type { Buckets } from '@app/domain/replica/buckets';
import { createRecordSorter, getNaturalSortKey } from '@app/domain/replica/sortedRecords';
import type { StoreData } from '@app/domain/replica/storeData';
import { normalizeWords } from '@app/domain/search/words';

type Lines = readonly AuditLine[];

const isFound = (line: AuditLine) => getLineResult(line, 'closed') === 'found';

export const LINE_FILTERS = {
  expected: (line: AuditLine) => line.isExpected,
  found: isFound,
  /** Includes short lines. */
  missing: (line: AuditLine) => line.isExpected && !isFound(line),
  unexpected: (line: AuditLine) => !line.isExpected && isLineListed(line),
  overOrMisplaced: (line: AuditLine) =>
    isFound(line) && (getOverQuantity(line) > 0 || getMisplacedLocationId(line) !== null),
};

export type LineFilter = keyof typeof LINE_FILTERS;

/** No line passes two of these. A listed line that passes none was found as recorded. */
export const DISCREPANCY_FILTERS: LineFilter[] = ['missing', 'unexpected', 'overOrMisplaced'];

export const LINE_FILTER_TITLES: Record<LineFilter, string> = {
  expected: 'Expected',
  found: 'Found',
  missing: 'Missing and short',
  unexpected: 'Unexpected',
  overOrMisplaced: 'Over and misplaced',
};

// The session, the report and the PDF share one sorter, and so one sort.
const getLineSorter = weakMapMemoize((locationsById: StoreData['locations']) =>
  createRecordSorter<AuditLine>(({ locationId, productCode, scannedTag }) => {
    // "~" sorts deleted locations, and then unregistered tags, last.
    const sortOrder = locationsById[locationId ?? '']?.sortOrder.toString().padStart(9, '0');
    const code = productCode || (scannedTag ?? '');
    return `${sortOrder ?? '~'}\t${locationId ?? '~'}\t${getNaturalSortKey(code)}`;
  }),
);

/** Sorts by the store's order of locations, then by product code. */
export function sortLines(lines: Buckets<AuditLine>, locationsById: StoreData['locations']): Lines {
  return getLineSorter(locationsById)(lines);
}

const getSearchText = weakMapMemoize((line: AuditLine) => {
  const { name, productCode, locationName, rfidTagId, barcodeId, scannedTag } = line;
  const tags = [rfidTagId, barcodeId, scannedTag];
  const details = [name, normalizeWords(name), productCode, formatMetal(line), locationName];
  return [...details, ...tags].join(' ').toLowerCase();
});

/** Keeps the lines that contain every word of `query`. */
export function searchLines(lines: Lines, query: string): Lines {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return lines;
  }
  return lines.filter(line => {
    const searchText = getSearchText(line);
    return words.every(word => searchText.includes(word));
  });
}

export type SessionTab = 'missing' | 'found' | 'unexpected';

export function partitionByTab(lines: Lines): Record<SessionTab, AuditLine[]> {
  const tabs: Record<SessionTab, AuditLine[]> = { missing: [], found: [], unexpected: [] };
  for (const line of lines) {
    if (line.isExpected) {
      (isFound(line) ? tabs.found : tabs.missing).push(line);
    } else if (isLineListed(line)) {
      tabs.unexpected.push(line);
    }
  }
  return tabs;
}

export interface LocationGroup {
  /** Null for unregistered tags. */
  locationId: string | null;
  locationName: string;
  lines: AuditLine[];
}

export function groupByLocation(sortedLines: Lines): LocationGroup[] {
  const groups: LocationGroup[] = [];
  let group: LocationGroup | undefined;
  for (const line of sortedLines) {
    if (group?.locationId !== line.locationId) {
      group = { locationId: line.locationId, locationName: line.locationName, lines: [] };
      groups.push(group);
    }
    group.lines.push(line);
  }
  return groups;
}

export function getGroupLabel({ locationId, locationName, lines }: LocationGroup): string {
  if (locationId === null) {
    return 'Unknown tags';
  }
  return lines[0]?.isExpected ? locationName : `Recorded in ${locationName}`;
}

export interface LocationSummary extends LocationGroup {
  foundCount: number;
  shortCount: number;
  missingCount: number;
}

/** Counts the expected lines of each location. */
export function summarizeLocations(sortedLines: Lines): LocationSummary[] {
  return groupByLocation(sortedLines.filter(LINE_FILTERS.expected)).map(group => {
    const unfoundLines = group.lines.filter(LINE_FILTERS.missing);
    const shortCount = unfoundLines.filter(line => line.countedQty > 0).length;
    return {
      ...group,
      foundCount: group.lines.length - unfoundLines.length,
      shortCount,
      missingCount: unfoundLines.length - shortCount,
    };
  });
}
