import { writeFileSync } from 'node:fs';
import { SHAPES, SYMBOLS, SUGGESTED_COLOURS, UNITS_BY_SHAPE } from '@repair-record/core';
import sharp from 'sharp';
import { renderPrintSheet } from '../server/src/print';
import { blankImage } from './support/api';
import { expect, test } from './support/app';
import { openCanvas } from './support/canvas';

// Sharp pixels, so that a thin stroke shows its own colour.
test.use({ deviceScaleFactor: 2 });

const [WIDTH, HEIGHT] = [1000, 700];

const FIGURES = {
  point: [[0, 0]],
  line: [
    [-50, 30],
    [-10, -20],
    [50, 10],
  ],
  area: [
    [-60, -50],
    [60, -50],
    [60, 0],
    [0, 0],
    [0, 60],
    [-60, 60],
  ],
};

/** The extent, in the drawing's pixels, of all that a picture shows in one colour. */
async function inkFinder(picture, { left, top, width, height }) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (colour, [centreX, centreY]) => {
    const [red, green, blue] = Buffer.from(colour.slice(1), 'hex');
    const [xs, ys] = [[], []];
    const [scaleX, scaleY] = [width / WIDTH, height / HEIGHT];
    for (let y = Math.round((centreY - 90) * scaleY); y < (centreY + 90) * scaleY; y++) {
      for (let x = Math.round((centreX - 90) * scaleX); x < (centreX + 90) * scaleX; x++) {
        const at = 3 * ((Math.round(top) + y) * info.width + Math.round(left) + x);
        if (Math.hypot(data[at] - red, data[at + 1] - green, data[at + 2] - blue) > 16) continue;
        xs.push(x / scaleX);
        ys.push(y / scaleY);
      }
    }
    const middle = (values) => (Math.min(...values) + Math.max(...values)) / 2;
    return { pixels: xs.length, x: middle(xs), y: middle(ys) };
  };
}

async function canvasInk(page, canvas) {
  const box = await canvas.sheetBox();
  const placement = {
    left: box.x * 2,
    top: box.y * 2,
    width: box.width * 2,
    height: box.height * 2,
  };
  return inkFinder(await page.screenshot(), placement);
}

test('the canvas and the print sheet put each of the 15 marks in the same place and colour', async ({
  page,
  server,
  api,
}, testInfo) => {
  const starters = await api.rows('repairType');
  await api.push(
    'repairType',
    starters.map(({ id }) => ({ id, archived: true })),
  );
  const looks = SHAPES.flatMap((shape) => SYMBOLS.map((symbol) => ({ shape, symbol })));
  const types = await api.push(
    'repairType',
    looks.map((look, n) => ({
      ...look,
      name: `<A&B> ${n}`,
      colour: SUGGESTED_COLOURS[n],
      unit: UNITS_BY_SHAPE[look.shape][0],
    })),
  );
  const centreOf = (n) => [110 + (n % 5) * 185, 120 + Math.floor(n / 5) * 220];
  const drawing = await api.addDrawing(await api.addProperty());
  const plots = await api.addPlots(
    drawing,
    types.map((type, n) => ({
      type,
      at: FIGURES[type.shape].map(([x, y]) => [centreOf(n)[0] + x, centreOf(n)[1] + y]),
    })),
  );

  const canvas = await openCanvas(page, server, drawing);
  await expect(canvas.total('<A&B> 14')).toHaveText('1');
  const onScreen = await canvasInk(page, canvas);

  const imagePath = testInfo.outputPath('drawing.png');
  writeFileSync(imagePath, await blankImage(WIDTH, HEIGHT));
  const title = { propertyName: 'Block A', dateText: '1 May', language: 'en' };
  const sheet = await renderPrintSheet({ ...title, drawing, imagePath, types, plots });
  const onPaper = await inkFinder(sheet.image, sheet.placement);

  types.forEach(({ shape, symbol, colour }, n) => {
    const [screen, paper] = [onScreen, onPaper].map((find) => find(colour, centreOf(n)));
    const [x, y] = centreOf(n);
    const mark = `${shape} with ${symbol}`;
    expect(Math.min(screen.pixels, paper.pixels), mark).toBeGreaterThan(100);
    expect(Math.hypot(screen.x - paper.x, screen.y - paper.y), mark).toBeLessThan(3);
    expect(Math.hypot(paper.x - x, paper.y - y), mark).toBeLessThan(7);
  });
});

test('a mark keeps its size and its spot on the wall through a zoom', async ({
  page,
  server,
  api,
}) => {
  const type = (await api.typesByName())['Cracked tile'];
  const drawing = await api.addDrawing(await api.addProperty());
  await api.addPlots(drawing, [{ type, at: [[500, 350]] }]);
  const canvas = await openCanvas(page, server, drawing);
  const symbol = page.getByTestId('marks').locator(`path[fill="${type.colour}"]`);
  const before = await symbol.boundingBox();

  await canvas.pinch([480, 340], 6);
  const [spot] = await canvas.locate([500, 350]);
  const after = await symbol.boundingBox();
  expect(after.x - before.x).toBeGreaterThan(40);
  expect(after.width).toBeCloseTo(before.width, 0);
  expect(
    Math.hypot(after.x + after.width / 2 - spot.x, after.y + after.height / 2 - spot.y),
  ).toBeLessThan(1);
});
