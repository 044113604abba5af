import type { Drawing } from '@repair-record/core';
import { confirm } from '@/components/common/overlays/confirm';
import { presentSheet } from '@/components/common/overlays/sheets';
import { i18n } from '@/locales';
import { changedFields } from '@/services/changedFields';
import { save } from '@/services/sync/current';
import { planDeletion } from '@/services/sync/deletion';
import { DrawingForm, type DrawingDetails } from './DrawingForm';

export async function renameDrawing(drawing: Drawing) {
  const details = await presentSheet<DrawingDetails>(i18n.t('drawings.rename'), (close) => (
    <DrawingForm initial={drawing} close={close} />
  ));
  if (details) save('drawing', { id: drawing.id, ...changedFields(drawing, details) });
}

export async function deleteDrawing({ id, name }: Drawing) {
  const { plotCount, carryOut } = planDeletion('drawing', id);
  const plots = i18n.t('common.plots', { count: plotCount });
  const agreed = await confirm({
    title: i18n.t('properties.deleteTitle', { name }),
    message: i18n.t('drawings.deleteMessage', { plots }),
    action: i18n.t('common.delete'),
    destructive: true,
  });
  if (agreed) carryOut();
}
