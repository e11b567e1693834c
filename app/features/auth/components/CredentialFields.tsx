import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@app/components/form/TextField';
import { IconButton } from '@app/components/IconButton';
import { MIN_PASSWORD_LENGTH } from '@app/domain/accounts';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
) {
  return (
    <TextField
      label="E-mail"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="secondaryText"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return (
    <PasswordField
      placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      {...props}
    />
  );
}
