import type { Item } from '@app/api/generated';
import { Sheet } from '@app/components/overlays/Sheet';
import { useToast } from '@app/components/overlays/ToastProvider';
import { createItemUpdate } from '@app/domain/replica/mutations';
import { DestinationRows } from '@app/features/locations/components/DestinationRows';
import { selectLocationName } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

export function MoveLocationSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const workspace = useWorkspace();
  const showToast = useToast();

  async function moveItem(locationId: string): Promise<void> {
    if (locationId !== item.locationId) {
      await workspace.queueMutations([createItemUpdate(item, { locationId })]);
      showToast(`Moved to ${selectLocationName(workspace.store.getState(), locationId)}`);
    }
    onClose();
  }

  return (
    <Sheet title="Move to" onClose={onClose}>
      <DestinationRows selectedId={item.locationId} onSelect={moveItem} />
    </Sheet>
  );
}
