import type { Member } from '@repair-record/core';
import type { Database, Tables } from '../db/tables';
import { digest } from '../digest';
import { ApiError } from '../http/apiError';
import { timestamp } from '../time';
import type { SignIn } from './companies';
import { getMember, selectMembers, toMember } from './members';
import { newToken, passwordMatches } from './secrets';
import { refuseIfSpent, spend } from './throttle';

export function refuseDisabled(member: Member): void {
  if (member.status === 'disabled') {
    throw new ApiError(403, 'account-disabled', 'Account disabled, contact your administrator');
  }
}

/**
 * Wrong passwords are counted per e-mail address, known or not, and never per network alone: one
 * person's slips do not stop the office, and a guesser elsewhere does not stop that person.
 */
export async function memberOfPassword(
  db: Database,
  { email, password }: SignIn,
  clientAddress: string,
): Promise<Member | undefined> {
  const quotas = [
    { subject: `password ${email} from ${clientAddress}`, perMinute: 5 },
    { subject: `password ${email}`, perMinute: 15 },
  ];
  await refuseIfSpent(db, quotas);
  const account = await db
    .selectFrom('members')
    .select(['id', 'companyId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(password, account?.passwordHash)) || !account) {
    await spend(db, quotas);
    return undefined;
  }
  // Guesses sent all at once pass the first check together.
  await refuseIfSpent(db, quotas);
  return getMember(db, account.companyId, account.id);
}

/** A session has no end date: a tablet may be offline for weeks. */
export async function openSession(
  db: Database,
  memberId: string,
  client: Tables['sessions']['client'],
): Promise<string> {
  const token = newToken();
  const session = { tokenHash: digest(token), memberId, client, createdAt: timestamp() };
  await db.insertInto('sessions').values(session).execute();
  return token;
}

export async function memberOfToken(db: Database, token: string): Promise<Member | undefined> {
  const row = await selectMembers(db)
    .innerJoin('sessions', 'sessions.memberId', 'members.id')
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();
  return row && toMember(row);
}
