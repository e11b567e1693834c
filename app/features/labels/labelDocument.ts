import dayjs from 'dayjs';

import type { Item } from '@app/api/generated';
import { escapeHtml } from '@app/features/documents/escapeHtml';
import { createFileNameSegment } from '@app/features/documents/fileNames';
import type { PagedDocument } from '@app/features/documents/sharePagedPdf';

import { convertToDots } from './dots';
import { drawLabel, LABEL_FONT_FAMILY, type LabelDrawing } from './drawLabel';
import { countLabelsPerPage, getLabelOrigin, LABEL_FORMATS, MM_PER_INCH } from './labelFormats';
import type { LabelBatch } from './labelJobs';
import type { LabelSettings } from './labelSettings';

const POINTS_PER_INCH = 72;
const CSS_PIXELS_PER_INCH = 96;
const LABELS_PER_PART = 200;

function convertToWholePoints(millimetres: number): number {
  return Math.ceil((millimetres / MM_PER_INCH) * POINTS_PER_INCH);
}

function convertToWholePixels(points: number): number {
  return Math.floor((points / POINTS_PER_INCH) * CSS_PIXELS_PER_INCH);
}

function buildLabelSvg(drawing: LabelDrawing, position: number, settings: LabelSettings): string {
  const offset = getLabelOrigin(LABEL_FORMATS[settings.formatId], position).map(millimetres =>
    Math.round(convertToDots(millimetres, settings.dpi)),
  );
  const texts = drawing.textLines.map(
    ({ x, y, fontSize, fontWeight, text }) =>
      `<text x="${x}" y="${y}" font-size="${fontSize}" font-weight="${fontWeight}">${escapeHtml(text)}</text>`,
  );
  return `<g transform="translate(${offset.join(' ')})"><path d="${drawing.symbolPath}"/>${texts.join('')}</g>`;
}

function createFileName(jobItems: readonly Item[], { start, end }: LabelBatch): string {
  const [firstItem] = jobItems;
  if (firstItem && jobItems.length === 1) {
    return `label-${createFileNameSegment(firstItem.productCode)}.pdf`;
  }
  const range = end - start < jobItems.length ? `-${start + 1}-to-${end}` : '';
  return `labels-${dayjs().format('YYYY-MM-DD')}${range}.pdf`;
}

export function createLabelDocument(
  jobItems: readonly Item[],
  batch: LabelBatch,
  settings: LabelSettings,
  currencyNote: string,
): PagedDocument {
  const format = LABEL_FORMATS[settings.formatId];
  const labelsPerPage = countLabelsPerPage(format);
  const items = jobItems.slice(batch.start, batch.end);
  const pageWidthPt = convertToWholePoints(format.page.width);
  const pageHeightPt = convertToWholePoints(format.page.height);
  // A web view stretches a `viewBox` to whole pixels, which would move the bars off the printer's
  // dots. A whole-pixel size with a transform keeps the scale exact.
  const svgSize = `width="${convertToWholePixels(pageWidthPt)}" height="${convertToWholePixels(pageHeightPt - 1)}"`;

  function buildPageHtml(pageIndex: number): string {
    const labels = Array.from({ length: labelsPerPage }, (_, position) => {
      const item = items[pageIndex * labelsPerPage + position - batch.startPosition];
      return item ? buildLabelSvg(drawLabel(item, settings, currencyNote), position, settings) : '';
    });
    return `<svg ${svgSize}><g transform="scale(${CSS_PIXELS_PER_INCH / settings.dpi})">${labels.join('')}</g></svg>`;
  }

  return {
    fileName: createFileName(jobItems, batch),
    title: 'Labels',
    pageWidthPt,
    pageHeightPt,
    css: `svg{display:block;font-family:${LABEL_FONT_FAMILY},sans-serif;text-anchor:middle;text-rendering:geometricPrecision}`,
    pageCount: Math.ceil((batch.startPosition + items.length) / labelsPerPage),
    pagesPerPart: Math.floor(LABELS_PER_PART / labelsPerPage),
    buildPageHtml,
  };
}
