import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const port = process.env.PREVIEW_PORT ?? '5183';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  outputDir: 'build/playwright',
  timeout: 120000,
  expect: { timeout: 20000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'e2e/browser' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'screenshots-large-text', testDir: 'e2e/screenshots', metadata: { textScale: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});
