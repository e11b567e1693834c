import path from 'node:path';

import { loadConfig, runBuild } from 'metro';

import { PROJECT_ROOT } from './python';

/** Returns the production bundle of `entry`, not minified. */
export async function buildBundle(entry: string, platform: 'android' | 'web'): Promise<string> {
  const config = await loadConfig({ config: path.join(PROJECT_ROOT, 'dev/metro.config.js') });
  const silentConfig = { ...config, reporter: { update: () => undefined } };
  return (await runBuild(silentConfig, { entry, platform, dev: false, minify: false })).code;
}
