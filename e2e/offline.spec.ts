import { addMember } from './support/accounts';
import { button, expect, sheet, signIn, submitSignIn, test as base } from './support/app';
import { driveCanvas, openCanvas } from './support/canvas';

const TILE = 'Cracked tile';

const test = base.extend({
  drawing: async ({ api }, use) => use(await api.addDrawing(await api.addProperty())),
});

const cutOff = (page) => page.context().route('**/api/**', (route) => route.abort());
const reconnect = (page) => page.context().unroute('**/api/**');
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const plotCount = (api) => expect.poll(async () => (await api.rows('plot')).length);

async function plotTiles(page, drawing, ...places) {
  const canvas = await driveCanvas(page, drawing);
  await canvas.chooseType(TILE);
  await canvas.tap(...places);
  return canvas;
}

/** Leaves a tile plotted with no connection, and stored. */
async function plotOffline(page, drawing) {
  await cutOff(page);
  await plotTiles(page, drawing, [200, 200]);
  await expect(shown(page, '1 to send')).toBeVisible();
  await writesFinished(page);
}

/** A read waits for the writes that began before it. */
const writesFinished = (page) =>
  page.evaluate(
    () =>
      new Promise((done) => {
        indexedDB.open('repair-record').onsuccess = ({ target }) => {
          target.result.transaction('values').objectStore('values').count().onsuccess = () =>
            done();
        };
      }),
  );

/** As another tab that is offline would. */
const queueChange = (page, entity, fields, base) =>
  page.evaluate(
    (change) =>
      new Promise((done) => {
        indexedDB.open('repair-record').onsuccess = ({ target }) => {
          const store = target.result.transaction('values', 'readwrite').objectStore('values');
          store.getAllKeys().onsuccess = ({ target: { result } }) => {
            const format = result.find((key) => key.endsWith('/format'));
            store.put(JSON.stringify(change), format.replace(/format$/, `outbox/${change.id}`));
          };
          store.transaction.oncomplete = () => done();
        };
      }),
    {
      id: 'queued',
      order: 1,
      entity,
      base,
      payload: { ...fields, updatedAt: new Date().toISOString() },
    },
  );

/** Runs in the page. */
function breakStorage(method) {
  const working = IDBObjectStore.prototype[method];
  window.mendStorage = () => (IDBObjectStore.prototype[method] = working);
  IDBObjectStore.prototype[method] = () => {
    throw new DOMException('Storage failed');
  };
}

test('acceptance 10: plots made in airplane mode appear on a second device', async ({
  page,
  otherDevice,
  server,
  drawing,
}) => {
  await openCanvas(page, server, drawing);
  const second = await openCanvas(otherDevice, server, drawing);
  await page.context().setOffline(true);
  const first = await plotTiles(page, drawing, [200, 200], [600, 400]);
  await expect(first.total(TILE)).toHaveText('2 sheets');
  await expect(shown(page, '2 to send')).toBeVisible();
  await expect(second.totalsRow(TILE)).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(second.total(TILE)).toHaveText('2 sheets');
  await expect(shown(page, '2 to send')).toHaveCount(0);
});

test('a month later and still offline, a restart shows the drawings and totals', async ({
  page,
  server,
  api,
  drawing,
}) => {
  await signIn(page, server, { path: `/properties/${drawing.propertyId}` });
  await expect(shown(page, 'Ready offline')).toBeVisible();
  const unseen = await api.addDrawing(await api.addProperty('Never opened'));
  await api.addPlots(unseen, [{ type: (await api.typesByName())[TILE], at: [[5, 5]], count: 7 }]);
  await page.goto(`${server.url}/settings`);
  await Promise.all([page.waitForResponse('**/api/session'), button(page, 'Sync now').tap()]);
  await expect(shown(page, 'Up to date')).toBeVisible();
  await writesFinished(page);
  await page.goto(`${server.url}/drawings/${drawing.id}`);
  await plotOffline(page, drawing);

  await page.clock.setSystemTime(Date.now() + 30 * 24 * 3600_000);
  await page.reload();
  const canvas = await driveCanvas(page, drawing);
  await expect(canvas.total(TILE)).toHaveText('1 sheet');
  await expect(page.getByTestId('sheet').locator('img')).toBeAttached();

  await page.goto(`${server.url}/drawings/${unseen.id}`);
  await expect(canvas.total(TILE)).toHaveText('7 sheets');
  await expect(page.getByTestId('sheet').locator('img')).toHaveCount(0);
  await reconnect(page);
  await expect(page.getByTestId('sheet').locator('img')).toBeAttached();
  await plotCount(api).toBe(2);
});

