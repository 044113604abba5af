import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ROOT } from '../../scripts/lib/run.js';
import { newDatabaseUrl } from '../../server/test/support/database';
import { addMember } from '../support/accounts';
import { blankImage, connect } from '../support/api';
import { idsOf } from './support/device';
import { useSite } from './support/site';

vi.mock('@/services/api/filePart', () => import('@/services/api/filePart.web'));

const site = useSite();

const admin = (...args) =>
  execFileSync(process.execPath, ['--import', 'tsx', 'server/src/admin/main.ts', ...args], {
    cwd: ROOT,
    env: site.server.env,
  });

/** Returns a way to restore the backup. */
function backUp() {
  const folder = mkdtempSync(join(tmpdir(), 'repair-record-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  admin('backup', join(folder, 'backup'));
  return () => admin('restore', join(folder, 'backup'));
}

test('after a disk is lost, devices send again what was done since the backup', async () => {
  const { a, b, server, api, property, drawing, tile } = site;
  const [kept, edited, deleted] = [
    await a.plot(drawing, tile),
    await a.plot(drawing, tile),
    await a.plot(drawing, tile),
  ];
  await a.sync();
  const restore = backUp();

  const newDrawing = await api.addDrawing(property, { name: 'Added since' });
  a.images.set(newDrawing.imageRef, URL.createObjectURL(new Blob([await blankImage(500, 350)])));
  await a.save('plot', { ...edited, count: 2 });
  await a.save('drawing', { id: drawing.id, metresPerPixel: 0.5 });
  await a.sync();
  const onNewDrawing = await a.plot(newDrawing, tile);
  await a.sync();
  await b.sync();
  const added = await a.plot(drawing, tile);
  await a.save('plot', { ...edited, count: 3 });
  await a.save('plot', { ...deleted, deleted: true });
  await a.save('drawing', { id: drawing.id, metresPerPixel: 0.25 });
  await a.sync();
  const unsent = await a.plot(newDrawing, tile);

  await server.stop();
  rmSync(server.dataDir, { recursive: true });
  server.env.DATABASE_URL = await newDatabaseUrl();
  restore();
  await server.start();
  expect(await site.idsOnServer()).toEqual(idsOf([kept, edited, deleted]));

  // B is first, with older versions and without the new drawing's image.
  expect(await b.sync()).toEqual({ refused: 2 });
  for (const device of [a, b]) await device.sync();
  expect(await site.idsOnServer()).toEqual(idsOf([kept, edited, added]));
  expect(await site.idsOnServer(newDrawing)).toEqual(idsOf([onNewDrawing, unsent]));
  expect((await api.request('GET', `/files/${newDrawing.imageRef}`)).status).toBe(200);
  for (const device of [a, b, await site.device()]) {
    await device.restart();
    expect(device.totals(property)).toMatchObject([{ quantity: 7 }]);
    expect(device.replica.drawing(drawing.id).metresPerPixel).toBe(0.25);
    expect([device.reasons(), device.replica.waiting]).toEqual([[], 0]);
  }
});

test('a device killed while it recovers loses nothing, and revives nothing deleted', async () => {
  const { server, api, property, drawing, tile } = site;
  const member = await connect(
    server.url,
    await addMember(server, api, { email: 'm@example.com' }),
  );
  const gone = await api.addDrawing(property);
  await api.addPlots(gone, [{ type: tile, at: [[1, 1]] }]);
  const stale = await site.device({}, member.token);
  await api.save('drawing', { id: gone.id, deleted: true });
  const restore = backUp();
  await api.save('repairType', { id: tile.id, name: 'Renamed since' });
  const device = await site.device({}, member.token);
  const plots = [await device.plot(drawing, tile), await device.plot(drawing, tile)];
  await device.sync();
  restore();

  device.network.push = () => Promise.reject(new Error('cut off'));
  for (let writes = 0; writes < 9; writes++) {
    device.store.killAfter(writes);
    await device.sync().catch((error) => expect(error.message).toBe('cut off'));
    await device.restart();
    expect(device.plotIds(drawing)).toEqual(idsOf(plots));
  }
  device.network = {};
  for (const each of [device, stale]) {
    await each.sync();
    expect(each.reasons()).toEqual([]);
    expect(each.totals(property)).toMatchObject([{ quantity: 2 }]);
  }
  expect(await site.idsOnServer()).toEqual(idsOf(plots));
});

test('a deletion that a device resends can be restored with the work since, and no other device repeats it', async () => {
  const { a, b, api, property, drawing, tile } = site;
  await a.plot(drawing, tile, { count: 4 });
  await a.sync();
  const restore = backUp();
  const earlier = await api.addDrawing(property, { name: 'Deleted before' });
  const since = await api.addDrawing(property, { name: 'Added since' });
  await a.sync();
  for (const sheet of [drawing, earlier, since]) await a.plot(sheet, tile);
  await a.sync();
  a.close(property);
  await a.save('drawing', { id: earlier.id, deleted: true });
  await a.save('property', { id: property.id, deleted: true });
  for (const device of [a, b]) await device.sync();
  restore();

  await a.sync();
  const { deleted } = await api.call('GET', '/deleted');
  expect(deleted.slice(0, 2)).toMatchObject([
    { id: property.id, plotCount: 3 },
    { id: earlier.id, plotCount: 1 },
  ]);
  await a.restore(property);
  await a.open(property);
  for (const device of [b, a]) {
    await device.sync();
    expect([device.totals(property), device.reasons()]).toMatchObject([[{ quantity: 6 }], []]);
  }
});

test('what was restored or edited since the backup is so again, beside newer edits', async () => {
  const { a, b, api, property, drawing, tile } = site;
  const plot = await a.plot(drawing, tile);
  await a.sync();
  await a.save('property', { id: property.id, deleted: true });
  await a.sync();
  const restore = backUp();
  await b.restore(property);
  await b.sync();
  await b.save('plot', { id: plot.id, count: 5 });
  await b.plot(drawing, tile);
  await b.save('repairType', { id: tile.id, name: 'Tile' });
  await b.sync();
  restore();

  await api.save('repairType', { id: tile.id, colour: '#123456' });
  for (const device of [b, a]) {
    await device.sync();
    expect([device.totals(property), device.reasons()]).toMatchObject([[{ quantity: 6 }], []]);
    const type = device.replica.latest('repairType', tile.id);
    expect(type).toMatchObject({ name: 'Tile', colour: '#123456' });
  }
  const authors = (await site.plotsOnServer()).map(({ createdBy }) => createdBy);
  expect(new Set(authors).size).toBe(2);
});

test('a resent deletion takes no plots made since, and plots wait for their lost type', async () => {
  const { a, server, api, property, drawing, tile } = site;
  const account = await addMember(server, api, { email: 'n@example.com' });
  const member = await site.device({}, (await connect(server.url, account)).token);
  const other = await api.addDrawing(property);
  const restore = backUp();
  const type = await api.save('repairType', {
    ...tile,
    id: crypto.randomUUID(),
    name: 'New',
    colour: '#AA5500',
  });
  await a.sync();
  await member.sync();
  await member.plot(other, type);
  await member.sync();
  a.network.pull = (send, scope) =>
    scope === 'company' ? send() : Promise.reject(new Error('cut off'));
  await a.save('drawing', { id: drawing.id, deleted: true });
  await a.sync().catch((error) => expect(error.message).toBe('cut off'));
  a.network = {};
  restore();

  await member.sync();
  expect(member.reasons()).toEqual(['not-found']);
  await member.plot(drawing, tile);
  for (const device of [member, a, member]) await device.sync();
  expect([a.reasons(), member.reasons()]).toEqual([['work-arrived'], []]);
  expect([(await site.idsOnServer()).length, (await site.idsOnServer(other)).length]).toEqual([
    1, 1,
  ]);
});
