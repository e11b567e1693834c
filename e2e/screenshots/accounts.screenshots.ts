import { getField, getText, openApp, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('signing in', async ({ page }) => {
  await openApp(page);
  await getField(page, 'E-mail').fill('owner@example.com');
  await getField(page, 'Password').fill('wrong password');
  await captureScreen(page, 'sign-in');
  await pressButton(page, 'Sign in');
  await getText(page, /is not right/).waitFor();
  await captureScreen(page, 'sign-in-refused');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Send code');
  await getField(page, 'Code').waitFor();
  await captureScreen(page, 'reset-password');
});

test('a build without a server address', async ({ page }) => {
  await openApp(page, '');
  await getText(page, 'Connect to your server').waitFor();
  await captureScreen(page, 'sign-in-no-server');
  await pressButton(page, 'Connect to your server');
  await captureScreen(page, 'server-address');
});

test('signing up', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-errors');
  await getField(page, 'E-mail').fill('new@example.com');
  await getField(page, 'Password').fill('correct horse');
  await pressButton(page, 'Create account');
  await getField(page, 'Store name').fill('Sample Jewellers');
  await captureScreen(page, 'store-setup');
  await openTab(page, 'Join a store');
  await captureScreen(page, 'store-join');
});
