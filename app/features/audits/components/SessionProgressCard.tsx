import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuditLine } from '@app/api/generated';
import { Icon } from '@app/components/Icon';
import { Sheet } from '@app/components/overlays/Sheet';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { computeAuditWeights, hasWeightOrValue } from '@app/domain/audits/auditWeights';
import { countLines } from '@app/domain/audits/counting';
import { formatCount, formatMilligrams } from '@app/domain/format';
import type { Buckets } from '@app/domain/replica/buckets';
import { GROUP_RADIUS, MIN_TOUCH_SIZE, ROW_PADDING, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { getWeightsFootnote } from '../auditText';
import { AuditProgress } from './AuditProgress';
import { WeightRows } from './WeightRows';

export function SessionProgressCard({ lines }: { lines: Buckets<AuditLine> }) {
  const backgroundColor = useColors().surface;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const weights = useMemo(() => computeAuditWeights(lines), [lines]);
  const { missingMg, missingQty } = weights.total;
  const remainder = missingMg > 0 ? formatMilligrams(missingMg) : formatCount(missingQty, 'piece');

  return (
    <View style={[styles.card, { backgroundColor }]}>
      <AuditProgress counts={countLines(lines)} />
      {hasWeightOrValue(weights) && (
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.weightButton}>
          <Text variant="detail" color="secondaryText" isTabular style={styles.remainder}>
            {missingQty > 0 ? `${remainder} still to find` : 'Nothing left to find'}
          </Text>
          <Text variant="detailMedium" color="accent">
            By metal
          </Text>
          <Icon name="chevron-right" size={16} color="accent" />
        </Touchable>
      )}
      {isSheetOpen && (
        <Sheet
          title="Gross weight by metal"
          closeLabel="Done"
          onClose={() => setIsSheetOpen(false)}
        >
          <WeightRows weights={weights} isAuditOpen />
          <Text variant="detail" color="secondaryText" style={styles.footnote}>
            {getWeightsFootnote(weights.total)}
          </Text>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 14,
    borderRadius: GROUP_RADIUS,
    padding: ROW_PADDING,
    paddingTop: 12,
  },
  weightButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -ROW_PADDING,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  remainder: { flex: 1, marginRight: 8 },
  footnote: { marginHorizontal: ROW_PADDING, marginTop: 4 },
});
