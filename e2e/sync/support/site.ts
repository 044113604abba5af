import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { newDatabaseUrl } from '../../../server/test/support/database';
import { addMember } from '../../support/accounts';
import { connect } from '../../support/api';
import { startServer } from '../../support/server';
import { idsOf, openDevice } from './device';

/** One server for the file. Each test has a new property and drawing, open on devices `a` and `b` of two members. */
export function useSite() {
  const site = {
    async device(options, token = site.api.token) {
      const device = await openDevice(site.server.url, token, options);
      await device.open(site.property);
      await device.sync();
      return device;
    },
    /** Makes 20 other properties the last to be worked on. */
    async workElsewhere() {
      site.others ??= Array.from({ length: 20 }, () => ({ id: crypto.randomUUID() }));
      await sleep(10);
      await site.api.push(
        'property',
        site.others.map((other) => ({ ...other, name: `Job ${Date.now()}` })),
      );
    },
    plotsOnServer: async (drawing = site.drawing) =>
      (await site.api.rows('plot')).filter(({ drawingId }) => drawingId === drawing.id),
    idsOnServer: async (drawing) => idsOf(await site.plotsOnServer(drawing)),
  };
  beforeAll(async () => {
    site.server = await startServer({ DATABASE_URL: await newDatabaseUrl() });
    site.api = await connect(site.server.url);
    const colleague = await addMember(site.server, site.api, {
      email: 'b@example.com',
      role: 'admin',
    });
    site.colleague = await connect(site.server.url, colleague);
    site.types = await site.api.typesByName();
    site.tile = site.types['Cracked tile'];
  });
  afterAll(() => site.server.remove());
  beforeEach(async () => {
    site.property = await site.api.addProperty();
    site.drawing = await site.api.addDrawing(site.property);
    site.a = await site.device();
    site.b = await site.device({}, site.colleague.token);
  });
  return site;
}
