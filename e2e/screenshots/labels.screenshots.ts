import { writeFile } from 'node:fs/promises';

import {
  changePhoneSettings,
  chooseOption,
  getText,
  openTab,
  pressButton,
  pressDialogButton,
  signIn,
} from '../support/actions';
import { test } from '../support/fixtures';
import { openLabels, printLabels, rasterisePdf } from '../support/labels';
import { LONG_NAME } from '../support/sampleValues';
import { captureScreen } from '../support/screenshots';

test('labels for the stock list', async ({ page, sampleStore }) => {
  await signIn(page, sampleStore.staff);
  await page.getByRole('searchbox').fill('ring');
  await openLabels(page);
  await captureScreen(page, 'labels');

  await chooseOption(page, 'Rat-tail');
  await captureScreen(page, 'labels-rat-tail');

  await chooseOption(page, 'A4 sheet');
  await captureScreen(page, 'labels-sheet');
  await pressButton(page, /^Start at/);
  await chooseOption(page, 'Row 3, column 2');
  await captureScreen(page, 'labels-start-position');
  await pressDialogButton(page, 'Done');

  await changePhoneSettings(page, { isOffline: true });
  await getText(page, /^Print one label/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'labels-printer-offline');
});

test('labels for no item, for one, and for unusual ones', async ({ page, owner }) => {
  await signIn(page, owner);
  await openTab(page, 'Settings');
  await pressButton(page, 'Labels');
  await captureScreen(page, 'labels-empty');

  for (const fields of [
    { productCode: 'BG-0205', name: LONG_NAME, barcodeId: 'TAG-'.repeat(32) },
    { productCode: 'RG-0007', barcodeId: 'КОЛЬЦО-7' },
    {
      productCode: 'BRIDAL-SET-2027-WG-0001-SAMPLE',
      barcodeId: 'CERTIFICATE-'.repeat(4),
      grossWeightG: 1250.5,
      price: 12500000,
    },
    { productCode: 'CH-0078', metalType: 'Silver', karat: null, barcodeId: 'B100' },
    {
      productCode: 'PD-0164',
      name: 'Sapphire pendant',
      barcodeId: null,
      rfidTagId: 'E28011700000020F5A1C44B2',
      grossWeightG: 4.01,
      price: 890,
    },
    { productCode: 'RG-1042', barcodeId: '20481357', grossWeightG: 3.42, price: 1250 },
  ]) {
    await owner.createItem(fields);
  }
  await getText(page, '6 items').waitFor();
  await captureScreen(page, 'labels-unprintable');

  for (const [formatName, fileStem] of [
    ['A4 sheet', 'sheet'],
    ['Rat-tail', 'rat-tail'],
    ['Dumbbell', 'dumbbell'],
  ] as const) {
    await chooseOption(page, formatName);
    const images = await rasterisePdf(page, await printLabels(page), 203);
    for (const [index, image] of images.entries()) {
      await writeFile(`build/screenshots/printed-${fileStem}-${index + 1}.png`, image);
    }
  }

  await pressButton(page, 'Close');
  await openTab(page, 'Stock');
  await pressButton(page, /^Sapphire pendant/);
  await pressButton(page, 'Print label');
  await captureScreen(page, 'labels-one-item');
});

test.describe('with 6,000 items', () => {
  test.use({ sampleItemCount: 6000 });

  test('labels in batches', async ({ page, sampleStore }) => {
    await signIn(page, sampleStore.owner);
    await openLabels(page);
    await captureScreen(page, 'labels-batches');

    // The request for the first part stays pending.
    await page.route('**/preview/pdf', () => undefined);
    await pressButton(page, /^Print labels/);
    await getText(page, 'Making the PDF').waitFor();
    await captureScreen(page, 'labels-progress');
  });
});
