import { defineConfig } from '@playwright/test';
import { LAUNCH, TABLET } from './support/tablet';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: '../scripts/lib/serverBundle.js',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...TABLET,
    launchOptions: LAUNCH,
    // On a busy machine a rising sheet can look still, and a tap would land on the wrong row.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
