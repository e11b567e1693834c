import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';

import { updateStore } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { ModalScreen } from '@app/components/screen/Screen';
import { useDiscardGuard } from '@app/components/screen/useDiscardGuard';
import { storeSchema } from '@app/domain/stores';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectStore } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

import { StoreFields } from '../components/StoreFields';

export function StoreDetailsScreen({ navigation }: ScreenProps<'StoreDetails'>) {
  const workspace = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const { id, name, currencyNote } = useAppSelector(selectStore);

  const form = useForm({
    resolver: zodResolver(storeSchema),
    defaultValues: { name, currencyNote },
  });
  const allowClosing = useDiscardGuard(form.formState.isDirty);
  const { isSubmitting, submitForm } = useFormSubmission(form, async body => {
    await workspace.runOnline(client => updateStore({ client, path: { store_id: id }, body }));
    allowClosing();
    navigation.goBack();
  });

  return (
    <ModalScreen
      title="Store"
      footer={
        <Button label="Save" isDisabled={isOffline} isBusy={isSubmitting} onPress={submitForm} />
      }
      footerNote={isOffline ? 'Changing the store needs a connection.' : undefined}
    >
      <StoreFields form={form} onSubmit={submitForm} />
    </ModalScreen>
  );
}
