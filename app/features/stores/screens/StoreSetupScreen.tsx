import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import type { ApiClient } from '@app/api/client';
import { hasErrorCode } from '@app/api/errors';
import { createStore, getCurrentUser, joinStore, type Store } from '@app/api/generated';
import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { FormErrorBanner } from '@app/components/form/FormErrorBanner';
import { TextField } from '@app/components/form/TextField';
import { useFormSubmission } from '@app/components/form/useFormSubmission';
import { Group } from '@app/components/Group';
import { Screen } from '@app/components/screen/Screen';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { TextButton } from '@app/components/TextButton';
import { inviteCodeSchema, storeSchema } from '@app/domain/stores';
import { BrandHeading } from '@app/features/auth/components/BrandHeading';
import type { ScreenProps } from '@app/navigation/routes';
import { useSession, useSessionState } from '@app/sync/hooks';
import type { Session } from '@app/sync/Session';

import { StoreFields } from '../components/StoreFields';

const MODES = [
  { value: 'create', label: 'New store' },
  { value: 'join', label: 'Join a store' },
] as const;

const joinSchema = z.object({ inviteCode: inviteCodeSchema });

async function enterStore(
  session: Session,
  requestStore: (client: ApiClient) => Promise<{ data: Store }>,
): Promise<void> {
  const client = session.getClient();
  try {
    await session.enterStore((await requestStore(client)).data.id);
  } catch (error) {
    // An earlier attempt whose response was lost, or another phone, has already set up the store.
    const storeId =
      hasErrorCode(error, 'already_a_member') && (await getCurrentUser({ client })).data.storeId;
    if (!storeId) {
      throw error;
    }
    await session.enterStore(storeId);
  }
}

export function StoreSetupScreen({ navigation }: ScreenProps<'StoreSetup'>) {
  const session = useSession();
  const state = useSessionState();
  const [mode, setMode] = useState<'create' | 'join'>('create');

  const storeForm = useForm({
    resolver: zodResolver(storeSchema),
    defaultValues: { name: '', currencyNote: '' },
  });
  const creation = useFormSubmission(storeForm, body =>
    enterStore(session, client => createStore({ client, body })),
  );
  const joinForm = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { inviteCode: '' },
  });
  const joining = useFormSubmission(joinForm, body =>
    enterStore(session, client => joinStore({ client, body })),
  );

  return (
    <Screen
      leading={<TextButton label="Sign out" onPress={() => session.signOut()} />}
      actions={<TextButton label="Account" onPress={() => navigation.navigate('Account')} />}
    >
      <BrandHeading
        title="Set up your store"
        message="A shop, a workshop or your own collection."
      />
      {state.phase === 'withoutStore' && state.wasMember && (
        <Banner
          icon="information-outline"
          tone="info"
          message="You are no longer in the store, and its data has been erased from this phone."
        />
      )}
      <SegmentedControl segments={MODES} value={mode} onChange={setMode} />
      {mode === 'create' ? (
        <>
          <StoreFields form={storeForm} onSubmit={creation.submitForm} />
          <ButtonStack>
            <Button
              label="Create store"
              isBusy={creation.isSubmitting}
              onPress={creation.submitForm}
            />
          </ButtonStack>
        </>
      ) : (
        <>
          <FormErrorBanner control={joinForm.control} />
          <Group footer="The store’s owner has it under Settings, Members.">
            <TextField
              control={joinForm.control}
              name="inviteCode"
              label="Invite code"
              placeholder="6 characters"
              autoCapitalize="characters"
              autoCorrect={false}
              returnKeyType="go"
              onSubmitEditing={joining.submitForm}
            />
          </Group>
          <ButtonStack>
            <Button label="Join store" isBusy={joining.isSubmitting} onPress={joining.submitForm} />
          </ButtonStack>
        </>
      )}
    </Screen>
  );
}
