import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { degrees, PDFDocument, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { blankImage } from '../../e2e/support/api';
import { numberedPdf, slowPdf } from '../../e2e/support/pdfs';
import { hasSamples, samplePath } from '../../e2e/support/samples';
import { fileBytes, readPixels } from '../../e2e/support/workbook';
import { PdfReader } from '../src/media/pdf/PdfReader';
import { testServer } from './support/server';

let server, api;
beforeAll(async () => ({ api } = server = await testServer()));
afterAll(() => server.remove());

async function render({ pdfRef }, page) {
  const stored = await api.call('POST', `/pdfs/${pdfRef}/pages/${page}`);
  const pixels = await readPixels(await fileBytes(api, stored.imageRef));
  expect([stored.widthPx, stored.heightPx]).toEqual([pixels.width, pixels.height]);
  return pixels;
}

const storedFiles = () => readdirSync(join(server.dataDir, 'files'));

async function expectRefusal(bytes, code) {
  const before = storedFiles();
  await expect(api.upload('/pdfs', bytes)).rejects.toThrow(code);
  expect(storedFiles()).toEqual(before);
}

test('renders the page asked for at a 2400 px long edge, and previews it', async () => {
  const pdf = await api.upload('/pdfs', await numberedPdf(3));
  expect(pdf.pageCount).toBe(3);
  const page = await render(pdf, 3);
  expect([page.width, page.height]).toEqual([2400, 1698]);
  expect(page.at(600, 800)).toEqual([12, 128, 204]);
  expect(page.at(1800, 800)).toEqual([255, 255, 255]);

  const preview = await api.request('GET', `/pdfs/${pdf.pdfRef}/pages/2/thumbnail`);
  expect((await sharp(await preview.arrayBuffer()).metadata()).width).toBe(480);
});

test('applies the crop box, and then the rotation', async () => {
  const document = await PDFDocument.create();
  const page = document.addPage([1000, 1000]);
  page.setCropBox(100, 200, 600, 300);
  page.setRotation(degrees(90));
  page.drawRectangle({ x: 100, y: 200, width: 50, height: 50, color: rgb(1, 0, 0) });
  const { width, height, at } = await render(await api.upload('/pdfs', await document.save()), 1);
  expect([width, height]).toEqual([1200, 2400]);
  expect([at(5, 5), at(195, 195), at(205, 205)]).toEqual([
    [255, 0, 0],
    [255, 0, 0],
    [255, 255, 255],
  ]);
});

test('counts every page, and renders only the first 50', async () => {
  const pdf = await api.upload('/pdfs', await numberedPdf(52));
  expect(pdf.pageCount).toBe(52);
  expect((await render(pdf, 50)).at(10, 10)[0]).toBe(200);
  for (const page of [0, 51, 1.5, 'x'])
    await expect(render(pdf, page)).rejects.toThrow('bad-request');
  await expect(render(await api.upload('/pdfs', await numberedPdf(2)), 3)).rejects.toThrow(
    'not-found',
  );
});

test('names what is wrong with a file, and keeps nothing of it', async () => {
  await expectRefusal(await blankImage(10, 10), 'not-a-pdf');
  await expectRefusal(Buffer.alloc(0), 'not-a-pdf');
  await expectRefusal((await numberedPdf(3)).subarray(0, 300), 'pdf-damaged');
  await expectRefusal(
    await (await PDFDocument.create()).save({ addDefaultPage: false }),
    'pdf-damaged',
  );
});

test('takes a file of just under 100 MB, and refuses one just over', async () => {
  const ofSize = async (bytes) => {
    const document = await PDFDocument.load(await numberedPdf(1));
    document.context.register(document.context.stream(new Uint8Array(bytes)));
    return document.save();
  };
  const pdf = await api.upload('/pdfs', await ofSize(100 * 2 ** 20 - 4096));
  expect((await render(pdf, 1)).width).toBe(2400);
  await expectRefusal(await ofSize(100 * 2 ** 20), 'pdf-too-large');
});

test('stops a page at the memory cap, while other requests are answered', async () => {
  const pdf = await api.upload('/pdfs', await slowPdf(100));
  let ended = false;
  const rendering = render(pdf, 1).finally(() => (ended = true));
  const refused = expect(rendering).rejects.toThrow('pdf-too-complex');
  await api.call('GET', '/health');
  expect(ended).toBe(false);
  await refused;
  expect((await render(await api.upload('/pdfs', await numberedPdf(1)), 1)).width).toBe(2400);
});

test('stops a page at the time cap', async () => {
  const path = join(server.dataDir, 'slow.pdf');
  writeFileSync(path, await slowPdf(12));
  const reader = new PdfReader({ silenceMs: 2000, heapMb: 128 });
  await expect(
    reader.drawPage(path, { number: 1, longEdgePx: 2400, format: 'png' }),
  ).rejects.toMatchObject({ code: 'pdf-too-complex' });
  await reader.close();
});

describe.skipIf(!hasSamples)('the sample files', () => {
  const upload = (name) => api.upload('/pdfs', readFileSync(samplePath(name)));

  test.each([
    ['drawings/facility-set-6p-cropbox.pdf', 5, 2400, 1560],
    ['pdf/rotate-90-180-270-0.pdf', 1, 2400, 1697],
    ['pdf/rotate-90-180-270-0.pdf', 2, 1697, 2400],
    ['pdf/rotate-90-180-270-0.pdf', 3, 2400, 1697],
    ['pdf/rotate-90-180-270-0.pdf', 4, 1697, 2400],
    ['pdf/japanese-font-not-embedded.pdf', 1, 2400, 1855],
    ['pdf/scan-ccitt.pdf', 1, 1855, 2400],
  ])('%s page %i is %i×%i', async (name, number, width, height) => {
    const page = await render(await upload(name), number);
    expect([page.width, page.height]).toEqual([width, height]);
    expect(page.data.some((level) => level < 100)).toBe(true);
  });

  test('Japanese in a font that is not embedded comes out as characters, not boxes', async () => {
    const { at } = await render(await upload('pdf/japanese-font-not-embedded.pdf'), 1);
    // The rightmost line of the poem. Boxes would each take the same ink.
    const ink = Array.from({ length: 10 }, (_, character) => {
      let dark = 0;
      for (let y = 0; y < 29; y++)
        for (let x = 2000; x < 2036; x++) if (at(x, 170 + character * 29 + y)[0] < 128) dark++;
      return dark;
    });
    expect(Math.min(...ink)).toBeGreaterThan(20);
    expect(Math.max(...ink)).toBeGreaterThan(2 * Math.min(...ink));
  });

  test('a protected file is refused for its password', () =>
    expectRefusal(readFileSync(samplePath('pdf/password-protected.pdf')), 'pdf-protected'));
});
