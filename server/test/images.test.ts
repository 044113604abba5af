import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { blankImage } from '../../e2e/support/api';
import { hasSamples, samplePath } from '../../e2e/support/samples';
import { fileBytes } from '../../e2e/support/workbook';
import { tidy } from '../src/housekeeping';
import { DAY, timestamp } from '../src/time';
import { fileForm, newSite, refusal, send } from './support/http';
import { testServer } from './support/server';

let server, api;
beforeAll(async () => {
  server = await testServer();
  ({ api } = server);
});
afterAll(() => server.remove());

const download = (ref) => fileBytes(api, ref);

async function store(bytes, query = '') {
  const stored = await api.upload(`/images?${query}`, bytes);
  const copy = await download(stored.imageRef);
  return { ...stored, copy, metadata: await sharp(copy).metadata() };
}

const pixels = (bytes) => sharp(bytes).toColourspace('srgb').raw().toBuffer();

const meanDifference = (a, b) =>
  a.reduce((sum, value, i) => sum + Math.abs(value - b[i]), 0) / a.length;

describe.skipIf(!hasSamples)('sample files', () => {
  const sample = (name) => store(readFileSync(samplePath(name)));

  test.each([
    ['drawings/independence-hall-plan.jpg', 2000, 1354],
    ['drawings/house-plan-progressive.jpg', 842, 569],
    ...[1, 3, 6].map((turn) => [`images/Landscape_${turn}.jpg`, 1800, 1200]),
    ['images/cmyk.jpg', 640, 682],
    ...['basi3p08', 'basn0g01', 'basn2c16', 'basn6a08', 'tbbn3p08'].map((name) => [
      `images/${name}.png`,
      32,
      32,
    ]),
  ])('%s is %i×%i, opaque and in sRGB', async (name, width, height) => {
    const stored = await sample(name);
    expect(stored).toMatchObject({ widthPx: width, heightPx: height });
    expect(stored.metadata).toMatchObject({ width, height, hasAlpha: false, space: 'srgb' });
    expect(stored.metadata.exif).toBeUndefined();
  });

  test.each([3, 6])('orientation %i comes out upright', async (turn) => {
    const upright = await pixels(samplePath('images/Landscape_1.jpg'));
    const { copy } = await sample(`images/Landscape_${turn}.jpg`);
    expect(meanDifference(upright, await pixels(copy))).toBeLessThan(5);
  });

  test.each(['basn6a08.png', 'tbbn3p08.png', 'cmyk.jpg'])(
    'the corner of %s is white',
    async (name) => {
      const corner = (await pixels((await sample(`images/${name}`)).copy)).subarray(0, 3);
      expect(Math.min(...corner)).toBeGreaterThan(240);
    },
  );
});

test('a line drawing keeps every pixel', async () => {
  const lines =
    '<svg width="300" height="200"><path d="M0 9.5h300M7 0l90 200" stroke="red"/></svg>';
  const original = await sharp(Buffer.from(lines))
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  expect(meanDifference(await pixels(original), await pixels((await store(original)).copy))).toBe(
    0,
  );
});

