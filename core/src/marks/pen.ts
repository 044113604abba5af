import {
  DARK_INK,
  haloColour,
  inkOf,
  isPale,
  LIGHT_INK,
  mix,
  type Ink,
  type MarkLook,
  type Stamp,
} from './inks';
import type { MarkMetrics } from './metrics';
import { numbers } from './pathText';
import { symbolPath } from './symbols';

/** How one look is drawn at one size. */
export interface Pen extends MarkLook {
  /** A plot's true geometry is drawn twice: the halo, with an area's tint, and then the ink. */
  readonly halo: Ink;
  readonly ink: Ink;
  readonly hatch: Ink;
  /** The symbol alone, as a long line repeats it. */
  readonly symbolStamps: readonly Stamp[];
  /** The legend's swatch in miniature, as a tag carries it. */
  readonly swatchStamps: readonly Stamp[];
  readonly swatchWidth: number;
}

/** In symbol sizes. */
const SYMBOL_SIZES = { point: 0.88, line: 0.82, area: 0.68 };
const SWATCH_WIDTHS = { point: 1.3, line: 1.9, area: 1.7 };

/**
 * Solid for a point and outlined otherwise. In black and white a pale colour on its dark halo would
 * read the other way round, so a pale point gets a dot, and a pale outline a pale core.
 */
function symbolInk({ shape, colour, symbol }: MarkLook, size: number): string {
  const solid = { symbol, size };
  const hole = { ...solid, margin: -size * 0.15, isHole: true };
  if (!isPale(colour)) return shape === 'point' ? symbolPath(solid) : symbolPath(solid, hole);
  return shape === 'point'
    ? symbolPath(solid, { symbol: 'circle', size: size * 0.3, isHole: true })
    : symbolPath(solid, hole, { symbol, size: size * 0.48 });
}

/** A rectangle about the pen's place. */
const rectangle = (width: number, height: number): string =>
  `m${numbers(-width / 2, -height / 2, width, 0, 0, height, -width, 0)}z`;

function newPen(look: MarkLook, metrics: MarkMetrics, owner: string): Pen {
  const { shape, colour, symbol } = look;
  const { symbolSize, haloWidth, outlineWidth, tagHeight, dotRadius } = metrics;
  const pale = isPale(colour);
  const halo = haloColour(colour);
  // A milky wash, so that a patch and its hatch also show on a dark photo.
  const tint = mix(LIGHT_INK, colour, pale ? 0.6 : 0.3);
  const strokeWidth = { point: 2 * dotRadius, line: metrics.strokeWidth, area: outlineWidth }[
    shape
  ];
  const haloStroke = { stroke: halo, strokeWidth: strokeWidth + 2 * haloWidth };
  const size = symbolSize * SYMBOL_SIZES[shape];
  const symbolStamps = (layer: 'symbol' | 'swatch'): Stamp[] => [
    {
      ink: inkOf(`${layer}Halo`, halo, { fill: halo }),
      d: symbolPath({ symbol, size, margin: haloWidth * (shape === 'point' ? 1.3 : 0.8) }),
    },
    { ink: inkOf(layer, owner, { fill: colour }), d: symbolInk(look, size) },
  ];

  const swatchWidth = symbolSize * SWATCH_WIDTHS[shape];
  const groundWidth = swatchWidth - symbolSize * 0.26;
  const edge = { stroke: pale ? halo : colour, strokeWidth: outlineWidth * 0.6 };
  const ground =
    shape === 'line'
      ? {
          ink: inkOf('swatchGround', owner, { fill: colour, ...(pale && edge) }),
          d: rectangle(groundWidth, strokeWidth),
        }
      : {
          ink: inkOf('swatchGround', owner, { fill: tint, ...edge }),
          d: rectangle(groundWidth, tagHeight - symbolSize * 0.18),
        };

  return {
    shape,
    colour,
    symbol,
    halo:
      shape === 'area'
        ? inkOf('areaGround', owner, { ...haloStroke, fill: `${tint}8C` })
        : inkOf(`${shape}Halo`, halo, haloStroke),
    ink: inkOf(shape, owner, { stroke: colour, strokeWidth }),
    hatch: inkOf('hatch', owner, {
      stroke: `${pale ? mix(colour, DARK_INK, 0.65) : colour}B3`,
      strokeWidth: symbolSize * (symbol === 'circle' ? 0.17 : 0.055),
    }),
    symbolStamps: symbolStamps('symbol'),
    swatchStamps: [...(shape === 'point' ? [] : [ground]), ...symbolStamps('swatch')],
    swatchWidth,
  };
}

const pens = new WeakMap<MarkMetrics, Map<string, Pen>>();

export function penFor(look: MarkLook, metrics: MarkMetrics): Pen {
  const known = pens.get(metrics) ?? new Map<string, Pen>();
  const key = `${look.shape}-${look.symbol}-${look.colour}`;
  const pen = known.get(key) ?? newPen(look, metrics, key);
  pens.set(metrics, known.set(key, pen));
  return pen;
}
