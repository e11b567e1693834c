import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Audit } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { EmptyState, LoadingState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { GroupedList } from '@app/components/GroupedList';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/screen/Screen';
import { computeAuditWeights, hasWeightOrValue } from '@app/domain/audits/auditWeights';
import { formatFraction } from '@app/domain/format';
import { EMPTY_BUCKETS } from '@app/domain/replica/buckets';
import { usePdfSharing } from '@app/features/documents/usePdfSharing';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import {
  selectAudit,
  selectIsOffline,
  selectLocationsById,
  selectStore,
} from '@app/redux/selectors';
import { useIsOwner } from '@app/sync/hooks';

import { getWeightsFootnote } from '../auditText';
import { DiscrepancyGroup } from '../components/DiscrepancyGroup';
import { LinesLoadingState } from '../components/LinesLoadingState';
import { ReportSummary } from '../components/ReportSummary';
import { WeightRows } from '../components/WeightRows';
import { OFFLINE_REASON } from '../corrections';
import { useReportLines } from '../hooks/useReportLines';
import { DISCREPANCY_FILTERS, type LocationSummary, summarizeLocations } from '../lineLists';
import { buildReportDocument } from '../pdf/reportDocument';

function LocationRow({ auditId, summary }: { auditId: string; summary: LocationSummary }) {
  const navigation = useNavigation();
  const { locationId, locationName, foundCount, lines } = summary;
  return (
    <Row
      title={locationName}
      leading={
        foundCount === lines.length ? (
          <IconTile icon="check-bold" tone="success" />
        ) : (
          <IconTile icon="alert-outline" tone="danger" />
        )
      }
      value={formatFraction(foundCount, lines.length)}
      hasChevron
      onPress={() => navigation.navigate('AuditLines', { auditId, filter: 'expected', locationId })}
    />
  );
}

function ClosedAuditScreen({ audit }: { audit: Audit }) {
  const navigation = useNavigation();
  const store = useAppSelector(selectStore);
  const locationsById = useAppSelector(selectLocationsById);
  const isOffline = useAppSelector(selectIsOffline);
  const canApply = useIsOwner() && audit.status === 'closed';
  const { sharePdf, progressDialog } = usePdfSharing();
  const { buckets, sortedLines, error, refetch } = useReportLines(audit.id);
  const weights = useMemo(() => computeAuditWeights(buckets ?? EMPTY_BUCKETS), [buckets]);
  const groups = useMemo(() => {
    const rows = summarizeLocations(sortedLines);
    return rows.length > 0 ? [{ key: 'locations', label: 'By location', note: 'Found', rows }] : [];
  }, [sortedLines]);

  async function exportPdf(): Promise<void> {
    // Lets the button show that it is busy before pagination blocks the thread.
    await new Promise(resolve => setTimeout(resolve));
    await sharePdf(buildReportDocument({ store, locationsById, audit, sortedLines, weights }));
  }

  return (
    <Screen
      title="Report"
      backLabel="Audits"
      isScrollable={false}
      footerNote={canApply && isOffline ? OFFLINE_REASON : undefined}
      footer={[
        canApply && (
          <Button
            key="apply"
            label="Apply corrections"
            variant="soft"
            isDisabled={isOffline}
            onPress={() => navigation.navigate('ApplyCorrections', { auditId: audit.id })}
          />
        ),
        <Button
          key="export"
          label="Export PDF"
          icon="export-variant"
          isDisabled={!buckets}
          onPress={exportPdf}
        />,
      ]}
    >
      <GroupedList
        header={
          <>
            <ReportSummary audit={audit} />
            {!buckets && <LinesLoadingState error={error} refetch={refetch} />}
            {DISCREPANCY_FILTERS.map(filter => (
              <DiscrepancyGroup
                key={filter}
                auditId={audit.id}
                sortedLines={sortedLines}
                filter={filter}
              />
            ))}
          </>
        }
        groups={groups}
        getRowKey={summary => summary.locationId ?? ''}
        renderRow={summary => <LocationRow auditId={audit.id} summary={summary} />}
        footer={
          hasWeightOrValue(weights) ? (
            <Group label="Gross weight by metal" footer={getWeightsFootnote(weights.total)}>
              <WeightRows weights={weights} />
            </Group>
          ) : null
        }
      />
      {progressDialog}
    </Screen>
  );
}

export function AuditReportScreen({ route }: ScreenProps<'AuditReport'>) {
  const audit = useAppSelector(state => selectAudit(state, route.params.auditId));
  if (audit && audit.status !== 'open') {
    return <ClosedAuditScreen audit={audit} />;
  }
  // An audit is still open here if the pull after its close failed. The sync loop repeats it.
  return (
    <Screen title="Report" backLabel="Audits">
      {audit ? (
        <LoadingState message="Loading the report…" />
      ) : (
        <EmptyState
          icon="clipboard-remove-outline"
          tone="silver"
          title="This audit no longer exists"
        />
      )}
    </Screen>
  );
}
