import { StyleSheet, View } from 'react-native';

import type { Item } from '@app/api/generated';
import { Badge, type BadgeTone } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { Row, type RowProps } from '@app/components/Row';
import { Text } from '@app/components/Text';
import {
  formatInteger,
  formatMetal,
  formatWeight,
  joinDetails,
  STATUS_LABELS,
} from '@app/domain/format';
import type { ItemStatus } from '@app/domain/items/quantity';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationName } from '@app/redux/selectors';

import { ItemThumbnail } from './ItemThumbnail';

export const STATUS_TONES: Record<ItemStatus, BadgeTone> = {
  in_stock: 'success',
  sold: 'silver',
  missing: 'danger',
  archived: 'silver',
};

interface ItemRowProps extends Pick<RowProps, 'onPress' | 'action'> {
  item: Item;
}

export function ItemRow({ item, ...rowProps }: ItemRowProps) {
  const locationName = useAppSelector(state => selectLocationName(state, item.locationId));
  const weight = item.grossWeightG !== null && formatWeight(item.grossWeightG);

  return (
    <Row
      title={item.name}
      titleVariant="bodyStrong"
      detail={joinDetails(item.productCode, formatMetal(item), weight)}
      leading={<ItemThumbnail item={item} />}
      trailing={
        item.status === 'in_stock' ? (
          <Text color="secondaryText">×{formatInteger(item.quantity)}</Text>
        ) : (
          <Badge label={STATUS_LABELS[item.status]} tone={STATUS_TONES[item.status]} />
        )
      }
      {...rowProps}
    >
      <View style={styles.location}>
        <Icon name="map-marker-outline" size={13} />
        <Text variant="detail" color="secondaryText" numberOfLines={1} style={styles.locationName}>
          {locationName}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  location: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  locationName: { flexShrink: 1 },
});
