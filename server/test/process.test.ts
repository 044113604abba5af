import { once } from 'node:events';
import { request } from 'node:http';
import { connect as openSocket } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addMember, verificationLink } from '../../e2e/support/accounts';
import { connect } from '../../e2e/support/api';
import { ADMIN } from '../../e2e/support/server';
import { readConfig } from '../src/config';
import { change, send } from './support/http';
import { serverProcess } from './support/server';

async function start(settings) {
  const server = await serverProcess(settings);
  onTestFinished(() => server.remove());
  return server;
}

const printed = (server, pattern) => vi.waitUntil(() => server.output.match(pattern), 30_000);

test('the first start prints the address and a random password, once', async () => {
  const server = await start({ ADMIN_PASSWORD: '' });
  const [, password] = await printed(server, /Password: (\S+)/);
  expect(server.output).toContain(server.url);
  await server.stop();
  server.output = '';
  await server.start();
  const api = await connect(server.url, { email: ADMIN.email, password });
  expect(await api.rows('repairType')).toHaveLength(10);
  expect(server.output).not.toContain('Password');
});

test('a bad setting is named, without its value', () => {
  expect(() => readConfig({ PORT: 'http' })).toThrow('PORT');
  expect(() => readConfig({ ADMIN_PASSWORD: 'short' })).toThrow('ADMIN_PASSWORD');
  expect(() => readConfig({ DATABASE_URL: 'user:secret@db' })).toThrow(
    /^(?!.*secret).*DATABASE_URL/,
  );
});

test('SIGTERM lets a push finish, and exits cleanly past an idle connection', async () => {
  const server = await start();
  const { token } = await connect(server.url);
  const idle = openSocket(server.env.PORT, '127.0.0.1').on('error', () => {});
  await once(idle, 'connect');
  const push = request(`${server.url}/api/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(push, 'continue');

  const stopped = server.stop('SIGTERM');
  const isRefusing = () =>
    fetch(`${server.url}/api/health`).then(
      ({ ok }) => !ok,
      () => true,
    );
  await vi.waitUntil(isRefusing, 30_000);
  push.end(JSON.stringify({ changes: [change('property', { name: 'Last in' })] }));
  const [reply] = await once(push, 'response');
  expect(await json(reply)).toMatchObject({ results: [{ status: 'applied' }] });
  await stopped;
  expect(server.process.exitCode).toBe(0);

  await server.start();
  expect(await (await connect(server.url)).rows('property')).toMatchObject([{ name: 'Last in' }]);
});

test('the log holds no password, token or link', async () => {
  const server = await start();
  const api = await connect(server.url);
  const account = await addMember(server, api, { email: 'member@example.com' });
  const [, linkToken] = verificationLink(server, account.email).split('=');
  await send(server, null, 'POST', '/session', { ...account, password: 'a mistyped password' });
  await send(server, api, 'GET', `/no-such-route?token=${linkToken}`);
  await server.stop();
  await printed(server, /running at/);
  for (const secret of [ADMIN.password, account.password, 'mistyped', api.token, linkToken]) {
    expect(server.output).not.toContain(secret);
  }
});
