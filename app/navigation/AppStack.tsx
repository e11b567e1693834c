import { type ReactNode, useMemo } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayHost } from '@app/components/overlays/OverlayHost';
import { createNavigationTheme } from '@app/theme/libraryThemes';
import { useColors } from '@app/theme/useColors';

import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** A themed stack of `Stack.Screen`s, which draw their own headers. */
export function AppStack({ children }: { children: ReactNode }) {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={screen => <OverlayHost>{screen.children}</OverlayHost>}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
