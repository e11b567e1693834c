import {
  chooseOption,
  getButton,
  getText,
  openTab,
  pressAndReceiveFile,
  pressButton,
  showBarcode,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { decodeLabels, printLabels } from './support/labels';
import {
  chooseFile,
  createCsv,
  getCountTile,
  openImport,
  readSample,
} from './support/spreadsheets';

test('an imported item is found by the barcode on its printed label', async ({ page, owner }) => {
  await owner.createItem({ name: 'Already labelled' });
  await signIn(page, owner);
  await openImport(page);
  await chooseFile(page, createCsv('Code,Name', 'BG-1,22K filigree bangle', 'CH-2,Silver chain'));
  await pressButton(page, /^Default location/);
  await chooseOption(page, 'Showcase A');
  await pressButton(page, 'Import 2 items');
  await pressButton(page, 'Print labels');

  const labels = await decodeLabels(page, await printLabels(page));
  await pressButton(page, 'Close');
  await pressButton(page, 'See the stock');
  await openTab(page, 'Scan');
  await showBarcode(page, labels[0]!.tag);

  expect(labels).toHaveLength(2);
  await expect(page.getByRole('heading', { name: '22K filigree bangle' })).toBeVisible();
});

for (const [optionName, extension] of [
  ['Excel', 'xlsx'],
  ['CSV', 'csv'],
] as const) {
  test(`importing the ${extension} export changes nothing`, async ({ page, owner }) => {
    await owner.createItem({ barcodeId: '000123', notes: '=1+1', size: '2/6', price: 19.9 });
    await owner.createItem({ barcodeId: '8939010102358470001', grossWeightG: 1.8 });
    await signIn(page, owner);
    await openTab(page, 'Settings');
    await pressButton(page, 'Export stock');
    await chooseOption(page, optionName);

    const file = await pressAndReceiveFile(page, 'Export 2 items');
    await pressButton(page, 'Close');
    await openImport(page);
    await chooseFile(page, file);

    expect(file.name).toMatch(new RegExp(`^stock-[\\d-]{10}\\.${extension}$`));
    await expect(getCountTile(page, 'Unchanged: 2')).toBeVisible();
    await expect(getText(page, 'Your stock already matches this file.')).toBeVisible();
    await expect(getButton(page, 'Nothing to import')).toBeDisabled();
  });
}

test('a retry after a lost response imports each row once', async ({ page, owner }) => {
  await signIn(page, owner);
  await openImport(page);
  await chooseFile(page, readSample('clean.csv'));
  await page.route('**/commit', route => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButton(page, 'Import 3 items');
  await expect(getText(page, /nothing will be added twice/)).toBeVisible();

  await pressButton(page, 'Import 3 items');

  await expect(getText(page, '3 items added')).toBeVisible();
  expect(await owner.listRecords('items')).toHaveLength(3);
});

test('the answer to the decimal question decides the weight', async ({ page, owner }) => {
  await signIn(page, owner);
  await openImport(page);
  await chooseFile(page, readSample('ambiguous-decimal.csv'));
  await expect(getButton(page, 'Import 1 item')).toBeDisabled();

  await chooseOption(page, '1800 g');
  await pressButton(page, 'Import 1 item');

  await expect(getText(page, '1 item added')).toBeVisible();
  expect(await owner.listRecords('items')).toMatchObject([{ grossWeightG: 1800 }]);
});

test('a quantity changes only after the owner switches that on', async ({ page, owner }) => {
  await owner.createItem({ productCode: 'RG-1', quantity: 1 });
  await signIn(page, owner);
  await openImport(page);
  await chooseFile(page, createCsv('Code,Quantity', 'RG-1,5'));
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();

  await page.getByRole('switch', { name: 'Update quantity, status and location' }).click();

  await expect(getText(page, 'Quantity: 1 → 5')).toBeVisible();
  await expect(getButton(page, 'Update 1 item')).toBeEnabled();
});
