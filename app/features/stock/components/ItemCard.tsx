import { StyleSheet, View } from 'react-native';

import type { Item } from '@app/api/generated';
import { Badge } from '@app/components/Badge';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { formatMetal, formatPrice, formatWeight, STATUS_LABELS } from '@app/domain/format';
import { STATUS_TONES } from '@app/features/items/components/ItemRow';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote } from '@app/redux/selectors';
import { GROUP_RADIUS, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

const CARD_GAP = 10;
// Sets the size of the icon that stands in for a photo; the photo itself fills the card's width.
const THUMBNAIL_SIZE = 120;

interface ItemCardProps {
  item: Item;
  isFirstColumn: boolean;
  onPress: () => void;
}

/** A cell of the two-column grid. It is shown to customers, so it has the price and no location. */
export function ItemCard({ item, isFirstColumn, onPress }: ItemCardProps) {
  const backgroundColor = useColors().surface;
  const currencyNote = useAppSelector(selectCurrencyNote);

  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.card,
        isFirstColumn ? styles.firstColumn : styles.secondColumn,
        { backgroundColor },
      ]}
    >
      <ItemThumbnail item={item} size={THUMBNAIL_SIZE} style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {item.name}
        </Text>
        <View style={styles.details}>
          <Text variant="detail" color="secondaryText">
            {formatMetal(item)}
          </Text>
          {item.grossWeightG !== null && (
            <Text variant="detail" color="secondaryText" isTabular>
              {formatWeight(item.grossWeightG)}
            </Text>
          )}
        </View>
        <View style={styles.footer}>
          {item.status !== 'in_stock' && (
            <Badge label={STATUS_LABELS[item.status]} tone={STATUS_TONES[item.status]} />
          )}
          {item.status === 'in_stock' && item.price !== null && (
            <Text variant="bodyStrong" color="accent">
              {formatPrice(item.price, currencyNote)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginBottom: CARD_GAP, borderRadius: GROUP_RADIUS, overflow: 'hidden' },
  firstColumn: { marginStart: SCREEN_MARGIN, marginEnd: CARD_GAP / 2 },
  secondColumn: { marginStart: CARD_GAP / 2, marginEnd: SCREEN_MARGIN },
  photo: { width: '100%', height: 'auto', aspectRatio: 1, borderRadius: 0 },
  texts: { flexGrow: 1, padding: 12, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  footer: { flexGrow: 1, justifyContent: 'flex-end', alignItems: 'flex-start', marginTop: 4 },
});
