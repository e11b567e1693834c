import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PickerField } from '@app/components/form/PickerField';
import { TextField } from '@app/components/form/TextField';
import { Group } from '@app/components/Group';
import { NewLocationDialog } from '@app/features/locations/components/NewLocationDialog';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocations } from '@app/redux/selectors';

import { ReasonField, StatusAtZeroGroup } from '../components/AdjustmentFields';
import { useItemFormContext } from './useItemFormContext';

function LocationField() {
  const { control, setText } = useItemFormContext();
  const locations = useAppSelector(selectLocations);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <PickerField
        control={control}
        name="locationId"
        label="Location"
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        action={{ label: 'New location…', onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && (
        <NewLocationDialog
          onCreated={locationId => setText('locationId', locationId)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

/** `initialQuantity` is undefined for a new item, whose quantity needs no reason. */
export function StockSection({ initialQuantity }: { initialQuantity?: number }) {
  const { control } = useItemFormContext();
  const quantity = Number(useWatch({ control, name: 'quantity' }));
  return (
    <>
      <Group label="In the store">
        <LocationField />
        <TextField
          control={control}
          name="quantity"
          label="Quantity"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
        {initialQuantity !== undefined && quantity !== initialQuantity && (
          <ReasonField initialQuantity={initialQuantity} />
        )}
      </Group>
      <StatusAtZeroGroup initialQuantity={initialQuantity} />
      <Group>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Supplier, engraving, repairs"
          multiline
          scrollEnabled={false}
          style={styles.notes}
        />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 66, paddingTop: 2, textAlignVertical: 'top' },
});
