import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { change, newPlot, newSite, pullAll, pushAll, pushOne, refusal, send } from './support/http';
import { testServer } from './support/server';

let server, api;
beforeAll(async () => {
  server = await testServer();
  ({ api } = server);
});
afterAll(() => server.remove());

describe('changed fields', () => {
  test('a stale rename does not erase a newer scale, nor a stale scale replace it', async () => {
    const { id, updatedAt } = (await newSite(api)).drawing;
    const later = (ms) => new Date(Date.parse(updatedAt) + ms).toISOString();
    await pushOne(api, 'drawing', { id, metresPerPixel: 0.025 });
    await pushOne(api, 'drawing', { id, metresPerPixel: 0.05 });
    const stale = { id, name: 'East', metresPerPixel: 0.1, updatedAt: later(1) };
    expect(await pushOne(api, 'drawing', stale)).toMatchObject({
      row: { name: 'East', metresPerPixel: 0.05 },
      lost: ['metresPerPixel'],
    });
  });

  test('a change id applies once, and may be any short text', async () => {
    const { id } = await api.addProperty();
    const rename = change('property', { id, name: 'First' }, { id: '1' });
    await pushAll(api, [rename]);
    await pushOne(api, 'property', { id, name: 'Second' });
    const otherDevice = change('property', { name: 'Other' }, { id: '1' });
    expect(await pushAll(api, [rename, otherDevice])).toMatchObject([
      { id: '1', status: 'applied', row: { name: 'Second' } },
      { id: '1', status: 'applied', row: { name: 'Other' } },
    ]);
  });

  test('a refused change may be sent again once its parent is there', async () => {
    const propertyId = randomUUID();
    const item = change('settlementItem', { propertyId, item: 'Pinning', unitPrice: '1200.50' });
    const parent = change('property', { id: propertyId, name: 'Late' });
    expect(await pushAll(api, [item, parent, item])).toMatchObject([
      { reason: 'not-found' },
      { status: 'applied' },
      { status: 'applied', row: { unitPrice: '1200.50', contractQty: null } },
    ]);
  });

  test('malformed changes are refused one by one', async () => {
    const { property, drawing } = await newSite(api);
    const results = await pushAll(api, [
      { id: 'a', entity: 'member', payload: { id: randomUUID() } },
      { id: 'b', entity: 'property', payload: null },
      change('property', { id: 'not an id', name: 'x' }),
      change('property', { id: property.id, name: '  ' }),
      change('drawing', { id: drawing.id, metresPerPixel: 0 }),
      change('assignmentFeedback', { normalisedText: { toString: 1 }, repairTypeId: null }),
      change('property', { id: drawing.id, name: 'The id of a drawing' }),
      change('drawing', { id: drawing.id, imageRef: '\u0000', deleted: true }),
      change('property', { name: 'Fine' }),
    ]);
    expect(results.map(({ reason, status }) => reason ?? status)).toEqual([
      ...Array(6).fill('invalid'),
      'not-found',
      'not-found',
      'applied',
    ]);
    expect(results[3].detail).toBe('name: name-required');
  });

  test("a drawing has its image's size, and stays in its property", async () => {
    const { id } = (await newSite(api)).drawing;
    const reasonFor = async (fields) => (await pushOne(api, 'drawing', { id, ...fields })).reason;
    expect(await reasonFor({ widthPx: 2000 })).toBe('invalid');
    expect(await reasonFor({ imageRef: randomUUID() })).toBe('not-found');
    expect(await reasonFor({ propertyId: (await api.addProperty()).id })).toBe('invalid');
  });

  test('of the copies resent after a restore, the newest wins', async () => {
    const id = randomUUID();
    const resend = (name, updatedAt) =>
      pushOne(api, 'property', { id, name, updatedAt }, { resent: true });
    await resend('Monday', '2024-01-01T00:00:00.000Z');
    await resend('Wednesday', '2024-01-03T00:00:00.000Z');
    expect(await resend('Tuesday', '2024-01-02T00:00:00.000Z')).toMatchObject({
      status: 'superseded',
      row: { name: 'Wednesday', updatedAt: '2024-01-03T00:00:00.000Z' },
    });
  });
});

