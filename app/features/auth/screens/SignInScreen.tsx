import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { logIn } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { Screen } from '@app/components/screen/Screen';
import { Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import { currentPasswordSchema, emailSchema } from '@app/domain/accounts';
import type { ScreenProps } from '@app/navigation/routes';
import { useSession } from '@app/sync/hooks';

import { BrandHeading } from '../components/BrandHeading';
import { EmailField, PasswordField } from '../components/CredentialFields';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { isSubmitting, submitForm } = useFormSubmission(form, async body => {
    const { data } = await logIn({ client: session.getClient(), body });
    await session.signIn(data);
  });

  return (
    <Screen>
      <BrandHeading title="Vitrine" message="Every piece, accounted for." />
      <FormErrorBanner control={form.control} />
      <Group>
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
      </Group>
      <ButtonStack>
        <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
      </ButtonStack>
      <View style={styles.signUpPrompt}>
        <Text color="secondaryText">New here?</Text>
        <TextButton
          label="Create an account"
          isEmphasized
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signUpPrompt: {
    marginTop: 'auto',
    marginBottom: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
