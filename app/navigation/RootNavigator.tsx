import { ForgotPasswordScreen } from '@app/features/auth/screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@app/features/auth/screens/ResetPasswordScreen';
import { SignInScreen } from '@app/features/auth/screens/SignInScreen';
import { SignUpScreen } from '@app/features/auth/screens/SignUpScreen';
import { AccountWithoutStoreScreen } from '@app/features/settings/screens/AccountScreen';
import { ChangePasswordScreen } from '@app/features/settings/screens/ChangePasswordScreen';
import { StoreSetupScreen } from '@app/features/stores/screens/StoreSetupScreen';
import { LaunchScreen } from '@app/features/sync/screens/LaunchScreen';
import { StorageFailedScreen } from '@app/features/sync/screens/StorageFailedScreen';
import { useSessionState } from '@app/sync/hooks';
import { WorkspaceProvider } from '@app/sync/WorkspaceProvider';

import { AppStack, Stack } from './AppStack';
import { StoreNavigator } from './StoreNavigator';

export function RootNavigator() {
  const state = useSessionState();
  switch (state.phase) {
    case 'opening':
      return <LaunchScreen />;
    case 'storageFailed':
      return <StorageFailedScreen />;
    case 'signedOut':
      return (
        <AppStack key={state.phase}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </AppStack>
      );
    case 'withoutStore':
      return (
        <AppStack key={state.phase}>
          <Stack.Screen name="StoreSetup" component={StoreSetupScreen} />
          <Stack.Screen name="Account" component={AccountWithoutStoreScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        </AppStack>
      );
    case 'inStore':
      return (
        <WorkspaceProvider workspace={state.workspace}>
          <StoreNavigator />
        </WorkspaceProvider>
      );
  }
}
