import { parse } from 'csv-parse/browser/esm/sync';
import { LIMITS } from '../model/limits';
import { ITEM_FIELDS } from './cells';
import { PasteRefusal } from './refusal';

/** A tie goes to the earlier one, since commas also stand inside numbers. */
const DELIMITERS = ['\t', ';', ',', '，'];
const DELIMITERS_PER_ROW = ITEM_FIELDS.length - 1;

// Far beyond what the most rows need, so that a wrong paste is refused before it is read.
const MAX_CHARACTERS = LIMITS.pasteRows * 1000;
const MAX_LINES = LIMITS.pasteRows * 10;
export const MAX_FILLED_COLUMNS = 100;

export type Cells = readonly string[];

export interface Table {
  /** Trimmed, and without the empty ones. */
  rows: readonly Cells[];
  delimiter: string;
}

export const isComma = (delimiter: string): boolean => delimiter.normalize('NFKC') === ',';

const occurrences = (text: string, part: string): number => text.split(part).length - 1;

function delimiterOf(lines: readonly string[]): string {
  const uses = DELIMITERS.map((delimiter) =>
    lines.reduce(
      (sum, line) => sum + Math.min(occurrences(line, delimiter), DELIMITERS_PER_ROW),
      0,
    ),
  );
  return DELIMITERS[uses.indexOf(Math.max(...uses))] ?? '\t';
}

/**
 * A cell that starts with `"` may be quoted, or a ditto mark, or text such as `"A" type`. Read as
 * quoted, the last two would swallow the rows below, so they are quoted properly here.
 */
function quoteStrayQuotes(text: string, delimiter: string): string {
  const ends = `${delimiter}\\n`;
  const opening = new RegExp(`(?<![^${ends}]) *"[^${ends}]*`, 'g');
  const quotedCell = new RegExp(` *("[^"]*(?:""[^"]*)*") *(?![^${ends}])`, 'y');
  const figureCell = new RegExp(`${delimiter} *[¥￥]?[\\d０-９]`);
  const holdsRows = (cell: string): boolean =>
    cell.includes('\n') &&
    figureCell.test(cell) &&
    occurrences(cell, delimiter) >= (delimiter === '\t' ? 1 : DELIMITERS_PER_ROW);

  let result = '';
  let done = 0;
  for (let found = opening.exec(text); found; found = opening.exec(text)) {
    quotedCell.lastIndex = found.index;
    const quoted = quotedCell.exec(text)?.[1];
    const isDitto = found[0].trim() === '"' && (quoted === '"\n"' || quoted?.includes(delimiter));
    const isQuoted = quoted !== undefined && !isDitto && !holdsRows(quoted);
    result += text.slice(done, found.index);
    result += isQuoted ? quoted : `"${found[0].replace(/"/g, '""')}"`;
    if (isQuoted) opening.lastIndex = quotedCell.lastIndex;
    done = opening.lastIndex;
  }
  return result + text.slice(done);
}

/** Splits pasted text into rows of cells. */
export function readTable(text: string): Table {
  if (text.length > MAX_CHARACTERS) throw new PasteRefusal('paste-too-large');
  const lines = text
    .replace(/[\uFEFF\u200B]/g, '')
    .split(/\r\n?|\n/)
    .filter((line) => /[^\s,;，]/.test(line));
  if (lines.length > MAX_LINES) throw new PasteRefusal('paste-too-many-rows');
  const delimiter = delimiterOf(lines);
  const records = parse(quoteStrayQuotes(lines.join('\n'), delimiter), {
    delimiter,
    record_delimiter: '\n',
    relax_quotes: true,
    relax_column_count: true,
  });
  const rows = records.map((cells) => cells.map((cell) => cell.trim()));
  if (rows.some((cells) => cells.filter(Boolean).length > MAX_FILLED_COLUMNS)) {
    throw new PasteRefusal('paste-too-large');
  }
  return { rows: rows.filter((cells) => cells.some(Boolean)), delimiter };
}
