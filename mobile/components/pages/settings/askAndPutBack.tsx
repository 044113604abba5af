import type { Plot } from '@repair-record/core';
import { Swatch } from '@/components/common/marks/Swatch';
import { choose, type Choice } from '@/components/common/overlays/choose';
import { toastProblem, toastSuccess } from '@/components/common/overlays/toasts';
import { i18n } from '@/locales';
import { plotsToPutBack, putBack, type RefusalGroup } from '@/services/sync/refusals';
import type { Replica } from '@/services/sync/replica/Replica';

async function ask(title: string, options: Choice<string>[], whenNone: string) {
  if (options.length > 0) return (await choose(title, options))?.value;
  toastProblem(whenNone);
  return undefined;
}

async function drawingFor(replica: Replica, { drawingId }: Plot) {
  if (replica.drawing(drawingId)) return drawingId;
  const options = replica
    .properties()
    .flatMap((property) =>
      replica
        .drawingsOf(property.id)
        .map(({ id, name }) => ({ value: id, label: `${property.name} / ${name}` })),
    );
  return ask(i18n.t('sync.chooseDrawing'), options, i18n.t('sync.noDrawing'));
}

async function typeFor(replica: Replica, { repairTypeId, shape }: Plot) {
  const suitable = replica.types().filter((type) => type.shape === shape);
  if (suitable.some(({ id }) => id === repairTypeId)) return repairTypeId;
  const options = suitable
    .filter((type) => !type.archived)
    .map((type) => ({ value: type.id, label: type.name, leading: <Swatch type={type} /> }));
  return ask(i18n.t('sync.chooseType'), options, i18n.t('sync.noType'));
}

/** Asks only for what the plots have lost: their drawing, their type, or both. */
export async function askAndPutBack(replica: Replica, group: RefusalGroup): Promise<void> {
  const [plot] = plotsToPutBack(group);
  const drawingId = await drawingFor(replica, plot);
  const repairTypeId = drawingId && (await typeFor(replica, plot));
  if (!drawingId || !repairTypeId) return;
  putBack(replica, group, { drawingId, repairTypeId });
  toastSuccess(i18n.t('sync.wasPutBack', { count: group.length }));
}
