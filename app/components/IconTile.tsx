import { StyleSheet, View } from 'react-native';

import type { Tone } from '@app/theme/colors';
import { useColors } from '@app/theme/useColors';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 30 }: IconTileProps) {
  const backgroundColor = useColors().soft[tone];
  const borderRadius = Math.round(size * 0.26);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.58)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
