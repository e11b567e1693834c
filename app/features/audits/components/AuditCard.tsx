import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { Audit } from '@app/api/generated';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { type AuditCounts, countLines } from '@app/domain/audits/counting';
import { formatInteger, joinDetails } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationsById } from '@app/redux/selectors';
import { GROUP_RADIUS, ROW_PADDING, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { formatAuditPeriod, formatScope } from '../auditText';
import { useFocusedAuditLines } from '../hooks/useFocusedSelector';
import { AuditProgressBar } from './AuditProgress';
import { AuditStatusBadge } from './AuditStatusBadge';

const MAX_SCOPE_NAME_COUNT = 2;

function Figure({ label, count, isLoss }: { label: string; count: number; isLoss?: boolean }) {
  return (
    <View style={styles.figure}>
      <Text variant="title" color={isLoss && count > 0 ? 'danger' : 'text'} isTabular>
        {formatInteger(count)}
      </Text>
      <Text variant="detail" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

export function AuditCard({ audit, counts = audit }: { audit: Audit; counts?: AuditCounts }) {
  const navigation = useNavigation();
  const backgroundColor = useColors().surface;
  const locationsById = useAppSelector(selectLocationsById);
  const isOpen = audit.status === 'open';
  // An open audit counts short lines as missing, as its Missing tab does.
  const missingCount = counts.missingCount + (isOpen ? counts.shortCount : 0);
  const details = joinDetails(
    formatAuditPeriod(audit),
    (isOpen || audit.scopeLocationIds.length > 0) &&
      formatScope(audit, locationsById, MAX_SCOPE_NAME_COUNT),
    !isOpen && counts.shortCount > 0 && `${formatInteger(counts.shortCount)}\u00a0short`,
  );

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(isOpen ? 'AuditSession' : 'AuditReport', { auditId: audit.id })
      }
      style={[styles.card, { backgroundColor }]}
    >
      <View>
        <View style={styles.titleRow}>
          <Text variant="title" numberOfLines={2} style={styles.title}>
            {audit.name}
          </Text>
          <AuditStatusBadge status={audit.status} />
        </View>
        <Text variant="detail" color="secondaryText">
          {details}
        </Text>
      </View>
      {isOpen && <AuditProgressBar counts={counts} />}
      <View style={styles.figures}>
        <View style={styles.figurePair}>
          <Figure label="Expected" count={counts.expectedCount} />
          <Figure label="Found" count={counts.foundCount} />
        </View>
        <View style={styles.figurePair}>
          <Figure label="Missing" count={missingCount} isLoss />
          <Figure label="Unexpected" count={counts.unexpectedCount} />
        </View>
      </View>
    </Touchable>
  );
}

/** Counts the lines itself, because the audit's own counts lack this phone's queued scans. */
export function OpenAuditCard({ audit }: { audit: Audit }) {
  return <AuditCard audit={audit} counts={countLines(useFocusedAuditLines(audit.id))} />;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 12,
    borderRadius: GROUP_RADIUS,
    padding: ROW_PADDING,
    gap: 10,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, marginBottom: 2 },
  title: { flex: 1 },
  // With large text the four figures wrap as two pairs.
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  figurePair: { flexGrow: 1, flexDirection: 'row' },
  figure: { flexGrow: 1, flexBasis: 0, minWidth: 76 },
});
