import { formatQuantity, type Language, type Unit } from '@repair-record/core';

export interface PaperWords {
  readonly legend: string;
  readonly noPlots: string;
  readonly archived: string;
  readonly unit: Record<Unit, string>;
  readonly unscaled: string;
  unscaledOn(drawingCount: number): string;
  /** "5.00 m", "4 sheets". */
  quantity(quantity: number, unit: Unit): string;
}

const en: PaperWords = {
  legend: 'Legend',
  noPlots: 'No repairs plotted',
  archived: 'archived',
  unit: { count: 'count', sheet: 'sheet', m: 'm', m2: 'm²' },
  unscaled: 'scale not set',
  unscaledOn: (count) => `scale not set on ${count} ${count === 1 ? 'drawing' : 'drawings'}`,
  quantity(quantity, unit) {
    const number = formatQuantity(quantity, unit);
    if (unit === 'count') return number;
    return `${number} ${unit === 'sheet' && quantity !== 1 ? 'sheets' : en.unit[unit]}`;
  },
};

const ja: PaperWords = {
  legend: '凡例',
  noPlots: 'プロットはありません',
  archived: 'アーカイブ済み',
  unit: { count: '箇所', sheet: '枚', m: 'm', m2: 'm²' },
  unscaled: '縮尺未設定',
  unscaledOn: (count) => `図面${count}枚が縮尺未設定`,
  quantity: (quantity, unit) => `${formatQuantity(quantity, unit)} ${ja.unit[unit]}`,
};

export const paperWords = (language: Language): PaperWords => ({ en, ja })[language];
