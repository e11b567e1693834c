import { useState } from 'react';

import { deleteLocation, type Location, updateLocation } from '@app/api/generated';
import { IconTile } from '@app/components/IconTile';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { Sheet } from '@app/components/overlays/Sheet';
import { Row } from '@app/components/Row';
import { formatCount } from '@app/domain/format';
import { createLocationNameSchema } from '@app/domain/locations';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectLocations } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

interface LocationActionsProps {
  location: Location;
  itemCount: number;
  onShowItems: () => void;
  onClose: () => void;
}

/** The owner's menu for one location, and the dialogs that it leads to. */
export function LocationActions({
  location,
  itemCount,
  onShowItems,
  onClose,
}: LocationActionsProps) {
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const locations = useAppSelector(selectLocations);
  const isOffline = useAppSelector(selectIsOffline);
  const [isRenaming, setIsRenaming] = useState(false);
  const path = { store_id: location.storeId, location_id: location.id };

  async function confirmAndDelete(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: `Delete ${location.name}?`,
      confirmLabel: 'Delete location',
      isDestructive: true,
    });
    if (isConfirmed) {
      await workspace.runOnline(client => deleteLocation({ client, path }));
    }
  }

  if (isRenaming) {
    return (
      <PromptDialog
        title="Rename location"
        label="Location name"
        initialText={location.name}
        schema={createLocationNameSchema(locations.filter(other => other.id !== location.id))}
        submitLabel="Rename"
        onSubmit={name =>
          workspace.runOnline(client => updateLocation({ client, path, body: { name } }))
        }
        onClose={onClose}
      />
    );
  }

  const offlineReason = isOffline ? 'Needs a connection' : undefined;
  return (
    <Sheet title={location.name} onClose={onClose}>
      {itemCount > 0 && (
        <Row title="Show items" leading={<IconTile icon="diamond-stone" />} onPress={onShowItems} />
      )}
      <Row
        title="Rename"
        detail={offlineReason}
        leading={<IconTile icon="pencil-outline" />}
        isDisabled={isOffline}
        onPress={() => setIsRenaming(true)}
      />
      <Row
        title="Delete"
        titleColor="danger"
        detail={
          itemCount > 0
            ? `Move its ${formatCount(itemCount, 'item')} elsewhere first`
            : offlineReason
        }
        leading={<IconTile icon="trash-can-outline" tone="danger" />}
        isDisabled={isOffline || itemCount > 0}
        onPress={confirmAndDelete}
      />
    </Sheet>
  );
}
