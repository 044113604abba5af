import { join } from 'node:path';
import { ROOT } from './run.js';
import { unlessCurrent } from './stamp.js';

const PROGRAMS = {
  main: 'main.ts',
  admin: 'admin/main.ts',
  demo: 'demo/main.ts',
  exportWorker: 'export/worker.ts',
  pdfWorker: 'media/pdf/worker.ts',
};

/** These load native code or WebAssembly from beside themselves. */
const UNBUNDLED = [
  '@embedpdf/pdfium',
  '@napi-rs/canvas',
  '@node-rs/argon2',
  'better-sqlite3',
  'sharp',
];

/**
 * Writes each of the server's programs to `server/dist` as one script. Loading the modules one by
 * one takes a worker three times as long, and twice the memory.
 */
export default async function bundleServer() {
  // Not installed yet when this file is first loaded.
  const { buildSync, stop } = await import('esbuild');
  const sources = ['package-lock.json', 'core/src', 'server/src'];
  unlessCurrent('server/dist/stamp', { sources, settings: [PROGRAMS, UNBUNDLED] }, () => {
    buildSync({
      absWorkingDir: join(ROOT, 'server/src'),
      entryPoints: Object.entries(PROGRAMS).map(([out, file]) => ({ in: `./${file}`, out })),
      outdir: '../dist',
      bundle: true,
      platform: 'node',
      format: 'esm',
      external: UNBUNDLED,
      // Bundled CommonJS packages ask for Node's own modules.
      banner: {
        js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
      },
    });
  });
  // Or its process would wait beside the server for good.
  await stop();
}
