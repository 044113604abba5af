import type { PullReply } from '@repair-record/core';
import type { Database } from '../db/tables';

const PAGE_ROWS = 5000;
const PAGE_BYTES = 2 * 1024 * 1024;

/** One page of what changed after the cursor: a PullReply as JSON, joined from stored JSON. */
export async function pull(db: Database, companyId: string, since: string): Promise<string> {
  const { epoch } = await db
    .selectFrom('companies')
    .select('epoch')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const [, cursorEpoch, cursorSeq] = /^(.+)\.(\d{1,15})$/.exec(since) ?? [];
  const after = cursorEpoch === epoch ? Number(cursorSeq) : 0;
  const changed = db
    .selectFrom('records')
    .where('companyId', '=', companyId)
    .where('seq', '>', after)
    .orderBy('seq');

  // Sizes first, so that no more than a page of large rows is ever in memory.
  const sizes = await changed
    .select(['seq', 'bytes'])
    .limit(PAGE_ROWS + 1)
    .execute();
  let count = 0;
  for (let bytes = 0; count < Math.min(sizes.length, PAGE_ROWS) && bytes < PAGE_BYTES; count++) {
    bytes += sizes[count].bytes;
  }
  const last = sizes[count - 1]?.seq ?? after;
  const rows = await changed.select(['entity', 'body']).where('seq', '<=', last).execute();

  const changes = rows.map(({ entity, body }) => `{"entity":"${entity}","payload":${body}}`);
  const page: Omit<PullReply, 'changes'> = {
    cursor: `${epoch}.${last}`,
    more: count < sizes.length,
    epoch,
  };
  return `{"changes":[${changes.join()}],${JSON.stringify(page).slice(1)}`;
}
