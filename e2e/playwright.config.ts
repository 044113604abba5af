import { defineConfig } from '@playwright/test';
import { LAUNCH, TABLET } from './support/tablet';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...TABLET, launchOptions: LAUNCH, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
