import { memo } from 'react';

import { Badge } from '@app/components/Badge';
import { IconButton } from '@app/components/IconButton';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { formatInteger, joinDetails, STATUS_LABELS } from '@app/domain/format';
import type { TrayEntry } from '@app/domain/scanning/trayMoves';
import { STATUS_TONES } from '@app/features/items/components/ItemRow';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem, selectLocationName } from '@app/redux/selectors';

const THUMBNAIL_SIZE = 40;

interface TrayEntryRowProps {
  entry: TrayEntry;
  destinationId: string | null;
  onRemove: (entry: TrayEntry) => void;
}

// Memoised, because each scan shifts the index of every row.
export const TrayEntryRow = memo(function TrayEntryRow({
  entry,
  destinationId,
  onRemove,
}: TrayEntryRowProps) {
  const item = useAppSelector(state => (entry.itemId ? selectItem(state, entry.itemId) : null));
  const locationName = useAppSelector(state => item && selectLocationName(state, item.locationId));
  const removeButton = (
    <IconButton
      icon="close"
      label={`Remove ${item?.name ?? entry.tag}`}
      color="secondaryText"
      onPress={() => onRemove(entry)}
    />
  );

  if (!item) {
    return (
      <Row
        title={entry.tag}
        titleVariant="bodyMedium"
        detail="Tag not registered"
        leading={<IconTile icon="tag-off-outline" tone="warning" size={THUMBNAIL_SIZE} />}
        action={removeButton}
      />
    );
  }

  const isMoved = item.locationId !== destinationId;
  const origin = item.quantity > 1 ? `All ${formatInteger(item.quantity)} from` : 'From';
  return (
    <Row
      title={item.name}
      titleVariant="bodyMedium"
      titleColor={isMoved ? 'text' : 'secondaryText'}
      detail={joinDetails(`${isMoved ? origin : 'Already in'} ${locationName}`, item.productCode)}
      leading={
        isMoved ? (
          <ItemThumbnail item={item} size={THUMBNAIL_SIZE} />
        ) : (
          <IconTile icon="check-all" tone="silver" size={THUMBNAIL_SIZE} />
        )
      }
      trailing={
        item.status !== 'in_stock' && (
          <Badge label={STATUS_LABELS[item.status]} tone={STATUS_TONES[item.status]} />
        )
      }
      action={removeButton}
    />
  );
});
