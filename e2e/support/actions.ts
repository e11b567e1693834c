/** What a user does on any screen. Controls are found by role and name. */
import { readFile } from 'node:fs/promises';

import { type CDPSession, expect, type Page } from '@playwright/test';

import type { PreviewSettings } from '../../dev/preview/controls';
import type { ApiUser } from './ApiUser';

/** Screens below the current one stay in the page, so a text is looked up among visible ones. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function pressDialogButton(page: Page, name: string | RegExp) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the radio button whose name starts with `name`. */
export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

export async function openApp(page: Page, apiUrl = process.env.API_URL) {
  await page.goto(`${process.env.PREVIEW_URL}?api=${apiUrl}`);
}

export async function submitSignIn(page: Page, user: ApiUser) {
  await openApp(page, user.apiUrl);
  await getField(page, 'E-mail').fill(user.email);
  await getField(page, 'Password').fill(user.password);
  await pressButton(page, 'Sign in');
}

export async function signIn(page: Page, user: ApiUser) {
  await submitSignIn(page, user);
  await expect(page.getByRole('heading', { name: 'Stock', exact: true })).toBeVisible();
}

const CONTROL_KEYS: Record<string, object> = {
  '\n': { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 },
  '\t': { key: 'Tab', windowsVirtualKeyCode: 9 },
};

/**
 * Sends the keystrokes of a reader in keyboard mode. Unlike `page.keyboard`, a reader does not wait
 * for the page to handle each key, so a busy page causes no pause in the input.
 */
export async function sendKeyEvents(session: CDPSession, keys: string) {
  const events = [...keys].flatMap(key =>
    (['keyDown', 'keyUp'] as const).map(type => ({
      type,
      ...(CONTROL_KEYS[key] ?? { key, text: key }),
    })),
  );
  await Promise.all(events.map(event => session.send('Input.dispatchKeyEvent', event)));
}

export async function typeReaderKeys(page: Page, keys: string) {
  const session = await page.context().newCDPSession(page);
  await sendKeyEvents(session, keys);
  await session.detach();
}

export function typeReaderTags(page: Page, ...tags: string[]) {
  return typeReaderKeys(page, tags.map(tag => `${tag}\n`).join(''));
}

export function showBarcode(page: Page, barcode: string) {
  return page.evaluate(value => window.previewControls.showBarcode(value), barcode);
}

export function changePhoneSettings(page: Page, settings: Partial<PreviewSettings>) {
  return page.evaluate(changes => window.previewControls.changeSettings(changes), settings);
}

/** Presses a button that opens the share sheet, and returns the shared file. */
export async function pressAndReceiveFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
