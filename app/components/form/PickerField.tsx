import { useContext, useImperativeHandle, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { RevealViewContext } from '../screen/ScreenScrollView';
import { Text } from '../Text';
import { FieldError, FieldFrame, FieldLabel } from './FieldFrame';
import { DialogPicker, type PickerProps, WheelPicker } from './pickers';
import type { FormFieldProps } from './TextField';

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

interface PickerFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, Pick<PickerProps, 'options' | 'action'> {
  /** The label of the empty value. */
  placeholder?: string;
}

/** A labelled picker of a react-hook-form form, with its error below it. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  action,
  placeholder = 'Choose',
}: PickerFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerControl, value, onChange } = field;
  const errorMessage = fieldState.error?.message;
  const revealView = useContext(RevealViewContext);
  const frameRef = useRef<View>(null);
  useImperativeHandle(registerControl, () => ({ focus: () => revealView(frameRef.current) }));
  const selectedLabel = options.find(option => option.value === value)?.label;

  return (
    <FieldFrame ref={frameRef} footer={errorMessage && <FieldError>{errorMessage}</FieldError>}>
      <PlatformPicker
        label={label}
        options={[{ value: '', label: placeholder }, ...options]}
        value={value}
        onChange={onChange}
        action={action}
      >
        <View aria-hidden style={styles.summary}>
          <View style={styles.texts}>
            <FieldLabel label={label} hasError={Boolean(errorMessage)} />
            <Text color={selectedLabel ? 'text' : 'secondaryText'}>
              {selectedLabel ?? placeholder}
            </Text>
          </View>
          <Icon name="unfold-more-horizontal" size={20} />
        </View>
      </PlatformPicker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
});