describe('repair types', () => {
  const stain = {
    name: 'Stain',
    shape: 'area',
    unit: 'count',
    colour: '#aa5500',
    symbol: 'circle',
  };

  test('a new type goes last, has its own name and look, and is archived, not deleted', async () => {
    const pushType = (fields) => pushOne(api, 'repairType', fields);
    const { row } = await pushType(stain);
    expect(row).toMatchObject({ sortOrder: 11, colour: '#AA5500', archived: false });

    const sameName = { ...stain, name: ' ＳＴＡＩＮ', symbol: 'cross' };
    expect((await pushType(sameName)).reason).toBe('name-taken');
    const rust = await pushType({ ...stain, name: 'Rust' });
    expect([rust.status, rust.lost]).toEqual(['applied', expect.arrayContaining(['colour'])]);
    expect((await pushType({ ...stain, id: rust.row.id, name: 'Rust' })).reason).toBe('look-taken');
    expect((await pushType({ id: row.id, unit: 'm' })).reason).toBe('invalid');
    expect((await pushType({ id: row.id, deleted: true })).reason).toBe('invalid');

    await pushType({ id: row.id, archived: true });
    expect((await pushType(sameName)).status).toBe('applied');
    expect((await pushType({ id: row.id, archived: false })).reason).toBe('name-taken');
  });

  test('a plot earlier in the same push blocks a change of shape', async () => {
    const { drawing, line } = await newSite(api);
    const [, reshaped] = await pushAll(api, [
      change('plot', newPlot(drawing, line)),
      change('repairType', { id: line.id, shape: 'point', unit: 'count' }),
    ]);
    expect(reshaped.reason).toBe('shape-in-use');
  });
});

test('feedback has one entry per text, counts its hits, and the latest correction wins', async () => {
  const { line } = await newSite(api);
  const correct = (repairTypeId) =>
    change('assignmentFeedback', { normalisedText: 'uカット', repairTypeId });
  const changes = [correct(line.id), correct(null)];
  await pushAll(api, changes);
  const entry = { id: changes[0].payload.id, hits: 2, repairTypeId: null };
  expect(await pushAll(api, changes)).toMatchObject([{ row: entry }, { row: entry }]);
  expect(await api.rows('assignmentFeedback')).toMatchObject([entry]);
});

describe('pulling', () => {
  test('an edit made earlier but sent later reaches a device that has synced since', async () => {
    const { drawing, point } = await newSite(api);
    const { cursor } = await pullAll(api);
    expect(await pullAll(api, cursor)).toMatchObject({ changes: [], cursor });
    const { row } = await pushOne(
      api,
      'plot',
      newPlot(drawing, point, { updatedAt: '2020-01-01T09:00:00+09:00' }),
    );
    expect((await pullAll(api, cursor)).changes).toEqual([{ entity: 'plot', payload: row }]);
  });

  test.each([
    ['many small rows', 5200, ''],
    ['a few large rows', 200, '漢'.repeat(5000)],
  ])('%s come in pages, each row once', async (_, length, note) => {
    const { drawing, point } = await newSite(api);
    const { cursor } = await pullAll(api);
    const plots = await api.push(
      'plot',
      Array.from({ length }, () => newPlot(drawing, point, { note })),
    );
    const { pages, changes } = await pullAll(api, cursor);
    expect(pages).toHaveLength(2);
    expect(changes.map(({ payload }) => payload.id)).toEqual(plots.map(({ id }) => id));
  });

  test("a scope holds the company's own rows with summaries, or one property's plots and items", async () => {
    const { property, drawing, point, line } = await newSite(api);
    const { cursor } = await pullAll(api);
    const pullScope = (scope, since) => api.call('GET', `/sync/pull?scope=${scope}&since=${since}`);
    const plots = await api.push(
      'plot',
      [point, point, line].map((type) => newPlot(drawing, type)),
    );
    const gone = await api.save('plot', { id: plots[2].id, deleted: true });
    const item = await api.save('settlementItem', { propertyId: property.id, item: 'Pinning' });
    const other = await api.addProperty();

    const company = await pullScope('company', cursor);
    expect(company.changes).toEqual([{ entity: 'property', payload: other }]);
    expect(company.summaries).toMatchObject([{ id: property.id, updatedAt: item.updatedAt }]);
    expect(company.summaries[0].plots).toEqual({ [drawing.id]: { [point.id]: 2 } });
    expect(company.authors).toEqual({ [item.createdBy]: 'admin@example.com' });
    expect((await pullScope('company', company.cursor)).summaries).toBeUndefined();
    const own = await pullScope(property.id, '');
    expect(own.changes.map(({ payload }) => payload)).toEqual([plots[0], plots[1], gone, item]);
  });

  test('an app of an older format is turned away, and nothing applies', async () => {
    const changes = [change('property', { name: 'From an old app' })];
    const tooOld = refusal(409, 'app-too-old');
    expect(await send(server, api, 'GET', '/sync/pull?format=0')).toMatchObject(tooOld);
    expect(await send(server, api, 'POST', '/sync/push', { format: 0, changes })).toMatchObject(
      tooOld,
    );
    expect(await api.rows('property')).not.toContainEqual(
      expect.objectContaining(changes[0].payload),
    );
  });

  test('a cursor that the server did not issue pulls from the start', async () => {
    const { changes } = await pullAll(api);
    expect((await pullAll(api, `${randomUUID()}.50`)).changes).toHaveLength(changes.length);
  });
});
