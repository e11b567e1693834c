import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { createLocationNameSchema, deriveLocationId } from '@app/domain/locations';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocations } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

interface NewLocationDialogProps {
  onCreated: (locationId: string) => unknown;
  onClose: () => void;
}

/** Asks for a name and queues the location, so it works offline. Open for as long as it is mounted. */
export function NewLocationDialog({ onCreated, onClose }: NewLocationDialogProps) {
  const workspace = useWorkspace();
  const locations = useAppSelector(selectLocations);

  async function createLocation(name: string): Promise<void> {
    const locationId = deriveLocationId(workspace.storeId, name, locations);
    await workspace.queueMutations([{ type: 'createLocation', locationId, name }]);
    await onCreated(locationId);
  }

  return (
    <PromptDialog
      title="New location"
      message="A showcase, tray, drawer or safe."
      label="Location name"
      inputProps={{ autoCapitalize: 'words' }}
      schema={createLocationNameSchema(locations)}
      submitLabel="Add location"
      onSubmit={createLocation}
      onClose={onClose}
    />
  );
}
