import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { deviceNetwork } from '@/services/api/ApiError';
import { createClient, pointAt } from '@/services/api/createClient';

const STALL_MS = 2000;

const routes = {
  async '/api/slow'(reply) {
    for (let sent = 0; sent < 30; sent++) {
      reply.write('x');
      await pause(STALL_MS / 20);
    }
    reply.end();
  },
  '/api/stalled': (reply) => reply.write('x'),
  '/api/silent'() {},
  '/api/cut': (reply) => reply.destroy(),
  '/api/proxied': (reply) => reply.writeHead(502).end('Bad gateway'),
};
const server = createServer((request, reply) => routes[request.url](reply));
const client = createClient();

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  pointAt(client, `http://127.0.0.1:${server.address().port}`).defaults.proxy = false;
});
afterAll(() => void server.close().closeAllConnections());

test('a reply may take longer than the time-out while it keeps coming', async () => {
  expect((await client.get('/slow', { timeout: STALL_MS })).data).toHaveLength(30);
});

test.each(['/stalled', '/silent'])('%s times out', async (path) => {
  await expect(client.get(path, { timeout: 100 })).rejects.toMatchObject({ code: 'offline' });
});

test('a cancelled request is not taken for a lost connection', async () => {
  const request = client.get('/silent', { signal: AbortSignal.timeout(50) });
  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test('an outage is named only where its cause is known', async () => {
  const outageOf = (path) => client.get(path).catch(({ code, outage }) => [code, outage]);
  expect(await outageOf('/proxied')).toEqual(['offline', 'server-down']);
  expect(await outageOf('/cut')).toEqual(['offline', undefined]);
  deviceNetwork.connected = false;
  onTestFinished(() => void (deviceNetwork.connected = true));
  expect(await outageOf('/cut')).toEqual(['offline', 'no-connection']);
});
