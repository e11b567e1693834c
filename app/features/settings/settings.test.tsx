import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressDialogButton, renderApp } from '@dev/testing/renderApp';
import { createTestStore } from '@dev/testing/TestStore';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function openSettingsRow(name, role = 'owner') {
  const app = await renderApp(store, { role, initialTab: 'Settings' });
  await pressButton(app.user, name);
  return app;
}

it('offers staff no setting that only owners may use', async () => {
  await renderApp(store, { role: 'staff', initialTab: 'Settings' });

  expect(
    screen.queryAllByRole('button', { name: /Members|Metals|Import|Export|Test Jewellers/ }),
  ).toEqual([]);
});

it('shares the invite code', async () => {
  const { user, device } = await openSettingsRow(/Members/);

  await pressButton(user, 'Share code');

  expect(device.sharedTexts).toEqual([
    expect.stringContaining(store.owner.store.data.store.inviteCode),
  ]);
});

it('gives the reason why the last owner cannot become staff', async () => {
  const { user } = await openSettingsRow(/Members/);
  await pressButton(user, /You · Joined/);

  await user.press(await screen.findByRole('radio', { name: /^Staff/ }));
  await pressButton(user, 'Change role');

  expect(await screen.findByText(/A store needs an owner/)).toBeOnTheScreen();
});

it('adds a karat typed with its unit', async () => {
  const { user } = await openSettingsRow(/Metals/);
  await user.press(screen.getByRole('tab', { name: 'Karats' }));
  await pressButton(user, 'Add karat');

  await user.paste(await screen.findByLabelText('Karat'), '20k');
  await pressDialogButton(user, 'New karat', 'Add karat');

  expect(await screen.findByText('20K')).toBeOnTheScreen();
});

it('offers no way to remove Gold', async () => {
  await openSettingsRow(/Metals/);

  await screen.findByRole('button', { name: 'Remove Silver' });

  expect(screen.queryByRole('button', { name: 'Remove Gold' })).toBeNull();
});

it('renames a location', async () => {
  const { user } = await openSettingsRow(/Locations/);
  await pressButton(user, /Showcase A/);
  await pressButton(user, 'Rename');

  await user.paste(await screen.findByLabelText('Location name'), 'Window');
  await pressDialogButton(user, 'Rename location', 'Rename');

  expect(await screen.findByText('Window')).toBeOnTheScreen();
});

it('blocks deleting a location that has items', async () => {
  store.createItem();
  const { user } = await openSettingsRow(/Locations/);

  await pressButton(user, /Showcase A/);

  expect(
    await screen.findByRole('button', { name: /Move its 1 item elsewhere first/ }),
  ).toBeDisabled();
});

it.each([
  ['owner', [/Showcase A/, 'Show items']],
  ['staff', [/Showcase A/]],
])('lists the items of a location for the role %s', async (role, buttonNames) => {
  store.createItem();
  const { user } = await openSettingsRow(/Locations/, role);

  for (const name of buttonNames) {
    await pressButton(user, name);
  }

  expect(await screen.findByRole('button', { name: 'Location: Showcase A' })).toBeOnTheScreen();
});

it('deletes an empty location', async () => {
  const { user } = await openSettingsRow(/Locations/);
  await pressButton(user, /Showcase A/);

  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete location');

  expect(await screen.findByText('No locations yet.')).toBeOnTheScreen();
});

describe('with a location added offline', () => {
  let user;
  let device;

  beforeEach(async () => {
    ({ user, device } = await openSettingsRow(/Locations/, 'staff'));
    await act(async () => device.setConnected(false));
    await pressButton(user, 'New location');
    await user.paste(await screen.findByLabelText('Location name'), 'Tray 1');
    await pressButton(user, 'Add location');
    await screen.findByText('Tray 1');
    await pressButton(user, 'Back');
  });

  async function reconnectWithNameTaken() {
    await act(async () => {
      store.owner.locations.createLocation({ name: 'Tray 1' });
      device.setConnected(true);
    });
    await pressButton(user, /1 change was refused/);
  }

  it('lists the waiting change under Sync', async () => {
    await pressButton(user, /^Sync/);

    expect(await screen.findByText('Add location')).toBeOnTheScreen();
  });

  it('warns with the number of waiting changes before signing out', async () => {
    await pressButton(user, 'Sign out');

    expect(await screen.findByText(/^1 change has not synced yet/)).toBeOnTheScreen();
  });

  it('shows why the server refused it', async () => {
    await reconnectWithNameTaken();

    expect(await screen.findByText('A location with this name already exists')).toBeOnTheScreen();
  });

  it('sends it again once it is fixed', async () => {
    await reconnectWithNameTaken();
    await pressButton(user, /^Fix/);

    await user.paste(await screen.findByLabelText('Location name'), 'Tray 2');
    await pressButton(user, 'Send again');

    await waitFor(() =>
      expect(Object.values(store.owner.store.data.locations).map(({ name }) => name)).toContain(
        'Tray 2',
      ),
    );
  });

  it('forgets it once it is discarded', async () => {
    await reconnectWithNameTaken();

    await pressButton(user, /^Discard/);
    await pressButton(user, 'Discard change');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });
});
