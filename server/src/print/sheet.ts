import { readFile } from 'node:fs/promises';
import { loadImage, type Image } from '@napi-rs/canvas';
import { wholePlacement, type PaperPage } from '@repair-record/core';
import { paintKeyFrames } from './detailFrames';
import { pageCountOf, type SheetPlan } from './layout';
import { COLUMN_WIDTH, paintLegend } from './legend';
import { Paper, type PrintedImage } from './Paper';
import { paintScaleBar } from './scaleBar';
import { POINT_MM, wrapText } from './text';
import { paintTitle } from './title';
import { metresPerMm, paintDetail, paintOverview } from './views';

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

/** Paints a drawing's pages in turn. Each is given as soon as it has begun to be encoded. */
export async function* printSheet(
  plan: SheetPlan,
  imagePath: string,
): AsyncGenerator<{ picture: Promise<PrintedImage> }> {
  const { words, pages, legendPages } = plan;
  const image = await loadImage(await readFile(imagePath));
  const paper = new Paper(plan.size);
  const count = pageCountOf(plan);
  let number = 0;
  function print(kind: string, paint: () => void) {
    paper.wipe();
    paintTitle(paper, plan.title, count > 1 ? `${kind}    ${++number} / ${count}` : '');
    paint();
    return { picture: paper.toJpeg() };
  }

  yield print(words.overview, () => paintOverviewPage(paper, plan, image));
  for (const page of pages.slice(1)) {
    const letters = new Set([page.views[0].letter, page.views.at(-1)?.letter]);
    const kind = `${words.detail} ${[...letters].join('–')}`;
    yield print(kind, () => paintDetailPage(paper, plan, page, image));
  }
  for (const columns of legendPages) {
    yield print(words.legend, () =>
      paper.from(plan.room, () => paintLegend(paper, columns, allTags(plan), words)),
    );
  }
}
