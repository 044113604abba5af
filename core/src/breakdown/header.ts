import type { Cells } from './table';
import { names, RANK, rankOf, titleOf } from './titles';
import { isNote } from './words';

/** The rows under one header, which may be repeated on every page. */
export interface Section {
  /** Null where the paste has none. */
  header: Cells | null;
  rows: Cells[];
  /** What stands above the paste's first header. */
  above: readonly Cells[];
}

interface Candidate {
  cells: Cells;
  at: number;
  height: number;
  count: number;
}

const MIN_TITLES = 2;
/** How far below a header to look for its figures. */
const ROWS_AHEAD = 12;

const isFigure = (cell = ''): boolean => /^[¥￥$£€]?[\d０-９][\d０-９,.，．]*円?$/.test(cell);

const mayHoldTitles = (cells: Cells): boolean =>
  !cells.some(isFigure) && !isNote(cells.find(Boolean) ?? '');

/** How many of the columns that an item needs a row names. */
function titleCount(cells: Cells): number {
  const titles = cells.filter(Boolean).map(titleOf);
  const titled = (['item', 'unit', 'contractQty', 'unitPrice'] as const)
    .map((column) =>
      titles.findIndex((title) => names(title, column) && rankOf(title, column) !== RANK.whole),
    )
    .filter((index) => index >= 0);
  return new Set(titled).size;
}

/** Whether a row is the lower half of a header: it has no name, and its words stand over figures. */
function continuesHeader(upper: Cells, lower: Cells, below: readonly Cells[]): boolean {
  const name = upper.findIndex((cell) => names(titleOf(cell), 'item'));
  return (
    mayHoldTitles(lower) &&
    !lower[name < 0 ? upper.findIndex(Boolean) : name] &&
    !lower.some((cell) => rankOf(titleOf(cell), 'item') === 0) &&
    lower.some((cell, index) => cell && below.some((cells) => isFigure(cells[index])))
  );
}

/** A title merged across columns stands in the first of them, and belongs to each. */
function joinHeader(upper: Cells, lower: Cells): Cells {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    if (!lower[index]) return upper[index] ?? '';
    group = upper[index] || group;
    return `${group} ${lower[index]}`.trim();
  });
}

function headersIn(rows: readonly Cells[]): Candidate[] {
  const candidates: Candidate[] = [];
  for (let at = 0; at < rows.length; at++) {
    if (!mayHoldTitles(rows[at]) || titleCount(rows[at]) === 0) continue;
    const [lower, ...below] = rows.slice(at + 1, at + ROWS_AHEAD);
    const height = lower && continuesHeader(rows[at], lower, below) ? 2 : 1;
    const cells = height === 2 ? joinHeader(rows[at], lower) : rows[at];
    candidates.push({ cells, at, height, count: titleCount(cells) });
    at += height - 1;
  }
  // A title block may have a word or two of a header, but never as many as the header itself.
  const most = Math.max(MIN_TITLES, ...candidates.map(({ count }) => count));
  return candidates.filter(({ count }) => count === most);
}

const keyOf = (header: Cells | null): string => header?.map(titleOf).join('\t').trimEnd() ?? '';

/** Another header starts another section, as when two sheets are pasted together. */
export function sectionsOf(rows: readonly Cells[]): Section[] {
  const headers = headersIn(rows);
  if (headers.length === 0) return [{ header: null, rows: [...rows], above: [] }];
  const sections: Section[] = [];
  headers.forEach(({ cells: header, at, height }, index) => {
    const below = rows.slice(at + height, headers[index + 1]?.at);
    const last = sections.at(-1);
    if (last && keyOf(last.header) === keyOf(header)) last.rows.push(...below);
    else sections.push({ header, rows: below, above: last ? [] : rows.slice(0, at) });
  });
  return sections;
}
