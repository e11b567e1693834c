import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { Audit } from '@app/api/generated';
import { NumberTiles } from '@app/components/NumberTiles';
import { Text } from '@app/components/Text';
import { formatDateTime, formatInteger } from '@app/domain/format';
import { SCREEN_MARGIN } from '@app/theme/metrics';

import { formatClosing } from '../auditText';
import type { LineFilter } from '../lineLists';
import { AuditStatusBadge } from './AuditStatusBadge';

/** A closed audit's heading and counts. Each count opens its lines. */
export function ReportSummary({ audit }: { audit: Audit }) {
  const navigation = useNavigation();
  const missingLabel =
    audit.shortCount > 0 ? `Missing, and ${formatInteger(audit.shortCount)} short` : 'Missing';

  const createTile = (label: string, count: number, filter: LineFilter) => ({
    label,
    value: formatInteger(count),
    onPress: () => navigation.navigate('AuditLines', { auditId: audit.id, filter }),
  });

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading" style={styles.title}>
            {audit.name}
          </Text>
          <AuditStatusBadge status={audit.status} />
        </View>
        <Text variant="detail" color="secondaryText">
          Closed {formatClosing(audit)}
        </Text>
        {audit.appliedAt !== null && (
          <Text variant="detail" color="secondaryText">
            Corrections applied {formatDateTime(audit.appliedAt)}
          </Text>
        )}
      </View>
      <NumberTiles
        tiles={[
          {
            ...createTile('Expected', audit.expectedCount, 'expected'),
            icon: 'clipboard-list-outline',
            tone: 'silver',
          },
          {
            ...createTile('Found', audit.foundCount, 'found'),
            icon: 'check-bold',
            tone: 'success',
          },
          {
            ...createTile(missingLabel, audit.missingCount, 'missing'),
            icon: 'alert-outline',
            tone: 'danger',
          },
          {
            ...createTile('Unexpected', audit.unexpectedCount, 'unexpected'),
            icon: 'help',
            tone: 'info',
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: SCREEN_MARGIN, marginBottom: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 2 },
  title: { flex: 1 },
});
