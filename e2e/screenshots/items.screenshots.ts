import type { Locator, Page } from '@playwright/test';

import {
  changePhoneSettings,
  getButton,
  getField,
  getText,
  pressButton,
  pressDialogButton,
  signIn,
} from '../support/actions';
import type { ApiUser } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { submitLocationName } from '../support/flows';
import { attachPhoto } from '../support/photos';
import { captureScreen } from '../support/screenshots';

const RING = {
  name: 'Solitaire ring',
  productCode: 'RG-1042',
  productNo: '1042',
  category: 'Ring',
  barcodeId: '20001042',
  rfidTagId: 'E28011700000020F5A1C44B2',
  colour: 'Yellow',
  grossWeightG: 3.42,
  netWeightG: 3.3,
  stoneDetails: 'Diamond, 0.50 ct',
  price: 2450,
};

function scrollTo(locator: Locator, block: 'start' | 'center' = 'start') {
  return locator.evaluate((element, options) => element.scrollIntoView(options), { block });
}

async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

async function fillEarrings(page: Page) {
  await fillFields(page, {
    Name: 'Twist hoop earrings',
    'Product code': 'ER-0412',
    'Product no.': '1249',
    'Barcode ID': 'B100',
    'Gross weight': '5.240',
  });
  await pressButton(page, 'Earrings');
  await getField(page, 'Metal type').selectOption('Gold');
  await getField(page, 'Karat').selectOption('22');
}

async function createRingWithHistory(owner: ApiUser, staff: ApiUser) {
  const safe = await owner.createLocation('Safe');
  const ring = await owner.createItem({ ...RING, locationId: safe.id, quantity: 2 });
  const path = owner.getItemPath(ring.id);
  await owner.sendRequest('PATCH', path, { changes: { size: '54', netWeightG: 3.32 } });
  await staff.sendRequest('PATCH', path, { changes: { price: 2600 }, baseValues: { price: 2400 } });
  await staff.sellPieces(ring.id, 1);
  await staff.sendRequest('PATCH', path, { changes: { locationId: owner.locationId } });
}

test('adding an item', async ({ page, owner }) => {
  await owner.createLocation('Safe');
  await signIn(page, owner);
  await pressButton(page, 'Add');
  await captureScreen(page, 'item-form-empty');
  await pressButton(page, 'Save');
  await captureScreen(page, 'item-form-errors');
  await fillEarrings(page);
  await getField(page, 'Location').selectOption({ label: 'New location…' });
  await captureScreen(page, 'item-form-new-location');
  await submitLocationName(page, 'Window');
  await getField(page, 'Price').fill('1,250');
  await scrollTo(getButton(page, 'Save and add another'));
  await captureScreen(page, 'item-form-end');
  await getField(page, 'Price').fill('1250');
  await pressButton(page, 'Save and add another');
  await expect(getField(page, 'Name')).toHaveValue('');
  await getField(page, 'Name').fill('Pearl studs');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'item-form-discard');
});

test('a tag that is in use', async ({ page, owner }) => {
  await owner.createItem({ productCode: 'RG-0007', barcodeId: 'B100', quantity: 0 });
  await signIn(page, owner);
  await pressButton(page, 'Add item');
  await fillEarrings(page);
  await getField(page, 'Net weight').fill('5.420');
  await pressButton(page, 'Save');
  await expect(getField(page, 'Barcode ID')).toBeFocused();
  await captureScreen(page, 'item-form-duplicate-tag');
  await pressButton(page, 'Reuse this tag');
  await captureScreen(page, 'item-form-reused-tag');
  await getField(page, 'Net weight').fill('5,1');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Reason: Tag reused from RG-0007')).toBeVisible();
});

test('an item and its actions', async ({ page, owner, staff }) => {
  await createRingWithHistory(owner, staff);
  await owner.createItem({ name: 'Eternity band', category: 'Ring', grossWeightG: 2.96 });
  await signIn(page, owner);
  await pressButton(page, /^Solitaire ring/);
  await captureScreen(page, 'item-detail');
  await pressButton(page, 'Move location');
  await captureScreen(page, 'item-move');
  await pressDialogButton(page, 'Cancel');
  await scrollTo(getButton(page, 'Delete'));
  await captureScreen(page, 'item-history');
  await pressButton(page, 'Change status');
  await captureScreen(page, 'item-status');
  await pressDialogButton(page, 'Cancel');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'item-delete');
});

test('a sale by staff, offline', async ({ page, owner, staff }) => {
  await owner.createItem(RING);
  await signIn(page, staff);
  await changePhoneSettings(page, { isOffline: true });
  await pressButton(page, /^Solitaire ring/);
  await pressButton(page, 'Adjust quantity');
  await captureScreen(page, 'item-adjust');
  await pressButton(page, 'Decrease quantity');
  await pressButton(page, 'Sold');
  await captureScreen(page, 'item-adjust-to-zero');
  await pressButton(page, 'Save');
  await scrollTo(getButton(page, 'Duplicate'));
  await captureScreen(page, 'item-history-staff-offline');
  await pressButton(page, 'Edit');
  await getField(page, 'Quantity').fill('3');
  await pressButton(page, 'Save');
  await captureScreen(page, 'item-form-quantity-reason');
});

test('a photo', async ({ page, owner }) => {
  await owner.createItem(RING);
  await signIn(page, owner);
  await changePhoneSettings(page, { isCameraDenied: true });
  await pressButton(page, /^Solitaire ring/);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'item-form-photo-source');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'item-form-photo-denied');
  await attachPhoto(page);
  await captureScreen(page, 'item-form-photo');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Photo added')).toBeVisible();
  await captureScreen(page, 'item-detail-photo');
  await pressButton(page, 'View photo');
  await captureScreen(page, 'item-photo');
});

test('long texts, then deleted on another phone', async ({ page, owner }) => {
  const location = await owner.createLocation('Second showcase on the left of the doors');
  const item = await owner.createItem({
    ...RING,
    name: 'Antique Victorian hand-engraved three-stone engagement ring with old mine cut diamonds, milgrain edges and a fitted case',
    productCode: 'RG-VICTORIAN-1887-THREE-STONES',
    stoneDetails: 'Three old mine cut diamonds, 1.85 ct in all, colour J, clarity VS2',
    notes: 'On consignment until June.\nThe shank was repaired once.',
    locationId: location.id,
    quantity: 1200,
    status: 'missing',
  });
  await signIn(page, owner);
  await pressButton(page, /^Antique Victorian/);
  await captureScreen(page, 'item-detail-long-name');
  await pressButton(page, 'Edit');
  await owner.sendRequest('DELETE', owner.getItemPath(item.id));
  await expect(getText(page, /deleted on another phone/)).toBeVisible();
  await captureScreen(page, 'item-form-deleted');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'item-detail-deleted');
});

test('an item that the server refuses', async ({ page, owner }) => {
  await signIn(page, owner);
  await changePhoneSettings(page, { isOffline: true });
  await pressButton(page, 'Add');
  await fillEarrings(page);
  await pressButton(page, 'Save');
  await owner.createItem({ productCode: 'RG-0007', barcodeId: 'B100' });
  await changePhoneSettings(page, { isOffline: false });
  await expect(getButton(page, 'Fix item')).toBeVisible();
  await captureScreen(page, 'item-detail-refused');
  await pressButton(page, 'Fix item');
  await captureScreen(page, 'item-form-fix');
});
