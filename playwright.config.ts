import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/preview/server/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
