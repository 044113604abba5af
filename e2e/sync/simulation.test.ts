import { totalsByType } from '@repair-record/core';
import { expect, test } from 'vitest';
import { groupRefusals, plotsToPutBack, putBack } from '@/services/sync/refusals';
import { seededRandom, seedPlots } from '../../bench/seedData';
import { idsOf, loseReply, MINUTE, sendTwice } from './support/device';
import { useSite } from './support/site';

const SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);
const STEPS = 90;

const site = useSite();

function simulation(random) {
  const { property, drawing: first } = site;
  const pick = (options) => options[Math.floor(random() * options.length)];
  const drawings = (device) => device.replica.drawingsOf(property.id);
  const somePlot = (device) =>
    pick(drawings(device).flatMap(({ id }) => device.replica.plotsOf(id)));

  /** By plot: its last version, and the devices that have written it. */
  const history = new Map();
  async function write(device, plot) {
    const writers = history.get(plot.id)?.writers ?? new Set();
    history.set(plot.id, { plot, writers: writers.add(device) });
    await device.save('plot', plot);
  }

  async function addPlot(device) {
    const drawingId = pick(drawings(device)).id;
    await write(
      device,
      seedPlots({ drawingId, types: device.replica.types(), count: 1, random })[0],
    );
  }
  const editPlot = (fields) => async (device) => {
    const plot = somePlot(device);
    if (plot) await write(device, { ...plot, ...fields() });
  };
  async function undoDeletion(device) {
    const entry = pick(
      [...history.values()].filter(({ plot, writers }) => plot.deleted && writers.has(device)),
    );
    if (entry) await write(device, { ...entry.plot, deleted: false });
  }
  const editDrawing = (fields) => (device) =>
    device.save('drawing', { id: pick(drawings(device)).id, ...fields() });
  const addDrawing = (device) =>
    device.save('drawing', {
      ...first,
      id: crypto.randomUUID(),
      sortOrder: Math.floor(random() * 1e9),
    });
  async function deleteDrawing(device) {
    const drawing = pick(drawings(device).filter(({ id }) => id !== first.id));
    if (drawing) await device.save('drawing', { id: drawing.id, deleted: true });
  }
  async function sync(device) {
    const fault = () => pick([undefined, undefined, loseReply, sendTwice]);
    device.network = { push: fault(), pull: fault() };
    await device.sync().catch((error) => expect(error.code).toBe('offline'));
  }
  async function killDuringSync(device) {
    device.store.killAfter(Math.floor(random() * 8));
    await sync(device);
    await device.restart();
  }

  const actions = [
    [8, addPlot],
    [3, editPlot(() => ({ count: 1 + Math.floor(random() * 9), note: String(random()) }))],
    [2, editPlot(() => ({ deleted: true }))],
    [1, undoDeletion],
    [1, editDrawing(() => ({ name: `Sheet ${random()}` }))],
    [1, editDrawing(() => ({ metresPerPixel: 0.01 + random() }))],
    [2, addDrawing],
    [1, deleteDrawing],
    [6, sync],
    [1, killDuringSync],
    [1, (device) => device.restart()],
    [1, (device) => (device.online = !device.online)],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  return { history, step: (devices) => pick(actions)(pick(devices)) };
}

async function settle(devices) {
  for (const device of [...devices, ...devices]) {
    Object.assign(device, { online: true, network: {} });
    await device.sync();
  }
}

async function expectConverged(devices) {
  const { api, property } = site;
  const drawings = (await api.rows('drawing')).filter((row) => row.propertyId === property.id);
  const plots = await api.rows('plot');
  const totals = totalsByType(devices[0].replica.types(), drawings, plots);
  for (const device of devices) {
    for (const reopened of [false, true]) {
      if (reopened) await device.restart();
      const held = device.replica.drawingsOf(property.id);
      expect(device.replica.waiting).toBe(0);
      expect(idsOf(held)).toEqual(idsOf(drawings));
      for (const drawing of held)
        expect(drawings.find(({ id }) => id === drawing.id)).toMatchObject(drawing);
      expect(held.flatMap(device.plotIds).sort()).toEqual(idsOf(plots));
      expect(device.totals(property)).toEqual(
        totals.map((total) => ({ ...total, quantity: expect.closeTo(total.quantity, 6) })),
      );
    }
  }
  return { plots: new Map(plots.map((plot) => [plot.id, plot])), drawingIds: idsOf(drawings) };
}

test.each(SEEDS)('three unreliable devices converge on the server, seed %i', async (seed) => {
  const { a, b, api, property, drawing } = site;
  const devices = [a, b, await site.device({ skew: -24 * 60 * MINUTE })];
  b.skew = 10 * MINUTE;
  const { history, step } = simulation(seededRandom(seed));
  try {
    for (let count = 0; count < STEPS; count++) await step(devices);
    await settle(devices);
    const { plots, drawingIds } = await expectConverged(devices);

    expect([...plots.keys()].filter((id) => !history.has(id))).toEqual([]);
    for (const { plot, writers } of history.values()) {
      if (writers.size > 1 || !drawingIds.includes(plot.drawingId)) continue;
      const { count, note, points } = plot;
      if (plot.deleted) expect(plots.has(plot.id)).toBe(false);
      else expect(plots.get(plot.id)).toMatchObject({ count, note, points });
    }

    const refused = devices.flatMap(({ replica }) => plotsToPutBack(replica.refused()));
    for (const { replica } of devices) {
      for (const group of groupRefusals(replica.refused())) {
        expect(group[0].reason).toBe('parent-deleted');
        putBack(replica, group, {
          drawingId: drawing.id,
          repairTypeId: group[0].change.payload.repairTypeId,
        });
      }
    }
    await settle(devices);
    expect((await expectConverged(devices)).plots.size).toBe(
      plots.size + new Set(idsOf(refused)).size,
    );
  } finally {
    await api.save('property', { id: property.id, deleted: true });
  }
});