test("after a 401 a member's queued plots wait for that member alone", async ({
  page,
  server,
  api,
  drawing,
}) => {
  const account = await addMember(server, api, { email: 'surveyor@example.com' });
  await signIn(page, server, { account, path: `/drawings/${drawing.id}` });
  await expect(page.getByTestId('sheet').locator('img')).toBeAttached();
  await plotOffline(page, drawing);
  const { members } = await api.call('GET', '/members');
  const { id } = members.find(({ email }) => email === account.email);
  const { password } = await api.call('POST', `/members/${id}/password`, {});
  await reconnect(page);
  await expect(page.getByText('Sign in again. Your unsent work is kept.')).toBeVisible();

  await submitSignIn(page);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(shown(page, 'Up to date')).toBeVisible();
  expect(await api.rows('plot')).toEqual([]);
  await button(page, 'Sign out').tap();

  await submitSignIn(page, { ...account, password });
  await expect.poll(() => api.rows('plot')).toMatchObject([{ createdBy: id }]);
});

test('signing out with unsent changes asks first, and keeps them', async ({
  page,
  server,
  api,
  drawing,
}) => {
  await openCanvas(page, server, drawing);
  await plotOffline(page, drawing);
  await page.goto(`${server.url}/settings`);
  await expect(shown(page, 'Offline')).toBeVisible();
  await button(page, 'Sign out').tap();
  await expect(sheet(page).getByText('1 change has not been sent')).toBeVisible();
  await button(sheet(page), 'Sign out').tap();
  await reconnect(page);
  await submitSignIn(page);
  await plotCount(api).toBe(1);
});

test('a plot that lost its property and its type is put back', async ({
  page,
  server,
  api,
  drawing,
}) => {
  const other = await api.addDrawing(await api.addProperty('Block B'), { name: 'North' });
  const types = await api.typesByName();
  await openCanvas(page, server, drawing);
  await plotOffline(page, drawing);
  await api.save('property', { id: drawing.propertyId, deleted: true });
  await api.save('repairType', { id: types[TILE].id, shape: 'line', unit: 'm' });
  await reconnect(page);

  await expect(shown(page, /has been deleted/)).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, '1 refused').tap();
  await expect(shown(page, `1 plot · ${TILE}`)).toBeVisible();
  await expect(shown(page, 'Test Block A / South elevation')).toBeVisible();
  await expect(shown(page, 'Its drawing or property was deleted.')).toBeVisible();
  await button(page, 'Put back').tap();
  await page.getByRole('menuitem', { name: 'Block B / North' }).tap();
  await page.getByRole('menuitem', { name: 'Missing piece' }).tap();
  await button(sheet(page), 'Put back').tap();
  await expect
    .poll(() => api.rows('plot'))
    .toMatchObject([{ drawingId: other.id, repairTypeId: types['Missing piece'].id }]);
  await expect(shown(page, 'Changes to check')).toHaveCount(0);
});

test('two tabs plot at once, and one sends what the other left', async ({
  page,
  server,
  api,
  drawing,
}) => {
  const first = await openCanvas(page, server, drawing);
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await cutOff(page);
  await Promise.all([
    plotTiles(page, drawing, [200, 200], [300, 200]),
    plotTiles(tab, drawing, [600, 400], [700, 400]),
  ]);
  await expect(shown(tab, /[2-4] to send/)).toBeVisible();
  await writesFinished(tab);
  await tab.close();
  await reconnect(page);
  await plotCount(api).toBe(4);
  await page.reload();
  await expect(first.total(TILE)).toHaveText('4 sheets');
});

test('full storage is shown, and the plot is stored once there is room', async ({
  page,
  server,
  drawing,
}) => {
  const canvas = await openCanvas(page, server, drawing);
  await page.evaluate(breakStorage, 'put');
  await plotOffline(page, drawing);
  await expect(button(page, 'Not saved')).toBeVisible();
  await page.evaluate(() => window.mendStorage());
  await expect(button(page, 'Not saved')).toHaveCount(0);
  await page.reload();
  await expect(canvas.total(TILE)).toHaveText('1 sheet');
});

test('unreadable storage is shown, and opens whole on a retry', async ({
  page,
  server,
  api,
  drawing,
}) => {
  await openCanvas(page, server, drawing);
  await plotOffline(page, drawing);
  await page.addInitScript(breakStorage, 'get');
  await page.reload();
  await expect(page.getByText(/could not be read/)).toBeVisible();
  await reconnect(page);
  await page.evaluate(() => window.mendStorage());
  await button(page, 'Retry').tap();
  await plotCount(api).toBe(1);
});

const openSettings = (page) => page.getByRole('tab', { name: 'Settings' }).tap();

