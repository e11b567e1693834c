import { useState } from 'react';

import type { Item } from '@app/api/generated';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { Sheet } from '@app/components/overlays/Sheet';
import { useToast } from '@app/components/overlays/ToastProvider';
import { Row } from '@app/components/Row';
import { createItemUpdate } from '@app/domain/mutations';
import { NewLocationDialog } from '@app/features/locations/components/NewLocationDialog';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationName, selectLocations } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

export function MoveLocationSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const workspace = useWorkspace();
  const showToast = useToast();
  const locations = useAppSelector(selectLocations);
  const [isAddingLocation, setIsAddingLocation] = useState(false);

  async function moveItem(locationId: string): Promise<void> {
    if (locationId !== item.locationId) {
      await workspace.queueMutations([createItemUpdate(item, { locationId })]);
      showToast(`Moved to ${selectLocationName(workspace.store.getState(), locationId)}`);
    }
    onClose();
  }

  if (isAddingLocation) {
    return <NewLocationDialog onCreated={moveItem} onClose={onClose} />;
  }
  return (
    <Sheet title="Move to" onClose={onClose}>
      {locations.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          role="radio"
          title={name}
          isChecked={id === item.locationId}
          onPress={() => moveItem(id)}
        />
      ))}
      <Row title="New location…" titleColor="accent" onPress={() => setIsAddingLocation(true)} />
    </Sheet>
  );
}
