import { LIMITS, type PushReply } from '@repair-record/core';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { AppContext } from '../context';
import { readConsistently } from '../db/transactions';
import { ApiError, parseRequest } from '../http/apiError';
import { pull } from './pull';
import { push } from './push';

// Only the envelope is checked here, so that one bad change cannot block the rest.
const pushSchema = v.object({
  changes: v.array(v.looseObject({ id: v.pipe(v.string(), v.maxLength(LIMITS.nameLength)) })),
  epoch: v.nullish(v.string()),
});

const pullSchema = v.object({ since: v.optional(v.string(), '') });

export function syncRoutes(api: FastifyInstance, context: AppContext): void {
  api.post('/sync/push', { bodyLimit: LIMITS.pushBytes }, async (request): Promise<PushReply> => {
    const body = parseRequest(pushSchema, request.body);
    if (body.changes.length > LIMITS.changesPerPush) {
      throw new ApiError(413, 'too-large', `Push at most ${LIMITS.changesPerPush} changes.`);
    }
    return { results: await push(context, request.member, body) };
  });

  api.get('/sync/pull', async ({ member, query }, reply) => {
    const { since } = parseRequest(pullSchema, query);
    const page = await readConsistently(context.db, (tx) => pull(tx, member.companyId, since));
    return reply.type('application/json').send(page);
  });
}
