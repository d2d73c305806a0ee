import { defineConfig } from '@playwright/test';

import { findChromium } from './test/browser/findChromium';

const PORT = 8093;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `sirv dev/dist --port ${PORT} --quiet`, cwd: __dirname, port: PORT },
});
