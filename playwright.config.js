const { defineConfig } = require('@playwright/test')

const { launchOptions } = require('./scripts/chromium')

// Not the app's own port, so that tests run while the app is open.
const port = Number(process.env.PORT ?? 4781)

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a second try is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  webServer: { command: 'node scripts/serve.js', port, env: { PORT: `${port}` }, timeout: 600000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(['--use-fake-device-for-media-stream'])
  }
})
