import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { invite, verificationLink } from '../../e2e/support/accounts';
import { refusal, send } from './support/http';
import { removeFolder, temporaryFolder, testServer } from './support/server';

const PAGE = '<title>The app</title>';
const webDir = temporaryFolder();

let server;
beforeAll(async () => {
  writeFileSync(join(webDir, 'index.html'), PAGE);
  writeFileSync(join(webDir, 'app.js'), 'repair();'.repeat(1000));
  server = await testServer({}, { webDir });
});
afterAll(async () => {
  await server.remove();
  removeFolder(webDir);
});

test.each(['/', '/properties/1/totals?from=a.b'])(
  '%s is the app, also over plain HTTP',
  async (path) => {
    const reply = await fetch(server.url + path);
    expect(await reply.text()).toBe(PAGE);
    expect(reply.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  },
);

test.each(['/api/nothing', '/earlier-build.js'])('%s is not found', async (path) => {
  const reply = await fetch(server.url + path);
  expect({ status: reply.status, body: await reply.json() }).toMatchObject(
    refusal(404, 'not-found'),
  );
});

test('the verification link returns to the web app if the member signed in there', async () => {
  const account = await invite(server.api, { email: 'desk@example.com' });
  await send(server, null, 'POST', '/session', account, { origin: server.url });
  const reply = await fetch(verificationLink(server, account.email));
  expect([reply.url, await reply.text()]).toEqual([`${server.url}/verify-email?verified`, PAGE]);
});

test('a POST without a body may name any content type', async () => {
  const headers = { 'content-type': 'application/json' };
  const reply = await send(server, server.api, 'POST', '/account/verification', undefined, headers);
  expect(reply.status).toBe(200);
});

test.each(['/app.js', '/api/sync/pull'])('%s travels compressed', async (path) => {
  const reply = await fetch(server.url + path, {
    headers: { 'accept-encoding': 'gzip', authorization: `Bearer ${server.api.token}` },
  });
  expect(reply.headers.get('content-encoding')).toBe('gzip');
  expect((await reply.text()).length).toBeGreaterThan(1024);
});
