import { readFileSync } from 'node:fs';

import {
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  pressDialogButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { signUp } from './support/flows';

function readMailedCode(email: string) {
  const log = readFileSync(process.env.API_LOG_PATH!, { encoding: 'utf8', flag: 'a+' });
  return log.split(`Mail to ${email}`)[1]?.match(/\b\d{6}\b/)?.[0];
}

async function openAccount(page, user) {
  await signIn(page, user);
  await openTab(page, 'Settings');
  await pressButton(page, 'Account');
}

test('resets a password with the mailed code', async ({ page, owner }) => {
  await openApp(page);
  await getField(page, 'E-mail').fill(owner.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => readMailedCode(owner.email)).toBeDefined();

  await getField(page, 'Code').fill(readMailedCode(owner.email)!);
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Set password');

  await expect(getText(page, 'No items yet. Add your first piece.')).toBeVisible();
});

test('joins a store with its invite code', async ({ page, owner }) => {
  await owner.createItem({ name: 'Heart locket' });
  const inviteCode = await owner.fetchInviteCode();
  await signUp(page);

  await openTab(page, 'Join a store');
  await getField(page, 'Invite code').fill(inviteCode.toLowerCase());
  await pressButton(page, 'Join store');

  await expect(getText(page, 'Heart locket')).toBeVisible();
});

test('a removed member loses the store at once', async ({ page, secondPage, owner, staff }) => {
  await signIn(secondPage, staff);
  await signIn(page, owner);
  await openTab(page, 'Settings');
  await pressButton(page, /^Members/);

  await pressButton(page, new RegExp(`^${staff.email}`));
  await pressDialogButton(page, 'Remove from store');
  await pressDialogButton(page, 'Remove member');

  await expect(getText(secondPage, /You are no longer in the store/)).toBeVisible();
});

test('changing the password signs out only the other phone', async ({
  page,
  secondPage,
  owner,
}) => {
  await signIn(secondPage, owner);
  await openAccount(page, owner);
  await pressButton(page, 'Change password');

  await getField(page, 'Current password').fill(owner.password);
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Change password');
  await expect(getText(page, 'Password changed')).toBeVisible();
  await Promise.all([page.reload(), secondPage.reload()]);

  await expect(getText(secondPage, /Please sign in again/)).toBeVisible();
  await expect(getText(page, 'No items yet. Add your first piece.')).toBeVisible();
});

test('staff leave a store', async ({ page, staff }) => {
  await openAccount(page, staff);

  await pressButton(page, 'Leave store');
  await pressDialogButton(page, 'Leave store');

  await expect(getText(page, 'Set up your store')).toBeVisible();
});

test('the only member deletes the store after typing its name', async ({ page, owner }) => {
  await openAccount(page, owner);
  await pressButton(page, 'Delete store');

  await getField(page, 'Store name').fill('Test Jewellers');
  await pressDialogButton(page, 'Delete store');

  await expect(getText(page, 'Set up your store')).toBeVisible();
});

test('a deleted account cannot sign in', async ({ page, staff }) => {
  await openAccount(page, staff);
  await pressButton(page, 'Delete account');

  await getField(page, 'Password').fill(staff.password);
  await pressDialogButton(page, 'Delete account');
  await getButton(page, 'Sign in').waitFor();

  await expect(staff.authenticate('login')).rejects.toThrow('401');
});
