import type { MailOutcome } from '@repair-record/core';
import { api } from '../api/client';

const BRIEF_WAIT = { timeout: 3000 };

/** Asks now, since the last sync may be older than the loss of the connection. */
export const serverAnswers = (): Promise<boolean> =>
  api.get('/health', BRIEF_WAIT).then(
    () => true,
    () => false,
  );

/** Nothing is sent to a member who has verified meanwhile. */
export const resendVerification = async () =>
  (await api.post<MailOutcome>('/account/verification', {})).data;

export const changePassword = (change: { currentPassword: string; newPassword: string }) =>
  api.post('/account/password', change);
