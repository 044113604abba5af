import { addMember } from './support/accounts';
import { button, expect, field, sheet, signIn, test } from './support/app';

const itemRow = (page, name) => page.getByTestId('settlement-item').filter({ hasText: name });
const pastedRow = (page, name) => page.getByTestId('pasted-row').filter({ hasText: name });
const pasteBox = (page) => field(page, 'Breakdown rows');
const at = (property, screen) => ({ path: `/properties/${property.id}/${screen}` });

const LINE = [
  [0, 0],
  [300, 400],
];

async function expectFigures(row, figures) {
  for (const [name, text] of Object.entries(figures))
    await expect(row.getByTestId(name)).toHaveText(text);
}

async function chooseOption(page, select, name) {
  await select.tap();
  // While the sheet rises, a tap's click can land on the option below.
  await expect(sheet(page).getByRole('menuitem').last()).toBeInViewport({ ratio: 1 });
  await sheet(page).getByRole('menuitem', { name, exact: true }).tap();
}

async function preview(page, text) {
  await pasteBox(page).fill(text);
  await button(page, 'Preview').tap();
}

test('acceptance 8: 12 actual against 10 at 1000 shows +2 and 12,000', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  const type = (await api.typesByName())['Cracked tile'];
  await api.addPlots(await api.addDrawing(property), [{ type, at: [[10, 10]], count: 9 }]);
  await api.addPlots(await api.addDrawing(property), [{ type, at: [[10, 10]], count: 3 }]);
  await signIn(page, server, at(property, 'settlement'));

  await button(page, 'Add item').tap();
  await field(page, 'Item').fill('Tile replacement');
  await field(page, 'Unit').fill('枚');
  await field(page, 'Contract quantity').fill('ten');
  await field(page, 'Unit price').fill('￥１，０００');
  await chooseOption(page, button(page, 'Repair type: None'), 'Cracked tile');
  await button(page, 'Save').tap();
  await expect(sheet(page).getByRole('alert')).toHaveText('This is not a number.');
  await field(page, 'Contract quantity').fill('10');
  await button(page, 'Save').tap();

  const row = itemRow(page, 'Tile replacement');
  await expectFigures(row, { contractQty: '10', actual: '12', difference: '+2', amount: '12,000' });
  await expect(page.getByTestId('total-amount')).toHaveText('12,000');
  await expect
    .poll(() => api.rows('settlementItem'))
    .toMatchObject([{ contractQty: '10', unitPrice: '1000', source: 'manual' }]);

  await row.tap();
  await chooseOption(page, button(page, 'Repair type: Cracked tile'), 'None');
  await button(page, 'Save').tap();
  await expectFigures(row, { actual: '—', difference: '—', amount: '—' });

  await row.tap();
  await button(page, 'Delete').tap();
  await button(page.getByRole('dialog', { name: 'Delete “Tile replacement”?' }), 'Delete').tap();
  await expect(page.getByText(/^No settlement items yet/)).toBeVisible();
  await expect.poll(() => api.rows('settlementItem')).toEqual([]);
});

test('rows and the total flag a missing scale, another unit and a type linked twice', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  const { 'Wide crack': crack, 'Rebar spall': spall } = await api.typesByName();
  await api.addPlots(await api.addDrawing(property), [
    { type: crack, at: LINE },
    { type: spall, at: [[5, 5]], count: 7 },
  ]);
  await api.addPlots(await api.addDrawing(property, { metresPerPixel: null }), [
    { type: crack, at: LINE },
  ]);
  const linked = {
    propertyId: property.id,
    repairTypeId: crack.id,
    contractQty: '6.5',
    unitPrice: '100.1',
  };
  await api.push('settlementItem', [
    { ...linked, item: 'Cutting', unit: 'ｍ' },
    { ...linked, item: 'Sealing', unit: '㎡' },
  ]);
  await signIn(page, server, at(property, 'settlement'));

  await expectFigures(itemRow(page, 'Cutting'), {
    actual: '5.00',
    difference: '−1.50',
    amount: '501',
  });
  await expect(page.getByTestId('total-amount')).toHaveText('501');
  await expect(page.getByText('scale not set on 1 drawing').filter({ visible: true })).toHaveCount(
    3,
  );
  await expect(page.getByText('type linked to more than one item')).toHaveCount(3);
  await expect(page.getByText(/^unit differs/)).toHaveCount(2);
  await expectFigures(itemRow(page, 'Sealing'), { actual: '—', amount: '—' });
  await expect(page.getByText('Total amount (incomplete)')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Plotted, but billed by no item' })).toContainText(
    'Rebar spall7',
  );
});

