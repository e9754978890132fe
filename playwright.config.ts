import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';
import { LAYOUT_VARIANTS } from './test/layout/variants';

const PORT = Number(process.env.PREVIEW_PORT ?? 8099);

export default defineConfig({
  testDir: 'test/layout',
  outputDir: `test-output/playwright-${PORT}`,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PORT}`,
    timezoneId: 'Asia/Taipei',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    // Runs first, so that the first bundle is built once and not inside every worker's timeout.
    { name: 'preview', testMatch: 'preview.spec.ts', timeout: 600_000, workers: 1 },
    {
      name: 'widgets',
      testMatch: 'widgets/*.spec.ts',
      use: { viewport: { width: 1700, height: 900 } },
    },
    ...LAYOUT_VARIANTS.map((variant) => ({
      name: variant.name,
      testMatch: 'screens/*.spec.ts',
      dependencies: ['preview'],
      use: { variant },
    })),
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}/status`,
    // CI turns off file watching, so that an edit does not reload the page during a check.
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 180_000,
  },
});
