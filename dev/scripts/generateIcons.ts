/** Renders assets/icon.svg into the iOS asset catalog. Android uses vector drawables. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../preview/server/chromium';

const ASSET_CATALOG = 'ios/Vitrine/Images.xcassets';

// iOS rounds the app icon itself, and App Store Connect rejects one with an alpha channel.
const IMAGES = [
  { path: 'AppIcon.appiconset/AppIcon.png', sizePx: 1024, isRounded: false },
  { path: 'LaunchLogo.imageset/LaunchLogo@2x.png', sizePx: 192, isRounded: true },
  { path: 'LaunchLogo.imageset/LaunchLogo@3x.png', sizePx: 288, isRounded: true },
];

async function generateIcons() {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const { path, sizePx, isRounded } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      const style = `body{margin:0}svg{display:block;border-radius:${isRounded ? '25%' : 0}}`;
      await page.setContent(`<style>${style}</style>${svg}`);
      await page.screenshot({ path: `${ASSET_CATALOG}/${path}`, omitBackground: isRounded });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
