const STEPS_PER_PIXEL = 4;
const REMEMBERED_STEPS = 4096 * STEPS_PER_PIXEL;
const remembered = new Array<string>(REMEMBERED_STEPS).fill('');

/** Turning numbers into text is most of the cost of a scene, so each is done once. */
function coordinate(value: number): string {
  const step = Math.round(value * STEPS_PER_PIXEL);
  if (step < 0 || step >= REMEMBERED_STEPS) return ` ${step / STEPS_PER_PIXEL}`;
  return (remembered[step] ||= ` ${step / STEPS_PER_PIXEL}`);
}

export const position = (x: number, y: number): string => coordinate(x) + coordinate(y);

export const moveTo = (x: number, y: number): string => 'M' + position(x, y);

/** Numbers for a figure that is written once and then stamped in many places. */
export const numbers = (...values: number[]): string =>
  values.map((value) => Math.round(value * 100) / 100).join(' ');
