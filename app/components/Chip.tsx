import { type PressableProps, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  onPress: () => void;
  /** `surface` stands on the page, `soft` inside a group, and `filled` is selected. */
  variant?: 'surface' | 'soft' | 'filled';
  trailingIcon?: IconName;
}

const TEXT_COLORS = { surface: 'text', soft: 'accent', filled: 'onAccent' } as const;

export function Chip({ label, onPress, variant = 'surface', trailingIcon, ...props }: ChipProps) {
  const colors = useColors();
  const backgrounds = { surface: colors.surface, soft: colors.soft.accent, filled: colors.accent };
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget} {...props}>
      <View
        style={[
          styles.chip,
          trailingIcon && styles.chipWithIcon,
          { backgroundColor: backgrounds[variant] },
        ]}
      >
        <Text variant="control" color={TEXT_COLORS[variant]} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={TEXT_COLORS[variant]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    maxWidth: 240,
    borderRadius: 999,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  // The icon's glyph has a margin of its own.
  chipWithIcon: { paddingRight: 8, gap: 2 },
  label: { flexShrink: 1 },
});
