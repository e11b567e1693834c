import { useState } from 'react';
import { z } from 'zod';

import { deleteStore, removeMember } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { Row } from '@app/components/Row';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectMembers, selectStore } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

/** Leaves the store, or deletes it if nobody else is in it. The next pull then erases its data. */
export function LeaveStoreGroup() {
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const store = useAppSelector(selectStore);
  const isOffline = useAppSelector(selectIsOffline);
  const isOnlyMember = useAppSelector(selectMembers).length === 1;
  const [isDeleting, setIsDeleting] = useState(false);

  async function leaveStore(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${store.name}?`,
      message: 'Its data is erased from this phone. You need a new invite code to come back.',
      confirmLabel: 'Leave store',
      isDestructive: true,
    });
    if (isConfirmed) {
      const path = { store_id: store.id, user_id: workspace.user.id };
      await workspace.runOnline(client => removeMember({ client, path }));
    }
  }

  return (
    <Group label={store.name}>
      {isOnlyMember ? (
        <Row
          title="Delete store"
          titleColor="danger"
          isDisabled={isOffline}
          onPress={() => setIsDeleting(true)}
        />
      ) : (
        <Row title="Leave store" titleColor="danger" isDisabled={isOffline} onPress={leaveStore} />
      )}
      {isDeleting && (
        <PromptDialog
          title="Delete this store?"
          message={`Every item, photo and audit is deleted for good. To confirm, type “${store.name}”.`}
          label="Store name"
          inputProps={{ autoCorrect: false }}
          schema={z.string().trim().min(1, 'Enter the store’s name')}
          submitLabel="Delete store"
          isDestructive
          onSubmit={name =>
            workspace.runOnline(client =>
              deleteStore({ client, path: { store_id: store.id }, query: { name } }),
            )
          }
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Group>
  );
}
