import type { Member } from '@repair-record/core';
import type { AppContext } from '../context';
import type { Database } from '../db/tables';
import { digest } from '../digest';
import { ApiError } from '../http/apiError';
import { logError } from '../log';
import { DAY, timestamp } from '../time';
import { sendMail } from './mail';
import { getMember } from './members';
import { newToken } from './secrets';
import { spend } from './throttle';
import { LINK_DAYS, VERIFICATION_TEXT } from './verificationText';

/**
 * Resolves false, sending nothing, for a member who is verified already. Earlier links stay good,
 * since people open whichever mail arrives first.
 */
export async function mailVerificationLink(
  { db, config }: AppContext,
  member: Member,
  serverUrl: string,
): Promise<boolean> {
  if (member.emailVerified) return false;
  await spend(db, [{ subject: `mail ${member.id}`, perMinute: 5 }]);
  const token = newToken();
  const expiresAt = timestamp(LINK_DAYS * DAY);
  await db
    .insertInto('verificationLinks')
    .values({ tokenHash: digest(token), memberId: member.id, expiresAt })
    .execute();
  const { subject, body } = VERIFICATION_TEXT[member.companyLanguage];
  try {
    await sendMail(config, {
      from: config.mailFrom ?? `Building Repair Record <no-reply@${new URL(serverUrl).hostname}>`,
      to: member.email,
      subject,
      text: body(member.companyName, `${serverUrl}/api/verify?token=${token}`),
    });
    return true;
  } catch (error) {
    logError('Sending mail', error);
    throw new ApiError(502, 'mail-failed', 'The e-mail could not be sent.');
  }
}

/** A link works until it expires, however often: mail scanners open it before people do. */
export async function verifyByLink(db: Database, token: string): Promise<Member | undefined> {
  const links = db
    .selectFrom('verificationLinks')
    .select('memberId')
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', timestamp());
  const verified = await db
    .updateTable('members')
    .set({ emailVerified: 1 })
    .where('id', 'in', links)
    .returning(['id', 'companyId'])
    .executeTakeFirst();
  return verified && getMember(db, verified.companyId, verified.id);
}
