import { describe, expect, test } from 'vitest';
import {
  finishReview,
  needsAttention,
  parseBreakdown,
  proposeType,
  settlementFigures,
  startReview,
} from '../src/breakdown';
import { starterTypes } from '../src/model';
import { settle } from '../src/quantities';
import pastes from './cases/paste.json';
import proposals from './cases/proposals.json';

/** Each row as `item|spec|unit|quantity|price`, or as its problems. */
const read = (text) =>
  parseBreakdown(text).rows.map(({ problems, ...row }) =>
    problems.length > 0
      ? problems.map(({ field, code }) => `${field}: ${code}`).join(', ')
      : [row.item, row.spec, row.unit, row.contractQty, row.unitPrice].join('|'),
  );
const UNCLEAR = 'contractQty: columns-unclear, unitPrice: columns-unclear';

describe('reading a paste', () => {
  test.each(pastes)('$name', ({ text, expected }) => {
    const { rows, skipped } = parseBreakdown(text);
    const shown = rows.map(({ problems, ...row }) => (problems.length > 0 ? 'problem' : row));
    expect({ rows: shown, skipped }).toEqual(expected);
  });

  test.each([
    ['semicolons', 'Crack;fine;m;120;1,500\nPin;long;nr;3;90'],
    ['full-width commas', 'Crack，fine，m，１２０，１５００\nPin，long，nr，３，９０'],
    [
      'a byte order mark, old line ends and empty rows',
      '\uFEFFCrack,fine,m,120,1500\r,,,,\r\rPin,long,nr,3,90\r',
    ],
    ['spaces around quoted cells', 'Crack, "fine" , m, 120, "1,500"\n"Pin","long","nr","3","90"'],
    ['trailing commas', 'Crack,fine,m,120,1500,,\nPin,long,nr,3,90,,'],
    ['an amount after the price', 'Crack,fine,m,120,1500,180000\nPin,long,nr,3,90,270'],
    [
      'an amount and remarks',
      'Crack\tfine\t120\tm\t1500\t180,000\tnorth\nPin\tlong\t3\tnr\t90\t270\t',
    ],
    ['row numbers', '1\tCrack\tfine\tm\t120\t1500\n2\tPin\tlong\tnr\t3\t90'],
    ['an empty first column', '\tCrack\tfine\t120\tm\t1500\n\tPin\tlong\t3\tnr\t90'],
    [
      'columns in any order',
      'Unit Price (¥),Qty.,UoM,Specification,Item name\n1500,120,m,fine,Crack\n90,3,nr,long,Pin',
    ],
    [
      'a bill whose Item is a reference',
      'Item,Description,Size,Qty,Unit,Rate\nA,Crack,fine,120,m,1500\nB,Pin,long,3,nr,90',
    ],
    [
      'an unknown title for the name',
      'No.,Repair,Method,Unit,Qty,Price\n1,Crack,fine,m,120,1500\n2,Pin,long,nr,3,90',
    ],
    [
      'spaced Japanese titles',
      'No\t名　称\t摘　要\t数　量\t単位\t単価（円）\t金額\t備考\n1\tCrack\tfine\t120\tm\t1500\n2\tPin\tlong\t3\tnr\t90',
    ],
    [
      'a title block with header words',
      '工事名称\t外壁改修\t単価適用\t4月\n合計\t\t\t\t180,270\n名称\t規格\t単位\t数量\t単価\nCrack\tfine\tm\t120\t1500\nPin\tlong\tnr\t3\t90',
    ],
    [
      'the header of a second page',
      'Crack,fine,m,120,1500\nName,Spec,Unit,Qty,Price\nPin,long,nr,3,90',
    ],
    [
      'contract beside actual',
      '名称,規格,単位,実施数量,契約数量,単価\nCrack,fine,m,7,120,1500\nPin,long,nr,7,3,90',
    ],
  ])('%s', (_, text) => expect(read(text)).toEqual(['Crack|fine|m|120|1500', 'Pin|long|nr|3|90']));

  test.each(['\t', ','])('a bare " is a ditto mark between %j', (delimiter) => {
    const text = 'Crack|a|m|1|10\n"|b|"|2|"\n"|6"|m|3|"\n同上|"|m|4|40'.replaceAll('|', delimiter);
    expect(read(text)).toEqual([
      'Crack|a|m|1|10',
      'Crack|b|m|2|10',
      'Crack|6"|m|3|10',
      'Crack|6"|m|4|40',
    ]);
  });

  test.each(['\t', ','])('a quote left open swallows no row between %j', (delimiter) => {
    const text = 'Pin|"A type|nr|1|10\nPin|6"|nr|2|20\nPin|"B|nr|3|30'.replaceAll('|', delimiter);
    expect(read(text)).toEqual(['Pin|"A type|nr|1|10', 'Pin|6"|nr|2|20', 'Pin|"B|nr|3|30']);
  });

  test('quoted cells keep their commas, quotes and line breaks', () => {
    expect(read('"Pin, 6""","a, 2\nb\n",nr,▲2,"¥1,200"')).toEqual(['Pin, 6"|a, 2\nb|nr|-2|1200']);
  });

  test.each([
    ['a cut quantity', 'Crack,fine,m,1,200,1500', UNCLEAR],
    ['a cut quantity that looks like an amount', 'Crack,fine,m,1,200,200', UNCLEAR],
    [
      'a cut price under an amount title',
      'Name,Spec,Unit,Qty,Price,Amount\nCrack,fine,m,120,1,500',
      UNCLEAR,
    ],
    [
      'a cut price under a remarks title',
      'Name,Spec,Unit,Qty,Price,Remarks\nCrack,fine,m,120,1,500,',
      UNCLEAR,
    ],
    ['a comma in the specification', 'Crack,fine, north,m,120,1500', UNCLEAR],
    ['a sixth figure that is no amount', 'Crack\tfine\tm\t120\t135\t1500', UNCLEAR],
    ['no specification column', 'Crack\tm\t120\t1500', UNCLEAR],
    ['no specification column, quantity first', 'Crack\t120\tm\t1500', UNCLEAR],
    [
      'a decimal comma',
      'Crack;fine;m;12,5;1,500',
      'contractQty: ambiguous-number, unitPrice: ambiguous-number',
    ],
    ['a dot among semicolons', 'Crack;fine;m;12;1.500', 'unitPrice: ambiguous-number'],
    ['words for a quantity', '足場\t\t一式\tm\t400', 'contractQty: not-a-number'],
    ['a ditto mark in the first row', '〃\tfine\tm\t1\t2', 'item: nothing-above'],
    ['a long name', `${'x'.repeat(201)},fine,m,1,2`, 'item: name-too-long'],
  ])('%s is a problem', (_, text, problem) => expect(read(text)).toEqual([problem]));

  test('figures under an unknown title are refused, not dropped', () => {
    expect(() => read('Name,Unit,Menge,Price\nCrack,m,120,1500')).toThrow('paste-header-unclear');
  });

  test('500 rows are read and more are refused', () => {
    const rows = (count) => `Name,Spec,Unit,Qty,Price\n${'Crack,fine,m,1,2\n\n'.repeat(count)}`;
    expect(read(rows(500))).toHaveLength(500);
    expect(() => read(rows(501))).toThrow('paste-too-many-rows');
    expect(() => read(rows(20_000))).toThrow('paste-too-many-rows');
    expect(() => read('"'.repeat(5_000_000))).toThrow('paste-too-large');
  });

  test('any text is read without an error', () => {
    const parts = ['"', '""', ',', '\t', ';', '\n', '\r', ' ', 'a', '1', '〃', 'm'];
    let state = 1;
    const part = () => parts[(state = (state * 48271) % 2147483647) % parts.length];
    for (let round = 0; round < 1000; round++) {
      const text = Array.from({ length: round % 40 }, part).join('');
      expect(() => parseBreakdown(text), JSON.stringify(text)).not.toThrow();
    }
  });
});

