import { chromium } from '@playwright/test';

import type { PdfRequest } from '@app/device/types';

import { getChromiumLaunchOptions } from './chromium';

const POINTS_PER_INCH = 72;

/** Prints HTML with Chromium, as the phone's PDF library does with its web view. */
export async function printPdf({ html, pageWidthPt, pageHeightPt }: PdfRequest): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${pageWidthPt / POINTS_PER_INCH}in`,
      height: `${pageHeightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
