export { renderPrintSheet, renderSwatch, type PrintedImage, type PrintSheetInput } from './sheet';
export { PRINT_FONT_PATH } from './typeset';
export { paperWords, type PaperWords } from './words';
