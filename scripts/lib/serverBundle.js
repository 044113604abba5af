import { run } from './run.js';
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
export default function bundleServer() {
  const options = [
    ...Object.entries(PROGRAMS).map(([name, file]) => `${name}=./${file}`),
    ...UNBUNDLED.map((name) => `--external:${name}`),
    ...['--bundle', '--platform=node', '--format=esm', '--outdir=../dist', '--log-level=warning'],
    // Bundled CommonJS packages ask for Node's own modules.
    "--banner:js=const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  ];
  const sources = ['package-lock.json', 'core/src', 'server/src'];
  unlessCurrent('server/dist/stamp', { sources, settings: options }, () =>
    run('esbuild', options, { cwd: 'server/src' }),
  );
}
