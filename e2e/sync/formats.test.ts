import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { pullAll } from '../../server/test/support/http';
import { idsOf, newPlot, openDevice } from './support/device';
import { memoryStore } from './support/memoryStore';
import { useSite } from './support/site';

const site = useSite();

/** What the first release would hold now. The returned function upgrades it, with unsent changes. */
async function storeOfFormat1() {
  const { changes, cursor, epoch } = await pullAll(site.api);
  const position = { cursor, epoch, downloaded: true, rowCount: changes.length };
  return (unsent) => {
    const outbox = unsent.map(([entity, fields], order) => {
      const payload = { ...fields, updatedAt: new Date().toISOString() };
      return [`outbox/${order}`, { id: String(order), entity, payload, order }];
    });
    const values = [['format', 1], ['rows/0', changes], ['position', position], ...outbox];
    const texts = values.map(([key, value]) => [key, JSON.stringify(value)]);
    const disk = memoryStore(Object.fromEntries(texts));
    return openDevice(site.server.url, site.colleague.token, { disk });
  };
}

test('a store of format 1 opens offline, and its unsent changes reach the server', async () => {
  const { api, property, drawing, tile } = site;
  const [kept, edited] = await api.push('plot', [newPlot(drawing, tile), newPlot(drawing, tile)]);
  const upgrade = await storeOfFormat1();
  const [since] = await api.push('plot', [newPlot(drawing, tile)]);
  const added = newPlot(drawing, tile, { shape: 'point' });
  const device = await upgrade([
    ['plot', added],
    ['plot', { ...edited, count: 5 }],
  ]);
  expect([device.replica.downloaded, device.replica.isReady(property.id)]).toEqual([true, true]);
  expect(device.totals(property)).toMatchObject([{ quantity: 7 }]);
  await device.open(property);
  await device.sync();
  await device.restart();
  expect(device.totals(property)).toMatchObject([{ quantity: 8 }]);
  expect(await site.idsOnServer()).toEqual(idsOf([kept, edited, added, since]));
  const { values } = device.disk;
  expect([values.get('format'), values.has('rows/0'), device.reasons()]).toEqual(['2', false, []]);
});

test("the unsent changes of format 1 erase none of a colleague's work", async () => {
  const { api, property, drawing, tile } = site;
  const [busy, idle] = [await api.addDrawing(property), await api.addDrawing(property)];
  const [counted, gone] = await api.push(
    'plot',
    [drawing, drawing, idle].map((sheet) => newPlot(sheet, tile)),
  );
  const upgrade = await storeOfFormat1();
  await api.push('plot', [
    { id: counted.id, count: 3 },
    { id: gone.id, deleted: true },
    newPlot(busy, tile),
  ]);
  const device = await upgrade([
    ...[counted, gone].map((plot) => ['plot', { ...plot, note: 'Hollow' }]),
    ...[busy, idle].map(({ id }) => ['drawing', { id, deleted: true }]),
  ]);
  await device.sync();
  expect(await site.plotsOnServer()).toMatchObject([{ count: 3, note: 'Hollow' }]);
  expect(device.reasons()).toEqual(['edited-deleted', 'work-arrived']);
  expect(idsOf(device.replica.drawingsOf(property.id))).toEqual(idsOf([drawing, busy]));
});

test('a store of format 2 opens whole', async () => {
  const path = new URL('../../mobile/test/fixtures/deviceStore2.json', import.meta.url);
  const disk = memoryStore(JSON.parse(readFileSync(path, 'utf8')));
  const device = await openDevice('http://127.0.0.1:1', '', { disk });
  const { replica } = device;
  const [property] = replica.properties();
  const [drawing] = replica.drawingsOf(property.id);
  expect([replica.downloaded, replica.isReady(property.id), replica.waiting]).toEqual([
    true,
    true,
    2,
  ]);
  expect(device.totals(property)).toMatchObject([{ quantity: 0.6 }, { quantity: 4 }]);
  expect(replica.settlementItemsOf(property.id)).toMatchObject([{ unitPrice: '1000' }]);
  const [crack] = replica.plotsOf(drawing.id);
  expect([crack.note, replica.authorOf(crack.createdBy)]).toEqual(['窓の下', 'admin@example.com']);
  expect(device.reasons().sort()).toEqual(['overruled', 'parent-deleted']);
});
