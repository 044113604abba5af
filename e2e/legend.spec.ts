import { suggestLook, SHAPES, UNITS_BY_SHAPE } from '@repair-record/core';
import { button, expect, test as base } from './support/app';
import { openCanvas } from './support/canvas';
import { PORTRAIT } from './support/tablet';

const legendOf = (page) => page.getByRole('region', { name: 'Legend' });
const rows = (page) => legendOf(page).getByRole('listitem');
const row = (page, name) => rows(page).filter({ hasText: name });
const toggle = (page, name) => page.getByRole('switch', { name }).tap();
const inkOf = (scope, { colour }) =>
  scope.locator(`path[fill="${colour}"], path[stroke="${colour}"]`);

const test = base.extend({
  types: async ({ api }, use) => use(await api.typesByName()),
  drawing: async ({ api, types }, use) => {
    const drawing = await api.addDrawing(await api.addProperty());
    await api.addPlots(drawing, [
      { type: types['Cracked tile'], at: [[400, 100]], count: 3 },
      { type: types['Cracked tile'], at: [[100, 600]] },
      {
        type: types['Hollow render'],
        at: [
          [100, 200],
          [300, 200],
          [300, 300],
          [100, 300],
        ],
      },
      {
        type: types['Wide crack'],
        at: [
          [100, 400],
          [318, 400],
        ],
      },
    ]);
    await use(drawing);
  },
  canvas: async ({ page, server, drawing }, use) => {
    const canvas = await openCanvas(page, server, drawing);
    await toggle(page, 'Legend');
    await use(canvas);
  },
});

test('the legend lists this drawing’s types in order, or all, and is remembered', async ({
  page,
  canvas,
  api,
  types,
}) => {
  await expect(rows(page)).toContainText(['Wide crack', 'Hollow render', 'Cracked tile']);
  await expect(button(page, 'Wide crack, line with triangle, 2.18 metres')).toBeVisible();

  await api.push(
    'repairType',
    ['Hollow render', 'Efflorescence'].map((name) => ({ id: types[name].id, archived: true })),
  );
  await expect(row(page, 'Hollow render')).toContainText('Archived');
  await expect(canvas.total('Hollow render')).toHaveText('2.00 m²');
  await expect(page.getByRole('radio', { name: /^Hollow render/ })).toBeHidden();

  await button(page, 'Legend options').tap();
  await page.getByRole('checkbox', { name: 'Show all types' }).tap();
  await expect(rows(page)).toHaveCount(9);
  await page.reload();
  await expect(rows(page)).toHaveCount(9);
  await toggle(page, 'Legend');
  await expect(legendOf(page)).toBeHidden();
});

test('without the totals panel, rows carry quantities that follow undo and sync', async ({
  page,
  canvas,
  api,
  types,
  drawing,
}) => {
  const quantity = row(page, 'Cracked tile').getByTestId('quantity');
  await expect(rows(page)).toHaveCount(3);
  await expect(quantity).toBeHidden();
  await toggle(page, 'Totals');
  await expect(quantity).toHaveText('4 sheets');
  await canvas.chooseType('Cracked tile');
  await canvas.tap([500, 100]);
  await expect(quantity).toHaveText('5 sheets');
  await button(page, 'Undo').tap();
  await expect(quantity).toHaveText('4 sheets');

  await api.addPlots(drawing, [{ type: types['Cracked tile'], at: [[50, 50]], count: 6 }]);
  await api.save('repairType', { id: types['Cracked tile'].id, colour: '#FF6600' });
  await expect(quantity).toHaveText('10 sheets');
  await expect(inkOf(page.getByTestId('marks'), { colour: '#FF6600' }).first()).toBeAttached();
});

test('a row brings its type forward, and the canvas steps through its plots', async ({
  page,
  canvas,
  types,
}) => {
  const faded = page.getByTestId('marks').locator('g[opacity]');
  await button(page, /^Cracked tile, point/).tap();
  await expect(inkOf(faded, types['Wide crack']).first()).toBeAttached();
  await expect(inkOf(faded, types['Cracked tile'])).toHaveCount(0);

  const viewer = await page.getByTestId('viewer').boundingBox();
  for (const [position, place] of [
    ['1 of 2', [100, 600]],
    ['2 of 2', [400, 100]],
    ['1 of 2', [100, 600]],
  ]) {
    await button(page, 'Next plot').tap();
    await expect(legendOf(page).getByRole('status')).toHaveText(position);
    const [{ x, y }] = await canvas.locate(place);
    const legend = await legendOf(page).boundingBox();
    expect(
      Math.hypot(x - (viewer.x + legend.x) / 2, y - viewer.y - viewer.height / 2),
    ).toBeLessThan(10);
  }
  await button(page, 'Cracked tile in front').tap();
  await expect(inkOf(faded, types['Wide crack'])).toHaveCount(0);
});

