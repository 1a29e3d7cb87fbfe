// Browser tests: the built web app on a phone-sized screen, in an installed Chromium, against real sandboxes.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const candidates = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) => BROWSER_NAMES.map((name) => path.join(folder, name)));

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-CA',
    timezoneId: 'America/Toronto',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? candidates.find(existsSync) },
  },
});
