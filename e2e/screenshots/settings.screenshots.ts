import { changePhoneSettings, openTab, pressButton, signIn } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('settings of an owner', async ({ page, sampleStore }) => {
  await signIn(page, sampleStore.owner);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await pressButton(page, /^Sample Jewellers/);
  await captureScreen(page, 'store-details');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Members/);
  await captureScreen(page, 'members');
  await pressButton(page, /^staff@/);
  await captureScreen(page, 'member-menu');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, /^Locations/);
  await captureScreen(page, 'locations');
  await pressButton(page, /^Safe/);
  await captureScreen(page, 'location-menu');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, /^Metals/);
  await captureScreen(page, 'pick-lists');
  await changePhoneSettings(page, { isOffline: true });
  await captureScreen(page, 'pick-lists-offline');
});

test('settings of staff', async ({ page, staff }) => {
  await signIn(page, staff);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-staff');
  await pressButton(page, 'Account');
  await captureScreen(page, 'account');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password');
});
