import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { handlePreviewRequest } from '../preview/server/routes';
import { buildBundle } from './buildBundle';

export interface PreviewServer {
  url: string;
  stop(): void;
}

/** Builds the preview's bundle once, and serves it on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const code = await buildBundle('dev/preview/index.tsx', 'web');
  const server = createServer((request, response) => {
    if (request.url?.startsWith('/preview')) {
      handlePreviewRequest(request, response);
    } else {
      response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(code);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/preview`, stop: () => server.close() };
}
