import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { logIn } from '@app/api/generated';
import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/screen/Screen';
import { Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import { currentPasswordSchema, emailSchema } from '@app/domain/accounts';
import { useSession, useSessionState } from '@app/sync/hooks';

import { BrandHeading } from '../components/BrandHeading';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { ServerAddressDialog } from '../components/ServerAddressDialog';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

function SignInForm() {
  const navigation = useNavigation();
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
    <>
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
        <Button
          label="Forgot password?"
          variant="plain"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </ButtonStack>
      <View style={styles.signUpPrompt}>
        <Text color="secondaryText">New here?</Text>
        <TextButton
          label="Create an account"
          isEmphasized
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </>
  );
}

export function SignInScreen() {
  const { serverUrl } = useSession();
  const state = useSessionState();
  const [isEditingServer, setIsEditingServer] = useState(false);
  const editServer = () => setIsEditingServer(true);

  return (
    <Screen
      actions={
        serverUrl !== '' && (
          <IconButton
            icon="server-network-outline"
            label="Change server"
            color="secondaryText"
            onPress={editServer}
          />
        )
      }
    >
      <BrandHeading title="Vitrine" message="Every piece, accounted for." />
      {state.phase === 'signedOut' && state.wasTokenRefused && (
        <Banner
          icon="lock-outline"
          tone="info"
          message="Please sign in again. Changes that were waiting to sync are safe."
        />
      )}
      {serverUrl ? (
        <SignInForm />
      ) : (
        <ButtonStack>
          <Button label="Connect to your server" onPress={editServer} />
        </ButtonStack>
      )}
      {isEditingServer && <ServerAddressDialog onClose={() => setIsEditingServer(false)} />}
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
