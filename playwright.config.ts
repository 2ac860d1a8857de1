import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './e2e/support/phone';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
