import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './tools/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run build:preview && vite preview --config dev/vite.config.mts --port ${port} --strictPort`,
    port,
    timeout: 180_000,
  },
});
