import { sql, type ColumnDefinitionBuilder, type Kysely, type Migration } from 'kysely';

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

async function addScopes(db: Kysely<unknown>): Promise<void> {
  const records = db.schema.alterTable('records');
  for (const name of ['scope', 'updated_at', 'written_by']) {
    await records.addColumn(name, 'text', (column) => column.notNull().defaultTo('')).execute();
  }
  await records.addColumn('deleted_with', 'text').execute();
  await records.addColumn('deleted_at', 'text').execute();
  await db.schema.alterTable('applied_changes').addColumn('outcome', 'text').execute();
  // Every body so far begins {"id":"<uuid>","updatedAt":". PostgreSQL's JSON refuses some notes.
  await sql`
    update records set
      updated_at = substr(body, 59, 24),
      scope = case entity
        when 'plot' then
          coalesce((select d.parent_id from records d where d.id = records.parent_id), '')
        when 'settlementItem' then parent_id
        else company_id
      end`.execute(db);

  const index = (name: string) => db.schema.createIndex(name).on('records');
  await index('records_by_scope').columns(['company_id', 'scope', 'seq']).execute();
  await index('records_for_summaries')
    .columns(['company_id', 'scope', 'parent_id', 'lookup', 'updated_at'])
    .execute();
  await index('records_by_deletion')
    .column('deleted_with')
    .where(sql.ref('deleted_with'), 'is not', null)
    .execute();
}

async function nameFailedDrawing({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('export_jobs').addColumn('drawing_name', 'text').execute();
}

/** A released migration is never edited: add the next number. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': { up: createAccounts },
  '0002-records': { up: createRecords },
  '0003-files': { up: createFiles },
  '0004-scopes': { up: addScopes },
  '0005-export-drawing': { up: nameFailedDrawing },
};
