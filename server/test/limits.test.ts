import { LIMITS } from '@repair-record/core';
import { existsSync, readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { blankImage, connect } from '../../e2e/support/api';
import {
  change,
  fileForm,
  newPlot,
  newSite,
  pushAll,
  pushOne,
  refusal,
  send,
} from './support/http';
import { serverProcess } from './support/server';

const PEAK_MB = 600;

let server, api, site;
beforeAll(async () => {
  server = await serverProcess({ NODE_OPTIONS: '--max-old-space-size=256' });
  api = await connect(server.url);
  site = await newSite(api);
});
afterAll(() => server.remove());

afterEach(async () => {
  expect((await send(server, null, 'GET', '/health')).status).toBe(200);
  const status = `/proc/${server.process.pid}/status`;
  if (!existsSync(status)) return;
  expect(readFileSync(status, 'utf8').match(/VmHWM:\s*(\d+)/)[1] / 1024).toBeLessThan(PEAK_MB);
});

const upload = (bytes) => send(server, api, 'POST', '/images', fileForm(bytes));
const push = (changes) => send(server, api, 'POST', '/sync/push', { changes });

test('the bytes of an image', async () => {
  const image = await blankImage(100, 100);
  const paddedTo = (length) => Buffer.concat([image], length);
  expect((await upload(paddedTo(LIMITS.imageBytes))).status).toBe(200);
  for (const length of [LIMITS.imageBytes + 1, LIMITS.imageBytes * 8]) {
    expect(await upload(paddedTo(length))).toMatchObject(refusal(413, 'image-too-large'));
  }
});

test('the pixels of an image', async () => {
  const image = await blankImage(15_000, 10_000);
  expect((await upload(image)).body).toMatchObject({ widthPx: 15_000, heightPx: 10_000 });
  for (const height of [10_001, 5_000_000]) {
    // The height in the PNG's header, and that header's checksum.
    image.writeUInt32BE(height, 20);
    image.writeUInt32BE(crc32(image.subarray(12, 29)), 29);
    expect(await upload(image)).toMatchObject(refusal(413, 'image-too-many-pixels'));
  }
});

test('the vertices of a plot', async () => {
  const circle = (length) =>
    Array.from({ length }, (_, i) => ({
      x: 0.5 + Math.cos((2 * Math.PI * i) / length) / 2,
      y: 0.5 + Math.sin((2 * Math.PI * i) / length) / 2,
    }));
  const lengths = [LIMITS.verticesPerPlot, LIMITS.verticesPerPlot + 1, 100_000];
  const plots = lengths.map((length) =>
    newPlot(site.drawing, site.area, { points: circle(length) }),
  );
  const tooMany = { status: 'rejected', detail: 'points: too-many-points' };
  expect(
    await pushAll(
      api,
      plots.map((plot) => change('plot', plot)),
    ),
  ).toMatchObject([{ status: 'applied' }, tooMany, tooMany]);
});

test('the changes and bytes of a push', async () => {
  const plots = (length, note = '') =>
    Array.from({ length }, () => change('plot', newPlot(site.drawing, site.point, { note })));
  const { body } = await push(plots(LIMITS.changesPerPush, 'n'.repeat(LIMITS.noteLength)));
  expect(body.results.filter(({ status }) => status === 'applied')).toHaveLength(
    LIMITS.changesPerPush,
  );
  for (const changes of [
    plots(LIMITS.changesPerPush + 1),
    plots(20_000),
    plots(1, 'n'.repeat(LIMITS.pushBytes * 8)),
  ]) {
    expect(await push(changes)).toMatchObject(refusal(413, 'too-large'));
  }
});

test('a push of very many tiny changes, or of one plot with very many bad vertices', async () => {
  const many = Array(500_000).fill({ id: '1' });
  expect(await push(many)).toMatchObject(refusal(413, 'too-large'));
  const plot = newPlot(site.drawing, site.line, { points: many });
  expect((await pushOne(api, 'plot', plot)).reason).toBe('invalid');
});

test.each([
  ['name', LIMITS.nameLength, 'name: name-too-long'],
  ['notes', LIMITS.noteLength, 'notes: note-too-long'],
])("the length of a property's %s", async (field, limit, detail) => {
  const changes = [limit, limit + 1, 2_000_000].map((length) =>
    change('property', { name: 'Block', [field]: '漢'.repeat(length) }),
  );
  expect(await pushAll(api, changes)).toMatchObject([
    { status: 'applied' },
    { detail },
    { detail },
  ]);
});
