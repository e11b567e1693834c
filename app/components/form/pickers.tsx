/** The platform's own picker around `children`, which draw the closed field. */
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Picker } from '@react-native-picker/picker';

import { FONTS } from '@app/theme/typography';
import { useColors } from '@app/theme/useColors';

import { Sheet } from '../overlays/Sheet';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

// No option has this value: names and ids are trimmed.
const ACTION_VALUE = ' action';

export interface PickerProps {
  label: string;
  options: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
  /** Follows the options, and runs `onPress` in place of becoming the value. */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

function renderOptions(options: PickerProps['options']) {
  return options.map(option => <Picker.Item key={option.value} {...option} />);
}

function Wheel({ label, options, value, onChange }: PickerProps) {
  // A portal renders a step late, and the wheel would spin back to the stale `value`.
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={selectedValue}
      onValueChange={newValue => {
        setSelectedValue(newValue);
        onChange(newValue);
      }}
      itemStyle={{ color: useColors().text, fontFamily: FONTS.regular }}
    >
      {renderOptions(options)}
    </Picker>
  );
}

/** For iOS. `action` is a row below the wheel, where a spin to the last option cannot trigger it. */
export function WheelPicker({ action, children, ...wheelProps }: PickerProps) {
  const { label, options, value } = wheelProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      >
        {children}
      </Touchable>
      {isSheetOpen && (
        <Sheet title={label} closeLabel="Done" onClose={() => setIsSheetOpen(false)}>
          <Wheel {...wheelProps} />
          {action && (
            <Row
              title={action.label}
              titleColor="accent"
              onPress={() => {
                setIsSheetOpen(false);
                action.onPress();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

/** For Android. The native control is transparent, and takes the tap over `children`. */
export function DialogPicker({ label, options, value, onChange, action, children }: PickerProps) {
  return (
    <>
      {children}
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={newValue =>
          newValue === ACTION_VALUE ? action?.onPress() : onChange(newValue)
        }
        style={styles.transparentOverlay}
      >
        {renderOptions(
          action ? [...options, { value: ACTION_VALUE, label: action.label }] : options,
        )}
      </Picker>
    </>
  );
}

const styles = StyleSheet.create({
  transparentOverlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose alpha is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
