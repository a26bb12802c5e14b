import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium';

const PORT = 8091;
/** The tests run on a production build, which loads far quicker, unless told of a running server. */
const runningAt = process.env.APP_URL;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: runningAt ?? `http://localhost:${PORT}`,
    viewport: { width: 1360, height: 980 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  webServer: runningAt
    ? []
    : { command: `npm run -s preview -- --port ${PORT}`, port: PORT, timeout: 600_000 },
});
