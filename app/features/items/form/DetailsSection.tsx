import { StyleSheet } from 'react-native';

import { TextField } from '@app/components/form/TextField';
import { Group } from '@app/components/Group';
import { Text } from '@app/components/Text';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote } from '@app/redux/selectors';

import { CODE_INPUT_PROPS, useItemFormContext } from './useItemFormContext';

export function DetailsSection() {
  const { control, getNextKeyProps } = useItemFormContext();
  const currencyNote = useAppSelector(selectCurrencyNote);
  return (
    <Group label="Details" note="Optional">
      <TextField
        control={control}
        name="stoneDetails"
        label="Stone details"
        placeholder="Type, carats, cut"
        {...getNextKeyProps('size')}
      />
      <TextField
        control={control}
        name="size"
        label="Size"
        placeholder="Ring size or length"
        autoCorrect={false}
        {...getNextKeyProps('price')}
      />
      <TextField
        control={control}
        name="price"
        label="Price"
        placeholder="For one piece"
        inputMode="decimal"
        accessory={
          <Text color="secondaryText" numberOfLines={1} style={styles.currencyNote}>
            {currencyNote}
          </Text>
        }
        {...getNextKeyProps('certificateNo')}
      />
      <TextField
        control={control}
        name="certificateNo"
        label="Certificate no."
        placeholder="Hallmark ID or certificate"
        {...CODE_INPUT_PROPS}
        {...getNextKeyProps('quantity')}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  currencyNote: { maxWidth: '35%' },
});
