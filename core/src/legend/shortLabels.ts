import { fitsIn, type TextRoom } from './textRoom';

const FIGURE = '[0-9０-９]+(?:[.,．，][0-9０-９]+)*';
const UNIT = '(?: ?(?:mm|cm|m2|m²|m|ｍｍ|㎜|㎡|%|％)(?![a-z]))?';
const BOUND_BEFORE = '(?:\\b(?:under|over|below|above|up to) |[<>≤≥≦≧＜＞φ] ?)?';
const BOUND_AFTER = '(?:以上|以下|以内|未満|超)?';
const SIZE = `${FIGURE}${UNIT}${BOUND_AFTER}`;

/** A number or range with its unit and bounds, a word, or a run of one Japanese script. */
const PIECE = new RegExp(
  [
    `${BOUND_BEFORE}${SIZE}(?:[-–~〜～×x]${SIZE})*`,
    '[a-zａ-ｚ]?[ァ-ヺーｦ-ﾟ]{1,8}',
    '[a-z\\u00c0-\\u024fａ-ｚ]{1,14}',
    '[ぁ-ゖ]*[一-鿿々]{1,6}[ぁ-ゖ]{0,3}',
    '[ぁ-ゖ]{1,6}',
    '[^\\s,、・/:;-]',
  ].join('|'),
  'giu',
);

interface Piece {
  text: string;
  from: number;
}

/** With "…" for each stretch that is left out. */
function spell(name: string, pieces: readonly Piece[], kept: ReadonlySet<Piece>): string {
  return pieces
    .map((piece, at) => {
      const follows = at === 0 || kept.has(pieces[at - 1]);
      if (!kept.has(piece)) return follows ? '…' : '';
      const next = pieces[at + 1];
      return kept.has(next) ? name.slice(piece.from, next.from) : piece.text;
    })
    .join('');
}

/** First what sets the name apart from its rivals, then its numbers, its start and its rare words. */
function byImportance(pieces: readonly Piece[], rivals: readonly ReadonlySet<string>[]): Piece[] {
  const rarestFirst = (among: typeof rivals) =>
    pieces
      .map((piece) => ({ piece, sharing: among.filter((rival) => rival.has(piece.text)) }))
      .sort((a, b) => a.sharing.length - b.sharing.length);
  const telling: Piece[] = [];
  for (let alike = rivals; alike.length > 0;) {
    const [{ piece, sharing }] = rarestFirst(alike);
    if (sharing.length === alike.length) break;
    telling.push(piece);
    alike = sharing;
  }
  const numbers = pieces.filter(({ text }) => /[0-9０-９]/.test(text));
  return [
    ...new Set([
      ...telling,
      ...numbers,
      pieces[0],
      ...rarestFirst(rivals).map(({ piece }) => piece),
    ]),
  ];
}

/**
 * The first `count` names, each whole if it fits, or else cut down to the parts that set it apart
 * from all of `names`. A number is never cut.
 */
export function shortLabels(
  names: readonly string[],
  room: TextRoom,
  count = names.length,
): string[] {
  const shown = names.slice(0, count);
  if (shown.every((name) => fitsIn(name, room))) return shown;
  // A bracket would lose its partner.
  const plain = names.map((name) => name.replace(/[\s()（）「」【】[\]]+/g, ' ').trim());
  const pieces = plain.map((name) =>
    Array.from(name.matchAll(PIECE), (match): Piece => ({ text: match[0], from: match.index })),
  );
  const words = pieces.map((own) => new Set(own.map(({ text }) => text)));
  return shown.map((name, at) => {
    const own = pieces[at];
    if (own.length === 0 || fitsIn(name, room)) return name;
    const rivals = words.filter((_, other) => other !== at);
    const kept = new Set<Piece>();
    for (const piece of byImportance(own, rivals)) {
      kept.add(piece);
      if (kept.size > 1 && !fitsIn(spell(plain[at], own, kept), room)) kept.delete(piece);
    }
    return spell(plain[at], own, kept);
  });
}
