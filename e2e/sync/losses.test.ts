import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { changedFields } from '@/services/changedFields';
import { findOrphanedDrafts } from '@/services/sync/orphanedDrafts';
import {
  plotsToPutBack,
  putBack,
  takeOtherValue,
  totalsBeforeAndAfter,
} from '@/services/sync/refusals';
import { createObservable } from '@/services/observable';
import { idsOf, loseReply } from './support/device';
import { useSite } from './support/site';

const site = useSite();

const pause = () => new Promise((done) => setTimeout(done, 5));
const listed = ({ replica }) =>
  replica.refused().map(({ reason, change: { payload } }) => [reason, payload]);

async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

async function sharedPlot(type = site.tile, fields = {}) {
  const plot = await site.a.plot(site.drawing, type, fields);
  await syncInTurn(site.a, site.b);
  await pause();
  return plot;
}

const CRACK = {
  points: [
    { x: 0, y: 0 },
    { x: 0.5, y: 0 },
  ],
};

test.each(['drawing', 'property'])(
  'deleting a %s is refused if plots have arrived',
  async (entity) => {
    const { a, b, property, drawing, tile } = site;
    const { id } = site[entity];
    await b.save(entity, { id, deleted: true });
    for (let count = 0; count < 3; count++) await a.plot(drawing, tile);
    await syncInTurn(a, b, a);
    expect([a.reasons(), b.reasons()]).toEqual([[], ['work-arrived']]);
    for (const device of [a, b]) expect(device.totals(property)).toMatchObject([{ quantity: 3 }]);

    await b.save(entity, { id, deleted: true });
    await syncInTurn(b, a);
    expect([a.replica.drawing(drawing.id), b.reasons()]).toEqual([undefined, []]);
  },
);

test('a deletion is refused if a plot arrived while its question was open, even in place of another', async () => {
  const { a, b, drawing, tile } = site;
  const plot = await sharedPlot();
  const counted = b.replica.count('drawing', drawing.id);
  await a.save('plot', { id: plot.id, deleted: true });
  const added = await a.plot(drawing, tile);
  await syncInTurn(a, b);
  b.replica.saveAll('drawing', [{ id: drawing.id, deleted: true }], counted);
  await b.sync();
  expect([b.reasons(), b.plotIds(drawing)]).toEqual([['work-arrived'], [added.id]]);
});

test("a note never resets a colleague's count, and nobody is asked", async () => {
  const { a, b } = site;
  const plot = await sharedPlot();
  await a.save('plot', { ...plot, count: 3 });
  await a.sync();
  await b.save('plot', { ...plot, note: 'Under the sill' });
  await syncInTurn(b, a);
  expect(await site.plotsOnServer()).toMatchObject([{ count: 3, note: 'Under the sill' }]);
  expect([a.reasons(), b.reasons()]).toEqual([[], []]);
});

test('an offline count survives a later edit of another field', async () => {
  const { a, b } = site;
  const plot = await sharedPlot();
  await b.save('plot', { ...plot, count: 8 });
  await pause();
  await a.save('plot', { ...plot, note: 'Later' });
  await syncInTurn(a, b);
  expect(await site.plotsOnServer()).toMatchObject([{ count: 8, note: 'Later' }]);
});

test.each([
  ['earlier', 'overruled', 3, 8],
  ['later', 'replaced', 8, 3],
])(
  'whoever arrives second with an %s count is told, and can choose',
  async (when, reason, kept, other) => {
    const { a, b, drawing } = site;
    const { id } = await sharedPlot();
    const edits = [() => b.save('plot', { id, count: 8 }), () => a.save('plot', { id, count: 3 })];
    for (const edit of when === 'earlier' ? edits : edits.reverse()) await edit().then(pause);
    await a.sync();
    b.network.push = loseReply;
    await b.sync().catch(() => (b.network = {}));
    await b.sync();
    await b.restart();
    expect(b.replica.plotsOf(drawing.id)).toMatchObject([{ count: kept }]);
    expect(listed(b)).toEqual([[reason, { id, count: other }]]);

    await takeOtherValue(b.replica, b.replica.refused()[0]);
    await syncInTurn(b, a);
    expect(a.replica.plotsOf(drawing.id)).toMatchObject([{ count: other }]);
    expect([a.reasons(), b.reasons()]).toEqual([[], []]);
  },
);

