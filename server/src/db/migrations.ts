import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';

type Column = ColumnDefinitionBuilder;
const required = (column: Column) => column.notNull();
const key = (column: Column) => column.notNull().primaryKey();
const ofCompany = (column: Column) => column.notNull().references('companies.id');
const ofMember = (column: Column) => column.notNull().references('members.id');

async function createAccounts({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('companies')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('epoch', 'text', required)
    .addColumn('last_seq', 'bigint', required)
    .execute();
  await schema
    .createTable('members')
    .addColumn('id', 'text', key)
    .addColumn('company_id', 'text', ofCompany)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('disabled', 'integer', required)
    .addColumn('email_verified', 'integer', required)
    .addColumn('created_at', 'text', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('member_id', 'text', ofMember)
    .addColumn('client', 'text', required)
    .addColumn('created_at', 'text', required)
    .execute();
  await schema
    .createTable('verification_links')
    .addColumn('token_hash', 'text', key)
    .addColumn('member_id', 'text', ofMember)
    .addColumn('expires_at', 'text', required)
    .execute();
  await schema
    .createTable('attempts')
    .addColumn('key', 'text', key)
    .addColumn('count', 'integer', required)
    .addColumn('expires_at', 'text', required)
    .execute();
}

async function createRecords({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('records')
    .addColumn('id', 'text', key)
    .addColumn('company_id', 'text', ofCompany)
    .addColumn('entity', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('parent_id', 'text', required)
    .addColumn('lookup', 'text')
    .addColumn('deleted', 'integer', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('body', 'text', required)
    .execute();
  await schema.createIndex('records_by_seq').on('records').columns(['company_id', 'seq']).execute();
  await schema
    .createIndex('records_by_parent')
    .on('records')
    .columns(['parent_id', 'entity'])
    .execute();
  await schema.createIndex('records_by_lookup').on('records').column('lookup').execute();
  await schema
    .createTable('applied_changes')
    .addColumn('key', 'text', key)
    .addColumn('company_id', 'text', ofCompany)
    .addColumn('row_id', 'text', required)
    .execute();
}

async function createFiles({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('files')
    .addColumn('ref', 'text', key)
    .addColumn('company_id', 'text', ofCompany)
    .addColumn('kind', 'text', required)
    .addColumn('content_type', 'text', required)
    .addColumn('name', 'text')
    .addColumn('width_px', 'integer')
    .addColumn('height_px', 'integer')
    .addColumn('created_at', 'text', required)
    .execute();
  await schema
    .createTable('export_jobs')
    .addColumn('id', 'text', key)
    .addColumn('company_id', 'text', ofCompany)
    .addColumn('property_id', 'text', required)
    .addColumn('request', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('progress', 'double precision', required)
    .addColumn('file_ref', 'text')
    .addColumn('error', 'text')
    .addColumn('attempts', 'integer', required)
    .addColumn('heartbeat_at', 'text')
    .addColumn('created_at', 'text', required)
    .execute();
}

/** A released migration is never edited: add the next number. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': { up: createAccounts },
  '0002-records': { up: createRecords },
  '0003-files': { up: createFiles },
};
