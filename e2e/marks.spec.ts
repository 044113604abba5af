import { writeFileSync } from 'node:fs';
import { SHAPES, SYMBOLS, SUGGESTED_COLOURS, UNITS_BY_SHAPE } from '@repair-record/core';
import sharp from 'sharp';
import { paperWords, planSheet, printSheets } from '../server/src/print';
import { blankImage } from './support/api';
import { button, expect, test } from './support/app';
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

/** Gives whether a picture shows a colour within two of the drawing's pixels of a place. */
async function inkFinder(picture, { left, top, width, height }) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (colour, [placeX, placeY]) => {
    const [red, green, blue] = Buffer.from(colour.slice(1), 'hex');
    const [x, y] = [left + (placeX / WIDTH) * width, top + (placeY / HEIGHT) * height];
    const reach = (2 * width) / WIDTH;
    for (let row = Math.round(y - reach); row <= y + reach; row++) {
      for (let column = Math.round(x - reach); column <= x + reach; column++) {
        const at = 3 * (row * info.width + column);
        if (Math.hypot(data[at] - red, data[at + 1] - green, data[at + 2] - blue) < 40) return true;
      }
    }
    return false;
  };
}

const scaled = ({ left, top, width, height }, by) => ({
  left: left * by,
  top: top * by,
  width: width * by,
  height: height * by,
});

async function canvasInk(page, canvas) {
  const box = await canvas.sheetBox();
  return inkFinder(await page.screenshot(), scaled({ ...box, left: box.x, top: box.y }, 2));
}

async function paperInk(sheet, imagePath) {
  const plan = planSheet({
    ...sheet,
    propertyName: 'Block A',
    dateText: '1 May',
    words: paperWords('en'),
  });
  const [[{ image }]] = await printSheets([{ plan, imagePath }], () => {});
  const { placement } = plan.pages[0].views[0];
  const onPage = {
    ...placement,
    left: plan.room.left + placement.left,
    top: plan.room.top + placement.top,
  };
  return inkFinder(image, scaled(onPage, (await sharp(image).metadata()).width / plan.size.width));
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
  const placesOf = ({ shape }, n) =>
    FIGURES[shape].map(([x, y]) => [110 + (n % 5) * 185 + x, 120 + Math.floor(n / 5) * 220 + y]);
  const drawing = await api.addDrawing(await api.addProperty());
  const plots = await api.addPlots(
    drawing,
    types.map((type, n) => ({ type, at: placesOf(type, n) })),
  );

  const canvas = await openCanvas(page, server, drawing);
  await expect(canvas.total('<A&B> 14')).toHaveText('1');
  const onScreen = await canvasInk(page, canvas);

  const imagePath = testInfo.outputPath('drawing.png');
  writeFileSync(imagePath, await blankImage(WIDTH, HEIGHT));
  const onPaper = await paperInk({ drawing, types, plots }, imagePath);

  types.forEach((type, n) => {
    for (const place of placesOf(type, n)) {
      const found = [onScreen, onPaper].map((shows) => shows(type.colour, place));
      expect(found, `${type.shape} with ${type.symbol} at ${place}`).toEqual([true, true]);
    }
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

test('a plot in a crowd is a dot until it is selected or the view is zoomed in', async ({
  page,
  server,
  api,
}) => {
  const type = (await api.typesByName())['Cracked tile'];
  const drawing = await api.addDrawing(await api.addProperty());
  const crowd = Array.from({ length: 49 }, (_, n) => [
    440 + (n % 7) * 20,
    290 + Math.floor(n / 7) * 20,
  ]);
  await api.addPlots(
    drawing,
    crowd.map((place) => ({ type, at: [place], count: 12 })),
  );
  const canvas = await openCanvas(page, server, drawing);
  const drawn = (paint) => () =>
    page
      .getByTestId('marks')
      .locator(`path[${paint}="${type.colour}"]`)
      .evaluateAll((paths) => paths.flatMap((path) => path.getAttribute('d').match(/M/g)).length);
  const [dots, tags] = [drawn('stroke'), drawn('fill')];
  await expect.poll(dots).toBe(49);
  expect(await tags()).toBe(0);

  await canvas.tap([500, 350]);
  await expect.poll(tags).toBe(1);

  await button(page, 'Zoom in').tap();
  await button(page, 'Zoom in').tap();
  await expect.poll(tags).toBe(49);
});
