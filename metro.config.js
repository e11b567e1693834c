const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// An inline require is a call at each use of an import, constants included. In the loops over all
// items in app/domain, those calls would multiply the duration of a search.
const DOMAIN_DIRECTORY = path.join(__dirname, 'app/domain');
const inlineRequires = {
  blockList: Object.fromEntries(
    readdirSync(DOMAIN_DIRECTORY, { recursive: true }).map(name => [
      path.join(DOMAIN_DIRECTORY, name),
      true,
    ]),
  ),
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Python's environment and caches hold thousands of files that Metro would watch.
    blockList: [/[/\\](\.venv|\.hypothesis|__pycache__|\.\w+_cache)[/\\]/],
  },
  transformer: {
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: false, inlineRequires },
    }),
  },
});