test.each([
  ['deleted-edited', { note: 'Edited' }, { deleted: true }],
  ['edited-deleted', { deleted: true }, { note: 'Edited' }],
])(
  'an edit does not undo a deletion, but the plot can be brought back (%s)',
  async (reason, first, second) => {
    const { a, b } = site;
    const { id } = await sharedPlot();
    await b.save('plot', { id, ...second });
    await pause();
    await a.save('plot', { id, ...first });
    await syncInTurn(a, b);
    expect([await site.idsOnServer(), b.reasons()]).toEqual([[], [reason]]);
    await takeOtherValue(b.replica, b.replica.refused()[0]);
    await b.sync();
    expect(await site.plotsOnServer()).toMatchObject([{ note: 'Edited' }]);
  },
);

test("a colleague's notes that arrive while the form is open are not replaced unannounced", async () => {
  const { a, b, property } = site;
  const opened = b.replica.property(property.id);
  await a.save('property', { id: property.id, notes: 'Key at the gate' });
  await syncInTurn(a, b);
  await b.save('property', { id: property.id, ...changedFields(opened, { notes: 'No parking' }) });
  await b.sync();
  expect(listed(b)).toEqual([['replaced', { id: property.id, notes: 'Key at the gate' }]]);
});

test('an older scale never replaces a newer one, and its author is told', async () => {
  const { a, b, property, drawing, types } = site;
  await sharedPlot(types['Fine crack'], CRACK);
  const mine = { metresPerPixel: 0.005, calibration: { ratio: 50 } };
  await b.save('drawing', { id: drawing.id, ...mine });
  await pause();
  await a.save('drawing', { id: drawing.id, metresPerPixel: 0.02, calibration: { ratio: 200 } });
  await syncInTurn(a, b, a);
  for (const device of [a, b]) expect(device.totals(property)).toMatchObject([{ quantity: 10 }]);
  expect(listed(b)).toEqual([['overruled', { id: drawing.id, ...mine }]]);
});

test('a factor never lands on a unit that it was not given for', async () => {
  const { a, b, property, types } = site;
  const repairTypeId = types['Hollow render'].id;
  const item = { propertyId: property.id, item: 'Pinning', unit: 'holes', repairTypeId };
  const { id } = await a.save('settlementItem', item);
  await syncInTurn(a, b);
  await b.save('settlementItem', { id, factor: '25', factorPer: 'm2' });
  await pause();
  await a.save('settlementItem', { id, unit: 'kg' });
  await syncInTurn(a, b);
  expect(b.replica.settlementItemsOf(property.id)).toMatchObject([{ unit: 'kg', factor: null }]);
  expect(listed(b)).toEqual([
    ['overruled', { id, unit: 'holes', repairTypeId, factor: '25', factorPer: 'm2' }],
  ]);
});

test('all work beneath a deleted property is listed, and returns when anyone restores it', async () => {
  const { a, b, api, property, drawing, tile } = site;
  const item = await api.save('settlementItem', { propertyId: property.id, item: 'Pinning' });
  const [edited, removed] = [await sharedPlot(), await sharedPlot()];
  await b.save('property', { id: property.id, notes: 'Scaffold until May' });
  await b.save('settlementItem', { id: item.id, unitPrice: '1200' });
  await b.save('plot', { id: edited.id, count: 2 });
  await b.save('plot', { id: removed.id, deleted: true });
  const sheet = await b.save('drawing', { ...drawing, id: randomUUID(), name: 'Added offline' });
  const added = await b.plot(sheet, tile);
  await b.save('plot', { id: added.id, count: 5 });
  await a.save('property', { id: property.id, deleted: true });
  b.close(property);
  await syncInTurn(a, b);
  await b.restart();
  expect(b.reasons()).toEqual(Array(6).fill('parent-deleted'));

  await a.restore(property);
  await syncInTurn(b, a);
  expect(b.reasons()).toEqual([]);
  expect(a.totals(property)).toMatchObject([{ quantity: 7, plotCount: 2 }]);
  expect(a.replica.property(property.id).notes).toBe('Scaffold until May');
  expect(a.replica.settlementItemsOf(property.id)).toMatchObject([{ unitPrice: '1200' }]);
});

