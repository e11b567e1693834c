import { StyleSheet } from 'react-native';

import { renewInviteCode } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { useDevice } from '@app/device/DeviceContext';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectStore } from '@app/redux/selectors';
import { useSession, useWorkspace } from '@app/sync/hooks';

export function InviteCodeGroup() {
  const { sharing } = useDevice();
  const { serverUrl } = useSession();
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const store = useAppSelector(selectStore);
  const isOffline = useAppSelector(selectIsOffline);

  function shareCode(): Promise<void> {
    return sharing.shareText(
      `Join ${store.name} in the Vitrine app with the invite code ${store.inviteCode}.\nServer address: ${serverUrl}`,
    );
  }

  async function renewCode(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Renew the invite code?',
      message: `${store.inviteCode} will stop working. Members keep their access.`,
      confirmLabel: 'Renew code',
    });
    if (isConfirmed) {
      await workspace.runOnline(client =>
        renewInviteCode({ client, path: { store_id: store.id } }),
      );
    }
  }

  return (
    <Group label="Invite code" footer="Anyone with this code can join as staff and see your stock.">
      <Text selectable variant="largeNumber" isCentered style={styles.code}>
        {store.inviteCode}
      </Text>
      <Row title="Share code" leading={<IconTile icon="export-variant" />} onPress={shareCode} />
      <Row
        title="Renew code"
        leading={<IconTile icon="refresh" tone="silver" />}
        isDisabled={isOffline}
        onPress={renewCode}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6, paddingVertical: 20 },
});
