import { lengthPx } from '@repair-record/core';
import { button, expect, field, sheet, test } from './support/app';
import { openCanvas } from './support/canvas';
import { LANDSCAPE, PORTRAIT } from './support/tablet';

/** A blank wall at 4×. `at` gives a place on screen from its middle. */
const wallTest = test.extend({
  wall: async ({ page, server, api }, use) => {
    const canvas = await openCanvas(page, server, await api.addDrawing(await api.addProperty()));
    for (let press = 0; press < 2; press++) await button(page, 'Zoom in').tap();
    const [middle] = await canvas.locate([500, 350]);
    const { width } = await canvas.sheetBox();
    const at = (x, y = 0) => ({ x: middle.x + x, y: middle.y + y });
    const metres = (points) => (points * 10) / width;
    /** Waits for the server to hold these plots, as `[type, vertices, count]` in any order. */
    async function expectPlots(...expected) {
      const names = new Map((await api.rows('repairType')).map(({ id, name }) => [id, name]));
      const saved = async () =>
        (await api.rows('plot'))
          .map(({ repairTypeId, points, count }) => [names.get(repairTypeId), points.length, count])
          .sort();
      await expect.poll(saved).toEqual(expected.sort());
      return api.rows('plot');
    }
    const expectLength = (type, points) =>
      expect(canvas.total(type)).toHaveText(`${metres(points).toFixed(2)} m`);
    await use({ ...canvas, at, width, expectPlots, expectLength });
  },
});

const trace = (page) => page.getByRole('switch', { name: 'Trace' }).tap();

async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

