import app from '../app.json';
import { hasCode } from './api/ApiError';
import type * as Sentry from './sentry';

// Without a DSN the bundler leaves Sentry out of the app.
const sentry: typeof Sentry | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('./sentry')
  : undefined;

const CODE = /^[a-z-]{1,40}$/;

/**
 * Builds the report from what is known to be safe. An error's message can quote a name or a note,
 * so only its type and stack leave the device.
 */
function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, debug_meta } = event;
  const { task, code } = event.tags ?? {};
  return {
    type: undefined,
    ...{ event_id, timestamp, level, platform, release, dist, environment, debug_meta },
    tags: { task, code },
    user: { id: event.user?.id },
    sdk: { name: event.sdk?.name, version: event.sdk?.version, settings: { infer_ip: 'never' } },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        value: code?.toString(),
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: {
          frames: stacktrace?.frames?.map((frame) => ({
            filename: frame.filename,
            function: frame.function,
            lineno: frame.lineno,
            colno: frame.colno,
          })),
        },
      })),
    },
  };
}

export function startCrashReports(): void {
  sentry?.init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    release: `${app.expo.slug}@${app.expo.version}`,
    transport: sentry.storingTransport,
    // The native SDKs send reports of their own, with device details that `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'BrowserSession'),
    beforeSend: withoutPersonalData,
  });
}

export const identifyMember = (id: string | undefined): void => sentry?.setUser(id ? { id } : null);

/** Does nothing unless a DSN is set. */
export function reportFailure(task: 'sync' | 'export' | 'storage', error: unknown): void {
  if (hasCode(error, 'offline', 'cancelled')) return;
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  sentry?.captureException(error, { tags: { task, code: CODE.test(code) ? code : undefined } });
}
