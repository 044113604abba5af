import type { Viewport } from '../marks/bounds';
import { moveTags } from '../marks/tags/tag';
import { CAPTION_MM, GUTTER_MM } from './frames';
import type { NumberedTag, PaperView } from './Tagger';

export interface PaperPage {
  readonly views: readonly PaperView[];
  /** Those of all its views. */
  readonly tags: readonly NumberedTag[];
}

/** Without I and O, which read as digits. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

const letterAt = (index: number): string =>
  (index < ALPHABET.length ? '' : letterAt(Math.floor(index / ALPHABET.length) - 1)) +
  ALPHABET[index % ALPHABET.length];

export const pageOf = (views: readonly PaperView[]): PaperPage => ({
  views,
  tags: views.flatMap(({ tags }) => tags),
});

function moved(view: PaperView, left: number, top: number): PaperView {
  const from = view.placement;
  const placement = { ...from, left: from.left + left, top: from.top + top };
  const tags = moveTags(view.tags, from, placement).map((tag, index) => ({
    ...tag,
    number: view.tags[index].number,
  }));
  return { ...view, frame: { ...view.frame, left, top }, placement, tags };
}

/** Shares that fill a page exactly can overshoot it in floating point. */
const SLACK = 1e-6;

/** Letters the details, and sets them on pages as words are set in lines. */
export function fillPages(details: readonly PaperView[], room: Viewport): PaperPage[] {
  const pages: PaperView[][] = [];
  let [left, top, nextTop] = [Infinity, Infinity, Infinity];
  details.forEach((detail, index) => {
    const height = CAPTION_MM + detail.frame.height;
    if (left + detail.frame.width > room.width + SLACK) [left, top] = [0, nextTop];
    if (top + height > room.height + SLACK) {
      pages.push([]);
      [left, top, nextTop] = [0, 0, 0];
    }
    pages[pages.length - 1].push({
      ...moved(detail, left, top + CAPTION_MM),
      letter: letterAt(index),
    });
    left += detail.frame.width + GUTTER_MM;
    nextTop = Math.max(nextTop, top + height + GUTTER_MM);
  });
  return pages.map(pageOf);
}
