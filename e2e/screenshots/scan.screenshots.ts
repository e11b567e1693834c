import type { Page } from '@playwright/test';

import {
  changePhoneSettings,
  chooseOption,
  getText,
  openTab,
  pressButton,
  pressDialogButton,
  signIn,
  typeReaderKeys,
  typeReaderTags,
} from '../support/actions';
import type { ApiUser } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const UNREGISTERED_TAG = 'E28011700000020F5A1C9D07';
const LONG_NAME =
  'Victorian three-stone old mine cut diamond and Burmese ruby half-hoop ring with carved gallery and scrolled shoulders';

async function createStock(owner: ApiUser) {
  const safeId = (await owner.createLocation('Safe')).id;
  await owner.createLocation('Window');
  const silver = { metalType: 'Silver', karat: null };
  const items = [
    { productCode: 'RG-1042', name: LONG_NAME, category: 'Ring' },
    { productCode: 'NK-0311', name: 'Pearl drop necklace' },
    { productCode: 'NK-0309', name: 'Temple necklace', karat: 22 },
    { productCode: 'CH-0078', name: 'Curb chain, 50 cm', quantity: 12, ...silver },
    { productCode: 'ER-0120', name: 'Hoop earrings', quantity: 2, ...silver },
    { productCode: 'PD-0164', name: 'Sapphire pendant', locationId: safeId },
    { productCode: 'BG-0205', name: 'Filigree bangle', quantity: 0 },
  ];
  for (const item of items) {
    await owner.createItem({ ...item, barcodeId: item.productCode.replace('-', '') });
  }
}

async function openScanTab(page: Page, owner: ApiUser) {
  await createStock(owner);
  await signIn(page, owner);
  await openTab(page, 'Scan');
}

test('finding by scan', async ({ page, owner }) => {
  await openScanTab(page, owner);
  await captureScreen(page, 'scan');
  await pressButton(page, 'Type a tag');
  await captureScreen(page, 'scan-typing');
  await pressDialogButton(page, 'Cancel');
  await typeReaderKeys(page, 'R9');
  await expect(getText(page, 'Press Enter')).toBeVisible();
  await captureScreen(page, 'scan-slow-input');
  await typeReaderTags(page, '99');
  await captureScreen(page, 'scan-unregistered');
});

test('attaching a tag', async ({ page, owner }) => {
  await openScanTab(page, owner);
  await typeReaderTags(page, UNREGISTERED_TAG);
  await captureScreen(page, 'scan-unregistered-rfid');
  await pressButton(page, 'Attach to existing item');
  await captureScreen(page, 'scan-attach');
  await openTab(page, 'As barcode');
  await pressButton(page, /^Sapphire pendant/);
  await captureScreen(page, 'scan-attach-replace');
  await pressDialogButton(page, 'Cancel');
  await page.getByRole('searchbox').fill('tiara');
  await captureScreen(page, 'scan-attach-no-match');
  await pressButton(page, 'Add item with this tag');
  await pressButton(page, 'Scan barcode');
  await captureScreen(page, 'scan-barcode-capture');
});

test('scanning offline without the camera', async ({ page, owner, staff }) => {
  await createStock(owner);
  await owner.startAudit();
  await signIn(page, staff);
  await changePhoneSettings(page, { isCameraDenied: true, isOffline: true });
  await openTab(page, 'Scan');
  await captureScreen(page, 'scan-camera-off');
  await pressButton(page, /^Count the open audit/);
  await typeReaderTags(page, 'NK0311');
  await captureScreen(page, 'scan-counting-camera-off');
  await pressButton(page, 'Open Settings');
  await changePhoneSettings(page, { isStorageFull: true });
  await typeReaderTags(page, 'NK0309');
  await captureScreen(page, 'scan-counting-not-saved');
});

test('counting by scan', async ({ page, owner }) => {
  await openScanTab(page, owner);
  const audit = await owner.startAudit();
  await pressButton(page, /^Count the open audit/);
  await captureScreen(page, 'scan-counting-empty');
  await pressButton(page, 'Any location');
  await captureScreen(page, 'scan-counting-location');
  await chooseOption(page, 'Showcase A');
  await typeReaderTags(page, 'NK0309', 'RG1042');
  await pressButton(page, `Undo scan of ${LONG_NAME}`);
  await typeReaderTags(page, 'ER0120', 'ER0120', 'ER0120', 'BG0205', 'PD0164', UNREGISTERED_TAG);
  await expect(getText(page, UNREGISTERED_TAG)).toBeVisible();
  await typeReaderTags(page, 'NK0309', ...new Array(9).fill('CH0078'), 'NK0311');
  await expect(getText(page, 'Found · NK-0311')).toBeVisible();
  await captureScreen(page, 'scan-counting');
  await pressButton(page, 'Expand or collapse the list');
  await captureScreen(page, 'scan-counting-expanded');
  await owner.closeAudit(audit.id);
  await expect(getText(page, 'This audit is closed')).toBeVisible();
  await captureScreen(page, 'scan-counting-closed');
});

test('moving by scan', async ({ page, owner }) => {
  await openScanTab(page, owner);
  await pressButton(page, 'Move by scanning');
  await captureScreen(page, 'scan-move-destination');
  await chooseOption(page, 'Safe');
  await captureScreen(page, 'scan-move-empty');
  await typeReaderTags(page, 'RG1042', 'BG0205', UNREGISTERED_TAG, 'PD0164', 'CH0078', 'NK0311');
  await captureScreen(page, 'scan-move');
  await pressButton(page, 'To Safe');
  await captureScreen(page, 'scan-move-change-destination');
  await pressDialogButton(page, 'Cancel');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'scan-move-discard');
  await pressDialogButton(page, 'Keep editing');
  await pressButton(page, 'Move 4 items');
  await captureScreen(page, 'scan-move-done');
});
