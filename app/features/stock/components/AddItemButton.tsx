import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_INSET = BUTTON_SIZE + SCREEN_MARGIN;

export function AddItemButton() {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Add item"
      onPress={() => navigation.navigate('ItemForm', { mode: 'create' })}
      style={[styles.button, { backgroundColor: useColors().accent }]}
    >
      <Icon name="plus" size={28} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
});
