import type { Page } from '@playwright/test';

import {
  changePhoneSettings,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressDialogButton,
  showBarcode,
  signIn,
  typeReaderKeys,
  typeReaderTags,
} from './support/actions';
import type { ApiUser } from './support/ApiUser';
import { expect, test } from './support/fixtures';
import { addLocation } from './support/flows';

async function createTaggedItems(owner: ApiUser, itemCount: number) {
  const tags = Array.from(
    { length: itemCount },
    (_, index) => `E28011700000020F5A1B${1000 + index}`,
  );
  for (const rfidTagId of tags) {
    await owner.createItem({ rfidTagId });
  }
  return tags;
}

async function openScanTab(page: Page, user: ApiUser) {
  await signIn(page, user);
  await openTab(page, 'Scan');
  await expect(getField(page, 'Reader input')).toBeFocused();
}

async function startCounting(page: Page, owner: ApiUser) {
  const audit = await owner.startAudit();
  await openScanTab(page, owner);
  await pressButton(page, /^Count the open audit/);
  await expect(getText(page, 'Counting')).toBeVisible();
  return audit;
}

test('a burst of 100 tags is counted in full while the page stalls', async ({ page, owner }) => {
  const tags = await createTaggedItems(owner, 100);
  const audit = await startCounting(page, owner);
  await page.evaluate(() => {
    let keyCount = 0;
    document.addEventListener('input', () => {
      const stallEndMs = ++keyCount % 250 === 0 ? Date.now() + 300 : 0;
      while (Date.now() < stallEndMs);
    });
  });

  await typeReaderTags(page, ...tags);

  await expect(getText(page, '100 of 100 found')).toBeVisible();
  await expect
    .poll(() => owner.sendRequest('GET', `/audits/${audit.id}`))
    .toMatchObject({ foundCount: 100, unexpectedCount: 0 });
});

test('Tab and a pause each end a tag', async ({ page, owner }) => {
  const tags = await createTaggedItems(owner, 3);
  await startCounting(page, owner);

  await typeReaderKeys(page, tags.join('\t'));

  await expect(getText(page, '3 of 3 found')).toBeVisible();
});

test('the reader counts a piece again after Undo', async ({ page, owner }) => {
  await owner.createItem({ productCode: 'RG-1', rfidTagId: 'R100' });
  await startCounting(page, owner);
  await typeReaderTags(page, 'R100');
  await pressButton(page, 'Undo scan of Signet ring');
  await expect(getText(page, '0 of 1 found')).toBeVisible();

  await typeReaderTags(page, 'R100');

  await expect(getText(page, '1 of 1 found')).toBeVisible();
});

test('the reader leaves the focus to a dialog and then takes it back', async ({ page, owner }) => {
  await openScanTab(page, owner);

  await pressButton(page, 'Type a tag');
  await expect(getField(page, 'Barcode or RFID tag')).toBeFocused();
  await page.keyboard.type('r999');
  await pressDialogButton(page, 'Use this tag');

  await expect(getText(page, 'No item has the tag R999.')).toBeVisible();
  await expect(getField(page, 'Reader input')).toBeFocused();
});

test('the camera finds an item, and the reader the next one', async ({ page, owner }) => {
  await owner.createItem({ productCode: 'RG-1', barcodeId: 'B100' });
  await owner.createItem({ productCode: 'CH-1', rfidTagId: 'R200' });
  await openScanTab(page, owner);

  await showBarcode(page, 'B100');
  await expect(page.getByRole('heading', { name: 'RG-1' })).toBeVisible();
  await pressButton(page, 'Back');
  await typeReaderTags(page, 'R200');

  await expect(page.getByRole('heading', { name: 'CH-1' })).toBeVisible();
});

test('the camera works after Open Settings', async ({ page, owner }) => {
  await signIn(page, owner);
  await changePhoneSettings(page, { isCameraDenied: true });
  await openTab(page, 'Scan');

  await pressButton(page, 'Open Settings');
  await showBarcode(page, 'B999');

  await expect(getText(page, 'Tag not registered')).toBeInViewport();
});

test('the item form takes its barcode from the camera', async ({ page, owner }) => {
  await openScanTab(page, owner);
  await typeReaderTags(page, 'R999');
  await pressButton(page, 'Add item with this tag');

  await pressButton(page, 'Scan barcode');
  await showBarcode(page, 'b100');

  await expect(getField(page, 'Barcode ID')).toHaveValue('B100');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a scanned tray moves to a new location in one request', async ({ page, owner }) => {
  const tags = await createTaggedItems(owner, 20);
  await openScanTab(page, owner);
  await pressButton(page, 'Move by scanning');
  await addLocation(page, 'Tray 1');
  await expect(getButton(page, 'To Tray 1')).toBeVisible();
  const response = page.waitForResponse(/item-moves/);

  await typeReaderTags(page, ...tags, ...tags);
  await pressButton(page, 'Move 20 items');

  expect(await (await response).json()).toEqual({ movedCount: 20 });
});

test('the preview’s panel drives the camera and the reader', async ({ page, owner }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await createTaggedItems(owner, 15);
  await startCounting(page, owner);

  await pressButton(page, 'Show a barcode from the stock');
  await expect(getText(page, '1 of 15 found')).toBeVisible();
  await pressButton(page, 'Sweep a location…');
  await pressButton(page, 'Showcase A');

  await expect(getText(page, '15 of 15 found')).toBeVisible();
});
