import { totalsByType } from '@repair-record/core';
import { afterAll, expect, test } from 'vitest';
import { offersChoice, takeOtherValue } from '@/services/sync/refusals';
import { seededRandom, seedPlots } from '../../bench/seedData';
import { pullAll } from '../../server/test/support/http';
import { DAY, idsOf, loseReply, MINUTE, sendTwice } from './support/device';
import { useSite } from './support/site';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const STEPS = 110;

const site = useSite();

/** What has happened in all runs together. */
const happened = new Set();
afterAll(() => {
  const conflicts = ['overruled', 'replaced', 'edited-deleted', 'deleted-edited'];
  const others = ['parent-deleted', 'work-arrived', 'evicted', 'restored'];
  expect([...happened].sort()).toEqual([...conflicts, ...others].sort());
});

function simulation(random, devices) {
  const { api, property, drawing: first } = site;
  const pick = (options) => options[Math.floor(random() * options.length)];
  const drawings = (device) => device.replica.drawingsOf(property.id);
  // Among a few, so that devices often pick the same.
  const somePlot = (device) =>
    pick(drawings(device).flatMap(({ id }) => device.replica.plotsOf(id).slice(0, 3)));

  // Every value is written once, so each can be traced.
  let lastValue = 1;
  const nameOf = (id, field, value) => [id, field, value].join();
  const log = {
    edits: [],
    replacedInSight: new Set(),
    listed: new Set(),
    deletedInSight: new Set(),
  };

  function note(device, entity, { id, ...fields }) {
    const shown = device.replica.latest(entity, id) ?? {};
    for (const field of ['count', 'note', 'name', 'metresPerPixel', 'unitPrice']) {
      if (fields.deleted) log.deletedInSight.add(nameOf(id, field, shown[field]));
      if (!(field in fields)) continue;
      log.replacedInSight.add(nameOf(id, field, shown[field]));
      log.edits.push({ id, field, value: fields[field] });
    }
  }
  async function write(device, entity, row, fields) {
    if (!row) return;
    note(device, entity, { id: row.id, ...fields });
    await device.save(entity, { id: row.id, ...fields });
  }

  const deletedPlots = [];
  function addPlot(device) {
    const drawingId = pick(drawings(device))?.id;
    const [plot] = seedPlots({ drawingId, types: device.replica.types(), count: 1, random });
    return write(device, 'plot', drawingId && plot, { ...plot, count: ++lastValue });
  }
  const editPlot = (fields) => (device) => write(device, 'plot', somePlot(device), fields());
  function deletePlot(device) {
    const plot = somePlot(device);
    if (plot) deletedPlots.push(plot);
    return write(device, 'plot', plot, { deleted: true });
  }
  function undoDeletion(device) {
    const known = deletedPlots.filter(({ id }) => device.replica.latest('plot', id));
    return write(device, 'plot', pick(known), { deleted: false });
  }
  const editDrawing = (fields) => (device) =>
    write(device, 'drawing', pick(drawings(device)), fields());
  function addDrawing(device) {
    const row = device.replica.property(property.id) && { id: crypto.randomUUID() };
    return write(device, 'drawing', row, { ...first, ...row, name: `Sheet ${++lastValue}` });
  }
  function priceItem(device) {
    const [item] = device.replica.settlementItemsOf(property.id);
    return write(device, 'settlementItem', item, { unitPrice: String(++lastValue) });
  }
  const deleteProperty = (device) =>
    write(device, 'property', device.replica.property(property.id), { deleted: true });

  async function restorable() {
    const ours = idsOf((await pullAll(api, site.start)).changes.map(({ payload }) => payload));
    return (await api.call('GET', '/deleted')).deleted.filter(({ id }) => ours.includes(id));
  }
  async function restore() {
    const deletion = pick(await restorable());
    if (deletion) await devices[0].restore(deletion).then(() => happened.add('restored'));
  }
  async function choose(device) {
    const conflict = pick(device.replica.refused().filter(offersChoice));
    if (!conflict) return;
    note(device, conflict.change.entity, conflict.change.payload);
    await takeOtherValue(device.replica, conflict);
    await device.replica.flush();
  }

  async function sync(device) {
    const fault = () => pick([undefined, undefined, undefined, undefined, loseReply, sendTwice]);
    device.network = { push: fault(), pull: fault() };
    await device.sync().catch((error) => expect(error.code).toBe('offline'));
  }
  async function killDuringSync(device) {
    device.store.killAfter(Math.floor(random() * 4));
    await sync(device);
    await device.restart();
  }
  async function leaveForMonths(device) {
    await sync(device);
    await site.workElsewhere();
    device.close(property);
    await device.restart();
    device.skew += 100 * DAY;
    await sync(device);
    device.skew -= 100 * DAY;
    if (!device.replica.rows.find(property.id)) happened.add('evicted');
    await device.open(property);
  }

  const actions = [
    [10, addPlot],
    [8, editPlot(() => ({ count: ++lastValue }))],
    [6, editPlot(() => ({ note: `Note ${++lastValue}` }))],
    [4, deletePlot],
    [2, undoDeletion],
    [2, editDrawing(() => ({ name: `Sheet ${++lastValue}` }))],
    [2, editDrawing(() => ({ metresPerPixel: ++lastValue / 1000 }))],
    [2, priceItem],
    [2, addDrawing],
    [2, editDrawing(() => ({ deleted: true }))],
    [1, deleteProperty],
    [4, restore],
    [2, choose],
    [16, sync],
    [2, killDuringSync],
    [1, leaveForMonths],
    [2, (device) => device.restart()],
    [2, (device) => (device.online = !device.online || random() < 0.5)],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  function readLists() {
    for (const { reason, change } of devices.flatMap(({ replica }) => replica.refused())) {
      happened.add(reason);
      for (const entry of Object.entries(change.payload)) {
        log.listed.add(nameOf(change.payload.id, ...entry));
      }
    }
  }

  async function settle() {
    let pushes = 0;
    const network = { push: (send) => send().finally(() => pushes++) };
    for (let pass = 0, before = -1; pass < 5 && pushes > before; pass++) {
      before = pushes;
      for (const device of devices) {
        Object.assign(device, { online: true, network });
        await device.sync();
        readLists();
      }
    }
  }

  return {
    settle,
    async step() {
      await pick(actions)(pick(devices));
      readLists();
    },
    /** Work that waited for a restore may itself be a deletion. */
    async restoreAll() {
      for (let rest = await restorable(); rest.length > 0; rest = await restorable()) {
        for (const deletion of rest) await devices[0].restore(deletion);
        await settle();
      }
    },
    /** The edits that are not on the server, and that nobody saw go. */
    unaccountedFor: (rows) =>
      log.edits.filter(({ id, field, value }) => {
        const [row, name] = [rows.get(id), nameOf(id, field, value)];
        if (log.replacedInSight.has(name) || log.listed.has(name)) return false;
        if (row && !row.deleted) return row[field] !== value;
        const wasToldOfDeletion = log.listed.has(nameOf(id, 'deleted', false));
        return !log.deletedInSight.has(name) && !(row?.[field] === value && wasToldOfDeletion);
      }),
  };
}

/** Returns the rows on the server, by id. */
async function expectConverged(devices) {
  const { api, property } = site;
  const { changes } = await pullAll(api, site.start);
  const live = (name) =>
    changes.flatMap(({ entity, payload }) => (entity === name && !payload.deleted ? payload : []));
  const [drawings, plots] = [live('drawing'), live('plot')];
  const totals = totalsByType(devices[0].replica.types(), drawings, plots);
  const content = (rows) =>
    rows.map(({ id, name, count, note }) => [id, name, count, note].join()).sort();
  for (const device of devices) {
    for (const reopened of [false, true]) {
      if (reopened) await device.restart();
      const { replica } = device;
      const held = replica.drawingsOf(property.id);
      expect(replica.waiting).toBe(0);
      expect(content(held)).toEqual(content(drawings));
      expect(content(held.flatMap(({ id }) => replica.plotsOf(id)))).toEqual(content(plots));
      expect(device.totals(property)).toEqual(
        totals.map((total) => ({ ...total, quantity: expect.closeTo(total.quantity, 5) })),
      );
    }
  }
  return new Map(changes.map(({ payload }) => [payload.id, payload]));
}

test.each(SEEDS)('three unreliable devices converge and lose nothing, seed %i', async (seed) => {
  const { a, b, api, property, drawing } = site;
  site.start = (await api.call('GET', `/sync/pull?scope=${property.id}`)).cursor;
  await api.save('property', { id: property.id, notes: 'Simulated' });
  await api.save('drawing', { id: drawing.id, sortOrder: -1 });
  await api.save('settlementItem', { propertyId: property.id, item: 'Pinning' });
  const devices = [a, b, await site.device({ skew: -DAY })];
  b.skew = 10 * MINUTE;
  const { step, settle, restoreAll, unaccountedFor } = simulation(seededRandom(seed), devices);
  try {
    await settle();
    for (let count = 0; count < STEPS; count++) await step();
    await settle();
    await expectConverged(devices);
    await restoreAll();
    expect(unaccountedFor(await expectConverged(devices))).toEqual([]);
    expect(devices.flatMap((device) => device.reasons())).not.toContain('parent-deleted');
  } finally {
    await api.save('property', { id: property.id, deleted: true });
  }
});
