import { knownQuantity, type Plot, type TypeTotal } from '@repair-record/core';
import { Swatch } from '@/components/common/marks/Swatch';
import { choose, type Choice } from '@/components/common/overlays/choose';
import { confirm } from '@/components/common/overlays/confirm';
import { toastProblem, toastSuccess } from '@/components/common/overlays/toasts';
import { i18n } from '@/locales';
import { quantityText } from '@/services/quantityText';
import {
  plotsToPutBack,
  putBack,
  totalsBeforeAndAfter,
  type RefusalGroup,
} from '@/services/sync/refusals';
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

/** Asks for what the plots have lost, drawing or type, and shows what that does to their quantity. */
export async function askAndPutBack(replica: Replica, group: RefusalGroup): Promise<void> {
  const plots = plotsToPutBack(group);
  const drawing = replica.drawing((await drawingFor(replica, plots[0])) ?? '');
  const type = drawing && replica.latest('repairType', (await typeFor(replica, plots[0])) ?? '');
  if (!drawing || !type) return;
  const { before, after } = totalsBeforeAndAfter(replica, plots, { drawing, type });
  const text = (total: TypeTotal | undefined) =>
    total ? quantityText(knownQuantity(total), type.unit) : i18n.t('sync.unknown');
  const count = plots.length;
  const agreed = await confirm({
    title: i18n.t('sync.putBackTitle', { count, name: drawing.name }),
    message: `${type.name}: ${text(before)} → ${text(after)}`,
    action: i18n.t('sync.putBack'),
  });
  if (!agreed) return;
  await putBack(replica, group, { drawing, type });
  toastSuccess(i18n.t('sync.wasPutBack', { count }));
}
