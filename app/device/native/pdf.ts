import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { createSerialQueue } from '@app/domain/serialTask';

import type { FilePath, PdfRenderer, PdfRequest } from '../types';
import { awaitWithTimeout } from './awaitWithTimeout';
import { moveFile } from './files';

// iOS never settles if its web view fails to load. Android has its own 30 s timeout.
const RENDER_TIMEOUT_MS = 60_000;

// Android rejects a concurrent call, and iOS drops the pending one.
const enqueueRender = createSerialQueue();

/**
 * WebKit prints a CSS pixel at 0.8 pt instead of 0.75 pt, unless it must shrink the document to
 * fit the page. A root element of the page's width makes it shrink to the true scale.
 */
function addWebKitPrintStyle(html: string, pageWidthPt: number): string {
  const declarations = [
    `width:${pageWidthPt}pt`,
    '-webkit-text-size-adjust:100%',
    '-webkit-print-color-adjust:exact',
  ];
  return `<!doctype html><style>html{${declarations.join(';')}}</style>${html}`;
}

async function renderToFile({ html, pageWidthPt, pageHeightPt }: PdfRequest, path: FilePath) {
  // Android truncates to whole points, which would make the page smaller than its content.
  const width = Math.ceil(pageWidthPt);
  const height = Math.ceil(pageHeightPt);
  // Without `fileName`, the library writes a uniquely named temporary file.
  const rendering = generatePDF({
    html: Platform.OS === 'ios' ? addWebKitPrintStyle(html, width) : html,
    width,
    height,
    // iOS defaults to 10 pt of padding on a beige page.
    padding: 0,
    bgColor: '#FFFFFF',
  });
  const { filePath } = await awaitWithTimeout(rendering, RENDER_TIMEOUT_MS, `Rendering ${path}`);
  return moveFile(filePath, path);
}

export const pdf: PdfRenderer = {
  renderPdf: (request, path) => enqueueRender(() => renderToFile(request, path)),
};
