import { WHOLE_PICTURE } from '@repair-record/core';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { degrees, PDFDocument, PDFName, rgb } from 'pdf-lib';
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

async function render({ pdfRef }, page, query = '') {
  const stored = await api.call('POST', `/pdfs/${pdfRef}/pages/${page}?${query}`);
  const pixels = await readPixels(await fileBytes(api, stored.imageRef));
  expect([stored.widthPx, stored.heightPx]).toEqual([pixels.width, pixels.height]);
  return { ...pixels, paper: stored.paper };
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

const MM = 72 / 25.4;

/** The box around the pixels that are red. */
function redBox({ width, height, data }) {
  const channels = data.length / (width * height);
  const box = [width, height, 0, 0];
  for (let index = 0; index < width * height; index++) {
    if (data[index * channels] - data[index * channels + 1] < 128) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    box.splice(
      0,
      4,
      Math.min(box[0], x),
      Math.min(box[1], y),
      Math.max(box[2], x + 1),
      Math.max(box[3], y + 1),
    );
  }
  return box;
}

// The sheet is A3, shown landscape, with a red 60 × 30 mm box that is 90 from the left and 60 down.
test.each([
  ['', [420, 297], [90, 60, 150, 90]],
  ['turn=90', [297, 420], [207, 90, 237, 150]],
  ['crop=0.2,0.1,0.5,0.4', [126, 89.1], [6, 30.3, 66, 60.3]],
  ['turn=180&crop=0.5,0.5,1,1', [210, 148.5], [60, 58.5, 120, 88.5]],
  ['turn=270&crop=0.1,0.6,0.4,0.9', [89.1, 126], [30.3, 18, 60.3, 78]],
])(
  'a page framed as "%s" gets 2400 px, and tells their size on paper',
  async (query, size, box) => {
    const document = await PDFDocument.create();
    const page = document.addPage([400 * MM, 500 * MM]);
    page.setCropBox(50 * MM, 20 * MM, 297 * MM, 420 * MM);
    page.setRotation(degrees(90));
    const color = rgb(1, 0, 0);
    page.drawRectangle({ x: 110 * MM, y: 110 * MM, width: 30 * MM, height: 60 * MM, color });
    const image = await render(await api.upload('/pdfs', await document.save()), 1, query);

    const inMm = (pixels) => pixels.map((length) => length * image.paper.mmPerPixel);
    const near = (lengths) => lengths.map((mm) => expect.closeTo(mm, 0.5));
    expect(Math.max(image.width, image.height)).toBe(2400);
    expect(inMm([image.width, image.height])).toEqual(near(size));
    expect(inMm(redBox(image))).toEqual(near(box));
    expect([image.paper.widthMm, image.paper.heightMm].sort()).toEqual(near([297, 420]));
  },
);

const inkOf = ({ data }) => 1 - data.reduce((sum, level) => sum + level, 0) / data.length / 255;

test('an A1 grid of 0.05 mm lines at 1 mm pitch is about a tenth ink', async () => {
  const document = await PDFDocument.create();
  const page = document.addPage([841 * MM, 594 * MM]);
  const line = (start, end) => page.drawLine({ start, end, thickness: 0.05 * MM });
  for (let x = 0; x < 841; x++) line({ x: x * MM, y: 0 }, { x: x * MM, y: 594 * MM });
  for (let y = 0; y < 594; y++) line({ x: 0, y: y * MM }, { x: 841 * MM, y: y * MM });
  const ink = inkOf(await render(await api.upload('/pdfs', await document.save()), 1));
  expect(ink).toBeGreaterThan(0.09);
  expect(ink).toBeLessThan(0.12);
});

test('a line of width 0 stays one pixel wide, also in a reduced copy of another page', async () => {
  const source = await PDFDocument.create();
  const inner = source.addPage([4800, 1000]);
  inner.drawLine({ start: { x: 0, y: 500 }, end: { x: 4800, y: 500 }, thickness: 0 });
  const document = await PDFDocument.create();
  const page = document.addPage([1200, 600]);
  page.drawPage(await document.embedPage(inner), { xScale: 0.25, yScale: 0.25 });
  page.drawLine({ start: { x: 0, y: 400 }, end: { x: 1200, y: 400 }, thickness: 0 });
  const image = await render(await api.upload('/pdfs', await document.save()), 1);
  expect(inkOf(image) * image.height).toBeCloseTo(2, 1);
});

test.each([true, false])(
  'a filled field is drawn (with its own appearance: %s)',
  async (stored) => {
    const inkWith = async (text) => {
      const document = await PDFDocument.create();
      const form = document.getForm();
      const field = form.createTextField('scale');
      field.setText(text);
      field.addToPage(document.addPage([200, 60]), {
        x: 10,
        y: 10,
        width: 180,
        height: 40,
        borderWidth: 0,
      });
      if (!stored) field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
      const bytes = await document.save({ updateFieldAppearances: false });
      return inkOf(await render(await api.upload('/pdfs', bytes), 1));
    };
    expect(await inkWith('')).toBe(0);
    expect(await inkWith('S=1/100')).toBeGreaterThan(0.01);
  },
);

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
    reader.drawPage(path, {
      ...WHOLE_PICTURE,
      number: 1,
      longEdgePx: 2400,
      oversampling: 1,
      format: 'png',
    }),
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
