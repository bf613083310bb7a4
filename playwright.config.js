const { defineConfig } = require('@playwright/test');
const which = require('which');

const { API_PORT, API_URL, METRO_PORT } = require('./e2e/support/addresses');

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90000,
  expect: { timeout: 10000 },
  reporter: 'list',
  globalSetup: './e2e/support/globalSetup.js',
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev -- --drop-existing',
    url: `${API_URL}/health`,
    timeout: 300000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10000 },
    env: {
      API_PORT: String(API_PORT),
      METRO_PORT: String(METRO_PORT),
      BIND_ADDRESS: '127.0.0.1',
      PUBLIC_BASE_URL: API_URL,
      DATABASE_SUFFIX: '_e2e',
      PREVIEW_BUNDLE: 'release',
    },
  },
});
