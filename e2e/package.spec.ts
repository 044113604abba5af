import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../scripts/lib/run.js';
import { connect } from './support/api';
import { expect, test } from './support/app';
import { openCanvas } from './support/canvas';
import { ADMIN, startServer } from './support/server';

test('the tarball starts outside the checkout, does the core job and stops cleanly', async ({
  page,
}) => {
  test.skip(!process.env.TEST_PACKAGE, 'It installs packages, which takes minutes.');
  test.setTimeout(900_000);
  const printed = execFileSync(process.execPath, ['scripts/package.js'], {
    cwd: ROOT,
    encoding: 'utf8',
  });
  const folder = mkdtempSync(join(tmpdir(), 'repair-record-package-'));
  const [, tarball] = /^Wrote (.*)$/m.exec(printed);
  execFileSync('tar', ['-xzf', join(ROOT, tarball), '--strip-components=1'], { cwd: folder });

  const server = await startServer({}, { command: ['npm', 'start'], cwd: folder });
  try {
    expect(existsSync(join(folder, 'node_modules/expo'))).toBe(false);
    const api = await connect(server.url);
    const canvas = await openCanvas(page, server, await api.addDrawing(await api.addProperty()));
    await canvas.chooseType('Fine crack');
    await canvas.tap([0, 0], [300, 400]);
    await canvas.done();
    await expect(canvas.total('Fine crack')).toHaveText('5.00 m');
    await expect.poll(() => api.rows('plot')).toHaveLength(1);
    expect(server.output).not.toContain(ADMIN.password);
  } finally {
    await server.stop();
  }
  expect(server.process.exitCode).toBe(0);
  await expect(fetch(`${server.url}/api/health`)).rejects.toThrow();
  await server.remove();
  rmSync(folder, { recursive: true });
});