test('a hidden type keeps its row and total, cannot be hit, and returns when chosen', async ({
  page,
  canvas,
  types,
}) => {
  const marks = page.getByTestId('marks');
  await button(page, 'Hide Wide crack').tap();
  await button(page, 'Hide Cracked tile').tap();
  await expect(inkOf(marks, types['Wide crack'])).toHaveCount(0);
  await expect(rows(page)).toHaveCount(3);
  await expect(canvas.total('Wide crack')).toHaveText('2.18 m');
  await canvas.tap([200, 400]);
  await expect(canvas.mode).toContainText('Tap a plot to edit it');

  await expect(button(page, '2 types hidden')).toBeVisible();
  await canvas.chooseType('Cracked tile');
  await expect(inkOf(marks, types['Cracked tile']).first()).toBeAttached();
  await button(page, '1 type hidden').tap();
  await expect(inkOf(marks, types['Wide crack']).first()).toBeAttached();
});

test('the legend moves to each corner, and a touch on it never plots', async ({ page, canvas }) => {
  await canvas.chooseType('Rebar spall');
  const viewer = await page.getByTestId('viewer').boundingBox();
  const corner = async () => {
    const { x, y, width, height } = await legendOf(page).boundingBox();
    const isTop = y + height / 2 < viewer.y + viewer.height / 2;
    const isLeft = x + width / 2 < viewer.x + viewer.width / 2;
    return `${isTop ? 'top' : 'bottom'} ${isLeft ? 'left' : 'right'}`;
  };
  for (const next of ['bottom left', 'top left', 'top right', 'bottom right']) {
    await button(page, 'Move the legend to the next corner').tap();
    await expect.poll(corner).toBe(next);
    const { x, y } = await legendOf(page).boundingBox();
    await canvas.tap({ x: x + 90, y: y + 24 });
  }
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('marks keep their size at any zoom, and follow the size setting', async ({
  page,
  canvas,
  api,
  types,
  drawing,
}) => {
  await api.addPlots(drawing, [{ type: types['Rebar spall'], at: [[500, 350]] }]);
  const width = async () =>
    (await inkOf(page.getByTestId('marks'), types['Rebar spall']).first().boundingBox()).width;
  const medium = await width();
  await canvas.pinch([500, 350], 4);
  await canvas.sheetBox();
  expect(await width()).toBeCloseTo(medium, 0);
  await button(page, 'Legend options').tap();
  await page.getByRole('radio', { name: 'Large' }).tap();
  await expect.poll(width).toBeGreaterThan(medium * 1.2);
});

test('forty long-named types stay within reach in portrait, and a selected plot’s row comes into view', async ({
  page,
  canvas,
  api,
  types,
  drawing,
}) => {
  const all = Object.values(types);
  for (let n = 11; n <= 40; n++) {
    const shape = SHAPES[n % 3];
    const name =
      `${n} ${n % 2 ? '外壁タイル下地エポキシ樹脂注入' : 'Epoxy injection behind tiles '}`
        .repeat(5)
        .slice(0, 59) + 'x';
    all.push(
      await api.save('repairType', {
        name,
        shape,
        unit: UNITS_BY_SHAPE[shape][0],
        ...suggestLook(shape, all),
      }),
    );
  }
  const corners = { point: 1, line: 2, area: 3 };
  const spotOf = (index) => [440 + (index % 8) * 60, 40 + Math.floor(index / 8) * 60];
  await api.addPlots(
    drawing,
    all.map((type, index) => {
      const [x, y] = spotOf(index);
      return {
        type,
        at: [
          [x, y],
          [x + 30, y],
          [x, y + 30],
        ].slice(0, corners[type.shape]),
      };
    }),
  );
  await page.setViewportSize(PORTRAIT);
  await expect(rows(page)).toHaveCount(40);
  await button(page, 'Move the legend to the next corner').tap();
  const last = all.findLast(({ shape }) => shape === 'point');
  await canvas.tap(spotOf(all.indexOf(last)));
  await expect(row(page, last.name)).toHaveAttribute('aria-selected', 'true');
  await expect(row(page, last.name)).toBeInViewport({ ratio: 0.9 });
  await expect(row(page, last.name).getByRole('button').first()).toHaveAccessibleName(
    /, key [A-Z]/,
  );

  await button(page, 'All types').tap();
  await page.getByRole('menuitem', { name: last.name }).tap();
  await expect(page.getByRole('radio', { name: last.name, checked: true })).toBeInViewport({
    ratio: 0.9,
  });
});
