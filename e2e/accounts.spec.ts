import { addMember, invite, verificationLink } from './support/accounts';
import { connect } from './support/api';
import { button, expect, sheet, signIn, submitSignIn, test } from './support/app';
import { ADMIN } from './support/server';

const EMAIL = 'surveyor@example.com';

const tab = (page, name) => page.getByRole('tab', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function signInUnverified(page, server, api) {
  await page.goto(server.url);
  await submitSignIn(page, await invite(api, { email: EMAIL }));
  await expect(heading(page, 'Verify Email')).toBeVisible();
}

const storedText = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await result(indexedDB.open('repair-record'));
    return (await result(database.transaction('values').objectStore('values').getAll())).join();
  });

async function manage(page, email, action) {
  await button(page, new RegExp(email)).tap();
  await page.getByRole('menuitem', { name: action }).tap();
}

test('acceptance 1: an unverified account is let in once its link is confirmed', async ({
  page,
  server,
  api,
}) => {
  // Stops the screen's own periodic check, so that it is the button that lets the member in.
  await page.addInitScript(() => (window.setInterval = () => 0));
  await signInUnverified(page, server, api);
  await expect(page.getByText(EMAIL)).toBeVisible();
  await button(page, "I've verified").tap();
  await expect(page.getByText('The e-mail address is not verified yet.')).toBeVisible();

  await fetch(verificationLink(server, EMAIL));
  await button(page, "I've verified").tap();
  await expect(heading(page, 'Properties')).toBeVisible();
  await expect(tab(page, 'Members')).toHaveCount(0);
});

test('a resent link, opened twice in another tab, lets both tabs in', async ({
  page,
  server,
  api,
}) => {
  await signInUnverified(page, server, api);
  const firstLink = verificationLink(server, EMAIL);
  await page.route(
    '**/api/account/verification',
    (route) => route.fulfill({ status: 502, json: { code: 'mail-failed' } }),
    { times: 1 },
  );
  await button(page, 'Resend').tap();
  await expect(page.getByText('The e-mail could not be sent.')).toBeVisible();
  await button(page, 'Resend').tap();
  await expect(page.getByText('A new link has been sent.')).toBeVisible();
  expect(verificationLink(server, EMAIL)).not.toBe(firstLink);

  const opened = await page.context().newPage();
  for (let time = 0; time < 2; time++) {
    await opened.goto(verificationLink(server, EMAIL));
    await expect(heading(opened, 'Properties')).toBeVisible();
  }
  await expect(heading(page, 'Properties')).toBeVisible();
});

test('a link opened on another device says that it worked', async ({
  page,
  otherDevice,
  server,
  api,
}) => {
  await signInUnverified(page, server, api);
  await otherDevice.goto(verificationLink(server, EMAIL));
  await expect(otherDevice.getByText('Your e-mail address is verified.')).toBeVisible();
  await expect(button(otherDevice, 'Sign in')).toBeVisible();
  await expect(heading(page, 'Properties')).toBeVisible();
});

test("an invitation's password is shown even if its sheet is closed, and it can be removed", async ({
  page,
  server,
}) => {
  await signIn(page, server, { path: '/members' });
  await button(page, 'Invite').tap();
  await sheet(page).getByLabel('E-mail').fill(EMAIL);
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route('**/api/members', (route) => held.then(() => route.continue()));
  await button(page, 'Send invitation').tap();
  await expect(button(page, 'Cancel')).toBeDisabled();
  await page.keyboard.press('Escape');
  await button(page, 'Discard').tap();
  await expect(sheet(page)).toHaveCount(0);
  answer();
  await expect(page.getByTestId('issued-password')).toBeVisible();
  await button(sheet(page), 'Close').tap();

  await manage(page, EMAIL, 'Remove invitation');
  await button(sheet(page), 'Remove invitation').tap();
  await expect(page.getByText(EMAIL)).toHaveCount(0);
});

test('the Members screen says what did happen', async ({ page, server, api }) => {
  await invite(api, { email: EMAIL });
  await signIn(page, server, { path: '/members' });
  await button(page, new RegExp(EMAIL)).tap();
  await fetch(verificationLink(server, EMAIL));
  await page.getByRole('menuitem', { name: 'Resend verification link' }).tap();
  await expect(page.getByText('This address is verified already')).toBeVisible();
  await expect(button(page, new RegExp(EMAIL))).toContainText('Active');

  await manage(page, ADMIN.email, 'Reset password');
  await expect(sheet(page)).toContainText('You stay signed in here');
});

