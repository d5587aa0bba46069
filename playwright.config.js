const { defineConfig } = require('@playwright/test');
const which = require('which');

const {
  defineApi,
  defineBackgroundServices,
  definePreview,
  definePythonService,
  exitUnlessServerIsInstalled,
} = require('./dev/scripts/stack');
const { API_URL, PORTS, PREVIEW_URL } = require('./e2e/support/addresses');

exitUnlessServerIsInstalled();
process.env.DATABASE_NAME_SUFFIX = '_e2e';

const api = defineApi(PORTS);
const databaseReset = definePythonService('database', 'manage.py prepare_database --reset', PORTS);
const STARTUP_TIMEOUT_MS = 300_000;

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // Tests share one database and the demo accounts' tokens.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './e2e/support/buildPreview.js',
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'outages/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    {
      name: 'screenshots-small',
      testDir: 'e2e/screenshots',
      use: { viewport: { width: 320, height: 568 } },
    },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      ...api,
      command: `${databaseReset.command} && ${api.command}`,
      url: `${API_URL}/dev/accounts`,
      timeout: STARTUP_TIMEOUT_MS,
      stderr: 'pipe',
    },
    ...defineBackgroundServices(PORTS).map((service) => ({
      ...service,
      port: service.name === 'mail' ? PORTS.smtp : undefined,
    })),
    { ...definePreview(PORTS), url: PREVIEW_URL, timeout: STARTUP_TIMEOUT_MS },
  ],
});
