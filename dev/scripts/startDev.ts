/** `npm run dev`: starts the API with a sample store, and Metro for the phone and the preview. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import logins from '../logins.json';
import { ApiServerExitError, startApiServer } from './apiServer';
import { PROJECT_ROOT } from './python';

const { API_HOST = '127.0.0.1', API_PORT = '8000', METRO_PORT = '8081' } = process.env;
const SAMPLE_ITEM_COUNT = '300';

// Metro accepts a browser's requests only from pages on its `--host`. Without that option it
// listens on every interface, and accepts pages on localhost.
const IS_LOOPBACK_ONLY = API_HOST === '127.0.0.1';
const METRO_HOST_ARGUMENTS = IS_LOOPBACK_ONLY ? ['--host', API_HOST] : [];
const PREVIEW_HOST = IS_LOOPBACK_ONLY ? API_HOST : 'localhost';

async function runDevServers(): Promise<void> {
  const api = await startApiServer([
    '--host',
    API_HOST,
    '--port',
    API_PORT,
    '--sample-items',
    SAMPLE_ITEM_COUNT,
  ]);
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--config',
      'dev/metro.config.js',
      '--port',
      METRO_PORT,
      ...METRO_HOST_ARGUMENTS,
    ],
    { cwd: PROJECT_ROOT, stdio: 'inherit', env: { ...process.env, PREVIEW_HOST } },
  );

  const previewQuery = API_PORT === '8000' ? '' : `?api=${api.url}`;
  console.log(`
  Preview   http://${PREVIEW_HOST}:${METRO_PORT}/preview${previewQuery}
  API       ${api.url}
  Phone     npm run android, or npm run ios
  Logins    ${logins.ownerEmail} and ${logins.staffEmail}, password ${logins.password}
`);

  // Whichever ends first, by Ctrl-C or by a failure, ends the other.
  await Promise.race([
    api.exited,
    once(metro, 'exit'),
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  metro.kill();
  await api.stop();
}

runDevServers().catch((error: Error) => {
  if (!(error instanceof ApiServerExitError)) {
    console.error(error.message);
  }
  process.exitCode = 1;
});
