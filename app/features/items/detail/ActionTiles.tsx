import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { Item } from '@app/api/generated';
import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { GROUP_RADIUS, GROUP_SPACING, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { MoveLocationSheet } from './MoveLocationSheet';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps) {
  const backgroundColor = useColors().surface;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color="accent" />
      <Text variant="detailMedium" color="accent" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionTiles({ item }: { item: Item }) {
  const navigation = useNavigation();
  const [isMoving, setIsMoving] = useState(false);
  return (
    <View style={styles.tiles}>
      <ActionTile
        icon="plus-minus-variant"
        label="Adjust quantity"
        onPress={() => navigation.navigate('AdjustQuantity', { itemId: item.id })}
      />
      <ActionTile
        icon="map-marker-right-outline"
        label="Move location"
        onPress={() => setIsMoving(true)}
      />
      <ActionTile
        icon="printer-outline"
        label="Print label"
        onPress={() => navigation.navigate('Labels', { itemId: item.id })}
      />
      {isMoving && <MoveLocationSheet item={item} onClose={() => setIsMoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: GROUP_SPACING,
    flexDirection: 'row',
    gap: 10,
  },
  tile: {
    flex: 1,
    borderRadius: GROUP_RADIUS,
    paddingHorizontal: 4,
    paddingVertical: 11,
    alignItems: 'center',
    gap: 2,
  },
});
