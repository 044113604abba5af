import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { tidy } from '../src/housekeeping';
import { DAY, timestamp } from '../src/time';
import { change, newPlot, newSite, pullAll, pushAll, pushOne, refusal, send } from './support/http';
import { testServer } from './support/server';

let server, api;
beforeAll(async () => {
  server = await testServer();
  ({ api } = server);
});
afterAll(() => server.remove());

const remove = (entity, { id }, fields) => pushOne(api, entity, { id, deleted: true }, fields);
const restore = ({ id }) => send(server, api, 'POST', `/deleted/${id}/restore`);
const listed = async (...rows) =>
  (await api.call('GET', '/deleted')).deleted.filter(({ id }) => rows.some((row) => row.id === id));

async function areLive(rows) {
  const { changes } = await pullAll(api);
  return rows.map(({ id }) => changes.some(({ payload }) => payload.id === id && !payload.deleted));
}

const isStored = async (ref) => [
  (await send(server, api, 'GET', `/files/${ref}`)).status === 200,
  existsSync(server.context.files.pathOf(ref)),
];

async function age({ id }, days) {
  const deletedAt = timestamp(-days * DAY);
  await server.context.db.updateTable('records').set({ deletedAt }).where('id', '=', id).execute();
  await tidy(server.context);
}

async function furnishedSite() {
  const site = await newSite(api);
  const plot = await api.save('plot', newPlot(site.drawing, site.area, { note: 'Secret' }));
  const item = await api.save('settlementItem', { propertyId: site.property.id, item: 'Secret' });
  return { ...site, plot, item };
}

test('a property takes its children, and no edit revives it', async () => {
  const { property, drawing, area, plot, item } = await furnishedSite();
  const { cursor } = await pullAll(api);
  await remove('property', property);
  expect((await pullAll(api, cursor)).changes.map(({ payload }) => payload)).toMatchObject(
    [property, drawing, item].map(({ id }) => ({ id, deleted: true })),
  );
  expect(
    await pushAll(api, [
      change('property', { id: property.id, deleted: false }),
      change('drawing', { id: drawing.id, name: 'Renamed offline', deleted: false }),
      change('plot', { id: plot.id, count: 2 }),
      change('plot', newPlot(drawing, area)),
      change('drawing', { ...drawing, id: randomUUID() }),
      change('settlementItem', { id: item.id, deleted: false }),
    ]),
  ).toMatchObject([
    ...Array(2).fill({ status: 'superseded', row: { deleted: true } }),
    ...Array(4).fill({ reason: 'parent-deleted' }),
  ]);
  expect(await areLive([property, drawing, plot, item])).toEqual([false, false, false, false]);
});

test('restoring a property brings back what went with it, and not what went before', async () => {
  const { property, drawing, area, plot, item } = await furnishedSite();
  const earlier = await api.addDrawing(property, { name: 'Earlier' });
  const onEarlier = await api.save('plot', newPlot(earlier, area));
  const earlierPlot = await api.save('plot', newPlot(drawing, area));
  const earlierItem = await api.save('settlementItem', { propertyId: property.id, item: 'Old' });
  await remove('drawing', earlier);
  await remove('plot', earlierPlot);
  await remove('settlementItem', earlierItem);
  await remove('property', property);
  expect(await listed(property, drawing, earlier)).toMatchObject([
    { entity: 'property', name: property.name, plotCount: 1, deletedBy: 'admin@example.com' },
    { entity: 'drawing', name: 'Earlier', propertyName: property.name, plotCount: 1 },
  ]);

  const { cursor } = await pullAll(api);
  await age(property, 29);
  expect((await restore(property)).status).toBe(200);
  expect(await areLive([property, drawing, plot, item])).toEqual([true, true, true, true]);
  expect(await areLive([earlier, onEarlier, earlierPlot, earlierItem])).not.toContain(true);
  expect((await pullAll(api, cursor)).changes).toContainEqual({ entity: 'plot', payload: plot });
  expect(await isStored(drawing.imageRef)).toEqual([true, true]);
  expect(await listed(property, earlier)).toMatchObject([{ id: earlier.id }]);
});

test('restoring a drawing brings back its property too', async () => {
  const { property, drawing, plot } = await furnishedSite();
  await remove('drawing', drawing);
  await remove('property', property);
  await restore(drawing);
  expect(await areLive([property, drawing, plot])).toEqual([true, true, true]);
});

test('after 30 days only bare markers are left, and an image once its last drawing goes', async () => {
  const { property, drawing, plot } = await furnishedSite();
  const twin = await api.save('drawing', { ...drawing, id: randomUUID() });
  await remove('drawing', twin);
  await age(twin, 31);
  expect(await isStored(drawing.imageRef)).toEqual([true, true]);

  await remove('property', property);
  await age(property, 31);
  expect(await isStored(drawing.imageRef)).toEqual([false, false]);
  expect(await listed(property, twin)).toEqual([]);
  for (const row of [property, drawing, plot]) {
    expect(await restore(row)).toMatchObject(refusal(404, 'not-found'));
  }
  const records = await server.context.db.selectFrom('records').select('body').execute();
  const left = records.map(({ body }) => body).filter((body) => body.includes(property.id));
  expect(left).toHaveLength(4);
  for (const body of left) expect(body).not.toMatch(/Secret|name|imageRef/);
  expect(records.some(({ body }) => body.includes(plot.id))).toBe(false);
  expect((await pushOne(api, 'plot', plot)).reason).toBe('parent-deleted');
});

test('a counted deletion is refused once there are more plots', async () => {
  const { property, drawing } = await furnishedSite();
  for (const [entity, row] of Object.entries({ drawing, property })) {
    expect((await remove(entity, row, { counted: { plots: 0 } })).reason).toBe('work-arrived');
  }
  expect((await remove('drawing', drawing, { counted: { plots: 1 } })).status).toBe('applied');
  expect((await remove('property', property, { counted: { plots: 0 } })).status).toBe('applied');
});

test("restorable plots hold their type's shape", async () => {
  const { drawing } = await newSite(api);
  const type = (await api.typesByName())['Wide crack'];
  await api.save('plot', newPlot(drawing, type));
  await remove('drawing', drawing);
  const reshape = () => pushOne(api, 'repairType', { id: type.id, shape: 'area', unit: 'm2' });
  expect((await reshape()).reason).toBe('shape-in-use');
  await age(drawing, 31);
  expect((await reshape()).status).toBe('applied');
});
