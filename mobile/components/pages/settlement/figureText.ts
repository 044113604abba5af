import type { TextInputProps } from 'react-native';

export const BLANK = '—';

/** Works on the decimal's own digits, which a number could not hold exactly. */
export function figureText(decimal: string | null): string {
  if (decimal === null) return BLANK;
  return decimal
    .replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', '−');
}

export const signedText = (decimal: string | null): string =>
  (Number(decimal) > 0 ? '+' : '') + figureText(decimal);

/** The decimal pad has no minus key on Android. */
export const FIGURE_KEYBOARD: TextInputProps['keyboardType'] = 'numeric';
