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

/** Where frames go when they are set on pages as words are set in lines. Pages count from 1. */
export function arrange(frames: readonly Viewport[], room: Viewport) {
  let [page, left, top, nextTop] = [1, 0, 0, 0];
  return frames.map(({ width, height }) => {
    if (left + width > room.width + SLACK) [left, top] = [0, nextTop];
    if (top + CAPTION_MM + height > room.height + SLACK)
      [page, left, top, nextTop] = [page + 1, 0, 0, 0];
    const place = { page, left, top: top + CAPTION_MM };
    left += width + GUTTER_MM;
    nextTop = Math.max(nextTop, place.top + height + GUTTER_MM);
    return place;
  });
}

/** Letters the details, and puts them on pages. */
export function fillPages(details: readonly PaperView[], room: Viewport): PaperPage[] {
  const pages: PaperView[][] = [];
  const frames = details.map(({ frame }) => frame);
  arrange(frames, room).forEach(({ page, left, top }, index) => {
    (pages[page - 1] ??= []).push({ ...moved(details[index], left, top), letter: letterAt(index) });
  });
  return pages.map(pageOf);
}
