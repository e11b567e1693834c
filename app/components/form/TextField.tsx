import { type ReactNode, useContext, useImperativeHandle, useRef } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Pressable, StyleSheet, type TextInput as NativeTextInput, type View } from 'react-native';

import { RevealViewContext } from '../screen/ScreenScrollView';
import { TextInput, type TextInputProps } from '../TextInput';
import { FieldError, FieldFrame, FieldLabel } from './FieldFrame';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, Omit<TextInputProps, 'ref' | 'onFocus'> {
  accessory?: ReactNode;
  /** Shown below the error, if there is one. */
  footer?: ReactNode;
  /** Replaces the plain error, for one that holds a link. */
  renderError?: (message: string) => ReactNode;
}

/** A labelled text input of a react-hook-form form, with its error below it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  accessory,
  footer,
  renderError = message => <FieldError>{message}</FieldError>,
  onBlur: onInputBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerControl, value, onChange, onBlur } = field;
  const errorMessage = fieldState.error?.message;
  const revealView = useContext(RevealViewContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<NativeTextInput>(null);

  function focusInput(): void {
    inputRef.current?.focus();
    revealView(frameRef.current);
  }
  // The form calls `focus` on its first invalid field.
  useImperativeHandle(registerControl, () => ({ focus: focusInput }));

  return (
    <FieldFrame
      ref={frameRef}
      accessory={accessory}
      footer={
        (errorMessage || footer) && (
          <>
            {errorMessage ? renderError(errorMessage) : null}
            {footer}
          </>
        )
      }
    >
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.touchTarget}>
        <FieldLabel label={label} hasError={Boolean(errorMessage)} />
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => revealView(frameRef.current)}
          onBlur={event => {
            revealView(null);
            onBlur();
            onInputBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  touchTarget: { paddingVertical: 10 },
  input: { minHeight: 23 },
});
