import { ENTITY_TABLE, type Entity, type Fields, type Row } from './entities';

/** The time of an edit: now, but later than the version it edits, whatever the clock says. */
export function stampAfter(previous: string | undefined, now: number): string {
  return new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
}

/** A fast clock must not win every later conflict, so the server pulls a future time back. */
export function acceptedStamp(sent: string | undefined, stored: string | undefined, now: number) {
  return sent && Date.parse(sent) <= now ? sent : stampAfter(stored, now);
}

const textOf = (value: unknown): string => JSON.stringify(value ?? null);

/** Compares as JSON, for which an absent value is null. The order of keys does not matter. */
export function sameValue(a: unknown, b: unknown): boolean {
  if ((a ?? null) === (b ?? null)) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  return Object.keys({ ...a, ...b }).every((key) =>
    sameValue((a as Fields)[key], (b as Fields)[key]),
  );
}

export const sameContent = (entity: Entity, a: Fields, b: Fields): boolean =>
  ENTITY_TABLE[entity].content.every((field) => sameValue(a[field], b[field]));

/** The content fields that a row, or part of one, has a value for. */
export const fieldsIn = (entity: Entity, row: Fields): string[] =>
  ENTITY_TABLE[entity].content.filter((field) => row[field] !== undefined);

/** The content fields in which `to` differs from `from`, with the values of `to`. */
export const changesBetween = <E extends Entity>(entity: E, from: Row<E>, to: Row<E>) =>
  pickFields(
    to,
    fieldsIn(entity, to).filter(
      (field) => !sameValue((from as Fields)[field], (to as Fields)[field]),
    ),
  ) as Partial<Row<E>>;

export const pickFields = (row: Fields, fields: readonly string[]): Fields =>
  Object.fromEntries(fields.map((field) => [field, row[field] ?? null]));

type Timed = Pick<Row, 'updatedAt' | 'createdAt' | 'fieldTimes'>;

export const fieldTime = (row: Timed, field: string): string =>
  row.fieldTimes?.[field] ?? row.createdAt ?? row.updatedAt;

/**
 * The one merge rule: for each of `fields`, the later write wins. Equal times are settled by value,
 * so the order of arrival never matters. Gives `stored` itself if nothing wins.
 */
export function mergeFields<R extends Fields & Timed>(
  stored: R,
  incoming: Fields & Timed,
  fields: readonly string[],
): R {
  const winners = fields.filter((field) => {
    const [time, storedTime] = [fieldTime(incoming, field), fieldTime(stored, field)];
    return time === storedTime
      ? !sameValue(incoming[field], stored[field]) &&
          textOf(incoming[field]) > textOf(stored[field])
      : time > storedTime;
  });
  if (winners.length === 0) return stored;
  const times = winners.map((field) => [field, fieldTime(incoming, field)] as const);
  return {
    ...stored,
    ...pickFields(incoming, winners),
    createdAt: stored.createdAt ?? stored.updatedAt,
    fieldTimes: { ...stored.fieldTimes, ...Object.fromEntries(times) },
    // Each version is later than the last, so that the newest of several copies can be told.
    updatedAt: stampAfter(stored.updatedAt, Date.parse(incoming.updatedAt)),
  };
}
