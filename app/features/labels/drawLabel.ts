/** Lays out one label, for both the preview and the PDF. Lengths are in printer dots. */
import type { Item } from '@app/api/generated';
import { formatMetal, formatPrice, formatWeight } from '@app/domain/format';

import { convertBoxToDots, convertToDots } from './dots';
import type { Symbology } from './encodeTag';
import { type Box, LABEL_FORMATS } from './labelFormats';
import type { LabelSettings } from './labelSettings';
import { layOutText, type Paragraph, type TextLine } from './layOutText';
import { chooseSymbol, getSymbolArea, QUIET_ZONES, type TagSymbol } from './symbols';

export interface LabelDrawing {
  symbology: Symbology;
  /** The dark modules, as an SVG path. */
  symbolPath: string;
  textLines: TextLine[];
}

interface SymbolLayout {
  symbolBox: Box;
  captionBox: Box;
}

/** The PDF renderer has only system fonts. Android maps this name to its own sans-serif. */
export const LABEL_FONT_FAMILY = 'Arial';

// A monochrome driver blackens every dot that a shape touches, so an edge exactly on the boundary
// would widen each bar by a dot.
const MODULE_INSET = 1 / 32;
const TEXT_INSET_MM = 0.8;
const CAPTION_FONT_SIZE_MM = 2;
const CAPTION_HEIGHT_MM = 2.5;
const MAX_UNGROUPED_CAPTION_LENGTH = 13;
const MAX_CAPTION_LENGTH = 24;
const DATA_MATRIX_CAPTION_MAX_WIDTH_MM = 14;

export function getLabelTag({ barcodeId, rfidTagId }: Item): string {
  return barcodeId ?? rfidTagId ?? '';
}

function formatLabelWeight({ grossWeightG, netWeightG }: Item): string {
  if (grossWeightG !== null) {
    return formatWeight(grossWeightG);
  }
  return netWeightG === null ? '' : `Net ${formatWeight(netWeightG)}`;
}

function listParagraphs(item: Item, currencyNote: string): Paragraph[] {
  const paragraphs: Paragraph[] = [
    { text: item.productCode, fontWeight: 'bold' },
    { text: formatMetal(item), fontWeight: 'normal' },
    { text: formatLabelWeight(item), fontWeight: 'normal' },
    { text: item.price === null ? '' : formatPrice(item.price, currencyNote), fontWeight: 'bold' },
  ];
  return paragraphs.filter(({ text }) => text);
}

/** A long tag prints small, so it is grouped, and bold: at 203 dpi a thin `0` breaks into a `C`. */
function createCaption(tag: string): Paragraph {
  if (tag.length <= MAX_UNGROUPED_CAPTION_LENGTH) {
    return { text: tag, fontWeight: 'normal' };
  }
  const text = tag.length > MAX_CAPTION_LENGTH ? `…${tag.slice(1 - MAX_CAPTION_LENGTH)}` : tag;
  return { text: text.replace(/.{8}(?=.)/g, '$& '), fontWeight: 'bold' };
}

/** Centres the bars above the caption. */
function layOutCode128(symbol: TagSymbol, settings: LabelSettings): SymbolLayout {
  const { formatId, dpi } = settings;
  const area = getSymbolArea(settings);
  const content = convertBoxToDots(LABEL_FORMATS[formatId].symbolPanel, TEXT_INSET_MM, dpi);
  const captionHeight = Math.round(convertToDots(CAPTION_HEIGHT_MM, dpi));
  const width = symbol.columnCount * symbol.moduleSize;
  const height = content.height - captionHeight;
  return {
    symbolBox: { x: area.x + Math.floor((area.width - width) / 2), y: content.y, width, height },
    captionBox: { ...content, y: content.y + height, height: captionHeight },
  };
}

/** Centres the square and, to its right, the caption. */
function layOutDataMatrix(symbol: TagSymbol, settings: LabelSettings): SymbolLayout {
  const area = getSymbolArea(settings);
  const size = symbol.columnCount * symbol.moduleSize;
  const quietZone = QUIET_ZONES.datamatrix * symbol.moduleSize;
  const freeWidth = area.width - size - 2 * quietZone;
  const captionWidth = Math.min(
    freeWidth,
    convertToDots(DATA_MATRIX_CAPTION_MAX_WIDTH_MM, settings.dpi),
  );
  const x = area.x + quietZone + Math.floor((freeWidth - captionWidth) / 2);
  return {
    symbolBox: { x, y: area.y + Math.floor((area.height - size) / 2), width: size, height: size },
    captionBox: { ...area, x: x + size + quietZone, width: captionWidth },
  };
}

function traceRectangle({ x, y, width, height }: Box): string {
  const [left, top] = [x + MODULE_INSET, y + MODULE_INSET];
  const [right, bottom] = [x + width - MODULE_INSET, y + height - MODULE_INSET];
  return `M${left} ${top}H${right}V${bottom}H${left}z`;
}

function traceSymbol({ rows, moduleSize }: TagSymbol, box: Box): string {
  const height = box.height / rows.length;
  const rectangles = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/1+/g)].map(run => ({
      x: box.x + run.index * moduleSize,
      y: box.y + rowIndex * height,
      width: run[0].length * moduleSize,
      height,
    })),
  );
  return rectangles.map(traceRectangle).join('');
}

/** `item` must have a tag for which `findTagProblem` returns null. */
export function drawLabel(item: Item, settings: LabelSettings, currencyNote: string): LabelDrawing {
  const { formatId, dpi } = settings;
  const { textPanel, fontSize } = LABEL_FORMATS[formatId];
  const tag = getLabelTag(item);
  const symbol = chooseSymbol(tag, settings);
  if (!symbol) {
    throw new Error(`Tag ${tag} has no symbol in format ${formatId} at ${dpi} dpi`);
  }

  const layOutSymbol = symbol.symbology === 'code128' ? layOutCode128 : layOutDataMatrix;
  const { symbolBox, captionBox } = layOutSymbol(symbol, settings);
  const textBox = convertBoxToDots(textPanel, TEXT_INSET_MM, dpi);
  return {
    symbology: symbol.symbology,
    symbolPath: traceSymbol(symbol, symbolBox),
    textLines: [
      ...layOutText(listParagraphs(item, currencyNote), textBox, convertToDots(fontSize, dpi)),
      ...layOutText([createCaption(tag)], captionBox, convertToDots(CAPTION_FONT_SIZE_MM, dpi)),
    ],
  };
}
