import { ScreenBannerContext } from '@app/components/screen/Screen';
import { ActivityScreen } from '@app/features/activity/screens/ActivityScreen';
import { ApplyCorrectionsScreen } from '@app/features/audits/screens/ApplyCorrectionsScreen';
import { AuditLinesScreen } from '@app/features/audits/screens/AuditLinesScreen';
import { AuditReportScreen } from '@app/features/audits/screens/AuditReportScreen';
import { AuditSessionScreen } from '@app/features/audits/screens/AuditSessionScreen';
import { NewAuditScreen } from '@app/features/audits/screens/NewAuditScreen';
import { AdjustQuantityScreen } from '@app/features/items/screens/AdjustQuantityScreen';
import { ItemDetailScreen } from '@app/features/items/screens/ItemDetailScreen';
import { ItemFormScreen } from '@app/features/items/screens/ItemFormScreen';
import { ItemPhotoScreen } from '@app/features/items/screens/ItemPhotoScreen';
import { LabelsScreen } from '@app/features/labels/screens/LabelsScreen';
import { LocationsScreen } from '@app/features/locations/screens/LocationsScreen';
import { AttachTagScreen } from '@app/features/scan/screens/AttachTagScreen';
import { AuditScanScreen } from '@app/features/scan/screens/AuditScanScreen';
import { MoveByScanScreen } from '@app/features/scan/screens/MoveByScanScreen';
import { AccountScreen } from '@app/features/settings/screens/AccountScreen';
import { ChangePasswordScreen } from '@app/features/settings/screens/ChangePasswordScreen';
import { ExportScreen } from '@app/features/spreadsheets/screens/ExportScreen';
import { ImportScreen } from '@app/features/spreadsheets/screens/ImportScreen';
import { MembersScreen } from '@app/features/stores/screens/MembersScreen';
import { PickListsScreen } from '@app/features/stores/screens/PickListsScreen';
import { StoreDetailsScreen } from '@app/features/stores/screens/StoreDetailsScreen';
import { SummaryScreen } from '@app/features/summary/screens/SummaryScreen';
import { SyncBanner } from '@app/features/sync/components/SyncBanner';
import { FirstDownloadScreen } from '@app/features/sync/screens/FirstDownloadScreen';
import { SyncScreen } from '@app/features/sync/screens/SyncScreen';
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
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="AuditSession" component={AuditSessionScreen} />
        <Stack.Screen name="AuditReport" component={AuditReportScreen} />
        <Stack.Screen name="AuditLines" component={AuditLinesScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="Locations" component={LocationsScreen} />
        <Stack.Screen name="PickLists" component={PickListsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />

        <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
          <Stack.Screen name="ItemForm" component={ItemFormScreen} />
          <Stack.Screen name="AdjustQuantity" component={AdjustQuantityScreen} />
          <Stack.Screen name="ItemPhoto" component={ItemPhotoScreen} />
          <Stack.Screen name="NewAudit" component={NewAuditScreen} />
          <Stack.Screen name="ApplyCorrections" component={ApplyCorrectionsScreen} />
          <Stack.Screen name="AttachTag" component={AttachTagScreen} />
          <Stack.Screen name="AuditScan" component={AuditScanScreen} />
          <Stack.Screen name="MoveByScan" component={MoveByScanScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Labels" component={LabelsScreen} />
          <Stack.Screen name="StoreDetails" component={StoreDetailsScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        </Stack.Group>
      </AppStack>
    </ScreenBannerContext>
  );
}
