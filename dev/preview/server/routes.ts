/** Everything that the preview needs besides its bundle, under `/preview`. */
import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import type { PdfRequest } from '@app/device/types';

import { PROJECT_ROOT } from '../../scripts/python';
import { printPdf } from './printPdf';

const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

async function createResponse(request: IncomingMessage): Promise<[string, Buffer]> {
  const { pathname } = new URL(request.url ?? '', 'http://localhost');
  if (pathname === '/preview/pdf') {
    return ['application/pdf', await printPdf((await json(request)) as PdfRequest)];
  }
  if (pathname.startsWith('/preview/fonts/')) {
    const fileName = path.basename(pathname);
    const directory = fileName === 'MaterialDesignIcons.ttf' ? ICON_FONT_DIRECTORY : 'assets/fonts';
    return ['font/ttf', await readFile(path.join(PROJECT_ROOT, directory, fileName))];
  }
  return ['text/html', await readFile(path.join(PROJECT_ROOT, 'dev/preview/index.html'))];
}

export async function handlePreviewRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  // Metro would refuse the fonts and PDFs of a page on any other name of this machine.
  const url = new URL(request.url ?? '', `http://${request.headers.host}`);
  const { PREVIEW_HOST = url.hostname } = process.env;
  if (url.hostname !== PREVIEW_HOST) {
    url.hostname = PREVIEW_HOST;
    response.writeHead(302, { Location: url.href }).end();
    return;
  }

  try {
    const [contentType, body] = await createResponse(request);
    response.writeHead(200, { 'Content-Type': contentType }).end(body);
  } catch (error) {
    console.error(String(error));
    response.writeHead(500).end();
  }
}
