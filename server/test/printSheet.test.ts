import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { starterTypes, wholePlacement } from '@repair-record/core';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { ELEVATION } from '../src/demo/elevation';
import { surveyWall } from '../src/demo/survey';
import { pageCountOf, paperWords, planSheet, printSheets } from '../src/print';
import { tagsAddedUp } from '../src/print/legend';
import { Paper, PX_PER_MM } from '../src/print/Paper';
import { scaleBar } from '../src/print/scaleBar';
import { textWidth, wrapText } from '../src/print/text';
import { setTitle } from '../src/print/title';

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
const plotOf = (type, ...points) => ({
  repairTypeId: type.id,
  points: points.map(([x, y]) => ({ x, y })),
  count: 1,
});

const planOf = (drawing, plots, { language = 'en', ...more } = {}) =>
  planSheet({
    propertyName: 'Block A',
    dateText: '1 May',
    words: paperWords(language),
    types: TYPES,
    drawing,
    plots: plots.map((plot, index) => ({ id: `p${index}`, drawingId: 'd', ...plot })),
    ...more,
  });

async function print(plan, { background = '#FFFFFF', channels = 3 } = {}) {
  const { widthPx: width, heightPx: height } = plan.drawing;
  const imagePath = join(folder, `${width}-${channels}-${background.slice(1)}.png`);
  await sharp({ create: { width, height, channels, background } }).toFile(imagePath);
  const [pages] = await printSheets([{ plan, imagePath }], () => {});
  return pages;
}

/** The grey levels in a box, given in millimetres from `origin`. */
function greyIn({ image }, origin, { left, top, width, height }) {
  const px = (mm) => Math.round(mm * PX_PER_MM);
  const region = {
    left: px(origin.left + left),
    top: px(origin.top + top),
    width: px(width),
    height: Math.max(1, px(height)),
  };
  return sharp(image).extract(region).greyscale().raw().toBuffer();
}

const isDark = (level) => level < 140;
const darkSpanMm = (row) => (row.findLastIndex(isDark) - row.findIndex(isDark) + 1) / PX_PER_MM;

describe('a print sheet', () => {
  test.each([
    [32, 32],
    [2400, 1700],
    [5000, 400],
    [900, 2400],
  ])('of a sparse %i×%i drawing is one A3 page, with its mark in place', async (w, h) => {
    const plan = planOf(drawingOf(w, h), [plotOf(POINT, [0.25, 0.5])]);
    const [page, ...others] = await print(plan);
    expect(others).toEqual([]);
    expect([page.widthMm, page.heightMm]).toEqual(h > w ? [277, 400] : [400, 277]);
    const { left, top, width, height } = wholePlacement(plan.drawing, plan.room);
    expect(width / height).toBeCloseTo(w / h, 6);
    const across = { left: left + width / 4 - 1.4, top: top + height / 2, width: 2.8, height: 0 };
    expect(darkSpanMm(await greyIn(page, plan.room, across))).toBeGreaterThan(2);
  });

  test('shows a transparent drawing as white', async () => {
    const plan = planOf(drawingOf(300, 200), []);
    const [page] = await print(plan, { background: '#00000000', channels: 4 });
    const levels = await greyIn(page, plan.room, wholePlacement(plan.drawing, plan.room));
    expect(levels.some(isDark)).toBe(false);
  });

  test('prints whatever is in a name', async () => {
    const name = '</text><A&B> "\u0000\ud800\uffff 👷 外壁';
    const more = { propertyName: name, types: [{ ...POINT, name }], language: 'ja' };
    const plan = planOf({ ...drawingOf(300, 200), name }, [plotOf(POINT, [0, 1])], more);
    const [{ image }] = await print(plan);
    expect((await sharp(image).metadata()).width).toBe(3200);
  });
});

describe('a ten-storey wall', () => {
  const plan = planOf({ ...drawingOf(), ...ELEVATION }, surveyWall(TYPES));

  test('has each tag printed where it was planned, under a scale bar that is true', async () => {
    const pages = await print(plan);
    expect(pages).toHaveLength(pageCountOf(plan));
    const [{ frame, ratio, tags }] = plan.pages[1].views;
    for (const { box } of tags.slice(0, 10))
      expect((await greyIn(pages[1], plan.room, box)).filter(isDark).length).toBeGreaterThan(100);

    const { metres } = scaleBar(ratio / 1000, 70);
    const line = {
      left: frame.left + frame.width - 90,
      top: frame.top - 2.8,
      width: 90,
      height: 0,
    };
    const row = [...(await greyIn(pages[1], plan.room, line))].map((level) => +isDark(level));
    // From the first black block to the last, of five.
    const [bar] = /1{40,}.*1{40,}/.exec(row.join(''));
    expect(Math.abs(bar.length / PX_PER_MM - (metres * 1000) / ratio)).toBeLessThan(0.5);
  });

  test('has page sums that are exactly those of the figures printed on the tags', () => {
    const printed = ({ label }) => Math.round(100 * Number(/[\d.]+/.exec(label.figure)?.[0] ?? 1));
    for (const type of TYPES) {
      for (const tags of [
        ...plan.pages.map(({ tags }) => tags),
        plan.pages.flatMap((p) => p.tags),
      ]) {
        const own = tags.filter(({ repairTypeId }) => repairTypeId === type.id);
        const hundredths = own.reduce((sum, tag) => sum + printed(tag), 0);
        const shown = tagsAddedUp(type, tags);
        expect(own.length > 0 ? Number(shown) : shown).toBe(
          own.length > 0 ? hundredths / 100 : '—',
        );
      }
    }
  });
});

