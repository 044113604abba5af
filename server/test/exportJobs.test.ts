import { randomUUID } from 'node:crypto';
import { renameSync, writeFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { connect } from '../../e2e/support/api';
import {
  awaitJob,
  fileBytes,
  readTable,
  readWorkbook,
  startExport,
} from '../../e2e/support/workbook';
import { readConfig } from '../src/config';
import { openContext } from '../src/context';
import { claimJob, queueJob, updateJob } from '../src/export/jobs';
import { timestamp } from '../src/time';
import { serverProcess, testServer } from './support/server';

let server, api;
beforeAll(async () => ({ api } = server = await testServer()));
afterAll(() => server.remove());

async function propertyWith(api, drawingCount) {
  const property = await api.addProperty();
  const first = await api.addDrawing(property);
  const copies = Array.from({ length: drawingCount - 1 }, () => ({ ...first, id: randomUUID() }));
  return [property, [first, ...(await api.push('drawing', copies))]];
}

const underWay = (job) => job.progress > 0;

test('reports its progress, and leaves out what changes after it has started', async () => {
  const [property, drawings] = await propertyWith(api, 8);
  const type = (await api.typesByName())['Cracked tile'];
  await api.addPlots(drawings[0], [{ type, at: [[5, 5]] }]);
  const queued = await startExport(api, property, drawings);
  expect(queued).toMatchObject({ status: 'queued', progress: 0, fileRef: null, error: null });

  const running = await awaitJob(api, queued, underWay);
  expect(running.status).toBe('running');
  expect(running.progress).toBeLessThan(1);
  await api.addPlots(drawings[7], [{ type, at: [[5, 5]] }]);

  const done = await awaitJob(api, queued);
  expect(done).toMatchObject({ status: 'done', progress: 1 });
  const workbook = await readWorkbook(await fileBytes(api, done.fileRef));
  expect(readTable(workbook.getWorksheet('Totals')).rows[0]['Property total']).toBe('1');
});

test("refuses a file with no sheet, and another property's drawing", async () => {
  const [property] = await propertyWith(api, 1);
  const [, others] = await propertyWith(api, 1);
  await expect(startExport(api, property, [], { sheets: [] })).rejects.toThrow('bad-request');
  await expect(startExport(api, property, [], { sheets: ['drawings'] })).rejects.toThrow(
    'bad-request',
  );
  await expect(startExport(api, property, others)).rejects.toThrow('not-found');
});

test('a job that fails for a missing image names its drawing, and the next one runs', async () => {
  const [property, drawings] = await propertyWith(api, 1);
  const path = server.context.files.pathOf(drawings[0].imageRef);
  const run = async () => awaitJob(api, await startExport(api, property, drawings));
  renameSync(path, `${path}.away`);
  expect(await run()).toMatchObject({
    status: 'failed',
    error: 'export-image-missing',
    drawingName: 'South elevation',
    fileRef: null,
  });
  writeFileSync(path, 'damaged');
  expect(await run()).toMatchObject({
    status: 'failed',
    error: 'export-failed',
    drawingName: null,
  });
  renameSync(`${path}.away`, path);
  expect(await run()).toMatchObject({ status: 'done', error: null });
});

test('more than 200 pages are refused before any is painted', async () => {
  const job = await awaitJob(api, await startExport(api, ...(await propertyWith(api, 201))));
  expect(job).toMatchObject({ status: 'failed', error: 'export-too-large', progress: 0 });
});

test.each(['SIGKILL', 'SIGTERM'])('a job outlasts %s and a restart', async (signal) => {
  const own = await serverProcess();
  onTestFinished(() => own.remove());
  const api = await connect(own.url);
  const job = await startExport(api, ...(await propertyWith(api, 8)));
  expect((await awaitJob(api, job, underWay)).status).toBe('running');
  await own.stop(signal);
  if (signal === 'SIGTERM') expect(own.process.exitCode).toBe(0);

  await own.start();
  const { fileRef } = await awaitJob(api, job);
  expect((await readWorkbook(await fileBytes(api, fileRef))).worksheets).toHaveLength(10);
});

test('one process at a time holds a job, and one that lost it cannot finish it', async () => {
  const own = await testServer();
  const { id: propertyId, companyId } = await own.api.addProperty();
  await own.app.close();
  const contexts = [own.context, await openContext(readConfig(own.env))];
  onTestFinished(() => contexts[1].db.destroy().then(own.remove));
  const { db } = own.context;
  const claimEverywhere = async () =>
    (await Promise.all([...contexts, ...contexts].map(({ db }) => claimJob(db)))).filter(Boolean);

  await queueJob(db, companyId, { propertyId, drawingIds: [], sheets: ['totals'] });
  const first = await claimEverywhere();
  expect(first).toHaveLength(1);
  expect(await claimEverywhere()).toEqual([]);

  await db
    .updateTable('exportJobs')
    .set({ heartbeatAt: timestamp(-60_000) })
    .execute();
  const second = await claimEverywhere();
  expect(second).toHaveLength(1);
  expect(await updateJob(db, first[0], { status: 'done' })).toBe(false);
  expect(await updateJob(db, second[0], { status: 'done' })).toBe(true);
});
