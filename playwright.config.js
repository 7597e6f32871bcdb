const { defineConfig } = require('@playwright/test');
const which = require('which');

const { PREVIEW_PORT, PREVIEW_URL } = require('./e2e/support/preview');

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'tests', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 900_000 },
  ],
  webServer: {
    command: `npx metro serve --config dev/metro.config.js --port ${PREVIEW_PORT}`,
    url: `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=false&minify=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
