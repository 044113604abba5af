import { expect, onTestFinished, test, vi } from 'vitest';
import { blankImage, connect } from '../../e2e/support/api';
import { awaitJob, fileBytes, readWorkbook, startExport } from '../../e2e/support/workbook';
import { newSite } from './support/http';
import { serverProcess } from './support/server';
import { plottingDevice } from './support/traffic';

const KILLS = 20;

test(
  'killed during pushes, uploads and exports, the server loses nothing that it acknowledged',
  { timeout: 400_000 },
  async () => {
    const server = await serverProcess();
    onTestFinished(() => server.remove());
    const api = await connect(server.url);
    const site = await newSite(api);
    const image = await blankImage(1000, 700);
    const storedImage = await fileBytes(api, site.drawing.imageRef);

    // The traffic heaps thousands of plots on one spot, which would take long to print.
    const exported = await newSite(api);
    await plottingDevice(api, exported).push(50);

    const device = plottingDevice(api, site);
    const [imageRefs, jobs, failures] = [[], [], []];
    async function repeatUntilKilled(work) {
      try {
        for (;;) await work();
      } catch (error) {
        if (!server.process.killed) failures.push(error);
      }
    }

    for (let kill = 0; kill < KILLS; kill++) {
      if (kill % 5 === 4) jobs.push(await startExport(api, exported.property, [exported.drawing]));
      const uploadsWanted = imageRefs.length + 1 + (kill % 3);
      const traffic = Promise.all([
        repeatUntilKilled(() => device.push(20)),
        repeatUntilKilled(() => device.push(1)),
        repeatUntilKilled(async () =>
          imageRefs.push((await api.upload('/images', image)).imageRef),
        ),
      ]);
      await vi.waitUntil(() => imageRefs.length >= uploadsWanted || failures.length > 0, {
        timeout: 60_000,
        interval: 5,
      });
      await server.stop('SIGKILL');
      await traffic;
      await server.start();
    }

    expect(failures).toEqual([]);
    await device.pull();
    expect(device.acknowledged.length).toBeGreaterThan(KILLS);
    expect(device.acknowledged.filter((id) => !device.seen.has(id))).toEqual([]);
    for (const ref of imageRefs) expect((await fileBytes(api, ref)).equals(storedImage)).toBe(true);

    for (const job of jobs) {
      const { status, fileRef } = await awaitJob(api, job);
      expect(status).toBe('done');
      expect((await readWorkbook(await fileBytes(api, fileRef))).worksheets).toHaveLength(3);
    }
  },
);
