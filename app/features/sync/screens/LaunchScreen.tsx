import { StyleSheet, View } from 'react-native';

import { Logo } from '@app/components/Logo';
import { useColors } from '@app/theme/useColors';

/** Continues the native launch screen while the phone's storage is read. */
export function LaunchScreen() {
  return (
    <View style={[styles.screen, { backgroundColor: useColors().background }]}>
      <Logo />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
