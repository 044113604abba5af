import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { pullAll } from '../../server/test/support/http';
import { idsOf, newPlot, openDevice } from './support/device';
import { memoryStore } from './support/memoryStore';
import { useSite } from './support/site';

const site = useSite();

test('a store of format 1 opens offline, and its unsent changes reach the server', async () => {
  const { api, server, property, drawing, tile } = site;
  const [kept, edited] = await api.push('plot', [newPlot(drawing, tile), newPlot(drawing, tile)]);
  const { changes, cursor, epoch } = await pullAll(api);
  const added = newPlot(drawing, tile, { shape: 'point' });
  const unsent = [added, { ...edited, count: 5 }].map((plot, order) => {
    const payload = { ...plot, updatedAt: new Date().toISOString() };
    return [`outbox/${order}`, { id: String(order), entity: 'plot', payload, order }];
  });
  const position = { cursor, epoch, downloaded: true, rowCount: changes.length };
  const values = [['format', 1], ['rows/0', changes], ['position', position], ...unsent];
  const disk = memoryStore(
    Object.fromEntries(values.map(([key, value]) => [key, JSON.stringify(value)])),
  );
  const [since] = await api.push('plot', [newPlot(drawing, tile)]);

  const device = await openDevice(server.url, api.token, { disk });
  expect([device.replica.downloaded, device.replica.isReady(property.id)]).toEqual([true, true]);
  expect(device.totals(property)).toMatchObject([{ quantity: 7 }]);
  await device.open(property);
  await device.sync();
  await device.restart();
  expect(device.totals(property)).toMatchObject([{ quantity: 8 }]);
  expect(await site.idsOnServer()).toEqual(idsOf([kept, edited, added, since]));
  expect([disk.values.get('format'), disk.values.has('rows/0'), device.reasons()]).toEqual([
    '2',
    false,
    [],
  ]);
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
