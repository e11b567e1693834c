import { StyleSheet, View } from 'react-native';

import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import type { AuditWeights, WeightTotals } from '@app/domain/audits/auditWeights';
import { fromThousandths } from '@app/domain/decimals';
import { formatCount, formatMilligrams, formatPrice } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote } from '@app/redux/selectors';
import type { TextVariant } from '@app/theme/typography';

interface WeightRowsProps {
  weights: AuditWeights;
  /** What an open audit has not found is not a loss yet. */
  isAuditOpen?: boolean;
}

/** Expected and missing gross weight by metal and karat, their total, and the missing value. */
export function WeightRows({ weights: { metals, total }, isAuditOpen }: WeightRowsProps) {
  const currencyNote = useAppSelector(selectCurrencyNote);
  const missingWord = isAuditOpen ? 'to find' : 'missing';
  const missingColor = isAuditOpen ? 'text' : 'danger';

  const renderRow = (title: string, totals: WeightTotals, titleVariant: TextVariant) => (
    <Row
      key={title}
      title={title}
      titleVariant={titleVariant}
      detail={
        totals.expectedMg > 0
          ? `${formatMilligrams(totals.expectedMg)} expected`
          : 'No weight recorded'
      }
      trailing={
        <View style={styles.missing}>
          {totals.missingMg > 0 && (
            <Text variant="bodyStrong" color={missingColor} isTabular>
              {formatMilligrams(totals.missingMg)}
            </Text>
          )}
          <Text variant="detail" color="secondaryText" style={styles.alignedRight}>
            {totals.missingQty > 0 ? formatCount(totals.missingQty, 'piece') : 'None'} {missingWord}
          </Text>
        </View>
      }
    />
  );

  return (
    <>
      {metals.map(totals => renderRow(totals.metal, totals, 'body'))}
      {metals.length > 1 && renderRow('All metals', total, 'bodyStrong')}
      {total.missingValueThousandths > 0 && (
        <Row
          title={isAuditOpen ? 'Value to find' : 'Missing value'}
          titleVariant="bodyStrong"
          trailing={
            <View style={styles.missing}>
              <Text variant="bodyStrong" color={missingColor} isTabular style={styles.alignedRight}>
                {formatPrice(fromThousandths(total.missingValueThousandths), currencyNote)}
              </Text>
            </View>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  missing: { maxWidth: '55%', alignItems: 'flex-end' },
  alignedRight: { textAlign: 'right' },
});
