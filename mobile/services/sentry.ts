import { makeFetchTransport } from '@sentry/browser';
import { onConnectionChange } from './api/connection';
import { newId } from './newId';
import { KEPT_UNDER } from './storage/keys';
import { keyValue } from './storage/keyValue';
import { itemsOf, scoped } from './storage/scoped';

export { captureException, init, setUser, type ErrorEvent } from '@sentry/react-native';

const MOST_KEPT = 30;
const RETRY_MS = 60_000;

const store = scoped(keyValue, KEPT_UNDER.device.crashReports);
const reports = itemsOf(store);

/**
 * Stores a report first, and removes it once Sentry has answered. Sentry's own offline transport
 * stores one only after a request has failed, which a crashing app does not live to see.
 */
export const storingTransport: typeof makeFetchTransport = (options) => {
  const network = makeFetchTransport(options);
  let storing: Promise<unknown> = Promise.resolve();
  let sending = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendStored() {
    for (const [key, envelope] of await store.readAll('')) {
      if (envelope) await network.send(JSON.parse(envelope));
      await reports.removeItem(key);
    }
  }

  function sendSoon() {
    sending = sending.then(sendStored).catch(() => {
      clearTimeout(retry);
      retry = setTimeout(sendSoon, RETRY_MS);
    });
  }

  async function keep(envelope: unknown) {
    if ((await store.keys('')).length >= MOST_KEPT) return;
    await reports.setItem(newId(), JSON.stringify(envelope));
  }

  sendSoon();
  onConnectionChange(sendSoon);
  return {
    async send(envelope) {
      // The report may be that storage has failed.
      storing = storing
        .then(() => keep(envelope))
        .then(sendSoon, () => network.send(envelope))
        .catch(() => undefined);
      await storing;
      return {};
    },
    flush: (timeout) => storing.then(() => network.flush(timeout)),
  };
};
