import { normaliseText } from '../model/text';
import { readUnit } from '../quantities/units';

// What a cell's words say about its row or column, in English and Japanese estimates.

const OTHER_UNITS =
  /^(一?式|本|穴|孔|回|日|人工?|台|基|面|組|袋|缶|戸|[ヶケか]月|[掛架延]m2?|m3|kg|t|l|item|lot|sum|ls|sets?|holes?|days?|weeks?|hrs?)\.?$/;

export const isUnit = (cell: string): boolean =>
  readUnit(cell) !== null || OTHER_UNITS.test(normaliseText(cell));

export const isDitto = (cell: string): boolean =>
  /^(〃|同上|["“”]|′′|''|ditto|do\.)$/.test(normaliseText(cell));

/** "12", "1.2", "A", "(3)" or "EW-01": it numbers a row, and does not name it. */
export const isReference = (cell: string): boolean =>
  /^\(?([A-Za-zア-ン]|[IVX]{1,4}|[A-Z]{0,4}[-./]?\d[-./\d]*[A-Za-z]?)[.)]?$/.test(
    cell.normalize('NFKC'),
  );

export const isNote = (cell: string): boolean =>
  /^(※|\*(?!\*)|\(?注(記|意)?[\d):.]|(notes?|nb)\d?[:.])/.test(normaliseText(cell));

const withoutBrackets = (cell: string): string =>
  normaliseText(cell)
    .replace(/^[(【[<〔](.*)[)】\]>〕]$/, '$1')
    .replace(/\([^()]*\)|[-:.]/g, '');

/** The name of a sum of other rows. */
export const isTotal = (cell: string): boolean =>
  /^(sub|grand)?total$|^[中総累]?計$|[小合]計$/.test(withoutBrackets(cell));

/** The same, or of a tax on them, but only on a row with no rate: "Total removal" may be work. */
export const mayBeTotal = (cell: string): boolean =>
  /total|forward$|collection$|^(vat|gst|(sales|consumption)?tax)(?![a-z])|[小合]計|(?<![設時度])計$|消費税|^(直接|純)工事費$|^工事(原価|価格)$/.test(
    withoutBrackets(cell),
  );
