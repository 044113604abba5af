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
  const { id, entity, payload, base, resent } = change;
  if (resent || (hasChildren(entity) && isDeleted(payload))) return [];
  const { parent, quiet = [], together = [] } = ENTITY_TABLE[entity];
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
  // Fields that belong together make one conflict, under the name of the first.
  const leadOf = (field: string) => (together.includes(field) ? together[0] : field);
  const leads = (fields: string[]) => [...new Set(told(fields).map(leadOf))];
  const valuesOf = (source: Fields, lead: string) =>
    pickFields(
      source,
      written.filter((field) => leadOf(field) === lead),
    );

  const isNew = payload.createdAt && Object.keys(unseen).length === 0;
  if (isNew && told(lost).length > 0) return [conflict(id, 'adjusted', pickFields(mine, lost))];
  const conflicts = [
    ...leads(lost).map((lead) => conflict(lead, 'overruled', valuesOf(mine, lead))),
    ...leads(replaced).map((lead) =>
      conflict(`${lead}/${id}`, 'replaced', valuesOf({ ...base, ...unseen }, lead)),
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