const types = starterTypes('en').map((type) => ({ ...type, id: type.name }));

describe('proposals', () => {
  test.each(proposals)('$name', ({ row, types, feedback, expected }) => {
    expect(proposeType(row, types, feedback).repairTypeId).toBe(expected);
  });

  const taught = (normalisedText, repairTypeId) => [{ normalisedText, repairTypeId }];
  test.each([
    ['Wide crack repair', [], 'Wide crack', 'high'],
    ['Scaffolding', [], 'Efflorescence', 'low'],
    ['Crack', [], 'Fine crack', 'low'],
    ['足場', [], null, 'none'],
    ['Scaffolding', taught('scaffolding', null), null, 'learnt'],
    ['Wide crack', taught('widecrack', 'a type that is gone'), 'Wide crack', 'high'],
    ['U-cut and seal, north', taught('u-cutandseal', 'Wide crack'), 'Wide crack', 'high'],
  ])('%s with %j is %s, %s', (item, feedback, repairTypeId, confidence) => {
    expect(proposeType({ item, spec: '' }, types, feedback)).toEqual({ repairTypeId, confidence });
  });

  test('a tie goes to the type with fewer bigrams', () => {
    const tied = ['Aタイル浮き注入', 'タイル浮き'].map((name) => ({
      id: name,
      name,
      archived: false,
    }));
    expect(proposeType({ item: 'タイル浮き', spec: '' }, tied, []).repairTypeId).toBe('タイル浮き');
  });
});

