import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/**
 * A worker's TypeScript as one script, with only the code that it uses. Loading the modules one
 * by one takes each new thread three times as long, and twice the memory.
 */
export async function bundleWorker(entry: URL): Promise<string> {
  const url = JSON.stringify(entry.href);
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(entry)],
    bundle: true,
    write: false,
    platform: 'node',
    // These load native code or WebAssembly from beside themselves.
    external: ['sharp', '@resvg/resvg-js', '@embedpdf/pdfium'],
    define: { 'import.meta.url': url },
    banner: { js: `require = require('node:module').createRequire(${url});` },
  });
  return outputFiles[0].text;
}
