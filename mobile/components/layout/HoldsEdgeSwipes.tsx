import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { toastHint } from '@/components/common/overlays/toasts';
import { i18n } from '@/locales';
import { onBackKey } from '@/services/platform/backKey';

/** Android reports a swipe from the screen's edge as its Back key, and no page can turn that off. */
export function HoldsEdgeSwipes({ children }: { children: ReactNode }) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android')
        return onBackKey(() => toastHint(i18n.t('common.leaveByArrow')));
    }, []),
  );
  return children;
}
