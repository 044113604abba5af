import { borneOut, sampleFigures, wholeReading, type Product, type Sample } from './arithmetic';
import {
  firstFigureColumn,
  holdsFigures,
  holdsWords,
  likeliestUnits,
  type ColumnGuess,
  type Columns,
  type FilledColumn,
} from './columns';
import type { Cells } from './table';
import { isCodeTitle, names, RANK, rankOf, titleOf, type Column } from './titles';

const FIGURES = ['contractQty', 'unitPrice', 'amount'] as const;
/** Bounds the search for each figure's column. */
const MAX_CANDIDATES = 16;

/** A title over an empty column belongs to the untitled one that follows, as merged cells leave it. */
export function alignHeader(header: Cells, filled: readonly FilledColumn[]): Cells {
  const aligned = [...header];
  filled.forEach(({ index }, order) => {
    if (header[index]) return;
    for (let from = index - 1; from > (filled[order - 1]?.index ?? -1); from--) {
      if (!header[from]) continue;
      [aligned[index], aligned[from]] = [header[from], ''];
      break;
    }
  });
  return Array.from(aligned, (cell = '') => cell);
}

function lowest<Option>(options: readonly Option[], cost: (option: Option) => number): Option[] {
  const least = options.reduce((low, option) => Math.min(low, cost(option)), Infinity);
  return options.filter((option) => cost(option) === least);
}

/** The header's columns, asked for by what their titles name. */
function titlesIn(header: Cells) {
  const titles = header.map(titleOf);
  const rank = (index: number, column: Column): number => rankOf(titles[index] ?? '', column);
  const titled = (column: Column): number[] =>
    [...titles.keys()]
      .filter((index) => names(titles[index], column))
      .sort((a, b) => rank(a, column) - rank(b, column));
  return { rank, titled, isCode: (index: number) => isCodeTitle(titles[index] ?? '') };
}

type Titles = ReturnType<typeof titlesIn>;

/** Quantity × price = amount chooses among the columns, and then the titles do. */
function provenFigures({ rank, titled }: Titles, spare: number[], sample: Sample) {
  const candidates = (column: Column): number[] => {
    const all = titled(column);
    const best = rank(all[0], column);
    if (best === RANK.contract) return [all[0]];
    // Where there is an amount for the whole row, that of a part proves nothing.
    if (column === 'amount' && best < RANK.part) {
      return all.filter((index) => rank(index, column) < RANK.part).slice(0, MAX_CANDIDATES);
    }
    return [...all, ...spare].slice(0, MAX_CANDIDATES);
  };
  const [quantities, prices, amounts] = FIGURES.map(candidates);
  const products = quantities.flatMap((contractQty) =>
    prices.flatMap((unitPrice) =>
      amounts.map((amount): Product => ({ contractQty, unitPrice, amount })),
    ),
  );
  const distinct = products.filter((product) => new Set(Object.values(product)).size === 3);
  // With a factor of 1, any column that repeats another would pass for an amount.
  const proven = [
    borneOut(sample, distinct, (quantity, price) => quantity.value === 1 || price.value === 1),
    borneOut(sample, distinct),
  ].find((found) => found.length > 0);
  const cost = (product: Product): number =>
    FIGURES.reduce((sum, column) => sum + rank(product[column], column), 0) +
    (product.unitPrice < product.contractQty ? 0.5 : 0);
  return proven && wholeReading(sample, lowest(proven, cost));
}

function titledFigures({ rank, titled }: Titles, spare: number[], sample: Sample) {
  const parts = titled('unitPrice').filter((index) => rank(index, 'unitPrice') !== RANK.whole);
  // A bare "Total" before the prices adds up quantities.
  const amount = titled('amount').find(
    (index) =>
      rank(index, 'amount') !== RANK.whole || parts.length === 0 || index > Math.min(...parts),
  );
  const best = (column: Column, taken: (number | undefined)[]): number[] =>
    lowest(
      titled(column).filter((index) => !taken.includes(index)),
      (index) => rank(index, column),
    ).slice(0, MAX_CANDIDATES);
  const quantities = best('contractQty', [amount]);
  const prices = best('unitPrice', [amount, ...quantities]);
  const unread = [...spare];
  const orUnread = (found: number[]) => (found.length > 0 ? found : [unread.shift()]);
  const [quantityOptions, priceOptions] = [quantities, prices].map(orUnread);
  const { reading, unsure } = wholeReading(
    sample,
    quantityOptions.flatMap((contractQty) =>
      priceOptions.map((unitPrice) => ({ contractQty, unitPrice, amount })),
    ),
  );
  return { reading, unsure: unsure || unread.length < spare.length };
}

/** Where a header puts each column of the rows below it. */
export function titledColumns(
  header: Cells,
  rows: readonly Cells[],
  filled: readonly FilledColumn[],
): ColumnGuess {
  const titles = titlesIn(header);
  const { titled, isCode } = titles;
  const worded = filled.filter((column) => holdsWords(column) && !isCode(column.index));
  const hasWords = (index: number): boolean => worded.some((column) => column.index === index);
  const known = new Set((['item', 'spec', 'unit', ...FIGURES] as const).flatMap(titled));
  const untitled = filled.filter(
    ({ index }) => !known.has(index) && !isCode(index) && index > (worded[0]?.index ?? -1),
  );
  const spare = untitled
    .filter(holdsFigures)
    .map(({ index }) => index)
    .slice(-MAX_CANDIDATES);

  const sample = sampleFigures(rows);
  const { reading, unsure } =
    provenFigures(titles, spare, sample) ?? titledFigures(titles, spare, sample);
  const columns: Columns = {
    ...reading,
    unit:
      titled('unit').find((index) => filled.some((column) => column.index === index)) ??
      likeliestUnits(untitled)?.index,
  };

  const end = firstFigureColumn(columns);
  const leading = worded.map(({ index }) => index).filter((index) => index < end);
  // In a bill of quantities "Item" numbers the row, and after the figures 摘要 is a remark.
  const nameTitles = titled('item').filter(
    (index) => index < end || leading.length === 0 || titles.rank(index, 'item') < RANK.lastResort,
  );
  const unknown = leading.filter((index) => !known.has(index));
  const item = nameTitles.find(hasWords) ?? nameTitles[0] ?? unknown[0] ?? leading[0];
  const isSpec = (index: number): boolean =>
    index !== item && (index < end || item > end || titles.rank(index, 'spec') === 0);
  const spec = titled('spec').find(isSpec) ?? leading.find((index) => index > item);
  return { columns: { ...columns, item, spec }, unsure: unsure || item === undefined };
}
