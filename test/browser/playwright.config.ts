import { defineConfig } from '@playwright/test';

import { findChromium } from '../support/chromium.ts';
import { PHONE_CONTEXT_OPTIONS } from './support/phone.ts';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  // More than a small machine's cores, because the journeys mostly wait.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    contextOptions: PHONE_CONTEXT_OPTIONS,
    viewport: PHONE_CONTEXT_OPTIONS.viewport,
    screenshot: 'only-on-failure',
  },
});
