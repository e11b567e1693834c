import type { Page } from '@playwright/test';

import {
  changePhoneSettings,
  getButton,
  getField,
  getText,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { attachPhoto } from './support/photos';

async function savePhotoOnItem(page: Page) {
  await pressButton(page, /^Signet ring/);
  await pressButton(page, 'Edit');
  await attachPhoto(page);
  await pressButton(page, 'Save');
}

async function expectFullSizePhoto(page: Page) {
  await pressButton(page, 'View photo');
  await expect(page.getByAltText('Photo of Signet ring')).toHaveJSProperty('naturalWidth', 900);
}

test('a photo attached on one phone shows on another', async ({
  page,
  secondPage,
  owner,
  staff,
}) => {
  await owner.createItem();
  await Promise.all([signIn(page, owner), signIn(secondPage, staff)]);
  await pressButton(secondPage, /^Signet ring/);

  await savePhotoOnItem(page);

  await expect(getText(secondPage, 'Photo added')).toBeVisible();
  await expectFullSizePhoto(secondPage);
});

test('the photo of an item added offline survives a restart and reaches another phone', async ({
  page,
  secondPage,
  owner,
  staff,
}) => {
  await Promise.all([signIn(page, owner), signIn(secondPage, staff)]);
  await changePhoneSettings(page, { isOffline: true });
  await pressButton(page, 'Add');
  await attachPhoto(page);
  await getField(page, 'Name').fill('Signet ring');
  await getField(page, 'Product code').fill('RG-1');
  await pressButton(page, 'Generate product no.');
  await pressButton(page, 'Generate barcode');
  await getField(page, 'Metal type').selectOption('Silver');
  await pressButton(page, 'Save');
  await expectFullSizePhoto(page);

  await page.reload();
  await expect(getButton(page, /^Signet ring/)).toBeVisible();
  await changePhoneSettings(page, { isOffline: false });

  await pressButton(secondPage, /^Signet ring/);
  await expectFullSizePhoto(secondPage);
});

test('a removed photo leaves the server', async ({ page, owner }) => {
  await owner.createItem();
  await signIn(page, owner);
  await savePhotoOnItem(page);
  await expect(getText(page, 'Photo added')).toBeVisible();

  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove photo');
  await pressButton(page, 'Save');

  await expect.poll(async () => (await owner.listRecords('items'))[0].photoUrl).toBeNull();
  await expect(getButton(page, 'View photo')).toBeHidden();
});
