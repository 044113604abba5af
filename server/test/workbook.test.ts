import { EXPORT_SHEETS, exportFileName } from '@repair-record/core';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { blankImage } from '../../e2e/support/api';
import { SURVEY } from '../../e2e/support/survey';
import { exportBytes, picturesOf, readTable, readWorkbook } from '../../e2e/support/workbook';
import { timeText } from '../src/export/words';
import { sheetNames } from '../src/export/xlsx/sheetNames';
import { renderSwatch } from '../src/print';
import { testServer } from './support/server';

let server, api, types;
beforeAll(async () => {
  ({ api } = server = await testServer());
  types = await api.typesByName();
});
afterAll(() => server.remove());

const exported = async (...request) => readWorkbook(await exportBytes(api, ...request));
const tabsOf = (workbook) => workbook.worksheets.map(({ name }) => name);
const line = (type, px) => ({
  type: types[type],
  at: [
    [100, 100],
    [100 + px, 100],
  ],
});
const addItems = (property, items) =>
  api.push(
    'settlementItem',
    items.map(([item, type, unit, contractQty, unitPrice], sortOrder) => ({
      propertyId: property.id,
      item,
      repairTypeId: types[type]?.id ?? null,
      unit,
      contractQty,
      unitPrice,
      sortOrder,
    })),
  );

describe('a property with a scaled and an unscaled drawing', () => {
  let property, south, tower, workbook;
  beforeAll(async () => {
    property = await api.addProperty();
    south = await api.addDrawing(property, { name: 'South', sortOrder: 1 });
    tower = await api.addDrawing(property, {
      name: 'Tower',
      sortOrder: 2,
      metresPerPixel: null,
      image: await blankImage(500, 1400),
    });
    await api.addPlots(south, [
      line('Fine crack', 100.5),
      line('Wide crack', 115),
      line('Sealant renewal', 299.9),
      { type: types['Cracked tile'], at: [[50, 50]], count: 9, note: '=behind the pipe' },
      { type: types['Rebar spall'], at: [[80, 50]] },
      { type: types['Rebar spall'], at: [[90, 50]], deleted: true },
    ]);
    await api.addPlots(tower, [
      line('Fine crack', 200),
      { type: types['Cracked tile'], at: [[50, 50]], count: 3 },
    ]);
    await addItems(property, [
      ['Fine', 'Fine crack', 'm', '2', '1000'],
      ['Wide', 'Wide crack', '㎡', '1', '50'],
      ['Sealant', 'Sealant renewal', 'm', '3', '12.5'],
      ['Tiles', 'Cracked tile', '枚', '10', '1000'],
      ['Grout', 'Cracked tile', '', '10.5', null],
      ['Scaffold', null, 'lot', '1', '250000'],
    ]);
    workbook = await exported(property, [tower, south], { timeZone: 'Asia/Tokyo' });
  });

  test('each drawing is one undistorted picture on one A3 page', async () => {
    expect(tabsOf(workbook)).toEqual(['South', 'Tower', 'Totals', 'Settlement']);
    for (const [name, orientation] of [
      ['South', 'landscape'],
      ['Tower', 'portrait'],
    ]) {
      const sheet = workbook.getWorksheet(name);
      expect(sheet.pageSetup).toMatchObject({
        paperSize: 8,
        orientation,
        fitToPage: true,
        fitToWidth: 1,
        fitToHeight: 0,
      });
      const [{ range, buffer }, ...others] = picturesOf(sheet);
      const { width, height } = await sharp(buffer).metadata();
      expect(others).toEqual([]);
      expect(range.br).toBeUndefined();
      expect(range.ext.width / range.ext.height).toBeCloseTo(width / height, 2);
    }
  });

  test('totals have a swatch and a column per drawing, and a partial total says so', () => {
    const sheet = workbook.getWorksheet('Totals');
    const { headings, rows, lines } = readTable(sheet);
    expect(headings).toEqual([
      'Mark',
      'Repair type',
      'Unit',
      'South',
      'Tower',
      'Property total',
      'Remarks',
    ]);
    expect(rows.map((row) => Object.values(row).slice(1))).toEqual([
      ['Fine crack', 'm', '1.01', 'scale not set', '1.01', 'scale not set on 1 drawing'],
      ['Wide crack', 'm', '1.15', '—', '1.15', ''],
      ['Sealant renewal', 'm', '3.00', '—', '3.00', ''],
      ['Rebar spall', 'count', '1', '—', '1', ''],
      ['Cracked tile', 'sheet', '9', '3', '12', ''],
    ]);
    expect(sheet.getCell('F5').value).toBe(1.005);
    expect(picturesOf(sheet).map(({ range }) => range.tl.nativeRow)).toEqual([4, 5, 6, 7, 8]);
    expect(sheet.pageSetup.printTitlesRow).toBe('1:4');
    expect(lines[2]).toMatch(/^As of \d+ \w+ \d{4}, \d\d:\d\d GMT\+09:00$/);
    expect(lines.join()).not.toContain('whole property');
  });

  test('the plot list has every plot of the property, and adds up to the totals', async () => {
    const listed = await exported(property, [south], { sheets: ['totals', 'plots'] });
    expect(tabsOf(listed)).toEqual(['Totals', 'Plot list']);
    const { headings, rows } = readTable(listed.getWorksheet('Plot list'));
    expect(headings.join()).toBe(
      'Drawing,Detail,No.,Repair type,Quantity,Unit,Drawn or measured,Note',
    );
    expect(rows.map((row) => Object.values(row))).toEqual([
      ['South', '—', '1', 'Cracked tile', '9', 'sheet', 'counted', '=behind the pipe'],
      ['South', '—', '2', 'Rebar spall', '1', 'count', 'counted', ''],
      ['South', '—', '3', 'Fine crack', '1.01', 'm', 'drawn', ''],
      ['South', '—', '4', 'Wide crack', '1.15', 'm', 'drawn', ''],
      ['South', '—', '5', 'Sealant renewal', '3.00', 'm', 'drawn', ''],
      ['Tower', '—', '1', 'Cracked tile', '3', 'sheet', 'counted', ''],
      ['Tower', '—', '2', 'Fine crack', 'scale not set', 'm', 'drawn', ''],
    ]);
  });

  test('with only some drawings, the figures still cover the property and say so', async () => {
    const partial = await exported(property, [south]);
    expect(tabsOf(partial)).toEqual(['South', 'Totals', 'Settlement']);
    for (const name of ['Totals', 'Settlement']) {
      const { lines, rows } = readTable(partial.getWorksheet(name));
      expect(lines.join()).toContain('whole property');
      expect(rows).toEqual(readTable(workbook.getWorksheet(name)).rows);
    }
  });

  test('has only the sheets chosen, in the language asked for', async () => {
    const japanese = await exported(property, [south], { sheets: ['totals'], language: 'ja' });
    expect(tabsOf(japanese)).toEqual(['集計']);
    expect(readTable(japanese.worksheets[0]).rows[0]).toMatchObject({
      Tower: '縮尺未設定',
      物件合計: '1.01',
    });
  });
});

