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

const hasNumber = (cells: Cells, columns: Columns, column: 'contractQty' | 'unitPrice'): boolean =>
  numberIn(cellAt(cells, columns, column)) !== null;

export const isWholeItem = (cells: Cells, columns: Columns): boolean =>
  !numberIn(cellAt(cells, columns, 'unit')) &&
  hasNumber(cells, columns, 'contractQty') &&
  hasNumber(cells, columns, 'unitPrice');

/** How well a row suits these columns: by its unit, and by having both figures. */
const fitOf = (cells: Cells, columns: Columns): number =>
  Number(isUnit(cellAt(cells, columns, 'unit'))) + Number(isWholeItem(cells, columns));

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
  // The first words after the name are its specification, so an unknown unit comes later.
  const beside = [1, -1].map((step) => afterName.slice(1)[place(reading.contractQty) + step - 1]);
  const unit = knownUnit ?? beside.find((column) => column && holdsWords(column))?.index;
  return { columns: { ...reading, unit }, unsure };
}

/** Unit, quantity and price after the words, unless the cells put the quantity first. */
function likeliestOrder(
  rows: readonly Cells[],
  item: number,
  afterName: readonly FilledColumn[],
): ColumnGuess {
  const ordersIn = (places: number[], words: number): Columns[] => {
    const [first, second, unitPrice] = places.slice(words - 1);
    const spec = words > 1 ? places[0] : undefined;
    return [
      { item, spec, unit: first, contractQty: second, unitPrice },
      { item, spec, contractQty: first, unit: second, unitPrice },
    ];
  };
  const typed = ordersIn(
    [1, 2, 3, 4].map((step) => item + step),
    2,
  );
  const filled = afterName.map(({ index }) => index);
  const hasUnits = ({ unit }: Columns): boolean =>
    afterName.some(({ index, units }) => index === unit && units > 0);
  const guesses = [
    ...typed.map((columns) => ({ columns, unsure: false })),
    ...WORD_COUNTS.flatMap((words) =>
      ordersIn(filled, words).map((columns) => ({
        columns,
        // "Pin, 100, nr, 20" may as well be a pin of size 100, with no price.
        unsure:
          words > 2 ||
          !hasUnits(columns) ||
          (columns.unit === item + 2 && columns.contractQty === item + 1),
      })),
    ),
  ];
  const scores = guesses.map(({ columns }) =>
    rows.reduce((sum, cells) => sum + fitOf(cells, columns), 0),
  );
  const best = Math.max(...scores);
  const figures = afterName.filter(holdsFigures).map(({ index }) => index);
  if (best > 0 || figures.every((index) => index > item + 2)) return guesses[scores.indexOf(best)];
  // Figures stand where the specification or the unit should.
  const [first, second] = figures;
  const columns = second ? { contractQty: first, unitPrice: second } : { amount: first };
  return { columns: { item, ...columns }, unsure: true };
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
  if (!proven) return likeliestOrder(rows, item, afterName);
  const end = firstFigureColumn(proven.columns);
  const words = afterName.filter(({ index }) => index < end);
  const spec =
    words.find((column) => !holdsFigures(column) && !areIndents(rows, item, column.index)) ??
    words.findLast((column) => !holdsFigures(column)) ??
    (words.length === 1 ? words[0] : undefined);
  return { ...proven, columns: { ...proven.columns, item, spec: spec?.index } };
}
