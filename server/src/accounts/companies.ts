import { starterTypes, type Language } from '@repair-record/core';
import { randomUUID } from 'node:crypto';
import type { Database } from '../db/tables';
import { ApiError } from '../http/apiError';
import { writeRows } from '../sync/records';
import { timestamp } from '../time';
import { addMember } from './members';
import { hashPassword, newPassword } from './secrets';

export interface SignIn {
  email: string;
  password: string;
}

interface NewCompany {
  name: string;
  language: Language;
  /** The administrator's. */
  email: string;
  password?: string;
}

/** A company with the starter types and one verified administrator. */
export async function createCompany(
  db: Database,
  { name, language, email, password = newPassword() }: NewCompany,
): Promise<SignIn> {
  const passwordHash = await hashPassword(password);
  const companyId = randomUUID();
  const now = timestamp();
  await db.transaction().execute(async (tx) => {
    await tx
      .insertInto('companies')
      .values({ id: companyId, name, language, createdAt: now, epoch: randomUUID(), lastSeq: 0 })
      .execute();
    const admin = await addMember(tx, {
      companyId,
      email,
      passwordHash,
      role: 'admin',
      verified: true,
    });
    const types = starterTypes(language).map((type) => ({
      id: randomUUID(),
      updatedAt: now,
      ...type,
      companyId,
      createdBy: admin.id,
    }));
    await writeRows(tx, companyId, 'repairType', types);
  });
  return { email, password };
}

export async function createFirstCompany(
  db: Database,
  company: NewCompany,
): Promise<SignIn | undefined> {
  if (await db.selectFrom('companies').select('id').limit(1).executeTakeFirst()) return undefined;
  return createCompany(db, company).catch((error: unknown) => {
    // Another process, started at the same moment, made it.
    if (error instanceof ApiError && error.code === 'email-taken') return undefined;
    throw error;
  });
}
