import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { Button } from '@app/components/Button';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { useToast } from '@app/components/overlays/ToastProvider';
import { ModalScreen } from '@app/components/screen/Screen';
import { currentPasswordSchema, newPasswordSchema } from '@app/domain/accounts';
import { NewPasswordField, PasswordField } from '@app/features/auth/components/CredentialFields';
import type { ScreenProps } from '@app/navigation/routes';
import { useSession } from '@app/sync/hooks';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const session = useSession();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { isSubmitting, submitForm } = useFormSubmission(form, async values => {
    await session.changePassword(values);
    showToast('Password changed');
    navigation.goBack();
  });

  return (
    <ModalScreen
      title="Password"
      footer={<Button label="Change password" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <FormErrorBanner control={form.control} />
      <Group footer="You will have to sign in again on your other phones.">
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          onSubmitEditing={submitForm}
        />
      </Group>
    </ModalScreen>
  );
}
