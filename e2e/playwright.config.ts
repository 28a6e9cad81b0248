import {defineConfig} from '@playwright/test';
import {SECOND} from '@skyperch/domain/time';
import {chromiumOptions} from '@skyperch/e2e/support/chromium';
import {SCREEN_SIZES} from '@skyperch/e2e/support/screenSizes';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180 * SECOND,
  expect: {timeout: 60 * SECOND},
  use: {
    baseURL: process.env.E2E_URL,
    launchOptions: chromiumOptions(),
    viewport: SCREEN_SIZES.phone,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    // Requests that pass a service worker bypass page.route(). Offline tests opt in with test.use().
    serviceWorkers: 'block',
    // On a busy machine a sliding sheet can stall, pass for stable, and then move away under the click.
    reducedMotion: 'reduce',
    actionTimeout: 30 * SECOND,
    screenshot: 'only-on-failure',
  },
});
