import { exportFileName } from '@repair-record/core';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { blankImage } from '../../e2e/support/api';
import { exportBytes, picturesOf, readTable, readWorkbook } from '../../e2e/support/workbook';
import { timeText } from '../src/export/words';
import { sheetNames } from '../src/export/xlsx/sheetNames';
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
      { type: types['Cracked tile'], at: [[50, 50]], count: 9 },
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
        fitToHeight: 1,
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

  test('the settlement sets contract beside actual, with its flags', () => {
    const { rows } = readTable(workbook.getWorksheet('Settlement'));
    expect(rows.map((row) => [row.Item, ...Object.values(row).slice(5)])).toEqual([
      ['Fine', '2.00', '1.01', '-1.00', '1,000', '1,005', 'scale not set on 1 drawing'],
      ['Wide', '1.00', '1.15', '+0.15', '50', '58', 'unit differs from the type’s'],
      ['Sealant', '3.00', '3.00', '0.00', '12.5', '37', ''],
      ['Tiles', '10', '12', '+2', '1,000', '12,000', 'type linked to more than one item'],
      ['Grout', '10.5', '12', '+1.5', '—', '—', 'type linked to more than one item'],
      ['Scaffold', '1', '—', '—', '250,000', '—', ''],
      [
        'Total amount',
        '',
        '',
        '',
        '',
        '13,100',
        'scale not set on 1 drawing\nunit differs from the type’s\ntype linked to more than one item',
      ],
      ['Plotted, but billed by no item', '', '1', '', '', '', ''],
    ]);
    expect(rows.at(-1)['Repair type']).toBe('Rebar spall');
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
  expect(rows.slice(0, -1).map(({ Item }) => Item)).toEqual(texts);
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
