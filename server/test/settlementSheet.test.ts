import { afterAll, beforeAll, expect, test } from 'vitest';
import { exportBytes, readTable, readWorkbook } from '../../e2e/support/workbook';
import { testServer } from './support/server';

let server, api, types;
beforeAll(async () => {
  ({ api } = server = await testServer());
  types = await api.typesByName();
});
afterAll(() => server.remove());

const line = (type, px) => ({
  type: types[type],
  at: [
    [100, 100],
    [100 + px, 100],
  ],
});
const point = (type, count) => ({ type: types[type], at: [[50, 50]], count });

/** Each row of the sheet from its Unit column on. Plots go on a scaled and an unscaled drawing. */
async function settled({ scaled, unscaled = [], items, language }) {
  const property = await api.addProperty();
  await api.addPlots(await api.addDrawing(property), scaled);
  await api.addPlots(await api.addDrawing(property, { metresPerPixel: null }), unscaled);
  await api.push(
    'settlementItem',
    items.map(([item, type, unit, contractQty, unitPrice, factor], sortOrder) => ({
      ...{ propertyId: property.id, repairTypeId: types[type]?.id ?? null, sortOrder },
      ...{ item, unit, contractQty, unitPrice, factor },
    })),
  );
  const bytes = await exportBytes(api, property, [], { sheets: ['settlement'], language });
  const { rows } = readTable((await readWorkbook(bytes)).worksheets[0]);
  return rows.map((row) => Object.values(row).toSpliced(1, 3).join('|'));
}

test('sets contract beside actual, converts units, and tells what the total leaves out', async () => {
  const rows = await settled({
    scaled: [
      line('Fine crack', 100.5),
      line('Sealant renewal', 299.9),
      point('Cracked tile', 980),
      point('Rebar spall', 1),
    ],
    items: [
      ['Fine', 'Fine crack', 'ｍ', '2', '1000'],
      ['Sealant', 'Sealant renewal', '', '3', '12.5'],
      ['Tiles', 'Cracked tile', '㎡', '4', '42000', '0.005'],
      ['Scaffold', null, 'lot', '1', '778000'],
    ],
  });
  expect(rows).toEqual([
    'Fine|ｍ|2.00|1.01|-1.00|1,000|2,000|1,005|-995|',
    'Sealant|m|3.00|3.00|0.00|12.5|38|37|-1|',
    'Tiles|㎡|4.00|4.90|+0.90|42,000|168,000|205,800|+37,800|980 sheets plotted\n1 sheet = 0.005 ㎡',
    'Scaffold|lot|1|—|—|778,000|778,000|—|—|',
    'Total amount||||||170,038|206,842|+36,804|',
    '1 item with no repair type, not in the total||||||778,000|—|—|',
    'Plotted, but billed by no item|count||1||||||',
  ]);
});

test('a missing factor, price or scale gives no figure, and an incomplete total', async () => {
  const rows = await settled({
    scaled: [line('Fine crack', 100), point('Cracked tile', 980)],
    unscaled: ['Fine crack', 'Wide crack', 'Sealant renewal'].map((type) => line(type, 200)),
    items: [
      ['Fine', 'Fine crack', 'm', '2', '1000'],
      ['Wide', 'Wide crack', 'm', '1', '50'],
      ['Tiles', 'Cracked tile', '㎡', '4', '42000'],
      ['Grout', 'Cracked tile', '枚', '10.5', null],
    ],
  });
  const [scale, factor, price, twice] = [
    'scale not set on 1 drawing',
    'unit differs: no factor set',
    'no unit price',
    'type linked to more than one item',
  ];
  expect(rows).toEqual([
    `Fine|m|2.00|1.00|-1.00|1,000|2,000|1,000|-1,000|${scale}`,
    `Wide|m|1.00|scale not set|—|50|50|—|—|${scale}`,
    `Tiles|㎡|4.00|—|—|42,000|168,000|—|—|980 sheets plotted\n${factor}\n${twice}`,
    `Grout|枚|10.5|980|+969.5|—|—|—|—|${price}\n${twice}`,
    `Total amount (incomplete)||||||170,050|1,000|-1,000|${scale}\n${factor}\n${price}\n${twice}`,
    `Plotted, but billed by no item|m||scale not set||||||${scale}`,
  ]);
});

test('speaks Japanese', async () => {
  const items = [['ピン', 'Rebar spall', '穴', '10', '450', '4']];
  expect(await settled({ scaled: [point('Rebar spall', 3)], items, language: 'ja' })).toEqual([
    'ピン|穴|10|12|+2|450|4,500|5,400|+900|プロット 3 箇所\n1 箇所 = 4 穴',
    '合計金額||||||4,500|5,400|+900|',
  ]);
});
