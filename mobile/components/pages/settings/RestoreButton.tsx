import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { toastError, toastProblem, toastSuccess } from '@/components/common/overlays/toasts';
import { hasCode } from '@/services/api/ApiError';
import { restoreDeleted } from '@/services/sync/deletion';

export const DELETED = { queryKey: ['deleted'] };

/** Brings back a deleted property or drawing. */
export function RestoreButton({ id, label }: { id: string; label: string }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const restore = useMutation({
    mutationFn: () => restoreDeleted(id),
    onSuccess: () => toastSuccess(t('sync.restored')),
    onError: (error) =>
      hasCode(error, 'not-found') ? toastProblem(t('sync.erased')) : toastError(error),
    onSettled: () => client.invalidateQueries(DELETED),
  });
  return <Button label={label} busy={restore.isPending} onPress={restore.mutate} />;
}
