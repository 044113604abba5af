import type { Session } from '@repair-record/core';
import { KEPT_UNDER } from '../storage/keys';
import { readSecret, removeSecret, writeSecret } from '../storage/secrets';
import { parsed } from '../sync/replica/storedFormat';

const KEY = KEPT_UNDER.session;

export interface ServerSession extends Session {
  serverUrl: string;
}

export const readSession = async () => parsed<ServerSession>(await readSecret(KEY));

export const writeSession = (session: ServerSession) => writeSecret(KEY, JSON.stringify(session));

/** Another browser tab may have signed out, or in as someone else, since. */
const isStored = async ({ token }: ServerSession) => (await readSession())?.token === token;

export async function updateSession(session: ServerSession): Promise<void> {
  if (await isStored(session)) await writeSession(session);
}

export async function forgetSession(session: ServerSession): Promise<void> {
  if (await isStored(session)) await removeSecret(KEY);
}
