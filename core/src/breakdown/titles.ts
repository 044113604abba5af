import { normaliseText } from '../model/text';
import type { ItemField } from './cells';

export type Column = ItemField | 'amount';

/** A word for the sum of the columns beside it, which may hold quantities, prices or amounts. */
const WHOLE = '合計|総|計|複合|材工共?|total|combined|allin|composite';
const ONLY_WHOLE = new RegExp(`^(${WHOLE}|小計|sum)$`);
const wholeOf = (words: string): RegExp =>
  new RegExp(`^((${WHOLE})(${words})|(${words})(${WHOLE}))$`);

/** Against `titleOf` a cell. A surer spelling comes first. */
const TITLES: Record<Column, RegExp[]> = {
  contractQty: [
    /^(契約数量|contract(qty|quantity))$/,
    wholeOf('数量|qty|quantity'),
    /^(数量|qty|quantity)$/,
    ONLY_WHOLE,
    /数量|員数|qty|quantit|^q(nt|t)y?$/,
  ],
  unitPrice: [
    /^(契約単価|contract(unit)?(price|rate))$/,
    wholeOf('単価|rate|unit(price|rate|cost)'),
    /^(単価|rate|unit(price|rate|cost))$/,
    ONLY_WHOLE,
    /単価|^(?!total|ext).*(price|rate|cost)(?!total)/,
  ],
  amount: [
    /^(契約金額|contract(amount|sum))$/,
    wholeOf('金額|amount|price|cost'),
    /^(金額|amount|価格|value|extension)$/,
    ONLY_WHOLE,
    /金額|amount|total(?!q|rate|unit)|^ext/,
  ],
  unit: [/^(単位|呼称|units?|uom|unitofmeasure(ment)?)$/, /単位$/],
  item: [
    /名称|^(品名|(item|work)?name)/,
    /細目|細別|^(工事|作業|補修)?(項目|品目|内容)$|^(work)?items?$/,
    /種別|description/,
    /工種|^(摘要|works?)$/,
  ],
  spec: [/規格|仕様|寸法|^spec/, /^(摘要|内容|形状|工法|method|details?|size)$|description/],
};

/** Places in the lists above. `lastResort` is a name's, the others a figure's. */
export const RANK = { contract: 0, whole: 3, lastResort: 3, part: 4, untitled: 5 } as const;

const CODE = /code$|コード|番号|^(no|ref|#)$/;

/** Without case, spaces, punctuation or what stands in brackets. */
export const titleOf = (cell: string): string =>
  normaliseText(cell).replace(/\([^()]*\)|\[[^[\]]*\]|[-_.:/・*'’]/g, '');

export const isCodeTitle = (title: string): boolean => CODE.test(title);

/** How surely a title names a column: the lower the surer. */
export function rankOf(title: string, column: Column): number {
  const rank = isCodeTitle(title) ? -1 : TITLES[column].findIndex((name) => name.test(title));
  return rank < 0 ? RANK.untitled : rank;
}

export const names = (title: string, column: Column): boolean =>
  title !== '' && rankOf(title, column) < RANK.untitled;
