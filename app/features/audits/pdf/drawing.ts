/**
 * The report's pages are SVG, in points. The app places every line of text itself, so a row's
 * height is known before rendering and does not depend on the phone's fonts.
 */
import { escapeHtml } from '@app/features/documents/escapeHtml';
import { wrapText } from '@app/features/documents/wrapText';
import { LIGHT_COLORS } from '@app/theme/colors';

export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;
export const PAGE_MARGIN = 36;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;

const FONTS = {
  title: { size: 20, lineHeight: 26, css: 'font-family:Georgia,serif;font-weight:700' },
  figure: { size: 17, lineHeight: 22, css: 'font-weight:700' },
  heading: { size: 11, lineHeight: 15, css: 'font-weight:700' },
  strong: { size: 8, lineHeight: 11, css: 'font-weight:700' },
  body: { size: 8, lineHeight: 11, css: '' },
  label: { size: 7, lineHeight: 11, css: 'font-weight:700' },
  note: { size: 7, lineHeight: 10, css: '' },
};

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'accent',
  'success',
  'warning',
  'danger',
  'info',
] as const;

export const REPORT_CSS = [
  // Font fallback can choose Noto Sans Grantha for a Tamil word, and that lacks Tamil vowel signs.
  'svg{display:block;font-family:"Helvetica Neue",Roboto,Arial,"Noto Sans Tamil",sans-serif}',
  'text{unicode-bidi:plaintext;text-rendering:geometricPrecision}',
  ...Object.entries(FONTS).map(([name, { size, css }]) => `.${name}{font-size:${size}px;${css}}`),
  ...TEXT_COLORS.map(name => `.${name}{fill:${LIGHT_COLORS[name]}}`),
].join('');

/** A horizontal strip of a page. `draw` returns its SVG with the strip's top at y = 0. */
export interface Block {
  height: number;
  draw: () => string;
}

export interface TextStyle {
  font?: keyof typeof FONTS;
  color?: (typeof TEXT_COLORS)[number];
}

export interface TextBox {
  x: number;
  width: number;
  isRightAligned?: boolean;
}

export const FULL_WIDTH: TextBox = { x: 0, width: CONTENT_WIDTH };
export const NOTE_STYLE: TextStyle = { font: 'note', color: 'secondaryText' };

/** Wraps `text` in `box`, starting `top` below the top of the block. */
export function createText(text: string, box: TextBox, style: TextStyle = {}, top = 0): Block {
  const { font = 'body', color = 'text' } = style;
  const { size, lineHeight } = FONTS[font];
  const lines = wrapText(text, box.width / size);

  function draw(): string {
    const position = box.isRightAligned
      ? `x="${box.x + box.width}" text-anchor="end"`
      : `x="${box.x}"`;
    const elements = lines.map((line, index) => {
      const y = top + index * lineHeight + size;
      return `<text class="${font} ${color}" ${position} y="${y}">${escapeHtml(line)}</text>`;
    });
    return elements.join('');
  }
  return { height: top + lines.length * lineHeight, draw };
}

export function createSpacer(height: number): Block {
  return { height, draw: () => '' };
}

export function createRectangle(
  { x, width }: TextBox,
  height: number,
  color: string,
  radius = 0,
): Block {
  const markup = `<rect x="${x}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
  return { height, draw: () => markup };
}

/** Draws `blocks` over each other, with their tops aligned. */
export function overlayBlocks(blocks: Block[]): Block {
  return {
    height: blocks.reduce((height, block) => Math.max(height, block.height), 0),
    draw: () => blocks.map(block => block.draw()).join(''),
  };
}

/** Draws `blocks` below each other. */
export function stackBlocks(blocks: Block[]): Block {
  function draw(): string {
    let top = 0;
    const elements = blocks.map(block => {
      const markup = block.draw();
      const element = markup && `<g transform="translate(0 ${top})">${markup}</g>`;
      top += block.height;
      return element;
    });
    return elements.join('');
  }
  return { height: blocks.reduce((height, block) => height + block.height, 0), draw };
}

/** Divides the content's width into `count` equal boxes, and returns the one at `index`. */
export function getEqualBox(index: number, count: number, gap: number): TextBox {
  const step = (CONTENT_WIDTH + gap) / count;
  return { x: index * step, width: step - gap };
}

export function drawPage(content: Block): string {
  // 1 pt shorter than the page, or iOS adds a blank one.
  const height = PAGE_HEIGHT - 1;
  const viewBox = `${-PAGE_MARGIN} ${-PAGE_MARGIN} ${PAGE_WIDTH} ${height}`;
  return `<svg width="${PAGE_WIDTH}pt" height="${height}pt" viewBox="${viewBox}">${content.draw()}</svg>`;
}
