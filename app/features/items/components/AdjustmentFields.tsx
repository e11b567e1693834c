/** The fields of a quantity change, for any `FormProvider` whose values include them. */
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { ChoiceRow } from '@app/components/ChoiceRow';
import { TextField } from '@app/components/form/TextField';
import { Group } from '@app/components/Group';
import { STATUS_LABELS } from '@app/domain/format';
import { type AdjustmentFormValues, SALE_REASON } from '@app/domain/items/adjustments';
import type { ItemStatus } from '@app/domain/items/quantity';

import { SuggestionChips } from './SuggestionChips';

const DECREASE_REASONS = [
  SALE_REASON,
  'Returned to supplier',
  'Damaged',
  'Melted',
  'Lost',
  'Miscounted',
];
const INCREASE_REASONS = ['New delivery', 'Customer return', 'Found', 'Miscounted'];
const STATUSES_AT_ZERO: ItemStatus[] = ['sold', 'missing', 'archived', 'in_stock'];

export function ReasonField({ initialQuantity }: { initialQuantity: number }) {
  const { control, setValue } = useFormContext<AdjustmentFormValues>();
  const [quantity, reason] = useWatch({ control, name: ['quantity', 'reason'] });
  const isIncrease = initialQuantity === 0 || Number(quantity) > initialQuantity;
  return (
    <TextField
      control={control}
      name="reason"
      label="Reason"
      placeholder="Choose one, or type it"
      returnKeyType="done"
      footer={
        <SuggestionChips
          suggestions={isIncrease ? INCREASE_REASONS : DECREASE_REASONS}
          selected={reason}
          onSelect={text => setValue('reason', text, { shouldDirty: true, shouldValidate: true })}
        />
      }
    />
  );
}

/** Shows once the user has brought the quantity to 0. `initialQuantity` is undefined for a new item. */
export function StatusAtZeroGroup({ initialQuantity }: { initialQuantity?: number }) {
  const { control } = useFormContext<AdjustmentFormValues>();
  const { field } = useController({ control, name: 'statusAtZero' });
  const quantity = useWatch({ control, name: 'quantity' });
  if (initialQuantity === 0 || parseInt(quantity, 10) !== 0) {
    return null;
  }
  return (
    <Group label="None left. Mark as">
      {STATUSES_AT_ZERO.map(status => (
        <ChoiceRow
          key={status}
          role="radio"
          title={STATUS_LABELS[status]}
          isChecked={field.value === status}
          onPress={() => void field.onChange(status)}
        />
      ))}
    </Group>
  );
}
