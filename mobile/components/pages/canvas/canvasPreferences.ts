import type { MarkSize } from '@repair-record/core';
import { useCallback, useMemo } from 'react';
import { toastError } from '@/components/common/overlays/toasts';
import { useRemembered } from '@/services/storage/useRemembered';

const DEFAULTS = {
  totalsShown: true,
  legendShown: false,
  legendListsAll: false,
  quantitiesShown: true,
  markSize: 'medium' as MarkSize,
};

type CanvasPreferences = typeof DEFAULTS;

export function useCanvasPreferences() {
  const { loaded, value, remember } = useRemembered<Partial<CanvasPreferences>>('canvas');
  const prefer = useCallback(
    (change: Partial<CanvasPreferences>) =>
      void remember({ ...value, ...change }).catch(toastError),
    [value, remember],
  );
  return useMemo(() => ({ ...DEFAULTS, ...value, loaded, prefer }), [value, loaded, prefer]);
}
