import {defineConfig} from '@playwright/test';
import {execSync} from 'node:child_process';

const port = Number(process.env.E2E_PORT ?? 5199);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    viewport: {width: 393, height: 852},
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
    },
  },
  webServer: {command: `npm run dev -- --port ${port} --strictPort`, port},
});
