import { seededRandom } from '../../../bench/seedData';
import { starterTypes } from '../../src';
import survey from '../cases/survey.json';

export const TYPES = starterTypes('en').map((type) => ({ ...type, id: type.name, updatedAt: '' }));
const named = (name) => TYPES.find((type) => type.name === name);
export const [LINE, AREA, POINT] = ['Wide crack', 'Hollow render', 'Cracked tile'].map(named);

export const DRAWING = {
  id: 'd',
  widthPx: survey.widthPx,
  heightPx: survey.heightPx,
  metresPerPixel: survey.metresPerPixel,
};

/** The drawing at its own size, so that a place in its pixels is also one in the output. */
export const ACTUAL_SIZE = { left: 0, top: 0, width: DRAWING.widthPx, height: DRAWING.heightPx };

let nextId = 0;
export const plotOf = (type, at, more = {}) => ({
  id: `p${nextId++}`,
  drawingId: DRAWING.id,
  repairTypeId: type.id,
  points: at.map(([x, y]) => ({ x: x / DRAWING.widthPx, y: y / DRAWING.heightPx })),
  count: 1,
  ...more,
});

export const square = (x, y, size) => [
  [x, y],
  [x + size, y],
  [x + size, y + size],
  [x, y + size],
];

export const level = (x, y, length) => [
  [x, y],
  [x + length, y],
];

/** The survey, with each plot moved by up to a metre. Some are taped, and some entered twice. */
export function seededSurvey(seed) {
  const random = seededRandom(seed);
  return survey.plots.flatMap(({ type: name, at, count = 1 }) => {
    const type = named(name);
    const [dx, dy] = [random(), random()].map((share) => (share - 0.5) * 58);
    const tape = { line: { length: 1.25 }, area: { width: 0.4, height: 0.35 } }[type.shape];
    const more = { count, measured: (random() < 0.2 && tape) || null };
    const moved = at.map(([x, y]) => [x + dx, y + dy]);
    return Array.from({ length: random() < 0.03 ? 2 : 1 }, () => plotOf(type, moved, more));
  });
}
