import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ZodType } from 'zod';

import { getErrorMessage } from '@app/domain/errors';
import { GROUP_RADIUS, MIN_ROW_HEIGHT } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Button } from '../Button';
import { FieldError } from '../form/FieldFrame';
import { TextInput, type TextInputProps } from '../TextInput';
import { usePressAction } from '../usePressAction';
import { Dialog } from './Dialog';

interface PromptDialogProps<Value> {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  inputProps?: TextInputProps;
  schema: ZodType<Value, string>;
  submitLabel: string;
  isDestructive?: boolean;
  /** If it rejects, the dialog stays open and shows the error under the field. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
}

/** Asks for one value. Open for as long as it is mounted. */
export function PromptDialog<Value>(props: PromptDialogProps<Value>) {
  const { schema, onSubmit, onClose } = props;
  const backgroundColor = useColors().fill;
  const [text, setText] = useState(props.initialText ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  const { isBusy, handlePress } = usePressAction(async () => {
    const result = schema.safeParse(text);
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success) {
      try {
        await onSubmit(result.data);
        onClose();
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
      }
    }
  });

  return (
    <Dialog title={props.title} message={props.message} onDismiss={onClose}>
      <TextInput
        autoFocus
        selectTextOnFocus
        aria-label={props.label}
        placeholder={props.label}
        // Uncontrolled: a portal renders a step late, which would move the cursor while typing.
        defaultValue={props.initialText}
        onChangeText={setText}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={handlePress}
        style={[styles.input, { backgroundColor }]}
        {...props.inputProps}
      />
      {errorMessage ? <FieldError>{errorMessage}</FieldError> : null}
      <Button
        label={props.submitLabel}
        variant={props.isDestructive ? 'danger' : 'filled'}
        isBusy={isBusy}
        onPress={handlePress}
        style={styles.submitButton}
      />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_ROW_HEIGHT, borderRadius: GROUP_RADIUS, paddingHorizontal: 14 },
  submitButton: { marginTop: 8 },
});
