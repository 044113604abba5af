import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { legendEntries, starterTypes, totalsByType } from '@repair-record/core';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { seededRandom, seedPlots } from '../../bench/seedData';
import { paperWords, PRINT_FONT_PATH, renderPrintSheet } from '../src/print';
import { layOutSheet } from '../src/print/layout';
import { scaleBar } from '../src/print/scaleBar';
import { svgDocument } from '../src/print/svg';
import { setTitle } from '../src/print/title';
import { textMarkup, textWidth, wrapText } from '../src/print/typeset';

const folder = mkdtempSync(join(tmpdir(), 'repair-record-print-'));
afterAll(() => rmSync(folder, { recursive: true }));

const TYPES = starterTypes('en').map((type, index) => ({ ...type, id: `t${index}` }));
const POINT = TYPES.find(({ name }) => name === 'Rebar spall');
const drawingOf = (widthPx, heightPx, metresPerPixel = 0.01) => ({
  id: 'd',
  name: 'South',
  widthPx,
  heightPx,
  metresPerPixel,
});
const plotOf = (type, points, more = {}) => ({
  id: 'p',
  drawingId: 'd',
  repairTypeId: type.id,
  points,
  count: 1,
  ...more,
});

async function print(drawing, plots, { background = '#FFFFFF', channels = 3, ...more } = {}) {
  const imagePath = join(folder, `${drawing.widthPx}-${channels}-${background.slice(1)}.png`);
  const size = { width: drawing.widthPx, height: drawing.heightPx };
  await sharp({ create: { ...size, channels, background } }).toFile(imagePath);
  const input = { propertyName: 'Block A', dateText: '1 May', language: 'en', types: TYPES };
  const sheet = await renderPrintSheet({ ...input, drawing, imagePath, plots, ...more });
  const pxPerMm = sheet.widthPx / sheet.widthMm;
  const greyIn = (region) => sharp(sheet.image).extract(region).greyscale().raw().toBuffer();
  return { ...sheet, pxPerMm, greyIn };
}

const darkCount = (pixels) => pixels.filter((level) => level < 140).length;

describe('a print sheet', { timeout: 30_000 }, () => {
  test.each([
    [32, 32],
    [2400, 1700],
    [5000, 400],
    [900, 2400],
  ])('of a %i×%i drawing fits A3, keeps its proportions and has 3 mm symbols', async (w, h) => {
    const sheet = await print(drawingOf(w, h), [plotOf(POINT, [{ x: 0.5, y: 0.5 }])]);
    expect([sheet.widthMm, sheet.heightMm]).toEqual(h > w ? [277, 400] : [400, 277]);
    expect(sheet.pxPerMm).toBeGreaterThan(6.9);
    expect(sheet.placement.width / sheet.placement.height / (w / h)).toBeCloseTo(1, 2);
    const diameter = 2 * Math.sqrt(darkCount(await sheet.greyIn(sheet.placement)) / Math.PI);
    expect(Math.abs(diameter / sheet.pxPerMm - 3)).toBeLessThan(0.15);
  });

  test('shows a transparent drawing as white, and no deleted plot', async () => {
    const plots = [plotOf(POINT, [{ x: 0.5, y: 0.5 }], { deleted: true })];
    const sheet = await print(drawingOf(300, 200), plots, { background: '#00000000', channels: 4 });
    expect(darkCount(await sheet.greyIn(sheet.placement))).toBe(0);
  });

  test('has a scale bar that is true to the drawing', async () => {
    const sheet = await print(drawingOf(1000, 700), []);
    const top = Math.round(sheet.heightPx - 1.8 * sheet.pxPerMm);
    const row = await sheet.greyIn({ left: 0, top, width: sheet.widthPx, height: 1 });
    const barPx = row.findLastIndex((level) => level < 140) - row.findIndex((level) => level < 140);
    // The drawing is 10 m wide, and the bar 2 m.
    expect(barPx / sheet.placement.width).toBeCloseTo(0.2, 2);
  });

  test('prints whatever is in a name', async () => {
    const name = '</text><A&B> "\u0000\ud800\uffff 👷 外壁';
    const { image } = await print(
      { ...drawingOf(300, 200), name },
      [plotOf(POINT, [{ x: 0, y: 1 }])],
      {
        propertyName: name,
        types: [{ ...POINT, name }],
        language: 'ja',
      },
    );
    expect((await sharp(image).metadata()).width).toBe(3200);
  });
});

