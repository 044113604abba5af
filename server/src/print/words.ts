import { formatQuantity, type Language, type Unit } from '@repair-record/core';

export interface PaperWords {
  readonly legend: string;
  readonly noPlots: string;
  readonly archived: string;
  readonly unit: Record<Unit, string>;
  readonly unscaled: string;
  unscaledOn(drawingCount: number): string;
  readonly tapedOnly: string;
  readonly overview: string;
  readonly detail: string;
  readonly allTags: string;
  readonly tagsOnPage: string;
  readonly drawingTotal: string;
  readonly framesNote: string;
  largeNote(numbers: string): string;
  readonly tagNote: string;
  readonly tapedNote: string;
  readonly neighboursNote: string;
  readonly roundingNote: string;
  legendGoesOn(page: number): string;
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
  tapedOnly: 'taped only: scale not set',
  overview: 'Overview',
  detail: 'Detail',
  allTags: 'All tags',
  tagsOnPage: 'Tags on this page',
  drawingTotal: 'Drawing total',
  framesNote: 'Each frame is enlarged, with its tags, on the page that it names.',
  largeNote: (numbers) => `Too large for a detail, and tagged on this page: ${numbers}.`,
  tagNote:
    'Each repair has one tag: its mark, quantity and #number. A counted repair with no × figure is 1.',
  tapedNote: 'Underlined: measured by tape.',
  neighboursNote: 'Faint marks have their tags in another detail, or on the overview.',
  roundingNote:
    'Tags are rounded to 0.01 and added up as printed. The drawing total adds the unrounded sizes, so it can differ slightly.',
  legendGoesOn: (page) => `The legend goes on from page ${page}.`,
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
  tapedOnly: '実測分のみ：縮尺未設定',
  overview: '全体図',
  detail: '詳細図',
  allTags: '全タグの和',
  tagsOnPage: 'この頁のタグの和',
  drawingTotal: '図面合計',
  framesNote: '枠内の補修は、記載のページの詳細図にタグを付けています。',
  largeNote: (numbers) => `詳細図に収まらない補修（${numbers}）のタグは、この頁にあります。`,
  tagNote:
    'タグは補修1件に1つで、記号・数量・#番号を示します。箇所・枚で×の表記がないものは1です。',
  tapedNote: '下線：実測値',
  neighboursNote: '薄い印のタグは、他の詳細図または全体図にあります。',
  roundingNote:
    'タグの和は、0.01に丸めた表示値の和です。図面合計は丸める前の数量で計算するため、わずかに異なる場合があります。',
  legendGoesOn: (page) => `凡例の続きは${page}ページにあります。`,
  quantity: (quantity, unit) => `${formatQuantity(quantity, unit)} ${ja.unit[unit]}`,
};

export const paperWords = (language: Language): PaperWords => ({ en, ja })[language];
