import type { Item } from '@app/api/generated';
import { ChoiceRow } from '@app/components/ChoiceRow';
import type { IconName } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { Sheet } from '@app/components/overlays/Sheet';
import { useToast } from '@app/components/overlays/ToastProvider';
import { formatInteger, STATUS_LABELS } from '@app/domain/format';
import { createStatusChange, getQuantityForStatus } from '@app/domain/items/adjustments';
import type { ItemStatus } from '@app/domain/items/quantity';
import { useWorkspace } from '@app/sync/hooks';

import { STATUS_TONES } from '../components/ItemRow';

const CHOICES: { status: ItemStatus; icon: IconName; meaning: string }[] = [
  { status: 'in_stock', icon: 'diamond-stone', meaning: 'For sale, and counted in audits' },
  { status: 'sold', icon: 'tag-outline', meaning: 'Gone to a customer' },
  { status: 'missing', icon: 'alert-outline', meaning: 'Should be here, but can’t be found' },
  { status: 'archived', icon: 'archive-outline', meaning: 'Kept on record, and not counted' },
];

function describeQuantityChange(item: Item, status: ItemStatus): string | undefined {
  const quantity = getQuantityForStatus(item, status);
  return quantity === item.quantity
    ? undefined
    : `The quantity goes from ${formatInteger(item.quantity)} to ${quantity}`;
}

export function StatusSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const workspace = useWorkspace();
  const showToast = useToast();

  async function changeStatus(status: ItemStatus): Promise<void> {
    if (status !== item.status) {
      await workspace.queueMutations(createStatusChange(item, status));
      showToast(`Marked as ${STATUS_LABELS[status].toLowerCase()}`);
    }
    onClose();
  }

  return (
    <Sheet title="Status" onClose={onClose}>
      {CHOICES.map(({ status, icon, meaning }) => (
        <ChoiceRow
          key={status}
          role="radio"
          title={STATUS_LABELS[status]}
          detail={describeQuantityChange(item, status) ?? meaning}
          leading={<IconTile icon={icon} tone={STATUS_TONES[status]} />}
          isChecked={status === item.status}
          onPress={() => changeStatus(status)}
        />
      ))}
    </Sheet>
  );
}
