import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@app/components/ErrorBoundary';
import { ToastProvider } from '@app/components/overlays/ToastProvider';
import { ThemeProvider } from '@app/components/ThemeProvider';
import { DeviceContext } from '@app/device/DeviceContext';
import type { Device } from '@app/device/types';
import { RootNavigator } from '@app/navigation/RootNavigator';
import { SessionContext } from '@app/sync/hooks';
import { Session } from '@app/sync/Session';

interface AppProps {
  device: Device;
  /** The server's address until the user changes it. May be empty. */
  defaultServerUrl: string;
}

export function App({ device, defaultServerUrl }: AppProps) {
  const [session] = useState(() => new Session(device, defaultServerUrl));

  useEffect(() => {
    session.restoreSession();
    return () => session.stopSession();
  }, [session]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider>
          <DeviceContext value={device}>
            <SessionContext value={session}>
              <ToastProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </ToastProvider>
            </SessionContext>
          </DeviceContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
