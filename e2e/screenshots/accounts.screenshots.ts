import { getField, openApp, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('signing up', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'sign-in');
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-errors');
  await getField(page, 'E-mail').fill('new@example.com');
  await getField(page, 'Password').fill('correct horse');
  await pressButton(page, 'Create account');
  await getField(page, 'Store name').fill('Sample Jewellers');
  await captureScreen(page, 'store-setup');
});
