import { button, chooseFile, expect, field, sheet, signIn, test } from './support/app';
import { driveCanvas, openCanvas } from './support/canvas';
import { hasSamples, samplePath } from './support/samples';
import { enterScale, saveScale } from './support/scale';
import { PORTRAIT } from './support/tablet';

const BAR = [
  [100, 600],
  [200, 600],
];

test('acceptance 4: a line from (0,0) to (300,400) at 100 px a metre is 5.00 m', async ({
  page,
  server,
  api,
}) => {
  const drawing = await api.addDrawing(await api.addProperty(), { metresPerPixel: null });
  const canvas = await openCanvas(page, server, drawing);
  await button(page, 'Set scale').tap();
  await enterScale(page, drawing, BAR, '１');
  await canvas.chooseType('Fine crack');
  await canvas.tap([0, 0], [300, 400]);
  await expect(canvas.mode).toContainText('2 vertices · 5.00 m so far');
  await canvas.done();
  await expect(canvas.total('Fine crack')).toHaveText('5.00 m');
});

test('acceptance 5: a rectangle of 200×100 px is 2.00 m²', async ({ page, server, api }) => {
  await page.setViewportSize(PORTRAIT);
  const canvas = await openCanvas(page, server, await api.addDrawing(await api.addProperty()));
  await canvas.chooseType('Tile delamination');
  await canvas.tap([100, 100], [300, 100], [300, 200], [100, 200], [100, 100]);
  await expect(canvas.total('Tile delamination')).toHaveText('2.00 m²');
});

test('acceptance 6: a point of 3 and another point are 4 sheets', async ({ page, server, api }) => {
  const property = await api.addProperty();
  const canvas = await openCanvas(page, server, await api.addDrawing(property));
  await canvas.chooseType('Cracked tile');
  await canvas.tap([200, 200]);
  await button(page, 'Increase count').tap();
  await button(page, 'Increase count').tap();
  await canvas.tap([400, 300]);
  await expect(canvas.total('Cracked tile')).toHaveText('4 sheets');
  await page.goto(`${server.url}/properties/${property.id}`);
  await expect(canvas.total('Cracked tile')).toHaveText('4 sheets');
});

test('a total that lacks a scale never looks complete', async ({ page, server, api }) => {
  const property = await api.addProperty();
  const types = await api.typesByName();
  const plots = [
    {
      type: types['Fine crack'],
      at: [
        [0, 0],
        [300, 400],
      ],
    },
    { type: types['Rebar spall'], at: [[9, 9]] },
  ];
  await api.addPlots(await api.addDrawing(property), plots);
  await api.addPlots(
    await api.addDrawing(property, { name: 'North', metresPerPixel: null }),
    plots,
  );
  await signIn(page, server, { path: `/properties/${property.id}/totals` });

  const card = (name) => page.getByRole('region', { name });
  await expect(card('South elevation').getByTestId('quantity')).toHaveText(['5.00 m', '1']);
  await expect(card('North').getByTestId('quantity')).toHaveText(['scale not set', '1']);
  await expect(card('Whole property').getByTestId('quantity')).toHaveText(['5.00 m', '2']);
  await expect(card('Whole property').getByRole('listitem').first()).toContainText(
    'scale not set on 1 drawing',
  );
});

