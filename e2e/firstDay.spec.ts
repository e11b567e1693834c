import { getField, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  chooseNewLocation,
  expectReportCounts,
  exportPdfCodes,
  fillGoldRing,
  finishAudit,
  readTags,
  signUp,
  startAuditAndScan,
} from './support/flows';

test('a new user goes from sign-up to the PDF of a count', async ({ page }) => {
  await test.step('sign up and create a store', async () => {
    await signUp(page);
    await getField(page, 'Store name').fill('Test Jewellers');
    await pressButton(page, 'Create store');
  });

  await test.step('add five tagged pieces', async () => {
    for (const number of [1, 2, 3, 4, 5]) {
      await pressButton(page, /^Add( item)?$/);
      await fillGoldRing(page, number);
      await getField(page, 'RFID tag ID').fill(`R10${number}`);
      if (number === 1) {
        await chooseNewLocation(page, 'Showcase A');
      }
      await pressButton(page, 'Save');
      await pressButton(page, 'Back');
    }
  });

  await test.step('find one with the reader', async () => {
    await openTab(page, 'Scan');
    await readTags(page, 'r103');
    await expect(page.getByRole('heading', { name: 'RG-3' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('count four of them', async () => {
    await startAuditAndScan(page, 'R101', 'R102', 'R103', 'R104');
    await finishAudit(page);
    await expectReportCounts(page, { Expected: 5, Found: 4, Missing: 1 });
  });

  await test.step('export the PDF', async () => {
    expect(await exportPdfCodes(page)).toEqual(['RG-1', 'RG-2', 'RG-3', 'RG-4', 'RG-5']);
  });
});