test('on an unscaled drawing a taped size is a figure, and nothing else reads 0.00', async () => {
  const property = await api.addProperty();
  const drawing = await api.addDrawing(property, { name: 'Photo', metresPerPixel: null });
  await api.addPlots(drawing, [
    line('Fine crack', 100),
    line('Wide crack', 200),
    { ...line('Wide crack', 300), measured: { length: 0.5 } },
  ]);
  const workbook = await exported(property, [], { sheets: ['totals', 'plots'] });
  const [totals, list] = workbook.worksheets.map((sheet) => readTable(sheet).rows);
  expect(totals.map((row) => Object.values(row).slice(3))).toEqual([
    ['scale not set', 'scale not set', 'scale not set on 1 drawing'],
    ['0.50', '0.50', 'scale not set on 1 drawing\nPhoto (taped only: scale not set)'],
  ]);
  expect(list.at(-1)).toMatchObject({ Quantity: '0.50', 'Drawn or measured': 'measured' });
});

test('the survey prints one picture to a page, and its list adds up to its totals', async () => {
  const property = await api.addProperty();
  const image = await blankImage(SURVEY.widthPx, SURVEY.heightPx);
  const drawing = await api.addDrawing(property, { image, metresPerPixel: SURVEY.metresPerPixel });
  await api.addPlots(
    drawing,
    SURVEY.plots.map((plot) => ({ ...plot, type: types[plot.type] })),
  );
  const bytes = await exportBytes(api, property, [drawing], { sheets: EXPORT_SHEETS });
  const [pages, totals, , list] = (await readWorkbook(bytes)).worksheets;

  const firstRows = picturesOf(pages).map(({ range }) => range.tl.nativeRow);
  expect(firstRows.length).toSatisfy((count) => count > 1 && count <= 8);
  const xml = strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);
  const breaks = [...xml.matchAll(/<brk id="(\d+)"/g)].map(([, row]) => Number(row));
  expect([0, ...breaks]).toEqual(firstRows);
  const pagePoints = pages.getRows(1, breaks[0]).reduce((sum, { height }) => sum + height, 0);
  // Taller than the picture, and within A3's margins.
  expect((pagePoints / 72) * 25.4).toSatisfy((mm) => mm > 277.5 && mm < 281);

  const { rows } = readTable(list);
  expect(rows.map((row) => Number(row['No.']))).toEqual(SURVEY.plots.map((_, n) => n + 1));
  expect(rows.filter(({ Detail }) => !/^[A-Z]$/.test(Detail))).toEqual([]);
  const listed = list.getRows(5, rows.length);
  for (const total of totals.getRows(5, 10)) {
    const sum = listed
      .filter((row) => row.getCell(4).value === total.getCell(2).value)
      .reduce((sum, row) => sum + row.getCell(5).value, 0);
    expect(sum).toBeCloseTo(total.getCell(5).value, 6);
  }
});

