import { readFile } from 'node:fs/promises';
import { loadImage, type Image } from '@napi-rs/canvas';
import { wholePlacement, type PaperPage } from '@repair-record/core';
import { paintKeyFrames } from './detailFrames';
import type { SheetPlan } from './layout';
import { COLUMN_WIDTH, paintLegend } from './legend';
import type { Paper } from './Paper';
import { paintScaleBar } from './scaleBar';
import { POINT_MM, wrapText } from './text';
import { paintTitle } from './title';
import { metresPerMm, numbersOf, paintDetail, paintOverview } from './views';

// All in millimetres.
const NOTE = { size: 7.1 * POINT_MM };
const NOTE_LINE = 3.4;
const NOTE_GAP = 1.2;
const KEY_PLAN = { width: COLUMN_WIDTH, height: 90 };

function notesOn(page: PaperPage, plan: SheetPlan): string[] {
  const { words, pages, legendPages, plots } = plan;
  if (plots.length === 0) return [words.noPlots];
  const isOverview = page === pages[0];
  return [
    ...(legendPages.length > 0 ? [words.legendGoesOn(pages.length + 1)] : []),
    ...(isOverview && pages.length > 1 ? [words.framesNote] : []),
    ...(isOverview && pages.length > 1 && page.tags.length > 0
      ? [words.largeNote(numbersOf(page))]
      : []),
    words.tagNote,
    ...(page.tags.some(({ label }) => label.taped) ? [words.tapedNote] : []),
    ...(!isOverview && page.views.some(({ neighbours }) => neighbours.length > 0)
      ? [words.neighboursNote]
      : []),
    words.roundingNote,
  ];
}

/** Gives where they end. */
function paintNotes(paper: Paper, notes: string[], top: number): number {
  let baseline = top + NOTE_GAP;
  for (const note of notes) {
    for (const line of wrapText(note, NOTE, COLUMN_WIDTH))
      paper.write(line, 0, (baseline += NOTE_LINE), NOTE);
    baseline += NOTE_GAP;
  }
  return baseline;
}

type PagePainter = (paper: Paper) => void;

const lettersOf = ({ views }: PaperPage): string =>
  [...new Set([views[0].letter, views[views.length - 1].letter])].join('–');

const allTags = ({ words, pages }: SheetPlan) => ({
  heading: words.allTags,
  tags: pages.flatMap(({ tags }) => tags),
});

function paintOverviewPage(paper: Paper, plan: SheetPlan, image: Image): void {
  const { room, side, words } = plan;
  paper.from(room, () => paintOverview(paper, plan, image));
  paper.from(side, () => {
    const legendEnd = paintLegend(paper, plan.legend, allTags(plan), words);
    paintNotes(paper, notesOn(plan.pages[0], plan), legendEnd);
    const bar = { right: side.width, baseline: side.height - 1, longestMm: 60 };
    paintScaleBar(paper, metresPerMm(plan, wholePlacement(plan.drawing, room)), bar, words);
  });
}

function paintDetailPage(paper: Paper, plan: SheetPlan, page: PaperPage, image: Image): void {
  const { room, side, words } = plan;
  paper.from(room, () => page.views.forEach((view) => paintDetail(paper, plan, view, image)));
  paper.from(side, () => {
    const sums = { heading: words.tagsOnPage, tags: page.tags };
    const legendEnd = paintLegend(paper, plan.legend, sums, words);
    const notesEnd = paintNotes(paper, notesOn(page, plan), legendEnd);
    const height = Math.min(KEY_PLAN.height, side.height - notesEnd);
    if (height < KEY_PLAN.height / 2) return;
    const small = wholePlacement(plan.drawing, { ...KEY_PLAN, height });
    paper.from({ left: 0, top: side.height - height }, () => {
      paper.picture(image, small);
      paper.outline(small, 0.15, '#888888');
      paintKeyFrames(paper, plan, page.views, small);
    });
  });
}

/** For each of a drawing's pages, what paints it on a paper of the plan's size. */
export async function pagePainters(plan: SheetPlan, imagePath: string): Promise<PagePainter[]> {
  const { words, pages, legendPages } = plan;
  const image = await loadImage(await readFile(imagePath));
  const contents: { kind: string; paint: PagePainter }[] = [
    { kind: words.overview, paint: (paper) => paintOverviewPage(paper, plan, image) },
    ...pages.slice(1).map((page) => ({
      kind: `${words.detail} ${lettersOf(page)}`,
      paint: (paper: Paper) => paintDetailPage(paper, plan, page, image),
    })),
    ...legendPages.map((columns) => ({
      kind: words.legend,
      paint: (paper: Paper) =>
        paper.from(plan.room, () => paintLegend(paper, columns, allTags(plan), words)),
    })),
  ];
  return contents.map(({ kind, paint }, index, { length }) => (paper) => {
    paper.wipe();
    paintTitle(paper, plan.title, length > 1 ? `${kind}    ${index + 1} / ${length}` : '');
    paint(paper);
  });
}
