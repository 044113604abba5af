import Sqlite from 'better-sqlite3';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SQLITE_FILE } from '../src/db/sqlite';
import { testServer } from './support/server';

test('while another process writes to SQLite, writes are told "busy" and reads go on', async () => {
  const { api, dataDir, remove } = await testServer({ DATABASE_URL: '' });
  const restorer = new Sqlite(join(dataDir, SQLITE_FILE));
  try {
    restorer.exec('begin immediate');
    await expect(api.addProperty('During')).rejects.toThrow(/503.*"busy"/);
    expect(await api.call('GET', '/health')).toMatchObject({ status: 'ok' });
    restorer.exec('commit');
    await api.addProperty('After');
    expect((await api.rows('property')).map(({ name }) => name)).toEqual(['After']);
  } finally {
    restorer.close();
    await remove();
  }
});
