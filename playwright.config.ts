import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium(): string {
  const path = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
    )
    .find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return path;
}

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
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--enable-unsafe-swiftshader',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
});
