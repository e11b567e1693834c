import fc from 'fast-check';

import { wrapText } from './wrapText';

it.each([
  ['Signet ring', ['Signet ring']],
  ['Rose gold eternity band', ['Rose gold', 'eternity', 'band']],
  ['E28011700000020F', ['E28011700', '000020F']],
  ['足金花丝镶嵌戒指', ['足金花丝镶', '嵌戒指']],
  ['மோதிரம்', ['மோதிர', 'ம்']],
])('wraps %s in 6 em', (text, expectedLines) => {
  expect(wrapText(text, 6)).toEqual(expectedLines);
});

it('loses no character when it wraps', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), text => {
      expect(wrapText(text, 6).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 1 },
  );
});
