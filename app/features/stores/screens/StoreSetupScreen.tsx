import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';

import { createStore } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { TextField } from '@app/components/form/TextField';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { Screen } from '@app/components/screen/Screen';
import { TextButton } from '@app/components/TextButton';
import { storeSchema } from '@app/domain/stores';
import { BrandHeading } from '@app/features/auth/components/BrandHeading';
import { useSession } from '@app/sync/hooks';

export function StoreSetupScreen() {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(storeSchema),
    defaultValues: { name: '', currencyNote: '' },
  });
  const { isSubmitting, submitForm } = useFormSubmission(form, async body => {
    const { data: store } = await createStore({ client: session.getClient(), body });
    await session.enterStore(store.id);
  });

  return (
    <Screen actions={<TextButton label="Sign out" onPress={() => session.signOut()} />}>
      <BrandHeading
        title="Set up your store"
        message="A shop, a workshop or your own collection."
      />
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
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Group>
      <ButtonStack>
        <Button label="Create store" isBusy={isSubmitting} onPress={submitForm} />
      </ButtonStack>
    </Screen>
  );
}
