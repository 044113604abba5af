import { dragCrop } from '@/components/pages/framing/dragCrop';

const WHOLE = [0, 0, 1, 1];
const BOX = [0.2, 0.2, 0.6, 0.6];

test.each([
  ['draws a box on the whole page, in any direction', WHOLE, [600, 300, 200, 100], BOX],
  ['draws a new box from outside, up to the edge', BOX, [800, 400, 1100, 600], [0.8, 0.8, 1, 1]],
  ['ignores a slip', BOX, [800, 400, 900, 410], BOX],
  ['takes an edge from beside it', BOX, [615, 200, 715, 260], [0.2, 0.2, 0.7, 0.6]],
  ['takes a corner of the whole page', WHOLE, [-10, 5, 90, 105], [0.1, 0.2, 1, 1]],
  ['never turns the box inside out', BOX, [200, 200, 900, 200], [0.576, 0.2, 0.6, 0.6]],
  ['moves the box within the page', BOX, [400, 200, 1000, 150], [0.6, 0.1, 1, 0.5]],
])('a drag %s', (_, crop, [x, y, toX, toY], expected) => {
  expect(dragCrop(crop, { x, y }, { x: toX, y: toY }, { width: 1000, height: 500 })).toEqual(
    expected.map((share) => expect.closeTo(share, 9)),
  );
});
