import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { Text } from '../Text';
import { FadeInView } from './transitions';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  return (
    <Portal>
      <FadeInView>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <View style={styles.container}>
            <PaperDialog visible onDismiss={onDismiss} style={styles.dialog}>
              <View role="dialog" aria-label={title} style={styles.content}>
                <Text role="heading" variant="heading" isCentered>
                  {title}
                </Text>
                {message ? (
                  <Text color="secondaryText" isCentered>
                    {message}
                  </Text>
                ) : null}
                <View style={styles.actions}>{children}</View>
              </View>
            </PaperDialog>
          </View>
        </KeyboardAvoidingView>
      </FadeInView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  dialog: { borderRadius: 20 },
  content: { paddingHorizontal: 20, paddingBottom: 12, gap: 8 },
  actions: { marginTop: 12, gap: 6 },
});