test('a browser is asked to keep the data, and signing out offline asks first', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.asked = true)));
  await signIn(page, server, { path: '/settings' });
  await expect.poll(() => page.evaluate(() => window.asked)).toBe(true);
  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Sign out').tap();
  await expect(sheet(page)).toContainText('You cannot sign in again');
  await button(sheet(page), 'Cancel').tap();
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('sign-in names what is wrong, and forgives case and spaces', async ({ page, server }) => {
  await page.goto(server.url);
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an e-mail address.',
    'Enter the password.',
  ]);
  await submitSignIn(page, { ...ADMIN, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('The e-mail address or password is wrong.');
  await submitSignIn(page, { ...ADMIN, email: ' Admin@Example.com ' });
  await expect(heading(page, 'Properties')).toBeVisible();
});

test('an administrator invites a member and resets their password', async ({ page, server }) => {
  await signIn(page, server, { path: '/members' });
  await expect(page.getByText(/e-mails are not sent/)).toBeVisible();
  await button(page, 'Invite').tap();
  await sheet(page).getByLabel('E-mail').fill(ADMIN.email);
  await button(page, 'Send invitation').tap();
  await expect(sheet(page).getByText('This address already has an account.')).toBeVisible();
  await sheet(page).getByLabel('E-mail').fill(EMAIL);
  await button(page, 'Send invitation').tap();
  const readPassword = async () => {
    const password = await page.getByTestId('issued-password').textContent();
    await button(sheet(page), 'Close').tap();
    return { email: EMAIL, password };
  };
  const issued = await readPassword();
  await expect(button(page, new RegExp(EMAIL))).toContainText('Invited');
  await connect(server.url, issued);

  await manage(page, EMAIL, 'Reset password');
  await button(sheet(page), 'Reset password').tap();
  await connect(server.url, await readPassword());
  await expect(connect(server.url, issued)).rejects.toThrow('wrong-password');
});

test("a changed role and a disabled account reach the member's device", async ({
  page,
  otherDevice,
  server,
  api,
}) => {
  const account = await addMember(server, api, { email: EMAIL });
  await signIn(otherDevice, server, { account, path: '/settings' });
  await signIn(page, server, { path: '/members' });
  await manage(page, ADMIN.email, 'Make member');
  await button(sheet(page), 'Make member').tap();
  await expect(
    page.getByText('The company needs at least one active administrator.'),
  ).toBeVisible();

  await manage(page, EMAIL, 'Make administrator');
  await expect(tab(otherDevice, 'Members')).toBeVisible();

  await expect.poll(() => storedText(otherDevice)).toContain('Fine crack');
  await manage(page, EMAIL, 'Disable');
  await button(sheet(page), 'Disable').tap();
  const refusal = otherDevice.getByText('Account disabled, contact your administrator');
  await expect(refusal).toBeVisible();
  expect(await storedText(otherDevice)).not.toMatch(/Fine crack|admin@/);
  await otherDevice.reload();
  await submitSignIn(otherDevice, account);
  await expect(refusal).toBeVisible();

  await manage(page, EMAIL, 'Enable');
  await expect(button(page, new RegExp(EMAIL))).toContainText('Active');
  await submitSignIn(otherDevice, account);
  await expect(tab(otherDevice, 'Properties')).toBeVisible();
});

test('Settings changes the password, remembers the language, and signs out', async ({
  page,
  server,
}) => {
  const password = 'another long password';
  await signIn(page, server, { path: '/settings' });
  await button(page, 'Change password').tap();
  await page.getByLabel('New password').fill(password);
  await button(page, 'Show characters').last().tap();
  await expect(page.getByLabel('New password')).toHaveJSProperty('type', 'text');
  await page.getByLabel('Current password').fill('not the password');
  await button(page, 'Save').tap();
  await expect(page.getByText('The current password is wrong.')).toBeVisible();
  await page.getByLabel('Current password').fill(ADMIN.password);
  await button(page, 'Save').tap();
  await expect(page.getByText('Password changed.')).toBeVisible();
  await connect(server.url, { ...ADMIN, password });

  await page.getByRole('radio', { name: '日本語' }).tap();
  await button(page, 'サインアウト').tap();
  await expect(button(page, 'サインイン')).toBeVisible();
  await page.reload();
  await expect(button(page, 'サインイン')).toBeVisible();
});
