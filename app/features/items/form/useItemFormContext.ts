import { useEffect } from 'react';
import { useFormContext, type UseFormReturn, useWatch } from 'react-hook-form';

import type { TextInputProps } from '@app/components/TextInput';
import type { ItemFormOutput, ItemFormValues } from '@app/domain/items/itemForm';

type TextFieldName = Exclude<keyof ItemFormValues, 'reusedTags' | 'statusAtZero'>;
type ReturnKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

interface ItemFormContext extends UseFormReturn<ItemFormValues, unknown, ItemFormOutput> {
  /** Changes a field as typing does, and validates it again if it shows an error. */
  setText: (name: TextFieldName, text: string) => void;
  /** Returns the props with which the return key moves to the field `nextName`. */
  getNextKeyProps: (nextName: TextFieldName) => ReturnKeyProps;
}

/** For codes and tags, which the keyboard must not correct. */
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

export function useItemFormContext(): ItemFormContext {
  const form = useFormContext<ItemFormValues, unknown, ItemFormOutput>();
  return {
    ...form,
    setText: (name, text) =>
      form.setValue(name, text, {
        shouldDirty: true,
        shouldValidate: form.getFieldState(name).invalid,
      }),
    getNextKeyProps: nextName => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    }),
  };
}

/** Clears the error of the field `name` once a change to `dependencyName` has resolved it. */
export function useRevalidation(name: TextFieldName, dependencyName: TextFieldName): void {
  const { control, getFieldState, trigger } = useItemFormContext();
  const dependencyValue = useWatch({ control, name: dependencyName });
  useEffect(() => {
    if (getFieldState(name).invalid) {
      trigger(name);
    }
  }, [dependencyValue, getFieldState, name, trigger]);
}
