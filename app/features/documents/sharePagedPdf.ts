// The CommonJS build, which is pdf-lib's `main`. Its ES build fails to load tslib 1 under Metro.
import { ParseSpeeds, PDFDocument } from 'pdf-lib/cjs';
import { v4 as uuidv4 } from 'uuid';

import type { Device, FilePath, PdfRequest } from '@app/device/types';

import { escapeHtml } from './escapeHtml';

// Android abandons a rendering after 30 s, so a long document is rendered in parts and merged.
const DEFAULT_PAGES_PER_PART = 40;

export interface PagedDocument {
  /** With the `.pdf` extension. Pass the user's text through `createFileNameSegment`. */
  fileName: string;
  title: string;
  pageWidthPt: number;
  pageHeightPt: number;
  /** Each page is a `.page` element without margins, which this may style. */
  css: string;
  pageCount: number;
  /** Returns the content of one page. It is called when the page's part is rendered. */
  buildPageHtml: (pageIndex: number) => string;
  pagesPerPart?: number;
}

export interface PdfProgress {
  renderedPageCount: number;
  pageCount: number;
}

interface SharingOptions {
  /** Called for a document of several parts, and with null once the file is written. */
  onProgress?: (progress: PdfProgress | null) => void;
  /** Aborting stops after the current part, and shares nothing. */
  signal?: AbortSignal;
}

function buildPartRequest(pagedDocument: PagedDocument, start: number, end: number): PdfRequest {
  const { title, pageWidthPt, pageHeightPt, css, buildPageHtml } = pagedDocument;
  // iOS adds a blank page after content of the full height. With `min-height`, content that is too
  // tall continues on an extra sheet instead of being clipped.
  const baseCss = `*{box-sizing:border-box;margin:0}
.page{position:relative;width:${pageWidthPt}pt;min-height:${pageHeightPt - 1}pt}
.page+.page{page-break-before:always}`;
  const pages = Array.from(
    { length: end - start },
    (_, offset) => `<section class="page">${buildPageHtml(start + offset)}</section>`,
  );
  const head = `<meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${baseCss}${css}</style>`;
  const html = `<!doctype html><html><head>${head}</head><body>${pages.join('')}</body></html>`;
  return { html, pageWidthPt, pageHeightPt };
}

/** Returns the file's URI, or null if `signal` was aborted. */
async function writePdf(
  { files, pdf }: Device,
  pagedDocument: PagedDocument,
  { onProgress, signal }: SharingOptions,
): Promise<string | null> {
  const { pageCount, pagesPerPart = DEFAULT_PAGES_PER_PART } = pagedDocument;
  const path: FilePath = `cache/pdf/${pagedDocument.fileName}`;
  if (pageCount <= pagesPerPart) {
    return pdf.renderPdf(buildPartRequest(pagedDocument, 0, pageCount), path);
  }

  const partPath: FilePath = `cache/pdf/part-${uuidv4()}.pdf`;
  const mergedPdf = await PDFDocument.create();
  mergedPdf.setTitle(pagedDocument.title);
  try {
    onProgress?.({ renderedPageCount: 0, pageCount });
    for (let start = 0; start < pageCount; start += pagesPerPart) {
      const end = Math.min(start + pagesPerPart, pageCount);
      await pdf.renderPdf(buildPartRequest(pagedDocument, start, end), partPath);
      if (signal?.aborted) {
        return null;
      }
      onProgress?.({ renderedPageCount: end, pageCount });
      const content = await files.readBase64(partPath);
      const part = await PDFDocument.load(content, { parseSpeed: ParseSpeeds.Fast });
      const pages = await mergedPdf.copyPages(part, part.getPageIndices());
      pages.forEach(page => mergedPdf.addPage(page));
    }
    return await files.writeBase64(await mergedPdf.saveAsBase64(), path);
  } finally {
    onProgress?.(null);
    await files.deletePath(partPath);
  }
}

/** Renders the document to one PDF file, and opens the share sheet with it. */
export async function sharePagedPdf(
  device: Device,
  pagedDocument: PagedDocument,
  options: SharingOptions = {},
): Promise<void> {
  const uri = await writePdf(device, pagedDocument, options);
  if (uri && !options.signal?.aborted) {
    await device.sharing.shareFile({ uri, name: pagedDocument.fileName, type: 'application/pdf' });
  }
}
