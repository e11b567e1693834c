import type { UseFormReturn } from 'react-hook-form';

import type { Store } from '@app/api/generated';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { TextField } from '@app/components/form/TextField';
import { Group } from '@app/components/Group';

interface StoreFieldsProps {
  form: UseFormReturn<Pick<Store, 'name' | 'currencyNote'>>;
  onSubmit: () => void;
}

export function StoreFields({ form, onSubmit }: StoreFieldsProps) {
  return (
    <>
      <FormErrorBanner control={form.control} />
      <Group footer="The currency note is shown beside prices.">
        <TextField
          control={form.control}
          name="name"
          label="Store name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('currencyNote')}
        />
        <TextField
          control={form.control}
          name="currencyNote"
          label="Currency note"
          placeholder="EUR, £, ₹…"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      </Group>
    </>
  );
}
