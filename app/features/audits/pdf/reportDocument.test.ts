import fc from 'fast-check';

import { computeAuditWeights } from '@app/domain/audits/auditWeights';
import { createBuckets } from '@app/domain/replica/buckets';
import { buildAudit, buildEntry, buildLine } from '@dev/testing/factories';

import { stackBlocks } from './drawing';
import { buildReportDocument, getReportFileName } from './reportDocument';
import { paginateSections } from './tables';

const CLOSING = {
  status: 'closed',
  closedAt: '2027-01-09T12:00:00',
  closedByEmail: 'owner@example.com',
};

function buildPages(lineFields, name = 'Audit') {
  const sortedLines = lineFields.map(buildLine);
  const { pageCount, buildPageHtml } = buildReportDocument({
    store: { name, currencyNote: 'EUR' },
    locationsById: {},
    audit: buildAudit({ ...CLOSING, name }),
    sortedLines,
    weights: computeAuditWeights(createBuckets(sortedLines)),
  });
  return Array.from({ length: pageCount }, (_, index) => buildPageHtml(index));
}

it.each([
  ['Audit 09/01/2027', 'audit-2027-01-09-Audit-09-01-2027.pdf'],
  ['../#1? 100%', 'audit-2027-01-09-1-100.pdf'],
  ['جرد 盘点 மோதிரம்', 'audit-2027-01-09-جرد-盘点-மோதிரம்.pdf'],
  ['???', 'audit-2027-01-09-report.pdf'],
  ['💍'.repeat(80), `audit-2027-01-09-${'💍'.repeat(56)}.pdf`],
])('names the file of the audit %s', (name, expectedFileName) => {
  expect(getReportFileName(buildAudit({ ...CLOSING, name }))).toBe(expectedFileName);
});

it('escapes every text of the user', () => {
  const markup = '<b>Ring</b>';

  const [html] = buildPages(
    [{ name: markup, productCode: markup, locationName: markup, metalType: markup }],
    markup,
  );

  expect(html).not.toContain('<b>');
  expect(html).toContain('&#60;b&#62;Ring&#60;/b&#62;');
});

it('lists discrepancies first, and leaves out a removed line', () => {
  const [html] = buildPages([
    { productCode: 'L-found', countedQty: 1 },
    { productCode: 'L-over', expectedQty: 5, countedQty: 6 },
    { productCode: 'L-removed', isExpected: false },
    { productCode: 'L-extra', isExpected: false, countedQty: 1 },
    { productCode: 'L-missing' },
  ]);

  expect(html.match(/L-\w+/g)).toEqual(['L-missing', 'L-extra', 'L-over', 'L-found']);
});

it.each([
  [
    '2 pieces missing · 6.840\u00a0g · 2,500 EUR · RFID R1 · Barcode B1',
    {
      expectedQty: 3,
      countedQty: 1,
      grossWeightG: 3.42,
      price: 1250,
      rfidTagId: 'R1',
      barcodeId: 'B1',
    },
  ],
  ['3,750 EUR', { expectedQty: 3, countedQty: 3, price: 1250 }],
  ['1 over', { expectedQty: 5, countedQty: 6 }],
  ['Sold during the audit', { stockChange: 'sold', soldQty: 1 }],
  ['1 missing or short item was sold or removed', { stockChange: 'sold', soldQty: 1 }],
  ['1 missing or short item was scanned after', { entries: [buildEntry({ isLate: true })] }],
  [
    'Ticked by hand (owner@example.com)',
    { countedQty: 1, entries: [buildEntry({ kind: 'increment' })] },
  ],
])('prints "%s"', (expectedText, lineFields) => {
  expect(buildPages([lineFields])[0]).toContain(expectedText);
});

it('names each user who counted before the close once', () => {
  const [html] = buildPages([
    { countedQty: 1, entries: [buildEntry({ userEmail: 'staff@example.com' }), buildEntry()] },
    { countedQty: 1, entries: [buildEntry()] },
    { entries: [buildEntry({ userEmail: 'late@example.com', isLate: true })] },
  ]);

  expect(html).toContain('>owner@example.com, staff@example.com<');
});

it('places each row once, below a header, within the page height', () => {
  const createBlock = (height, text) => ({ height, draw: () => `[${text}]` });
  const rowHeights = fc.array(fc.integer({ min: 10, max: 150 }), { minLength: 1, maxLength: 40 });

  fc.assert(
    fc.property(fc.array(rowHeights, { minLength: 1 }), tables => {
      const header = createBlock(30, 'header');
      const sections = tables.map(heights => ({
        header,
        continuedHeader: header,
        rows: heights.map(height => createBlock(height, height)),
      }));

      const pages = paginateSections(sections, 200).map(stackBlocks);

      const texts = pages.map(page => page.draw().match(/(?<=\[)\w+/g));
      expect(Math.max(...pages.map(page => page.height))).toBeLessThanOrEqual(200);
      expect(texts.every(page => page[0] === 'header' && page.at(-1) !== 'header')).toBe(true);
      expect(
        texts
          .flat()
          .filter(text => text !== 'header')
          .map(Number),
      ).toEqual(tables.flat());
    }),
    { seed: 1 },
  );
});
