import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import {
  changePhoneSettings,
  openTab,
  pressAndReceiveFile,
  pressButton,
  signIn,
} from './support/actions';
import type { ApiUser } from './support/ApiUser';
import { expect, test } from './support/fixtures';
import { LONG_NAME } from './support/sampleValues';

const TABLE_HEADER = 'Code Name Location Metal Unit weight Expected Counted Result';
const SAMPLE_CODE = /^[A-Z]{2}-\d+/gm;

async function exportReportOffline(page: Page, user: ApiUser, auditName: string) {
  await signIn(page, user);
  await changePhoneSettings(page, { isOffline: true });
  await openTab(page, 'Audits');
  await pressButton(page, new RegExp(`^${auditName}`));
  const { name, content } = await pressAndReceiveFile(page, 'Export PDF');
  const pdf = await getDocumentProxy(new Uint8Array(content));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { name, pageTexts: (await extractText(pdf)).text, width, height };
}

test('the PDF has the audit’s facts, its weights and every line as typed', async ({
  page,
  owner,
}) => {
  await owner.createItem({ productCode: 'RG-1', barcodeId: 'B1', name: '<b>Ring</b>' });
  await owner.createItem({ productCode: 'RG-2', barcodeId: 'B2', name: LONG_NAME });
  const tickedItem = await owner.createItem({ productCode: 'RG-3' });
  await owner.createItem({ productCode: 'RG-4', barcodeId: 'B4', quantity: 2 });
  await owner.createItem({ productCode: 'RG-5', grossWeightG: 3.42, price: 1250 });
  const audit = await owner.startAudit({ name: 'Audit 09/01/2027' });
  await owner.scanTags(audit.id, ['B1', 'B2', 'B4', 'B4', 'B4']);
  await owner.recordEntries(audit.id, [{ kind: 'increment', lineId: tickedItem.id }]);
  await owner.closeAudit(audit.id);

  const { name, pageTexts, width, height } = await exportReportOffline(page, owner, audit.name);

  expect(name).toMatch(/^audit-\d{4}-\d\d-\d\d-Audit-09-01-2027\.pdf$/);
  expect([width, height].map(points => Math.round((points / 72) * 25.4))).toEqual([210, 297]);
  expect(pageTexts).toHaveLength(1);
  for (const expectedText of [
    'Test Jewellers',
    `by ${owner.email} Scope All locations`,
    'Expected 5 Found 4 Short 0 Missing 1 Unexpected 0',
    'Gold 18K 3.420 g 1,250 EUR 1 3.420 g 1,250 EUR',
    `Discrepancies (2) ${TABLE_HEADER} RG-5 Signet ring Showcase A Gold 18K 3.420 g 1 0 Missing`,
    '2 3 Found 1 over',
    'RG-1 <b>Ring</b>',
    `RG-2 ${LONG_NAME}`,
    `Ticked by hand (${owner.email})`,
    'Signature',
    'Page 1 of 1',
  ]) {
    expect(pageTexts[0]!.replace(/\s+/g, ' ')).toContain(expectedText);
  }
});

test.describe('with 5,000 lines', () => {
  test.use({ sampleItemCount: 5000 });

  test('the PDF has every row once, below a header, on numbered pages', async ({
    page,
    sampleStore,
  }) => {
    const { pageTexts } = await exportReportOffline(page, sampleStore.owner, 'Full stock count');

    const printedCodes = pageTexts.flatMap(text => text.match(SAMPLE_CODE) ?? []);
    const [audit] = await sampleStore.owner.listRecords('audits');
    const { results } = await sampleStore.owner.sendRequest(
      'GET',
      `/audits/${audit.id}/lines?limit=5000`,
    );
    const expectedCodes = results.map((line: { productCode: string }) => line.productCode);
    expect(printedCodes.sort()).toEqual(expectedCodes.filter(Boolean).sort());
    expect(pageTexts.length).toBeGreaterThan(100);
    pageTexts.forEach((text, index) => {
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
      expect(text.split(TABLE_HEADER)[0]!.match(SAMPLE_CODE)).toBeNull();
    });
  });
});
