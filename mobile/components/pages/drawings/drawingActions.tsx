import type { Drawing } from '@repair-record/core';
import { confirm } from '@/components/common/overlays/confirm';
import { SheetActions } from '@/components/common/overlays/SheetActions';
import { presentSheet } from '@/components/common/overlays/sheets';
import { i18n } from '@/locales';
import { changedFields } from '@/services/changedFields';
import { currentReplica, save } from '@/services/sync/current';
import { DrawingForm, type DrawingDetails } from './DrawingForm';

export async function renameDrawing(drawing: Drawing) {
  const details = await presentSheet<DrawingDetails>(i18n.t('drawings.rename'), (close) => (
    <DrawingForm initial={drawing} onSubmit={close}>
      {(submit) => (
        <SheetActions action={i18n.t('common.save')} onAction={submit} onCancel={close} />
      )}
    </DrawingForm>
  ));
  if (details) save('drawing', { id: drawing.id, ...changedFields(drawing, details) });
}

export async function deleteDrawing({ id, name }: Drawing) {
  const plots = i18n.t('common.plots', { count: currentReplica().plotsOf(id).length });
  const agreed = await confirm({
    title: i18n.t('properties.deleteTitle', { name }),
    message: i18n.t('drawings.deleteMessage', { plots }),
    action: i18n.t('common.delete'),
    destructive: true,
  });
  if (agreed) save('drawing', { id, deleted: true });
}
