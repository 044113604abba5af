import type { Language } from '@repair-record/core';
import { paperWords } from '../print';

const en = {
  totals: 'Totals',
  totalsTitle: 'Repair totals',
  settlement: 'Settlement',
  settlementTitle: 'Settlement',
  asOf: (time: string) => `As of ${time}`,
  wholeProperty:
    'These figures cover the whole property, including drawings that are not in this file.',
  mark: 'Mark',
  repairType: 'Repair type',
  unitHeading: 'Unit',
  propertyTotal: 'Property total',
  remarks: 'Remarks',
  totalsFootnote:
    'Sums use unrounded quantities, so they can differ from the rounded figures added up.',
  item: 'Item',
  spec: 'Specification',
  contract: 'Contract quantity',
  actual: 'Actual quantity',
  difference: 'Difference',
  unitPrice: 'Unit price',
  amount: 'Amount',
  totalAmount: 'Total amount',
  unitMismatch: 'unit differs from the type’s',
  linkedTwice: 'type linked to more than one item',
  unbilled: 'Plotted, but billed by no item',
  noItems: 'No settlement items',
  settlementFootnote:
    'Each amount is the unrounded actual quantity × the unit price, rounded to a whole number.',
};

const ja: typeof en = {
  totals: '集計',
  totalsTitle: '補修数量集計表',
  settlement: '精算',
  settlementTitle: '精算表',
  asOf: (time) => `${time} 時点`,
  wholeProperty: '数量は、このファイルに含まれない図面も含めた物件全体のものです。',
  mark: '記号',
  repairType: '補修種別',
  unitHeading: '単位',
  propertyTotal: '物件合計',
  remarks: '備考',
  totalsFootnote: '合計は丸める前の数量で計算するため、表示値の和と異なる場合があります。',
  item: '項目',
  spec: '仕様',
  contract: '契約数量',
  actual: '実施数量',
  difference: '増減',
  unitPrice: '単価',
  amount: '金額',
  totalAmount: '合計金額',
  unitMismatch: '単位が種別と異なります',
  linkedTwice: '同じ種別が複数の項目にあります',
  unbilled: 'プロット済みで精算項目のない種別',
  noItems: '精算項目はありません',
  settlementFootnote: '金額は、丸める前の実施数量×単価を四捨五入したものです。',
};

export const workbookWords = (language: Language) => ({
  ...paperWords(language),
  ...{ en, ja }[language],
});

export type WorkbookWords = ReturnType<typeof workbookWords>;

/** With the month in words and the offset from UTC, so that it reads one way only. */
export function timeText(time: string, language: Language, timeZone = 'UTC'): string {
  const inZone = (zone: string) =>
    new Date(time).toLocaleString(language === 'ja' ? 'ja-JP' : 'en-GB', {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      timeZone: zone,
      timeZoneName: 'longOffset',
    });
  try {
    return inZone(timeZone);
  } catch {
    // A device can name a zone that is newer than this server's tables.
    return inZone('UTC');
  }
}
