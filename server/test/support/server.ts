import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { connect } from '../../../e2e/support/api';
import { ADMIN, startServer as startProcess } from '../../../e2e/support/server';
import { ROOT } from '../../../scripts/lib/run.js';
import { createCompany } from '../../src/accounts/companies';
import { readConfig } from '../../src/config';
import { startServer } from '../../src/server';
import { newDatabaseUrl } from './database';

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'repair-record-'));

export const removeFolder = (path) => rmSync(path, { recursive: true, force: true, maxRetries: 5 });

/** The server inside the test's process, with `api` signed in as its administrator. */
export async function testServer(settings = {}, config = {}) {
  const env = {
    PORT: '0',
    DATA_DIR: settings.DATA_DIR ?? temporaryFolder(),
    DATABASE_URL: settings.DATABASE_URL ?? (await newDatabaseUrl()),
    ADMIN_EMAIL: ADMIN.email,
    ADMIN_PASSWORD: ADMIN.password,
    ...settings,
  };
  const running = await startServer({ ...readConfig(env), ...config });
  const url = `http://127.0.0.1:${running.app.server.address().port}`;
  return {
    ...running,
    url,
    env,
    dataDir: env.DATA_DIR,
    api: await connect(url),
    /** Returns its administrator's `api`. */
    async addCompany(email = 'admin@other.example') {
      const company = { name: 'Other company', language: 'en', email };
      return connect(url, await createCompany(running.context.db, company));
    },
    async remove() {
      await running.close();
      removeFolder(env.DATA_DIR);
    },
  };
}

/** The server as a process of its own, which a test can kill. */
export const serverProcess = async (settings = {}, options) =>
  startProcess({ DATABASE_URL: await newDatabaseUrl(), ...settings }, options);

/** Runs `npm run admin` with that server's settings. */
export async function admin({ env }, ...args) {
  const child = spawn(process.execPath, ['server/dist/admin.js', ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}
