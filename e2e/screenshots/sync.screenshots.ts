import {
  changePhoneSettings,
  getText,
  openTab,
  pressButton,
  signIn,
  submitSignIn,
} from '../support/actions';
import { test } from '../support/fixtures';
import { addLocation } from '../support/flows';
import { captureScreen } from '../support/screenshots';

test('waiting and refused changes', async ({ page, owner }) => {
  await signIn(page, owner);
  await openTab(page, 'Settings');
  await changePhoneSettings(page, { isOffline: true });
  await pressButton(page, /^Locations/);
  await addLocation(page, 'Tray 1');
  await addLocation(page, 'Tray 2');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sync/);
  await captureScreen(page, 'sync-waiting');

  await owner.sendRequest('PATCH', `${owner.storePath}/locations/${owner.locationId}`, {
    name: 'Tray 1',
  });
  await changePhoneSettings(page, { isOffline: false });
  await getText(page, '1 refused').waitFor();
  await captureScreen(page, 'sync-refused');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sync-refused-banner');
});

test('first download', async ({ page, owner }) => {
  await page.route('**/changes?*', () => undefined);
  await submitSignIn(page, owner);
  await getText(page, 'Downloading your store').waitFor();
  await captureScreen(page, 'first-download');
  await changePhoneSettings(page, { isOffline: true });
  await captureScreen(page, 'first-download-offline');
});

test('storage failures', async ({ page, owner }) => {
  await signIn(page, owner);
  await openTab(page, 'Settings');
  await pressButton(page, /^Locations/);
  await changePhoneSettings(page, { isStorageFull: true });
  await addLocation(page, 'Tray 1');
  await captureScreen(page, 'storage-full');

  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('Simulated read failure');
    };
  });
  await page.reload();
  await getText(page, 'Try again').waitFor();
  await captureScreen(page, 'storage-unreadable');
});
