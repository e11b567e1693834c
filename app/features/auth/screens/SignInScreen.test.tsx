import { screen } from '@testing-library/react-native';

import logins from '@dev/logins.json';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestStore } from '@dev/testing/TestStore';

async function submitCredentials(password) {
  const { user } = await renderApp(await createTestStore(), { role: null });
  await user.paste(screen.getByLabelText('E-mail'), logins.ownerEmail);
  await user.paste(screen.getByLabelText('Password'), password);
  await pressButton(user, 'Sign in');
}

it('opens the stock after signing in', async () => {
  await submitCredentials(logins.password);

  expect(await screen.findByRole('heading', { name: 'Stock' })).toBeOnTheScreen();
});

it('says so when the password is wrong', async () => {
  await submitCredentials('wrong password');

  expect(await screen.findByText('The e-mail or password is not right.')).toBeOnTheScreen();
});

it('refuses a server address at which no Vitrine server answers', async () => {
  const store = await createTestStore();
  const { user } = await renderApp(store, { role: null });
  await pressButton(user, 'Change server');

  await user.paste(await screen.findByLabelText('Server address'), `${store.serverUrl}/other`);
  await pressButton(user, 'Connect');

  expect(await screen.findByText(/No Vitrine server answers there/)).toBeOnTheScreen();
});

it('remembers a changed server address', async () => {
  const otherStore = await createTestStore();
  const { user, device } = await renderApp(await createTestStore(), { role: null });
  await pressButton(user, 'Change server');

  await user.paste(await screen.findByLabelText('Server address'), otherStore.serverUrl);
  await pressButton(user, 'Connect');
  await screen.findByText('Connected');

  expect(device.storage.values.get('serverUrl')).toBe(otherStore.serverUrl);
});