wallTest.describe('in landscape', () => {
  wallTest('a narrow strip keeps its fourth corner', async ({ wall }) => {
    const { at } = wall;
    await wall.chooseType('Hollow render');
    await wall.tap(at(0), at(200), at(200, 16), at(0, 16), at(2, 1));
    await wall.expectPlots(['Hollow render', 4, 1]);
  });

  wallTest(
    'a corner tapped twice is one, and a message swallows no tap',
    async ({ page, wall }) => {
      const { at } = wall;
      await wall.chooseType('Hollow render');
      await wall.tap(at(0), at(60), at(54), at(0, 60), at(60, 60));
      await expect(wall.mode).toContainText('Area edges cross');
      await wall.done();
      await button(page, 'Undo').tap();
      const message = () => centreOf(page.getByRole('alert'));
      const { y: top } = await page.getByTestId('viewer').boundingBox();
      await expect.poll(async () => (await message())[1]).toBeGreaterThan(top + 8);
      await page.touchscreen.tap(...(await message()));
      await expect(wall.mode).toContainText(/4 vertices|edges cross/);
      await button(page, 'Undo').tap();
      await expect(wall.mode).toContainText('3 vertices');
      await wall.done();
      await wall.expectPlots(['Hollow render', 3, 1]);
    },
  );

  wallTest('a rolling tap and a pan beside a new point leave it alone', async ({ wall }) => {
    const { at } = wall;
    await wall.chooseType('Cracked tile');
    await wall.tap(at(0));
    await wall.unsteadyTap(at(18), { roll: 8 });
    const before = await wall.sheetBox();
    await wall.drag([at(36), at(136)]);
    expect((await wall.sheetBox()).x - before.x).toBeCloseTo(100, 0);
    const plots = await wall.expectPlots(['Cracked tile', 1, 1], ['Cracked tile', 1, 1]);
    const offsets = plots.map(({ points }) => Math.round((points[0].x - 0.5) * wall.width));
    expect(offsets.map(Math.abs).sort()).toEqual([0, 18]);
  });

  wallTest('holding on a point selects it, and the bar offers another', async ({ page, wall }) => {
    await wall.chooseType('Cracked tile');
    await wall.tap(wall.at(0), wall.at(100));
    await wall.unsteadyTap(wall.at(0), { restMs: 600 });
    await expect(wall.mode).toContainText('Selected: Cracked tile');
    await expect(wall.total('Cracked tile')).toHaveText('2 sheets');
    await button(page, 'Plot here').tap();
    await expect(wall.total('Cracked tile')).toHaveText('3 sheets');
  });

  wallTest('traced stairs and a small ring keep their size', async ({ page, wall }) => {
    const { at } = wall;
    await wall.chooseType('Fine crack');
    await trace(page);
    const stairs = Array.from({ length: 17 }, (_, i) => at(((i + 1) >> 1) * 15, (i >> 1) * 15));
    await wall.drag(stairs, 3);
    await wall.chooseType('Wide crack');
    const angles = Array.from({ length: 25 }, (_, i) => (i * Math.PI) / 12);
    await wall.drag(
      angles.map((angle) => at(-100 + 15 * Math.cos(angle), 15 * Math.sin(angle))),
      1,
    );
    const plots = await wall.expectPlots(
      ['Fine crack', 17, 1],
      ['Wide crack', expect.any(Number), 1],
    );
    const lengths = plots.map(({ points }) => lengthPx(points, { widthPx: 1, heightPx: 0.7 }));
    const [ring, steps] = lengths.sort((a, b) => a - b).map((length) => length * wall.width);
    expect(Math.abs(ring / (30 * Math.PI) - 1)).toBeLessThan(0.03);
    expect(Math.abs(steps / 240 - 1)).toBeLessThan(0.03);
  });

  wallTest('a stroke joins no stray tap, and stretches no crack', async ({ page, wall }) => {
    const { at } = wall;
    await wall.chooseType('Fine crack');
    await wall.tap(at(-150, -100));
    await trace(page);
    await wall.drag([at(0), at(100)]);
    await button(page, 'Edit this plot').tap();
    await wall.drag([at(100), at(100, 80)]);
    await wall.expectPlots(['Fine crack', 2, 1], ['Fine crack', 2, 1]);
    await wall.expectLength('Fine crack', 180);
  });

  wallTest('a resting palm loses no pen stroke and places nothing', async ({ page, wall }) => {
    const { at } = wall;
    const stroke = (y) => [0, 30, 60, 100].map((x) => at(x, y));
    await wall.chooseType('Fine crack');
    await trace(page);
    await wall.touch('touchStart', [at(150, 150)]);
    await wall.pen(stroke(0));
    await wall.touch('touchEnd', []);
    await wall.pen(stroke(50), () => wall.touch('touchStart', [at(150, 150)]));
    await wall.touch('touchEnd', []);
    await wall.chooseType('Cracked tile');
    await wall.unsteadyTap(at(150, 150), { restMs: 700 });
    await wall.pen([at(-100)]);
    await wall.expectPlots(['Fine crack', 2, 1], ['Fine crack', 2, 1], ['Cracked tile', 1, 1]);
    await wall.expectLength('Fine crack', 200);
  });

  wallTest('undo goes to its plot, and the drawing reopens there', async ({ page, wall }) => {
    await wall.chooseType('Cracked tile');
    await wall.tap(wall.at(0));
    const before = await wall.sheetBox();
    await wall.drag([wall.at(300), wall.at(-300)]);
    await button(page, 'Undo').tap();
    await expect.poll(async () => (await wall.sheetBox()).x).toBeCloseTo(before.x, 0);
    await wall.drag([wall.at(0), wall.at(-120)]);
    await wall.sheetBox();
    await button(page, 'Back').tap();
    await page.getByTestId('drawing').tap();
    await expect.poll(async () => (await wall.sheetBox()).x).toBeCloseTo(before.x - 120, 0);
  });

  wallTest('the bar says when the chosen type is archived', async ({ page, api, wall }) => {
    await wall.chooseType('Cracked tile');
    const { id } = (await api.typesByName())['Cracked tile'];
    await api.save('repairType', { id, archived: true });
    await wall.tap(wall.at(0));
    await expect(wall.mode).toContainText('Cracked tile has been archived');
    await expect(button(page, 'Select')).toBeHidden();
  });
});

// The bar's buttons stand elsewhere when the tablet is turned.
for (const [way, viewport] of Object.entries({ LANDSCAPE, PORTRAIT })) {
  wallTest.describe(way.toLowerCase(), () => {
    wallTest.use({ viewport });

    wallTest('a crack branches off another, and an undone one stays so', async ({ page, wall }) => {
      const { at } = wall;
      await wall.chooseType('Fine crack');
      await wall.tap(at(-100), at(100));
      await wall.done();
      await wall.tap(at(-60), at(-60, 50));
      const done = await centreOf(button(page, 'Done'));
      await page.touchscreen.tap(...done);
      await page.touchscreen.tap(...done);
      await button(page, 'Edit this plot').tap();
      const [deleteAt] = await centreOf(button(page, 'Delete plot'));
      expect(done[0] - deleteAt).toBeGreaterThan(100);

      await wall.tap(at(0, 100), at(60, 100));
      await wall.done();
      await button(page, 'Undo').tap();
      await wall.tap(at(0, -100), at(40, -100));
      await wall.done();
      await wall.tap(at(0, 150), at(60, 150));
      await wall.done();
      await button(page, 'Undo').tap();
      await wall.chooseType('Wide crack');
      await wall.expectPlots(...Array(3).fill(['Fine crack', 2, 1]));
      await wall.expectLength('Fine crack', 200 + 50 + 40);
    });

    wallTest('a count goes to the point just placed, not its neighbour', async ({ page, wall }) => {
      await wall.chooseType('Rebar spall');
      await wall.tap(wall.at(0));
      await wall.chooseType('Cracked tile');
      await wall.tap(wall.at(8));
      await button(page, 'Increase count').tap();
      await button(page, 'Increase count').tap();
      await wall.expectPlots(['Rebar spall', 1, 1], ['Cracked tile', 1, 3]);
    });
  });
}

