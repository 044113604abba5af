import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { change, newPlot, newSite, pushAll, pushOne, VERTICES } from './support/http';
import { testServer } from './support/server';

let server, api, site;
beforeAll(async () => {
  server = await testServer();
  ({ api } = server);
  site = await newSite(api);
});
afterAll(() => server.remove());

const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
const pushPlot = (plot) => pushOne(api, 'plot', plot);
const held = async ({ id }) => (await api.rows('plot')).find((plot) => plot.id === id);

test('a plot keeps its coordinates exactly, and gets its defaults, company and author', async () => {
  const { member } = await api.call('GET', '/session');
  const points = [
    { x: 0.1 + 0.2, y: 1 / 3 },
    { x: 5e-324, y: 1 },
  ];
  const plot = newPlot(site.drawing, site.line, { points });
  const { status, row } = await pushPlot({ ...plot, companyId: randomUUID(), createdBy: 'me' });
  expect(status).toBe('applied');
  const filledIn = {
    shape: 'line',
    count: 1,
    note: '',
    measured: null,
    deleted: false,
    createdAt: plot.updatedAt,
  };
  expect(row).toEqual({ ...plot, ...filledIn, companyId: member.companyId, createdBy: member.id });
  expect(await held(plot)).toEqual(row);
});

test('any text comes back as it was typed', async () => {
  const note = `ひび "A" <b>&'; drop table records; \\ \u0000 \ud83d 🧱\n`;
  const plot = newPlot(site.drawing, site.point, { note });
  await pushPlot(plot);
  expect((await held(plot)).note).toBe(note);
});

test('the later write wins, in whichever order they arrive', async () => {
  const plot = newPlot(site.drawing, site.point);
  await pushPlot({ ...plot, count: 2, updatedAt: inMinutes(-5) });
  const late = await pushPlot({ ...plot, count: 1, updatedAt: inMinutes(-9) });
  expect(late).toMatchObject({ status: 'superseded', row: { count: 2 } });
  await pushPlot({ ...plot, count: 3, updatedAt: inMinutes(-1) });
  expect((await held(plot)).count).toBe(3);
});

test('changed fields merge, and the answer tells what was lost or not seen, also when repeated', async () => {
  const plot = newPlot(site.drawing, site.point, { updatedAt: inMinutes(-9) });
  await pushPlot(plot);
  await pushPlot({ id: plot.id, count: 3, updatedAt: inMinutes(-2) });
  await pushPlot({ id: plot.id, note: 'theirs', updatedAt: inMinutes(-6) });
  const offline = change(
    'plot',
    { id: plot.id, count: 8, note: 'mine', updatedAt: inMinutes(-4) },
    { base: { count: 1, note: '' } },
  );
  const answer = {
    status: 'applied',
    row: { count: 3, note: 'mine', points: plot.points, createdAt: plot.updatedAt },
    lost: ['count'],
    unseen: { count: 3, note: 'theirs' },
  };
  expect([...(await pushAll(api, [offline])), ...(await pushAll(api, [offline]))]).toMatchObject([
    answer,
    answer,
  ]);
});

test('equal times end the same in either order', async () => {
  const counts = [];
  for (const order of [
    [4, 7],
    [7, 4],
  ]) {
    const plot = newPlot(site.drawing, site.point);
    for (const count of order) await pushPlot({ ...plot, count });
    counts.push((await held(plot)).count);
  }
  expect(counts[0]).toBe(counts[1]);
});

test('a fast clock neither wins later conflicts nor loses its own next edit', async () => {
  const plot = newPlot(site.drawing, site.point, { updatedAt: inMinutes(10) });
  const added = change('plot', plot);
  const counted = change('plot', { ...plot, count: 2, updatedAt: inMinutes(11) });
  const [, { row }] = await pushAll(api, [added, counted]);
  expect(row.count).toBe(2);
  expect(row.updatedAt < inMinutes(0.1)).toBe(true);

  const justAfter = new Date(Date.parse(row.updatedAt) + 1).toISOString();
  await pushPlot({ ...plot, count: 5, updatedAt: justAfter });
  // The reply was lost, so the fast device sends both again.
  const again = await pushAll(api, [added, counted]);
  expect(again).toMatchObject(Array(2).fill({ status: 'applied', row: { count: 5 } }));
});

