import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ADMIN } from './server';

export const blankImage = (width, height, background = '#ffffff') =>
  sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();

/** A member calling the HTTP API, to set a scene or to see what the server holds. */
export async function connect(url, account = ADMIN) {
  let token = '';

  async function request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${await reply.text()}`);
    return reply;
  }

  const call = async (method, path, body) => (await request(method, path, body)).json();

  function upload(path, bytes) {
    const form = new FormData();
    form.append('file', new Blob([bytes]), 'file');
    return call('POST', path, form);
  }

  /** Creates rows, or changes those that have an id. Returns them as the server holds them. */
  async function push(entity, payloads) {
    const rows = [];
    for (let from = 0; from < payloads.length; from += 1000) {
      const changes = payloads.slice(from, from + 1000).map((payload) => ({
        id: randomUUID(),
        entity,
        payload: { id: randomUUID(), ...payload, updatedAt: new Date().toISOString() },
      }));
      for (const result of (await call('POST', '/sync/push', { changes })).results) {
        if (result.status !== 'applied') throw new Error(JSON.stringify(result));
        rows.push(result.row);
      }
    }
    return rows;
  }

  /** The entity's rows that are not deleted. */
  async function rows(entity) {
    const byId = new Map();
    for (let page = { cursor: '', more: true }; page.more;) {
      page = await call('GET', `/sync/pull?since=${encodeURIComponent(page.cursor)}`);
      for (const change of page.changes) {
        if (change.entity === entity) byId.set(change.payload.id, change.payload);
      }
    }
    return [...byId.values()].filter((row) => !row.deleted);
  }

  const save = async (entity, payload) => (await push(entity, [payload]))[0];

  ({ token } = await call('POST', '/session', account));
  return {
    token,
    request,
    call,
    upload,
    push,
    rows,
    save,
    typesByName: async () =>
      Object.fromEntries((await rows('repairType')).map((type) => [type.name, type])),
    addProperty: (name = 'Test Block A') => save('property', { name }),
    /** By default a blank sheet of 1000×700 pixels, where 100 pixels are a metre. */
    addDrawing: async (property, { image, ...fields } = {}) =>
      save('drawing', {
        propertyId: property.id,
        name: 'South elevation',
        kind: 'elevation',
        metresPerPixel: 0.01,
        ...(await upload('/images', image ?? (await blankImage(1000, 700)))),
        ...fields,
      }),
    /** Each plot is `{type, at: [[x, y], …]}` in the drawing's pixels, with any other fields. */
    addPlots: (drawing, plots) =>
      push(
        'plot',
        plots.map(({ type, at, ...fields }) => ({
          drawingId: drawing.id,
          repairTypeId: type.id,
          points: at.map(([x, y]) => ({ x: x / drawing.widthPx, y: y / drawing.heightPx })),
          ...fields,
        })),
      ),
  };
}
