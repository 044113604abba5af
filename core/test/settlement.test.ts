import Big from 'big.js';
import { expect, test } from 'vitest';
import { settlementFigures } from '../src/breakdown';
import { isIncomplete, settle, settleProperty } from '../src/quantities';
import cases from './cases/settlement.json';

const types = Object.entries({ crack: 'm', tile: 'sheet', hollow: 'm2', spall: 'count' }).map(
  ([id, unit]) => ({ id, unit }),
);
const total = (repairTypeId, quantity, unscaledDrawingIds = []) => ({
  repairTypeId,
  quantity,
  plotCount: 1,
  unscaledDrawingIds,
});
const item = (repairTypeId, unit, contractQty, unitPrice, more) => ({
  ...{ repairTypeId, unit, contractQty, unitPrice, ...more },
});
const settleOne = (one, ...plotted) =>
  settleProperty([one], types, [total(one.repairTypeId, ...plotted)]);

test.each(cases)('$name', ({ item, actual, expected }) => {
  const byValue = (decimal) => decimal && new Big(decimal).toFixed();
  const { difference, amount } = settle(item, actual);
  expect({ difference: byValue(difference), amount: byValue(amount) }).toEqual(expected);
});

test.each([
  ['tiles per m²', item('tile', '㎡', '4', '42000', { factor: '0.005' }), 980, 4.9, '205800'],
  ['pins per hole', item('hollow', '穴', '80', '450', { factor: '25' }), 1.14, 28.5, '12825'],
  ['a half that floats miss', item('tile', 'm2', '1', '50', { factor: '0.005' }), 230, 1.15, '58'],
  ['like units, whatever the factor', item('tile', '枚', '4', '10', { factor: '5' }), 3, 3, '30'],
  ['a blank unit', item('spall', '', '4', '10'), 3, 3, '30'],
])('%s', (_, one, plotted, actual, amount) => {
  const settlement = settleOne(one, plotted);
  expect(settlement.rows).toMatchObject([{ plotted, actual, amount }]);
  expect([settlement.total.amount, isIncomplete(settlement.total)]).toEqual([amount, false]);
});

test.each([
  ['no factor', item('tile', '㎡', '4', '42000')],
  ['pieces against sheets', item('tile', '箇所', '4', '42000')],
  [
    'a factor for the unit that the type had before',
    item('spall', '穴', '4', '42000', { factor: '25', factorPer: 'm2' }),
  ],
])('with %s there is no amount, and the total is incomplete', (_, one) => {
  const { rows, total } = settleOne(one, 980);
  expect(rows).toMatchObject([
    { plotted: 980, actual: null, difference: null, amount: null, change: null, needsFactor: true },
  ]);
  expect(total).toMatchObject({ contractAmount: '168000', amount: '0', change: '0' });
  expect(isIncomplete(total)).toBe(true);
});

test('work that lacks its scale or its price leaves the total incomplete', () => {
  const unscaled = settleOne(item('crack', 'm', '4', '10'), 0, ['north']);
  const unpriced = settleOne(item('crack', 'm', '4', null), 3);
  expect(unscaled.rows).toMatchObject([{ plotted: null, difference: null, amount: null }]);
  expect([unscaled.total, unpriced.total].map(isIncomplete)).toEqual([true, true]);
});

test('the total adds up the linked items, and tells what it leaves out', () => {
  const { rows, ...sums } = settleProperty(
    [
      item('crack', 'ｍ', '2', '100'),
      item('crack', 'm', null, '10'),
      item('hollow', '', '1.5', '1001'),
      item(null, '式', '1', '778000'),
      item(null, '', null, null),
    ],
    types,
    [total('crack', 2.5, ['north']), total('spall', 1)],
  );
  expect(rows.map((row) => [row.contractAmount, row.amount, row.change, row.linkedTwice])).toEqual([
    ['200', '250', '50', true],
    [null, '25', '25', true],
    ['1502', '0', '-1502', false],
    ['778000', null, null, false],
    [null, null, null, false],
  ]);
  expect(sums).toMatchObject({
    total: {
      contractAmount: '1702',
      amount: '275',
      change: '-1427',
      unscaledDrawingIds: ['north'],
    },
    unlinked: { count: 2, contractAmount: '778000' },
    unbilled: [{ type: { id: 'spall' } }],
  });
});

test.each([
  [item('spall', '', '10', null), 12, ['10', '12', '2']],
  [item('spall', '', '10.5', null), 12, ['10.5', '12', '1.5']],
  [item('crack', 'm', '10', null), 9.996, ['10.00', '10.00', '0.00']],
  [item('crack', '', '10.125', null), 5, ['10.125', '5.00', '-5.13']],
  [item('crack', 'm', null, null), 5, [null, '5.00', null]],
  [item('tile', '㎡', '4', null, { factor: '0.005' }), 1000, ['4.00', '5.00', '1.00']],
  [item('hollow', '穴', '80', null, { factor: '25' }), 3.37, ['80.00', '84.25', '4.25']],
  [item('hollow', '穴', '80', null, { factor: '25' }), 4, ['80', '100', '20']],
])('%j with %s plotted shows %j', (one, plotted, shown) => {
  const figures = settlementFigures(settleOne(one, plotted).rows[0]);
  expect([figures.contractQty, figures.actual, figures.difference]).toEqual(shown);
});
