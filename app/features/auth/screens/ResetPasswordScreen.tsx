import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { confirmPasswordReset, requestPasswordReset } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { TextField } from '@app/components/form/TextField';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { useToast } from '@app/components/overlays/ToastProvider';
import { Screen } from '@app/components/screen/Screen';
import { newPasswordSchema, resetCodeSchema } from '@app/domain/accounts';
import type { ScreenProps } from '@app/navigation/routes';
import { useSession } from '@app/sync/hooks';

import { BrandHeading } from '../components/BrandHeading';
import { NewPasswordField } from '../components/CredentialFields';

const resetSchema = z.object({ code: resetCodeSchema, password: newPasswordSchema });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const session = useSession();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: '', password: '' },
  });
  const { isSubmitting, submitForm } = useFormSubmission(form, async values => {
    const { data } = await confirmPasswordReset({
      client: session.getClient(),
      body: { email, ...values },
    });
    await session.signIn(data);
  });

  async function sendNewCode(): Promise<void> {
    await requestPasswordReset({ client: session.getClient(), body: { email } });
    showToast('A new code is on its way');
  }

  return (
    <Screen backLabel="Back">
      <BrandHeading
        title="Check your e-mail"
        message={`If ${email} has an account, a code is on its way.`}
      />
      <FormErrorBanner control={form.control} />
      <Group>
        <TextField
          control={form.control}
          name="code"
          label="Code"
          placeholder="6 digits"
          inputMode="numeric"
          autoComplete="one-time-code"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label="New password"
          onSubmitEditing={submitForm}
        />
      </Group>
      <ButtonStack>
        <Button label="Set password" isBusy={isSubmitting} onPress={submitForm} />
        <Button label="Send a new code" variant="plain" onPress={sendNewCode} />
      </ButtonStack>
    </Screen>
  );
}
