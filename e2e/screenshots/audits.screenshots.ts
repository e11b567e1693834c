import type { Page } from '@playwright/test';

import type { Item } from '../../app/api/generated';
import {
  changePhoneSettings,
  chooseOption,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressDialogButton,
  signIn,
} from '../support/actions';
import type { ApiUser } from '../support/ApiUser';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LONG_NAME =
  'Victorian hand-engraved filigree locket set with seed pearls, old mine cut diamonds and its original fitted leather case';

/** Starts an audit of all but one location, and counts it with every kind of discrepancy. */
async function countSampleStore({ owner, staff }: { owner: ApiUser; staff: ApiUser }) {
  const locations: { id: string; name: string }[] = await owner.listRecords('locations');
  const getLocationId = (name: string) => locations.find(location => location.name === name)!.id;
  const scopeLocationIds = locations.filter(({ name }) => name !== 'Workshop').map(({ id }) => id);
  const items: Item[] = await owner.listRecords('items');
  items.sort((first, second) => first.productCode.localeCompare(second.productCode));
  const stock = items.filter(item => item.status === 'in_stock');
  const expectedItems = stock.filter(item => scopeLocationIds.includes(item.locationId));
  const listSingles = (name: string) =>
    stock.filter(item => item.quantity === 1 && item.locationId === getLocationId(name));
  const [missingItem, soldItem, misplacedItem] = listSingles('Showcase A');
  const [shortLot, soldLot, overLot] = expectedItems.filter(item => item.quantity > 3);
  await owner.createItem({ name: LONG_NAME, locationId: getLocationId('Safe') });

  const audit = await owner.startAudit({ name: 'Year-end count', scopeLocationIds });
  const undercountedItems = [
    missingItem,
    soldItem,
    misplacedItem,
    shortLot,
    soldLot,
    ...listSingles('Safe').slice(0, 6),
  ];
  const countedItems = [
    ...expectedItems.flatMap(item =>
      Array<Item>(item.quantity - Number(undercountedItems.includes(item))).fill(item),
    ),
    ...listSingles('Workshop').slice(0, 2),
    overLot!,
  ];
  const tags = [...countedItems.map(item => item.barcodeId!), 'E28011700000020F5A1C9D07'];
  while (tags.length > 0) {
    await staff.scanTags(audit.id, tags.splice(0, 500));
  }
  await staff.recordEntries(audit.id, [
    { tag: misplacedItem!.barcodeId, locationId: getLocationId('Window') },
  ]);
  for (const item of [soldItem!, soldLot!]) {
    await staff.sellPieces(item.id, 1);
  }
  return audit;
}

async function openAudits(page: Page, user: ApiUser) {
  await signIn(page, user);
  await openTab(page, 'Audits');
}

async function scrollList(page: Page, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

test('starting an audit', async ({ page, owner }) => {
  await openAudits(page, owner);
  await captureScreen(page, 'audits-empty-store');
  await owner.createLocation('Safe');
  await owner.createItem({ productCode: 'RG-1042' });
  await getButton(page, 'Start your first audit').waitFor();
  await captureScreen(page, 'audits-empty');
  await pressButton(page, 'New audit');
  await chooseOption(page, 'Selected locations');
  await page.getByRole('checkbox', { name: 'Showcase A' }).click();
  await captureScreen(page, 'audit-new');
  await pressButton(page, 'Start audit');
  await page.getByRole('checkbox', { name: 'RG-1042 found' }).click();
  await captureScreen(page, 'audit-session-complete');
  await pressButton(page, 'Close audit');
  await pressDialogButton(page, 'Close audit');
  await pressButton(page, 'Apply corrections');
  await getText(page, 'Nothing to correct').waitFor();
  await captureScreen(page, 'audit-corrections-none');
});

test('counting', async ({ page, sampleStore }) => {
  await countSampleStore(sampleStore);
  await openAudits(page, sampleStore.owner);
  await captureScreen(page, 'audits');
  await pressButton(page, /^Year-end count/);
  await captureScreen(page, 'audit-session');
  await pressButton(page, /By metal/);
  await captureScreen(page, 'audit-session-weights');
  await pressDialogButton(page, 'Done');
  await getButton(page, /\d of \d+$/)
    .first()
    .click();
  await captureScreen(page, 'audit-session-line');
  await pressButton(page, 'Enter count');
  await captureScreen(page, 'audit-session-count');
  await pressDialogButton(page, 'Cancel');
  await openTab(page, /^Unexpected/);
  await captureScreen(page, 'audit-session-unexpected');
  await pressButton(page, 'Search this audit');
  await getField(page, 'Search').fill('chain');
  await captureScreen(page, 'audit-session-no-match');
  await openTab(page, /^Found/);
  await captureScreen(page, 'audit-session-search');
});

test('ending an audit', async ({ page, sampleStore }) => {
  await countSampleStore(sampleStore);
  await openAudits(page, sampleStore.owner);
  await pressButton(page, /^Year-end count/);
  await pressButton(page, 'Close audit');
  await getText(page, 'Close this audit?').waitFor();
  await captureScreen(page, 'audit-close');
  await pressDialogButton(page, 'Keep counting');
  await pressButton(page, 'More');
  await captureScreen(page, 'audit-session-menu');
  await pressButton(page, /^Discard audit/);
  await captureScreen(page, 'audit-discard');
  await pressDialogButton(page, 'Keep counting');
  await changePhoneSettings(page, { isOffline: true });
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'audit-session-offline');
});

