import {
  drawnQuantity,
  formatQuantity,
  tapedQuantity,
  type Drawing,
  type Plot,
  type RepairType,
} from '@repair-record/core';
import { i18n } from '@/locales';
import { quantityText } from '@/services/quantityText';

/** "0.43 m", or "0.50 m measured (drawn 0.43)". */
export function plotText(type: RepairType, drawing: Drawing, plot: Plot): string {
  const taped = tapedQuantity(type, plot);
  const drawn = drawnQuantity(type, drawing, plot);
  if (type.unit === 'count') return i18n.t('canvas.editCount', { count: drawn ?? 1 });
  if (taped === null) return quantityText(drawn, type.unit);
  const quantity = quantityText(taped, type.unit);
  return drawn === null
    ? i18n.t('canvas.measured', { quantity })
    : i18n.t('canvas.measuredAndDrawn', { quantity, drawn: formatQuantity(drawn, type.unit) });
}
