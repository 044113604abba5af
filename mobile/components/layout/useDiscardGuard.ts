import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { confirmDiscard } from '@/components/common/overlays/confirm';
import { warnOnUnload } from '@/services/platform/warnOnUnload';

/** Asks before leaving a page with unsaved input. Returns a way to leave once it is saved. */
export function useDiscardGuard(unsaved: boolean): (leave: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  useEffect(() => (unsaved ? warnOnUnload() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (leave) => {
    saved.current = true;
    leave();
  };
}
