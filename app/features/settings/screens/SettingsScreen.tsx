import { useNavigation } from '@react-navigation/native';

import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/screen/Screen';
import { formatCount, formatInteger, joinDetails } from '@app/domain/format';
import { ROLE_LABELS } from '@app/features/stores/roles';
import { selectSyncSummary } from '@app/features/sync/selectors';
import { useAppSelector } from '@app/redux/hooks';
import {
  selectLocations,
  selectMembers,
  selectStore,
  selectWaitingCount,
} from '@app/redux/selectors';
import { useIsOwner, useSession, useWorkspace } from '@app/sync/hooks';
import { ROW_THUMBNAIL_SIZE } from '@app/theme/metrics';

function StoreGroups() {
  const navigation = useNavigation();
  const { user } = useWorkspace();
  const isOwner = useIsOwner();
  const store = useAppSelector(selectStore);
  const memberCount = useAppSelector(selectMembers).length;
  const locationCount = useAppSelector(selectLocations).length;

  return (
    <>
      <Group>
        <Row
          title={store.name}
          titleVariant="bodyStrong"
          detail={joinDetails(user.email, ROLE_LABELS[isOwner ? 'owner' : 'staff'])}
          leading={<IconTile icon="storefront-outline" size={ROW_THUMBNAIL_SIZE} />}
          hasChevron={isOwner}
          onPress={isOwner ? () => navigation.navigate('StoreDetails') : undefined}
        />
      </Group>
      <Group label="Store">
        {isOwner && (
          <Row
            title="Members"
            value={formatInteger(memberCount)}
            leading={<IconTile icon="account-multiple-outline" tone="info" />}
            hasChevron
            onPress={() => navigation.navigate('Members')}
          />
        )}
        <Row
          title="Locations"
          value={formatInteger(locationCount)}
          leading={<IconTile icon="map-marker-outline" />}
          hasChevron
          onPress={() => navigation.navigate('Locations')}
        />
        {isOwner && (
          <Row
            title="Metals, karats and colours"
            leading={<IconTile icon="gold" tone="gold" />}
            hasChevron
            onPress={() => navigation.navigate('PickLists')}
          />
        )}
      </Group>
    </>
  );
}

function SyncRow() {
  const navigation = useNavigation();
  const { label, icon, tone } = useAppSelector(selectSyncSummary);
  return (
    <Row
      title="Sync"
      value={label}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

function DataGroup() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <Group label="Your data">
      <SyncRow />
      {isOwner && (
        <>
          <Row
            title="Import a spreadsheet"
            leading={<IconTile icon="tray-arrow-down" tone="silver" />}
            hasChevron
            onPress={() => navigation.navigate('Import')}
          />
          <Row
            title="Export stock"
            leading={<IconTile icon="tray-arrow-up" tone="silver" />}
            hasChevron
            onPress={() => navigation.navigate('Export')}
          />
        </>
      )}
      <Row
        title="Labels"
        leading={<IconTile icon="printer-outline" tone="silver" />}
        hasChevron
        onPress={() => navigation.navigate('Labels', {})}
      />
    </Group>
  );
}

function AccountGroup() {
  const navigation = useNavigation();
  const session = useSession();
  const { store } = useWorkspace();
  const requestConfirmation = useConfirmation();

  async function signOut(): Promise<void> {
    const waitingCount = selectWaitingCount(store.getState());
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        waitingCount > 0
          ? `${formatCount(waitingCount, 'change has', 'changes have')} not synced yet, and will wait on this phone until you sign in again.`
          : 'The store’s data is erased from this phone, and downloaded again when you sign in.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await session.signOut();
    }
  }

  return (
    <Group>
      <Row title="Account" hasChevron onPress={() => navigation.navigate('Account')} />
      <Row title="Sign out" titleColor="danger" onPress={signOut} />
    </Group>
  );
}

export function SettingsScreen() {
  return (
    <Screen title="Settings" hasLargeTitle>
      <StoreGroups />
      <DataGroup />
      <AccountGroup />
    </Screen>
  );
}
