import { expect, test } from 'vitest';
import { parseBreakdown } from '../src/breakdown';

// One made-up job, written out in the layouts that estimators use.

const WORKS = [
  ['ひび割れ補修', 'Uカットシール', 'm'],
  ['ひび割れ補修', '自動式低圧注入', 'm'],
  ['タイル張替え', '45二丁掛', '㎡'],
  ['アンカーピンニング', 'ステンレスピン', '穴'],
  ['欠損補修', '樹脂モルタル', '箇所'],
  ['高圧水洗浄', '外壁全面', 'm2'],
  ['養生費', '開口部', '式'],
];

let state = 7;
const upTo = (most) => 1 + ((state = (state * 48271) % 2147483647) % most);
const job = Array.from({ length: 58 }, (_, n) => {
  const [name, method, unit] = WORKS[n % WORKS.length];
  const faces = unit === '式' ? [1, 0, 0, 0] : [0, 1, 2, 3].map(() => upTo(4) > 1 && upTo(90) / 2);
  const qty = faces.reduce((sum, face) => sum + face, 0) || (faces[0] = 3);
  const [material, labour] = [(upTo(40) - 1) * 50, upTo(60) * 100];
  const price = material + labour;
  const amount = Math.floor(qty * price);
  return {
    n,
    name,
    spec: `${method} ${n + 1}工区`,
    unit,
    faces,
    qty,
    material,
    labour,
    price,
    amount,
  };
});
const yen = (figure) => (figure ? Math.floor(figure).toLocaleString('en') : '');
const sumOf = (items) => yen(items.reduce((sum, { amount }) => sum + amount, 0));
const inGroups = (size, rowsOf) =>
  job.flatMap((_, at) => (at % size === 0 ? rowsOf(job.slice(at, at + size), at / size) : []));
const gap = (count) => Array(count).fill('');

const PUBLIC_HEADER = [
  '',
  '費目 / 工種 / 種別 / 細別 / 規格',
  '単 位',
  '',
  '数　量',
  '単　価',
  '金　額',
  '摘　要',
];
const twoRows = ({ n, name, spec, unit, qty, price, amount }) => [
  ['', `　　${name}`, ' ', '', '', '', '', `単${n + 1}号`],
  ['', `　　${spec}`, ' ', unit, qty.toFixed(3), `${yen(price)}   `, `${yen(amount)}   `, ''],
];
const plain = (i) => [i.name, i.spec, i.qty, i.unit, yen(i.price), yen(i.amount)];
const PLAIN_HEADER = ['名称', '規格', '数量', '単位', '単価', '金額'];