describe('the legend on paper', () => {
  test('gives quantities, and says where the scale is not set', () => {
    const crack = (type) => plotOf(type, [0, 0], [0.3, 0.4]);
    const plots = [
      crack(TYPES[0]),
      crack(TYPES[1]),
      { ...crack(TYPES[1]), measured: { length: 0.5 } },
      { ...plotOf(TYPES[8], [0, 0]), count: 4 },
    ];
    const rows = (scale, language) =>
      planOf(drawingOf(1000, 1000, scale), plots, { language }).legend[0];
    const totals = (...args) => rows(...args).map(({ total }) => total);
    expect(totals(0.01, 'en')).toEqual(['5.00 m', '5.50 m', '4 sheets']);
    expect(totals(null, 'en')).toEqual(['scale not set', '0.50 m', '4 sheets']);
    expect(totals(null, 'ja')).toEqual(['縮尺未設定', '0.50 m', '4 枚']);
    expect(rows(null, 'en')[1].lines).toContain('(taped only: scale not set)');
  });

  test.each([
    [40, 'Crack', 0],
    [30, 'ひび割れ補修 自動式低圧エポキシ樹脂注入工法（幅0.2mm以上1.0mm未満）', 0],
    [150, 'Anchor pinning with epoxy injection to hollow render on tile', 3],
  ])('holds %i types named %s whole and at full size', (count, name, pagesOfItsOwn) => {
    const types = Array.from({ length: count }, (_, n) => ({
      ...TYPES[6 + (n % 4)],
      id: `t${n}`,
      name,
    }));
    const plots = types.map((type, n) => plotOf(type, [(n % 13) / 13, n / count]));
    const { legend, legendPages, room, side } = planOf(drawingOf(2400, 1700), plots, { types });
    expect(legendPages.length).toBeLessThanOrEqual(pagesOfItsOwn);
    const columns = [...legend, ...legendPages.flat()];
    const bare = (text) => text.replaceAll(' ', '');
    expect(columns.flat().map(({ lines }) => bare(lines.join('')))).toEqual(
      Array(count).fill(bare(name)),
    );
    expect(room.left + room.width).toBeLessThan(side.left);
    for (const rows of columns)
      expect(rows.reduce((sum, row) => sum + row.height, 0)).toBeLessThan(side.height);
  });
});

describe('text on paper', () => {
  function inkOf(text) {
    const paper = new Paper({ width: 12, height: 12 });
    paper.write(text, 1, 9, { size: 8 });
    return paper.canvas.data().toString('base64');
  }

  test('each letter of 𠮷田 and Việt has a shape of its own, and none is the missing-glyph box', () => {
    const letters = [...'𠮷吉田ệêeễ鉄筋', '\u{10FFFD}', ' '];
    expect(new Set(letters.map(inkOf)).size).toBe(letters.length);
    expect(inkOf('ệ'.normalize('NFD'))).toBe(inkOf('ệ'));
  });

  test.each(['W', '壁'])('a title of 200 × %s prints whole, at 8 points or more', (character) => {
    const name = character.repeat(200);
    const title = { propertyName: name, drawingName: name, dateText: '1 May' };
    const { lines, height } = setTitle(title, 277);
    expect(lines.map(({ text }) => text).join('')).toBe(name + name);
    for (const line of lines) {
      expect((line.size / 25.4) * 72).toBeGreaterThanOrEqual(8);
      expect(textWidth(line.text, line)).toBeLessThan(277);
      expect(line.baseline).toBeLessThan(height);
    }
  });

  test('wraps between words, and never inside a size', () => {
    const wrap = (text, like) => wrapText(text, { size: 3 }, textWidth(like, { size: 3 }) + 1);
    expect(wrap('Anchor pinning with epoxy', 'Anchor pinning')).toEqual([
      'Anchor pinning',
      'with epoxy',
    ]);
    expect(wrap('注入工法（幅）', '注入工法（')).toEqual(['注入工法', '（幅）']);
    expect(wrap('ひび割れ1.0mm以上', 'ひび割れ1.0')).toEqual(['ひび割れ', '1.0mm以上']);
  });
});

test('a scale bar is a round length at any scale', () => {
  const metres = [0.0004, 0.03, 0.07, 0.2, 30].map(
    (metresPerMm) => scaleBar(metresPerMm, 80).metres,
  );
  expect(metres).toEqual([0.02, 2, 5, 10, 2000]);
});
