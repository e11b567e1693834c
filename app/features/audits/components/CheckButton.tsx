import { StyleSheet } from 'react-native';

import { CheckMark } from '@app/components/ChoiceRow';
import { Touchable } from '@app/components/Touchable';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

interface CheckButtonProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** A checkbox at the end of a row that has a press action of its own. */
export function CheckButton({ label, isChecked, onPress }: CheckButtonProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.button}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
