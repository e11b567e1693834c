import { buildItem } from '@dev/testing/factories';

import { drawLabel } from './drawLabel';
import { DEFAULT_LABEL_SETTINGS } from './labelSettings';

function drawDumbbell(fields) {
  const item = buildItem({ productCode: 'RG-1', barcodeId: 'B1', ...fields });
  return drawLabel(item, DEFAULT_LABEL_SETTINGS, 'EUR');
}

it.each([
  [{ grossWeightG: 3.42, price: 1250 }, ['RG-1', 'Gold 18K', '3.420\u00a0g', '1,250 EUR', 'B1']],
  [{ netWeightG: 3.32 }, ['RG-1', 'Gold 18K', 'Net 3.320\u00a0g', 'B1']],
  [{ rfidTagId: 'R1' }, ['RG-1', 'Gold 18K', 'B1']],
  [
    { rfidTagId: 'E28011700000020F5A1C44B2', barcodeId: null },
    ['RG-1', 'Gold 18K', 'E2801170', '0000020F', '5A1C44B2'],
  ],
])('prints the lines of an item with %j', (fields, expectedLines) => {
  expect(drawDumbbell(fields).textLines.map(({ text }) => text)).toEqual(expectedLines);
});

it('keeps the longest code and price whole and on the label', () => {
  const { textLines } = drawDumbbell({
    productCode: 'W'.repeat(30),
    grossWeightG: 9999.999,
    price: 999999999.99,
  });

  const text = textLines.map(line => line.text).join('');
  expect(text).toContain('W'.repeat(30));
  expect(text).toContain('999,999,999.99');
  // 11 mm is 88 dots.
  expect(textLines.filter(({ y, fontSize }) => y - fontSize < 0 || y > 88)).toEqual([]);
});

function listBarEdges(barcodeId) {
  const bars = [...drawDumbbell({ barcodeId }).symbolPath.matchAll(/M([\d.]+) [\d.]+H([\d.]+)/g)];
  return bars.flatMap(([, left, right]) => [Number(left), Number(right)]);
}

it('keeps both quiet zones of the widest Code 128 on the panel', () => {
  const edges = listBarEdges('ABCDEFGH').map(Math.round);

  // The panel spans dots 280 to 431.
  expect([edges[0], edges.at(-1)]).toEqual([294, 417]);
});

it('draws each bar just inside whole dots', () => {
  const fractions = listBarEdges('20481357').map(edge => edge % 1);

  expect([...new Set(fractions)]).toEqual([0.03125, 0.96875]);
});
