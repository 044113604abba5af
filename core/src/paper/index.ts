export { PAPER_TYPE_MM, type NumberedTag, type PaperView } from './Tagger';
export { CAPTION_MM, wholePlacement } from './frames';
export type { PaperPage } from './pages';
export { planDetails } from './planDetails';
