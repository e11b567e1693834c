import { useState } from 'react';

import { ChoiceRow } from '@app/components/ChoiceRow';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocations } from '@app/redux/selectors';

import { NewLocationDialog } from './NewLocationDialog';

interface DestinationRowsProps {
  selectedId?: string;
  onSelect: (locationId: string) => unknown;
}

/** A row for each location, and one that adds a location. */
export function DestinationRows({ selectedId, onSelect }: DestinationRowsProps) {
  const locations = useAppSelector(selectLocations);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      {locations.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          role="radio"
          title={name}
          leading={<IconTile icon="map-marker-outline" tone="silver" />}
          isChecked={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      <Row
        title="New location"
        titleColor="accent"
        leading={<IconTile icon="plus" />}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <NewLocationDialog onCreated={onSelect} onClose={() => setIsAdding(false)} />}
    </>
  );
}