test('an unfinished line is listed for as long as its drawing is deleted', async () => {
  const { a, b, drawing } = site;
  const kept = [{ drawingId: drawing.id, draft: CRACK }];
  const list = createObservable([]);
  await a.save('drawing', { id: drawing.id, deleted: true });
  await syncInTurn(a, b);
  findOrphanedDrafts(b.replica, kept, list);
  expect(list.get()).toEqual(kept);
  await b.restore(drawing);
  await b.sync();
  findOrphanedDrafts(b.replica, kept, list);
  expect(list.get()).toEqual([]);
});

test('a crack that is put on another drawing shows its length before and after', async () => {
  const { a, b, api, property, drawing, types } = site;
  const other = await api.addDrawing(property, { metresPerPixel: 0.021 });
  const type = types['Fine crack'];
  await b.plot(drawing, type, CRACK);
  await a.save('drawing', { id: drawing.id, deleted: true });
  await syncInTurn(a, b);
  const plots = plotsToPutBack(b.replica.refused());
  expect(totalsBeforeAndAfter(b.replica, plots, { drawing: other, type })).toMatchObject({
    before: { quantity: 5 },
    after: { quantity: 10.5 },
  });
});

test('no plot counts twice through being put back and then restored', async () => {
  const { a, b, api, property, drawing, tile } = site;
  const other = await api.addDrawing(property);
  const edited = await sharedPlot(tile, { count: 5 });
  await b.save('plot', { id: edited.id, note: 'Hollow' });
  await b.plot(drawing, tile, { count: 2 });
  await a.save('drawing', { id: drawing.id, deleted: true });
  await syncInTurn(a, b);
  const tab = await site.device({ disk: b.disk }, site.colleague.token);
  const group = b.replica.refused().filter((refusal) => plotsToPutBack([refusal]).length > 0);
  await putBack(b.replica, group, { drawing: other, type: tile });
  await b.sync();
  await a.restore(drawing);
  await syncInTurn(tab, b, a);
  expect(a.totals(property)).toMatchObject([{ quantity: 7 }]);
});

test('two new types with one name and look both survive, with their plots', async () => {
  const { a, b, property, drawing } = site;
  const rust = { name: 'Rust', shape: 'point', unit: 'count', colour: '#AA5500', symbol: 'cross' };
  const made = [];
  for (const device of [a, b]) {
    made.push(await device.save('repairType', rust));
    await device.plot(drawing, made.at(-1));
  }
  await syncInTurn(a, b, a);
  expect(
    a
      .totals(property)
      .map(({ repairTypeId }) => repairTypeId)
      .sort(),
  ).toEqual(idsOf(made));
  const [first, second] = made.map(({ id }) => a.replica.latest('repairType', id));
  expect(first).toMatchObject(rust);
  expect(second.name).not.toBe(first.name);
  expect([second.colour, second.symbol]).not.toEqual([first.colour, first.symbol]);
  expect(b.reasons()).toEqual(['adjusted']);
});

test('two people who save the same item get one, and hear only of a difference', async () => {
  const { a, b, property, tile, types } = site;
  const item = { propertyId: property.id, item: 'Tile', repairTypeId: tile.id, deleted: false };
  const [same, differing] = [randomUUID(), randomUUID()];
  for (const id of [same, differing]) await a.save('settlementItem', { ...item, id, sortOrder: 1 });
  await pause();
  await b.save('settlementItem', { ...item, id: same, sortOrder: 2 });
  await b.save('settlementItem', { ...item, id: differing, repairTypeId: types['Rebar spall'].id });
  await syncInTurn(a, b);
  expect(b.replica.settlementItemsOf(property.id)).toHaveLength(2);
  expect(listed(b)).toEqual([['replaced', { id: differing, repairTypeId: tile.id }]]);
});

test('a plot tells who made it and when, also offline and before it is sent', async () => {
  const { a, b, drawing, tile } = site;
  const { id } = await a.plot(drawing, tile);
  const { createdAt } = a.replica.latest('plot', id);
  await pause();
  await a.save('plot', { id, count: 2 });
  await syncInTurn(a, b);
  await b.restart();
  const plot = b.replica.plotOn(drawing.id, id);
  expect([b.replica.authorOf(plot.createdBy), plot.createdAt]).toEqual([
    'admin@example.com',
    createdAt,
  ]);
});
