import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { Item } from '@app/api/generated';
import { Badge } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { formatInteger, formatMetal, joinDetails, STATUS_LABELS } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationName } from '@app/redux/selectors';
import { usePhotoUri } from '@app/sync/usePhotoUri';
import { SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { STATUS_TONES } from '../components/ItemRow';
import { ItemThumbnail } from '../components/ItemThumbnail';

const PHOTO_SIZE = 104;
// Beside the photo, a longer name would push the actions off a small screen.
const MAX_INLINE_NAME_LENGTH = 40;

function ItemPhoto({ item }: { item: Item }) {
  const navigation = useNavigation();
  const backgroundColor = useColors().surface;
  const hasPhoto = usePhotoUri(item.id, 'thumbnail') !== null;
  const thumbnail = <ItemThumbnail item={item} size={PHOTO_SIZE} />;
  if (!hasPhoto) {
    return thumbnail;
  }
  return (
    <Touchable
      aria-label="View photo"
      onPress={() => navigation.navigate('ItemPhoto', { itemId: item.id })}
    >
      {thumbnail}
      <View style={[styles.zoomHint, { backgroundColor }]}>
        <Icon name="arrow-expand" size={14} color="text" />
      </View>
    </Touchable>
  );
}

export function ItemHeading({ item }: { item: Item }) {
  const locationName = useAppSelector(state => selectLocationName(state, item.locationId));
  const isNameInline = item.name.length <= MAX_INLINE_NAME_LENGTH;
  const isSoldOut = item.status === 'sold' && item.quantity === 0;
  const quantity = !isSoldOut && formatInteger(item.quantity);
  return (
    <View style={styles.container}>
      <ItemPhoto item={item} />
      <View style={styles.texts}>
        {isNameInline && (
          <Text role="heading" variant="heading">
            {item.name}
          </Text>
        )}
        <Text color="secondaryText">{joinDetails(formatMetal(item), item.colour)}</Text>
        <View style={styles.badges}>
          <Badge
            label={joinDetails(STATUS_LABELS[item.status], quantity)}
            tone={STATUS_TONES[item.status]}
          />
          <Badge label={locationName} />
        </View>
      </View>
      {!isNameInline && (
        <Text role="heading" variant="title" style={styles.longName}>
          {item.name}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 4,
    marginBottom: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 16,
    rowGap: 12,
  },
  longName: { width: '100%' },
  texts: { flex: 1, minHeight: PHOTO_SIZE, justifyContent: 'center', gap: 2 },
  badges: { marginTop: 6, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  zoomHint: { position: 'absolute', right: 6, bottom: 6, borderRadius: 999, padding: 5 },
});
