/** Steps of the main job that several suites go through. */
import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';

import {
  getButton,
  getField,
  openApp,
  openTab,
  pressAndReceiveFile,
  pressButton,
  pressDialogButton,
  typeReaderTags,
} from './actions';
import { ApiUser } from './ApiUser';

export async function signUp(page: Page) {
  const { email, password } = new ApiUser(process.env.API_URL!);
  await openApp(page);
  await pressButton(page, 'Create an account');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Create account');
}

/** Fills the item form's required fields, except its tags and its location. */
export async function fillGoldRing(page: Page, number: number) {
  await getField(page, 'Name').fill('Gold ring');
  await getField(page, 'Product code').fill(`RG-${number}`);
  await getField(page, 'Product no.').fill(String(number));
  await getField(page, 'Metal type').selectOption('Gold');
  await getField(page, 'Karat').selectOption('18');
}

export async function submitLocationName(page: Page, name: string) {
  await getField(page, 'Location name').fill(name);
  await pressDialogButton(page, 'Add location');
}

export async function chooseNewLocation(page: Page, name: string) {
  await getField(page, 'Location').selectOption({ label: 'New location…' });
  await submitLocationName(page, name);
}

export async function addLocation(page: Page, name: string) {
  await pressButton(page, 'New location');
  await submitLocationName(page, name);
}

export async function sellOnePiece(page: Page) {
  await pressButton(page, 'Adjust quantity');
  await pressButton(page, 'Decrease quantity');
  await pressButton(page, 'Sold');
  await pressButton(page, 'Save');
  await getButton(page, 'Edit').waitFor();
}

export async function readTags(page: Page, ...tags: string[]) {
  await expect(getField(page, 'Reader input')).toBeFocused();
  await typeReaderTags(page, ...tags);
}

export async function startAuditAndScan(page: Page, ...tags: string[]) {
  await openTab(page, 'Audits');
  await pressButton(page, 'New audit');
  await pressButton(page, 'Start audit');
  await pressButton(page, 'Scan');
  await readTags(page, ...tags);
}

export async function finishAudit(page: Page) {
  await pressButton(page, 'Done');
  await pressButton(page, 'Close audit');
  await pressDialogButton(page, 'Close audit');
}

export async function expectReportCounts(page: Page, countsByLabel: Record<string, number>) {
  for (const [label, count] of Object.entries(countsByLabel)) {
    await expect(getButton(page, `${label}: ${count}`)).toBeVisible();
  }
}

/** Exports the report on screen, and returns the ring codes in the PDF's text, sorted. */
export async function exportPdfCodes(page: Page) {
  const { content } = await pressAndReceiveFile(page, 'Export PDF');
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });
  return text.match(/RG-\d+/g)?.sort();
}
