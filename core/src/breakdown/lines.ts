import { isNumberField, ITEM_FIELDS, numberIn, type ItemCells } from './cells';
import { cellAt } from './columns';
import { columnsInDoubt } from './doubts';
import type { Sheet } from './layout';
import type { Cells } from './table';
import { isDitto, isNote, isTotal, isUnit, mayBeTotal } from './words';

/** A pasted row, or the two that make one item. */
export interface Line extends ItemCells {
  amount: string;
  /** Its figures may stand in other columns. */
  inDoubt: boolean;
  /** It comes from a sheet, whose cells may be merged, and not from a typed list. */
  fromSheet: boolean;
  pasted: Cells;
}

/** One odd row must not undo the reading of a long breakdown. */
const PAIRED_SHARE = 0.9;

export const NO_FIGURES = { contractQty: '', unitPrice: '', amount: '', inDoubt: false };

const withoutDash = (figure: string): string => (/^[-－−–—―ー]$/.test(figure) ? '' : figure);

const joined = (parts: readonly string[]): string => parts.filter(Boolean).join(' ');

export function lineOf(cells: Cells, sheet: Sheet): Line {
  const { columns, delimiter, nameColumns, specColumns } = sheet;
  const at = (index: number): string => cells[index] ?? '';
  const shifted = columnsInDoubt(cells, sheet);
  // The price then shows all that follows it, so that nothing pasted is out of sight.
  const price =
    shifted && columns.unitPrice !== undefined
      ? cells.slice(columns.unitPrice)
      : [cellAt(cells, columns, 'unitPrice')];
  const amount = cellAt(cells, columns, 'amount');
  const line = {
    item: nameColumns.map(at).find(Boolean) ?? '',
    spec: joined(specColumns.map(at)),
    unit: cellAt(cells, columns, 'unit'),
    contractQty: withoutDash(cellAt(cells, columns, 'contractQty')),
    unitPrice: withoutDash(price.filter(Boolean).join(delimiter === '\t' ? ' | ' : delimiter)),
    amount: /[\d０-９]/.test(amount) ? amount : '',
    inDoubt: shifted,
    fromSheet: sheet.hasHeader || columns.amount !== undefined,
    pasted: cells,
  };
  // A note is one text, whatever its commas cut it into.
  const words = cells.filter(Boolean);
  const isItem = isUnit(line.unit) || numberIn(line.unitPrice) || numberIn(amount);
  if (isNote(words[0]) && !isItem) {
    return { ...line, ...NO_FIGURES, item: joined(words), spec: '', unit: '' };
  }
  // A total's name may stand in any column.
  if (line.item === '' && isTotal(words[0])) return { ...line, item: words[0], spec: '' };
  return { ...line, inDoubt: shifted || (sheet.unsure && hasFigure(line)) };
}

export const hasFigure = (line: Line): boolean =>
  line.contractQty + line.unitPrice !== '' || (line.amount !== '' && numberIn(line.amount) !== '0');

export const isTotalLine = ({ item, unit, contractQty, unitPrice }: Line): boolean =>
  isTotal(item) || (mayBeTotal(item) && !(unit && contractQty && unitPrice));

const isWords = (line: Line | undefined): line is Line =>
  line !== undefined &&
  !hasFigure(line) &&
  !isTotalLine(line) &&
  !isNote(line.item) &&
  line.item + line.spec !== '';

const isPriced = (line: Line): boolean =>
  line.contractQty + line.unitPrice !== '' && !isTotalLine(line);

/** Whether each item takes two rows: its words, and then its figures. */
function comesInPairs(lines: readonly Line[]): boolean {
  const priced = [...lines.keys()].filter((at) => isPriced(lines[at]));
  const paired = priced.filter((at) => isWords(lines[at - 1]));
  // Words that run on below each item would look the same, but for the two ends.
  const after = lines[(priced.at(-1) ?? 0) + 1];
  const runsOn = paired[0] !== priced[0] || (isWords(after) && after.item === '');
  return paired.length > 1 && paired.length >= priced.length * PAIRED_SHARE && !runsOn;
}

/** Makes one item of a row of figures and the row of words above it, where they belong together. */
export function joinPairs(lines: readonly Line[]): Line[] {
  const inPairs = comesInPairs(lines);
  const items: Line[] = [];
  lines.forEach((line, at) => {
    const upper = lines[at - 1];
    const belongs = inPairs
      ? hasFigure(line) && !isTotalLine(line)
      : isPriced(line) && line.item === '';
    if (!isWords(upper) || !belongs) return items.push(line);
    items[items.length - 1] = {
      ...line,
      item: upper.item || line.item,
      spec: joined([upper.spec, upper.item && line.item, line.spec]),
      unit: line.unit || upper.unit,
      pasted: [...upper.pasted, ...line.pasted],
    };
  });
  return items;
}

/** A name merged over several rows is pasted in the first of them only. */
export function fillMergedNames(lines: readonly Line[]): Line[] {
  let name = '';
  return lines.map((line) => {
    if (line.item !== '') name = isPriced(line) ? line.item : '';
    const isMerged = line.item === '' && line.fromSheet && line.spec !== '' && isPriced(line);
    return isMerged ? { ...line, item: name } : line;
  });
}

export function repeatDittos(lines: readonly Line[]): Line[] {
  let above: Line | undefined;
  return lines.map((line) => {
    const repeated = { ...line };
    for (const field of ITEM_FIELDS) {
      if (!above?.[field] || !isDitto(line[field])) continue;
      repeated[field] = above[field];
      repeated.inDoubt ||= above.inDoubt && isNumberField(field);
    }
    if (!isNote(line.item)) above = repeated;
    return repeated;
  });
}
