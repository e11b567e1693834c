import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

interface SpreadsheetFile {
  name: string;
  content: Buffer;
}

export function readSample(name: string): SpreadsheetFile {
  return { name, content: readFileSync(`server/tests/spreadsheets/samples/${name}`) };
}

export function createCsv(...lines: string[]): SpreadsheetFile {
  return { name: 'stock.csv', content: Buffer.from(lines.join('\n')) };
}

export async function openImport(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Import a spreadsheet');
}

export async function chooseFile(page: Page, { name, content }: SpreadsheetFile) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^(Choose a|Change the) file$/),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: content });
}

export function getCountTile(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}
