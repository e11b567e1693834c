import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { GROUP_RADIUS, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Text } from '../Text';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 70;

const ShowToastContext = createContext<(message: string) => void>(() => undefined);
const ToastMessageContext = createContext<string | undefined>(undefined);

/** Holds the message above the navigator, so that it outlasts the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const durationMs = Math.max(
        MIN_DURATION_MS,
        toast.message.length * DURATION_PER_CHARACTER_MS,
      );
      const timer = setTimeout(() => setToast(null), durationMs);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastMessageContext value={toast?.message}>{children}</ToastMessageContext>
    </ShowToastContext>
  );
}

export function useToast(): (message: string) => void {
  return useContext(ShowToastContext);
}

/** Draws the current message at the bottom of its parent. */
export function Toast() {
  const message = useContext(ToastMessageContext);
  const backgroundColor = useColors().text;
  if (!message) {
    return null;
  }
  return (
    <View style={styles.container}>
      <View style={[styles.toast, { backgroundColor }]}>
        <Text variant="control" color="background" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { borderRadius: GROUP_RADIUS, paddingHorizontal: 16, paddingVertical: 12 },
});
