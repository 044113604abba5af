import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { ApiError } from '@/services/api/ApiError';
import { keyValue } from '@/services/storage/keyValue';
import app from '../app.json';

// Loading Sentry starts a timer that would outlast the tests.
jest.useFakeTimers();
const Sentry = require('@sentry/react-native');
jest.useRealTimers();

const MEMBER_ID = '6f1f0c5e-52a3-4a53-9d0e-0c1d6c2f7a10';
const PERSONAL = ['sato@example.com', 'Harbour View', 'secret-token'];

const received = [];
let reachable = true;
const sentry = createServer(async (incoming, reply) => {
  if (!reachable) return reply.destroy();
  received.push(await text(incoming));
  reply.end('{}');
});
const eventIn = (envelope) => JSON.parse(envelope.split('\n')[2]);
const stored = () => keyValue.readAll('crashReports/');
async function until(condition) {
  while (!(await condition())) await pause(10);
}

beforeAll(async () => {
  await once(sentry.listen(0, '127.0.0.1'), 'listening');
  // jest-expo has no working fetch.
  global.fetch = async (url, { method, body }) => {
    const [reply] = await once(request(url, { method, agent: false }).end(body), 'response');
    return { status: reply.resume().statusCode, headers: new Map() };
  };
  global.__DEV__ = false;
  global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };
});
afterAll(async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  await Sentry.close();
  sentry.close().closeAllConnections();
});

test('without a DSN nothing is started', () => {
  jest.isolateModules(() => {
    const { reportFailure, startCrashReports } = require('@/services/crashReports');
    startCrashReports();
    reportFailure('sync', new ApiError('server-error'));
  });
  expect(Sentry.getClient()).toBeUndefined();
});

test('failures and unhandled errors are reported with no personal data but the member id', async () => {
  ErrorUtils.setGlobalHandler(() => {});
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${sentry.address().port}/1`;
  const { identifyMember, reportFailure, startCrashReports } = require('@/services/crashReports');
  startCrashReports();
  identifyMember(MEMBER_ID);
  const quoted = PERSONAL.join(' ');
  Sentry.addBreadcrumb({ message: quoted });
  Sentry.setContext('screen', { title: quoted });
  Sentry.setTag('search', quoted);

  reportFailure('sync', new ApiError('server-error'));
  reportFailure(
    'export',
    Object.assign(new Error(quoted, { cause: new Error(quoted) }), { code: quoted }),
  );
  reportFailure('export', { quoted });
  await ErrorUtils.getGlobalHandler()(new TypeError(`Cannot read ${quoted}`), false);
  await until(() => received.length === 4);

  const events = received.map(eventIn);
  expect(events[0].release).toBe(`building-repair-record@${app.expo.version}`);
  expect(events.map(({ user }) => user)).toEqual(Array(4).fill({ id: MEMBER_ID }));
  expect(events.map(({ tags }) => tags)).toContainEqual({ task: 'sync', code: 'server-error' });
  const crash = events
    .flatMap(({ exception }) => exception.values)
    .find(({ type }) => type === 'TypeError');
  expect(crash.stacktrace.frames.length).toBeGreaterThan(0);
  expect(events.map(({ sdk }) => sdk.settings.infer_ip)).toEqual(Array(4).fill('never'));
  for (const secret of [...PERSONAL, 'breadcrumbs', 'contexts'])
    expect(received.join()).not.toContain(secret);
});

test('a report made with no connection is stored clean, and sent at the next start', async () => {
  const { reportFailure, startCrashReports } = require('@/services/crashReports');
  await until(async () => (await stored()).length === 0);
  received.length = 0;
  reachable = false;
  const timers = jest.spyOn(global, 'setTimeout');
  reportFailure('storage', new RangeError(PERSONAL.join(' ')));
  const retry = () => timers.mock.calls.findIndex(([, ms]) => ms === 60_000);
  await until(() => retry() >= 0);
  clearTimeout(timers.mock.results[retry()].value);
  const [[, report]] = await stored();
  for (const secret of PERSONAL) expect(report).not.toContain(secret);

  reachable = true;
  startCrashReports();
  await until(async () => (await stored()).length === 0);
  expect(received.map(eventIn)).toMatchObject([{ tags: { task: 'storage' } }]);
});