test('a settlement shows no amount until everything is downloaded', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  const type = (await api.typesByName())['Wide crack'];
  await api.addPlots(await api.addDrawing(property), [{ type, at: LINE }]);
  // The property's first page arrives and says that there is more, which does not come.
  let cutOff;
  const stall = new Promise((resolve) => (cutOff = resolve));
  await page.route(`**/api/sync/pull?scope=${property.id}*`, async (route) => {
    if (new URL(route.request().url()).searchParams.get('since'))
      return stall.then(() => route.abort());
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), more: true } });
  });
  await signIn(page, server);
  await button(page, /Test Block A/).tap();
  await button(page, /^Settlement/).tap();
  await button(page, 'Add item').tap();
  await field(page, 'Item').fill('Sealing');
  await field(page, 'Unit price').fill('10');
  await chooseOption(page, button(page, 'Repair type: None'), 'Wide crack');
  await button(page, 'Save').tap();

  await expectFigures(itemRow(page, 'Sealing'), { actual: 'Loading…', amount: 'Loading…' });
  await expect(page.getByText('Totals are still loading.').last()).toBeVisible();
  await expect(page.getByTestId('total-amount')).toHaveCount(0);
  cutOff();
  await expect(page.getByText(/^Not on this device/).last()).toBeVisible();
  await expectFigures(itemRow(page, 'Sealing'), { actual: '—', amount: '—' });
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByTestId('total-amount')).toHaveText('50');
});

test('acceptance 7: a corrected row is proposed its type next time, for the whole company', async ({
  page,
  otherDevice,
  server,
  api,
}) => {
  const property = await api.addProperty();
  const text = 'Tile crack injection\tEpoxy\tm\t25\t1,800';
  await signIn(page, server, at(property, 'breakdown'));
  await preview(page, text);
  await chooseOption(page, button(page, 'Type for Tile crack injection: Fine crack'), 'Wide crack');
  await button(page, 'Save').dblclick();
  await expectFigures(itemRow(page, 'Wide crack'), { contractQty: '25.00', unitPrice: '1,800' });
  await expect
    .poll(() => api.rows('assignmentFeedback'))
    .toMatchObject([{ normalisedText: 'tilecrackinjectionepoxy', hits: 1 }]);
  expect(await api.rows('settlementItem')).toMatchObject([{ source: 'import' }]);

  const account = await addMember(server, api, { email: 'estimator@example.com' });
  await signIn(otherDevice, server, { account, ...at(property, 'breakdown') });
  await preview(otherDevice, text);
  await expect(button(otherDevice, 'Type for Tile crack injection: Wide crack')).toBeVisible();
  await expect(pastedRow(otherDevice, 'Learnt')).toContainText('Already in this property');

  await chooseOption(otherDevice, button(otherDevice, /^Type for/), 'None');
  await button(otherDevice, 'Save').tap();
  await expect
    .poll(() => api.rows('assignmentFeedback'))
    .toMatchObject([{ repairTypeId: null, hits: 2 }]);
  expect(await api.rows('settlementItem')).toMatchObject([{ repairTypeId: null }]);
});

test('problems are fixed in place and weak proposals confirmed before anything is saved', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  await signIn(page, server, at(property, 'breakdown'));
  await preview(
    page,
    [
      'Walls',
      'Wide crack,U-cut,m,TBC,900',
      'Fine crack,Seal,m,120,1,500',
      ',no name,m,1,1',
      'Scaffolding,,m2,300,700',
      'Rebar spall,,nr,4,2000',
    ].join('\n'),
  );
  await expect(page.getByText('1 row has no name and was skipped.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Skipped rows' })).toContainText('no name');
  await expect(page.getByRole('checkbox', { name: 'Import Walls' })).not.toBeChecked();

  await button(page, 'Save').tap();
  await expect(page.getByText('3 rows to fix or confirm before saving.')).toBeVisible();
  await expect(page.getByTestId('pasted-row')).toHaveCount(3);
  await field(pastedRow(page, 'U-cut'), 'Contract quantity').fill('１２．５');
  await button(page, 'These are right').tap();
  await button(pastedRow(page, 'Low confidence'), 'Use no type').tap();
  await button(page, 'Save').tap();

  await expect(page.getByTestId('settlement-item').getByTestId('contractQty')).toHaveText([
    '12.50',
    '120.00',
    '300',
    '4',
  ]);
  await expectFigures(itemRow(page, 'Fine crack'), { unitPrice: '1,500' });
});

test('tiles priced per m² are billed through a factor, asked in the preview and the form', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  const types = await api.typesByName();
  await api.addPlots(await api.addDrawing(property), [
    { type: types['Cracked tile'], at: [[10, 10]], count: 980 },
    { type: types['Rebar spall'], at: [[20, 20]], count: 3 },
  ]);
  await signIn(page, server, at(property, 'breakdown'));
  await preview(page, 'Cracked tile,,m2,4,42000\n足場,,式,1,778000');
  await button(page, 'Confirm').tap();
  await field(page, 'm2 for 1 sheet').fill('0.005');
  await button(page, 'Save').tap();

  const row = itemRow(page, '42,000');
  await expectFigures(row, { actual: '4.90', contractAmount: '168,000', change: '+37,800' });
  await expect(row).toContainText('980 sheets · 1 sheet = 0.005 m2');
  await expect(page.getByTestId('total-amount')).toHaveText('205,800');
  await expect(page.getByText(/1 item with no repair type, contract sum 778,000/)).toBeVisible();

  await row.tap();
  await chooseOption(page, button(page, 'Repair type: Cracked tile'), 'Rebar spall');
  await expect(field(page, 'm2 for 1 count')).toHaveValue('');
  await button(page, 'The same').tap();
  await button(page, 'Save').tap();
  await expectFigures(row, { actual: '3.00', amount: '126,000' });
  await expect
    .poll(() => api.rows('assignmentFeedback'))
    .toMatchObject([{ normalisedText: 'crackedtile', repairTypeId: types['Rebar spall'].id }]);
});

