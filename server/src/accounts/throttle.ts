import type { Database } from '../db/tables';
import { digest } from '../digest';
import { ApiError } from '../http/apiError';
import { MINUTE, timestamp } from '../time';

/** How often something may happen. Counts are in the database, so that processes share them. */
export interface Quota {
  subject: string;
  perMinute: number;
}

const tooMany = () => new ApiError(429, 'too-many-attempts', 'Wait a minute and try again.');

export async function refuseIfSpent(db: Database, quotas: Quota[]): Promise<void> {
  for (const { subject, perMinute } of quotas) {
    const spent = await db
      .selectFrom('attempts')
      .select('key')
      .where('key', '=', digest(subject))
      .where('count', '>=', perMinute)
      .where('expiresAt', '>', timestamp())
      .executeTakeFirst();
    if (spent) throw tooMany();
  }
}

/** Counts one attempt, and refuses it if that is one too many. */
export async function spend(db: Database, quotas: Quota[]): Promise<void> {
  for (const { subject, perMinute } of quotas) {
    const key = digest(subject);
    await db
      .deleteFrom('attempts')
      .where('key', '=', key)
      .where('expiresAt', '<=', timestamp())
      .execute();
    const { count } = await db
      .insertInto('attempts')
      .values({ key, count: 1, expiresAt: timestamp(MINUTE) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    if (count > perMinute) throw tooMany();
  }
}
