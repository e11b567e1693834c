import { useState } from 'react';
import { FlashList } from '@shopify/flash-list';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { GroupCell } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/screen/Screen';
import { formatCount } from '@app/domain/format';
import { useOpenStockList } from '@app/features/stock/useOpenStockList';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocations } from '@app/redux/selectors';
import { useIsOwner } from '@app/sync/hooks';

import { LocationActions } from '../components/LocationActions';
import { NewLocationDialog } from '../components/NewLocationDialog';
import { selectItemCountsByLocationId } from '../selectors';

export function LocationsScreen() {
  const isOwner = useIsOwner();
  const openStockList = useOpenStockList();
  const locations = useAppSelector(selectLocations);
  const itemCounts = useAppSelector(selectItemCountsByLocationId);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedLocation = locations.find(location => location.id === selectedId);
  const showItems = (locationId: string) => openStockList({ locationId: [locationId] });

  return (
    <Screen
      title="Locations"
      backLabel="Settings"
      isScrollable={locations.length === 0}
      footer={<Button label="New location" icon="plus" onPress={() => setIsAdding(true)} />}
    >
      {locations.length === 0 ? (
        <EmptyState
          icon="map-marker-outline"
          title="No locations yet."
          message="Add the showcases, drawers and safes where you keep pieces."
        />
      ) : (
        <FlashList
          data={locations}
          keyExtractor={location => location.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: location, index }) => (
            <GroupCell isFirst={index === 0} isLast={index === locations.length - 1}>
              <Row
                title={location.name}
                leading={<IconTile icon="map-marker-outline" />}
                value={formatCount(itemCounts.get(location.id) ?? 0, 'item')}
                hasChevron
                onPress={() => (isOwner ? setSelectedId(location.id) : showItems(location.id))}
              />
            </GroupCell>
          )}
        />
      )}
      {isAdding && (
        <NewLocationDialog
          onCreated={() => setIsAdding(false)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {selectedLocation && (
        <LocationActions
          location={selectedLocation}
          itemCount={itemCounts.get(selectedLocation.id) ?? 0}
          onShowItems={() => showItems(selectedLocation.id)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
