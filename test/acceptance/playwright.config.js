import { defineConfig } from '@playwright/test';
import { launchOptions } from '../support/browser.js';

export default defineConfig({
  outputDir: '../.run/playwright',
  // The tests share one emulated project, and each begins by clearing it.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
