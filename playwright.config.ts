import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/test-programs';

const port = process.env.E2E_PORT ?? '8790';
const baseURL = `http://127.0.0.1:${port}`;

/** Drives the app in `dist/`, so run `npm run build` first. */
export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: 'npm run serve', url: baseURL, env: { PORT: port, HOST: '127.0.0.1' } },
});
