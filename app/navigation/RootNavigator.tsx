import { SignInScreen } from '@app/features/auth/screens/SignInScreen';
import { SignUpScreen } from '@app/features/auth/screens/SignUpScreen';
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
        </AppStack>
      );
    case 'withoutStore':
      return (
        <AppStack key={state.phase}>
          <Stack.Screen name="StoreSetup" component={StoreSetupScreen} />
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
