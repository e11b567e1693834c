import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Text } from '../Text';

interface ScreenFooterProps {
  note?: string;
  bottomInset: number;
  buttons: ReactNode;
}

export function ScreenFooter({ note, bottomInset, buttons }: ScreenFooterProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.separator,
          paddingBottom: Math.max(bottomInset, 12),
        },
      ]}
    >
      {note ? (
        <Text variant="detail" color="secondaryText" isCentered>
          {note}
        </Text>
      ) : null}
      <View style={styles.buttons}>
        {Children.map(buttons, button => button && <View style={styles.button}>{button}</View>)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    gap: 8,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  button: { flex: 1 },
});
