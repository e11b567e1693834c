import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import * as fs from '@dr.pogodin/react-native-fs';

import { pdf } from './pdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async (path: string) => path === '/tmp/rendered.pdf',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

// A label of 90 by 13 mm.
const REQUEST = { html: '<p>B100</p>', pageWidthPt: 255.12, pageHeightPt: 36.85 };
const generatePdfMock = jest.mocked(generatePDF);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  generatePdfMock.mockResolvedValue({ filePath: '/tmp/rendered.pdf' });
});
afterEach(() => jest.useRealTimers());

it('moves the rendered file to the requested name', async () => {
  const uri = await pdf.renderPdf(REQUEST, 'cache/audit #1.pdf');

  expect(fs.moveFile).toHaveBeenCalledWith('/tmp/rendered.pdf', '/caches/vitrine/audit #1.pdf');
  expect(uri).toBe('file:///caches/vitrine/audit%20%231.pdf');
});

it('requests a white page without padding, rounded up to whole points', async () => {
  await pdf.renderPdf(REQUEST, 'cache/labels.pdf');

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width: 256, height: 37, padding: 0, bgColor: '#FFFFFF' }),
  );
});

it.each([
  ['android', /^<p>B100<\/p>$/],
  ['ios', /^<!doctype html><style>html\{width:256pt;.*<\/style><p>B100<\/p>$/],
] as const)('passes %s HTML that matches %s', async (platform, expectedPattern) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

  await pdf.renderPdf(REQUEST, 'cache/labels.pdf').finally(replacedPlatform.restore);

  expect(generatePdfMock.mock.lastCall?.[0].html).toMatch(expectedPattern);
});

it('rejects when the library resolves without writing its file', async () => {
  generatePdfMock.mockResolvedValue({ filePath: '/tmp/missing.pdf' });

  await expect(pdf.renderPdf(REQUEST, 'cache/a.pdf')).rejects.toThrow('does not exist');
});

it('starts the next render only after a pending one times out', async () => {
  generatePdfMock.mockReturnValueOnce(new Promise(() => {}));
  const firstOutcome = pdf.renderPdf(REQUEST, 'cache/a.pdf').catch(error => error.message);
  const secondOutcome = pdf.renderPdf(REQUEST, 'cache/b.pdf');

  await jest.advanceTimersByTimeAsync(59_999);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(await firstOutcome).toBe('Rendering cache/a.pdf timed out after 60000 ms');
  expect(await secondOutcome).toBe('file:///caches/vitrine/b.pdf');
});
