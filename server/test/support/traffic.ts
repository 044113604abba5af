import { change, newPlot, pullAll, pushAll } from './http';

/** A device reduced to its traffic: it pushes new plots, and pulls what the others pushed. */
export function plottingDevice(api, { drawing, line }) {
  let cursor = '';
  const device = {
    acknowledged: [],
    seen: new Set(),
    async push(length) {
      const changes = Array.from({ length }, () => change('plot', newPlot(drawing, line)));
      for (const result of await pushAll(api, changes)) {
        if (result.status !== 'applied') throw new Error(JSON.stringify(result));
        device.acknowledged.push(result.row.id);
      }
    },
    async pull() {
      const pulled = await pullAll(api, cursor);
      ({ cursor } = pulled);
      for (const { payload } of pulled.changes) device.seen.add(payload.id);
    },
  };
  return device;
}

/** After a last pull each, how many acknowledged plots some device has not received. */
export async function countMissed(devices) {
  await Promise.all(devices.map((device) => device.pull()));
  const all = devices.flatMap((device) => device.acknowledged);
  return all.filter((id) => devices.some((device) => !device.seen.has(id))).length;
}
