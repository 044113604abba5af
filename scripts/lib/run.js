import { spawn, spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @typedef {{cwd?: string, env?: Record<string, string>, quiet?: boolean}} Settings */

/** @type {(settings?: Settings) => import('node:child_process').SpawnOptions} */
const options = ({ cwd = '.', env, quiet } = {}) => ({
  cwd: join(ROOT, cwd),
  stdio: quiet ? 'ignore' : 'inherit',
  env: {
    ...process.env,
    PATH: join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...env,
  },
});

/** @type {(command: string, args: string[], settings?: Settings) => boolean} */
export function succeeds(command, args, settings) {
  // On Windows, npm and its tools are batch files, which only a shell can start.
  const shell = process.platform === 'win32';
  const quoted = shell ? args.map((arg) => `"${arg}"`) : args;
  return spawnSync(command, quoted, { ...options(settings), shell }).status === 0;
}

/**
 * Runs a tool to its end, and ends this process if it fails.
 * @type {(command: string, args: string[], settings?: Settings) => void}
 */
export function run(command, args, settings) {
  if (!succeeds(command, args, settings)) process.exit(1);
}

/**
 * Hands over to Node with these arguments: signals reach it, and its exit code becomes ours.
 * @type {(...args: string[]) => void}
 */
export function handOver(...args) {
  // Otherwise glibc keeps each thread's freed bitmaps, and the buffers that uploads arrived in.
  const env = { MALLOC_MMAP_THRESHOLD_: '32768' };
  const child = spawn(process.execPath, args, options({ env }));
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, (signal) => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
}
