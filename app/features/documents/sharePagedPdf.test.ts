import { PDFDocument } from 'pdf-lib';

import { FakeDevice } from '@dev/testing/FakeDevice';

import { sharePagedPdf } from './sharePagedPdf';

function buildDocument(pageCount) {
  return {
    fileName: 'report.pdf',
    title: 'Report',
    pageWidthPt: 595,
    pageHeightPt: 842,
    css: '',
    pageCount,
    pagesPerPart: 2,
    buildPageHtml: pageIndex => `#${pageIndex}`,
  };
}

it.each([1, 5])('shares a document of %i pages as one file', async pageCount => {
  const device = new FakeDevice();

  await sharePagedPdf(device, buildDocument(pageCount));

  expect(device.sharedFiles).toEqual([
    { uri: 'file:///cache/pdf/report.pdf', name: 'report.pdf', type: 'application/pdf' },
  ]);
  expect([...device.files.contents.keys()]).toEqual(['cache/pdf/report.pdf']);
});

it('renders each page in one part, and merges all parts', async () => {
  const device = new FakeDevice();

  await sharePagedPdf(device, buildDocument(5));

  const pagesByPart = device.pdfRequests.map(({ html }) => html.match(/#\d/g));
  expect(pagesByPart).toEqual([['#0', '#1'], ['#2', '#3'], ['#4']]);
  // The fake renders each part as one page.
  const mergedPdf = await PDFDocument.load(await device.files.readBase64('cache/pdf/report.pdf'));
  expect(mergedPdf.getPageCount()).toBe(3);
});

it('reports progress after each part', async () => {
  const counts = [];

  await sharePagedPdf(new FakeDevice(), buildDocument(5), {
    onProgress: progress => counts.push(progress && progress.renderedPageCount),
  });

  expect(counts).toEqual([0, 2, 4, 5, null]);
});

it('stops, shares nothing and leaves no file when it is aborted', async () => {
  const device = new FakeDevice();
  const controller = new AbortController();

  await sharePagedPdf(device, buildDocument(5), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(device.pdfRequests).toHaveLength(1);
  expect(device.sharedFiles).toEqual([]);
  expect(device.files.contents.size).toBe(0);
});
