import { configure, render, screen, userEvent, within } from '@testing-library/react-native';

import type { Member } from '@app/api/generated';
import { App } from '@app/App';
import type { TabRoutes } from '@app/navigation/routes';

import type { FakeDevice } from './FakeDevice';
import type { TestStore } from './TestStore';

configure({ asyncUtilTimeout: 20_000 });

export type User = ReturnType<typeof userEvent.setup>;

interface RenderOptions {
  /** Null starts signed out. */
  role?: Member['role'] | null;
  initialTab?: keyof TabRoutes;
  /** A phone that the test has prepared, or that has run the app before. */
  device?: FakeDevice;
}

/** Starts the whole app against `store`, and waits for its first screen. */
export async function renderApp(
  store: TestStore,
  { role = 'owner', initialTab, ...options }: RenderOptions = {},
): Promise<{ user: User; device: FakeDevice }> {
  const device = options.device ?? (await store.createDevice(role));
  const user = userEvent.setup();

  render(<App device={device} defaultServerUrl={store.serverUrl} />);
  await screen.findByRole('heading', { name: role ? 'Stock' : 'Vitrine' });
  if (initialTab) {
    await user.press(screen.getByRole('button', { name: initialTab }));
  }
  return { user, device };
}

/** Waits for a button, and presses it. */
export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

/** Waits for the dialog with `dialogTitle`, and presses one of its buttons. */
export async function pressDialogButton(
  user: User,
  dialogTitle: string,
  name: string,
): Promise<void> {
  const dialog = await screen.findByLabelText(dialogTitle);
  await user.press(within(dialog).getByRole('button', { name }));
}
