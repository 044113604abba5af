import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connect } from '../../e2e/support/api';
import { fileBytes } from '../../e2e/support/workbook';
import { restore } from '../src/admin/restore';
import { pullAll, send } from './support/http';
import { temporaryFolder, testServer } from './support/server';

// Each folder is a release's data, and what that release served from it. Never edit one.
const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));
const releases = readdirSync(FIXTURES).filter((name) => name.startsWith('release-'));

describe.each(releases)('the data of %s', (release) => {
  const data = join(FIXTURES, release, 'data');
  const served = JSON.parse(readFileSync(join(FIXTURES, release, 'served.json'), 'utf8'));

  async function expectWhole(server) {
    expect((await pullAll(server.api)).changes).toMatchObject(served.changes);
    expect((await server.api.call('GET', '/members')).members).toMatchObject(served.members);
    expect((await send(server, served.session, 'GET', '/session')).status).toBe(200);
    for (const [ref, sha256] of Object.entries(served.files)) {
      const bytes = await fileBytes(server.api, ref);
      expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
    }
  }

  test("opens whole, and devices' cursors still hold", async () => {
    const DATA_DIR = temporaryFolder();
    cpSync(data, DATA_DIR, { recursive: true });
    const server = await testServer({ DATA_DIR, DATABASE_URL: '' });
    onTestFinished(() => server.remove());
    await expectWhole(server);
    const property = await server.api.addProperty();
    expect((await pullAll(server.api, served.cursor)).changes).toMatchObject([
      { payload: property },
    ]);
  });

  test('restores whole as a backup', async () => {
    const server = await testServer();
    onTestFinished(() => server.remove());
    await restore(server.context, data);
    await expectWhole({ ...server, api: await connect(server.url) });
  });
});
