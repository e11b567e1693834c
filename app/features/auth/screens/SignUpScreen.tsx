import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { signUp } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { Screen } from '@app/components/screen/Screen';
import { emailSchema, newPasswordSchema } from '@app/domain/accounts';
import { useSession } from '@app/sync/hooks';

import { BrandHeading } from '../components/BrandHeading';
import { EmailField, NewPasswordField } from '../components/CredentialFields';

const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen() {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });
  const { isSubmitting, submitForm } = useFormSubmission(form, async body => {
    const { data } = await signUp({ client: session.getClient(), body });
    await session.signIn(data);
  });

  return (
    <Screen backLabel="Sign in">
      <BrandHeading title="Create an account" message="Then set up your store, or join one." />
      <FormErrorBanner control={form.control} />
      <Group>
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label="Password"
          onSubmitEditing={submitForm}
        />
      </Group>
      <ButtonStack>
        <Button label="Create account" isBusy={isSubmitting} onPress={submitForm} />
      </ButtonStack>
    </Screen>
  );
}
