import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { formatCount, formatMilligrams } from '@app/domain/format';
import { SCREEN_MARGIN } from '@app/theme/metrics';

import { SortButton } from './SortButton';

/** The count and the weight of the listed items, and their order. */
export function StockListHeader({ itemCount, weightMg }: { itemCount: number; weightMg: number }) {
  return (
    <View style={styles.header}>
      <View accessible aria-live="polite" style={styles.totals}>
        <Text variant="detailMedium" isTabular>
          {formatCount(itemCount, 'item')}
        </Text>
        {weightMg > 0 && (
          <Text variant="detail" color="secondaryText" isTabular>
            {formatMilligrams(weightMg)} in stock
          </Text>
        )}
      </View>
      <SortButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: SCREEN_MARGIN + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  totals: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingVertical: 4 },
});
