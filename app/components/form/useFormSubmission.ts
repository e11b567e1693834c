import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, UserFacingError } from '@app/domain/errors';

import { usePressAction } from '../usePressAction';

interface FormSubmission {
  isSubmitting: boolean;
  submitForm: () => Promise<void>;
}

/**
 * Validates and submits a form, once at a time. A failure of `submitValues` shows under the fields
 * that it names, or else in `FormErrorBanner`, and what the user typed stays.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<unknown>,
): FormSubmission {
  function showError(error: unknown): void {
    const fields = error instanceof UserFacingError ? error.fields : {};
    const fieldErrors = Object.entries(fields).filter(([name]) => name in form.getValues());
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  const { isBusy, handlePress } = usePressAction(
    form.handleSubmit(values => submitValues(values).catch(showError)),
  );
  return { isSubmitting: isBusy, submitForm: handlePress };
}
