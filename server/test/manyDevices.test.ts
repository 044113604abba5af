import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../e2e/support/api';
import { awaitJob, startExport } from '../../e2e/support/workbook';
import { newDatabaseUrl, onPostgres } from './support/database';
import { change, newSite, pushAll } from './support/http';
import { removeFolder, serverProcess, temporaryFolder } from './support/server';
import { countMissed, plottingDevice } from './support/traffic';

/** Processes that start at the same moment on one new database and one files folder. */
async function startProcesses(length) {
  const settings = { DATA_DIR: temporaryFolder(), DATABASE_URL: await newDatabaseUrl() };
  onTestFinished(() => removeFolder(settings.DATA_DIR));
  const start = async () => {
    const server = await serverProcess(settings);
    onTestFinished(() => server.remove());
    return connect(server.url);
  };
  return { apis: await Promise.all(Array.from({ length }, start)), dataDir: settings.DATA_DIR };
}

async function crowd(apis) {
  const site = await newSite(apis[0]);
  const devices = Array.from({ length: 50 }, (_, i) => plottingDevice(apis[i % apis.length], site));
  const job = await startExport(apis[0], site.property, [site.drawing]);
  await Promise.all(
    devices.map(async (device, i) => {
      for (let round = 0; round < 5; round++) {
        await device.push(1 + ((i + round) % 8));
        await device.pull();
      }
    }),
  );
  expect(await countMissed(devices)).toBe(0);
  const ended = await awaitJob(apis.at(-1), job);
  expect(ended.status).toBe('done');
  return { site, job: ended };
}

test('50 devices push and pull during an export, and miss nothing', async () => {
  await crowd((await startProcesses(1)).apis);
});

test.runIf(onPostgres)('two processes share writers, files and one export job', async () => {
  const { apis, dataDir } = await startProcesses(2);
  const { site, job } = await crowd(apis);
  const refs = [site.drawing.imageRef, job.fileRef];
  expect(readdirSync(join(dataDir, 'files')).sort()).toEqual(refs.sort());
  for (const api of apis) {
    for (const ref of refs) expect((await api.request('GET', `/files/${ref}`)).status).toBe(200);
  }

  // A retry reaches the other process while the first try is still being applied.
  const correction = change('assignmentFeedback', { normalisedText: 'seal', repairTypeId: null });
  await Promise.all([...apis, ...apis].map((api) => pushAll(api, [correction])));
  expect(await apis[1].rows('assignmentFeedback')).toMatchObject([{ hits: 1 }]);
});
