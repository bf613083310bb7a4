const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_BASE_URL, so a new value must invalidate the transform cache.
  cacheVersion: process.env.API_BASE_URL ?? '',
  resolver: { blockList: /[\\/](\.venv|\.storage|\.mypy_cache|__pycache__|test-results)([\\/]|$)/ },
});
