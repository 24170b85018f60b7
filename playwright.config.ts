import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/findChromium';

const PREVIEW_PORT = 8099;
/** Set E2E_APP_URL to test a preview that is already running, in place of a fresh export. */
const runningAppUrl = process.env.E2E_APP_URL;

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  [
    { width: 390, height: 844 },
    { width: 320, height: 640 },
  ].map((viewport) => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testDir: 'test/screenshots',
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: runningAppUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    permissions: ['camera', 'microphone'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream', '--disable-gpu'] },
  },
  projects: [{ name: 'e2e', testDir: 'test/e2e' }, { name: 'bench', testDir: 'bench/app' }, ...screenshotProjects],
  webServer: runningAppUrl
    ? undefined
    : {
        command: `npm run export:preview && serve --single --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT} dev/dist`,
        env: { NO_UPDATE_CHECK: '1' },
        url: `http://127.0.0.1:${PREVIEW_PORT}`,
        timeout: 600_000,
      },
});
