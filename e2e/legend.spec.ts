import { LONG_NAMES } from '../core/test/cases/longNames';
import { button, expect, test as base } from './support/app';
import { openCanvas } from './support/canvas';
import { addTypes, plotEach } from './support/manyTypes';
import { LANDSCAPE, PORTRAIT } from './support/tablet';

const legendOf = (page) => page.getByRole('region', { name: 'Legend' });
const rows = (page) => legendOf(page).getByRole('listitem');
const row = (page, name) => rows(page).filter({ hasText: name });
const toggle = (page, name) => page.getByRole('switch', { name }).tap();
const middleOf = async (control) => {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};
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
  await expect(button(page, 'Wide crack, line with triangle, 2.18 metres, 1 plot')).toBeVisible();

  await api.push(
    'repairType',
    ['Hollow render', 'Efflorescence'].map((name) => ({ id: types[name].id, archived: true })),
  );
  await expect(row(page, 'Hollow render')).toContainText('Archived');
  await expect(canvas.total('Hollow render')).toHaveText('2.00 m²');
  await expect(page.getByRole('radio', { name: /^Hollow render/ })).toBeHidden();

  await button(page, 'Legend options').tap();
  await page.getByRole('checkbox', { name: 'Show all types' }).tap();
  await button(page, 'Legend options').tap();
  await expect(rows(page)).toHaveCount(9);
  await page.reload();
  await expect(rows(page)).toHaveCount(9);
  await toggle(page, 'Legend');
  await expect(legendOf(page)).toBeHidden();
});

