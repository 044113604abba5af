import {
  needsScale,
  PLAUSIBLE_SHEET_METRES,
  scaleBetween,
  totalsByType,
  type Drawing,
  type Scale,
} from '@repair-record/core';
import { choose } from '@/components/common/overlays/choose';
import { confirm } from '@/components/common/overlays/confirm';
import { i18n } from '@/locales';
import { quantityText } from '@/services/quantityText';
import { currentReplica, save } from '@/services/sync/current';
import { TotalsChange } from './TotalsChange';

export const sheetWidthText = (drawing: Drawing, metresPerPixel: number): string =>
  quantityText(drawing.widthPx * metresPerPixel, 'm');

/** The scale that the member meant, or undefined if they back out. */
async function questionMillimetres(drawing: Drawing, scale: Scale): Promise<Scale | undefined> {
  const { metresPerPixel, calibration } = scale;
  if ('ratio' in calibration || drawing.widthPx * metresPerPixel <= PLAUSIBLE_SHEET_METRES) {
    return scale;
  }
  const typed = calibration.metres;
  const thousandth = Number((typed / 1000).toPrecision(12));
  const answer = await choose(
    i18n.t('drawings.tooWide', { width: sheetWidthText(drawing, metresPerPixel), typed }),
    [
      {
        label: i18n.t('drawings.useMillimetres', { distance: thousandth }),
        value: scaleBetween(drawing, calibration.points, thousandth),
      },
      { label: i18n.t('drawings.keepMetres', { distance: typed }), value: scale },
    ],
  );
  return answer?.value;
}

/** Asks only when figures that were already shown would change. */
export async function confirmNewTotals(
  drawing: Drawing,
  metresPerPixel: number,
  plotsHeld: boolean,
) {
  if (drawing.metresPerPixel === null) return true;
  const question = { title: i18n.t('drawings.rescaleTitle'), action: i18n.t('drawings.rescale') };
  if (!plotsHeld) return confirm({ ...question, message: i18n.t('drawings.rescaleUnseen') });

  const replica = currentReplica();
  const types = replica.types().filter(({ unit }) => needsScale(unit));
  const plots = replica.plotsOf(drawing.id);
  const before = totalsByType(types, [drawing], plots);
  if (before.length === 0) return true;
  const after = totalsByType(types, [{ ...drawing, metresPerPixel }], plots);
  return confirm({
    ...question,
    message: i18n.t('drawings.rescaleMessage'),
    details: <TotalsChange types={types} before={before} after={after} />,
  });
}

/** False if the member backs out of a question. */
export async function saveScale(drawing: Drawing, entered: Scale, plotsHeld: boolean) {
  // Saving an untouched scale again could replace a newer one that has not arrived yet.
  if (entered.metresPerPixel === drawing.metresPerPixel) return true;
  const scale = await questionMillimetres(drawing, entered);
  if (!scale || !(await confirmNewTotals(drawing, scale.metresPerPixel, plotsHeld))) return false;
  save('drawing', { id: drawing.id, ...scale });
  return true;
}
