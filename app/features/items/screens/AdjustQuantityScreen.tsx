import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';

import type { Item } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { useToast } from '@app/components/overlays/ToastProvider';
import { ModalScreen } from '@app/components/screen/Screen';
import { useDiscardGuard } from '@app/components/screen/useDiscardGuard';
import { createAdjustment, createAdjustmentSchema } from '@app/domain/items/adjustments';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

import { ReasonField, StatusAtZeroGroup } from '../components/AdjustmentFields';
import { DeletedItemState } from '../components/DeletedItemState';
import { ItemRow } from '../components/ItemRow';
import { QuantityStepper } from '../components/QuantityStepper';

function AdjustmentForm({ item }: { item: Item }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const [baseItem] = useState(item);
  const initialQuantity = baseItem.quantity;
  const form = useForm({
    resolver: zodResolver(createAdjustmentSchema(initialQuantity)),
    defaultValues: { quantity: String(initialQuantity), reason: '', statusAtZero: 'sold' as const },
  });
  const allowClosing = useDiscardGuard(form.formState.isDirty);
  const { submitForm } = useFormSubmission(form, async adjustment => {
    await workspace.queueMutations([createAdjustment(baseItem, adjustment)]);
    showToast('Quantity adjusted');
    allowClosing();
    navigation.goBack();
  });

  return (
    <ModalScreen title="Adjust quantity" footer={<Button label="Save" onPress={submitForm} />}>
      <FormProvider {...form}>
        <FormErrorBanner control={form.control} />
        <Group>
          <ItemRow item={item} />
        </Group>
        <Group>
          <QuantityStepper initialQuantity={initialQuantity} />
          <ReasonField initialQuantity={initialQuantity} />
        </Group>
        <StatusAtZeroGroup initialQuantity={initialQuantity} />
      </FormProvider>
    </ModalScreen>
  );
}

export function AdjustQuantityScreen({ route }: ScreenProps<'AdjustQuantity'>) {
  const item = useAppSelector(state => selectItem(state, route.params.itemId));
  return item ? (
    <AdjustmentForm item={item} />
  ) : (
    <ModalScreen closeLabel="Close">
      <DeletedItemState />
    </ModalScreen>
  );
}
