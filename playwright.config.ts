import {defineConfig} from '@playwright/test';
import {execSync} from 'node:child_process';
import {DEFAULT_TIME_ZONE} from './test/time';

// The builders of test records parse local times in Node, which must agree with the browser.
process.env.TZ = DEFAULT_TIME_ZONE;

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';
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
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: DEFAULT_TIME_ZONE,
    // Fits the app, at 393 by 852, beside the control panel.
    viewport: {width: 800, height: 852},
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
    },
  },
  // A build loads faster than the dev server's modules, needs no warm cache, and can run beside `npm run dev`.
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${port} --strictPort`,
    port,
  },
});
