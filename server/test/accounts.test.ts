import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { addMember, invite, verificationLink } from '../../e2e/support/accounts';
import { connect } from '../../e2e/support/api';
import { DAY, MINUTE } from '../src/time';
import { refusal, send } from './support/http';
import { testServer } from './support/server';

let server, api;
beforeAll(async () => {
  server = await testServer();
  ({ api } = server);
});
afterAll(() => server.remove());
afterEach(() => vi.useRealTimers());

const signIn = (account, from) =>
  send(server, null, 'POST', '/session', account, from && { 'x-forwarded-for': from });
const check = (session) => send(server, session, 'GET', '/session');

async function signedInMember(email, role) {
  const account = await addMember(server, api, { email, role });
  return { ...account, ...(await signIn(account)).body };
}

describe('signing in', () => {
  test('ignores case, width and stray spaces in the address, until signing out', async () => {
    const { password } = await addMember(server, api, { email: 'Sato@Example.com' });
    const { body: session } = await signIn({ email: ' SATO＠example.com　', password });
    expect((await check(session)).body.member).toMatchObject({
      email: 'sato@example.com',
      status: 'active',
    });
    await send(server, session, 'DELETE', '/session');
    expect(await check(session)).toMatchObject(refusal(401, 'signed-out'));
  });

  test('slows down wrong passwords for one address, alike whether it exists or not', async () => {
    const target = await addMember(server, api, { email: 'target@example.com' });
    const colleague = await addMember(server, api, { email: 'colleague@example.com' });
    vi.setSystemTime(Date.now());
    async function guess(email) {
      const replies = [];
      for (let i = 0; i < 7; i++)
        replies.push(await signIn({ email, password: 'wrong' }, '192.0.2.1'));
      return replies;
    }
    const replies = await guess(target.email);
    expect(replies.map(({ status }) => status)).toEqual([401, 401, 401, 401, 401, 429, 429]);
    expect(await guess('nobody@example.com')).toEqual(replies);

    expect(await signIn(target, '192.0.2.1')).toMatchObject(refusal(429, 'too-many-attempts'));
    expect((await signIn(colleague, '192.0.2.1')).status).toBe(200);
    expect((await signIn(target, '192.0.2.2')).status).toBe(200);
    vi.setSystemTime(Date.now() + MINUTE);
    expect((await signIn(target, '192.0.2.1')).status).toBe(200);
  });

  test('counts wrong passwords sent at once from many networks', async () => {
    vi.setSystemTime(Date.now());
    const wrong = { email: 'spread@example.com', password: 'wrong' };
    const replies = await Promise.all(
      Array.from({ length: 25 }, (_, i) => signIn(wrong, `192.0.2.${i}`)),
    );
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(15);
  });
});

describe('verifying', () => {
  test('a link works twice, with no token, and also after a newer one was sent', async () => {
    const account = await invite(api, { email: 'new@example.com' });
    const { body: session } = await signIn(account);
    expect(session.member).toMatchObject({ status: 'invited', emailVerified: false });
    const link = verificationLink(server, account.email);
    await send(server, session, 'POST', '/account/verification');
    expect(verificationLink(server, account.email)).not.toBe(link);

    for (let opened = 0; opened < 2; opened++) {
      const page = await (await fetch(link)).text();
      expect(page).toContain('is verified');
      expect(page).toContain('url=repairrecord://verify-email');
    }
    expect((await check(session)).body.member).toMatchObject({
      status: 'active',
      emailVerified: true,
    });
  });

  test('an expired or cut-off link verifies nobody, and says what to do', async () => {
    const account = await invite(api, { email: 'late@example.com' });
    const link = verificationLink(server, account.email);
    expect((await fetch(link.slice(0, -1))).status).toBe(410);
    vi.setSystemTime(Date.now() + 8 * DAY);
    expect(await (await fetch(link)).text()).toContain('Resend');
    expect((await signIn(account)).body.member.emailVerified).toBe(false);
  });

  test('resending says whether a link went out', async () => {
    const { body: session } = await signIn(await invite(api, { email: 'quick@example.com' }));
    const resendBothWays = async () => [
      (await send(server, session, 'POST', '/account/verification')).body,
      await api.call('POST', `/members/${session.member.id}/verification`),
    ];
    expect(await resendBothWays()).toEqual([{ mailSent: true }, { mailSent: true }]);
    const link = verificationLink(server, 'quick@example.com');
    await fetch(link);
    expect(await resendBothWays()).toEqual([{ mailSent: false }, { mailSent: false }]);
    expect(verificationLink(server, 'quick@example.com')).toBe(link);
  });

  test('resending cannot flood a mailbox', async () => {
    vi.setSystemTime(Date.now());
    const { body: session } = await signIn(await invite(api, { email: 'eager@example.com' }));
    const resend = async () =>
      (await send(server, session, 'POST', '/account/verification')).status;
    const statuses = await Promise.all(Array.from({ length: 6 }, resend));
    expect(statuses.sort()).toEqual([200, 200, 200, 200, 429, 429]);
  });
});

