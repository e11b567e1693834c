import type { Page } from '@playwright/test';

import {
  changePhoneSettings,
  chooseOption,
  getButton,
  getText,
  openTab,
  pressButton,
  pressDialogButton,
  signIn,
} from '../support/actions';
import { test } from '../support/fixtures';
import { LONG_NAME } from '../support/sampleValues';
import { captureScreen } from '../support/screenshots';
import {
  chooseFile,
  createCsv,
  getCountTile,
  openImport,
  readSample,
} from '../support/spreadsheets';

/** Delays the next request to `url` until the returned function is called. */
async function holdRequest(page: Page, url: string) {
  let releaseRequest!: () => void;
  const release = new Promise<void>(resolve => (releaseRequest = resolve));
  await page.route(url, route => release.then(() => route.continue()), { times: 1 });
  return releaseRequest;
}

test('import, from the file to the defaults', async ({ page, owner }) => {
  await signIn(page, owner);
  await openImport(page);
  await captureScreen(page, 'import');

  await chooseFile(page, { name: 'stock.pdf', content: Buffer.from('%PDF-1.7') });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-refused');

  const releaseUpload = await holdRequest(page, '**/imports');
  await chooseFile(page, createCsv('Code,Name', 'RG-1,Gold band', 'CH-2,Curb chain'));
  await captureScreen(page, 'import-uploading');
  releaseUpload();
  await getButton(page, /^Default location/).waitFor();
  await captureScreen(page, 'import-defaults');

  const releaseUpdate = await holdRequest(page, '**/imports/*');
  await pressButton(page, /^Default location/);
  await chooseOption(page, 'Showcase A');
  await captureScreen(page, 'import-checking');
  releaseUpdate();
  await getButton(page, /^Default location.*Showcase A/).waitFor();
});

test('import, from the preview to the result', async ({ page, owner }) => {
  await signIn(page, owner);
  await openImport(page);
  await chooseFile(page, readSample('tag-report.xlsx'));
  await getCountTile(page, 'New: 4').waitFor();
  await captureScreen(page, 'import-preview');
  await getText(page, 'Worked out for you').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-derived');
  await getText(page, /^Row \d+ · /)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-skipped');

  await openTab(page, /^Columns/);
  await captureScreen(page, 'import-columns');
  await pressButton(page, /^Pieces/);
  await captureScreen(page, 'import-column-fields');
  await pressDialogButton(page, 'Cancel');

  const releaseCommit = await holdRequest(page, '**/commit');
  await pressButton(page, 'Import 4 items');
  await captureScreen(page, 'import-saving');
  releaseCommit();
  await getText(page, '4 items added').waitFor();
  await captureScreen(page, 'import-result');
});

test('import with problems, a question and updates', async ({ page, owner }) => {
  await owner.createItem({ productCode: 'RG-1', name: 'Solitaire ring', price: 1250 });
  await owner.createItem({ productCode: 'BG-2', name: LONG_NAME, grossWeightG: 21.075 });
  await signIn(page, owner);
  await openImport(page);

  await chooseFile(page, readSample('invalid-rows.csv'));
  await getText(page, /^Row 5 · /).evaluate(row => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'import-problems');
  await pressButton(page, 'Import 1 item');
  await captureScreen(page, 'import-problems-confirmation');
  await pressDialogButton(page, 'Cancel');

  await chooseFile(page, readSample('ambiguous-decimal.csv'));
  await getText(page, 'One question').waitFor();
  await captureScreen(page, 'import-question');

  await chooseFile(
    page,
    createCsv('Code,Gross weight,Price,Qty', 'RG-1,3.42,1390,2', 'BG-2,21.1,,1'),
  );
  await getText(page, /^BG-2 · /).evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'import-updates');

  await page.route('**/imports/*', route => route.abort(), { times: 1 });
  await page.getByRole('switch').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'import-error');
  await pressButton(page, 'Try again');
  await getButton(page, 'Update 2 items').waitFor();

  await changePhoneSettings(page, { isOffline: true });
  await captureScreen(page, 'import-offline');
  await changePhoneSettings(page, { isOffline: false });
  await pressButton(page, 'Update 2 items');
  await getText(page, '2 items updated').waitFor();
  await captureScreen(page, 'import-result-updates');
});

test('export', async ({ page, owner, staff }) => {
  await signIn(page, owner);
  await openTab(page, 'Settings');
  await pressButton(page, 'Export stock');
  await captureScreen(page, 'export-empty');

  await owner.createItem();
  await getButton(page, 'Export 1 item').waitFor();
  await captureScreen(page, 'export');

  await changePhoneSettings(page, { isOffline: true });
  await captureScreen(page, 'export-offline');

  const membersPath = `${owner.storePath}/members`;
  await owner.sendRequest('PATCH', `${membersPath}/${staff.userId}`, { role: 'owner' });
  await owner.sendRequest('PATCH', `${membersPath}/${owner.userId}`, { role: 'staff' });
  await changePhoneSettings(page, { isOffline: false });
  await getText(page, 'For owners only').waitFor();
  await captureScreen(page, 'export-staff');
});
