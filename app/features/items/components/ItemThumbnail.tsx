import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Item } from '@app/api/generated';
import { isGold } from '@app/domain/items/metals';
import { usePhotoUri } from '@app/sync/usePhotoUri';
import type { Tone } from '@app/theme/colors';
import { ROW_THUMBNAIL_SIZE } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { CategoryIcon } from './CategoryIcon';

function getMetalTone({ metalType, colour }: Pick<Item, 'metalType' | 'colour'>): Tone {
  if (/\b(rose|pink)\b/i.test(`${colour} ${metalType}`)) {
    return 'rose';
  }
  return isGold(metalType) ? 'gold' : 'silver';
}

interface ItemThumbnailProps {
  /** An item, or an audit line, whose id is its item's. */
  item: Pick<Item, 'id' | 'name' | 'category' | 'metalType' | 'colour'>;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The item's photo, or its category's icon on its metal's colour. */
export function ItemThumbnail({ item, size = ROW_THUMBNAIL_SIZE, style }: ItemThumbnailProps) {
  const uri = usePhotoUri(item.id, 'thumbnail');
  const tone = getMetalTone(item);
  const backgroundColor = useColors().soft[tone];
  const borderRadius = Math.min(16, Math.round(size / 5));

  return (
    <View
      aria-hidden
      style={[
        styles.thumbnail,
        { width: size, height: size, borderRadius, backgroundColor },
        style,
      ]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <CategoryIcon
          category={item.category || item.name}
          size={Math.round(size * 0.54)}
          tone={tone}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
