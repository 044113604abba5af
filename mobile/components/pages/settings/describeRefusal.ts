import {
  ENTITY_TABLE,
  fieldsIn,
  isDeleted,
  parentIdOf,
  plotQuantity,
  sameValue,
  type Drawing,
  type Entity,
  type Fields,
  type Measured,
  type Plot,
  type Shape,
  type Unit,
} from '@repair-record/core';
import { i18n } from '@/locales';
import { quantityText, unitName } from '@/services/quantityText';
import { isEdit, knownRow, rowOf, type RefusalGroup } from '@/services/sync/refusals';
import type { Replica } from '@/services/sync/replica/Replica';
import type { Refusal } from '@/services/sync/replica/types';

function nameOf(replica: Replica, entity: Entity, id: unknown): string {
  const row = knownRow(replica, entity, String(id));
  return String(row?.name ?? row?.item ?? '');
}

/** "Block A / North elevation". */
export function placeOf(replica: Replica, entity: Entity, row: Fields): string {
  const { parent } = ENTITY_TABLE[entity];
  const id = parentIdOf(entity, row);
  const above = parent && id && knownRow(replica, parent.entity, id);
  if (!above) return '';
  const names = [placeOf(replica, parent.entity, above), nameOf(replica, parent.entity, id)];
  return names.filter(Boolean).join(' / ');
}

/** Vertices are told by what they measure. */
function drawnText(replica: Replica, plot: Plot): string {
  const type = replica.latest('repairType', plot.repairTypeId);
  const drawing = knownRow(replica, 'drawing', plot.drawingId) as Drawing | undefined;
  const [{ x, y }] = plot.points;
  const spot = i18n.t('sync.spot', { x: Math.round(x * 100), y: Math.round(y * 100) });
  if (!type || !drawing?.widthPx || type.shape === 'point' || type.shape !== plot.shape)
    return spot;
  const quantity = plotQuantity(type, drawing, { ...plot, measured: null });
  return `${quantityText(quantity, type.unit)}, ${spot}`;
}

function valueText(replica: Replica, entity: Entity, row: Fields, field: string): string {
  const value = row[field];
  if (value === null || value === undefined || value === '') return i18n.t('sync.blank');
  if (typeof value === 'boolean') return i18n.t(value ? 'sync.yes' : 'sync.no');
  if (field === 'repairTypeId') return nameOf(replica, 'repairType', value);
  if (field === 'points') return drawnText(replica, row as Plot);
  if (field === 'measured') return `${Object.values(value as Measured).join(' × ')} m`;
  if (field === 'metresPerPixel') {
    const metres = (Number(value) * Number(row.widthPx)).toFixed(2);
    return i18n.t('sync.sheetWidth', { metres });
  }
  if (field === 'shape' || field === 'symbol') return i18n.t(`common.${value as Shape}`);
  if (field === 'unit' && entity === 'repairType') return unitName(value as Unit);
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** A field that has no label is one that members do not type or choose. */
const labelOf = (field: string): string => i18n.t(`sync.field_${field}`, { defaultValue: '' });

/** The fields that a change gave, or in a conflict, the one that it is about. */
function fieldLines(replica: Replica, refusal: Refusal): string[] {
  const { entity, payload } = refusal.change;
  const { quiet = [] } = ENTITY_TABLE[entity];
  const other = rowOf(refusal);
  const fields = fieldsIn(entity, payload);
  const text = (row: Fields, field: string) => valueText(replica, entity, row, field);
  if (
    refusal.reason !== 'overruled' &&
    refusal.reason !== 'replaced' &&
    refusal.reason !== 'adjusted'
  ) {
    if (isDeleted(payload)) return [i18n.t('sync.deletion')];
    return fields
      .filter(
        (field) => labelOf(field) && (other[field] || (isEdit(refusal) && field !== 'deleted')),
      )
      .map((field) => `${labelOf(field)}: ${text(other, field)}`);
  }
  const kept: Fields = replica.latest(entity, payload.id) ?? refusal.row ?? {};
  return fields
    .filter((field) => !quiet.includes(field) && !sameValue(kept[field], other[field]))
    .flatMap((field) => [
      `${labelOf(field) || field}`,
      i18n.t('sync.keptValue', { value: text(kept, field) }),
      i18n.t(refusal.reason === 'replaced' ? 'sync.theirValue' : 'sync.yourValue', {
        value: text(other, field),
      }),
    ]);
}

function plotLines(replica: Replica, group: RefusalGroup): string[] {
  const [first] = group;
  const rows = group.map(rowOf);
  const lines = (...fields: string[]) =>
    fields
      .filter((field) => rows[0][field])
      .map((field) => `${labelOf(field)}: ${valueText(replica, 'plot', rows[0], field)}`);
  if (first.reason === 'overruled' || first.reason === 'replaced') {
    return [
      ...('points' in first.change.payload ? [] : lines('points')),
      ...fieldLines(replica, first),
    ];
  }
  if (isDeleted(rows[0])) return [i18n.t('sync.deletion')];
  if (group.length > 1) return rows.map(({ note }) => String(note ?? ''));
  return lines('points', rows[0].shape === 'point' ? 'count' : 'measured', 'note');
}

export function describeRefusal(replica: Replica, group: RefusalGroup) {
  const { entity } = group[0].change;
  const row = rowOf(group[0]);
  const isPlot = entity === 'plot';
  const title = isPlot
    ? [
        i18n.t('common.plots', { count: group.length }),
        nameOf(replica, 'repairType', row.repairTypeId),
      ]
    : [i18n.t(`sync.${entity}`), nameOf(replica, entity, row.id)];
  const lines = isPlot ? plotLines(replica, group) : fieldLines(replica, group[0]);
  return {
    title: title.filter(Boolean).join(' · '),
    content: [placeOf(replica, entity, row), ...lines].filter(Boolean).join('\n'),
  };
}
