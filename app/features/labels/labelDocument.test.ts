import { buildItem } from '@dev/testing/factories';

import { createLabelDocument } from './labelDocument';
import { DEFAULT_LABEL_SETTINGS } from './labelSettings';

const ITEMS = ['A/1', 'A/2', 'A/3'].map(productCode => buildItem({ productCode }));

it.each([
  ['dumbbell', 0, { pageWidthPt: 154, pageHeightPt: 32, pageCount: 3 }],
  ['ratTail', 0, { pageWidthPt: 256, pageHeightPt: 37, pageCount: 3 }],
  ['sheet', 62, { pageWidthPt: 596, pageHeightPt: 842, pageCount: 1 }],
  ['sheet', 63, { pageCount: 2 }],
])('paginates 3 %s labels from position %i', (formatId, startPosition, expectedPages) => {
  const settings = { ...DEFAULT_LABEL_SETTINGS, formatId };

  const labelDocument = createLabelDocument(
    ITEMS,
    { start: 0, end: 3, startPosition },
    settings,
    '',
  );

  expect(labelDocument).toMatchObject(expectedPages);
});

it('starts a later batch at its first item, and names the range', () => {
  const batch = { start: 1, end: 3, startPosition: 0 };

  const labelDocument = createLabelDocument(ITEMS, batch, DEFAULT_LABEL_SETTINGS, '');

  expect(labelDocument.buildPageHtml(0)).toContain('>A/2<');
  expect(labelDocument.fileName).toMatch(/^labels-[\d-]{10}-2-to-3\.pdf$/);
});
