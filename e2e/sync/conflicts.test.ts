import { expect, test } from 'vitest';
import { groupRefusals, putBack } from '@/services/sync/refusals';
import { DAY, idsOf, MINUTE } from './support/device';
import { useSite } from './support/site';

const site = useSite();

const CLOCKS = [
  ['10 minutes fast', 10 * MINUTE],
  ['a day slow', -24 * 60 * MINUTE],
];

test.each(CLOCKS)('a clock that is %s adds, deletes and revives a plot', async (_, skew) => {
  const { a, b, drawing, tile } = site;
  b.skew = skew;
  const sentBetween = await b.plot(drawing, tile);
  await b.sync();
  const sentTogether = await b.plot(drawing, tile);
  await b.save('plot', { ...sentBetween, deleted: true });
  await b.save('plot', { ...sentTogether, deleted: true });
  await b.sync();
  await a.sync();
  expect([await site.idsOnServer(), a.plotIds(drawing), b.plotIds(drawing)]).toEqual([[], [], []]);

  await b.save('plot', { ...sentBetween, deleted: false });
  await b.sync();
  expect(await site.idsOnServer()).toEqual([sentBetween.id]);
});

test.each(CLOCKS)('a clock that is %s neither blocks nor loses the next edit', async (_, skew) => {
  const { a, b, drawing, tile } = site;
  b.skew = skew;
  const plot = await b.plot(drawing, tile);
  for (const [device, count] of [
    [b, 2],
    [a, 3],
    [b, 4],
  ]) {
    await device.sync();
    await device.save('plot', { ...plot, count });
    await device.sync();
    expect(await site.plotsOnServer()).toMatchObject([{ count }]);
  }
});

test('a plot made at 09:00 and sent at 11:00 reaches a device that synced at 10:00', async () => {
  const { a, b, drawing, tile } = site;
  b.skew = -120 * MINUTE;
  const early = await b.plot(drawing, tile);
  a.skew = -60 * MINUTE;
  const later = await a.plot(drawing, tile);
  await a.sync();
  a.skew = b.skew = 0;
  await b.sync();
  await a.sync();
  expect(a.plotIds(drawing)).toEqual(idsOf([early, later]));
  expect(b.plotIds(drawing)).toEqual(idsOf([early, later]));
});

test('the later edit of a plot wins, whichever arrives first', async () => {
  const { a, b, drawing, tile } = site;
  a.skew = -3 * MINUTE;
  const plot = await a.plot(drawing, tile);
  await a.sync();
  await b.sync();
  b.skew = -2 * MINUTE;
  await b.save('plot', { ...plot, count: 2 });
  a.skew = -MINUTE;
  await a.save('plot', { ...plot, count: 3 });
  await a.sync();
  await b.sync();
  expect(b.replica.plotsOf(drawing.id)).toMatchObject([{ count: 3 }]);
  expect([a.reasons(), b.reasons()]).toEqual([[], ['overruled']]);
});

test('a scale and an offline rename of the same drawing both survive', async () => {
  const { a, b, drawing } = site;
  await b.save('drawing', { id: drawing.id, name: 'North' });
  await a.save('drawing', { id: drawing.id, metresPerPixel: 0.25 });
  for (const device of [a, b, a]) await device.sync();
  for (const { replica } of [a, b]) {
    expect(replica.drawing(drawing.id)).toMatchObject({ name: 'North', metresPerPixel: 0.25 });
  }
});

test('a deleted property stays deleted, and its unsent plots can be put back', async () => {
  const { a, b, api, property, drawing, tile } = site;
  const other = await api.addDrawing(await api.addProperty('Other'));
  const sent = await b.plot(drawing, tile);
  for (const device of [b, a]) await device.sync();
  const edited = await b.plot(drawing, tile);
  await b.save('plot', { ...edited, count: 3 });
  await b.save('plot', { ...(await b.plot(drawing, tile)), deleted: true });
  await b.save('property', { id: property.id, name: 'Renamed offline' });
  await a.save('property', { id: property.id, deleted: true });
  await a.sync();

  b.close(property);
  expect(await b.sync()).toEqual({ refused: 2 });
  b.skew = 31 * DAY;
  await b.sync();
  await b.restart();
  expect(b.replica.property(property.id)).toBeUndefined();
  expect([...b.disk.values.values()].join()).not.toContain(sent.id);
  expect(b.reasons()).toEqual(['parent-deleted', 'parent-deleted']);

  const [group, rename] = ['plot', 'property'].map((entity) =>
    groupRefusals(b.replica.refused()).find(([{ change }]) => change.entity === entity),
  );
  b.replica.dismiss(rename);
  await putBack(b.replica, group, { drawing: other, type: tile });
  await putBack(b.replica, group, { drawing: other, type: tile });
  await b.sync();
  expect(await site.plotsOnServer(other)).toMatchObject([{ count: 3, points: edited.points }]);
  expect(b.reasons()).toEqual([]);
  expect(idsOf(await api.rows('property'))).not.toContain(property.id);
});

test('a plot whose type changed shape is never measured as that shape, and can be retyped', async () => {
  const { a, b, property, drawing, types, tile } = site;
  const area = types['Peeling coating'];
  await a.save('repairType', { id: area.id, shape: 'line', unit: 'm' });
  await a.sync();
  b.network.pull = async (send) => {
    b.network = { push: () => Promise.reject(new Error('cut off')) };
    await b.plot(drawing, area);
    await b.plot(drawing, tile);
    return send();
  };
  await expect(b.sync()).rejects.toThrow('cut off');
  expect(b.totals(property)).toMatchObject([{ repairTypeId: tile.id }]);

  b.network = {};
  await b.sync();
  expect(b.reasons()).toEqual(['shape-changed']);
  const repairTypeId = types['Hollow render'].id;
  await putBack(b.replica, b.replica.refused(), { drawing, type: types['Hollow render'] });
  await b.sync();
  await a.sync();
  expect(a.totals(property)).toMatchObject([
    { repairTypeId, quantity: expect.closeTo(4.2) },
    { repairTypeId: tile.id, quantity: 1 },
  ]);
});

test('two devices that learn the same text end with one entry', async () => {
  const { a, b, tile } = site;
  for (const device of [a, b]) {
    await device.save('assignmentFeedback', { normalisedText: 'tiles', repairTypeId: tile.id });
  }
  for (const device of [a, b, a]) await device.sync();
  expect(b.replica.feedback()).toMatchObject([{ hits: 2 }]);
  expect(a.replica.feedback()).toEqual(b.replica.feedback());
});
