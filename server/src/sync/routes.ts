import { COMPANY, DATA_FORMAT, idField, LIMITS, UNITS, type PushReply } from '@repair-record/core';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { AppContext } from '../context';
import { readConsistently, writeAsCompany } from '../db/transactions';
import { ApiError, notFound, parseRequest } from '../http/apiError';
import { listDeleted, restoreDeleted } from './deletion';
import { pull } from './pull';
import { push } from './push';
import { unitChanges } from './summaries';

// Only the envelope is checked here, so that one bad change cannot block the rest.
const pushSchema = v.object({
  changes: v.array(v.looseObject({ id: v.pipe(v.string(), v.maxLength(LIMITS.nameLength)) })),
  epoch: v.nullish(v.string()),
  format: v.optional(v.number()),
});

const pullSchema = v.object({
  since: v.optional(v.string(), ''),
  scope: v.optional(v.union([v.literal(COMPANY), idField])),
  format: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number))),
});

const unitsSchema = v.object({ from: v.picklist(UNITS), to: v.picklist(UNITS) });

function refuseOldApp({ format = DATA_FORMAT }: { format?: number }): void {
  if (format < DATA_FORMAT) throw new ApiError(409, 'app-too-old', 'Update the app.');
}

function idIn(params: unknown): string {
  const parsed = v.safeParse(v.object({ id: idField }), params);
  if (!parsed.success) throw notFound();
  return parsed.output.id;
}

export function syncRoutes(api: FastifyInstance, context: AppContext): void {
  const { db } = context;

  api.post('/sync/push', { bodyLimit: LIMITS.pushBytes }, async (request): Promise<PushReply> => {
    const body = parseRequest(pushSchema, request.body);
    refuseOldApp(body);
    if (body.changes.length > LIMITS.changesPerPush) {
      throw new ApiError(413, 'too-large', `Push at most ${LIMITS.changesPerPush} changes.`);
    }
    return { results: await push(context, request.member, body) };
  });

  api.get('/sync/pull', async ({ member, query }, reply) => {
    const request = parseRequest(pullSchema, query);
    refuseOldApp(request);
    const page = await readConsistently(db, (tx) => pull(tx, member.companyId, request));
    return reply.type('application/json').send(page);
  });

  api.get('/deleted', async ({ member }) => ({
    deleted: await readConsistently(db, (tx) => listDeleted(tx, member.companyId)),
  }));

  api.post('/deleted/:id/restore', async ({ member, params }) => {
    const id = idIn(params);
    await writeAsCompany(db, member.companyId, (tx) => restoreDeleted(tx, member, id));
    return { id };
  });

  api.get('/repair-types/:id/totals', async ({ member, params, query }) => {
    const request = { id: idIn(params), ...parseRequest(unitsSchema, query) };
    return {
      totals: await readConsistently(db, (tx) => unitChanges(tx, member.companyId, request)),
    };
  });
}
