import RBush from 'rbush';
import { screenBounds, type Bounds, type Box } from '../marks/bounds';
import type { MarksInput, ScenePlot } from '../marks/figures';
import { markMetrics } from '../marks/metrics';
import { placeTags } from '../marks/tags/paperTags';
import type { Tag } from '../marks/tags/tag';
import type { Placement } from '../model/points';
import { inReadingOrder, type Spot } from './spots';

/** 7.1 points. */
export const PAPER_TYPE_MM = 2.5;
const METRICS = markMetrics(PAPER_TYPE_MM);
const READING_BAND_MM = 100;
const CROWD = 20;

export type NumberedTag = Tag & { readonly number: number };

/** A part of the drawing on paper. Lengths are millimetres from the corner of the page's room. */
export interface PaperView {
  /** Null for the whole drawing. */
  readonly letter: string | null;
  /** The 75 of 1:75. Null for the whole drawing, and where that has no scale. */
  readonly ratio: number | null;
  readonly frame: Box;
  readonly placement: Placement;
  /** Around the plots that it was cut for, in the drawing's pixels. */
  readonly covers: Bounds;
  /** In the order of their numbers. */
  readonly tags: readonly NumberedTag[];
  /** Plots that reach into the frame, but have their tags in another view. */
  readonly neighbours: readonly ScenePlot[];
}

export type Setting = Pick<PaperView, 'ratio' | 'frame' | 'placement' | 'covers'>;

class SpotIndex extends RBush<Spot> {
  toBBox({ left, top, right, bottom }: Spot) {
    return { minX: left, minY: top, maxX: right, maxY: bottom };
  }
  compareMinX(a: Spot, b: Spot) {
    return a.left - b.left;
  }
  compareMinY(a: Spot, b: Spot) {
    return a.top - b.top;
  }
}

/** Tags one drawing's plots view by view, and numbers them on from each view that is kept. */
export class Tagger {
  readonly spots: readonly Spot[];
  readonly views: PaperView[] = [];
  private readonly index = new SpotIndex();
  private tagCount = 0;

  constructor(private readonly marks: Omit<MarksInput, 'placement' | 'metrics'>) {
    const inPixels = {
      left: 0,
      top: 0,
      width: marks.drawing.widthPx,
      height: marks.drawing.heightPx,
    };
    // By id, so that the order in which plots were stored changes no number.
    this.spots = [...marks.plots]
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .map((plot) => ({ plot, ...screenBounds(plot.points, inPixels) }));
    this.index.load(this.spots);
  }

  /** The next view, were it to hold these plots. It lacks the tags that found no room. */
  attempt(spots: readonly Spot[], setting: Setting): PaperView {
    const { frame, placement } = setting;
    const mmPerPixel = placement.width / this.marks.drawing.widthPx;
    const own = inReadingOrder(spots, READING_BAND_MM / mmPerPixel).map(({ plot }) => plot);
    const numbers = new Map(own.map(({ id }, index) => [id, this.tagCount + index + 1]));
    const [minX, minY] = [-placement.left / mmPerPixel, -placement.top / mmPerPixel];
    const [maxX, maxY] = [minX + frame.width / mmPerPixel, minY + frame.height / mmPerPixel];
    const neighbours = this.index
      .search({ minX, minY, maxX, maxY })
      .flatMap(({ plot }) => (numbers.has(plot.id) ? [] : plot));
    const placed = placeTags({
      ...this.marks,
      // A lone tag must find room, even if that is over its neighbours.
      plots: own.length === 1 && neighbours.length > CROWD ? own : [...own, ...neighbours],
      placement,
      metrics: METRICS,
      bounds: { left: 0.5, top: 0.5, width: frame.width - 1, height: frame.height - 1 },
      numbers,
    });
    const tags = placed.tags
      .map((tag) => ({ ...tag, number: numbers.get(tag.plotId) ?? 0 }))
      .sort((a, b) => a.number - b.number);
    return { ...setting, letter: null, tags, neighbours };
  }

  keep(view: PaperView): void {
    this.views.push(view);
    this.tagCount += view.tags.length;
  }
}
