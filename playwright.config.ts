import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';
import { PHONE } from './test/browser/candidate';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, locale: 'en-GB', actionTimeout: 20_000, launchOptions: chromiumOptions() },
});
