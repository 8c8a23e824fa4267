import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium.ts';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'test-results/playwright',
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  projects: [
    { name: 'regular', use: { viewport: { width: 390, height: 844 } } },
    { name: 'small-dark', use: { viewport: { width: 320, height: 640 }, colorScheme: 'dark' } },
    {
      name: 'large-text',
      use: { viewport: { width: 390, height: 844 } },
      metadata: { fontScale: 2 },
    },
  ],
  use: {
    baseURL: process.env.TEST_PREVIEW_URL,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Andorra',
    geolocation: { latitude: 42.556, longitude: 1.545, accuracy: 8 },
    permissions: ['geolocation', 'camera', 'clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions,
  },
});
