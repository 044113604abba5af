/** A mark's measures in output units. They do not change with the zoom. */
export interface MarkMetrics {
  /** The measure of all the rest: about a symbol's width, and the type size of a tag. */
  readonly symbolSize: number;
  /** How far any symbol reaches from its centre. */
  readonly symbolRadius: number;
  readonly dotRadius: number;
  readonly strokeWidth: number;
  readonly outlineWidth: number;
  readonly leaderWidth: number;
  readonly haloWidth: number;
  readonly hatchSpacing: number;
  /** The height of a digit. */
  readonly labelHeight: number;
  readonly tagHeight: number;
  /** The distance between symbols along a long line. */
  readonly repeatEvery: number;
}

export const markMetrics = (symbolSize: number): MarkMetrics => ({
  symbolSize,
  symbolRadius: symbolSize * 0.7,
  dotRadius: symbolSize * 0.22,
  strokeWidth: symbolSize * 0.17,
  outlineWidth: symbolSize * 0.12,
  leaderWidth: symbolSize * 0.06,
  haloWidth: symbolSize * 0.08,
  hatchSpacing: symbolSize * 0.5,
  labelHeight: symbolSize * 0.72,
  tagHeight: symbolSize * 1.3,
  repeatEvery: symbolSize * 12,
});

export const MARK_SIZES = {
  small: markMetrics(10.5),
  medium: markMetrics(12.5),
  large: markMetrics(17),
} as const;

export type MarkSize = keyof typeof MARK_SIZES;
