import { button, expect, field, sheet, signIn, submitSignIn, test } from './support/app';
import { driveCanvas, openCanvas } from './support/canvas';

/** The second tap follows as soon as the first has had its effect, on the very same spot. */
async function doubleTap(page, target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  // A stopped clock keeps the two taps close together, however busy the machine is.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  for (let tap = 0; tap < 2; tap++) {
    await page.touchscreen.tap(x + width * 0.75, y + height / 2);
    await page.clock.runFor(250);
  }
  await page.clock.resume();
}

test('a double tap neither confirms a deletion nor plots through a sheet', async ({
  page,
  server,
  api,
}) => {
  const drawing = await api.addDrawing(await api.addProperty());
  await page.clock.install();
  const canvas = await openCanvas(page, server, drawing);
  await canvas.chooseType('Cracked tile');
  await canvas.tap([300, 300]);
  await button(page, 'Edit this plot').tap();
  await button(page, 'Change type').tap();
  await doubleTap(page, page.getByRole('menuitem', { name: 'Rebar spall' }));
  await expect(page.getByTestId('quantity')).toHaveText(['1']);

  await page.goto(`${server.url}/properties/${drawing.propertyId}`);
  await button(page, `Actions for ${drawing.name}`).tap();
  await doubleTap(page, page.getByRole('menuitem', { name: 'Delete' }));
  await expect(sheet(page)).toContainText('This deletes the drawing');
  await button(sheet(page), 'Cancel').tap();
  await expect(page.getByTestId('drawing')).toContainText('1 plot');
});

test('a link is followed after signing in, and a drawing left unfinished says so', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  const drawing = await api.addDrawing(property);
  await page.goto(`${server.url}/drawings/${drawing.id}`);
  await submitSignIn(page);
  const canvas = await driveCanvas(page, drawing);
  await canvas.chooseType('Fine crack');
  await canvas.tap([100, 100], [400, 100]);
  await canvas.sheetBox();
  await page.goto(`${server.url}/properties/${property.id}`);
  await expect(page.getByTestId('drawing')).toContainText('unfinished plot');
});

test('a form works by keyboard, and Escape asks before losing what was typed', async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await button(page, 'New property').press('Enter');
  await expect(sheet(page)).toBeVisible();
  for (let press = 0; press < 9; press++) {
    await page.keyboard.press('Tab');
    await expect(sheet(page).locator(':focus')).toHaveCount(1);
  }
  await field(page, 'Name').fill('Block B');
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toContainText('Discard your changes?');
  await button(sheet(page), 'Cancel').click();
  await field(page, 'Name').press('Enter');
  await expect(button(page, /Block B/)).toBeVisible();
});

test('the browser’s Back takes a question away with its page', async ({ page, server, api }) => {
  await api.addProperty();
  await signIn(page, server);
  await button(page, /Test Block A/).click();
  await button(page, 'Delete property').click();
  await expect(sheet(page)).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, /Test Block A/)).toBeVisible();
});
