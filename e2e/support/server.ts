import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from '../../scripts/lib/run.js';

export const ADMIN = { email: 'admin@example.com', password: 'a long test password' };

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** The real server, as its own process, on a temporary folder. */
export async function startServer(
  settings = {},
  { command = [process.execPath, 'server/dist/main.js'], cwd = ROOT } = {},
) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDir = settings.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'repair-record-'));
  const env = {
    ...process.env,
    PORT: String(port),
    HOST: '127.0.0.1',
    PUBLIC_URL: url,
    DATA_DIR: dataDir,
    DATABASE_URL: '',
    SMTP_URL: '',
    ADMIN_EMAIL: ADMIN.email,
    ADMIN_PASSWORD: ADMIN.password,
    ...settings,
  };
  const server = {
    url,
    dataDir,
    env,
    output: '',
    process: undefined,
    running: () => server.process.exitCode === null && server.process.signalCode === null,
    async start() {
      server.process = spawn(command[0], command.slice(1), { cwd, env });
      for (const stream of [server.process.stdout, server.process.stderr]) {
        stream.on('data', (text) => (server.output += text));
      }
      while (!(await fetch(`${url}/api/health`).catch(() => null))?.ok) {
        if (!server.running()) throw new Error(`The server did not start:\n${server.output}`);
        await sleep(50);
      }
    },
    async stop(signal = 'SIGTERM') {
      if (!server.running()) return;
      server.process.kill(signal);
      await once(server.process, 'exit');
    },
    async remove() {
      await server.stop('SIGKILL');
      if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true, force: true, maxRetries: 5 });
    },
  };
  await server.start();
  return server;
}
