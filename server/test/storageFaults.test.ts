import { sql } from 'kysely';
import { readdirSync } from 'node:fs';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { invite, verificationLink } from '../../e2e/support/accounts';
import { blankImage } from '../../e2e/support/api';
import { onPostgres } from './support/database';
import { change, fileForm, newPlot, newSite, refusal, send } from './support/http';
import { testServer } from './support/server';

const disk = vi.hoisted(() => ({ full: false }));

vi.mock('node:fs/promises', async (importOriginal) => {
  const fs = await importOriginal();
  async function writeFile(file, content) {
    if (!disk.full) return fs.writeFile(file, content);
    await fs.writeFile(file, 'the first block');
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  return { ...fs, writeFile };
});

const log = vi.spyOn(console, 'error').mockImplementation(() => {});

let server, api;
beforeAll(async () => {
  server = await testServer();
  ({ api } = server);
});
afterAll(() => server.remove());

test('an upload is refused, leaves no part of a file, and works once there is room', async () => {
  const form = fileForm(await blankImage(100, 100));
  disk.full = true;
  expect(await send(server, api, 'POST', '/images', form)).toMatchObject(
    refusal(507, 'storage-full'),
  );
  expect(readdirSync(server.context.files.folder)).toEqual([]);
  disk.full = false;
  expect((await send(server, api, 'POST', '/images', form)).status).toBe(200);
});

test.skipIf(onPostgres)(
  'a push is refused whole, pulls go on, and it applies once there is room',
  async () => {
    const { drawing, line } = await newSite(api);
    const changes = Array.from({ length: 500 }, () => change('plot', newPlot(drawing, line)));
    const push = () => send(server, api, 'POST', '/sync/push', { changes });
    const limitPages = (pages) =>
      sql.raw(`pragma max_page_count = ${pages}`).execute(server.context.db);

    await limitPages(1);
    expect(await push()).toMatchObject(refusal(507, 'storage-full'));
    expect(await api.rows('plot')).toEqual([]);
    await limitPages(1_000_000);
    expect((await push()).status).toBe(200);
    expect(await api.rows('plot')).toHaveLength(500);
  },
);

test('a database fault while a link is opened is logged without the link', async () => {
  const { email } = await invite(api, { email: 'member@example.com' });
  const link = verificationLink(server, email);
  await server.context.db.schema.dropTable('verificationLinks').execute();
  expect(await (await fetch(link)).json()).toMatchObject({ code: 'server-error' });
  expect(log.mock.calls.join()).toContain('GET /api/verify');
  expect(log.mock.calls.join()).not.toContain(link.split('=')[1]);
});
