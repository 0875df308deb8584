import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {defineConfig} from '@playwright/test';

const onPath = (name: string) =>
  (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name));

// Playwright uses its own browser when none is found.
const executablePath =
  process.env.CHROME_PATH ||
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(onPath)
    .find(existsSync);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--use-fake-device-for-media-stream=device-count=2',
      ],
    },
  },
});
