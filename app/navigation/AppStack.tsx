import { type ReactNode, useMemo } from 'react';
import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayHost } from '@app/components/overlays/OverlayHost';
import { createNavigationTheme } from '@app/theme/libraryThemes';
import { useColors } from '@app/theme/useColors';

import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** iOS would show a screen above the item form as a page sheet, which the safe area does not fit. */
function getPresentation(
  { routes }: NavigationState,
  routeKey: string,
): 'fullScreenModal' | 'card' {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  const isAboveForm = routes.some(({ name }, index) => name === 'ItemForm' && index < routeIndex);
  return isAboveForm ? 'fullScreenModal' : 'card';
}

/** A themed stack of `Stack.Screen`s, which draw their own headers. */
export function AppStack({ children }: { children: ReactNode }) {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={({ navigation, route }) => ({
          headerShown: false,
          presentation: getPresentation(navigation.getState(), route.key),
        })}
        screenLayout={screen => <OverlayHost>{screen.children}</OverlayHost>}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
