import { type ReactNode, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from '@app/theme/colors';
import { createPaperTheme } from '@app/theme/libraryThemes';
import { ColorsContext } from '@app/theme/useColors';

/** Follows the phone's light or dark setting. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);

  return (
    <ColorsContext value={colors}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorsContext>
  );
}
