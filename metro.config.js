const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Python's environment and caches hold thousands of files that Metro would watch.
    blockList: [/[/\\](\.venv|\.hypothesis|__pycache__|\.\w+_cache)[/\\]/],
  },
});
