import { numberIn } from './cells';
import type { Cells } from './table';

/** A cell's number, and half of its last written digit: the most that rounding can have hidden. */
export interface Figure {
  value: number;
  slack: number;
}

export function figureIn(cell = ''): Figure | null {
  const decimal = numberIn(cell);
  if (decimal === null) return null;
  const decimals = /\.(\d+)/.exec(cell.normalize('NFKC'))?.[1].length ?? 0;
  return { value: Number(decimal), slack: 0.5 / 10 ** decimals };
}

/** Whole numbers are rarely rounded ones, so they may account for only this much of an amount. */
const WHOLE_NUMBER_SHARE = 0.01;
const ROUND_AMOUNTS = [1000, 100, 10];

/** Whether quantity × price gives the amount, to within the rounding of any of the three. */
export function givesAmount(quantity: Figure, price: Figure, amount: Figure): boolean {
  const error = Math.abs(quantity.value * price.value - amount.value);
  const fromQuantity = quantity.slack * Math.abs(price.value);
  if (error < 1 || (quantity.slack < 0.5 && error <= fromQuantity + 1)) return true;
  const cut = ROUND_AMOUNTS.find((step) => amount.value % step === 0) ?? 1;
  return (
    error <= Math.abs(amount.value) * WHOLE_NUMBER_SHARE &&
    error < Math.max(cut, fromQuantity, price.slack * Math.abs(quantity.value))
  );
}

/** Enough rows to tell columns apart, however long the paste is. */
const SAMPLE_SIZE = 40;

/** The figures of rows from all over a section, of those that have the most to show. */
export function sampleFigures(rows: readonly Cells[]): (Figure | null)[][] {
  const rich = (least: number): Cells[] =>
    rows.filter((cells) => cells.filter((cell) => /[\d０-９]$/.test(cell)).length >= least);
  const chosen = [3, 2].map(rich).find((found) => found.length > 0) ?? rows;
  const step = Math.ceil(chosen.length / SAMPLE_SIZE);
  return chosen.filter((_, at) => at % step === 0).map((cells) => cells.map(figureIn));
}

export type Sample = ReturnType<typeof sampleFigures>;

/** The one of these columns that is, in every row, the sum of the others. */
export function sumColumn(sample: Sample, columns: readonly number[]): number | undefined {
  return columns.find((whole) =>
    sample.every((figures) => {
      const all = columns.reduce((sum, column) => sum + (figures[column]?.value ?? 0), 0);
      const own = figures[whole]?.value ?? 0;
      return Math.abs(all - 2 * own) <= Math.abs(own) * WHOLE_NUMBER_SHARE;
    }),
  );
}

export interface Product {
  contractQty: number;
  unitPrice: number;
  amount: number;
}

/** A product may fail on a mistyped row that a worse one never reaches. */
const NEARLY_AS_MANY = 0.8;

/** Those of the candidates in which quantity × price gives the amount on most rows. */
export function borneOut(
  sample: Sample,
  candidates: readonly Product[],
  provesNothing: (quantity: Figure, price: Figure) => boolean = () => false,
): Product[] {
  const counts = candidates.map((product) => {
    let [tried, held] = [0, 0];
    for (const figures of sample) {
      const quantity = figures[product.contractQty];
      const price = figures[product.unitPrice];
      const amount = figures[product.amount];
      if (!quantity?.value || !price?.value || !amount || provesNothing(quantity, price)) continue;
      tried++;
      if (givesAmount(quantity, price, amount)) held++;
    }
    return held * 2 >= tried ? held : 0;
  });
  const most = counts.reduce((a, b) => Math.max(a, b), 1);
  return candidates.filter((_, index) => counts[index] >= most * NEARLY_AS_MANY);
}

type Factors = Partial<Pick<Product, 'contractQty' | 'unitPrice'>>;

/**
 * Of readings that are otherwise as good, the one whose quantity and price are the whole and not a
 * part. It is unsure if the figures do not tell.
 */
export function wholeReading<Reading extends Factors>(
  sample: Sample,
  readings: readonly Reading[],
): { reading: Reading; unsure: boolean } {
  const wholeOf = (factor: keyof Factors): number | undefined => {
    const columns = [...new Set(readings.map((reading) => reading[factor] ?? -1))];
    return columns.length === 1 ? columns[0] : sumColumn(sample, columns);
  };
  const [quantity, price] = [wholeOf('contractQty'), wholeOf('unitPrice')];
  const whole = readings.find(
    ({ contractQty = -1, unitPrice = -1 }) => contractQty === quantity && unitPrice === price,
  );
  return { reading: whole ?? readings[0], unsure: !whole };
}
