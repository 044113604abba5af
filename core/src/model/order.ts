import { SHAPES, type RepairType } from './entities';

interface Ordered {
  id: string;
  sortOrder: number;
}

export const bySortOrder = (a: Ordered, b: Ordered): number =>
  a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1);

/** The one order of types in the palette, legend, totals and export. */
export const byTypeOrder = (a: RepairType, b: RepairType): number =>
  SHAPES.indexOf(a.shape) - SHAPES.indexOf(b.shape) || bySortOrder(a, b);

export const nextSortOrder = (rows: readonly Pick<Ordered, 'sortOrder'>[]): number =>
  rows.reduce((last, row) => Math.max(last, row.sortOrder), 0) + 1;
