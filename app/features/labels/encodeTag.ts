// The only importer of bwip-js. Metro's inline requires evaluate both at the first `encodeTag` call.
import bwipJs from 'bwip-js/generic';

export type Symbology = 'code128' | 'datamatrix';

/** A symbol without its quiet zone. In each row, `1` is a dark module and `0` a light one. */
export interface ModuleGrid {
  columnCount: number;
  rows: string[];
}

export function encodeTag(tag: string, symbology: Symbology): ModuleGrid {
  const [symbol] = bwipJs.raw(symbology, tag, {});
  if (!symbol) {
    throw new Error(`bwip-js returned no ${symbology} symbol for tag ${tag}`);
  }
  if ('sbs' in symbol) {
    // `sbs` holds the widths of alternating bars and spaces.
    const row = symbol.sbs.map((width, index) => (index % 2 ? '0' : '1').repeat(width)).join('');
    return { columnCount: row.length, rows: [row] };
  }
  const { pixs: modules, pixx: columnCount, pixy: rowCount } = symbol;
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    modules.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).join(''),
  );
  return { columnCount, rows };
}
