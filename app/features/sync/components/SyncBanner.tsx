import { useContext } from 'react';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@app/components/Banner';
import { formatCount, formatInteger } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectRejectedCount, selectWaitingCount } from '@app/redux/selectors';

export function SyncBanner() {
  const navigation = useNavigation();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const hasStorageFailed = useAppSelector(state => state.syncStatus.hasStorageFailed);
  const isOffline = useAppSelector(selectIsOffline);
  const waitingCount = useAppSelector(state => (isOffline ? selectWaitingCount(state) : 0));
  const rejectedCount = useAppSelector(selectRejectedCount);

  return (
    <>
      {hasStorageFailed && (
        <Banner
          icon="database-alert-outline"
          tone="danger"
          message="This phone can’t save changes. Free some space."
        />
      )}
      {isOffline && (
        <Banner
          icon="cloud-off-outline"
          tone="warning"
          message="Offline — changes will sync"
          note={waitingCount > 0 ? `${formatInteger(waitingCount)} waiting` : undefined}
        />
      )}
      {isTabScreen && rejectedCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={`${formatCount(rejectedCount, 'change was', 'changes were')} refused`}
          note="Review"
          onPress={() => navigation.navigate('Sync')}
        />
      )}
    </>
  );
}