test('setting the scale again refuses 0, questions millimetres and shows the totals before and after', async ({
  page,
  server,
  api,
}) => {
  const drawing = await api.addDrawing(await api.addProperty());
  await api.addPlots(drawing, [
    {
      type: (await api.typesByName())['Fine crack'],
      at: [
        [0, 0],
        [300, 400],
      ],
    },
  ]);
  const canvas = await openCanvas(page, server, drawing);
  await button(page, 'Set scale').tap();
  await canvas.tap(...BAR);
  await field(page, 'Distance in metres').fill('0');
  await button(page, 'Check the ends').tap();
  await expect(page.getByText('Enter a distance greater than 0.')).toBeVisible();

  await canvas.drag([
    [200, 600],
    [300, 600],
  ]);
  await field(page, 'Distance in metres').fill('３．６');
  await expect(page.getByText('The whole drawing is 18.00 m wide.')).toBeVisible();
  await field(page, 'Distance in metres').fill('3600');
  await saveScale(page);
  await expect(sheet(page)).toContainText('Is 3600 in millimetres?');
  await page.getByRole('menuitem', { name: 'Yes, use 3.6 m' }).tap();
  await expect(sheet(page)).toContainText('5.00 m → 9.00 m');
  await button(sheet(page), 'Change scale').tap();
  await expect(canvas.total('Fine crack')).toHaveText('9.00 m');
});

test('a short span is corrected close up, and is shown again on reopening', async ({
  page,
  server,
  api,
}) => {
  // A 6 m bay, which is about 100 points long on screen. Each tap misses it by 2.
  const bay = [
    [300, 300],
    [430, 300],
  ];
  const drawing = await api.addDrawing(await api.addProperty(), { metresPerPixel: null });
  const canvas = await openCanvas(page, server, drawing);
  await button(page, 'Set scale').tap();
  await field(page, 'Distance in metres').fill('6');
  const tapBeside = async (place, by) => {
    const [{ x, y }] = await canvas.locate(place);
    await canvas.tap({ x: x + by, y });
  };
  await tapBeside(bay[0], 2);
  await tapBeside(bay[1], -2);
  await expect(button(page, 'Save')).toBeHidden();
  await button(page, 'Check the ends').tap();
  await tapBeside(bay[0], 2);
  await button(page, 'Next end').tap();
  await tapBeside(bay[1], -2);
  const { width } = await canvas.sheetBox();
  await button(page, 'Nudge right').tap();
  await button(page, 'Save').tap();

  await expect.poll(() => api.rows('drawing')).toMatchObject([{ calibration: { metres: 6 } }]);
  const [{ metresPerPixel, calibration }] = await api.rows('drawing');
  expect(Math.abs((metresPerPixel * 130) / 6 - 1)).toBeLessThan(0.01);
  expect((calibration.points[1].x - 0.43) * width).toBeCloseTo(-1, 0);

  await button(page, 'Set scale').tap();
  await expect(field(page, 'Distance in metres')).toHaveValue('6');
  await page.reload();
  await expect(page.getByTestId('scale-end')).toHaveCount(2);
  await button(page, 'Back').tap();
  await expect(button(page, 'Set scale')).toBeVisible();
});

test('a new user measures Independence Hall, and it outlasts a restart of the server', async ({
  page,
  server,
  otherDevice,
  api,
}) => {
  test.skip(!hasSamples);
  const plan = { widthPx: 2000, heightPx: 1354 };
  await signIn(page, server);
  await button(page, 'New property').tap();
  await field(page, 'Name').fill('Independence Hall');
  await button(sheet(page), 'Save').tap();
  await button(page, /Independence Hall/).tap();
  await button(page, 'Add drawing').tap();
  await chooseFile(page, samplePath('drawings/independence-hall-plan.jpg'));
  await button(page, 'Save').tap();
  await enterScale(
    page,
    plan,
    [
      [1210, 1270],
      [1797, 1270],
    ],
    '16',
  );

  const canvas = await driveCanvas(page, plan);
  await canvas.chooseType('Sealant renewal');
  await canvas.tap([387, 1180], [1582, 1175]);
  await canvas.done();
  const shown = await canvas.total('Sealant renewal').innerText();
  expect(Math.abs(parseFloat(shown) - 32.58)).toBeLessThanOrEqual(0.1);

  await expect.poll(() => api.rows('plot')).toHaveLength(1);
  await server.stop();
  await server.start();
  await signIn(otherDevice, server, { path: new URL(page.url()).pathname });
  await expect(otherDevice.getByTestId('quantity')).toHaveText(shown);
});
