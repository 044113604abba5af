import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { refusal, send } from './support/http';
import { testServer } from './support/server';

const SMTP_PASSWORD = 'p@ss/word';
const inbox = [];
let refusing = false;

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) =>
    password === SMTP_PASSWORD ? done(null, { user: username }) : done(new Error('Wrong password')),
  async onData(stream, { envelope }, done) {
    const message = await text(stream);
    if (refusing) return done(new Error('Mailbox unavailable'));
    inbox.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, message });
    done();
  },
});

let server;
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await testServer({
    SMTP_URL: `smtp://mailer:${encodeURIComponent(SMTP_PASSWORD)}@127.0.0.1:${smtp.server.address().port}`,
    PUBLIC_URL: 'https://repairs.example.com/',
    COMPANY_NAME: '山田建設',
    COMPANY_LANGUAGE: 'ja',
  });
});
afterAll(async () => {
  await server.remove();
  await new Promise((resolve) => smtp.close(resolve));
});

const inviteMember = (email) => server.api.call('POST', '/members', { email, role: 'member' });

function bodyOf({ message }) {
  const body = message.slice(message.indexOf('\r\n\r\n'));
  if (message.includes('Encoding: base64')) return Buffer.from(body, 'base64').toString();
  return decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('=', '%'));
}

test("an invitation is mailed in the company's language, with a link and no password", async () => {
  const { password, mailSent } = await inviteMember('sato@example.com');
  expect(mailSent).toBe(true);
  expect(inbox).toMatchObject([{ from: 'no-reply@repairs.example.com', to: 'sato@example.com' }]);
  const body = bodyOf(inbox[0]);
  expect(body).toContain('山田建設 から');
  expect(body).not.toContain(password);

  const [, path] = body.match(/https:\/\/repairs\.example\.com\/api(\/verify\S+)/);
  expect((await send(server, null, 'GET', path)).body).toContain('確認しました');
  expect(await server.api.call('GET', '/members')).toMatchObject({
    mailDelivery: 'smtp',
    members: [{ role: 'admin' }, { email: 'sato@example.com', status: 'active' }],
  });
});

test('a mail failure is reported, keeps the account, and can be retried', async () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  refusing = true;
  const { member, mailSent } = await inviteMember('suzuki@example.com');
  expect(mailSent).toBe(false);
  const retry = () => send(server, server.api, 'POST', `/members/${member.id}/verification`);
  expect(await retry()).toMatchObject(refusal(502, 'mail-failed'));
  expect(log.mock.calls.join()).toContain('Mailbox unavailable');
  expect(log.mock.calls.join()).not.toMatch(/token=|mailer:/);

  refusing = false;
  expect((await retry()).status).toBe(200);
  expect(inbox.at(-1).to).toBe('suzuki@example.com');
});
