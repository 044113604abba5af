import { expect, test as base } from '@playwright/test';
import { connect } from './api';
import { ADMIN, startServer } from './server';
import { TABLET } from './tablet';

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** The topmost bottom sheet. */
export const sheet = (page) => page.getByRole('dialog').last();

export async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').tap();
  await (await chooser).setFiles(file);
}

export async function submitSignIn(page, { email, password } = ADMIN) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').tap();
}

/** Signs in on a new device, and then opens `path`. */
export async function signIn(page, server, { account = ADMIN, path } = {}) {
  await page.goto(server.url);
  await submitSignIn(page, account);
  await expect(page.getByRole('tab', { name: 'Properties' })).toBeVisible();
  if (path) await page.goto(server.url + path);
}

/** Each test has a server of its own, with a new company. */
export const test = base.extend({
  serverSettings: [{}, { option: true }],
  server: async ({ serverSettings }, use) => {
    const server = await startServer(serverSettings);
    await use(server);
    await server.remove();
  },
  api: async ({ server }, use) => use(await connect(server.url)),
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
  otherDevice: async ({ browser }, use) => {
    const context = await browser.newContext(TABLET);
    await use(await context.newPage());
    await context.close();
  },
});

export { expect };
