/** Themes React Native Paper and React Navigation from our tokens. */
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme as NavigationTheme } from '@react-navigation/native';

import { type Colors, DARK_COLORS } from './colors';
import { FONTS } from './typography';

export function createPaperTheme(colors: Colors): MD3Theme {
  const baseTheme = colors === DARK_COLORS ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accent,
      onPrimaryContainer: colors.onAccent,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      outline: colors.separator,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors): NavigationTheme {
  return {
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
    },
  };
}
