import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/common/overlays/confirm';

/** Asks before leaving a page with unsaved input. Returns a way to leave once it is saved. */
export function useDiscardGuard(unsaved: boolean): (leave: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      action: t('common.discard'),
      destructive: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (leave) => {
    saved.current = true;
    leave();
  };
}
