import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import type { PickList } from '@app/api/generated';
import { PickerField } from '@app/components/form/PickerField';
import { TextField } from '@app/components/form/TextField';
import { Group } from '@app/components/Group';
import { Text } from '@app/components/Text';
import { isGold } from '@app/domain/items/metals';
import { useAppSelector } from '@app/redux/hooks';
import { selectPickListValues } from '@app/redux/selectors';

import { useItemFormContext, useRevalidation } from './useItemFormContext';

const GRAM_UNIT = <Text color="secondaryText">g</Text>;

interface PickListFieldProps {
  name: 'metalType' | 'karat' | 'colour';
  kind: PickList['kind'];
  label: string;
  placeholder?: string;
  unit?: string;
}

function PickListField({ name, kind, unit = '', ...fieldProps }: PickListFieldProps) {
  const { control, formState } = useItemFormContext();
  const listedValues = useAppSelector(state => selectPickListValues(state, kind));
  const selectedValue = useWatch({ control, name });
  // The item keeps a value that has been removed from the pick list.
  const values = new Set([...listedValues, formState.defaultValues?.[name], selectedValue]);
  const options = [...values].flatMap(value => (value ? { value, label: `${value}${unit}` } : []));
  return <PickerField control={control} name={name} options={options} {...fieldProps} />;
}

export function MetalSection() {
  const { control, setValue, clearErrors, getNextKeyProps } = useItemFormContext();
  const hasKarat = isGold(useWatch({ control, name: 'metalType' }));
  useRevalidation('netWeightG', 'grossWeightG');

  useEffect(() => {
    if (!hasKarat) {
      setValue('karat', '');
      clearErrors('karat');
    }
  }, [hasKarat, setValue, clearErrors]);

  return (
    <Group label="Metal" footer="Weights are for one piece, or one pair on one tag.">
      <PickListField name="metalType" kind="metal" label="Metal type" />
      {hasKarat && <PickListField name="karat" kind="karat" label="Karat" unit="K" />}
      <PickListField name="colour" kind="colour" label="Colour" placeholder="None" />
      <TextField
        control={control}
        name="grossWeightG"
        label="Gross weight"
        placeholder="With stones"
        inputMode="decimal"
        accessory={GRAM_UNIT}
        {...getNextKeyProps('netWeightG')}
      />
      <TextField
        control={control}
        name="netWeightG"
        label="Net weight"
        placeholder="Metal only"
        inputMode="decimal"
        accessory={GRAM_UNIT}
        {...getNextKeyProps('stoneDetails')}
      />
    </Group>
  );
}
