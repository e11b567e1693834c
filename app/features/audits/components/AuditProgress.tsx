import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@app/components/ProgressBar';
import { Text } from '@app/components/Text';
import type { AuditCounts } from '@app/domain/audits/counting';
import { formatInteger } from '@app/domain/format';
import { TEXT_VARIANTS } from '@app/theme/typography';

/** Rounds down, so that 100 means that no line is left. */
export function getFoundPercentage({ foundCount, expectedCount }: AuditCounts): number {
  return expectedCount === 0 ? 100 : Math.floor((foundCount * 100) / expectedCount);
}

export function AuditProgressBar({ counts }: { counts: AuditCounts }) {
  return <ProgressBar label="Items found" fraction={getFoundPercentage(counts) / 100} />;
}

export function AuditProgress({ counts }: { counts: AuditCounts }) {
  return (
    <View style={styles.container}>
      <View accessible style={styles.figures}>
        <Text variant="largeNumber" isTabular style={styles.count}>
          {formatInteger(counts.foundCount)}
          <Text color="secondaryText" style={styles.total}>
            {` of ${formatInteger(counts.expectedCount)} found`}
          </Text>
        </Text>
        <Text variant="bodyStrong" color="accent" isTabular>
          {getFoundPercentage(counts)}%
        </Text>
      </View>
      <AuditProgressBar counts={counts} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  count: { flexGrow: 1, flexShrink: 1 },
  // On Android a nested text's smaller line height applies to the whole line and clips the number.
  total: { letterSpacing: 0, lineHeight: TEXT_VARIANTS.largeNumber.lineHeight },
});
