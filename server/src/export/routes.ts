import { exportRequestSchema, idField } from '@repair-record/core';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { AppContext } from '../context';
import { notFound, parseRequest } from '../http/apiError';
import { liveChildren } from '../sync/records';
import { readProperty } from '../sync/snapshot';
import { ExportRunner } from './ExportRunner';
import { queueJob, readJob } from './jobs';

export function exportRoutes(api: FastifyInstance, context: AppContext): void {
  const { db } = context;
  const runner = new ExportRunner(context);
  api.addHook('onReady', async () => runner.start());
  api.addHook('onClose', () => runner.stop());

  api.post('/exports', async ({ member: { companyId }, body }) => {
    const request = parseRequest(exportRequestSchema, body);
    await readProperty(db, companyId, request.propertyId);
    const drawings = await liveChildren(db, request.propertyId, 'drawing');
    const known = new Set(drawings.map(({ id }) => id));
    if (!request.drawingIds.every((id) => known.has(id))) throw notFound();

    const { language } = await db
      .selectFrom('companies')
      .select('language')
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow();
    const job = await queueJob(db, companyId, { language, ...request });
    runner.lookForJobs();
    return job;
  });

  api.get<{ Params: { id: string } }>('/exports/:id', async ({ member, params }) => {
    if (!v.is(idField, params.id)) throw notFound();
    return readJob(db, member.companyId, params.id);
  });
}
