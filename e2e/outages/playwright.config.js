const { defineConfig } = require('@playwright/test');

process.env.DATABASE_NAME_SUFFIX = '_outages';

// The tests start and stop the services themselves, and use no browser.
module.exports = defineConfig({
  timeout: 300_000,
  expect: { timeout: 180_000 },
  workers: 1,
  reporter: 'list',
  outputDir: '../../test-results',
});