test("a large, turned photo reports its upright size, and the device's copy is smaller", async () => {
  const photo = sharp(await blankImage(5000, 1000)).withMetadata({ orientation: 6 });
  expect(await store(await photo.jpeg().toBuffer())).toMatchObject({
    widthPx: 1000,
    heightPx: 5000,
    metadata: { width: 819, height: 4096 },
  });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a crop is taken from the turned, upright picture (EXIF orientation %i)',
  async (orientation) => {
    const create = { width: 60, height: 40, channels: 3, noise: { type: 'gaussian' } };
    const original = await sharp({ create }).withMetadata({ orientation }).png().toBuffer();
    const upright = await sharp(original).autoOrient().toBuffer();
    for (const turn of [0, 90, 180, 270]) {
      const { data, info } = await sharp(upright)
        .rotate(turn)
        .toBuffer({ resolveWithObject: true });
      const [across, down] = [info.width / 10, info.height / 10];
      const part = { left: across, top: 2 * down, width: 5 * across, height: 7 * down };
      const stored = await store(original, `turn=${turn}&crop=0.1,0.2,0.6,0.9`);
      expect(stored).toMatchObject({ widthPx: part.width, heightPx: part.height });
      expect(await pixels(stored.copy)).toEqual(await sharp(data).extract(part).raw().toBuffer());
    }
  },
);

test.each([
  'turn=45',
  'turn=x',
  'crop=0,0,1',
  'crop=0,,1,1',
  'crop=0.5,0,0.5,1',
  'crop=1,0,0,1',
  'crop=0,0,2,1',
])('%s is refused', async (query) =>
  expect(store(await blankImage(9, 9), query)).rejects.toThrow('bad-request'),
);

test('a progressive JPEG too large to hold is refused from its header', async () => {
  const jpeg = await sharp(await blankImage(64, 64))
    .jpeg({ progressive: true })
    .toBuffer();
  const sizeAt = jpeg.indexOf('ffc2', 0, 'hex') + 5;
  jpeg.writeUInt16BE(9930, sizeAt);
  jpeg.writeUInt16BE(14_000, sizeAt + 2);
  await expect(store(jpeg)).rejects.toThrow('image-progressive-too-large');
});

test('a bad upload is refused by its cause, and leaves no file', async () => {
  const create = { width: 400, height: 400, channels: 3, noise: { type: 'gaussian' } };
  const half = async (format) => {
    const whole = await sharp({ create }).toFormat(format).toBuffer();
    return fileForm(whole.subarray(0, whole.length / 2));
  };
  const before = readdirSync(server.context.files.folder);
  for (const [body, status, code] of [
    [fileForm(''), 415, 'not-an-image'],
    [fileForm('<svg width="9" height="9"/>'), 415, 'not-an-image'],
    [await half('webp'), 415, 'not-an-image'],
    [await half('jpeg'), 422, 'image-damaged'],
    [await half('png'), 422, 'image-damaged'],
    [new FormData(), 400, 'bad-request'],
    [{ file: 'text' }, 400, 'bad-request'],
  ]) {
    expect(await send(server, api, 'POST', '/images', body)).toMatchObject(refusal(status, code));
  }
  expect(readdirSync(server.context.files.folder)).toEqual(before);
});

test('a device can put back a lost image at its known size, but never replace one', async () => {
  const imageRef = randomUUID();
  const put = async (size, colour) =>
    api.call(
      'PUT',
      `/images/${imageRef}?${new URLSearchParams(size)}`,
      fileForm(await blankImage(60, 40, colour)),
    );
  const size = { widthPx: 6000, heightPx: 4000 };
  expect(await put(size, 'red')).toEqual({ imageRef, ...size });
  expect(await put({ widthPx: 60, heightPx: 40 }, 'blue')).toEqual({ imageRef, ...size });
  expect([...(await pixels(await download(imageRef))).subarray(0, 3)]).toEqual([255, 0, 0]);
});

test('files that nothing uses are removed once they are old', async () => {
  const { db, files } = server.context;
  const { companyId, imageRef: used } = (await newSite(api)).drawing;
  const save = async (kind, days) => {
    const file = { companyId, kind, contentType: 'text/plain', createdAt: timestamp(-days * DAY) };
    return (await files.save(file, Buffer.from('x'))).ref;
  };
  const stray = (days, suffix = '.partial') => {
    const name = randomUUID() + suffix;
    writeFileSync(files.pathOf(name), 'x');
    utimesSync(files.pathOf(name), new Date(), new Date(timestamp(-days * DAY)));
    return name;
  };
  await db
    .updateTable('files')
    .set({ createdAt: timestamp(-400 * DAY) })
    .execute();
  const kept = [
    used,
    await save('image', 29),
    await save('pdf', 0.5),
    await save('export', 6),
    stray(0),
    stray(400, ''),
  ];
  await Promise.all([save('image', 31), save('pdf', 2), save('export', 8), stray(2)]);

  await tidy(server.context);
  expect(readdirSync(files.folder).sort()).toEqual(kept.sort());
});
