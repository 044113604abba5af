import { blankImage } from './support/api';
import { button, chooseFile, expect, field, sheet, signIn, test } from './support/app';
import { driveCanvas } from './support/canvas';
import { cropTo } from './support/scale';
import { PORTRAIT } from './support/tablet';

const png = async (name = 'North.png') => ({
  name,
  mimeType: 'image/png',
  buffer: await blankImage(800, 600),
});

test('acceptance 2: a first property appears in the list with 0 drawings', async ({
  page,
  server,
  api,
}) => {
  await signIn(page, server);
  await expect(page.getByText('No properties yet. Create one.')).toBeVisible();
  await button(page, 'New property').tap();
  await button(sheet(page), 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');

  await field(page, 'Name').fill('Test Block A');
  await field(page, 'Site').fill('Harbour side');
  await button(sheet(page), 'Save').tap();
  await expect(button(page, /Test Block A/)).toContainText('Harbour side · 0 drawings');
  await expect.poll(() => api.rows('property')).toMatchObject([{ name: 'Test Block A' }]);
});

test('search ignores case and width, and says when nothing matches', async ({
  page,
  server,
  api,
}) => {
  await api.push('property', [{ name: 'Block A', siteLabel: 'ｼﾌﾞﾔ' }, { name: '<b>Tower</b>' }]);
  await page.setViewportSize(PORTRAIT);
  await signIn(page, server);
  await expect(page.getByText('<b>Tower</b>')).toBeVisible();
  await field(page, 'Search').fill('シブヤ　ｂｌｏｃｋ');
  await expect(page.getByText('<b>Tower</b>')).toBeHidden();
  await expect(page.getByText('Block A')).toBeVisible();
  await field(page, 'Search').fill('annex');
  await expect(page.getByText('No property matches this search.')).toBeVisible();

  await button(page, 'New property').tap();
  await field(page, 'Name').fill('Depot');
  await button(sheet(page), 'Save').tap();
  await expect(button(page, /Depot/)).toBeVisible();
});

test('the last-updated time follows a plot, and its deletion', async ({ page, server, api }) => {
  const drawing = await api.addDrawing(await api.addProperty());
  await page.clock.install();
  await signIn(page, server);
  const row = button(page, /Test Block A/);
  await expect(row).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  const editOn = async (time, edit) => {
    await page.clock.setSystemTime(time);
    await row.tap();
    await button(page, drawing.name).tap();
    await edit(await driveCanvas(page, drawing));
    await button(page, 'Back').tap();
    await button(page, 'Back').tap();
  };
  await editOn('2099-03-04T12:00', async (canvas) => {
    await canvas.chooseType('Rebar spall');
    await canvas.tap([500, 300]);
  });
  await expect(row).toContainText('Updated 4 Mar 2099');
  await editOn('2099-05-06T12:00', async (canvas) => {
    await canvas.tap([500, 300]);
    await button(page, 'Delete plot').tap();
  });
  await expect(row).toContainText('Updated 6 May 2099');
});

test('a drawing is renamed and deleted, then the property, each saying what goes with it', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  const type = (await api.typesByName())['Rebar spall'];
  const south = await api.addDrawing(property, { sortOrder: 2 });
  const north = await api.addDrawing(property, { name: 'North', sortOrder: 1 });
  await api.addPlots(north, [
    { type, at: [[10, 10]] },
    { type, at: [[90, 10]] },
  ]);
  await api.addPlots(south, [{ type, at: [[10, 10]], count: 5 }]);
  await signIn(page, server, { path: `/properties/${property.id}` });
  await expect(page.getByTestId('drawing')).toContainText(['North', 'South elevation']);
  await expect(page.getByTestId('quantity')).toHaveText('7');

  await button(page, 'Actions for North').tap();
  await page.getByRole('menuitem', { name: 'Rename' }).tap();
  await field(page, 'Name').fill('East');
  await button(sheet(page), 'Save').tap();
  await button(page, 'Actions for East').tap();
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await expect(sheet(page)).toContainText('its 2 plots');
  await expect(sheet(page)).toContainText('restored for 30 days');
  await button(sheet(page), 'Delete').tap();
  await expect(page.getByTestId('quantity')).toHaveText('5');

  await button(page, 'Edit property').tap();
  await field(page, 'Notes').fill('Scaffold on the south side');
  await button(sheet(page), 'Save').tap();
  await expect(page.getByText('Scaffold on the south side')).toBeVisible();

  await button(page, 'Delete property').tap();
  await expect(sheet(page)).toContainText('1 drawing, 1 plot');
  await button(sheet(page), 'Delete').tap();
  await expect(page.getByText('No properties yet. Create one.')).toBeVisible();
  await expect.poll(() => api.rows('property')).toEqual([]);
});

