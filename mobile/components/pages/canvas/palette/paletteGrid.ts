import { fitsIn, type TextRoom } from '@repair-record/core';
import { SWATCH_SIZE } from '@/components/common/marks/Swatch';
import { sizes, textSizes } from '@/constants/theme';

export const TILE = { gap: 6, border: 2, padding: 3, lineHeight: 14 } as const;

const INSET = 2 * (TILE.border + TILE.padding);
const ROWS_AT_REST = { landscape: 2, portrait: 3 };
const MIN_COLUMNS_IN_ONE_ROW = 8;
const ALL_FOUND_AT_A_GLANCE = 10;

export interface PaletteNeeds {
  names: readonly string[];
  /** How many of them this property uses. */
  usedCount: number;
  width: number;
  /** It has one row even where that is higher. */
  maxHeight: number;
  landscape: boolean;
  fontScale: number;
}

export interface PaletteGrid {
  /** The label stands under the swatch, and not beside it. */
  stacked: boolean;
  tile: { width: number; height: number };
  height: number;
  label: TextRoom;
  /** How many types have a tile. */
  slots: number;
  hasAllTypes: boolean;
}

interface Form {
  stacked: boolean;
  /** The least room for a label. */
  ems: number;
  lines: number;
}

const ONE_ROW: Form = { stacked: true, ems: 7, lines: 2 };
const NARROW: Form = { stacked: true, ems: 6.3, lines: 2 };
const SHORT_NAMES: Form = { stacked: false, ems: 6.5, lines: 2 };
const LONG_NAMES: Form = { stacked: false, ems: 8, lines: 3 };

function gridOf({ stacked, ems, lines }: Form, needs: PaletteNeeds, maxRows?: number) {
  const { names, usedCount, width, maxHeight, landscape, fontScale } = needs;
  const em = textSizes.label * fontScale;
  const besideLabel = INSET + (stacked ? 0 : SWATCH_SIZE.width + TILE.padding);
  const textHeight = lines * TILE.lineHeight * fontScale;
  const tileHeight = Math.max(sizes.field, INSET + textHeight + (stacked ? SWATCH_SIZE.height : 0));
  const across = (room: number, size: number) =>
    Math.max(1, Math.floor((room + TILE.gap) / (size + TILE.gap)));
  const maxColumns = Math.max(2, across(width, besideLabel + ems * em));
  // The types in use, one spare tile and "All types" decide how many rows there are.
  const wantedRows = Math.max(
    ROWS_AT_REST[landscape ? 'landscape' : 'portrait'],
    Math.ceil(Math.max(usedCount + 2, ALL_FOUND_AT_A_GLANCE) / maxColumns),
  );
  const capacity = maxColumns * Math.min(wantedRows, maxRows ?? across(maxHeight, tileHeight));

  function arrange(hasAllTypes: boolean): PaletteGrid {
    const cells = Math.min(capacity, names.length + Number(hasAllTypes));
    const rows = Math.ceil(cells / maxColumns);
    const columns =
      rows > 1
        ? Math.ceil(cells / rows)
        : Math.max(cells, Math.min(maxColumns, MIN_COLUMNS_IN_ONE_ROW));
    const tileWidth = Math.floor((width + TILE.gap) / columns) - TILE.gap;
    return {
      stacked,
      tile: { width: tileWidth, height: tileHeight },
      height: rows * (tileHeight + TILE.gap) - TILE.gap,
      label: { ems: (tileWidth - besideLabel) / em, lines },
      slots: cells - Number(hasAllTypes),
      hasAllTypes,
    };
  }
  const plain = arrange(false);
  const wholeNames = names.every((name) => fitsIn(name, plain.label));
  const complete = wholeNames && names.length <= Math.min(capacity, ALL_FOUND_AT_A_GLANCE);
  return { grid: complete ? plain : arrange(true), wholeNames, complete };
}

/** The lowest grid of tiles that has every type in use one tap away, as far as the window allows. */
export function paletteGrid(needs: PaletteNeeds): PaletteGrid {
  const oneRow = gridOf(ONE_ROW, needs, 1);
  if (oneRow.complete) return oneRow.grid;
  const { grid, wholeNames } = gridOf(needs.width < sizes.formWidth ? NARROW : SHORT_NAMES, needs);
  return wholeNames ? grid : gridOf(LONG_NAMES, needs).grid;
}
