/** A mark's measures in output pixels. They do not change with the zoom. */
export interface MarkMetrics {
  /** The circle's diameter. The other symbols are sized to look as heavy. */
  readonly symbolSize: number;
  /** How far any symbol reaches from its centre. */
  readonly symbolRadius: number;
  readonly strokeWidth: number;
  readonly outlineWidth: number;
  readonly haloWidth: number;
  readonly hatchSpacing: number;
  readonly labelHeight: number;
  /** The distance between symbols along a long line. */
  readonly repeatEvery: number;
}

export const markMetrics = (symbolSize: number): MarkMetrics => ({
  symbolSize,
  symbolRadius: symbolSize * 0.7,
  strokeWidth: symbolSize * 0.19,
  outlineWidth: symbolSize * 0.135,
  haloWidth: symbolSize * 0.11,
  // Whole pixels, or a hatch would show seams.
  hatchSpacing: Math.round(symbolSize * 0.6),
  labelHeight: symbolSize * 0.64,
  repeatEvery: symbolSize * 12,
});

export const MARK_SIZES = {
  small: markMetrics(11),
  medium: markMetrics(14),
  large: markMetrics(19),
} as const;

export type MarkSize = keyof typeof MARK_SIZES;
