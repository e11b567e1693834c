/** Stands for a label printer and a barcode reader. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { pressAndReceiveFile, pressButton } from './actions';

const PDFJS_DIRECTORY = 'node_modules/unpdf/dist';

// Without `wasmBinary`, the decoder downloads itself from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')))
      .buffer,
  },
});

/** Runs in the browser. Returns each page as a Base64 PNG with only black and white dots. */
async function renderPages({ content, dpi }: { content: string; dpi: number }) {
  const data = Uint8Array.from(atob(content), character => character.charCodeAt(0));
  const pdf = await Reflect.get(window, 'pdfjs').getDocument({ data }).promise;
  const images: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const pdfPage = await pdf.getPage(pageNumber);
    const viewport = pdfPage.getViewport({ scale: dpi / 72 });
    const size = { width: Math.ceil(viewport.width), height: Math.ceil(viewport.height) };
    const canvas = Object.assign(document.createElement('canvas'), size);
    await pdfPage.render({ canvas, viewport, intent: 'print' }).promise;
    const context = canvas.getContext('2d')!;
    const image = context.getImageData(0, 0, size.width, size.height);
    image.data.set(image.data.map(channel => (channel < 128 ? 0 : 255)));
    context.putImageData(image, 0, 0);
    images.push(canvas.toDataURL().split(',')[1]!);
  }
  return images;
}

/** Returns a PNG of each page of `pdf`, as a printer of `dpi` prints it. */
export async function rasterisePdf(page: Page, pdf: Buffer, dpi: number) {
  const rendererPage = await page.context().newPage();
  await rendererPage.route('**/*', route => {
    const fileName = path.basename(route.request().url());
    return fileName.endsWith('.mjs')
      ? route.fulfill({ path: path.join(PDFJS_DIRECTORY, fileName) })
      : route.fulfill({
          contentType: 'text/html',
          body: '<script type="module">import * as pdfjs from "./pdfjs.mjs"; window.pdfjs = pdfjs</script>',
        });
  });
  await rendererPage.goto(`${process.env.PREVIEW_URL}/pdfjs/`);
  const images = await rendererPage.evaluate(renderPages, { content: pdf.toString('base64'), dpi });
  await rendererPage.close();
  return images.map(image => Buffer.from(image, 'base64'));
}

/** Returns the symbols of `pdf` by page, each with its centre in millimetres. */
export async function decodeLabels(page: Page, pdf: Buffer, dpi = 203) {
  const convertToMm = (dots: number) => (dots / dpi) * 25.4;
  const labels = [];
  for (const [pageIndex, image] of (await rasterisePdf(page, pdf, dpi)).entries()) {
    const symbols = await readBarcodes(image, { formats: ['Code128', 'DataMatrix'] });
    labels.push(
      ...symbols.map(({ text, format, position: { topLeft, bottomRight } }) => ({
        tag: text,
        format,
        pageIndex,
        x: convertToMm((topLeft.x + bottomRight.x) / 2),
        y: convertToMm((topLeft.y + bottomRight.y) / 2),
      })),
    );
  }
  return labels;
}

export async function openLabels(page: Page) {
  await pressButton(page, 'More');
  await pressButton(page, 'Print labels');
}

export async function printLabels(page: Page) {
  return (await pressAndReceiveFile(page, /^Print \d+ labels?$/)).content;
}