describe('the legend on paper', () => {
  function layoutOf(
    types,
    drawing,
    language = 'en',
    plots = seedPlots({ drawingId: 'd', types, count: 2000, random: seededRandom(1) }),
  ) {
    const entries = legendEntries(types, totalsByType(types, [drawing], plots));
    return layOutSheet(
      { propertyName: 'Block A', dateText: '1 May', drawing },
      entries,
      paperWords(language),
    );
  }
  const many = (count, name) =>
    Array.from({ length: count }, (_, n) => ({ ...TYPES[n % 10], id: `t${n}`, name }));

  test('gives quantities, and says where the scale is not set', () => {
    const plots = [
      plotOf(TYPES[0], [
        { x: 0, y: 0 },
        { x: 0.3, y: 0.4 },
      ]),
      plotOf(TYPES[8], [{ x: 0, y: 0 }], { count: 4 }),
    ];
    const quantities = (scale, language) =>
      layoutOf(TYPES, drawingOf(1000, 1000, scale), language, plots).legend[0].map(
        (row) => row.quantity,
      );
    expect(quantities(0.01, 'en')).toEqual(['5.00 m', '4 sheets']);
    expect(quantities(null, 'en')).toEqual(['scale not set', '4 sheets']);
    expect(quantities(null, 'ja')).toEqual(['縮尺未設定', '4 枚']);
  });

  test.each([
    ['short', 'Crack'],
    ['60-character English', 'Anchor pinning with epoxy injection to hollow render on tile'],
    ['60-character Japanese', '外壁補修工事'.repeat(10)],
  ])('flows 40 %s names into columns beside the drawing, at full size', (_, name) => {
    const layout = layoutOf(many(40, name), drawingOf(2400, 1700));
    const { legend, legendOriginMm, placement, pxPerMm, pageMm, printScale } = layout;
    expect(printScale).toBe(1);
    expect(legend.length).toBeGreaterThan(1);
    const bare = (text) => text.replaceAll(' ', '');
    expect(legend.flat().map(({ lines }) => bare(lines.join('')))).toEqual(
      Array(40).fill(bare(name)),
    );
    expect((placement.left + placement.width) / pxPerMm).toBeLessThan(legendOriginMm.left);
    for (const rows of legend) {
      const height = rows.reduce((sum, row) => sum + row.height, 0);
      expect(legendOriginMm.top + height).toBeLessThan(pageMm.height);
    }
  });

  test('shrinks the page rather than lose a type', () => {
    const { legend, pageMm, printScale } = layoutOf(many(150, 'Crack'), drawingOf(2400, 1700));
    expect(legend.flat()).toHaveLength(150);
    expect(pageMm.width * printScale).toBeCloseTo(400);
  });
});

describe('text on paper', () => {
  const page = { width: 900, height: 80 };
  const font = { loadSystemFonts: false, fontFiles: [PRINT_FONT_PATH] };
  const alpha = (content) =>
    new Resvg(svgDocument(page, content), { font }).render().pixels.filter((_, i) => i % 4 === 3);

  test.each([
    ['<A&B> 2 m²', '&lt;A&amp;B&gt; 2 m²'],
    ['鉄筋爆裂補修', '鉄筋爆裂補修'],
  ])('%s prints as typed, in the bundled font', (typed, escaped) => {
    const ours = alpha(textMarkup(typed, 10, 60, { size: 50 }));
    const set = alpha(`<text x="10" y="60" font-size="50">${escaped}</text>`);
    expect(ours.filter((level) => level > 128).length).toBeGreaterThan(1500);
    expect(ours.filter((level, index) => Math.abs(level - set[index]) > 128)).toHaveLength(0);
  });

  test.each(['W', '壁'])('a title of 200 × %s prints whole, at 8 points or more', (character) => {
    const name = character.repeat(200);
    const { lines, height } = setTitle(
      { propertyName: name, drawing: { name }, dateText: '1 May' },
      277,
    );
    expect(lines.map(({ text }) => text).join('')).toBe(name + name);
    for (const { text, size, baseline } of lines) {
      expect((size / 25.4) * 72).toBeGreaterThanOrEqual(8);
      expect(textWidth(text, size)).toBeLessThan(277);
      expect(baseline).toBeLessThan(height);
    }
  });

  test('Japanese characters are not all one missing-glyph box', () => {
    const shapes = [...'鉄筋爆裂補修'].map((character) =>
      textMarkup(character, 0, 0, { size: 10 }),
    );
    expect(new Set(shapes).size).toBe(6);
  });

  test('wraps between words, and ends with an ellipsis when out of lines', () => {
    const width = textWidth('Anchor pinning', 3) + 1;
    expect(wrapText('Anchor pinning with epoxy', 3, width, 4)).toEqual([
      'Anchor pinning',
      'with epoxy',
    ]);
    const lines = wrapText('W'.repeat(200), 3, width, 2);
    expect(lines).toEqual([expect.stringMatching(/^W+$/), expect.stringMatching(/^W+…$/)]);
    for (const line of lines) expect(textWidth(line, 3)).toBeLessThanOrEqual(width);
  });
});

test('a scale bar is a round length at any scale', () => {
  const metres = [0.0004, 0.03, 0.07, 0.2, 30].map((metresPerMm) => scaleBar(metresPerMm).metres);
  expect(metres).toEqual([0.02, 2, 5, 10, 2000]);
});
