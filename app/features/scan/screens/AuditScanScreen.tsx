import { useCallback, useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Audit } from '@app/api/generated';
import { Chip } from '@app/components/Chip';
import { TextButton } from '@app/components/TextButton';
import { useDevice } from '@app/device/DeviceContext';
import { isLocationInScope } from '@app/domain/audits/auditScope';
import { countLines } from '@app/domain/audits/counting';
import { getResultKey, type ScanResult } from '@app/domain/scanning/scanResults';
import { AuditProgress } from '@app/features/audits/components/AuditProgress';
import { useFocusedAuditLines } from '@app/features/audits/hooks/useFocusedSelector';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectAudit, selectLocations } from '@app/redux/selectors';

import { CountedLocationSheet } from '../components/CountedLocationSheet';
import { ResultsSheet } from '../components/ResultsSheet';
import { Scanner } from '../components/Scanner';
import { ScanResultRow } from '../components/ScanResultRow';
import { useAuditScans } from '../hooks/useAuditScans';
import { useScanFeedback } from '../hooks/useScanFeedback';

function CountingProgress({ auditId }: { auditId: string }) {
  return <AuditProgress counts={countLines(useFocusedAuditLines(auditId))} />;
}

function CountingScanner({ audit }: { audit: Audit }) {
  const navigation = useNavigation();
  const locations = useAppSelector(selectLocations).filter(({ id }) =>
    isLocationInScope(audit, id),
  );
  const [selectedLocationId, setSelectedLocationId] = useState<string | null>(null);
  const [isChoosingLocation, setIsChoosingLocation] = useState(false);
  // Another phone may have deleted the selected location.
  const location = locations.find(({ id }) => id === selectedLocationId);
  const locationId = location?.id ?? null;

  const { feedbackKind, giveFeedback } = useScanFeedback();
  const { results, recordScan, undoScan } = useAuditScans(audit.id, locationId, giveFeedback);
  const renderResult = useCallback(
    ({ item }: { item: ScanResult }) => <ScanResultRow result={item} onUndo={undoScan} />,
    [undoScan],
  );

  return (
    <>
      <Scanner
        title="Counting"
        leading={<TextButton label="Done" color="text" onPress={() => navigation.goBack()} />}
        feedbackKind={feedbackKind}
        isPaused={isChoosingLocation}
        onScan={recordScan}
        accessory={
          locations.length > 1 && (
            <Chip
              label={location ? `In ${location.name}` : 'Any location'}
              variant={location ? 'filled' : 'surface'}
              trailingIcon="chevron-down"
              onPress={() => setIsChoosingLocation(true)}
            />
          )
        }
        sheet={
          <ResultsSheet
            header={<CountingProgress auditId={audit.id} />}
            emptyMessage="Scan each piece. Your latest scans will show here."
            data={results}
            keyExtractor={getResultKey}
            renderItem={renderResult}
          />
        }
      />
      {isChoosingLocation && (
        <CountedLocationSheet
          locations={locations}
          selectedId={locationId}
          onSelect={setSelectedLocationId}
          onClose={() => setIsChoosingLocation(false)}
        />
      )}
    </>
  );
}

export function AuditScanScreen({ navigation, route }: ScreenProps<'AuditScan'>) {
  const { auditId } = route.params;
  const { haptics } = useDevice();
  const audit = useAppSelector(state => selectAudit(state, auditId));
  const isOpen = audit?.status === 'open';

  // The session screen explains that another phone has closed or discarded the audit. The haptic is
  // for a user who is looking at the stock.
  useEffect(() => {
    if (!isOpen) {
      haptics.triggerFeedback('error');
      navigation.popTo('AuditSession', { auditId });
    }
  }, [isOpen, haptics, navigation, auditId]);

  return isOpen ? <CountingScanner audit={audit} /> : null;
}
