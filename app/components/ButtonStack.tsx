import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_SPACING, SCREEN_MARGIN } from '@app/theme/metrics';

/** Full-width buttons in a screen's content, aligned with its groups. */
export function ButtonStack({ children }: { children: ReactNode }) {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { marginHorizontal: SCREEN_MARGIN, marginBottom: GROUP_SPACING, gap: 8 },
});
