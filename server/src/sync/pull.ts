import { COMPANY, cursorOf, seqOf, type PullReply } from '@repair-record/core';
import type { Database } from '../db/tables';
import { summariesBetween } from './summaries';

const WHOLE_PAGE = { rows: 5000, bytes: 2 * 1024 * 1024 };
// A device takes a page in between two frames, and a weak signal loses no more than one.
const SCOPED_PAGE = { rows: 500, bytes: 256 * 1024 };

async function authorsOf(db: Database, companyId: string): Promise<Record<string, string>> {
  const members = db.selectFrom('members').select(['id', 'email']);
  const found = await members.where('companyId', '=', companyId).execute();
  return Object.fromEntries(found.map(({ id, email }) => [id, email]));
}

/** One page of what changed after the cursor: a PullReply as JSON, joined from stored JSON. */
export async function pull(
  db: Database,
  companyId: string,
  { since, scope }: { since: string; scope?: string },
): Promise<string> {
  const { epoch, lastSeq } = await db
    .selectFrom('companies')
    .select(['epoch', 'lastSeq'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const after = seqOf(since, epoch);
  const limit = scope ? SCOPED_PAGE : WHOLE_PAGE;
  const all = db
    .selectFrom('records')
    .where('companyId', '=', companyId)
    .where('seq', '>', after)
    // What went with its parent and has no marker of its own is not sent.
    .where((eb) => eb.or([eb('deletedWith', 'is', null), eb('entity', '!=', 'plot')]))
    .orderBy('seq');
  const changed = scope ? all.where('scope', '=', scope === COMPANY ? companyId : scope) : all;

  // Sizes first, so that no more than a page of large rows is ever in memory.
  const sizes = await changed
    .select(['seq', 'bytes'])
    .limit(limit.rows + 1)
    .execute();
  let count = 0;
  for (let bytes = 0; count < Math.min(sizes.length, limit.rows) && bytes < limit.bytes; count++) {
    bytes += sizes[count].bytes;
  }
  const more = count < sizes.length;
  const last = more ? sizes[count - 1].seq : lastSeq;
  const rows = await changed.select(['entity', 'body']).where('seq', '<=', last).execute();

  const page: Omit<PullReply, 'changes'> = { cursor: cursorOf(epoch, last), more, epoch };
  if (scope === COMPANY && last > after) {
    page.summaries = await summariesBetween(db, companyId, after, last);
    if (page.summaries.length > 0) page.authors = await authorsOf(db, companyId);
  }
  const changes = rows.map(({ entity, body }) => `{"entity":"${entity}","payload":${body}}`);
  return `{"changes":[${changes.join()}],${JSON.stringify(page).slice(1)}`;
}
