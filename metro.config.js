const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const bundleVariables = require('./bundleVariables.config');

const inlinedValues = bundleVariables.map(name => process.env[name]);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // A change to an inlined value must invalidate the transform cache.
  cacheVersion: inlinedValues.join(' ').trimEnd(),
  resolver: { blockList: /[\\/](\.venv|\.storage|\.mypy_cache|__pycache__|test-results)([\\/]|$)/ },
});