describe('reviewing', () => {
  const review = (text, items = []) =>
    startReview(parseBreakdown(text).rows, { types, feedback: [], items });

  test('headings, subtotals and rows that the property has start unticked', () => {
    const text = 'Walls\nWide crack,a,m,1,2\nWIDE CRACK,b,m,1,2\nTotal,,,2,4';
    const rows = review(text, [{ item: 'Wide crack', spec: 'b' }]);
    expect(rows.map((row) => row.leftOut)).toEqual(['heading', null, 'already-there', 'heading']);
    expect(finishReview(rows)).toEqual({
      items: [
        {
          item: 'Wide crack',
          spec: 'a',
          unit: 'm',
          contractQty: '1',
          unitPrice: '2',
          repairTypeId: 'Wide crack',
        },
      ],
      corrections: [],
    });
  });

  test('nothing is saved until a problem is fixed', () => {
    const [row] = review('Wide crack;a;m;2;1.500');
    const typed = (unitPrice) => [{ ...row, cells: { ...row.cells, unitPrice } }];
    expect(finishReview([row])).toBeNull();
    expect(finishReview(typed('soon'))).toBeNull();
    expect(finishReview(typed('１５００')).items[0].unitPrice).toBe('1500');
  });

  test('unclear columns wait to be checked', () => {
    const [row] = review('Wide crack,a,m,120,1,500');
    expect(needsAttention(row)).toBe(true);
    expect(finishReview([{ ...row, columnsChecked: true }]).items[0]).toMatchObject({
      contractQty: '120',
      unitPrice: '1500',
    });
  });

  test('a weak proposal waits for a choice, and only a correction is learnt', () => {
    const [row] = review('Scaffolding,Tube,m2,1,2');
    const chosen = (repairTypeId) => finishReview([{ ...row, choice: { repairTypeId } }]);
    expect(finishReview([row])).toBeNull();
    expect(chosen(row.proposal.repairTypeId).corrections).toEqual([]);
    expect(chosen(null).corrections).toEqual([
      { normalisedText: 'scaffoldingtube', repairTypeId: null },
    ]);
  });
});

test.each([
  ['count', '10', 12, ['10', '12', '2']],
  ['count', '10.5', 12, ['10.5', '12', '1.5']],
  ['m', '10', 9.996, ['10.00', '10.00', '0.00']],
  ['m', '10.125', 5, ['10.125', '5.00', '-5.13']],
  ['m', null, 5, [null, '5.00', null]],
])('in %s, a contract of %s and an actual %s show as %j', (unit, contractQty, actual, shown) => {
  const item = { contractQty, unitPrice: null };
  const figures = settlementFigures({ item, type: { unit }, actual, ...settle(item, actual) });
  expect([figures.contractQty, figures.actual, figures.difference]).toEqual(shown);
});
