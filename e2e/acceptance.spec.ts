import {
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  showBarcode,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  expectReportCounts,
  exportPdfCodes,
  fillGoldRing,
  finishAudit,
  readTags,
  sellOnePiece,
  startAuditAndScan,
} from './support/flows';

async function createFiveRings(owner) {
  for (const number of [1, 2, 3, 4, 5]) {
    await owner.createItem({ productCode: `RG-${number}`, barcodeId: `B10${number}` });
  }
}

async function createClosedAudit(owner, name, scannedTags) {
  const audit = await owner.startAudit({ name });
  await owner.scanTags(audit.id, scannedTags);
  await owner.closeAudit(audit.id);
}

test('1. the first item appears in the stock list, which counts 1', async ({ page, owner }) => {
  await signIn(page, owner);
  await pressButton(page, 'Add');

  await fillGoldRing(page, 1);
  await getField(page, 'Barcode ID').fill('B100');
  await getField(page, 'Location').selectOption({ label: 'Showcase A' });
  await getField(page, 'Quantity').fill('1');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Gold ring RG-1 · Gold 18K Showcase A ×1')).toBeVisible();
  await expect(getText(page, '1 item')).toBeVisible();
});

test('2. a duplicate tag blocks saving', async ({ page, owner }) => {
  await owner.createItem({ productCode: 'RG-7', barcodeId: 'B100' });
  await signIn(page, owner);
  await pressButton(page, 'Add item');

  await fillGoldRing(page, 1);
  await getField(page, 'Barcode ID').fill('B100');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(/^Tag already on item/);
  expect(await owner.listRecords('items')).toHaveLength(1);
});

test('3. saving without a tag asks for one', async ({ page, owner }) => {
  await signIn(page, owner);
  await pressButton(page, 'Add');

  await fillGoldRing(page, 1);
  await pressButton(page, 'Save');

  await expect(getText(page, /A tag is required/)).toBeInViewport();
});

test('4. scanning a barcode opens its item', async ({ page, owner }) => {
  await createFiveRings(owner);
  await signIn(page, owner);
  await openTab(page, 'Scan');

  await showBarcode(page, 'B103');

  await expect(page.getByRole('heading', { name: 'RG-3' })).toBeVisible();
});

test('5. an unknown reader tag prefills the RFID field', async ({ page, owner }) => {
  await signIn(page, owner);
  await openTab(page, 'Scan');

  await readTags(page, 'R999');
  await expect(getText(page, 'Tag not registered')).toBeVisible();
  await pressButton(page, 'Add item with this tag');

  await expect(getField(page, 'RFID tag ID')).toHaveValue('R999');
});

test('6. filtering by gold and 22 karat shows one of three items', async ({ page, owner }) => {
  await owner.createItem({ name: 'Filigree bangle', karat: 22 });
  await owner.createItem({ karat: 18 });
  await owner.createItem({ metalType: 'Silver', karat: null });
  await signIn(page, owner);

  for (const [filterName, value] of [
    ['Metal', /^Gold/],
    ['Karat', /^22K/],
  ]) {
    await pressButton(page, filterName);
    await page.getByRole('checkbox', { name: value }).click();
    await pressButton(page, 'Done');
  }

  await expect(getButton(page, /CODE-\d+/)).toHaveText([/Filigree bangle/]);
});

test('7. four of five scanned closes as expected 5, found 4, missing 1', async ({
  page,
  owner,
}) => {
  await createFiveRings(owner);
  await signIn(page, owner);

  await startAuditAndScan(page, 'B101', 'B102', 'B103', 'B104');
  await finishAudit(page);

  await expectReportCounts(page, { Expected: 5, Found: 4, Missing: 1 });
});

test('8. a piece scanned twice counts once', async ({ page, owner }) => {
  await createFiveRings(owner);
  await signIn(page, owner);

  await startAuditAndScan(page, 'B101', 'B101');

  await expect(getText(page, /Already counted/)).toBeVisible();
  await expect.poll(() => owner.listRecords('audits')).toMatchObject([{ foundCount: 1 }]);
});

test('9. Export PDF shares a PDF that lists all five lines', async ({ page, owner }) => {
  await createFiveRings(owner);
  await createClosedAudit(owner, 'Year-end count', ['B101', 'B102']);
  await signIn(page, owner);
  await openTab(page, 'Audits');
  await pressButton(page, /^Year-end count/);

  const codes = await exportPdfCodes(page);

  expect(codes).toEqual(['RG-1', 'RG-2', 'RG-3', 'RG-4', 'RG-5']);
});

test('10. each past audit opens read-only with its own counts', async ({ page, owner }) => {
  await createFiveRings(owner);
  await createClosedAudit(owner, 'November', ['B101']);
  await createClosedAudit(owner, 'December', ['B101', 'B102', 'B103']);
  await signIn(page, owner);
  await openTab(page, 'Audits');

  await pressButton(page, /^November/);
  await expectReportCounts(page, { Expected: 5, Found: 1, Missing: 4 });
  await pressButton(page, 'Back');
  await pressButton(page, /^December/);

  await expectReportCounts(page, { Expected: 5, Found: 3, Missing: 2 });
  await expect(getButton(page, 'Scan').or(page.getByRole('checkbox'))).toHaveCount(0);
});

test('11. an offline adjustment reaches a second phone after reconnecting', async ({
  page,
  secondPage,
  owner,
  staff,
}) => {
  await owner.createItem({ name: 'Curb chain', quantity: 5 });
  await signIn(secondPage, staff);
  await signIn(page, owner);
  await page.context().setOffline(true);
  await pressButton(page, /^Curb chain/);
  await sellOnePiece(page);
  await expect(getText(page, 'Offline — changes will sync')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getText(secondPage, '×4')).toBeVisible({ timeout: 10_000 });
});

test('12. staff can neither delete an item nor close an audit', async ({ page, owner, staff }) => {
  await owner.createItem({ name: 'Curb chain' });
  await owner.startAudit({ name: 'Year-end count' });
  await signIn(page, staff);

  await pressButton(page, /^Curb chain/);
  await getButton(page, 'Duplicate').waitFor();
  await expect(getButton(page, 'Delete')).toHaveCount(0);

  await pressButton(page, 'Back');
  await openTab(page, 'Audits');
  await pressButton(page, /^Year-end count/);
  await getButton(page, 'Scan').waitFor();
  await expect(getButton(page, 'Close audit')).toHaveCount(0);
});