const LAYOUTS = {
  'public works: two rows an item, pages, and groups that carry their sums': [
    ['', '本 工 事 費 内 訳 書'],
    PUBLIC_HEADER,
    ['', '本工事費', '', '', '', '', '', ''],
    ['', '', '', '式', '1.000', '', sumOf(job), ''],
    ...inGroups(19, (items, page) => [
      ...(page > 0 ? [PUBLIC_HEADER] : []),
      ['', `　外壁補修工 第${page + 1}期`, '', '', '', '', '', ''],
      ['', '', '', '式', '1.000', '', sumOf(items), ''],
      ...items.flatMap(twoRows),
    ]),
    ['', '直接工事費', '', '', '', '', '', ''],
    ['', '', '', '', '', '', sumOf(job), ''],
  ],
  'the name on the lower of two rows': [
    PLAIN_HEADER,
    ...job.flatMap((i) => [['', i.spec], plain({ ...i, spec: '' })]),
  ],
  'merged cells and no header': job.map((i) => [
    ...['', i.name, ...gap(5), i.spec, ...gap(4), i.qty, ...gap(2), i.unit, ''],
    ...[yen(i.price), ...gap(3), yen(i.amount), ...gap(2), i.n % 9 ? '' : '北面のみ'],
  ]),
  'merged cells, no header and no amount': job.map((i) => [
    ...[i.n + 1, i.name, ...gap(3), i.spec, ...gap(2), i.unit, '', i.qty, '', yen(i.price), ''],
  ]),
  'a title, headings and subtotals, but no header': [
    ['御見積内訳書'],
    ...inGroups(10, (items, group) => [
      [`${group + 1}. 下地補修工事`],
      ...items.map((i) => ['', ...plain(i)]),
      ['', '小　計', ...gap(4), sumOf(items)],
    ]),
  ],
  'the price before the quantity, and no header': job.map((i) => [
    ...[i.name, i.spec, yen(i.price), i.qty, i.unit, yen(i.amount)],
  ]),
  'material, labour and combined prices': [
    ['コード', '名称', '規格', '数量', '単位', '材料単価', '労務単価', '複合単価', '金額'],
    ...job.map((i) => [4010 + i.n, ...plain(i).toSpliced(4, 0, yen(i.material), yen(i.labour))]),
  ],
  'a price split under a two-row header, with no amount': [
    ['名称', '規格', '数量', '単位', '単価', '', ''],
    ['', '', '', '', '材料', '労務', '計'],
    ...job.map((i) => [...plain(i).slice(0, 4), yen(i.material), yen(i.labour), yen(i.price)]),
  ],
  'a price and an amount for each trade': [
    ['', '', '', '', 'Material', '', 'Labour', '', 'Total', ''],
    ['Description', 'Size', 'Qty', 'Unit', 'Rate', 'Amount', 'Rate', 'Amount', 'Rate', 'Amount'],
    ...job.map((i) => [
      ...plain(i).slice(0, 4),
      ...[i.material, i.labour, i.price].flatMap((price) => [yen(price), yen(price * i.qty)]),
    ]),
  ],
  'cost beside price': [
    ['名称', '規格', '数量', '単位', '原価単価', '原価金額', '単価', '金額'],
    ...job.map((i) => plain(i).toSpliced(4, 0, yen(i.labour), yen(i.labour * i.qty))),
  ],
  'quantities by face': [
    ['項目', '仕様', '東面', '西面', '南面', '北面', '合計', '単位', '単価', '金額'],
    ...job.map((i) => plain(i).toSpliced(2, 0, ...i.faces.map((face) => face || ''))),
  ],
  'quantities by face, with no header': job.map((i) =>
    plain(i).toSpliced(2, 0, ...i.faces.map((face) => face || '')),
  ),
  'quantities by face under a two-row header, with no amount': [
    ['Item', 'Description', 'Spec', 'Quantity', ...gap(4), 'Unit', 'Rate'],
    ['', '', '', 'East', 'West', 'South', 'North', 'All', '', ''],
    ...job.map((i) => [
      ...[
        `EW-${i.n + 1}`,
        i.name,
        i.spec,
        ...i.faces.map((face) => face || ''),
        i.qty,
        i.unit,
        i.price,
      ],
    ]),
  ],
  'names merged down, or indented by level': [
    ['工種', '種別', '細別', '規格', '単位', '数量', '単価', '金額', '摘要'],
    ...inGroups(7, (items) => [
      ['外壁改修工', '', '', '', '式', 1, '', sumOf(items), ''],
      ...items.map((i, at) => [
        ...['', at === 6 ? i.name : '', at === 1 || at === 6 ? '' : i.name, i.spec],
        ...[i.unit, i.qty, yen(i.price), yen(i.amount), `単-${i.n}号`],
      ]),
    ]),
  ],
  'lump sums priced by their amount, with tax and notes': [
    ['工事名', '〇〇マンション外壁改修', '', '見積番号', '2041'],
    PLAIN_HEADER,
    ...job.map((i) => plain(i.unit === '式' ? { ...i, price: 0 } : i)),
    ['', '', '', '', '小計', sumOf(job)],
    ['消費税（10%）', '', '1', '式', '', '123,456'],
    ['※ 数量は概算です。単価は税抜です。'],
  ],
};

const quoted = (cell) => (/,/.test(cell) ? `"${cell}"` : cell);

test.each(Object.keys(LAYOUTS))('%s', (layout) => {
  for (const [delimiter, write] of [
    ['\t', String],
    [',', quoted],
  ]) {
    const text = LAYOUTS[layout].map((cells) => cells.map(write).join(delimiter)).join('\r\n');
    const rows = parseBreakdown(text).rows.filter(
      (row) => row.contractQty || row.unitPrice || row.problems.length > 0,
    );
    expect(rows).toEqual(
      job.map(({ name, spec, unit, qty, price }) => ({
        ...{ item: name, spec, unit, contractQty: String(qty), unitPrice: String(price) },
        problems: [],
      })),
    );
  }
});

test('a total outside the name column does not undo two-row items', () => {
  const rows = [PUBLIC_HEADER, ...job.slice(0, 2).flatMap(twoRows), ['合計', '', '', '', '99']];
  const read = parseBreakdown(rows.map((cells) => cells.join('\t')).join('\n'));
  expect(read.rows.map((row) => row.item)).toEqual([job[0].name, job[1].name, '合計']);
});

test('a lump sum that happens to equal its neighbour is no subtotal', () => {
  const text = '名称,数量,単位,単価,金額\n足場,1,式,,100000\nシール,250,m,400,100000';
  expect(parseBreakdown(text).rows.map((row) => row.unitPrice)).toEqual(['100000', '400']);
});

test('words that run on below an item never name the next one', () => {
  const rows = job.flatMap((i) => [plain(i), ['', '材工共']]);
  const text = [PLAIN_HEADER, ['下地補修工事'], ...rows]
    .map((cells) => cells.join('\t'))
    .join('\n');
  const read = parseBreakdown(text);
  expect(read.rows.slice(1).map((row) => row.spec)).toEqual(job.map((i) => i.spec));
  expect(read.skipped).toBe(job.length);
});
