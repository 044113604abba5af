import type { Language } from '@repair-record/core';
import { paperWords } from '../print';

const en = {
  totals: 'Totals',
  totalsTitle: 'Repair totals',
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
  plotList: 'Plot list',
  drawing: 'Drawing',
  number: 'No.',
  quantityHeading: 'Quantity',
  source: 'Drawn or measured',
  drawn: 'drawn',
  measured: 'measured',
  counted: 'counted',
  note: 'Note',
};

const ja: typeof en = {
  totals: '集計',
  totalsTitle: '補修数量集計表',
  asOf: (time) => `${time} 時点`,
  wholeProperty: '数量は、このファイルに含まれない図面も含めた物件全体のものです。',
  mark: '記号',
  repairType: '補修種別',
  unitHeading: '単位',
  propertyTotal: '物件合計',
  remarks: '備考',
  totalsFootnote: '合計は丸める前の数量で計算するため、表示値の和と異なる場合があります。',
  plotList: 'プロット一覧',
  drawing: '図面',
  number: '番号',
  quantityHeading: '数量',
  source: '図上／実測',
  drawn: '図上',
  measured: '実測',
  counted: '計数',
  note: 'メモ',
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
