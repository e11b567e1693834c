import { StyleSheet, View } from 'react-native';

import type { Tone } from '@app/theme/colors';
import { GROUP_RADIUS, GROUP_SPACING, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface NumberTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  onPress?: () => void;
}

function NumberTile({ icon, tone, label, value, onPress }: NumberTileProps) {
  const tileProps = {
    'aria-label': `${label}: ${value}`,
    style: [styles.tile, { backgroundColor: useColors().surface }],
  };
  const content = (
    <>
      <View style={styles.topRow}>
        <IconTile icon={icon} tone={tone} />
        <Text variant="number" isTabular>
          {value}
        </Text>
      </View>
      <Text variant="control" color="secondaryText">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...tileProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" {...tileProps}>
      {content}
    </View>
  );
}

/** Headline figures, two to a row. */
export function NumberTiles({ tiles }: { tiles: NumberTileProps[] }) {
  return (
    <View style={styles.grid}>
      {tiles.map(tile => (
        <NumberTile key={tile.label} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: GROUP_SPACING,
  },
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: GROUP_RADIUS, padding: 12, gap: 8 },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
