import { describe, expect, test } from 'vitest';
import {
  finishReview,
  meetItems,
  needsAttention,
  parseBreakdown,
  proposeType,
  startReview,
} from '../src/breakdown';
import { starterTypes } from '../src/model';
import confidences from './cases/confidence.json';
import proposals from './cases/proposals.json';

const types = starterTypes('en').map((type) => ({ ...type, id: type.name }));
const taught = (normalisedText, repairTypeId) => [{ normalisedText, repairTypeId }];

describe('proposals', () => {
  test.each(proposals)('$name', ({ row, types, feedback, expected }) => {
    expect(proposeType(row, types, feedback).repairTypeId).toBe(expected);
  });

  test.each(confidences)('$name', ({ row, types, feedback, right, sure }) => {
    const rows = [{ ...row, contractQty: '1', unitPrice: '1', problems: [] }];
    const [{ proposal }] = startReview(rows, { types, feedback, items: [] });
    expect(proposal).toMatchObject(
      sure
        ? { repairTypeId: right, confidence: 'high' }
        : { alternativeId: right, confidence: 'low' },
    );
  });

  test.each([
    ['Wide crack repair', 'm', [], 'Wide crack', 'high'],
    ['Crack, wide', '', [], 'Wide crack', 'high'],
    ['Wide crack repair', 'nr', [], 'Wide crack', 'low'],
    ['Wide crack and fine crack', 'm', [], 'Fine crack', 'low'],
    ['Tile crack injection, epoxy', 'm', [], 'Cracked tile', 'low'],
    ['Scaffolding', '', [], 'Efflorescence', 'low'],
    ['Crack', 'm', [], 'Fine crack', 'low'],
    ['足場', '', [], null, 'none'],
    ['Scaffolding', '', taught('scaffolding', null), null, 'learnt'],
    ['Wide crack', '', taught('widecrack', 'a type that is gone'), 'Wide crack', 'high'],
    ['U-cut and seal, north', 'm', taught('u-cutandseal', 'Wide crack'), 'Wide crack', 'low'],
  ])('%s in %j with %j is %s, %s', (item, unit, feedback, repairTypeId, confidence) => {
    const proposal = proposeType({ item, spec: '', unit }, types, feedback);
    expect(proposal).toEqual({ repairTypeId, confidence });
  });

  test('a tie goes to the type with fewer bigrams', () => {
    const tied = ['Aタイル浮き注入', 'タイル浮き'].map((name) => ({ id: name, name }));
    expect(proposeType({ item: 'タイル浮き', spec: '' }, tied, []).repairTypeId).toBe('タイル浮き');
  });
});

describe('reviewing', () => {
  const review = (text, items = []) =>
    startReview(parseBreakdown(text).rows, { types, feedback: [], items });
  const finish = (row, fields) => finishReview([{ ...row, ...fields }], types);
  const stored = (id, contractQty, fields) => ({
    ...{ id, item: 'Wide crack', spec: 'U-cut', unit: 'm', contractQty, unitPrice: '2' },
    ...{ repairTypeId: 'Wide crack', ...fields },
  });

  test('headings, totals and rows that the property has start unticked', () => {
    const text = 'Walls\nWide crack,seal,m,1,2\nWIDE CRACK,u-cut,m,1,2\nTotal,,,2,4';
    const rows = review(text, [stored('a', '1')]);
    expect(rows.map((row) => row.ticked)).toEqual([false, true, false, false]);
    const added = { item: 'Wide crack', spec: 'seal', unit: 'm', contractQty: '1', unitPrice: '2' };
    expect(finishReview(rows, types)).toEqual({
      added: [{ ...added, repairTypeId: 'Wide crack', factor: null, factorPer: null }],
      updated: [],
      lessons: [],
    });
  });

  test('a row that the property has updates only what differs', () => {
    const [row] = review('Wide crack,U-cut,ｍ,7,2.0', [stored('a', '1')]);
    expect(finish(row, { ticked: true }).updated).toEqual([{ id: 'a', contractQty: '7' }]);
    expect(finish(row, { ticked: true, choice: { repairTypeId: 'Fine crack' } })).toMatchObject({
      added: [],
      updated: [{ id: 'a', contractQty: '7', repairTypeId: 'Fine crack' }],
      lessons: [{ normalisedText: 'widecracku-cut', repairTypeId: 'Fine crack' }],
    });
  });

  test('an update keeps the item’s own type, and its factor while the unit stays', () => {
    const link = { repairTypeId: 'Cracked tile', unit: '㎡', factor: '0.005', factorPer: 'sheet' };
    const updateIn = (unit) =>
      finish(review(`Wide crack,U-cut,${unit},7,2`, [stored('a', '1', link)])[0], { ticked: true });
    expect(updateIn('m2').updated).toEqual([{ id: 'a', contractQty: '7' }]);
    expect(updateIn('kg').updated).toMatchObject([{ unit: 'kg', factor: null }]);
  });

  test('rows of one name each meet their own item, also one saved meanwhile', () => {
    const text = [5, 1, 9].map((quantity) => `Wide crack,U-cut,m,${quantity},2`).join('\n');
    const rows = review(text, [stored('one', '1')]);
    expect(rows.map((row) => row.existing?.id)).toEqual([undefined, 'one', undefined]);
    const met = meetItems(rows, [stored('nine', '9')], types);
    expect(met.map((row) => row.ticked)).toEqual([true, false, false]);
  });

  test('nothing is saved until a problem is fixed', () => {
    const [row] = review('Wide crack;a;m;2;1.500');
    const typed = (unitPrice) => finish(row, { cells: { ...row.cells, unitPrice } });
    expect(finish(row)).toBeNull();
    expect(typed('soon')).toBeNull();
    expect(typed('１５００').added[0].unitPrice).toBe('1500');
  });

  test.each([
    'Wide crack,a,m,120,1,500',
    'Name\tUnit\tQty\tPrice\tAmount\nWide crack\tm\t120\t1500\t18000',
  ])('figures in doubt wait to be checked: %j', (text) => {
    const [row] = review(text);
    expect(needsAttention(row)).toBe(true);
    expect(finish(row, { figuresChecked: true }).added).toMatchObject([
      { contractQty: '120', unitPrice: '1500' },
    ]);
  });

  test('figures that are retyped to give the amount need no other check', () => {
    const [row] = review('Name,Unit,Qty,Price,Amount\nWide crack,m,120,1500,18000');
    expect(needsAttention({ ...row, cells: { ...row.cells, contractQty: '12' } })).toBe(false);
  });

  test('a guess waits for a choice, which is learnt whether it confirms or corrects', () => {
    const [row] = review('Scaffolding,Tube,m2,1,2');
    expect(finish(row)).toBeNull();
    for (const repairTypeId of [row.proposal.repairTypeId, null]) {
      expect(finish(row, { choice: { repairTypeId } }).lessons).toEqual([
        { normalisedText: 'scaffoldingtube', repairTypeId },
      ]);
    }
  });

  test('a factor is saved with the unit that it was given for, and must be above 0', () => {
    const [row] = review('Cracked tile,,m2,4,42000');
    const typed = (factor) => finish(row, { choice: row.proposal, factor });
    expect(typed('０．００５').added).toMatchObject([{ factor: '0.005', factorPer: 'sheet' }]);
    expect(typed('').added).toMatchObject([{ factor: null }]);
    expect(typed('0')).toBeNull();
  });
});
