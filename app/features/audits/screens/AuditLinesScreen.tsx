import { useDeferredValue, useMemo, useState } from 'react';

import type { AuditLine } from '@app/api/generated';
import { EmptyState } from '@app/components/EmptyState';
import { GroupedList, type ListGroup } from '@app/components/GroupedList';
import { Screen } from '@app/components/screen/Screen';
import { formatInteger, formatMetal } from '@app/domain/format';
import type { ScreenProps } from '@app/navigation/routes';

import { LineSearchBar, NoMatchState } from '../components/LineSearch';
import { LinesLoadingState } from '../components/LinesLoadingState';
import { ReportLineRow } from '../components/ReportLineRow';
import { useReportLines } from '../hooks/useReportLines';
import {
  getGroupLabel,
  groupByLocation,
  LINE_FILTER_TITLES,
  LINE_FILTERS,
  searchLines,
} from '../lineLists';

function createGroup(key: string, label: string, rows: AuditLine[]): ListGroup<AuditLine> {
  return { key, label, note: formatInteger(rows.length), rows };
}

function listLocationGroups(lines: readonly AuditLine[]): ListGroup<AuditLine>[] {
  return groupByLocation(lines).map(group =>
    createGroup(group.locationId ?? '', getGroupLabel(group), group.lines),
  );
}

function listResultGroups(lines: readonly AuditLine[]): ListGroup<AuditLine>[] {
  return (['missing', 'found'] as const)
    .map(filter =>
      createGroup(filter, LINE_FILTER_TITLES[filter], lines.filter(LINE_FILTERS[filter])),
    )
    .filter(group => group.rows.length > 0);
}

/** A closed audit's lines: one result by location, or one location by result. */
export function AuditLinesScreen({ route }: ScreenProps<'AuditLines'>) {
  const { auditId, filter, locationId } = route.params;
  const { buckets, sortedLines, error, refetch } = useReportLines(auditId);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const lines = useMemo(
    () =>
      sortedLines.filter(
        line => (!locationId || line.locationId === locationId) && LINE_FILTERS[filter](line),
      ),
    [sortedLines, filter, locationId],
  );
  const groups = useMemo(
    () => (locationId ? listResultGroups : listLocationGroups)(searchLines(lines, deferredQuery)),
    [lines, deferredQuery, locationId],
  );

  return (
    <Screen
      title={locationId ? lines[0]?.locationName : LINE_FILTER_TITLES[filter]}
      backLabel="Report"
      isScrollable={lines.length === 0}
    >
      {!buckets && <LinesLoadingState error={error} refetch={refetch} />}
      {buckets && lines.length === 0 && (
        <EmptyState icon="clipboard-check-outline" tone="silver" title="None in this audit" />
      )}
      {lines.length > 0 && (
        <>
          <LineSearchBar value={query} onChangeText={setQuery} />
          <GroupedList
            groups={groups}
            scrollResetKey={deferredQuery}
            getRowKey={line => line.id}
            renderRow={line => <ReportLineRow line={line} detail={formatMetal(line)} />}
            emptyState={<NoMatchState />}
          />
        </>
      )}
    </Screen>
  );
}
