import { button, expect, field, signIn, test } from './support/app';
import { driveCanvas } from './support/canvas';
import { numberedPdf } from './support/pdfs';
import { cropTo } from './support/scale';
import { fileBytes, readPixels } from './support/workbook';

const tile = (page, number) => page.getByRole('checkbox', { name: `Page ${number}`, exact: true });

async function pickPdf(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').tap();
  await (await chooser).setFiles({ name: 'Block A.pdf', mimeType: 'application/pdf', buffer });
}

test.beforeEach(async ({ page, server, api }) => {
  const property = await api.addProperty();
  await signIn(page, server, { path: `/properties/${property.id}` });
  await button(page, 'Add drawing').tap();
});

test('acceptance 3: pages 1 and 3 of a PDF become two drawings', async ({ page, api }) => {
  await pickPdf(page, await numberedPdf(3));
  await expect(tile(page, 3).locator('img')).toBeVisible();
  await tile(page, 3).tap();
  await tile(page, 1).tap();
  await field(page, 'Name of page 3').fill('Roof');
  await page
    .getByRole('radiogroup', { name: 'Kind of page 3' })
    .getByRole('radio', { name: 'Plan' })
    .tap();
  await button(page, 'Add 2 drawings').tap();

  await expect(page.getByText('Roof', { exact: true })).toBeVisible();
  await expect.poll(() => api.rows('drawing')).toHaveLength(2);
  const drawings = (await api.rows('drawing')).sort((a, b) => a.sortOrder - b.sortOrder);
  expect(drawings).toMatchObject([
    { sourcePage: 1, name: 'Block A p.1', kind: 'elevation', widthPx: 2400 },
    { sourcePage: 3, name: 'Roof', kind: 'plan', widthPx: 2400 },
  ]);
  for (const { imageRef, sourcePage } of drawings) {
    expect((await readPixels(await fileBytes(api, imageRef))).at(10, 10)[0]).toBe(sourcePage * 4);
  }
});

test('shows the first 50 pages, and asks for the names of chosen pages only', async ({
  page,
  api,
}) => {
  await pickPdf(page, await numberedPdf(53));
  await expect(page.getByText('Only the first 50 of 53 pages are shown.')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(50);

  for (const number of [50, 2, 3, 4, 5, 6]) await tile(page, number).tap();
  await expect(button(page, 'Add 6 drawings')).toBeInViewport({ ratio: 1 });
  await field(page, 'Name of page 2').fill(' ');
  await field(page, 'Name of page 50').fill('Last');
  await button(page, 'Add 6 drawings').tap();
  await expect(page.getByText('Enter a name.')).toBeInViewport();

  for (const number of [2, 3, 4, 5, 6, 50, 50]) await tile(page, number).tap();
  await button(page, 'Add 1 drawing').tap();
  await expect.poll(() => api.rows('drawing')).toMatchObject([{ sourcePage: 50, name: 'Last' }]);
});

test('a page that fails leaves no drawing, and a retry adds each once', async ({ page, api }) => {
  await pickPdf(page, await numberedPdf(3));
  for (const number of [1, 2]) await tile(page, number).tap();
  await page.route('**/pages/2', (route) => route.abort(), { times: 1 });
  await button(page, 'Add 2 drawings').tap();
  await expect(page.getByRole('alert')).toHaveText(/^Page 2: .* No drawing was added\.$/);
  expect(await api.rows('drawing')).toEqual([]);

  await button(page, 'Add 2 drawings').tap();
  await expect.poll(() => api.rows('drawing')).toHaveLength(2);
});

test('a preview that failed is fetched again', async ({ page }) => {
  await page.route('**/pages/1/thumbnail', (route) => route.abort(), { times: 1 });
  await pickPdf(page, await numberedPdf(2));
  await expect(tile(page, 1)).toContainText('No preview');
  await expect(tile(page, 1).locator('img')).toBeVisible();
});

test('one page gives two drawings, and a ratio is right on a turned crop', async ({
  page,
  api,
}) => {
  await pickPdf(page, await numberedPdf(1));
  await button(page, 'Add another part').tap();
  await button(page, 'Turn').tap();
  await cropTo(page, [0.2, 0.25, 0.7, 0.75]);
  await button(page, 'Done').tap();
  await field(page, 'Name of page 1 (2)').fill('West');
  await button(page, 'Add 2 drawings').tap();
  await expect.poll(() => api.rows('drawing')).toHaveLength(2);
  const west = (await api.rows('drawing')).find(({ name }) => name === 'West');
  expect(west).toMatchObject({ sourcePage: 1, heightPx: 2400 });
  const { at } = await readPixels(await fileBytes(api, west.imageRef));
  expect([at(10, 1150)[0], at(10, 1250)[0]]).toEqual([4, 255]);

  await button(page, 'West').tap();
  await button(page, 'Set scale').tap();
  await page.getByRole('radio', { name: 'Ratio' }).tap();
  await expect(page.getByText('The PDF page is A3 (297 × 420 mm).')).toBeVisible();
  await field(page, 'Ratio (100 for 1:100)').fill('1:100');
  await button(page, 'Save').tap();
  // The crop is half of the page's 420 mm high, so 21 m.
  const canvas = await driveCanvas(page, west);
  await canvas.chooseType('Fine crack');
  await canvas.tap([800, 600], [800, 1800]);
  await canvas.done();
  await expect(canvas.total('Fine crack')).toHaveText(/^10\.(4[6-9]|5[0-4]) m$/);
});

test('says when a PDF is damaged, and when there is no connection', async ({ page }) => {
  const pdf = await numberedPdf(2);
  await pickPdf(page, pdf.subarray(0, 300));
  await expect(page.getByRole('alert')).toHaveText('This PDF is damaged and cannot be read.');

  await page.route('**/api/pdfs', (route) => route.abort(), { times: 1 });
  await pickPdf(page, pdf);
  await expect(page.getByRole('alert')).toHaveText('Adding a PDF needs a connection.');
  await button(page, 'Retry').tap();
  await expect(tile(page, 2)).toBeVisible();
});
