import type { Language } from '@repair-record/core';

const en = {
  name: 'Settlement',
  title: 'Settlement',
  item: 'Item',
  spec: 'Specification',
  contract: 'Contract quantity',
  actual: 'Actual quantity',
  difference: 'Difference',
  unitPrice: 'Unit price',
  contractAmount: 'Contract amount',
  amount: 'Amount',
  change: 'Change in amount',
  total: 'Total amount',
  incompleteTotal: 'Total amount (incomplete)',
  unlinked: (count: number) =>
    `${count} ${count === 1 ? 'item' : 'items'} with no repair type, not in the total`,
  plotted: (quantity: string) => `${quantity} plotted`,
  needsFactor: 'unit differs: no factor set',
  unpriced: 'no unit price',
  linkedTwice: 'type linked to more than one item',
  unbilled: 'Plotted, but billed by no item',
  noItems: 'No settlement items',
  footnote:
    'Each amount is the unrounded actual quantity × the unit price, rounded to a whole number.',
};

const ja: typeof en = {
  name: '精算',
  title: '精算表',
  item: '項目',
  spec: '仕様',
  contract: '契約数量',
  actual: '実施数量',
  difference: '増減',
  unitPrice: '単価',
  contractAmount: '契約金額',
  amount: '金額',
  change: '増減金額',
  total: '合計金額',
  incompleteTotal: '合計金額（一部未計上）',
  unlinked: (count) => `補修種別のない項目${count}件（合計に含みません）`,
  plotted: (quantity) => `プロット ${quantity}`,
  needsFactor: '単位の換算が未設定',
  unpriced: '単価が未設定',
  linkedTwice: '同じ種別が複数の項目にあります',
  unbilled: 'プロット済みで精算項目のない種別',
  noItems: '精算項目はありません',
  footnote: '金額は、丸める前の実施数量×単価を四捨五入したものです。',
};

export const SETTLEMENT_WORDS: Record<Language, typeof en> = { en, ja };
