import { type ReactNode, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { useToast } from '@app/components/overlays/ToastProvider';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/screen/Screen';
import { currentPasswordSchema } from '@app/domain/accounts';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline } from '@app/redux/selectors';
import { useSession } from '@app/sync/hooks';
import { ROW_THUMBNAIL_SIZE } from '@app/theme/metrics';

import { LeaveStoreGroup } from '../components/LeaveStoreGroup';

interface AccountContentProps {
  isOffline?: boolean;
  storeGroup?: ReactNode;
}

function AccountContent({ isOffline, storeGroup }: AccountContentProps) {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(password: string): Promise<void> {
    await session.deleteAccount(password);
    showToast('Your account has been deleted');
  }

  return (
    <>
      <Group footer={isOffline ? 'Changing your account needs a connection.' : undefined}>
        <Row
          title={session.getUser()?.email ?? ''}
          titleVariant="bodyStrong"
          detail={session.serverUrl}
          leading={<IconTile icon="account-outline" tone="info" size={ROW_THUMBNAIL_SIZE} />}
        />
        <Row
          title="Change password"
          hasChevron
          isDisabled={isOffline}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Group>
      {storeGroup}
      <Group footer="A store’s history keeps your e-mail address beside the changes that you made.">
        <Row
          title="Delete account"
          titleColor="danger"
          isDisabled={isOffline}
          onPress={() => setIsDeleting(true)}
        />
      </Group>
      {isDeleting && (
        <PromptDialog
          title="Delete your account?"
          message="This can’t be undone. Enter your password to confirm."
          label="Password"
          inputProps={{
            secureTextEntry: true,
            autoCapitalize: 'none',
            autoComplete: 'current-password',
          }}
          schema={currentPasswordSchema}
          submitLabel="Delete account"
          isDestructive
          onSubmit={confirmDeletion}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

export function AccountScreen() {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <Screen title="Account" backLabel="Settings">
      <AccountContent isOffline={isOffline} storeGroup={<LeaveStoreGroup />} />
    </Screen>
  );
}

export function AccountWithoutStoreScreen() {
  return (
    <Screen title="Account" backLabel="Back">
      <AccountContent />
    </Screen>
  );
}
