import { defineConfig } from '@playwright/test';
import which from 'which';

const STATIC_PREVIEW_URL = 'http://127.0.0.1:8083';
/** The address of a running browser preview, to use instead of a new static export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: previewUrl
    ? undefined
    : {
        command: 'npm run serve -w apps/mobile/dev/browser',
        url: STATIC_PREVIEW_URL,
        timeout: 600_000,
      },
  use: {
    baseURL: previewUrl ?? STATIC_PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { screenshot: 'only-on-failure' } },
    { name: 'en-light', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'fr-dark',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2, locale: 'fr-FR', colorScheme: 'dark' },
    },
    {
      name: 'narrow',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2, locale: 'fr-FR', viewport: { width: 320, height: 694 } },
    },
  ],
});
