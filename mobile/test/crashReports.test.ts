import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { ApiError } from '@/services/api/ApiError';

// Loading Sentry starts a timer that would outlast the tests.
jest.useFakeTimers();
const Sentry = require('@sentry/react-native');
jest.useRealTimers();

const MEMBER_ID = '6f1f0c5e-52a3-4a53-9d0e-0c1d6c2f7a10';
const PERSONAL = ['sato@example.com', 'Harbour View', 'secret-token'];

const received = [];
const sentry = createServer(async (incoming, reply) => {
  received.push(await text(incoming));
  reply.end('{}');
});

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
  sentry.close();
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
  while (received.length < 4) await Sentry.flush();

  const events = received.map((envelope) => JSON.parse(envelope.split('\n')[2]));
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
