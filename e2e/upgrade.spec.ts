import { readFileSync } from 'node:fs';
import { button, expect, sheet, test } from './support/app';

const fixture = JSON.parse(
  readFileSync(new URL('../mobile/test/fixtures/deviceStore1.json', import.meta.url), 'utf8'),
);

test("a browser opens the first release's data offline, though the server's address changed", async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/api/health`);
  await page.evaluate(async ({ secrets, values, files }) => {
    const session = { ...JSON.parse(secrets['session.1']), serverUrl: location.origin };
    localStorage.setItem('session.1', JSON.stringify(session));
    const request = indexedDB.open('repair-record', 1);
    request.onupgradeneeded = () => {
      const [valueStore, fileStore] = ['values', 'files'].map((name) =>
        request.result.createObjectStore(name),
      );
      for (const [key, value] of Object.entries(values)) valueStore.put(value, key);
      for (const [key, text] of Object.entries(files))
        fileStore.put(new TextEncoder().encode(text).buffer, key);
    };
    await new Promise((resolve) => (request.onsuccess = resolve));
  }, fixture);
  await page.route('**/api/**', (route) => route.abort());

  await page.goto(server.url);
  await button(page, /Test Block A/).tap();
  for (const text of ['Renamed offline', 'Roof plan', '4.20'])
    await expect(page.getByText(text).first()).toBeVisible();

  await page.goto(`${server.url}/settings`);
  await button(page, 'サインアウト').tap();
  await expect(sheet(page)).toContainText('未送信の変更が4件');
});
