import { extractText } from 'unpdf';

import {
  changePhoneSettings,
  chooseOption,
  pressButton,
  pressDialogButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { decodeLabels, openLabels, printLabels } from './support/labels';

const RFID_TAG = 'E28011700000020F5A1C44B2';

for (const formatName of ['Dumbbell', 'Rat-tail', 'A4 sheet']) {
  for (const dpi of [203, 300]) {
    test(`${formatName} labels made offline decode to their tags at ${dpi} dpi`, async ({
      page,
      owner,
    }) => {
      await owner.createItem({ barcodeId: '20481357', grossWeightG: 3.42, price: 1250 });
      await owner.createItem({ barcodeId: null, rfidTagId: RFID_TAG });
      await signIn(page, owner);
      await changePhoneSettings(page, { isOffline: true });
      await openLabels(page);
      await chooseOption(page, formatName);
      await pressButton(page, /^Resolution/);
      await chooseOption(page, `${dpi} dpi`);

      const labels = await decodeLabels(page, await printLabels(page), dpi);

      expect(labels.map(({ format, tag }) => `${format} ${tag}`).sort()).toEqual([
        'Code128 20481357',
        `DataMatrix ${RFID_TAG}`,
      ]);
    });
  }
}

test('a label prints the code, metal, weight and price as typed', async ({ page, owner }) => {
  await owner.createItem({
    productCode: '<b>&1',
    barcodeId: 'B1',
    grossWeightG: 3.42,
    price: 1250,
  });
  await signIn(page, owner);
  await openLabels(page);

  const { text } = await extractText(new Uint8Array(await printLabels(page)));

  expect(text.map(pageText => pageText.replace(/\s+/g, ' '))).toEqual([
    '<b>&1 Gold 18K 3.420 g 1,250 EUR B1',
  ]);
});

test('a sheet starts at the chosen label and continues on the next', async ({ page, owner }) => {
  await owner.createItem({ barcodeId: 'B2' });
  await owner.createItem({ barcodeId: 'B1' });
  await signIn(page, owner);
  await openLabels(page);
  await chooseOption(page, 'A4 sheet');
  await pressButton(page, /^Start at/);
  await chooseOption(page, 'Row 13, column 5');
  await pressDialogButton(page, 'Done');

  const labels = await decodeLabels(page, await printLabels(page));

  // To within 0.5 mm across, and 5 mm down the bars.
  expect(labels).toMatchObject([
    { tag: 'B1', pageIndex: 0, x: expect.closeTo(186.3, 0), y: expect.closeTo(280, -1) },
    { tag: 'B2', pageIndex: 1, x: expect.closeTo(23.7, 0), y: expect.closeTo(25, -1) },
  ]);
});
