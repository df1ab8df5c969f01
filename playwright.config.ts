import { chromiumOptions } from '@milestones/test/browser/chromium';
import { PHONE_WINDOW } from '@milestones/test/browser/open-phone';
import { defineConfig } from '@playwright/test';

const usesRunningPreview = Boolean(process.env.PREVIEW_URL);

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: usesRunningPreview ? [] : './test/browser/global-setup.ts',
  fullyParallel: true,
  workers: usesRunningPreview ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_WINDOW,
    baseURL: process.env.PREVIEW_URL,
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
