import type { Correction, CorrectionSelection } from '@app/api/generated';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { formatCount, formatFraction, joinDetails } from '@app/domain/format';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocationName } from '@app/redux/selectors';

import { canChooseLocation, describeCorrection, describeQuantityChange } from '../corrections';
import { CheckButton } from './CheckButton';

const MAX_QUANTITY_CHANGE_COUNT = 5;

interface CorrectionProps {
  correction: Correction;
  selection: CorrectionSelection | undefined;
}

function LocationChange({ correction: { current, proposed }, selection }: CorrectionProps) {
  const destinationName = useAppSelector(state =>
    selection?.locationId
      ? selectLocationName(state, selection.locationId)
      : proposed?.locationName,
  );
  return (
    <Text variant="detail" color="secondaryText">
      {destinationName === current?.locationName ? 'Stays in ' : `${current?.locationName} → `}
      <Text variant="detailMedium" color="accent">
        {destinationName}
      </Text>
    </Text>
  );
}

function QuantityHistory({ correction, selection }: CorrectionProps) {
  const { countedQty, expectedQty, quantityChanges } = correction;
  const omittedCount = quantityChanges.length - MAX_QUANTITY_CHANGE_COUNT;
  const history = [
    `Counted ${formatFraction(countedQty, expectedQty)}`,
    ...(omittedCount > 0 ? [formatCount(omittedCount, 'earlier change')] : []),
    ...quantityChanges.slice(-MAX_QUANTITY_CHANGE_COUNT).map(describeQuantityChange),
  ];
  return (
    <>
      <Text variant="detail" color="secondaryText">
        {history.join('\n')}
      </Text>
      <Text variant="detailMedium" color="accent">
        {selection ? 'Change quantity' : 'Enter quantity'}
      </Text>
    </>
  );
}

interface CorrectionRowProps extends CorrectionProps {
  onPress: () => void;
  onToggle: () => void;
}

export function CorrectionRow({ correction, selection, onPress, onToggle }: CorrectionRowProps) {
  const { mode, productCode } = correction;
  const isSelectable = mode === 'optional' || mode === 'needs_quantity';
  const verb = correction.kind === 'misplaced' ? 'Move' : 'Correct';
  return (
    <Row
      title={correction.name}
      titleVariant="bodyStrong"
      detail={joinDetails(productCode, describeCorrection(correction, selection))}
      leading={<ItemThumbnail item={{ ...correction, id: correction.itemId }} />}
      onPress={isSelectable ? onPress : undefined}
      action={
        isSelectable && (
          <CheckButton
            label={`${verb} ${productCode}`}
            isChecked={selection !== undefined}
            onPress={onToggle}
          />
        )
      }
    >
      {canChooseLocation(correction) && (
        <LocationChange correction={correction} selection={selection} />
      )}
      {mode === 'needs_quantity' && (
        <QuantityHistory correction={correction} selection={selection} />
      )}
    </Row>
  );
}
