import { wrapText } from '@app/features/documents/wrapText';

import type { Box } from './labelFormats';

export interface Paragraph {
  text: string;
  fontWeight: 'normal' | 'bold';
}

/** `x` is the line's centre, and `y` its baseline. */
export interface TextLine extends Paragraph {
  x: number;
  y: number;
  fontSize: number;
}

const LINE_HEIGHT_EM = 1.1;
const ASCENT_EM = 0.9;
// A paragraph that is too wide shrinks through these scales, and wraps only at the last.
const MIN_PARAGRAPH_SCALE = 0.7;
const PARAGRAPH_SCALES = [1, 0.9, 0.8];
const BLOCK_SCALE_STEP = 0.96;

function fitParagraph(paragraph: Paragraph, width: number, maxFontSize: number) {
  const wrapAtScale = (scale: number) => wrapText(paragraph.text, width / (scale * maxFontSize));
  const scale =
    PARAGRAPH_SCALES.find(candidate => wrapAtScale(candidate).length === 1) ?? MIN_PARAGRAPH_SCALE;
  return wrapAtScale(scale).map(text => ({ ...paragraph, text, fontSize: scale * maxFontSize }));
}

/** Centres `paragraphs` in `box`. A truncated code or price would mislead, so text only shrinks. */
export function layOutText(paragraphs: Paragraph[], box: Box, maxFontSize: number): TextLine[] {
  const lines = paragraphs.flatMap(paragraph => fitParagraph(paragraph, box.width, maxFontSize));
  const height = lines.reduce((sum, line) => sum + line.fontSize * LINE_HEIGHT_EM, 0);
  if (height > box.height) {
    return layOutText(paragraphs, box, maxFontSize * BLOCK_SCALE_STEP);
  }

  let top = box.y + (box.height - height) / 2;
  return lines.map(line => {
    const y = top + line.fontSize * ASCENT_EM;
    top += line.fontSize * LINE_HEIGHT_EM;
    return { ...line, x: box.x + box.width / 2, y };
  });
}
