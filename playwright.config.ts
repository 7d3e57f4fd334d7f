import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './tests/support/phoneBrowser';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  globalSetup: './tests/browser/support/buildFirst.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