test('a deletion leaves a marker, needs only the id and time, and can be undone', async () => {
  const plot = newPlot(site.drawing, site.area, { updatedAt: inMinutes(-3) });
  await pushPlot(plot);
  const deletion = await pushPlot({ id: plot.id, deleted: true, updatedAt: inMinutes(-2) });
  expect(deletion.row).toMatchObject({ deleted: true, points: plot.points });
  expect(await held(plot)).toBeUndefined();
  await pushPlot({ ...plot, deleted: false, updatedAt: inMinutes(-1) });
  expect(await held(plot)).toBeDefined();
});

const bowTie = [...VERTICES.area.slice(0, 2), { x: 0.1, y: 0.5 }, { x: 0.4, y: 0.5 }];

test.each([
  ['a line of one vertex', 'line', { points: VERTICES.point }, 'too-few-points'],
  ['a point of none', 'point', { points: [] }, 'too-few-points'],
  ['a crossing area', 'area', { points: bowTie }, 'edges-cross'],
  ['a point of two vertices', 'point', { points: VERTICES.line }, 'shape-changed'],
  ['an area under a line type', 'line', { shape: 'area', points: VERTICES.area }, 'shape-changed'],
  ['a vertex off the sheet', 'point', { points: [{ x: 1.1, y: 0 }] }, 'invalid'],
  ['a count of 0', 'point', { count: 0 }, 'invalid'],
  ['a count of 1.5', 'point', { count: 1.5 }, 'invalid'],
  ['a time that is none', 'point', { updatedAt: 'noon' }, 'invalid'],
  ['a taped point', 'point', { measured: { length: 1 } }, 'invalid'],
  ['a line taped as an area', 'line', { measured: { width: 1, height: 1 } }, 'invalid'],
  ['an area taped as a line', 'area', { measured: { length: 1 } }, 'invalid'],
  ['an unknown drawing', 'point', { drawingId: randomUUID() }, 'not-found'],
  ['an unknown type', 'point', { repairTypeId: randomUUID() }, 'not-found'],
])('%s is refused, and the changes around it apply', async (_, shape, fields, reason) => {
  const plots = [{}, fields, {}].map((extra) => newPlot(site.drawing, site[shape], extra));
  const results = await pushAll(
    api,
    plots.map((plot) => change('plot', plot)),
  );
  const applied = { status: 'applied' };
  expect(results).toMatchObject([applied, { status: 'rejected', reason }, applied]);
  expect(await held(plots[1])).toBeUndefined();
});

test('a plot changes only to a type of its shape, and stays on its drawing', async () => {
  const plot = newPlot(site.drawing, site.area, { updatedAt: inMinutes(-3) });
  await pushPlot(plot);
  const edit = (fields) => pushPlot({ ...plot, ...fields, updatedAt: inMinutes(-1) });
  expect((await edit({ repairTypeId: site.line.id })).reason).toBe('shape-changed');
  expect((await edit({ repairTypeId: site.line.id, shape: 'line' })).reason).toBe('shape-changed');
  expect((await edit({ drawingId: (await api.addDrawing(site.property)).id })).reason).toBe(
    'invalid',
  );
  const other = (await api.typesByName())['Peeling coating'];
  expect((await edit({ repairTypeId: other.id })).status).toBe('applied');
});

test('after its type changes shape, a plot can be deleted but not brought back', async () => {
  const type = (await api.typesByName())['Sealant renewal'];
  const plot = newPlot(site.drawing, type, { points: VERTICES.area, updatedAt: inMinutes(-4) });
  await pushPlot(plot);
  const reshape = () => pushOne(api, 'repairType', { id: type.id, shape: 'area', unit: 'm2' });
  expect((await reshape()).reason).toBe('shape-in-use');
  await pushPlot({ ...plot, deleted: true, updatedAt: inMinutes(-3) });
  expect((await reshape()).status).toBe('applied');

  expect((await pushPlot({ ...plot, deleted: false, updatedAt: inMinutes(-2) })).reason).toBe(
    'shape-changed',
  );
  const deletedOffline = { ...plot, shape: 'line', deleted: true, updatedAt: inMinutes(-1) };
  expect((await pushPlot(deletedOffline)).status).toBe('applied');
});
