import { randomUUID } from 'node:crypto';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

/** The DATABASE_URL of a new, empty database on the test cluster, or '' for SQLite. */
export async function newDatabaseUrl() {
  if (!onPostgres) return '';
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
}
