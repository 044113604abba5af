import {
  ENTITY_TABLE,
  fieldsIn,
  isDeleted,
  pickFields,
  sameValue,
  stampAfter,
  type Change,
  type Entity,
  type Fields,
  type Row,
} from '@repair-record/core';
import * as v from 'valibot';
import { SEEN } from '../../changedFields';

/** What a draft changes in the row as this device knows it. Undefined if nothing. */
export function changeFor(
  entity: Entity,
  draft: Fields & { id: string; [SEEN]?: Fields },
  latest: Row | undefined,
  now: number,
): Pick<Change, 'payload' | 'base'> | undefined {
  const { schema, content, parent, together = [], everySaveCounts } = ENTITY_TABLE[entity];
  const { id } = draft;
  const updatedAt = stampAfter(latest?.updatedAt, now);
  const known: Fields = latest ?? {};
  const seen = { ...known, ...draft[SEEN] };
  const given = fieldsIn(entity, draft);
  const partners = latest && given.some((field) => together.includes(field)) ? together : [];
  const drafted = {
    ...known,
    ...pickFields(
      seen,
      fieldsIn(entity, seen).filter((field) => partners.includes(field)),
    ),
    ...pickFields(draft, given),
    id,
    updatedAt,
  };
  // The schema trims as the server will. What it refuses is sent too, and listed once refused.
  const parsed = v.safeParse(schema, drafted);
  const row: Fields = parsed.success ? parsed.output : drafted;

  const changed = given.filter((field) => everySaveCounts || !sameValue(row[field], known[field]));
  if (changed.length === 0) return undefined;
  // The parent tells where the change belongs, also when the row is not at hand.
  const sent = parent && row[parent.field] ? [...changed, parent.field] : [...changed];
  if (changed.some((field) => partners.includes(field))) sent.push(...partners);
  const payload = { id, ...pickFields(row, sent), updatedAt };
  if (!latest) {
    return { payload: parsed.success ? { ...payload, createdAt: updatedAt } : payload, base: {} };
  }
  // An edit relies on the row being there, and a deletion on all that it removes.
  const relied = content.filter(
    (field) => isDeleted(row) || field === 'deleted' || sent.includes(field),
  );
  return { payload, base: pickFields(seen, relied) };
}
