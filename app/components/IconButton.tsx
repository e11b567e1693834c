import { StyleSheet } from 'react-native';

import type { ColorName } from '@app/theme/colors';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { type PressHandler, usePressAction } from './usePressAction';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isDisabled,
}: IconButtonProps) {
  const { isBusy, handlePress } = usePressAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
