import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name, include) => ({ extends: true, test: { name, include: [include] } });

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    globalSetup: 'scripts/lib/serverBundle.js',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      project('core', 'core/test/**/*.test.ts'),
      project('server', 'server/test/**/*.test.ts'),
      // The app's sync code against the real server, without a browser.
      project('sync', 'e2e/sync/**/*.test.ts'),
    ],
  },
});
