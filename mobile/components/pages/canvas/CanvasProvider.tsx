import type { Camera } from '@repair-record/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { toastError, toastHint, toastProblem } from '@/components/common/overlays/toasts';
import { i18n } from '@/locales';
import { describeProblem } from '@/services/describeError';
import { newId } from '@/services/newId';
import { remember, useRemembered } from '@/services/storage/useRemembered';
import { dropEmptyFocus } from '@/services/store/canvasSteps';
import { createCanvasStore, type KeptState } from '@/services/store/canvasStore';
import { currentReplica, save } from '@/services/sync/current';
import { useCanvasPreferences } from './canvasPreferences';
import { useKeptDraft } from './useKeptDraft';

interface Props {
  drawingId: string;
  children: ReactNode;
}

/** The system may end the app behind a locked screen, so these are kept on the device. */
const KEPT = ['draft', 'camera'] as const;

function StoreProvider({ drawingId, children, ...kept }: Props & KeptState) {
  const [store] = useState(() =>
    createCanvasStore(
      {
        drawingId,
        types: () => currentReplica().types(),
        plots: () => currentReplica().plotsOf(drawingId),
        plot: (id) => currentReplica().latest('plot', id),
        savePlot: (plot) => save('plot', plot),
        newId,
        refuse: (problem) => toastProblem(describeProblem(problem)),
        hint: (hint) => toastHint(i18n.t(`canvas.${hint}`)),
      },
      kept,
    ),
  );

  useEffect(() => {
    let last = store.getState();
    return store.subscribe(() => {
      const state = store.getState();
      for (const part of KEPT.filter((name) => state[name] !== last[name])) {
        remember(`${part}/${drawingId}`, state[part]).catch(toastError);
      }
      last = state;
    });
  }, [store, drawingId]);
  useEffect(() => currentReplica().subscribe(() => store.dispatch(dropEmptyFocus())), [store]);
  return <Provider store={store}>{children}</Provider>;
}

/** The tool state of one drawing, beginning where it was left and with any unfinished plot. */
export function CanvasProvider(props: Props) {
  const draft = useKeptDraft(props.drawingId);
  const camera = useRemembered<Camera>(`camera/${props.drawingId}`);
  const loaded = useCanvasPreferences().loaded && draft.loaded && camera.loaded;
  return loaded && <StoreProvider {...props} draft={draft.value} camera={camera.value} />;
}
