import { StyleSheet, View } from 'react-native';

import type { Tone } from '@app/theme/colors';
import { useColors } from '@app/theme/useColors';

import { Text } from './Text';

export type BadgeTone = Exclude<Tone, 'gold' | 'rose'>;

export function Badge({ label, tone = 'silver' }: { label: string; tone?: BadgeTone }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().soft[tone] }]}>
      <Text variant="badge" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: 999, paddingHorizontal: 8, paddingVertical: 3 },
});
