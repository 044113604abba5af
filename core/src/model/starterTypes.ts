import type { MarkSymbol, RepairType, Shape, Unit } from './entities';
import type { Language } from './language';

type Starter = [en: string, ja: string, Shape, Unit, colour: string, MarkSymbol];

const STARTERS: Starter[] = [
  ['Fine crack', 'ひび割れ 0.3mm未満', 'line', 'm', '#229977', 'circle'],
  ['Wide crack', 'ひび割れ 0.3mm以上', 'line', 'm', '#CC2244', 'triangle'],
  ['Sealant renewal', 'シーリング打替え', 'line', 'm', '#113377', 'square'],
  ['Hollow render', 'モルタル浮き', 'area', 'm2', '#8800DD', 'diamond'],
  ['Tile delamination', 'タイル浮き', 'area', 'm2', '#006677', 'square'],
  ['Peeling coating', '塗膜剥離', 'area', 'm2', '#445500', 'cross'],
  ['Rebar spall', '鉄筋爆裂補修', 'point', 'count', '#661133', 'circle'],
  ['Missing piece', '欠損補修', 'point', 'count', '#CC77AA', 'triangle'],
  ['Cracked tile', 'タイル割れ', 'point', 'sheet', '#7777FF', 'square'],
  ['Efflorescence', 'エフロレッセンス', 'point', 'count', '#999900', 'diamond'],
];

/** The repair types of a new company. */
export const starterTypes = (language: Language): Omit<RepairType, 'id' | 'updatedAt'>[] =>
  STARTERS.map(([en, ja, shape, unit, colour, symbol], index) => ({
    name: { en, ja }[language],
    shape,
    unit,
    colour,
    symbol,
    archived: false,
    sortOrder: index + 1,
  }));
