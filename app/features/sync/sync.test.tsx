import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@app/App';
import { ThemeProvider } from '@app/components/ThemeProvider';
import { SessionContext } from '@app/sync/hooks';
import { WorkspaceProvider } from '@app/sync/WorkspaceProvider';
import { buildItem } from '@dev/testing/factories';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { startPhone } from '@dev/testing/TestPhone';
import { createTestStore } from '@dev/testing/TestStore';

import { FirstDownloadScreen } from './screens/FirstDownloadScreen';

it('says that storage cannot be read, and opens once it can', async () => {
  const store = await createTestStore();
  const device = await store.createDevice();
  device.storage.isReadable = false;
  render(<App device={device} defaultServerUrl={store.serverUrl} />);
  await screen.findByText('Can’t open this phone’s data');

  device.storage.isReadable = true;
  await pressButton(userEvent.setup(), 'Try again');

  expect(await screen.findByRole('heading', { name: 'Stock' })).toBeOnTheScreen();
});

it.each([
  [{ itemCount: 4, auditLineCount: 0 }, '2 of 4 items', 50],
  [{ itemCount: 2, auditLineCount: 3 }, '2 of 2 items. Now the audits…', 40],
])('shows the progress of a download of %j', async (downloadSize, expectedText, percentage) => {
  const phone = await startPhone(await createTestStore());
  const firstPage = {
    hasMore: true,
    downloadSize,
    items: [buildItem(), buildItem()],
    auditLines: [],
  };
  phone.injectFaults(
    /changes/,
    async () => ({ status: 200, data: firstPage }),
    () => new Promise(() => undefined),
  );
  render(
    <ThemeProvider>
      <SessionContext value={phone.session}>
        <WorkspaceProvider workspace={phone.workspace}>
          <FirstDownloadScreen />
        </WorkspaceProvider>
      </SessionContext>
    </ThemeProvider>,
  );

  phone.workspace.syncNow();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: percentage });
});

it('offers a way back from a screen that crashes', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { user, device } = await renderApp(await createTestStore());
  device.camera.getPermission = () => {
    throw new Error('Simulated crash');
  };
  await pressButton(user, 'Scan');

  await pressButton(user, 'Back to Vitrine');

  expect(await screen.findByRole('heading', { name: 'Stock' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
