import type { Location } from '@app/api/generated';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { Sheet } from '@app/components/overlays/Sheet';

interface CountedLocationSheetProps {
  locations: Location[];
  selectedId: string | null;
  onSelect: (locationId: string | null) => void;
  onClose: () => void;
}

export function CountedLocationSheet(props: CountedLocationSheetProps) {
  const { locations, selectedId, onSelect, onClose } = props;

  function selectLocation(locationId: string | null): void {
    onSelect(locationId);
    onClose();
  }

  return (
    <Sheet title="Where are you counting?" onClose={onClose}>
      <ChoiceRow
        role="radio"
        title="Any location"
        detail="Choose one below to spot misplaced pieces"
        isChecked={selectedId === null}
        onPress={() => selectLocation(null)}
      />
      {locations.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          role="radio"
          title={name}
          isChecked={id === selectedId}
          onPress={() => selectLocation(id)}
        />
      ))}
    </Sheet>
  );
}
