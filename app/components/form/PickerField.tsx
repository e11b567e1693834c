import { type ReactNode, useContext, useImperativeHandle, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';

import { FONTS } from '@app/theme/typography';
import { useColors } from '@app/theme/useColors';

import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { RevealViewContext } from '../screen/ScreenScrollView';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError, FieldFrame, FieldLabel } from './FieldFrame';
import type { FormFieldProps } from './TextField';

export interface PickerOption {
  value: string;
  label: string;
  /** Makes the option an action: it runs this and does not become the value. */
  onSelect?: () => void;
}

interface PickerFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: PickerOption[];
  /** The label of the empty value. */
  placeholder?: string;
  accessory?: ReactNode;
}

/** A labelled picker of a react-hook-form form: a wheel in a sheet on iOS, a dialog on Android. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  placeholder = 'Choose',
  accessory,
}: PickerFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerControl, value, onChange } = field;
  const errorMessage = fieldState.error?.message;
  const colors = useColors();
  const revealView = useContext(RevealViewContext);
  const frameRef = useRef<View>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useImperativeHandle(registerControl, () => ({ focus: () => revealView(frameRef.current) }));

  function selectValue(selectedValue: string): void {
    const onSelect = options.find(option => option.value === selectedValue)?.onSelect;
    if (onSelect) {
      setIsSheetOpen(false);
      onSelect();
    } else {
      onChange(selectedValue);
    }
  }

  const selectedLabel = options.find(option => option.value === value)?.label;
  const summary = (
    <View aria-hidden style={styles.summary}>
      <View style={styles.texts}>
        <FieldLabel label={label} hasError={Boolean(errorMessage)} />
        <Text color={selectedLabel ? 'text' : 'secondaryText'}>{selectedLabel ?? placeholder}</Text>
      </View>
      <Icon name="unfold-more-horizontal" size={20} />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectValue}
      itemStyle={{ color: colors.text, fontFamily: FONTS.regular }}
      style={Platform.OS !== 'ios' && styles.transparentOverlay}
    >
      {[{ value: '', label: placeholder }, ...options].map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame
      ref={frameRef}
      accessory={accessory}
      footer={errorMessage && <FieldError>{errorMessage}</FieldError>}
    >
      {Platform.OS === 'ios' ? (
        <Touchable
          aria-label={label}
          aria-valuetext={selectedLabel ?? placeholder}
          onPress={() => setIsSheetOpen(true)}
        >
          {summary}
        </Touchable>
      ) : (
        <>
          {summary}
          {picker}
        </>
      )}
      {isSheetOpen && (
        <Sheet title={label} closeLabel="Done" onClose={() => setIsSheetOpen(false)}>
          {picker}
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  // The native control takes the tap, over a summary that is drawn like the other fields.
  transparentOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
