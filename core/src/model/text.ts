/** For comparing what people type: half-width, one case, no spaces. */
export const normaliseText = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
