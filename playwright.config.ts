import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { getMiddayTimeZone } from './e2e/support/factories';

const port = process.env.E2E_PORT ?? '4100';
const baseURL = `http://127.0.0.1:${port}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses CHROMIUM_PATH, or else the first of `executableNames` that is on the PATH. */
function getLaunchOptions(executableNames) {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = executableNames.flatMap((name) => directories.map((directory) => join(directory, name)));
  return {
    executablePath: process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path)),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(CHROMIUM_NAMES),
  },
  projects: [
    {
      name: 'e2e',
      testIgnore: ['screenshots/**', 'measurements/**'],
      // The headless shell builds no browser window for each context, which saves about 40% of the browser's CPU time.
      use: { launchOptions: getLaunchOptions(['chromium-headless-shell', ...CHROMIUM_NAMES]) },
    },
    { name: 'measurements', testMatch: 'measurements/**/*.spec.ts', timeout: 300_000 },
    { name: 'screenshots', testMatch: 'screenshots/**/*.spec.ts', timeout: 300_000 },
  ],
  webServer: {
    command: 'node --import tsx dev/e2eMain.ts',
    cwd: 'server',
    url: `${baseURL}/health`,
    // The demo store takes its time zone from TZ.
    env: { PORT: port, PUBLIC_URL: baseURL, TRUST_PROXY: '1', TZ: getMiddayTimeZone() },
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
});
