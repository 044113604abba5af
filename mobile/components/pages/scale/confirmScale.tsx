import {
  needsScale,
  PLAUSIBLE_SHEET_METRES,
  totalsByType,
  type Drawing,
} from '@repair-record/core';
import { choose } from '@/components/common/overlays/choose';
import { confirm } from '@/components/common/overlays/confirm';
import { i18n } from '@/locales';
import { quantityText } from '@/services/quantityText';
import { currentReplica } from '@/services/sync/current';
import { TotalsChange } from './TotalsChange';

export const sheetWidthText = (drawing: Drawing, metresPerPixel: number): string =>
  quantityText(drawing.widthPx * metresPerPixel, 'm');

/** The scale that the member meant, or undefined if they back out. */
export async function questionMillimetres(
  drawing: Drawing,
  { metres, metresPerPixel }: { metres: number; metresPerPixel: number },
) {
  if (drawing.widthPx * metresPerPixel <= PLAUSIBLE_SHEET_METRES) return metresPerPixel;
  const answer = await choose(
    i18n.t('drawings.tooWide', { width: sheetWidthText(drawing, metresPerPixel), typed: metres }),
    [
      {
        label: i18n.t('drawings.useMillimetres', {
          distance: Number((metres / 1000).toPrecision(12)),
        }),
        value: metresPerPixel / 1000,
      },
      { label: i18n.t('drawings.keepMetres', { distance: metres }), value: metresPerPixel },
    ],
  );
  return answer?.value;
}

/** Asks only when figures that were already shown would change. */
export async function confirmNewTotals(drawing: Drawing, metresPerPixel: number): Promise<boolean> {
  const replica = currentReplica();
  const types = replica.types().filter(({ unit }) => needsScale(unit));
  const plots = replica.plotsOf(drawing.id);
  const before = totalsByType(types, [drawing], plots);
  if (drawing.metresPerPixel === null || before.length === 0) return true;
  const after = totalsByType(types, [{ ...drawing, metresPerPixel }], plots);
  return confirm({
    title: i18n.t('drawings.rescaleTitle'),
    message: i18n.t('drawings.rescaleMessage'),
    details: <TotalsChange types={types} before={before} after={after} />,
    action: i18n.t('drawings.rescale'),
  });
}
