import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startApiServer } from '../../dev/scripts/apiServer';
import { startPreviewServer } from '../../dev/scripts/previewServer';

/**
 * Starts the real server on a temporary database, and the preview. To skip building the bundle,
 * set PREVIEW_URL to the preview of a running `npm run dev`.
 */
export default async function startServers() {
  const preview = process.env.PREVIEW_URL ? null : await startPreviewServer();
  const logDirectory = mkdtempSync(path.join(tmpdir(), 'vitrine-e2e-'));
  const apiLogPath = path.join(logDirectory, 'api.log');
  const api = await startApiServer(['--temporary'], line =>
    appendFileSync(apiLogPath, `${line}\n`),
  );

  process.env.PREVIEW_URL ??= preview?.url;
  process.env.API_URL = api.url;
  // The dev mailer prints each mail to this log.
  process.env.API_LOG_PATH = apiLogPath;

  return async () => {
    preview?.stop();
    await api.stop();
    rmSync(logDirectory, { recursive: true });
  };
}
