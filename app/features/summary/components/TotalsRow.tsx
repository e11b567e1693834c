import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@app/components/ProgressBar';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { formatMilligrams, joinDetails } from '@app/domain/format';
import { useOpenStockList } from '@app/features/stock/useOpenStockList';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote } from '@app/redux/selectors';
import { ROW_PADDING } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import type { BreakdownEntry, BreakdownMeasure } from '../breakdown';
import { describeTotals } from '../summaryText';

function DetailLine({ texts }: { texts: string[] }) {
  return (
    <View style={styles.line}>
      {texts.filter(Boolean).map(text => (
        <Text key={text} variant="detail" color="secondaryText" isTabular>
          {text}
        </Text>
      ))}
    </View>
  );
}

interface TotalsRowProps extends BreakdownEntry {
  measure: BreakdownMeasure;
}

/** One group of the stock with all its totals. It opens the list of the group's items. */
export function TotalsRow({ label, tone, filters, totals, fraction, measure }: TotalsRowProps) {
  const borderTopColor = useColors().separator;
  const openStockList = useOpenStockList();
  const phrases = describeTotals(totals, useAppSelector(selectCurrencyNote));
  const isByWeight = measure !== 'pieceCount';

  return (
    <Touchable onPress={() => openStockList(filters)} style={[styles.row, { borderTopColor }]}>
      <View style={styles.line}>
        <Text variant="bodyMedium">{label}</Text>
        <Text variant="bodyMedium" isTabular>
          {isByWeight ? formatMilligrams(totals[measure]) : phrases.pieces}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        <ProgressBar label={label} fraction={fraction} tone={tone} />
      </View>
      <DetailLine
        texts={[
          joinDetails(phrases.items, isByWeight && phrases.pieces),
          measure === 'grossWeightMg' ? phrases.net : phrases.gross,
        ]}
      />
      <DetailLine texts={[phrases.value, phrases.fine]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginLeft: ROW_PADDING,
    paddingRight: ROW_PADDING,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  bar: { marginVertical: 6 },
});
