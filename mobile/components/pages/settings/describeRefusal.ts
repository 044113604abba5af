import type { Change, Entity, Plot } from '@repair-record/core';
import { i18n } from '@/locales';
import type { RefusalGroup } from '@/services/sync/refusals';
import type { Replica } from '@/services/sync/replica/Replica';

/** The fields that a member types or chooses. */
const SHOWN_FIELDS = [
  'name',
  'siteLabel',
  'notes',
  'shape',
  'colour',
  'symbol',
  'item',
  'spec',
  'unit',
  'contractQty',
  'unitPrice',
  'metresPerPixel',
  'normalisedText',
] as const;

/** A row that the server never took is known only from its own refusal. */
function nameOf(replica: Replica, entity: Entity, id: string): string | undefined {
  const row =
    replica.latest(entity, id) ??
    replica.refused().find(({ change }) => change.payload.id === id)?.change.payload;
  if (row && 'item' in row) return row.item;
  return row && 'name' in row ? row.name : undefined;
}

function describePlots(replica: Replica, plot: Plot, group: RefusalGroup) {
  const propertyId = replica.latest('drawing', plot.drawingId)?.propertyId ?? '';
  const place = [
    nameOf(replica, 'property', propertyId),
    nameOf(replica, 'drawing', plot.drawingId),
  ];
  const notes = group.map(({ change }) => (change.entity === 'plot' ? change.payload.note : ''));
  return {
    title: [
      i18n.t('common.plots', { count: group.length }),
      nameOf(replica, 'repairType', plot.repairTypeId),
    ],
    lines: [place.filter(Boolean).join(' / '), ...notes],
  };
}

function describeFields(
  replica: Replica,
  { entity, payload }: Exclude<Change, { entity: 'plot' }>,
) {
  const values: Record<string, unknown> = payload;
  const filled = SHOWN_FIELDS.filter((field) => values[field]);
  return {
    title: [i18n.t(`sync.${entity}`), nameOf(replica, entity, payload.id)],
    lines: filled.map((field) => `${i18n.t(`sync.${field}`)}: ${String(values[field])}`),
  };
}

export function describeRefusal(replica: Replica, group: RefusalGroup) {
  const { change } = group[0];
  const { title, lines } =
    change.entity === 'plot'
      ? describePlots(replica, change.payload, group)
      : describeFields(replica, change);
  return { title: title.filter(Boolean).join(' · '), content: lines.filter(Boolean).join('\n') };
}