test('unclear columns are chosen first, and a second import updates its item', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  const item = { item: 'Wide crack', unit: 'm', contractQty: '10', unitPrice: '900' };
  await api.save('settlementItem', { ...item, propertyId: property.id });
  await signIn(page, server, at(property, 'breakdown'));
  await preview(page, 'Name,Unit,Qty,Net rate,Gross rate\nWide crack,m,10,900,990');
  await expect(button(page, 'Save')).toBeDisabled();
  await chooseOption(page, button(page, /^Unit price: Net rate/), 'Gross rate (990)');
  await button(page, 'Use these columns').tap();

  await expect(page.getByRole('group', { name: 'Columns' })).toContainText('Gross rate');
  await expect(pastedRow(page, 'Already in')).toContainText('Unit price: 900 → 990');
  await page.getByRole('checkbox').tap();
  await button(page, 'Save').tap();
  await expect.poll(() => api.rows('settlementItem')).toMatchObject([{ unitPrice: '990' }]);
});

test('a row that was imported and deleted can be imported again', async ({ page, server, api }) => {
  const property = await api.addProperty();
  await signIn(page, server);
  for (const deleted of [true, false]) {
    await page.goto(server.url + at(property, 'breakdown').path);
    await preview(page, 'Wide crack,U-cut,m,10,900');
    await button(page, 'Save').tap();
    await expect(page.getByText('1 item imported.')).toBeVisible();
    const [item] = await api.rows('settlementItem');
    expect(item.unitPrice).toBe('900');
    if (!deleted) continue;
    await api.save('settlementItem', { id: item.id, unitPrice: '5', deleted });
    await expect(page.getByTestId('settlement-item')).toHaveCount(0, { timeout: 20_000 });
  }
});

test('two people who save one paste get one set of items', async ({
  page,
  otherDevice,
  server,
  api,
}) => {
  const property = await api.addProperty();
  for (const device of [page, otherDevice]) {
    await signIn(device, server, at(property, 'breakdown'));
    await preview(device, 'Wide crack,U-cut,m,10,900\nWide crack,U-cut,m,10,900');
  }
  await page.route('**/api/sync/push*', (route) => route.abort());
  await button(page, 'Save').tap();
  await expect(page.getByText(/^Saved on this device only/)).toBeVisible();
  await button(otherDevice, 'Save').tap();
  await expect(otherDevice.getByText('2 items imported.')).toBeVisible();

  await page.unrouteAll();
  await page.goto(server.url + at(property, 'breakdown').path);
  await preview(page, 'Fine crack,Seal,m,5,300');
  await api.save('settlementItem', { propertyId: property.id, item: 'Fine crack', spec: 'Seal' });
  await button(page, 'Save').tap();
  await expect(page.getByText(/^Some of these rows were saved meanwhile/)).toBeVisible();
  expect(await api.rows('settlementItem')).toHaveLength(3);
});

test('offline, the import says so and keeps everything until it can save', async ({
  page,
  server,
  api,
}) => {
  const property = await api.addProperty();
  await signIn(page, server, at(property, 'breakdown'));
  const text = 'Wide crack,U-cut,m,10,900';
  await preview(page, text);
  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Save').tap();
  await expect(page.getByText(/^Importing needs a connection/)).toBeVisible();
  await button(page, 'Edit text').tap();
  await expect(pasteBox(page)).toHaveValue(text);

  await page.unrouteAll();
  await button(page, 'Preview').tap();
  await button(page, 'Save').tap();
  await expect.poll(() => api.rows('settlementItem')).toHaveLength(1);
});

test('500 rows are imported, and 501 are refused', async ({ page, server, api }) => {
  const property = await api.addProperty();
  const rows = (length) =>
    Array.from({ length }, (_, index) => `Wide crack\tbay ${index}\tm\t1\t2`).join('\n');
  await signIn(page, server, at(property, 'breakdown'));
  await preview(page, rows(501));
  await expect(page.getByRole('alert')).toHaveText(
    'This is more than 500 rows. Paste it in parts.',
  );

  await preview(page, rows(500));
  await page.getByRole('checkbox').first().tap();
  await expect(page.getByText('499 of 500 rows will be saved.')).toBeVisible();
  expect(await page.getByTestId('pasted-row').count()).toBeLessThan(150);
  await button(page, 'Save').tap();
  await expect.poll(async () => (await api.rows('settlementItem')).length).toBe(499);
});
