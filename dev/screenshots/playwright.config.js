const path = require('node:path');

const e2eConfig = require('../../playwright.config');

const rootDirectory = path.join(__dirname, '../..');

module.exports = {
  ...e2eConfig,
  testDir: 'scenes',
  testMatch: '*.js',
  timeout: 300000,
  outputDir: path.join(rootDirectory, 'test-results'),
  globalSetup: path.join(rootDirectory, e2eConfig.globalSetup),
  use: { ...e2eConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  webServer: { ...e2eConfig.webServer, cwd: rootDirectory, reuseExistingServer: true },
};
