import fc from 'fast-check';

import { LABEL_FORMAT_IDS } from './labelFormats';
import { DEFAULT_LABEL_SETTINGS } from './labelSettings';
import { ALWAYS_FITTING_TAG_LENGTH, chooseSymbol, findTagProblem } from './symbols';

const RFID_TAG = 'E28011700000020F5A1C44B2';

it.each([
  ['20481357', 'dumbbell', 203, 'code128', 1],
  ['20481357', 'dumbbell', 300, 'code128', 2],
  ['20481357', 'sheet', 203, 'code128', 2],
  ['ABCDEFGH', 'dumbbell', 203, 'code128', 1],
  ['ABCDEFGHI', 'dumbbell', 203, 'datamatrix', 5],
  ['ABCDEFGHI', 'ratTail', 203, 'code128', 1],
  ['ABCDEFGH', 'dumbbell', 300, 'datamatrix', 7],
  [RFID_TAG, 'dumbbell', 203, 'datamatrix', 4],
  [RFID_TAG, 'sheet', 203, 'datamatrix', 3],
])(
  'prints %s on %s at %i dpi as %s with %i-dot modules',
  (tag, formatId, dpi, symbology, moduleSize) => {
    const symbol = chooseSymbol(tag, { formatId, dpi, isDataMatrixOnly: false });

    expect(symbol).toMatchObject({ symbology, moduleSize });
  },
);

it('prints a short tag as a Data Matrix on request', () => {
  const symbol = chooseSymbol('B100', { ...DEFAULT_LABEL_SETTINGS, isDataMatrixOnly: true });

  expect(symbol).toMatchObject({ symbology: 'datamatrix', columnCount: 10 });
});

it.each([
  ['É100', 'unsupportedCharacters'],
  ['戒指1', 'unsupportedCharacters'],
  ['TAG-'.repeat(32), 'tooLong'],
])('refuses %s as %s', (tag, expectedProblem) => {
  expect(findTagProblem(tag, DEFAULT_LABEL_SETTINGS)).toBe(expectedProblem);
  expect(chooseSymbol(tag, DEFAULT_LABEL_SETTINGS)).toBeNull();
});

it('accepts a long tag that encodes compactly', () => {
  expect(findTagProblem('12'.repeat(64), DEFAULT_LABEL_SETTINGS)).toBeNull();
});

it('fits every tag of ALWAYS_FITTING_TAG_LENGTH on every format', () => {
  const tags = fc.string({
    minLength: ALWAYS_FITTING_TAG_LENGTH,
    maxLength: ALWAYS_FITTING_TAG_LENGTH,
  });
  const allSettings = fc.record({
    formatId: fc.constantFrom(...LABEL_FORMAT_IDS),
    dpi: fc.constantFrom(203, 300),
  });

  fc.assert(
    fc.property(tags, allSettings, (tag, settings) => chooseSymbol(tag, settings) !== null),
    { seed: 1 },
  );
});
