/** Tables, and how they are divided into pages. */
import { LIGHT_COLORS } from '@app/theme/colors';

import {
  type Block,
  CONTENT_WIDTH,
  createRectangle,
  createSpacer,
  createText,
  FULL_WIDTH,
  overlayBlocks,
  stackBlocks,
  type TextBox,
  type TextStyle,
} from './drawing';

const CELL_PADDING_X = 3;
const CELL_PADDING_Y = 2.5;
const HEADER_HEIGHT = 16;
const SECTION_GAP = createSpacer(14);
const ROW_END = stackBlocks([
  createSpacer(2),
  createRectangle(FULL_WIDTH, 0.5, LIGHT_COLORS.separator),
]);

export interface Column extends TextBox {
  label: string;
}

export interface Cell extends TextStyle {
  text: string;
}

/** Blocks that are never split. Each page that has some of `rows` starts them with a header. */
export interface Section {
  header?: Block;
  continuedHeader?: Block;
  rows: Block[];
}

/** The widths must add up to `CONTENT_WIDTH`. */
export function createColumns(
  definitions: [label: string, width: number, alignment?: 'right'][],
): Column[] {
  let end = 0;
  return definitions.map(([label, width, alignment]) => {
    const x = end + CELL_PADDING_X;
    end += width;
    return { label, x, width: width - 2 * CELL_PADDING_X, isRightAligned: alignment === 'right' };
  });
}

/** Each of `notes` gets a line below the cells, from the second column on. */
export function createRow(columns: Column[], cells: Cell[], notes: string[] = []): Block {
  const cellBlocks = cells.map((cell, index) =>
    createText(cell.text, columns[index]!, cell, CELL_PADDING_Y),
  );
  const noteBlocks = notes.map(note => {
    const { x } = columns[1]!;
    return createText(note, { x, width: CONTENT_WIDTH - x }, { font: 'note' });
  });
  return stackBlocks([overlayBlocks(cellBlocks), ...noteBlocks, ROW_END]);
}

export function createTable(title: string, columns: Column[], rows: Block[]): Section {
  const labels = overlayBlocks([
    createRectangle(FULL_WIDTH, HEADER_HEIGHT, LIGHT_COLORS.background),
    ...columns.map(column =>
      createText(
        column.label,
        column,
        { font: 'label', color: 'secondaryText' },
        CELL_PADDING_Y + 1,
      ),
    ),
  ]);
  const createHeader = (text: string) =>
    stackBlocks([createText(text, FULL_WIDTH, { font: 'heading' }), createSpacer(4), labels]);
  return {
    header: createHeader(title),
    continuedHeader: createHeader(`${title}, continued`),
    rows,
  };
}

/** Returns the blocks of each page. A header is never the last block of its page. */
export function paginateSections(sections: Section[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let freeHeight = 0;
  for (const { header, continuedHeader, rows } of sections) {
    rows.forEach((row, index) => {
      const prependHeader = (block: Block | undefined) => (block ? stackBlocks([block, row]) : row);
      let block = index === 0 ? stackBlocks([SECTION_GAP, prependHeader(header)]) : row;
      if (block.height > freeHeight) {
        block = prependHeader(index === 0 ? header : continuedHeader);
        pages.push([]);
        freeHeight = pageHeight;
      }
      pages.at(-1)!.push(block);
      freeHeight -= block.height;
    });
  }
  return pages;
}
