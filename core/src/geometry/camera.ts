import type { SheetPoint } from '../model/points';

/** What is looked at, free of the viewport's size, so turning the tablet keeps the spot. */
export interface Camera {
  /** 1 fits the whole drawing. */
  zoom: number;
  centre: SheetPoint;
}
