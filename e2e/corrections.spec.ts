import type { Page } from '@playwright/test';

import {
  chooseOption,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  signIn,
} from './support/actions';
import type { ApiUser } from './support/ApiUser';
import { expect, test } from './support/fixtures';

function fetchItem(owner: ApiUser, item: { id: string }) {
  return owner.sendRequest('GET', owner.getItemPath(item.id));
}

async function closeAndOpenCorrections(page: Page, owner: ApiUser, audit: { id: string }) {
  await owner.closeAudit(audit.id);
  await signIn(page, owner);
  await openTab(page, 'Audits');
  await pressButton(page, /^Audit Closed/);
  await pressButton(page, 'Apply corrections');
}

async function enterQuantity(page: Page, quantity: string) {
  await pressButton(page, /Enter quantity/);
  await getField(page, 'Quantity').fill(quantity);
  await pressButton(page, 'Set quantity');
}

async function applyAndWait(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await expect(getText(page, /^Corrections applied/)).toBeVisible();
}

test('the defaults correct missing and short items, and nothing else', async ({ page, owner }) => {
  const missingItem = await owner.createItem();
  const soldItem = await owner.createItem();
  const shortLot = await owner.createItem({ barcodeId: 'SHORT', quantity: 3 });
  const overLot = await owner.createItem({ barcodeId: 'OVER', quantity: 2 });
  const audit = await owner.startAudit();
  await owner.scanTags(audit.id, ['SHORT', 'SHORT', 'OVER', 'OVER', 'OVER']);
  await owner.sellPieces(soldItem.id, 1);
  await closeAndOpenCorrections(page, owner, audit);
  await expect(getText(page, /Sold since the audit started/)).toBeVisible();
  await expect(getText(page, '1 optional correction is not ticked.')).toBeVisible();

  await applyAndWait(page, 'Apply 2 corrections');

  await expect(getButton(page, 'Apply corrections')).toBeHidden();
  expect(await fetchItem(owner, missingItem)).toMatchObject({ status: 'missing' });
  expect(await fetchItem(owner, soldItem)).toMatchObject({ status: 'sold' });
  expect(await fetchItem(owner, shortLot)).toMatchObject({ quantity: 2 });
  expect(await fetchItem(owner, overLot)).toMatchObject({ quantity: 2 });
});

test('ticked pieces move to where they were found, or to a chosen location', async ({
  page,
  owner,
}) => {
  const safe = await owner.createLocation('Safe');
  const workshop = await owner.createLocation('Workshop');
  const misplacedItem = await owner.createItem({ productCode: 'RG-1', barcodeId: 'B1' });
  const unexpectedItem = await owner.createItem({
    name: 'Eternity band',
    barcodeId: 'B2',
    locationId: workshop.id,
  });
  const audit = await owner.startAudit({ scopeLocationIds: [owner.locationId, safe.id] });
  await owner.recordEntries(audit.id, [{ tag: 'B1', locationId: safe.id }, { tag: 'B2' }]);
  await closeAndOpenCorrections(page, owner, audit);

  await page.getByRole('checkbox', { name: 'Move RG-1' }).click();
  await pressButton(page, /^Eternity band/);
  await chooseOption(page, 'Safe');
  await applyAndWait(page, 'Apply 2 corrections');

  expect(await fetchItem(owner, misplacedItem)).toMatchObject({ locationId: safe.id });
  expect(await fetchItem(owner, unexpectedItem)).toMatchObject({ locationId: safe.id });
});

test.describe('a lot of 10 with 8 counted and 3 sold', () => {
  let lot: { id: string };

  test.beforeEach(async ({ page, owner }) => {
    lot = await owner.createItem({ barcodeId: 'LOT', quantity: 10 });
    const audit = await owner.startAudit();
    await owner.scanTags(audit.id, Array(8).fill('LOT'));
    await owner.sellPieces(lot.id, 3);
    await closeAndOpenCorrections(page, owner, audit);
    await expect(getText(page, /Counted 8 of 10\s−3 Sold/)).toBeVisible();
  });

  test('is left as it is by default', async ({ page, owner }) => {
    await applyAndWait(page, 'Finish without changes');

    expect(await fetchItem(owner, lot)).toMatchObject({ quantity: 7 });
  });

  test('asks for the quantity again after another sale, and then takes it', async ({
    page,
    owner,
  }) => {
    await enterQuantity(page, '5');
    await owner.sellPieces(lot.id, 1);
    await pressButton(page, 'Apply 1 correction');
    await expect(
      getText(page, 'The stock has changed. Review the corrections again.'),
    ).toBeVisible();

    await enterQuantity(page, '4');
    await applyAndWait(page, 'Apply 1 correction');

    expect(await fetchItem(owner, lot)).toMatchObject({ quantity: 4 });
  });
});
