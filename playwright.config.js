import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions, viewport: PHONE, locale: 'en-GB', actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