test('a bad file is named as the cause, and what was typed is kept', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  await signIn(page, server, { path: `/properties/${property.id}/add-drawing` });
  await chooseFile(page, { ...(await png()), buffer: Buffer.from('plain text') });
  await field(page, 'Name').fill('West wall');
  await page.getByRole('radio', { name: 'Plan' }).tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('This file is not a JPEG or PNG image.');

  await chooseFile(page, { ...(await png()), buffer: Buffer.alloc(26 * 1024 * 1024) });
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('This image is larger than 25 MB.');

  await chooseFile(page, await png());
  await button(page, 'Save').tap();
  await button(page, 'Skip').tap();
  await expect(page.getByText('Test Block A · scale not set')).toBeVisible();
  await expect
    .poll(() => api.rows('drawing'))
    .toMatchObject([{ name: 'West wall', kind: 'plan', widthPx: 800, metresPerPixel: null }]);
});

test('a failed upload stays "uploading", through a reload, until a retry works', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  await signIn(page, server, { path: `/properties/${property.id}` });
  await page.route('**/api/images', (route) =>
    route.fulfill({ status: 500, json: { code: 'server-error', message: '' } }),
  );
  await button(page, 'Add drawing').tap();
  await chooseFile(page, await png('Wrong.png'));
  await field(page, 'Name').tap();
  await chooseFile(page, await png());
  await button(page, 'Save').tap();
  await expect(page.getByTestId('upload')).toContainText('Uploading');
  await page.waitForURL(`**/properties/${property.id}`);
  await page.reload();
  await expect(page.getByTestId('upload')).toContainText('The server had a problem');

  await page.unroute('**/api/images');
  await button(page, 'Retry').tap();
  await expect(page.getByTestId('drawing')).toContainText('North');
  await expect(page.getByTestId('upload')).toBeHidden();
});

test('a slow upload shows progress, and is given up by Cancel or by another file', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  await signIn(page, server, { path: `/properties/${property.id}/add-drawing` });
  await page.route('**/api/images', () => {});
  await chooseFile(page, await png('First.png'));
  for (const giveUp of [
    () => button(page, 'Cancel').tap(),
    async () => chooseFile(page, await png()),
  ]) {
    const started = page.waitForRequest('**/api/images');
    await button(page, 'Save').tap();
    await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
    const request = await started;
    await giveUp();
    await expect.poll(() => request.failure()).not.toBeNull();
  }

  await page.unroute('**/api/images');
  await button(page, 'Save').tap();
  await expect.poll(() => api.rows('drawing')).toMatchObject([{ name: 'North' }]);
  await page.goto(`${server.url}/properties/${property.id}`);
  await expect(page.getByTestId('drawing')).toHaveCount(1);
  await expect(page.getByTestId('upload')).toBeHidden();
});

test('a cropped drawing whose upload failed counts as unsent, and Sync now sends it', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  await signIn(page, server, { path: `/properties/${property.id}/add-drawing` });
  await page.route('**/api/images?*', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await chooseFile(page, await png());
  await button(page, 'Turn and crop').tap();
  await cropTo(page, [0.25, 0.25, 0.75, 0.5]);
  await button(page, 'Turn').tap();
  await button(page, 'Done').tap();
  await button(page, 'Save').tap();
  await expect(page.getByTestId('upload')).toContainText('The server had a problem');
  await expect(page.getByText('1 to send').filter({ visible: true })).toBeVisible();

  await button(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await button(page, 'Sync now').tap();
  await expect
    .poll(() => api.rows('drawing'))
    .toMatchObject([{ widthPx: expect.closeTo(150, -1), heightPx: expect.closeTo(400, -1) }]);
});