test('look-alikes carry their key letters in the Mark columns', async () => {
  const fine = types['Fine crack'];
  const twin = await api.save('repairType', {
    name: 'Hairline',
    shape: 'line',
    unit: 'm',
    symbol: fine.symbol,
    colour: '#FF8800',
  });
  const property = await api.addProperty();
  const drawing = await api.addDrawing(property);
  await api.addPlots(drawing, [line('Fine crack', 100), { ...line('Fine crack', 50), type: twin }]);
  for (const sheet of (await exported(property, [])).worksheets) {
    const swatches = picturesOf(sheet).map(({ buffer }) => buffer.toString('base64'));
    const lettered = [renderSwatch(fine, 'A'), renderSwatch(twin, 'B')];
    expect(swatches.toSorted()).toEqual(
      lettered.map(({ image }) => image.toString('base64')).sort(),
    );
  }
});

test('awkward drawing names get legal, unique sheets with the full name inside', async () => {
  const long = 'East elevation, upper storeys, grid';
  const names = [
    '東面 1/100',
    'North',
    'north',
    'Totals',
    "'A'",
    `${long} 1`,
    `${long} 2`,
    '<A&B>',
  ];
  const property = await api.addProperty();
  const drawings = [];
  for (const [sortOrder, name] of names.entries())
    drawings.push(await api.addDrawing(property, { name, sortOrder }));

  const workbook = await exported(property, drawings);
  expect(tabsOf(workbook)).toEqual([
    '東面 1-100',
    'North',
    'north (2)',
    'Totals (2)',
    'A',
    'East elevation, upper storeys,',
    'East elevation, upper store (2)',
    '<A&B>',
    'Totals',
    'Settlement',
  ]);
  expect(workbook.worksheets.slice(0, -2).map((sheet) => sheet.getCell('A1').value)).toEqual(names);
});

test('sheet names avoid what else Excel refuses', () => {
  expect(sheetNames(["''", 'history', 'Ａ棟', 'a棟', `${'x'.repeat(30)}𠮷`, 'a\nb'], [])).toEqual([
    '-',
    'history (2)',
    'Ａ棟',
    'a棟 (2)',
    'x'.repeat(30),
    'a-b',
  ]);
});

test("users' text stays text", async () => {
  const texts = [
    '=1+1',
    '+81',
    '@SUM(A1)',
    '007',
    '<A&B> "x"',
    'constructor',
    '__proto__',
    '_x0041_',
  ];
  const property = await api.addProperty('=HYPERLINK("x")');
  await addItems(
    property,
    texts.map((text) => [text, null, '', null, null]),
  );
  const { lines, rows } = readTable((await exported(property, [])).getWorksheet('Settlement'));
  expect(lines[1]).toBe('=HYPERLINK("x")');
  expect(rows.slice(0, texts.length).map(({ Item }) => Item)).toEqual(texts);
});

test('totals of 30 drawings run over pages that repeat the type, instead of shrinking', async () => {
  const property = await api.addProperty();
  const first = await api.addDrawing(property);
  await api.push(
    'drawing',
    Array.from({ length: 29 }, (_, n) => ({ ...first, id: crypto.randomUUID(), name: `Bay ${n}` })),
  );
  const sheet = (await exported(property, [], { sheets: ['totals'] })).getWorksheet('Totals');
  expect(sheet.pageSetup).toMatchObject({ paperSize: 8, fitToWidth: 2, printTitlesColumn: 'A:C' });
});

test("the time is stated in the member's zone, or else in UTC", () => {
  const time = '2027-01-06T16:05:00.000Z';
  expect(timeText(time, 'ja', 'Asia/Tokyo')).toBe('2027年1月7日 01:05 GMT+09:00');
  expect(timeText(time, 'en', 'America/New_York')).toBe('6 Jan 2027, 11:05 GMT-05:00');
  expect(timeText(time, 'en', 'Nowhere/Land')).toMatch(/^6 Jan 2027, 16:05 GMT/);
});

test('the file is named after the property', () => {
  expect(['A/B: 東棟', '...', '棟'.repeat(200)].map(exportFileName)).toEqual([
    'A-B- 東棟.xlsx',
    'export.xlsx',
    `${'棟'.repeat(60)}.xlsx`,
  ]);
});
