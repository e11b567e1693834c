import type { Page } from '@playwright/test';

import {
  changePhoneSettings,
  chooseOption,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { uploadPhotos } from '../support/photos';
import { captureScreen } from '../support/screenshots';

const LONG_NAME =
  'Victorian revival bridal necklace with graduated sapphires, seed pearls, old mine cut diamonds and a detachable pendant.';

const EXAMPLE_SEARCHES = [
  { name: 'weight-range', text: '22k bangles 18-22g', expectedRow: /BG-\d+ · Gold 22K/ },
  { name: 'size', text: 'rose gold ring size 6', expectedRow: /RG-\d+ · Gold/ },
  { name: 'price', text: 'sapphire under 1500', expectedRow: /Sapphire/ },
  { name: 'fineness', text: '916 chain about 10g', expectedRow: /CH-\d+ · Gold 22K/ },
];

function getItemRows(page: Page) {
  return getButton(page, /[A-Z]{2}-\d+ · /);
}

async function openActivity(page: Page) {
  await pressButton(page, 'More');
  await pressButton(page, 'Activity');
}

test('the stock list', async ({ page, sampleStore }) => {
  await signIn(page, sampleStore.owner);
  await captureScreen(page, 'stock');
  await pressButton(page, 'Show as photo grid');
  await captureScreen(page, 'stock-grid');
  await pressButton(page, 'Show as list');
  await pressButton(page, 'More');
  await captureScreen(page, 'stock-more');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sort: Newest');
  await captureScreen(page, 'stock-sort');
  await chooseOption(page, 'Code');
  await pressButton(page, 'Karat');
  await page.getByRole('checkbox', { name: /^22K/ }).click();
  await captureScreen(page, 'stock-filter');
  await pressButton(page, 'Done');
  await changePhoneSettings(page, { isOffline: true });
  await captureScreen(page, 'stock-offline');
});

test('searching', async ({ page, sampleStore }) => {
  await signIn(page, sampleStore.staff);
  for (const { name, text, expectedRow } of EXAMPLE_SEARCHES) {
    await getField(page, 'Search').fill(text);
    await expect(getItemRows(page).filter({ hasNotText: expectedRow })).toHaveCount(0);
    await expect(getItemRows(page).first()).toBeVisible();
    await captureScreen(page, `stock-search-${name}`);
  }
  await getField(page, 'Search').fill('platinum tiara');
  await expect(getText(page, 'No matching items')).toBeVisible();
  await captureScreen(page, 'stock-no-match');
});

test('showing a customer', async ({ page, sampleStore: { staff } }) => {
  const items = await staff.listRecords('items');
  const rings = items.filter((item: { name: string }) => item.name.endsWith('halo ring'));
  await uploadPhotos(page, staff, rings);
  await signIn(page, staff);
  await getField(page, 'Search').fill('halo rings');
  await pressButton(page, 'Show as photo grid');
  await expect(
    getButton(page, /halo ring/)
      .nth(3)
      .locator('img'),
  ).toBeAttached();
  await captureScreen(page, 'stock-grid-photos');
  await getButton(page, /halo ring/)
    .first()
    .click();
  await getText(page, 'History').scrollIntoViewIfNeeded();
  await expect(getText(page, 'Similar in stock')).toBeVisible();
  await captureScreen(page, 'item-similar');
});

test('the summary', async ({ page, sampleStore }) => {
  await sampleStore.owner.createItem();
  await signIn(page, sampleStore.owner);
  await pressButton(page, 'Summary');
  await captureScreen(page, 'summary');
  await getText(page, 'Missing items are not counted as stock.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-totals');
  await changePhoneSettings(page, { isOffline: true });
  await openTab(page, 'Location');
  await captureScreen(page, 'summary-locations-offline');
  await pressButton(page, /^Safe/);
  await expect(getButton(page, 'Location: Safe')).toBeVisible();
  await expect(getItemRows(page).filter({ hasNotText: 'Safe' })).toHaveCount(0);
});

test('activity', async ({ page, sampleStore: { owner } }) => {
  const [item] = await owner.listRecords('items');
  await owner.sendRequest('DELETE', owner.getItemPath(item.id));
  await signIn(page, owner);
  await changePhoneSettings(page, { isOffline: true });
  await openActivity(page);
  await captureScreen(page, 'activity-offline');
  await page.route('**/events?*', route => route.abort(), { times: 1 });
  await changePhoneSettings(page, { isOffline: false });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'activity-error');
  await pressButton(page, 'Try again');
  await expect(getText(page, 'Deleted')).toBeVisible();
  await captureScreen(page, 'activity');
});

test('a new store', async ({ page, owner }) => {
  await signIn(page, owner);
  await captureScreen(page, 'stock-empty');
  await openActivity(page);
  await expect(getText(page, 'No activity yet')).toBeVisible();
  await captureScreen(page, 'activity-empty');
  await pressButton(page, 'Back');
  await owner.createItem({ quantity: 0, status: 'sold' });
  await pressButton(page, 'Summary');
  await captureScreen(page, 'summary-empty');
});

test('a new store, for staff', async ({ page, staff }) => {
  await signIn(page, staff);
  await captureScreen(page, 'stock-empty-staff');
  await staff.createItem({ quantity: 0, status: 'sold' });
  await staff.createItem({
    name: LONG_NAME,
    productCode: 'NK-BRIDAL-VICTORIAN-2027-00001',
    grossWeightG: 1234.567,
    price: 1_250_000,
    quantity: 9999,
  });
  await expect(getText(page, '2 items')).toBeVisible();
  await captureScreen(page, 'stock-long-name');
  await pressButton(page, 'Show as photo grid');
  await captureScreen(page, 'stock-grid-long-name');
});