test('totals and legend are one list, whose quantities follow undo and sync', async ({
  page,
  canvas,
  api,
  types,
  drawing,
}) => {
  const quantity = row(page, 'Cracked tile').getByTestId('quantity');
  await expect(page.getByRole('listitem')).toHaveCount(3);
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

  const middle = await middleOf(page.getByTestId('viewer'));
  for (const [position, place] of [
    ['1 of 2', [100, 600]],
    ['2 of 2', [400, 100]],
    ['1 of 2', [100, 600]],
  ]) {
    await button(page, 'Next plot').tap();
    await expect(legendOf(page).getByRole('status')).toHaveText(position);
    const [{ x, y }] = await canvas.locate(place);
    expect(Math.hypot(x - middle.x, y - middle.y)).toBeLessThan(10);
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

test('“Only this type” hides the others, and shows them again', async ({ page, canvas, types }) => {
  const marks = page.getByTestId('marks');
  await button(page, /^Cracked tile, point/).tap();
  await toggle(page, 'Only this type');
  await expect(button(page, '2 types hidden')).toBeVisible();
  await expect(inkOf(marks, types['Wide crack'])).toHaveCount(0);
  await expect(inkOf(marks, types['Cracked tile']).first()).toBeAttached();
  await expect(canvas.total('Wide crack')).toHaveText('2.18 m');

  await button(page, 'Show Wide crack').tap();
  await expect(button(page, /^Cracked tile, point/)).toHaveAttribute('aria-expanded', 'true');
  await toggle(page, 'Only this type');
  await toggle(page, 'Only this type');
  await expect(button(page, 'Cracked tile in front')).toBeVisible();
});

for (const [orientation, size] of Object.entries({
  landscape: LANDSCAPE,
  portrait: PORTRAIT,
  'split screen': { width: 375, height: 820 },
})) {
  test(`a second tap on a legend control changes only the view, in ${orientation}`, async ({
    page,
    canvas,
  }) => {
    await canvas.chooseType('Rebar spall');
    await page.setViewportSize(size);
    const sheet = await canvas.sheetBox();
    const tapTwice = async (control, between = () => {}) => {
      const spot = await middleOf(control);
      await canvas.tap(spot);
      await between();
      await canvas.tap(spot);
      expect(await canvas.sheetBox()).toEqual(sheet);
    };
    await tapTwice(button(page, 'Hide Wide crack'), () =>
      expect(button(page, '1 type hidden')).toBeVisible(),
    );
    await expect(button(page, /^Show /)).toHaveCount(0);

    await button(page, 'Hide Wide crack').tap();
    await tapTwice(button(page, '1 type hidden'));
    await tapTwice(button(page, 'Legend options'), () =>
      expect(page.getByRole('radio', { name: 'Large' })).toBeVisible(),
    );
    await tapTwice(button(page, /^Wide crack, line/));
    await tapTwice(page.getByRole('switch', { name: 'Legend' }));
    await expect(rows(page)).toHaveCount(3);
    await expect(button(page, /^Show |hidden$|in front$/)).toHaveCount(0);
    await expect(button(page, 'Undo')).toBeDisabled();

    await canvas.tap([500, 350]);
    await expect(rows(page)).toHaveCount(4);
    expect(await canvas.sheetBox()).toEqual(sheet);
  });
}

test('a legend of ten types covers none of the drawing, and Fit shows all of it', async ({
  page,
  canvas,
  api,
  types,
  drawing,
}) => {
  await plotEach(api, drawing, Object.values(types));
  await toggle(page, 'Totals');
  await expect(rows(page)).toHaveCount(10);
  for (const size of [LANDSCAPE, PORTRAIT]) {
    await page.setViewportSize(size);
    await button(page, 'Fit the drawing').tap();
    const sheet = await canvas.sheetBox();
    const legend = await legendOf(page).boundingBox();
    const isClear = sheet.x + sheet.width <= legend.x || sheet.y + sheet.height <= legend.y;
    expect(isClear).toBe(true);
    await expect(page.getByTestId('sheet')).toBeInViewport({ ratio: 0.99 });
    await expect(rows(page).last()).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByTestId('scroll-bar')).toBeHidden();
  }
});

test('a type with no scale says so, beside any part of it that is taped', async ({
  page,
  server,
  api,
  types,
}) => {
  const drawing = await api.addDrawing(await api.addProperty(), { metresPerPixel: null });
  const at = [
    [100, 400],
    [318, 400],
  ];
  await api.addPlots(drawing, [
    { type: types['Fine crack'], at },
    { type: types['Wide crack'], at },
    { type: types['Wide crack'], at, measured: { length: 0.5 } },
    { type: types['Sealant renewal'], at, measured: { length: 2 } },
  ]);
  const canvas = await openCanvas(page, server, drawing);
  for (const [scope, warning] of [
    ['This drawing', 'taped only: scale not set'],
    ['Property', 'scale not set on 1 drawing'],
  ]) {
    await page.getByRole('radio', { name: scope }).tap();
    await expect(canvas.totalsRow('Wide crack')).toContainText(warning);
    await expect(page.getByRole('listitem').getByTestId('quantity')).toHaveText([
      'scale not set',
      '0.50 m',
      '2.00 m',
    ]);
    await expect(canvas.totalsRow('Sealant renewal')).not.toContainText('scale');
  }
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

test('a long list shows that it scrolls, and a selected plot’s row comes into view', async ({
  page,
  canvas,
  api,
  drawing,
}) => {
  const added = await addTypes(api, LONG_NAMES);
  const spots = await plotEach(api, drawing, added);
  await page.setViewportSize(PORTRAIT);
  await expect(rows(page)).toHaveCount(33);
  await expect(page.getByTestId('scroll-bar')).toBeVisible();
  const last = row(page, added.at(-1).name);
  await canvas.tap(spots.at(-1));
  await expect(last).toHaveAttribute('aria-selected', 'true');
  await expect(last).toBeInViewport({ ratio: 0.9 });
  await expect(last).toHaveAccessibleName(/, key [A-Z]/);
});

test('quantities can be left off the drawing, and stay in the legend', async ({ page, canvas }) => {
  const picture = async () => {
    await canvas.sheetBox();
    return page.getByTestId('marks').innerHTML();
  };
  const quantities = page.getByRole('checkbox', { name: 'Quantities on the drawing' });
  await expect(rows(page)).toHaveCount(3);
  await button(page, 'Legend options').tap();
  await expect(quantities).toBeChecked();
  const lettered = await picture();
  await quantities.tap();
  await expect.poll(async () => (await picture()).length).toBeLessThan(lettered.length);
  await button(page, 'Legend options').tap();
  await expect(canvas.total('Wide crack')).toHaveText('2.18 m');
});
