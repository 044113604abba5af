import { LONG_NAMES } from '../core/test/cases/longNames';
import { button, expect, field, sheet, test } from './support/app';
import { openCanvas } from './support/canvas';
import { addTypes, plotEach } from './support/manyTypes';
import { LANDSCAPE, PORTRAIT } from './support/tablet';

const tiles = (page) => page.getByRole('radiogroup', { name: 'Repair types' }).getByRole('radio');

/** Each tile's type, label and place, and whether its label is cut off. */
const readTiles = (page) =>
  tiles(page).evaluateAll((all) =>
    all.map((tile) => {
      const { x, y } = tile.getBoundingClientRect();
      const { textContent: label, scrollHeight, clientHeight } = tile.lastElementChild;
      const [name] = tile.getAttribute('aria-label').split(', ');
      return { name, label, x, y, cutOff: scrollHeight > clientHeight + 7 };
    }),
  );

test('of 14 types, those used on the property come first, and no tile moves while plotting', async ({
  page,
  server,
  api,
}) => {
  const added = await addTypes(api, ['Rust stain', 'Open joint', 'Anchor pin', 'Loose flashing']);
  const { Efflorescence, 'Wide crack': wide } = await api.typesByName();
  const property = await api.addProperty();
  const drawing = await api.addDrawing(property);
  await plotEach(api, await api.addDrawing(property, { name: 'North' }), [added[2], added[3]]);
  await plotEach(api, drawing, [Efflorescence]);
  await plotEach(api, await api.addDrawing(await api.addProperty('Annex')), [wide]);
  const canvas = await openCanvas(page, server, drawing);
  await expect(canvas.total('Efflorescence')).toHaveText('1');

  for (const size of [PORTRAIT, LANDSCAPE]) {
    await page.setViewportSize(size);
    await expect(tiles(page)).toHaveCount(14);
    await expect(tiles(page).last()).toBeInViewport({ ratio: 0.99 });
  }
  await canvas.sheetBox();
  const before = await readTiles(page);
  expect(before.slice(0, 4).map(({ label }) => label)).toEqual([
    'Loose flashing',
    'Efflorescence',
    'Anchor pin',
    'Fine crack',
  ]);
  await canvas.chooseType('Cracked tile');
  await canvas.tap([200, 300]);
  await expect(canvas.total('Cracked tile')).toHaveText('1 sheet');
  expect(await readTiles(page)).toEqual(before);

  await api.save('repairType', { id: wide.id, archived: true });
  await expect(tiles(page)).toHaveCount(13);
  expect(await readTiles(page)).toEqual(before.filter(({ name }) => name !== wide.name));
});

test('30 long names have labels that differ and keep their numbers whole', async ({
  page,
  server,
  api,
}) => {
  const drawing = await api.addDrawing(await api.addProperty());
  await plotEach(api, drawing, await addTypes(api, LONG_NAMES));
  const canvas = await openCanvas(page, server, drawing);
  await expect(page.getByRole('listitem')).toHaveCount(30);
  await expect(button(page, 'All types')).toBeVisible();
  for (const size of [LANDSCAPE, PORTRAIT]) {
    await page.setViewportSize(size);
    await canvas.sheetBox();
    const shown = await readTiles(page);
    expect(shown.length).toBeGreaterThanOrEqual(19);
    expect(new Set(shown.map(({ label }) => label)).size).toBe(shown.length);
    for (const { name, label, cutOff } of shown) {
      expect(label).toContain(name.match(/幅(.+)）/)[1]);
      expect(cutOff, label).toBe(false);
    }
  }
});

test('“All types” finds a type, and gives it a tile that no type in use had', async ({
  page,
  server,
  api,
}) => {
  const added = await addTypes(api, LONG_NAMES);
  const drawing = await api.addDrawing(await api.addProperty());
  await plotEach(api, drawing, added.slice(0, 5));
  await openCanvas(page, server, drawing);
  await expect(page.getByRole('listitem')).toHaveCount(5);
  await expect(button(page, 'All types')).toBeVisible();
  const before = await readTiles(page);
  const { name } = added.at(-1);

  await button(page, 'All types').tap();
  await expect(sheet(page).getByRole('heading')).toContainText(['Lines', 'Areas', 'Points']);
  await field(page, 'Search types').fill('たいる 可とう １．０mm以上');
  await expect(sheet(page).getByRole('menuitem')).toHaveCount(1);
  await page.getByRole('menuitem', { name }).tap();
  await expect(page.getByRole('radio', { name, checked: true })).toHaveAccessibleName(/key [A-Z]/);
  expect((await readTiles(page)).slice(0, -1)).toEqual(before.slice(0, -1));

  await button(page, 'All types').tap();
  await expect(sheet(page).getByText(`Chosen: ${name}`)).toBeInViewport();
  await expect(page.getByRole('menuitem', { name })).toHaveAttribute('aria-selected', 'true');
  await field(page, 'Search types').fill('granite');
  await expect(sheet(page)).toContainText('No type matches');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