describe('members', () => {
  const update = (caller, { id }, fields) =>
    send(server, caller, 'PATCH', `/members/${id}`, fields);

  test('a removed invitation leaves no password, session or link, and frees its address', async () => {
    const account = await invite(api, { email: 'typo@example.com' });
    const { body: session } = await signIn(account);
    await api.call('DELETE', `/members/${session.member.id}`);
    expect(await signIn(account)).toMatchObject(refusal(401, 'wrong-password'));
    expect(await check(session)).toMatchObject(refusal(401, 'signed-out'));
    expect((await fetch(verificationLink(server, account.email))).status).toBe(410);
    expect((await signIn(await invite(api, account))).status).toBe(200);
  });

  test('a verified member cannot be removed, and stays signed in', async () => {
    const session = await signedInMember('stays@example.com');
    expect(await send(server, api, 'DELETE', `/members/${session.member.id}`)).toMatchObject(
      refusal(409, 'already-verified'),
    );
    expect((await check(session)).status).toBe(200);
  });

  test('an address has one account', async () => {
    const again = await send(server, api, 'POST', '/members', {
      email: 'ADMIN@example.com',
      role: 'member',
    });
    expect(again).toMatchObject(refusal(409, 'email-taken'));
  });

  test('a disabled member is told so, and signs in afresh once enabled', async () => {
    const leaver = await signedInMember('leaver@example.com');
    expect((await update(api, leaver.member, { disabled: true })).body.member.status).toBe(
      'disabled',
    );
    expect(await check(leaver)).toMatchObject(refusal(403, 'account-disabled'));
    expect(await signIn(leaver)).toMatchObject(refusal(403, 'account-disabled'));
    expect(await signIn({ ...leaver, password: 'wrong' })).toMatchObject(
      refusal(401, 'wrong-password'),
    );

    await update(api, leaver.member, { disabled: false });
    expect((await check(leaver)).status).toBe(401);
    expect((await signIn(leaver)).status).toBe(200);
  });

  test('the last active administrator stays, even when two step down at once', async () => {
    const first = await server.addCompany();
    const { member } = await first.call('GET', '/session');
    const account = await invite(first, { email: 'second@other.example', role: 'admin' });
    for (const fields of [{ disabled: true }, { role: 'member' }]) {
      expect(await update(first, member, fields)).toMatchObject(refusal(409, 'last-admin'));
    }
    await fetch(verificationLink(server, account.email));
    const { body: second } = await signIn(account);
    const replies = await Promise.all([
      update(first, member, { role: 'member' }),
      update(second, second.member, { role: 'member' }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('passwords', () => {
  test('changing it needs the current one, and signs out other devices', async () => {
    const here = await signedInMember('changer@example.com');
    const elsewhere = await connect(server.url, here);
    const changeTo = (newPassword, currentPassword = here.password) =>
      send(server, here, 'POST', '/account/password', { currentPassword, newPassword });
    expect(await changeTo('a new password', 'wrong')).toMatchObject(refusal(400, 'wrong-password'));
    expect((await changeTo('short')).body.message).toContain('password-too-short');
    await changeTo('a new password');
    expect([(await check(here)).status, (await check(elsewhere)).status]).toEqual([200, 401]);
    expect((await signIn(here)).status).toBe(401);
    expect((await signIn({ ...here, password: 'a new password' })).status).toBe(200);
  });

  test("an administrator's reset ends the old password and its sessions", async () => {
    const forgetful = await signedInMember('forgetful@example.com');
    const { password } = await api.call('POST', `/members/${forgetful.member.id}/password`);
    expect([(await check(forgetful)).status, (await signIn(forgetful)).status]).toEqual([401, 401]);
    expect((await signIn({ ...forgetful, password })).status).toBe(200);
  });

  test('passwords, tokens and links are stored only as hashes', async () => {
    const { email, password, token } = await signedInMember('secret@example.com');
    const rows = ['members', 'sessions', 'verificationLinks'].map((table) =>
      server.context.db.selectFrom(table).selectAll().execute(),
    );
    const stored = JSON.stringify(await Promise.all(rows));
    expect(stored).toContain(email);
    for (const secret of [password, token, verificationLink(server, email).split('=')[1]]) {
      expect(stored).not.toContain(secret);
    }
  });
});
