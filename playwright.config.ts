import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS } from './test/support/chromium';

const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  // Limits for hangs under software GL. No test asserts a duration.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: CHROMIUM_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'soak', testDir: 'bench/soak' },
    { name: 'interface', testDir: 'bench/interface' },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} --no-interactive`,
    url: `${baseURL}/preview`,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
