import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connect } from '../../e2e/support/api';
import { fileBytes } from '../../e2e/support/workbook';
import { restore } from '../src/admin/restore';
import { pullAll, pushOne, send } from './support/http';
import { temporaryFolder, testServer } from './support/server';

// Each folder is a release's data, and what that release served from it. Never edit one.
// Its deletions are dated far ahead, so that they stay restorable.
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

  test('is pulled by property, with its counts and last edits, and can be edited', async () => {
    const server = await testServer();
    onTestFinished(() => server.remove());
    await restore(server.context, data);
    const api = await connect(server.url);
    const company = await api.call('GET', '/sync/pull?scope=company');
    const all = [...company.changes];
    for (const { id, updatedAt, plots } of company.summaries) {
      const { changes } = await api.call('GET', `/sync/pull?scope=${id}`);
      const live = changes.filter(({ entity, payload }) => entity === 'plot' && !payload.deleted);
      const counts = Object.entries(plots)
        .filter(([drawingId]) => !served.deleted?.some((deletion) => deletion.id === drawingId))
        .flatMap(([, byType]) => Object.values(byType));
      expect(counts.reduce((sum, count) => sum + count, 0)).toBe(live.length);
      expect(changes.map(({ payload }) => payload.updatedAt)).toContain(updatedAt);
      all.push(...changes);
    }
    expect(new Set(all)).toEqual(new Set((await pullAll(api)).changes));

    const [plot] = await api.rows('plot');
    const { row } = await pushOne(api, 'plot', { id: plot.id, note: 'Edited' });
    expect(row).toMatchObject({
      points: plot.points,
      note: 'Edited',
      measured: plot.measured ?? null,
    });
    expect(row.createdAt).toBe(plot.createdAt ?? plot.updatedAt);
    for (const { id, plotCount } of served.deleted ?? []) {
      const before = (await api.rows('plot')).length;
      await api.call('POST', `/deleted/${id}/restore`, {});
      expect(await api.rows('plot')).toHaveLength(before + plotCount);
    }
  });

  test('restores whole as a backup', async () => {
    const server = await testServer();
    onTestFinished(() => server.remove());
    await restore(server.context, data);
    await expectWhole({ ...server, api: await connect(server.url) });
  });
});
