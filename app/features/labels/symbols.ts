/** Chooses a tag's symbology and module size. Lengths are in printer dots unless named otherwise. */
import { convertBoxToDots, convertToDots } from './dots';
import { encodeTag, type ModuleGrid, type Symbology } from './encodeTag';
import { type Box, LABEL_FORMATS } from './labelFormats';
import type { LabelSettings } from './labelSettings';

export interface TagSymbol extends ModuleGrid {
  symbology: Symbology;
  moduleSize: number;
}

export type TagProblem = 'unsupportedCharacters' | 'tooLong';

/** In modules, on each side, as ISO/IEC 15417 and 16022 require. */
export const QUIET_ZONES: Record<Symbology, number> = { code128: 10, datamatrix: 1 };

const MAX_MODULE_SIZES_MM: Record<Symbology, number> = { code128: 0.38, datamatrix: 0.65 };
const MIN_DATA_MATRIX_MODULE_SIZE_MM = 0.25;
// Keeps the quiet zone on the label when the roll drifts.
const EDGE_TOLERANCE_MM = 0.4;

// Readers disagree on the character set of other bytes, so they would report a different tag.
const PRINTABLE_ASCII = /^[ -~]+$/;
// Every format has room for a 32 × 32 Data Matrix, which holds 62 characters.
export const ALWAYS_FITTING_TAG_LENGTH = 56;

/** The area for the symbol with its quiet zone and its caption. */
export function getSymbolArea({ formatId, dpi }: LabelSettings): Box {
  return convertBoxToDots(LABEL_FORMATS[formatId].symbolPanel, EDGE_TOLERANCE_MM, dpi);
}

function fitSymbol(tag: string, symbology: Symbology, settings: LabelSettings): TagSymbol | null {
  const { formatId, dpi } = settings;
  const area = getSymbolArea(settings);
  const [availableLength, minModuleSizeMm] =
    symbology === 'code128'
      ? [area.width, LABEL_FORMATS[formatId].minBarWidth]
      : [area.height, MIN_DATA_MATRIX_MODULE_SIZE_MM];

  const grid = encodeTag(tag, symbology);
  const moduleSize = Math.floor(
    Math.min(
      availableLength / (grid.columnCount + 2 * QUIET_ZONES[symbology]),
      convertToDots(MAX_MODULE_SIZES_MM[symbology], dpi),
    ),
  );
  return moduleSize >= convertToDots(minModuleSizeMm, dpi)
    ? { ...grid, symbology, moduleSize }
    : null;
}

/** Returns a Code 128 if that fits, else a Data Matrix, else null. */
export function chooseSymbol(tag: string, settings: LabelSettings): TagSymbol | null {
  if (!PRINTABLE_ASCII.test(tag)) {
    return null;
  }
  const code128 = settings.isDataMatrixOnly ? null : fitSymbol(tag, 'code128', settings);
  return code128 ?? fitSymbol(tag, 'datamatrix', settings);
}

/** Says why `chooseSymbol` returns null. Encoding takes milliseconds, so usual tags skip it. */
export function findTagProblem(tag: string, settings: LabelSettings): TagProblem | null {
  if (!PRINTABLE_ASCII.test(tag)) {
    return 'unsupportedCharacters';
  }
  return tag.length <= ALWAYS_FITTING_TAG_LENGTH || chooseSymbol(tag, settings) ? null : 'tooLong';
}
