import Big from 'big.js';
import * as v from 'valibot';
import { decimalField } from '../model/fields';

export type NumberProblem = 'not-a-number' | 'ambiguous-number';

/** A decimal string, null for a blank, or why the text cannot be trusted. */
export type NumberReading = { value: string | null; problem?: never } | { problem: NumberProblem };

const MAX_CHARACTERS = 60;
const PLAIN = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^[1-9]\d{0,2}((,\d{3})+|( \d{3})+)(\.\d+)?$/;

/** Reads a number as people type or paste it: `１，２００`, `¥1,200`, `▲3.5`. */
export function readNumber(text: string): NumberReading {
  const typed = text.normalize('NFKC').trim();
  if (typed === '') return { value: null };
  if (typed.length > MAX_CHARACTERS) return { problem: 'not-a-number' };
  const signed = typed
    // A dash closes a yen price; after any other number it could mean minus.
    .replace(/^(¥.*\d)\.?-$/, '$1')
    .replace(/^([-−▲△+]?)\s*[¥\\$£€]\s*/, '$1')
    .replace(/\s*円$/, '');
  const digits = signed.replace(/^[-−▲△+]\s*/, '');
  if (!PLAIN.test(digits) && !GROUPED.test(digits)) {
    return { problem: /^\d[\d.,]*\d$/.test(digits) ? 'ambiguous-number' : 'not-a-number' };
  }
  const size = new Big(digits.replace(/[, ]/g, '').replace(/\.$/, ''));
  const value = (/^[-−▲△]/.test(signed) && !size.eq(0) ? size.neg() : size).toFixed();
  return v.is(decimalField, value) ? { value } : { problem: 'not-a-number' };
}
