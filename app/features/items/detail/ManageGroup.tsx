import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Item } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { useToast } from '@app/components/overlays/ToastProvider';
import { Row } from '@app/components/Row';
import { useIsOwner, useWorkspace } from '@app/sync/hooks';

import { StatusSheet } from './StatusSheet';

function DeleteRow({ item }: { item: Item }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function deleteItem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${item.productCode}?`,
      message: 'This can’t be undone. Past audits keep their record of it.',
      confirmLabel: 'Delete item',
      isDestructive: true,
    });
    if (isConfirmed) {
      // The item leaves the local state at once, so the screen does not wait for the write.
      navigation.goBack();
      await workspace.queueMutations([{ type: 'deleteItem', itemId: item.id }]);
      showToast(`${item.productCode} deleted`);
    }
  }

  return (
    <Row
      title="Delete"
      titleColor="danger"
      leading={<IconTile icon="trash-can-outline" tone="danger" />}
      onPress={deleteItem}
    />
  );
}

export function ManageGroup({ item }: { item: Item }) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Group>
      <Row
        title="Change status"
        leading={<IconTile icon="tag-outline" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Row
        title="Duplicate"
        leading={<IconTile icon="content-copy" />}
        onPress={() => navigation.navigate('ItemForm', { mode: 'duplicate', itemId: item.id })}
      />
      {isOwner && <DeleteRow item={item} />}
      {isSheetOpen && <StatusSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </Group>
  );
}
