import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName, Colors } from '@app/theme/colors';
import { useColors } from '@app/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type PressHandler, usePressAction } from './usePressAction';

type ButtonVariant = 'filled' | 'soft' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  /** A screen has one filled button. */
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** For work that was started elsewhere, such as by the return key. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(colors: Colors, variant: ButtonVariant): [string, ColorName] {
  switch (variant) {
    case 'filled':
      return [colors.accent, 'onAccent'];
    case 'soft':
      return [colors.soft.accent, 'accent'];
    case 'danger':
      return [colors.soft.danger, 'danger'];
    case 'plain':
      return ['transparent', 'accent'];
  }
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const [backgroundColor, color] = getVariantColors(useColors(), variant);
  const action = usePressAction(isBusy ? undefined : onPress);
  const showsSpinner = isBusy || action.isBusy;

  return (
    <Touchable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={isDisabled}
      onPress={action.handlePress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {showsSpinner ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={variant === 'plain' ? 'bodyMedium' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    borderRadius: 14,
    paddingHorizontal: 12,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
