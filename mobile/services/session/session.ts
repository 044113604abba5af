import type { Member, Session } from '@repair-record/core';
import type { AxiosInstance } from 'axios';
import { ApiError, hasCode } from '../api/ApiError';
import { api } from '../api/client';
import { createClient, pointAt } from '../api/createClient';
import { identifyMember, reportFailure } from '../crashReports';
import { createObservable } from '../observable';
import { writePreference } from '../storage/preferences';
import { StorageError } from '../storage/StorageError';
import { setCurrentWorkspace } from '../sync/current';
import { openWorkspace, type Workspace } from '../sync/workspace';
import {
  forgetSession,
  readSession,
  updateSession,
  writeSession,
  type ServerSession,
} from './storedSession';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'unverified' | 'ready';
  /** After signing out, the member who last worked here. */
  member?: Member;
  /** Why the member was signed out, or why their data did not open. */
  error?: unknown;
}

export const sessionState = createObservable<SessionState>({ status: 'loading' });

interface Active {
  session: ServerSession;
  /** Bound to this session, so that work still under way never goes out as the next member. */
  client: AxiosInstance;
  workspace?: Promise<Workspace>;
}

let active: Active | undefined;
let apiInterceptor: number | undefined;
let closing: Promise<unknown> = Promise.resolve();

function endWhenRefused(client: AxiosInstance, owner: Active): number {
  return client.interceptors.response.use(undefined, async (error: unknown) => {
    if (hasCode(error, 'signed-out', 'account-disabled') && active === owner) await end(error);
    throw error;
  });
}

async function begin(session: ServerSession): Promise<void> {
  const { serverUrl, token, member } = session;
  const owner: Active = { session, client: pointAt(createClient(), serverUrl, token) };
  active = owner;
  endWhenRefused(owner.client, owner);
  pointAt(api, serverUrl, token);
  if (apiInterceptor !== undefined) api.interceptors.response.eject(apiInterceptor);
  apiInterceptor = endWhenRefused(api, owner);
  identifyMember(member.id);
  await show(owner);
}

async function show(owner: Active): Promise<void> {
  if (!owner.session.member.emailVerified) {
    return sessionState.set({ status: 'unverified', member: owner.session.member });
  }
  try {
    owner.workspace ??= closing.then(() =>
      // Checking after each sync brings a changed role.
      openWorkspace(owner.session.member.id, owner.client, checkAccountQuietly),
    );
    const workspace = await owner.workspace;
    if (active !== owner) return;
    setCurrentWorkspace(workspace);
    sessionState.set({ status: 'ready', member: owner.session.member });
  } catch (error) {
    if (active !== owner) return;
    active = undefined;
    showUnreadable(error, owner.session.member);
  }
}

function showUnreadable(cause: unknown, member?: Member): void {
  const error =
    cause instanceof StorageError ? cause : new StorageError('device-storage-unreadable', cause);
  reportFailure('storage', error);
  sessionState.set({ status: 'signedOut', member, error });
}

/** The member's data, with anything unsent, stays on the device for their next sign-in. */
async function end(error?: unknown): Promise<void> {
  if (!active) return;
  const { session, workspace } = active;
  active = undefined;
  pointAt(api, session.serverUrl);
  identifyMember(undefined);
  const disabled = hasCode(error, 'account-disabled');
  // The session goes last, so that a device that is turned off meanwhile hears again why it ended.
  closing = Promise.resolve(workspace?.then(({ close }) => close({ disabled })))
    .finally(() => forgetSession(session))
    .catch((failure: unknown) => reportFailure('storage', failure));
  await closing;
  sessionState.set({ status: 'signedOut', member: session.member, error });
}

/** Takes up the stored session, once however often it is called. It needs no connection. */
export async function resumeSession(): Promise<void> {
  try {
    await closing;
    const session = await readSession();
    if (active) await show(active);
    else if (session) await begin(session);
    else {
      // A remount keeps the server's reason on the screen; a retry clears the storage's.
      const { member, error } = sessionState.get();
      sessionState.set({
        status: 'signedOut',
        member,
        error: error instanceof ApiError ? error : undefined,
      });
    }
  } catch (error) {
    showUnreadable(error);
  }
}

export async function signIn(
  serverUrl: string,
  credentials: { email: string; password: string },
): Promise<void> {
  const { data } = await pointAt(createClient(), serverUrl).post<Session>('/session', credentials);
  const session = { serverUrl, token: data.token, member: data.member };
  await end();
  await writePreference('serverUrl', serverUrl).catch((error: unknown) =>
    reportFailure('storage', error),
  );
  await writeSession(session).catch((error: unknown) => {
    throw new StorageError('device-storage-failed', error);
  });
  await begin(session);
}

/** Asks the server how the account stands now, and moves on if it has been verified. */
export async function checkAccount(): Promise<Member | undefined> {
  const owner = active;
  if (!owner) return undefined;
  const { member } = (await owner.client.get<{ member: Member }>('/session')).data;
  if (active === owner && JSON.stringify(member) !== JSON.stringify(owner.session.member)) {
    owner.session = { ...owner.session, member };
    await Promise.all([show(owner), updateSession(owner.session)]);
  }
  return member;
}

/** For checks that repeat, where a failure only means waiting for the next. */
export const checkAccountQuietly = (): void => void checkAccount().catch(() => null);

export async function signOut(): Promise<void> {
  const client = active?.client;
  await end();
  // With no connection the token cannot be revoked, but this device no longer holds it.
  void client?.delete('/session').catch(() => null);
}