test('staff', async ({ page, sampleStore }) => {
  const { owner, staff } = sampleStore;
  const audit = await countSampleStore(sampleStore);
  await openAudits(page, staff);
  await pressButton(page, /^Year-end count/);
  await captureScreen(page, 'audit-session-staff');
  await owner.closeAudit(audit.id);
  await getButton(page, 'Open report').waitFor();
  await captureScreen(page, 'audit-session-closed');
  await pressButton(page, 'Open report');
  await captureScreen(page, 'audit-report-staff');
  await pressButton(page, 'Back');
  const recount = await owner.startAudit({ name: 'Recount' });
  await pressButton(page, /^Recount/);
  await owner.sendRequest('DELETE', `/audits/${recount.id}`);
  await getButton(page, 'Back to audits').waitFor();
  await captureScreen(page, 'audit-session-discarded');
  await pressButton(page, 'Back to audits');
  await changePhoneSettings(page, { isOffline: true });
  await pressButton(page, /^Safe only/);
  await captureScreen(page, 'audit-report-unavailable');
});

test('the report and its corrections', async ({ page, sampleStore }) => {
  await sampleStore.owner.closeAudit((await countSampleStore(sampleStore)).id);
  await openAudits(page, sampleStore.owner);
  await pressButton(page, /^Year-end count/);
  await captureScreen(page, 'audit-report');
  await scrollList(page, 1000);
  await captureScreen(page, 'audit-report-locations');
  await pressButton(page, /^Showcase A/);
  await captureScreen(page, 'audit-report-location');
  await pressButton(page, 'Back');
  await scrollList(page, 3000);
  await captureScreen(page, 'audit-report-weights');

  await page.route('**/corrections?*', route => route.abort(), { times: 1 });
  await pressButton(page, 'Apply corrections');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'audit-corrections-error');
  await pressButton(page, 'Try again');
  await getButton(page, /^Apply \d+ corrections/).waitFor();
  await captureScreen(page, 'audit-corrections');
  await scrollList(page, 3000);
  await pressButton(page, 'Tick all');
  await captureScreen(page, 'audit-corrections-choices');
  await getButton(page, /Workshop →/)
    .first()
    .click();
  await captureScreen(page, 'audit-corrections-location');
  await pressDialogButton(page, 'Cancel');
  await pressButton(page, /^Apply \d+ corrections/);
  await getButton(page, 'Export PDF').waitFor();
  await scrollList(page, -3000);
  await captureScreen(page, 'audit-report-applied');
});

test.describe('a long report', () => {
  test.use({ sampleItemCount: 2500 });

  test('making its PDF', async ({ page, sampleStore }) => {
    await openAudits(page, sampleStore.owner);
    await pressButton(page, /^Full stock count/);
    // The first part renders, and the second stays pending.
    await page.route('**/preview/pdf', () => undefined);
    await page.route('**/preview/pdf', route => route.continue(), { times: 1 });
    await pressButton(page, 'Export PDF');
    await getText(page, /^40 of \d+ pages/).waitFor();
    await captureScreen(page, 'audit-report-pdf-progress');
  });
});
