import { totalsByType } from '@repair-record/core';
import { randomUUID } from 'node:crypto';
import { ApiError } from '@/services/api/ApiError';
import { createClient, pointAt } from '@/services/api/createClient';
import { Replica } from '@/services/sync/replica/Replica';
import { SyncEngine } from '@/services/sync/SyncEngine';
import { httpTransport } from '@/services/sync/transport';
import { memoryStore } from './memoryStore';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const loseReply = async (send) => {
  await send();
  throw new ApiError('offline');
};

export const sendTwice = async (send) => (await Promise.all([send(), send()]))[1];

/** The app's own replica, engine and HTTP client, on a disk, network and clock that tests steer. */
export async function openDevice(url, token, { disk = memoryStore(), skew = 0, quietMs = 0 } = {}) {
  const client = pointAt(createClient(), url, token);
  client.defaults.proxy = false;
  const images = new Map();
  const opened = new Map();
  const http = httpTransport(client, { uriOf: async (imageRef) => images.get(imageRef) });
  const through =
    (name) =>
    async (...args) => {
      if (!device.online) throw new ApiError('offline');
      const send = () => http[name](...args);
      return device.network[name]?.(send, ...args) ?? send();
    };

  const device = {
    disk,
    skew,
    client,
    images,
    online: true,
    /** By call, a function that stands between the device and the server. */
    network: {},
    async restart() {
      device.store?.killAfter(0);
      device.engine?.stop();
      device.store = disk.connect();
      const now = () => Date.now() + device.skew;
      device.replica = await Replica.open({ store: device.store, now, newId: randomUUID });
      const transport = Object.fromEntries(Object.keys(http).map((name) => [name, through(name)]));
      device.engine = new SyncEngine(device.replica, transport, quietMs);
      for (const id of opened.keys()) await device.open({ id });
    },
    /** As a screen does. It is opened again after a restart. */
    async open({ id }) {
      const { loaded, release } = device.replica.open(id);
      opened.set(id, release);
      await loaded;
    },
    close({ id }) {
      opened.get(id)?.();
      opened.delete(id);
    },
    sync: () => device.engine.sync().finally(() => device.engine.idle()),
    restore: (row) => client.post(`/deleted/${row.id}/restore`, {}),
    async save(entity, fields) {
      const draft = { id: randomUUID(), ...fields };
      device.replica.saveAll(entity, [draft]);
      await device.replica.flush();
      return draft;
    },
    plot: (drawing, type, fields) => device.save('plot', newPlot(drawing, type, fields)),
    plotIds: (drawing) => idsOf(device.replica.plotsOf(drawing.id)),
    reasons: () => device.replica.refused().map(({ reason }) => reason),
    totals(property) {
      const { types, drawingsOf, plotsOf } = device.replica;
      const drawings = drawingsOf(property.id);
      return totalsByType(
        types(),
        drawings,
        drawings.flatMap(({ id }) => plotsOf(id)),
      );
    },
  };
  await device.restart();
  return device;
}

const CORNERS = [
  { x: 0.1, y: 0.1 },
  { x: 0.4, y: 0.1 },
  { x: 0.4, y: 0.5 },
];

export const newPlot = (drawing, type, fields) => ({
  id: randomUUID(),
  drawingId: drawing.id,
  repairTypeId: type.id,
  points: CORNERS.slice(0, { point: 1, line: 2, area: 3 }[type.shape]),
  count: 1,
  note: '',
  deleted: false,
  ...fields,
});

export const idsOf = (rows) => rows.map(({ id }) => id).sort();
