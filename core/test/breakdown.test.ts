import { describe, expect, test } from 'vitest';
import { parseBreakdown } from '../src/breakdown';
import layouts from './cases/layouts.json';
import pastes from './cases/paste.json';

/** Each row as `item|spec|unit|quantity|price`, or as its problems. */
const read = (text, columns) =>
  parseBreakdown(text, [columns]).rows.map(({ problems, ...row }) =>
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

  test.each(layouts)('$name', ({ text, expected }) => {
    const rows = parseBreakdown(text).rows.filter(
      (row) => row.contractQty || row.unitPrice || row.problems.length > 0,
    );
    const shown = rows.map(({ item, spec, unit, contractQty, unitPrice, problems }, at) =>
      problems.length > 0
        ? 'problem'
        : {
            words: expected[at]?.words?.filter((word) => `${item} ${spec}`.includes(word)),
            unit,
            contractQty: Number(contractQty),
            unitPrice: Number(unitPrice),
          },
    );
    expect(shown).toEqual(expected);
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
    [
      'remarks first and the name last',
      '備考\t単価\t数量\t単位\t規格\t名称\n北面\t1500\t120\tm\tfine\tCrack\n\t90\t3\tnr\tlong\tPin',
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

  test.each([
    ['an unknown title', 'Name,Unit,Menge,Price\nCrack,m,120,1500'],
    ['two prices and no amount', 'Name,Unit,Qty,Net rate,Gross rate\nCrack,m,120,1500,1650'],
    [
      'two priced trades and no sum',
      'Name,Unit,Qty,Labour rate,Labour amount,Plant rate,Plant amount\nCrack,m,120,1500,180000,20,2400',
    ],
    ['a number that may be a specification', 'Crack\t120\tm\t1500'],
  ])('with %s the estimator chooses the columns', (_, text) => {
    const [{ unsure, columns }] = parseBreakdown(text).layouts;
    expect([unsure, read(text)]).toEqual([true, [UNCLEAR]]);
    expect(read(text, columns)).toEqual(['Crack||m|120|1500']);
  });

  test('the columns are named, and others can be chosen', () => {
    const text = '名称\t\t数量\t単位\t材料単価\t労務単価\t金額\nシール\t\t12\tm\t500\t1000\t18000';
    const [{ columns, choices }] = parseBreakdown(text).layouts;
    expect(choices[3]).toEqual({ index: 4, title: '材料単価', example: '500' });
    expect(read(text, columns)).toEqual(['contractQty: amount-differs, unitPrice: amount-differs']);
    expect(read(text, { ...columns, unitPrice: undefined })).toEqual(['シール||m|12|1500']);
  });

  const DIFFERS = 'contractQty: amount-differs, unitPrice: amount-differs';
  test.each([
    ['120|1500|180900', DIFFERS],
    ['120|1500|0', DIFFERS],
    ['1|50000|60000', DIFFERS],
    ['7||10000', DIFFERS],
    ['0.3|8000|2720', 'Crack||m|0.3|8000'],
    ['123.45|1850|228000', 'Crack||m|123.45|1850'],
    ['120|1333|160000', 'Crack||m|120|1333'],
    ['||250000', 'Crack||m|1|250000'],
    ['1||▲30,000', 'Crack||m|1|-30000'],
    ['8||10000', 'Crack||m|8|1250'],
    ['|500|10000', 'Crack||m|20|500'],
    ['8||0', 'Crack||m|8|'],
    ['1|－|9,000', 'Crack||m|1|9000'],
    ['一式||9,000', 'contractQty: not-a-number, unitPrice: amount-differs'],
    ['120|1\u00a0500|180\u00a0000', 'Crack||m|120|1500'],
    ['120|1.500|180.000', 'unitPrice: ambiguous-number'],
    ['120|1.500|180', 'Crack||m|120|1.5'],
    ['8|500|別途', 'Crack||m|8|500'],
  ])('quantity, price and amount %s read as %s', (figures, row) => {
    const text = `Name|Unit|Qty|Price|Amount\nCrack|m|${figures}`.replaceAll('|', '\t');
    expect(read(text)).toEqual([row]);
  });

  test('totals and notes have no figures, and a row with no name is shown', () => {
    const text = [
      '※数量は概算, 単価は税抜, 1, 2',
      'Total removal,render,m2,12,3000',
      ',no name,m,1,1',
      'Total,,,2,4',
      'Total for walls,,,,36000',
      '※単価は税抜,数量は概算',
    ].join('\n');
    const { rows, skippedRows } = parseBreakdown(text);
    expect(rows.map((row) => row.unitPrice)).toEqual([null, '3000', null, null, null]);
    expect(rows.flatMap((row) => row.problems)).toEqual([]);
    expect(skippedRows).toEqual([['no name', 'm', '1', '1']]);
  });

  test('a title and a total in a column of their own are no names of items', () => {
    const text = 'Estimate\nBlock A\n\tCrack\t20\tm\t15\t300\n\tSeal\t2\tm\t8\t16\nTotal\t\t22';
    expect(read(text).slice(2)).toEqual(['Crack||m|20|15', 'Seal||m|2|8', 'Total||||']);
  });

  test.each([
    ['Crack,fine,,120,1500', 'Crack|fine||120|1500'],
    ['Crack,fine,,120,1500,180000', 'Crack|fine||120|1500'],
    ['Crack,fine,m,,1500', 'Crack|fine|m||1500'],
    ['Crack,0.3,m,120,1500', 'Crack|0.3|m|120|1500'],
    ['Crack,fine,bags,120,', 'Crack|fine|bags|120|'],
    ['Crack,fine,120,bags,1500', 'Crack|fine|bags|120|1500'],
    ['Crack,fine,bags,120,1500,180000', 'Crack|fine|bags|120|1500'],
    ['Crack,m,120,1500', 'Crack||m|120|1500'],
    ['Crack,fine,120,1500', UNCLEAR],
    ['Crack,120,1500', UNCLEAR],
  ])('with no header, %s is %s', (text, row) => expect(read(text)).toEqual([row]));

  test('500 rows are read and more are refused', () => {
    const rows = (count) => `Name,Spec,Unit,Qty,Price\n${'Crack,fine,m,1,2\n\n'.repeat(count)}`;
    expect(read(rows(500))).toHaveLength(500);
    expect(() => read(rows(501))).toThrow('paste-too-many-rows');
    expect(() => read(rows(20_000))).toThrow('paste-too-many-rows');
    expect(() => read('"'.repeat(5_000_000))).toThrow('paste-too-large');
    expect(() => read('Total\t'.repeat(101))).toThrow('paste-too-large');
    expect(read(`Crack,fine,m,${'1'.repeat(400_000)}x,2`)).toEqual(['contractQty: not-a-number']);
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
