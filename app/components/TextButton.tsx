import { StyleSheet } from 'react-native';

import type { ColorName } from '@app/theme/colors';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type PressHandler, usePressAction } from './usePressAction';

interface TextButtonProps {
  label: string;
  onPress: PressHandler;
  /** The name for screen readers, where `label` alone would be ambiguous. */
  accessibleName?: string;
  color?: ColorName;
  isEmphasized?: boolean;
  isDisabled?: boolean;
}

/** A compact button for headers and rows. */
export function TextButton({
  label,
  onPress,
  accessibleName = label,
  color = 'accent',
  isEmphasized,
  isDisabled,
}: TextButtonProps) {
  const { isBusy, handlePress } = usePressAction(onPress);
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Text variant={isEmphasized ? 'bodyStrong' : 'body'} color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
