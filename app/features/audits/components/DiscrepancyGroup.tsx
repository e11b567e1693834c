import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { AuditLine } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { formatInteger } from '@app/domain/format';

import { LINE_FILTER_TITLES, LINE_FILTERS, type LineFilter } from '../lineLists';
import { ReportLineRow } from './ReportLineRow';

const MAX_ROW_COUNT = 5;

interface DiscrepancyGroupProps {
  auditId: string;
  sortedLines: readonly AuditLine[];
  filter: LineFilter;
}

/** The first lines that pass `filter`, and a link to all of them. */
export function DiscrepancyGroup({ auditId, sortedLines, filter }: DiscrepancyGroupProps) {
  const navigation = useNavigation();
  const lines = useMemo(() => sortedLines.filter(LINE_FILTERS[filter]), [sortedLines, filter]);
  if (lines.length === 0) {
    return null;
  }
  return (
    <Group label={LINE_FILTER_TITLES[filter]}>
      {lines.slice(0, MAX_ROW_COUNT).map(line => (
        <ReportLineRow key={line.id} line={line} detail={line.locationName} />
      ))}
      {lines.length > MAX_ROW_COUNT && (
        <Row
          title={`Show all ${formatInteger(lines.length)}`}
          titleColor="accent"
          hasChevron
          onPress={() => navigation.navigate('AuditLines', { auditId, filter })}
        />
      )}
    </Group>
  );
}
