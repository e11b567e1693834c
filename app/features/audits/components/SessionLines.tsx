import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuditLine } from '@app/api/generated';
import { EmptyState } from '@app/components/EmptyState';
import { GroupedList } from '@app/components/GroupedList';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { formatInteger } from '@app/domain/format';
import { type Buckets, getRecord } from '@app/domain/replica/buckets';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationsById } from '@app/redux/selectors';

import { useManualCounting } from '../hooks/useManualCounting';
import {
  getGroupLabel,
  groupByLocation,
  partitionByTab,
  searchLines,
  type SessionTab,
  sortLines,
} from '../lineLists';
import { NoMatchState } from './LineSearch';
import { LineSheet } from './LineSheet';
import { SessionLineRow } from './SessionLineRow';
import { UndoBar } from './UndoBar';

// In less height than this, the header and the tabs scroll away with the lines.
const MIN_HEIGHT_FOR_FIXED_HEADER = 500;

const TAB_ORDER: SessionTab[] = ['missing', 'found', 'unexpected'];

const TABS: Record<SessionTab, { label: string; countSuffix: string; emptyState: ReactElement }> = {
  missing: {
    label: 'Missing',
    countSuffix: ' left',
    emptyState: (
      <EmptyState
        icon="check-all"
        tone="success"
        title="Everything is found"
        message="The audit is ready to be closed."
      />
    ),
  },
  found: {
    label: 'Found',
    countSuffix: ' found',
    emptyState: (
      <EmptyState
        icon="barcode-scan"
        title="Nothing found yet"
        message="Scan each piece, or tick it in the Missing tab."
      />
    ),
  },
  unexpected: {
    label: 'Unexpected',
    countSuffix: '',
    emptyState: (
      <EmptyState
        icon="help"
        tone="info"
        title="Nothing unexpected"
        message="Scanned tags that this audit does not expect are listed here."
      />
    ),
  },
};

interface SessionLinesProps {
  lines: Buckets<AuditLine>;
  query: string;
  header: ReactNode;
}

/** The open audit's lines in three tabs, with the controls for counting by hand. */
export function SessionLines({ lines, query, header }: SessionLinesProps) {
  const locationsById = useAppSelector(selectLocationsById);
  const { lastEntry, recordEntry, undoLastEntry } = useManualCounting();
  const [tab, setTab] = useState<SessionTab>('missing');
  const [selectedLineId, setSelectedLineId] = useState<string | null>(null);
  const [isHeaderFixed, setIsHeaderFixed] = useState(true);
  const selectedLine = selectedLineId === null ? undefined : getRecord(lines, selectedLineId);

  const linesByTab = useMemo(
    () => partitionByTab(searchLines(sortLines(lines, locationsById), query)),
    [lines, locationsById, query],
  );
  const groups = useMemo(
    () =>
      groupByLocation(linesByTab[tab]).map(group => ({
        key: group.locationId ?? '',
        label: getGroupLabel(group),
        note: formatInteger(group.lines.length) + TABS[tab].countSuffix,
        rows: group.lines,
      })),
    [linesByTab, tab],
  );

  const segments = TAB_ORDER.map(value => ({
    value,
    label: `${TABS[value].label} ${formatInteger(linesByTab[value].length)}`,
  }));
  const headerWithTabs = (
    <>
      {header}
      <SegmentedControl segments={segments} value={tab} onChange={setTab} />
    </>
  );

  return (
    <View
      onLayout={event =>
        setIsHeaderFixed(event.nativeEvent.layout.height >= MIN_HEIGHT_FOR_FIXED_HEADER)
      }
      style={styles.container}
    >
      {isHeaderFixed && headerWithTabs}
      <GroupedList
        groups={groups}
        scrollResetKey={`${tab}/${query}`}
        getRowKey={line => line.id}
        renderRow={line => (
          <SessionLineRow line={line} recordEntry={recordEntry} onSelect={setSelectedLineId} />
        )}
        header={isHeaderFixed ? null : headerWithTabs}
        emptyState={query.trim() ? <NoMatchState /> : TABS[tab].emptyState}
      />
      {lastEntry && <UndoBar lastEntry={lastEntry} onUndo={undoLastEntry} />}
      {selectedLine && (
        <LineSheet
          line={selectedLine}
          recordEntry={recordEntry}
          onClose={() => setSelectedLineId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