test('a deleted property is restored from Recently deleted', async ({
  page,
  server,
  api,
  drawing,
}) => {
  await api.addPlots(drawing, [{ type: (await api.typesByName())[TILE], at: [[5, 5]], count: 7 }]);
  await signIn(page, server, { path: `/properties/${drawing.propertyId}` });
  await expect(page.getByTestId('property-totals')).toContainText('7 sheets');
  await button(page, 'Delete property').tap();
  await button(sheet(page), 'Delete').tap();
  await openSettings(page);
  await button(page, 'Recently deleted').tap();
  await expect(sheet(page).getByRole('listitem')).toContainText('Test Block AProperty · 1 plot');
  await button(sheet(page), 'Restore').tap();
  await expect(sheet(page)).toContainText('Nothing has been deleted recently.');
  await page.goto(`${server.url}/properties/${drawing.propertyId}`);
  await expect(page.getByTestId('property-totals')).toContainText('7 sheets');
});

test('an overruled scale shows both values, and can be chosen', async ({
  page,
  server,
  api,
  drawing,
}) => {
  const type = (await api.typesByName())['Fine crack'];
  await api.addPlots(drawing, [
    {
      type,
      at: [
        [0, 0],
        [300, 400],
      ],
    },
  ]);
  await signIn(page, server, { path: '/settings' });
  await expect(shown(page, 'Up to date')).toBeVisible();
  await cutOff(page);
  await queueChange(
    page,
    'drawing',
    { id: drawing.id, metresPerPixel: 0.005 },
    { metresPerPixel: 0.01 },
  );
  await api.save('drawing', { id: drawing.id, metresPerPixel: 0.02 });
  await reconnect(page);
  await button(page, 'Sync now').tap();
  await expect(
    shown(page, /Now: the drawing is 20.00 m wide\s+Yours: the drawing is 5.00 m wide/),
  ).toBeVisible();
  await button(page, 'Use mine').tap();
  await expect(sheet(page)).toContainText(/10\.00 m.*2\.50 m/);
  await button(sheet(page), 'Change scale').tap();
  await expect.poll(() => api.rows('drawing')).toMatchObject([{ metresPerPixel: 0.005 }]);
  await expect(shown(page, 'Changes to check')).toHaveCount(0);
});

test('a crack and an unfinished one on a deleted drawing are listed, and return with it', async ({
  page,
  server,
  api,
  drawing,
}) => {
  await api.addDrawing({ id: drawing.propertyId }, { name: 'North', metresPerPixel: 0.021 });
  const canvas = await openCanvas(page, server, drawing);
  await cutOff(page);
  await canvas.chooseType('Fine crack');
  await canvas.tap([100, 100], [400, 500]);
  await button(page, 'Done').tap();
  await canvas.tap([600, 200], [800, 300]);
  await api.save('drawing', { id: drawing.id, deleted: true });
  await writesFinished(page);
  await reconnect(page);
  await page.goto(server.url);
  await button(page, '2 to check').tap();
  await expect(shown(page, 'Unfinished plot · Fine crack')).toBeVisible();

  await button(page, 'Put back').tap();
  await page.getByRole('menuitem', { name: 'Test Block A / North' }).tap();
  await expect(sheet(page)).toContainText(/Fine crack: (4\.9|5\.0)\d m → 10\.\d\d m/);
  await button(sheet(page), 'Cancel').tap();
  await button(page, 'Restore the drawing').first().tap();
  await expect(shown(page, 'Changes to check')).toHaveCount(0);
  expect(await api.rows('plot')).toMatchObject([{ drawingId: drawing.id }]);
});

test('a property that is not on the device shows no total until it is', async ({
  page,
  server,
  api,
  drawing,
}) => {
  await api.addPlots(drawing, [{ type: (await api.typesByName())[TILE], at: [[5, 5]], count: 7 }]);
  await api.push(
    'property',
    Array.from({ length: 20 }, (_, index) => ({ name: `Work ${index}` })),
  );
  await signIn(page, server, { path: '/settings' });
  await expect(shown(page, 'Up to date')).toBeVisible();
  await cutOff(page);
  await page.goto(`${server.url}/properties/${drawing.propertyId}`);
  await expect(shown(page, /Not on this device/)).toBeVisible();
  await expect(shown(page, /1 plot/)).toBeVisible();
  await reconnect(page);
  await expect(page.getByTestId('property-totals')).toContainText('7 sheets');
});

test('Settings does not say "Up to date" while the server hangs', async ({ page, server }) => {
  await signIn(page, server, { path: '/settings' });
  await expect(shown(page, 'Up to date')).toBeVisible();
  await page.route('**/api/sync/**', () => {});
  await expect(shown(page, 'Syncing…')).toBeVisible();
  await expect(shown(page, 'Up to date')).toHaveCount(0);
});
