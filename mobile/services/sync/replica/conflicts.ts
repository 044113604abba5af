import {
  ENTITY_TABLE,
  fieldsIn,
  hasChildren,
  isDeleted,
  pickFields,
  sameValue,
  type Change,
  type Fields,
} from '@repair-record/core';
import type { Answer, Conflict, Refusal } from './types';

/** What the member must be told of a change that was merged, each under a name within its row. */
export function conflictsOf({ change, row, lost = [], unseen = {} }: Answer): [string, Refusal][] {
  const { id, entity, payload, resent } = change;
  if (resent || (hasChildren(entity) && isDeleted(payload))) return [];
  const { parent, quiet = [] } = ENTITY_TABLE[entity];
  const mine: Fields = payload;
  const written = fieldsIn(entity, mine).filter((field) => field !== parent?.field);
  const replaced = written.filter(
    (field) => field in unseen && !lost.includes(field) && !sameValue(unseen[field], mine[field]),
  );
  const told = (fields: string[]) => fields.filter((field) => !quiet.includes(field));
  const conflict = (name: string, reason: Conflict, values: Fields): [string, Refusal] => [
    name,
    { change: { id, entity, payload: { id: payload.id, ...values } } as Change, reason, row },
  ];
  // A quiet field goes along with the value that it was saved with.
  const valuesOf = (source: Fields, field: string, among: string[]) =>
    pickFields(source, [field, ...among.filter((other) => quiet.includes(other))]);

  const isNew = payload.createdAt && Object.keys(unseen).length === 0;
  if (isNew && told(lost).length > 0) return [conflict(id, 'adjusted', pickFields(mine, lost))];
  const conflicts = [
    ...told(lost).map((field) => conflict(field, 'overruled', valuesOf(mine, field, lost))),
    ...told(replaced).map((field) =>
      conflict(`${field}/${id}`, 'replaced', valuesOf(unseen, field, replaced)),
    ),
  ];
  if (!isDeleted(row)) return conflicts;
  if (isDeleted(unseen) && !written.includes('deleted')) {
    conflicts.push(conflict('deleted', 'edited-deleted', { deleted: false }));
  } else if (isDeleted(mine) && !isDeleted(unseen) && told(Object.keys(unseen)).length > 0) {
    conflicts.push(conflict('deleted', 'deleted-edited', { deleted: false }));
  }
  return conflicts;
}
