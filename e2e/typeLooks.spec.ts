import { button, expect, field, sheet, signIn, test } from './support/app';
import { driveCanvas } from './support/canvas';
import { plotEach } from './support/manyTypes';

const tab = (page, name) => page.getByRole('tab', { name }).tap();
const cutOff = (page) => page.route('**/api/**', (route) => route.abort());

async function openDrawing(page) {
  await tab(page, 'Properties');
  await button(page, /Test Block A/).tap();
  await button(page, /^South elevation/)
    .first()
    .tap();
}

test('key letters hold when an earlier type takes their symbol, offline and on the server', async ({
  page,
  otherDevice,
  server,
  api,
}) => {
  const types = await api.typesByName();
  const { shape, symbol, unit } = types['Sealant renewal'];
  const joint = await api.save('repairType', {
    name: 'Joint',
    shape,
    symbol,
    unit,
    colour: '#AA6600',
  });
  const drawing = await api.addDrawing(await api.addProperty());
  await plotEach(api, drawing, [types['Fine crack'], types['Sealant renewal'], joint]);
  await signIn(page, server);
  await openDrawing(page);
  await expect(page.getByRole('listitem', { name: /^Joint.*key B/ })).toBeVisible();
  await page.goto(`${server.url}/repair-type/${types['Fine crack'].id}`);
  await page.getByRole('radio', { name: /^square/ }).tap();
  await cutOff(page);
  await button(page, 'Save').tap();

  async function expectLetters(device) {
    await openDrawing(device);
    for (const name of [/^Sealant renewal.*key A/, /^Joint.*key B/, /^Fine crack.*key C/]) {
      await expect(device.getByRole('listitem', { name })).toBeVisible();
    }
  }
  await expectLetters(page);
  await page.unrouteAll();
  await page.reload();
  await expect.poll(async () => (await api.typesByName())['Fine crack'].symbol).toBe('square');
  await signIn(otherDevice, server);
  await expectLetters(otherDevice);
});

test('two administrators accept one suggested look and name, one offline, and both types survive', async ({
  page,
  otherDevice,
  server,
  api,
}) => {
  const drawing = await api.addDrawing(await api.addProperty());
  async function addType(device, beforeSaving = async () => {}) {
    await tab(device, 'Repair types');
    await button(device, 'New type').tap();
    await field(device, 'Name').fill('Anchor pin');
    await device.getByRole('radio', { name: 'Point' }).tap();
    await beforeSaving();
    await button(device, 'Save').tap();
  }
  await signIn(page, server);
  await signIn(otherDevice, server);
  await openDrawing(page);
  await expect(page.getByText('No repairs plotted yet.').last()).toBeVisible();
  await page.goBack();
  await page.goBack();
  await addType(page, () => cutOff(page));
  await openDrawing(page);
  const canvas = await driveCanvas(page, drawing);
  await canvas.chooseType('Anchor pin');
  await canvas.tap([200, 200], [600, 400]);
  await expect(canvas.total('Anchor pin')).toHaveText('2');
  await addType(otherDevice);
  await expect.poll(async () => (await api.rows('repairType')).length).toBe(11);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(async () => (await api.rows('plot')).length).toBe(2);
  const { 'Anchor pin': first, 'Anchor pin (2)': second } = await api.typesByName();
  expect(second.colour).not.toBe(first.colour);
  expect((await api.rows('plot')).map((plot) => plot.repairTypeId)).toEqual([second.id, second.id]);
  await expect(page.getByRole('listitem', { name: /^Anchor pin \(2\).* 2 plots/ })).toBeVisible();
});

test('plots that the device does not hold still count, block a shape and show in a unit change', async ({
  page,
  server,
  api,
}) => {
  const types = await api.typesByName();
  const old = await api.addDrawing(await api.addProperty());
  await plotEach(api, old, [types['Hollow render'], types['Hollow render']]);
  await api.push(
    'property',
    Array.from({ length: 20 }, (_, n) => ({ name: `Newer ${n}` })),
  );
  await signIn(page, server);
  await tab(page, 'Repair types');
  await expect(button(page, /^Hollow render/)).toContainText('2 plots');
  await cutOff(page);

  await button(page, /^Hollow render/).tap();
  await page.getByRole('radio', { name: 'Point' }).tap();
  await expect(sheet(page)).toContainText('2 plots use “Hollow render”');
  await button(sheet(page), 'Cancel').tap();
  await page.getByRole('radio', { name: 'count' }).tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Save').tap();
  await expect(sheet(page)).toContainText('Test Block A0.09 m² → 2');
});
