import sharp from 'sharp';
import { button, expect, field, sheet, test } from './support/app';
import { openCanvas } from './support/canvas';
import { PORTRAIT } from './support/tablet';

const canvasTest = test.extend({
  drawing: async ({ api }, use) => use(await api.addDrawing(await api.addProperty())),
  canvas: async ({ page, server, drawing }, use) => use(await openCanvas(page, server, drawing)),
});

async function zoomIn(page, presses) {
  for (let press = 0; press < presses; press++) await button(page, 'Zoom in').tap();
}

/** Red, green and blue along a row of the screen. */
async function colours(page, { x, y }, width = 1) {
  const shot = await page.screenshot({
    clip: { x: Math.floor(x), y: Math.floor(y), width, height: 1 },
  });
  const bytes = await sharp(shot).removeAlpha().raw().toBuffer();
  return Array.from({ length: width }, (_, i) => [...bytes.subarray(i * 3, i * 3 + 3)]);
}

canvasTest(
  'a plot placed at 4× after panning keeps its spot through zooming out, turning and reloading',
  async ({ page, canvas, api }) => {
    const spot = [610, 420];
    await zoomIn(page, 2);
    await canvas.drag([
      [560, 390],
      [490, 340],
    ]);
    await canvas.chooseType('Cracked tile');
    await canvas.tap(spot);
    const expectMarkOnSpot = () =>
      expect
        .poll(async () => colours(page, (await canvas.locate(spot))[0]))
        .toEqual([[0x77, 0x77, 0xff]]);

    await expectMarkOnSpot();
    await button(page, 'Fit the drawing').tap();
    await expectMarkOnSpot();
    await page.setViewportSize(PORTRAIT);
    await expectMarkOnSpot();
    await expect.poll(() => api.rows('plot')).toHaveLength(1);
    await page.reload();
    await expectMarkOnSpot();
    const [{ points }] = await api.rows('plot');
    expect([points[0].x * 1000, points[0].y * 700]).toEqual([
      expect.closeTo(610, 1),
      expect.closeTo(420, 1),
    ]);
  },
);

test('the drawing stays sharp and in register at 15×', async ({ page, server, api }) => {
  const hairline =
    '<svg width="4000" height="2800"><rect width="4000" height="2800" fill="#fff"/><path d="M2010 0h1v2800h-1z"/></svg>';
  const drawing = await api.addDrawing(await api.addProperty(), {
    image: await sharp(Buffer.from(hairline)).png().toBuffer(),
  });
  const canvas = await openCanvas(page, server, drawing);
  const fitted = await canvas.sheetBox();
  await zoomIn(page, 5);
  expect((await canvas.sheetBox()).width / fitted.width).toBeCloseTo(15);

  const [{ x, y }] = await canvas.locate([2010.5, 1400]);
  await expect
    .poll(async () => (await colours(page, { x: x - 4, y }, 9)).map(([red]) => red < 160))
    .toEqual([
      false,
      false,
      expect.anything(),
      expect.anything(),
      true,
      expect.anything(),
      expect.anything(),
      false,
      false,
    ]);
});

canvasTest(
  'a pinch, a pan or the wheel in the middle of a line adds no vertex',
  async ({ page, canvas }) => {
    await canvas.chooseType('Wide crack');
    await canvas.tap([400, 300], [500, 300]);
    const before = await canvas.sheetBox();
    await canvas.pinch([500, 400], 2);
    expect((await canvas.sheetBox()).width / before.width).toBeCloseTo(2, 1);
    await canvas.drag([
      [600, 450],
      [560, 420],
    ]);
    await canvas.gesture([await canvas.locate([450, 400], [550, 400])]);
    const [middle] = await canvas.locate([500, 350]);
    await page.mouse.move(middle.x, middle.y);
    await page.mouse.wheel(0, -100);
    await expect
      .poll(async () => (await canvas.sheetBox()).width / before.width)
      .toBeGreaterThan(2.2);
    await expect(canvas.mode).toContainText('2 vertices · 1.00 m so far');
    await canvas.tap([500, 400]);
    await canvas.done();
    await expect(canvas.total('Wide crack')).toHaveText('2.00 m');
  },
);

for (const [zoom, presses] of [
  [1, 0],
  [8, 3],
]) {
  canvasTest(`an area closes from the same distance at ${zoom}×`, async ({ page, canvas }) => {
    await zoomIn(page, presses);
    await canvas.chooseType('Hollow render');
    const [{ x, y }] = await canvas.locate([500, 350]);
    await canvas.tap({ x, y }, { x: x + 120, y }, { x: x + 120, y: y + 120 }, { x, y: y + 26 });
    await expect(canvas.mode).toContainText('4 vertices');
    await canvas.tap({ x: x - 11, y: y - 11 });
    await expect(canvas.totalsRow('Hollow render')).toContainText('1 plot');
  });
}

