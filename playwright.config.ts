import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const port = process.env.E2E_PORT ?? '4100';
const baseURL = `http://127.0.0.1:${port}`;

function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = directories.flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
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
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'measurements/**'] },
    { name: 'measurements', testMatch: 'measurements/**/*.spec.ts', timeout: 300_000 },
    { name: 'screenshots', testMatch: 'screenshots/**/*.spec.ts', timeout: 300_000 },
  ],
  webServer: {
    command: 'node --import tsx dev/e2eMain.ts',
    cwd: 'server',
    url: `${baseURL}/health`,
    env: { PORT: port, PUBLIC_URL: baseURL, TRUST_PROXY: '1' },
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
});
