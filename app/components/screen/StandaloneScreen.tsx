import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useColors } from '@app/theme/useColors';

import { Toast } from '../overlays/ToastProvider';
import { ScreenScrollView } from './ScreenScrollView';

/** The scaffold of a screen that is shown outside any navigator. */
export function StandaloneScreen({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: useColors().background }]}>
      <ScreenScrollView>
        {children}
        <Toast />
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
