import { randomUUID } from 'node:crypto';

export function fileForm(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'file');
  return form;
}

/** One request whose refusal is an answer, not an error: `{status, body}`. */
export async function send({ url }, caller, method, path, body, headers = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const reply = await fetch(`${url}/api${path}`, {
    method,
    redirect: 'manual',
    headers: {
      ...(caller && { authorization: `Bearer ${caller.token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await reply.text();
  const hasJson = text && reply.headers.get('content-type')?.includes('json');
  return { status: reply.status, body: hasJson ? JSON.parse(text) : text };
}

export const refusal = (status, code) => ({ status, body: { code } });

export const change = (entity, payload, fields = {}) => ({
  id: randomUUID(),
  entity,
  payload: { id: randomUUID(), ...payload },
  ...fields,
});

export const pushAll = async (api, changes) =>
  (await api.call('POST', '/sync/push', { changes })).results;

export const pushOne = async (api, entity, payload, fields) =>
  (await pushAll(api, [change(entity, payload, fields)]))[0];

/** Every page after the cursor. */
export async function pullAll(api, cursor = '') {
  const pages = [];
  do {
    pages.push(await api.call('GET', `/sync/pull?since=${encodeURIComponent(cursor)}`));
    cursor = pages.at(-1).cursor;
  } while (pages.at(-1).more);
  return { pages, cursor, epoch: pages[0].epoch, changes: pages.flatMap((page) => page.changes) };
}

export const VERTICES = {
  point: [{ x: 0.5, y: 0.5 }],
  line: [
    { x: 0.1, y: 0.1 },
    { x: 0.4, y: 0.5 },
  ],
  area: [
    { x: 0.1, y: 0.1 },
    { x: 0.4, y: 0.1 },
    { x: 0.4, y: 0.5 },
  ],
};

/** A plot with the fewest fields that a client may send. */
export const newPlot = (drawing, type, fields = {}) => ({
  id: randomUUID(),
  drawingId: drawing.id,
  repairTypeId: type.id,
  points: VERTICES[type.shape],
  updatedAt: new Date().toISOString(),
  ...fields,
});

/** A property with one drawing, and one type of each shape. */
export async function newSite(api) {
  const types = await api.typesByName();
  const property = await api.addProperty();
  return {
    property,
    drawing: await api.addDrawing(property),
    line: types['Fine crack'],
    area: types['Hollow render'],
    point: types['Cracked tile'],
  };
}
