import { readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { blankImage } from './support/api';
import { button, expect, sheet, signIn, test } from './support/app';
import { openCanvas } from './support/canvas';
import { picturesOf, readPixels, readTable, readWorkbook } from './support/workbook';

test.use({ timezoneId: 'Asia/Tokyo' });

async function download(page, action) {
  const [file] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    action.tap(),
  ]);
  expect(file.suggestedFilename()).toBe('Test Block A.xlsx');
  return readWorkbook(readFileSync(await file.path()));
}

const generate = (page) => button(page, 'Generate spreadsheet');
const tabsOf = (workbook) => workbook.worksheets.map(({ name }) => name);
const rgbOf = (hex) => [...Buffer.from(hex.slice(1), 'hex')];

/** Finds a yellow drawing on its sheet, and returns the colours around a place in its pixels. */
async function coloursAround(picture, drawing) {
  const { width, height, at } = await readPixels(picture);
  const isYellow = ([red, green, blue]) => red > 240 && green > 240 && blue < 160;
  const span = (length, pixel) => {
    const yellow = Array.from({ length }, (_, n) => isYellow(pixel(n)));
    return [yellow.indexOf(true), yellow.lastIndexOf(true) + 1];
  };
  const [left, right] = span(width, (x) => at(x, height / 2));
  const [top, bottom] = span(height, (y) => at(left + 10, y));
  const scale = (right - left) / drawing.widthPx;
  expect((bottom - top) / scale / drawing.heightPx).toBeCloseTo(1, 2);
  const near = [-3, -2, -1, 0, 1, 2, 3];
  return ([x, y]) =>
    near.flatMap((dx) => near.map((dy) => at(left + x * scale + dx, top + y * scale + dy)));
}

/** One plot of each type, with a place that its ink must cover. */
const plotsOfEach = (types, stretch) =>
  types.map((type, n) => {
    const [x, y] = [60 + (n % 5) * 180, 100 + Math.floor(n / 5) * 400];
    const reach = 101.37 * stretch + n;
    const corners = [
      [x, y],
      [x + reach, y],
      [x + reach, y + 77.7],
      [x, y + 60],
    ];
    const at = corners.slice(0, { point: 1, line: 3, area: 4 }[type.shape]);
    return { type, at, count: type.shape === 'point' ? n + 1 : 1 };
  });

test('acceptance 11: the file has a marked sheet per drawing, and the figures on screen', async ({
  page,
  server,
  api,
}) => {
  const types = await api.typesByName();
  const property = await api.addProperty();
  const image = await blankImage(1000, 700, '#ffff00');
  const drawings = [];
  for (const [name, metresPerPixel] of [
    ['South', 0.0346],
    ['North', 0.01],
    ['West', null],
  ]) {
    const drawing = await api.addDrawing(property, {
      name,
      metresPerPixel,
      image,
      sortOrder: drawings.length,
    });
    const plots = plotsOfEach(
      Object.values(types).slice(0, name === 'West' ? 2 : 10),
      1 + drawings.length / 7,
    );
    await api.addPlots(drawing, plots);
    drawings.push({ ...drawing, plots });
  }
  await api.push(
    'settlementItem',
    [
      ['Fine crack', 'm', '12.5', '850'],
      ['Hollow render', '㎡', '3', '9800.5'],
      ['Cracked tile', '枚', '10', '1000'],
      ['Scaffold', 'lot', '1', '250000'],
    ].map(([item, unit, contractQty, unitPrice], sortOrder) => ({
      propertyId: property.id,
      item,
      unit,
      contractQty,
      unitPrice,
      sortOrder,
      repairTypeId: types[item]?.id ?? null,
    })),
  );

  await signIn(page, server, { path: `/properties/${property.id}` });
  await button(page, 'Export').tap();
  const workbook = await download(page, generate(page));
  expect(tabsOf(workbook)).toEqual(['South', 'North', 'West', 'Totals', 'Settlement', 'Plot list']);

  for (const drawing of drawings) {
    const [{ buffer }] = picturesOf(workbook.getWorksheet(drawing.name));
    const around = await coloursAround(buffer, drawing);
    for (const { type, at } of drawing.plots) {
      const gapTo = ({ colour }) =>
        Math.min(
          ...around(at[0]).map((ink) =>
            Math.hypot(...rgbOf(colour).map((level, n) => level - ink[n])),
          ),
        );
      // A JPEG blends a thin outline with the yellow ground, but never into another type's colour.
      const [nearest] = Object.values(types).toSorted((a, b) => gapTo(a) - gapTo(b));
      expect(nearest.name, `on ${drawing.name}`).toBe(type.name);
      expect(gapTo(type), `${type.name} on ${drawing.name}`).toBeLessThan(50);
    }
  }

  const totals = readTable(workbook.getWorksheet('Totals'));
  expect(totals.lines.join()).toContain('GMT+09:00');
  expect(totals.rows).toHaveLength(10);
  await page.goto(`${server.url}/properties/${property.id}/totals`);
  for (const column of ['Property total', 'South', 'North', 'West']) {
    const card = page.getByRole('region', {
      name: column === 'Property total' ? 'Whole property' : column,
    });
    const rows = totals.rows.filter((row) => row[column] !== '—');
    await expect(card.getByRole('listitem')).toContainText(rows.map((row) => row['Repair type']));
    const shown = await card.getByTestId('quantity').allTextContents();
    expect(shown.map((text) => text.replace(/ (m|m²|sheets?)$/, ''))).toEqual(
      rows.map((row) => row[column]),
    );
  }
  await expect(page.getByText('scale not set on 1 drawing').filter({ visible: true })).toHaveCount(
    totals.rows.filter((row) => row.Remarks).length,
  );

  const { rows } = readTable(workbook.getWorksheet('Settlement'));
  const items = rows.slice(0, 4);
  await page.goto(`${server.url}/properties/${property.id}/settlement`);
  const figures = {
    contractQty: 'Contract quantity',
    actual: 'Actual quantity',
    difference: 'Difference',
    unitPrice: 'Unit price',
    contractAmount: 'Contract amount',
    amount: 'Amount',
    change: 'Change in amount',
  };
  for (const [figure, column] of Object.entries(figures)) {
    await expect(page.getByTestId('settlement-item').getByTestId(figure)).toHaveText(
      items.map((row) => row[column].replace('-', '−')),
    );
  }
  await expect(page.getByTestId('total-amount')).toHaveText(rows[4].Amount);
});

