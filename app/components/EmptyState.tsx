import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@app/domain/errors';
import type { Tone } from '@app/theme/colors';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';
import type { PressHandler } from './usePressAction';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: PressHandler;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={title}
      message={getErrorMessage(error)}
    >
      <Button label="Try again" variant="soft" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState({ message }: { message: string }) {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
      <Text color="secondaryText" isCentered style={styles.title}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 40,
    paddingVertical: 32,
    gap: 8,
  },
  title: { marginTop: 12 },
  actions: { alignSelf: 'stretch', marginTop: 16, gap: 8 },
});
