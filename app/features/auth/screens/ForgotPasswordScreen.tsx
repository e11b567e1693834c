import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { requestPasswordReset } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { Screen } from '@app/components/screen/Screen';
import { emailSchema } from '@app/domain/accounts';
import type { ScreenProps } from '@app/navigation/routes';
import { useSession } from '@app/sync/hooks';

import { BrandHeading } from '../components/BrandHeading';
import { EmailField } from '../components/CredentialFields';

const resetRequestSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const session = useSession();
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: route.params });
  const { isSubmitting, submitForm } = useFormSubmission(form, async body => {
    await requestPasswordReset({ client: session.getClient(), body });
    navigation.navigate('ResetPassword', body);
  });

  return (
    <Screen backLabel="Sign in">
      <BrandHeading title="Forgot password?" message="We’ll e-mail you a code to set a new one." />
      <FormErrorBanner control={form.control} />
      <Group>
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </Group>
      <ButtonStack>
        <Button label="Send code" isBusy={isSubmitting} onPress={submitForm} />
      </ButtonStack>
    </Screen>
  );
}
