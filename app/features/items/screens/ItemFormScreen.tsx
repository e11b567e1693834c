import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';

import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { ModalScreen } from '@app/components/screen/Screen';
import { useDiscardGuard } from '@app/components/screen/useDiscardGuard';
import { TextButton } from '@app/components/TextButton';
import {
  createItemFormSchema,
  ITEM_FORM_FIELDS,
  type ItemFormOutput,
  type ItemFormValues,
} from '@app/domain/items/itemForm';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppStore } from '@app/redux/hooks';
import { selectStoreData } from '@app/redux/selectors';

import { DeletedItemState } from '../components/DeletedItemState';
import { DetailsSection } from '../form/DetailsSection';
import { createFollowUpSession, createFormSession, type FormSession } from '../form/formSession';
import { IdentitySection } from '../form/IdentitySection';
import { MetalSection } from '../form/MetalSection';
import { SessionBanners } from '../form/SessionBanners';
import { StockSection } from '../form/StockSection';
import { TagsSection } from '../form/TagsSection';
import { useItemSaving } from '../form/useItemSaving';
import { usePhotoDraft } from '../form/usePhotoDraft';

interface ItemFormProps extends Pick<ScreenProps<'ItemForm'>, 'navigation'> {
  session: FormSession;
  onSessionChange: (session: FormSession) => void;
}

function ItemForm({ navigation, session, onSessionChange }: ItemFormProps) {
  const store = useAppStore();
  const form = useForm<ItemFormValues, unknown, ItemFormOutput>({
    defaultValues: session.initialValues,
    resolver: (...parameters) =>
      zodResolver(createItemFormSchema(session, selectStoreData(store.getState())))(...parameters),
    // The library goes by mount order, in which Karat and Reason come last.
    shouldFocusError: false,
  });
  const photo = usePhotoDraft(session);
  const saveItem = useItemSaving(session, photo);
  const allowClosing = useDiscardGuard(form.formState.isDirty || photo.isChanged);
  const isNewEntry = !session.baseItem && !session.rejection;

  const { trigger } = form;
  useEffect(() => {
    // Marks the field that the server refused, if a local rule finds it too.
    if (session.rejection) {
      trigger();
    }
  }, [session.rejection, trigger]);

  const saveAndClose = useFormSubmission(form, async values => {
    await saveItem(values);
    allowClosing();
    if (isNewEntry) {
      navigation.replace('ItemDetail', { itemId: session.itemId });
    } else {
      navigation.goBack();
    }
  });
  const saveAndContinue = useFormSubmission(form, async values => {
    await saveItem(values);
    onSessionChange(createFollowUpSession(values));
  });

  function focusFirstError(): void {
    const invalidField = ITEM_FORM_FIELDS.find(name => form.getFieldState(name).invalid);
    if (invalidField) {
      form.setFocus(invalidField);
    }
  }

  return (
    <ModalScreen
      title={session.title}
      actions={
        <TextButton
          label="Save"
          isEmphasized
          isDisabled={saveAndContinue.isSubmitting}
          onPress={() => saveAndClose.submitForm().then(focusFirstError)}
        />
      }
    >
      <FormProvider {...form}>
        <FormErrorBanner control={form.control} />
        <SessionBanners session={session} />
        <IdentitySection photo={photo} shouldFocusName={session.isFollowUp} />
        <TagsSection prefilledTag={session.prefilledTag} />
        <MetalSection />
        <DetailsSection />
        <StockSection initialQuantity={session.baseItem?.quantity} />
      </FormProvider>
      {isNewEntry && (
        <ButtonStack>
          <Button
            label="Save and add another"
            icon="plus"
            isDisabled={saveAndClose.isSubmitting}
            onPress={() => saveAndContinue.submitForm().then(focusFirstError)}
          />
        </ButtonStack>
      )}
    </ModalScreen>
  );
}

export function ItemFormScreen({ navigation, route }: ScreenProps<'ItemForm'>) {
  const store = useAppStore();
  const [session, setSession] = useState(() => createFormSession(store.getState(), route.params));
  if (!session) {
    return (
      <ModalScreen closeLabel="Close">
        <DeletedItemState />
      </ModalScreen>
    );
  }
  return (
    <ItemForm
      key={session.itemId}
      navigation={navigation}
      session={session}
      onSessionChange={setSession}
    />
  );
}