/** Places a tile with no connection, and walks to the Export screen. */
async function plotOffline(page, server, api) {
  const property = await api.addProperty();
  const drawing = await api.addDrawing(property);
  const canvas = await openCanvas(page, server, drawing);
  await page.route('**/api/**', (route) => route.abort());
  await canvas.chooseType('Cracked tile');
  await canvas.tap([500, 300]);
  await expect(canvas.total('Cracked tile')).toHaveText('1 sheet');
  await button(page, 'Back').tap();
  await button(page, 'Export').tap();
  await generate(page).tap();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(page.getByText(/^The server is not answering/)).toBeVisible();
  return drawing;
}

test('offline it asks for a connection, and then sends unsent plots first', async ({
  page,
  server,
  api,
}) => {
  await plotOffline(page, server, api);
  await page.context().setOffline(true);
  await button(page, 'Retry').tap();
  await expect(page.getByText('Connect to export', { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole('checkbox', { name: 'Settlement' }).tap();
  await page.getByRole('checkbox', { name: 'South elevation' }).tap();
  await page.unroute('**/api/**');
  const workbook = await download(page, button(page, 'Retry'));
  expect(tabsOf(workbook)).toEqual(['Totals', 'Plot list']);
  expect(readTable(workbook.worksheets[0]).rows).toMatchObject([{ 'Property total': '1' }]);
});

test('tells of a refused change before it exports', async ({ page, server, api }) => {
  const drawing = await plotOffline(page, server, api);
  await api.save('drawing', { id: drawing.id, deleted: true });
  await page.unroute('**/api/**');
  await button(page, 'Retry').tap();
  await expect(sheet(page)).toContainText('1 change was refused');
  const workbook = await download(page, button(sheet(page), 'Export anyway'));
  expect(tabsOf(workbook)).toEqual(['Totals', 'Settlement', 'Plot list']);
});

test('tells of an unfinished plot, and a stalled download can be cancelled', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  const canvas = await openCanvas(page, server, await api.addDrawing(property));
  await canvas.chooseType('Wide crack');
  await canvas.tap([300, 300]);
  await canvas.tap([500, 300]);
  await expect(button(page, 'Done')).toBeEnabled();
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(`${server.url}/properties/${property.id}/export`);
  await generate(page).tap();
  await expect(sheet(page)).toContainText('“South elevation” has an unfinished plot');

  await page.route('**/api/files/*', () => undefined);
  await button(sheet(page), 'Export anyway').tap();
  await expect(page.getByText(/^Downloading/)).toBeVisible({ timeout: 90_000 });
  await button(page, 'Cancel').tap();
  await expect(generate(page)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a failed export shows its error and a retry', async ({ page, server, api }) => {
  const property = await api.addProperty();
  const image = join(server.dataDir, 'files', (await api.addDrawing(property)).imageRef);
  await signIn(page, server, { path: `/properties/${property.id}/export` });
  renameSync(image, `${image}.away`);
  await generate(page).tap();
  await expect(page.getByRole('alert')).toContainText('lost the image of “South elevation”');
  renameSync(`${image}.away`, image);
  expect(tabsOf(await download(page, button(page, 'Retry')))).toContain('South elevation');
});
