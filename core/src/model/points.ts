/** `space` never exists at run time; it stops one space's points being used in another. */
export interface Point<Space extends string = string> {
  readonly x: number;
  readonly y: number;
  readonly space?: Space;
}

/** 0–1 across the drawing. Plots are stored in this space. */
export type SheetPoint = Point<'sheet'>;
/** Points on the screen, or pixels on a print sheet. */
export type ScreenPoint = Point<'screen'>;

export interface ImageSize {
  readonly widthPx: number;
  readonly heightPx: number;
}

/** Where the whole drawing lies in screen space. It may reach far outside the viewport. */
export interface Placement {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export const toScreen = ({ x, y }: SheetPoint, placement: Placement): ScreenPoint => ({
  x: placement.left + x * placement.width,
  y: placement.top + y * placement.height,
});

export const toSheet = ({ x, y }: ScreenPoint, placement: Placement): SheetPoint => ({
  x: (x - placement.left) / placement.width,
  y: (y - placement.top) / placement.height,
});