wallTest('a taped length is questioned, counted, undone and cleared', async ({ page, wall }) => {
  await wall.chooseType('Fine crack');
  await wall.tap([480, 350], [523, 350]);
  await wall.done();
  await button(page, 'Size: 0.43 m').tap();
  await expect(field(page, 'Length (m)')).toBeFocused();
  await page.keyboard.type('600\n');
  await expect(sheet(page)).toContainText('Is it really 600 m?');
  await button(sheet(page), 'Cancel').tap();
  await field(page, 'Length (m)').fill('０．５');
  await button(sheet(page), 'Save').tap();
  await expect(wall.mode).toContainText('0.50 m measured (drawn 0.43)');
  await expect(wall.total('Fine crack')).toHaveText('0.50 m');

  await button(page, 'Undo').tap();
  await expect(wall.total('Fine crack')).toHaveText('0.43 m');
  await button(page, 'Redo').tap();
  await button(page, 'Size: 0.50 m').tap();
  await button(sheet(page), 'Clear').tap();
  await expect(wall.total('Fine crack')).toHaveText('0.43 m');
});

test('a rectangle is taped offline with no scale, and moved whole', async ({
  page,
  server,
  api,
}) => {
  const drawing = await api.addDrawing(await api.addProperty(), { metresPerPixel: null });
  const canvas = await openCanvas(page, server, drawing);
  await canvas.chooseType('Hollow render');
  await page.route('**/api/**', (route) => route.abort());
  await canvas.tap([400, 300], [460, 340]);
  await button(page, 'Rectangle').tap();
  await button(page, 'Size').tap();
  await field(page, 'Width (m)').fill('0.6');
  await button(sheet(page), 'Save').tap();
  await expect(sheet(page).getByRole('alert')).toContainText('Enter a size above 0');
  await field(page, 'Height (m)').fill('0.3');
  await button(sheet(page), 'Save').tap();
  await expect(canvas.total('Hollow render')).toHaveText('0.18 m²');

  await button(page, 'Edit this plot').tap();
  await page.unroute('**/api/**');
  await canvas.drag([
    [430, 320],
    [630, 420],
  ]);
  const corner = (x, y) => ({ x: expect.closeTo(x / 1000), y: expect.closeTo(y / 700) });
  const points = [corner(600, 400), corner(660, 400), corner(660, 440), corner(600, 440)];
  await expect
    .poll(() => api.rows('plot'))
    .toMatchObject([{ measured: { width: 0.6, height: 0.3 }, points }]);
});

test('the bar and the size entry work at twice the size, and under a keyboard', async ({
  page,
  server,
  api,
}) => {
  const canvas = await openCanvas(page, server, await api.addDrawing(await api.addProperty()));
  await canvas.chooseType('Fine crack');
  await canvas.tap([300, 300], [400, 300]);
  const [width, height] = [LANDSCAPE.width / 2, LANDSCAPE.height / 2];
  await page.setViewportSize({ width, height });
  await expect(button(page, 'Done')).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, 'Fit the drawing')).toBeInViewport({ ratio: 0.99 });
  await canvas.done();
  await button(page, 'Size: 1.00 m').tap();
  await page.setViewportSize({ width, height: height - 350 / 2 });
  await expect(field(page, 'Length (m)')).toBeInViewport({ ratio: 0.99 });
  await field(page, 'Length (m)').fill('1.2');
  await button(sheet(page), 'Save').tap();
  await page.setViewportSize({ width, height });
  await button(page, 'Edit this plot').tap();
  await button(page, 'Delete plot').tap();
  await expect(canvas.mode).toContainText('1.20 m measured');
  await expect(button(page, 'Undo delete')).toBeInViewport({ ratio: 0.99 });
});
