import { useContext, useRef } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '../Banner';
import { RevealViewContext } from '../screen/ScreenScrollView';

interface FormErrorBannerProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** Shows, and scrolls to, a failure that belongs to no single field. */
export function FormErrorBanner<Values extends FieldValues, Output>({
  control,
}: FormErrorBannerProps<Values, Output>) {
  const message = useFormState({ control }).errors.root?.message;
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);
  if (!message) {
    return null;
  }
  return (
    <View ref={viewRef} onLayout={() => revealView(viewRef.current)}>
      <Banner icon="alert-circle-outline" tone="danger" message={message} />
    </View>
  );
}
