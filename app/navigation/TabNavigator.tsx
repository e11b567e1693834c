import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '@app/components/Icon';
import { AuditsScreen } from '@app/features/audits/screens/AuditsScreen';
import { ScanScreen } from '@app/features/scan/screens/ScanScreen';
import { SettingsScreen } from '@app/features/settings/screens/SettingsScreen';
import { StockScreen } from '@app/features/stock/screens/StockScreen';
import { useAppSelector } from '@app/redux/hooks';
import { selectRejectedCount } from '@app/redux/selectors';
import { useColors } from '@app/theme/useColors';

import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabIcon(name: IconName): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ focused }) => (
    <Icon name={name} size={26} color={focused ? 'accent' : 'secondaryText'} />
  );
}

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const rejectedCount = useAppSelector(selectRejectedCount);

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 15 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: { color: colors.surface },
      })}
    >
      <Tab.Screen
        name="Stock"
        component={StockScreen}
        options={{ tabBarIcon: createTabIcon('diamond-stone') }}
      />
      <Tab.Screen
        name="Scan"
        component={ScanScreen}
        options={{ tabBarIcon: createTabIcon('barcode-scan') }}
      />
      <Tab.Screen
        name="Audits"
        component={AuditsScreen}
        options={{ tabBarIcon: createTabIcon('clipboard-check-outline') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{
          tabBarIcon: createTabIcon('cog-outline'),
          tabBarBadge: rejectedCount > 0 ? '!' : undefined,
        }}
      />
    </Tab.Navigator>
  );
}