canvasTest(
  'a crossing area is refused and kept, also when a vertex is dragged across',
  async ({ page, canvas }) => {
    await canvas.chooseType('Hollow render');
    await canvas.tap([100, 200], [300, 200], [100, 400], [300, 400]);
    await canvas.done();
    await expect(page.getByRole('alert')).toHaveText('Area edges cross');
    await canvas.drag([
      [100, 400],
      [500, 400],
    ]);
    await canvas.done();
    await expect(canvas.total('Hollow render')).toHaveText('4.00 m²');

    await button(page, 'Select').tap();
    await canvas.tap([250, 250]);
    await canvas.drag([
      [100, 200],
      [600, 350],
    ]);
    await expect(canvas.total('Hollow render')).toHaveText('4.00 m²');
    await canvas.drag([
      [500, 400],
      [700, 400],
    ]);
    await expect(canvas.total('Hollow render')).toHaveText('6.00 m²');
  },
);

canvasTest(
  'tracing draws a line and closes an area, and two fingers draw nothing',
  async ({ page, canvas }) => {
    await canvas.chooseType('Fine crack');
    await page.getByRole('switch', { name: 'Trace' }).tap();
    await canvas.drag(
      Array.from({ length: 41 }, (_, i) => [100 + i * 10, 100 + (i % 2) * 5]),
      1,
    );
    expect(parseFloat(await canvas.total('Fine crack').innerText())).toBeCloseTo(4, 1);

    await canvas.chooseType('Peeling coating');
    await canvas.drag([
      [200, 300],
      [600, 300],
      [600, 500],
      [200, 500],
      [200, 304],
      [300, 296],
    ]);
    expect(parseFloat(await canvas.total('Peeling coating').innerText())).toBeCloseTo(8, 0);
    await canvas.pinch([700, 300], 1.5);
    await expect(canvas.totalsRow('Peeling coating')).toContainText('1 plot');
    await expect(button(page, 'Done')).toBeDisabled();
  },
);

canvasTest(
  'a plot is retyped, counted, noted and deleted, and each step is undone',
  async ({ page, canvas, api }) => {
    await canvas.chooseType('Rebar spall');
    await canvas.tap([300, 300]);
    await button(page, 'Count: 1').tap();
    await field(page, 'Count').fill('0');
    await button(sheet(page), 'Save').tap();
    await expect(page.getByRole('alert')).toHaveText(
      'The count must be a whole number from 1 to 9999.',
    );
    await field(page, 'Count').fill('１２');
    await button(sheet(page), 'Save').tap();
    await button(page, 'Edit this plot').tap();
    await button(page, 'Note').tap();
    await field(page, 'Note').fill('Behind the pipe');
    await button(sheet(page), 'Save').tap();
    await button(page, 'Change type').tap();
    await expect(page.getByRole('menuitem')).toHaveCount(4);
    await page.getByRole('menuitem', { name: 'Cracked tile' }).tap();
    await expect(canvas.mode).toContainText(/12 sheets.*Behind the pipe.*\d\d:\d\d · \S+@/);
    await button(page, 'Delete plot').tap();
    await expect(canvas.mode).toContainText(/Removed: Cracked tile.*12 sheets/);
    await expect(page.getByText('No repairs plotted yet.')).toBeVisible();

    await button(page, 'Undo delete').tap();
    await expect(canvas.total('Cracked tile')).toHaveText('12 sheets');
    for (let step = 0; step < 3; step++) await button(page, 'Undo').tap();
    await expect(canvas.total('Rebar spall')).toHaveText('1');
    await button(page, 'Redo').tap();
    await expect.poll(() => api.rows('plot')).toMatchObject([{ count: 12, note: '' }]);
  },
);

canvasTest(
  'an unfinished line outlasts a reload, a cancel and an attempt to leave',
  async ({ page, canvas, api }) => {
    await canvas.chooseType('Wide crack');
    await canvas.tap([100, 100], [400, 100], [400, 500]);
    await button(page, 'Cancel').tap();
    await button(page, 'Undo').tap();
    await expect(canvas.mode).toContainText('3 vertices');
    await button(page, 'Undo').tap();
    await canvas.sheetBox();
    await page.reload();
    await expect(canvas.mode).toContainText('2 vertices · 3.00 m so far');

    await button(page, 'Back').tap();
    await page.getByRole('menuitem', { name: 'Finish it and leave' }).tap();
    await expect(page.getByTestId('drawing')).toContainText('1 plot');
    await expect.poll(() => api.rows('plot')).toHaveLength(1);
  },
);

canvasTest(
  'all ten types and every control are in view and thumb-sized, either way up',
  async ({ page, canvas }) => {
    await canvas.chooseType('Cracked tile');
    await canvas.tap([300, 300]);
    for (const viewport of [page.viewportSize(), PORTRAIT]) {
      await page.setViewportSize(viewport);
      await canvas.sheetBox();
      const controls = page
        .getByRole('button')
        .or(page.getByRole('radio'))
        .or(page.getByRole('switch'));
      await expect(
        page.getByRole('radiogroup', { name: 'Repair types' }).getByRole('radio'),
      ).toHaveCount(10);
      for (const control of await controls.all()) {
        if (!(await control.isVisible())) continue;
        await expect(control).toBeInViewport({ ratio: 0.99 });
      }
      const sides = await controls.evaluateAll((all) =>
        all.map((control) => Math.min(control.offsetWidth, control.offsetHeight)),
      );
      expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
    }
  },
);
