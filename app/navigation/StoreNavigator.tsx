import { ScreenBannerContext } from '@app/components/screen/Screen';
import { SyncBanner } from '@app/features/sync/components/SyncBanner';
import { FirstDownloadScreen } from '@app/features/sync/screens/FirstDownloadScreen';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsDownloaded } from '@app/redux/selectors';

import { AppStack, Stack } from './AppStack';
import { TabNavigator } from './TabNavigator';

const BANNER = <SyncBanner />;

export function StoreNavigator() {
  if (!useAppSelector(selectIsDownloaded)) {
    return <FirstDownloadScreen />;
  }
  return (
    <ScreenBannerContext value={BANNER}>
      <AppStack>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>{null}</Stack.Group>
      </AppStack>
    </ScreenBannerContext>
  );
}
