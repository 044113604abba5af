import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { toastError, toastProblem } from '@/components/common/overlays/toasts';
import { describeProblem } from '@/services/describeError';
import { newId } from '@/services/newId';
import { createCanvasStore } from '@/services/store/canvasStore';
import { currentReplica, save } from '@/services/sync/current';
import { useCanvasPreferences } from './canvasPreferences';
import { useKeptDraft } from './useKeptDraft';

interface Props {
  drawingId: string;
  children: ReactNode;
}

function StoreProvider({
  drawingId,
  children,
  kept,
}: Props & { kept: ReturnType<typeof useKeptDraft> }) {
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
      },
      kept.value,
    ),
  );

  // The system may end the app behind a locked screen, so each vertex is kept on the device.
  const { remember } = kept;
  useEffect(() => {
    let stored = store.getState().draft;
    return store.subscribe(() => {
      const { draft } = store.getState();
      if (draft !== stored) remember((stored = draft)).catch(toastError);
    });
  }, [store, remember]);

  return <Provider store={store}>{children}</Provider>;
}

/** The tool state of one drawing, beginning with any plot that was left unfinished. */
export function CanvasProvider(props: Props) {
  const kept = useKeptDraft(props.drawingId);
  const { loaded } = useCanvasPreferences();
  return loaded && kept.loaded && <StoreProvider {...props} kept={kept} />;
}
