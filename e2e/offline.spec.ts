import {
  changePhoneSettings,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { exportPdfCodes, fillGoldRing, readTags, sellOnePiece } from './support/flows';

async function restartOffline(page) {
  await changePhoneSettings(page, { isOffline: true });
  await page.reload();
  await getText(page, 'Offline — changes will sync').waitFor();
}

test.beforeEach(async ({ owner }) => {
  await owner.createItem({
    name: 'Curb chain',
    productCode: 'RG-9',
    rfidTagId: 'R900',
    quantity: 5,
  });
});

test('a second phone sees a sale without a reload', async ({ page, secondPage, owner, staff }) => {
  await signIn(secondPage, staff);
  await signIn(page, owner);
  await pressButton(page, /^Curb chain/);

  await sellOnePiece(page);

  await expect(getText(secondPage, '×4')).toBeVisible();
});

test('a sale made offline survives a restart and then syncs', async ({ page, owner }) => {
  await signIn(page, owner);
  await changePhoneSettings(page, { isOffline: true });
  await pressButton(page, /^Curb chain/);
  await sellOnePiece(page);
  await restartOffline(page);
  await expect(getText(page, '×4')).toBeVisible();
  await expect(getText(page, '1 waiting')).toBeVisible();

  await changePhoneSettings(page, { isOffline: false });

  await expect.poll(() => owner.listRecords('items')).toMatchObject([{ quantity: 4 }]);
});

test('a phone started offline adds, searches and counts', async ({ page, owner }) => {
  await owner.startAudit({ name: 'Year-end count' });
  await signIn(page, owner);
  await openTab(page, 'Audits');
  await restartOffline(page);

  await pressButton(page, 'Add item');
  await fillGoldRing(page, 1);
  await getField(page, 'RFID tag ID').fill('R101');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await getField(page, 'Search').fill('chains');
  await expect(getText(page, '1 item')).toBeVisible();
  await openTab(page, 'Audits');
  await pressButton(page, /^Year-end count/);
  await pressButton(page, 'Scan');
  await readTags(page, 'R900', 'R101');
  await changePhoneSettings(page, { isOffline: false });

  await expect
    .poll(() => owner.listRecords('audits'))
    .toMatchObject([{ shortCount: 1, unexpectedCount: 1 }]);
});

test('an older report that was opened once exports offline after a restart', async ({
  page,
  owner,
}) => {
  for (const name of ['November', 'December']) {
    await owner.closeAudit((await owner.startAudit({ name })).id);
  }
  await signIn(page, owner);
  await openTab(page, 'Audits');
  await pressButton(page, /^November/);
  await getButton(page, /^Curb chain/).waitFor();
  await pressButton(page, 'Back');

  await restartOffline(page);
  await openTab(page, 'Audits');
  await pressButton(page, /^November/);

  expect(await exportPdfCodes(page)).toEqual(['RG-9']);
});

test('the phone is offline when the server does not answer', async ({ page, owner }) => {
  await signIn(page, owner);
  await page.route(`${owner.apiUrl}/**`, route => route.abort());
  await pressButton(page, /^Curb chain/);

  await sellOnePiece(page);

  await expect(getText(page, '1 waiting')).toBeVisible();
});
