import type { Member, Role } from '@repair-record/core';
import { randomUUID } from 'node:crypto';
import { flag, type Database } from '../db/tables';
import { writeAsCompany } from '../db/transactions';
import { ApiError, notFound } from '../http/apiError';
import { timestamp } from '../time';
import { hashPassword } from './secrets';

export const selectMembers = (db: Database) =>
  db
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .select(['members.id', 'companyId', 'email', 'role', 'disabled', 'emailVerified'])
    .select(['name as companyName', 'language as companyLanguage']);

type MemberRow = Awaited<ReturnType<ReturnType<typeof selectMembers>['execute']>>[number];

export function toMember({ disabled, emailVerified, ...fields }: MemberRow): Member {
  const status = disabled ? 'disabled' : emailVerified ? 'active' : 'invited';
  return { ...fields, status, emailVerified: emailVerified === 1 };
}

/** Throws `not-found` unless the company has that member. */
export async function getMember(db: Database, companyId: string, id: string): Promise<Member> {
  const query = selectMembers(db).where('companyId', '=', companyId).where('members.id', '=', id);
  return toMember(await query.executeTakeFirstOrThrow(notFound));
}

interface NewMember {
  companyId: string;
  email: string;
  role: Role;
  passwordHash: string;
  verified: boolean;
}

export async function addMember(db: Database, { verified, ...fields }: NewMember): Promise<Member> {
  const row = { ...fields, id: randomUUID(), createdAt: timestamp() };
  await db
    .insertInto('members')
    .values({ ...row, disabled: 0, emailVerified: flag(verified) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError(409, 'email-taken', 'This address already has an account.'),
    );
  return getMember(db, row.companyId, row.id);
}

export function updateMember(
  db: Database,
  { companyId, id }: Member,
  change: { role?: Role; disabled?: boolean },
): Promise<Member> {
  return writeAsCompany(db, companyId, async (tx) => {
    const before = await getMember(tx, companyId, id);
    const wasDisabled = before.status === 'disabled';
    const { role = before.role, disabled = wasDisabled } = change;
    await tx
      .updateTable('members')
      .set({ role, disabled: flag(disabled) })
      .where('id', '=', id)
      .execute();
    await selectMembers(tx)
      .where((eb) => eb.and({ companyId, role: 'admin', disabled: 0, emailVerified: 1 }))
      .executeTakeFirstOrThrow(
        () => new ApiError(409, 'last-admin', 'The company needs an active administrator.'),
      );
    // Sessions outlive disabling only to tell their devices why. A lost tablet stays signed out.
    if (wasDisabled && !disabled)
      await tx.deleteFrom('sessions').where('memberId', '=', id).execute();
    return getMember(tx, companyId, id);
  });
}

/** Only an account that was never verified can go: no row can name it as its author. */
export function removeInvitation(db: Database, { companyId, id }: Member): Promise<void> {
  return writeAsCompany(db, companyId, async (tx) => {
    await tx.deleteFrom('sessions').where('memberId', '=', id).execute();
    await tx.deleteFrom('verificationLinks').where('memberId', '=', id).execute();
    await tx
      .deleteFrom('members')
      .where((eb) => eb.and({ id, emailVerified: 0 }))
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError(409, 'already-verified', 'A verified member can only be disabled.'),
      );
  });
}

/** Signs the member out everywhere, but for the session that is kept. */
export async function setPassword(
  db: Database,
  memberId: string,
  password: string,
  keptTokenHash = '',
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('members').set({ passwordHash }).where('id', '=', memberId).execute();
    await tx
      .deleteFrom('sessions')
      .where('memberId', '=', memberId)
      .where('tokenHash', '!=', keptTokenHash)
      .execute();
  });
}
