import { totalsByType } from '@repair-record/core';
import { expect, test } from 'vitest';
import { DAY, loseReply, newPlot, openDevice } from './support/device';
import { useSite } from './support/site';

const site = useSite();

const holds = ({ disk }, { id }) =>
  [...disk.values.keys()].some((key) => key.startsWith(`rows/${id}/`));

async function newDevice(options) {
  const device = await openDevice(site.server.url, site.api.token, options);
  await device.sync();
  return device;
}

/** A property with plots, that 20 others have been worked on since. */
async function oldJob() {
  const { api, drawing, types, tile } = site;
  const area = types['Hollow render'];
  const plots = await api.push(
    'plot',
    [tile, tile, area].map((type) => newPlot(drawing, type)),
  );
  await site.workElsewhere();
  return plots;
}

test('a property that is not held is never ready, but its counts and last edit are right', async () => {
  const { api, property, drawing, tile, types } = site;
  const plots = await oldJob();
  const device = await newDevice();
  const { replica } = device;
  expect([holds(device, property), replica.imageRefs().has(drawing.imageRef)]).toEqual([
    false,
    false,
  ]);
  expect(replica.plotCountsOf(drawing.id)).toEqual({
    [tile.id]: 2,
    [types['Hollow render'].id]: 1,
  });
  expect(replica.holdings.lastEditOf(property.id)).toBe(plots[2].updatedAt);

  device.online = false;
  await device.open(property);
  await device.plot(drawing, tile);
  expect([replica.isReady(property.id), replica.plotCountOf(drawing.id)]).toEqual([false, 4]);
  device.online = true;
  await device.sync();
  expect([replica.isReady(property.id), device.plotIds(drawing).length]).toEqual([true, 4]);

  const area = types['Hollow render'];
  const { totals } = await api.call('GET', `/repair-types/${area.id}/totals?from=m2&to=count`);
  expect(totals).toContainEqual({
    propertyId: property.id,
    before: totalsByType([area], [drawing], plots)[0],
    after: expect.objectContaining({ quantity: 1 }),
  });
});

test('a property is in memory only while open, and follows the server all the same', async () => {
  const { a, b, property, drawing, tile } = site;
  b.close(property);
  await a.plot(drawing, tile);
  for (const device of [a, b]) await device.sync();
  await b.restart();
  expect([b.plotIds(drawing), b.replica.plotCountOf(drawing.id)]).toEqual([[], 1]);
  b.online = false;
  await b.open(property);
  expect([b.replica.isReady(property.id), b.plotIds(drawing).length]).toEqual([true, 1]);
});

test('it leaves the device with its images 90 days after it was opened, but never with unsent work', async () => {
  const { b, property, drawing, tile } = site;
  await oldJob();
  b.close(property);
  b.skew = 89 * DAY;
  await b.sync();
  expect([holds(b, property), b.replica.imageRefs().has(drawing.imageRef)]).toEqual([true, true]);

  b.skew = 0;
  const unsent = await b.plot(drawing, tile);
  await site.workElsewhere();
  b.skew = 92 * DAY;
  await b.restart();
  b.replica.intake.takePage('company', 0, (await b.client.get('/sync/pull?scope=company')).data);
  await b.replica.holdings.tidy();
  await b.replica.flush();
  expect([holds(b, property), b.plotIds(drawing)]).toEqual([
    true,
    expect.arrayContaining([unsent.id]),
  ]);

  await b.sync();
  await site.workElsewhere();
  await b.sync();
  expect([holds(b, property), b.replica.imageRefs().has(drawing.imageRef)]).toEqual([false, false]);
  expect(b.replica.plotCountOf(drawing.id)).toBe(4);
});

test('a drawing whose plots are known of but have not arrived leaves its property unready', async () => {
  const { a, b, property, drawing, tile } = site;
  await a.plot(drawing, tile);
  await a.sync();
  b.network.pull = (send, scope) => (scope === 'company' ? send() : loseReply(send));
  await expect(b.sync()).rejects.toMatchObject({ code: 'offline' });
  await b.restart();
  expect([b.replica.isReady(property.id), b.replica.plotCountOf(drawing.id)]).toEqual([false, 1]);
});

test('a property made offline is ready at once, and stays so as it is sent', async () => {
  const { b, drawing, tile } = site;
  const property = await b.save('property', { name: 'New' });
  await b.open(property);
  const states = new Set([b.replica.isReady(property.id)]);
  b.replica.subscribe(() => states.add(b.replica.isReady(property.id)));
  await b.plot(
    await b.save('drawing', { ...drawing, id: crypto.randomUUID(), propertyId: property.id }),
    tile,
  );
  await b.sync();
  expect([[...states], b.totals(property)]).toMatchObject([[true], [{ quantity: 1 }]]);

  b.close(property);
  await site.workElsewhere();
  await b.sync();
  expect(holds(b, property)).toBe(true);
});

test('the open property comes first, and large downloads ahead of need wait a moment', async () => {
  const { api, property, drawing, tile } = site;
  await api.push('plot', [newPlot(drawing, tile)]);
  const large = await api.addDrawing(await api.addProperty('Large'));
  await api.push(
    'plot',
    Array.from({ length: 1200 }, () => newPlot(large, tile)),
  );
  const waiting = await newDevice({ quietMs: 60_000 });
  expect(holds(waiting, { id: large.propertyId })).toBe(false);

  const device = await openDevice(site.server.url, api.token);
  const scopes = [];
  device.network.pull = async (send, scope) => {
    if (scope === large.propertyId && !scopes.includes(scope)) {
      await device.open(property);
      void device.engine.sync();
    }
    scopes.push(scope);
    return send();
  };
  await device.sync();
  await device.engine.idle();
  const [ahead, opened] = [large.propertyId, property.id];
  expect(scopes.filter((scope) => [ahead, opened].includes(scope))).toEqual([
    ahead,
    opened,
    ahead,
    ahead,
  ]);
});

test('a property that was whole is whole again by the end of a round, even if another is due', async () => {
  const { api, property, drawing, tile } = site;
  const device = await site.device({ quietMs: 60_000 });
  device.close(property);
  await api.push(
    'plot',
    Array.from({ length: 1200 }, () => newPlot(drawing, tile)),
  );
  device.network.pull = (send, scope) => {
    if (scope === property.id) {
      device.network = {};
      void device.engine.sync();
    }
    return send();
  };
  await device.engine.sync();
  expect(device.replica.rows.isBehind(property.id)).toBe(false);
  await device.engine.idle();
});
