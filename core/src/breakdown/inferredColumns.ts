import { borneOut, sampleFigures, wholeReading, type Figure, type Product } from './arithmetic';
import { numberIn } from './cells';
import {
  areIndents,
  cellAt,
  firstFigureColumn,
  holdsFigures,
  holdsWords,
  likeliestUnits,
  type ColumnGuess,
  type Columns,
  type FilledColumn,
} from './columns';
import { isComma, type Cells, type Table } from './table';
import { isUnit } from './words';

/** Bounds the search. The amount and its factors come late in a row. */
const MAX_FIGURE_COLUMNS = 16;
/** The columns of words that may come before the figures, the usual number first. */
const WORD_COUNTS = [2, 1, 3, 4];

/** Whether a row has its unit where these columns would have it. */
function fits(cells: Cells, columns: Columns): boolean {
  const unit = cellAt(cells, columns, 'unit');
  if (isUnit(unit)) return true;
  return unit !== '' && !numberIn(unit) && !!numberIn(cellAt(cells, columns, 'contractQty'));
}

export const isWholeItem = (cells: Cells, columns: Columns): boolean =>
  fits(cells, columns) &&
  (['contractQty', 'unitPrice'] as const).every((column) =>
    numberIn(cellAt(cells, columns, column)),
  );

/** The columns in which quantity × price gives an amount. */
function provenColumns(
  { rows, delimiter }: Table,
  afterName: readonly FilledColumn[],
): ColumnGuess | undefined {
  const figures = afterName
    .filter(holdsFigures)
    .map(({ index }) => index)
    .slice(-MAX_FIGURE_COLUMNS);
  const place = (index = -1): number => afterName.findIndex((column) => column.index === index);
  const knownUnit = likeliestUnits(afterName)?.index;
  // The quantity is the factor nearer to the unit, or else the first.
  const fromUnit = (index: number): number =>
    knownUnit === undefined ? 0 : Math.abs(place(index) - place(knownUnit));
  const products = figures.flatMap((amount, last) =>
    figures.slice(0, last).flatMap((second, middle) =>
      figures.slice(0, middle).map((first): Product => {
        const swapped = fromUnit(second) < fromUnit(first);
        return {
          contractQty: swapped ? second : first,
          unitPrice: swapped ? first : second,
          amount,
        };
      }),
    ),
  );
  const sample = sampleFigures(rows);
  const hasOne = (quantity: Figure, price: Figure) => quantity.value === 1 || price.value === 1;
  let proven = borneOut(sample, products, hasOne);
  // Among commas a factor of 1 proves nothing: "1,200,200" may as well be 1,200 at 200.
  if (proven.length === 0 && !isComma(delimiter)) proven = borneOut(sample, products);
  if (proven.length === 0) return undefined;

  const { reading, unsure } = wholeReading(sample, proven);
  const beside = [1, -1].map((step) => afterName[place(reading.contractQty) + step]);
  const unit = knownUnit ?? beside.find((column) => column && holdsWords(column))?.index;
  return { columns: { ...reading, unit }, unsure };
}

/** Unit, quantity and price after the words, unless the cells put the quantity first. */
function likeliestOrder(rows: readonly Cells[], item: number, later: number[]): ColumnGuess {
  const typed = [1, 2, 3, 4].map((step) => item + step);
  const ordersIn = (places: number[], words: number): ColumnGuess[] => {
    const [first, second, unitPrice] = places.slice(words - 1);
    const spec = words > 1 ? places[0] : undefined;
    return [
      { columns: { spec, unit: first, contractQty: second, unitPrice }, unsure: words > 2 },
      {
        columns: { spec, contractQty: first, unit: second, unitPrice },
        // "Pin, 100, nr, 20" may as well be a pin of size 100, with no price.
        unsure: words > 2 || (first === typed[0] && second === typed[1]),
      },
    ];
  };
  const orders = [...ordersIn(typed, 2), ...WORD_COUNTS.flatMap((words) => ordersIn(later, words))];
  const scores = orders.map(
    ({ columns }) =>
      rows.filter((cells) => fits(cells, columns)).length +
      rows.filter((cells) => isWholeItem(cells, columns)).length,
  );
  return orders[scores.indexOf(Math.max(...scores))];
}

/** The first column of words, passing over one that has only titles and headings. */
function nameColumn(rows: readonly Cells[], filled: readonly FilledColumn[]): number {
  const figured = [...rows.keys()].filter((at) => rows[at].slice(1).some(numberIn));
  const firstUnit = likeliestUnits(filled)?.index ?? Infinity;
  const worded = filled.filter((column) => holdsWords(column) && column.index < firstUnit);
  const namesItems = ({ index }: FilledColumn): boolean =>
    figured.some((at) => rows[at][index]) ||
    (figured.length > 1 && figured.every((at) => rows[at - 1]?.[index]));
  return (worded.find(namesItems) ?? worded[0] ?? filled[0])?.index ?? 0;
}

/** The columns of a paste that has no header. */
export function inferredColumns(table: Table, filled: readonly FilledColumn[]): ColumnGuess {
  const { rows } = table;
  const item = nameColumn(rows, filled);
  const afterName = filled.filter(({ index }) => index > item);

  const proven = provenColumns(table, afterName);
  if (!proven) {
    const order = likeliestOrder(
      rows,
      item,
      afterName.map(({ index }) => index),
    );
    return { ...order, columns: { ...order.columns, item } };
  }
  const end = firstFigureColumn(proven.columns);
  const words = afterName.filter(({ index }) => index < end);
  const spec =
    words.find((column) => !holdsFigures(column) && !areIndents(rows, item, column.index)) ??
    words.findLast((column) => !holdsFigures(column)) ??
    (words.length === 1 ? words[0] : undefined);
  return { ...proven, columns: { ...proven.columns, item, spec: spec?.index } };
}
