import { geometryProblem, plotQuantity, type Drawing, type RepairType } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { describeProblem } from '@/services/describeError';
import { quantityText } from '@/services/quantityText';
import { canvasActions } from '@/services/store/canvasSlice';
import { cancelDraft, chooseType, finishDraft } from '@/services/store/canvasSteps';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { ModeLabel } from './ModeLabel';
import { ModeTools } from './ModeTools';

/** The mode bar while a type is chosen. */
export function DrawingTools({ drawing, type }: { drawing: Drawing; type: RepairType }) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const draft = useCanvas((state) => state.draft);
  const tracing = useCanvas((state) => state.tracing);
  const hasVertices = draft !== null || type.shape !== 'point';
  const crosses = draft !== null && geometryProblem(draft.shape, draft.points) === 'edges-cross';

  function detail() {
    if (!draft) return t(tracing && hasVertices ? 'canvas.traceHint' : `canvas.${type.shape}Hint`);
    if (crosses) return describeProblem('edges-cross');
    const count = draft.points.length;
    const quantity = plotQuantity(type, drawing, { points: draft.points, count: 1 });
    if (quantity === null) return `${t('canvas.vertices', { count })} · ${t('totals.unscaled')}`;
    return t('canvas.soFar', { count, quantity: quantityText(quantity, type.unit) });
  }

  return (
    <>
      <Button
        look="outlined"
        label={t(draft ? 'common.cancel' : 'canvas.selectMode')}
        onPress={() => dispatch(draft ? cancelDraft() : chooseType(null))}
      />
      <ModeLabel drawingId={drawing.id} type={type} detail={detail()} isProblem={crosses} />
      {hasVertices && (
        <ModeTools>
          <Button
            on={tracing}
            label={t('canvas.trace')}
            onPress={() => dispatch(canvasActions.traceToggled())}
          />
          <Button
            large
            label={t('canvas.done')}
            disabled={!draft}
            onPress={() => dispatch(finishDraft())}
          />
        </ModeTools>
      )}
    </>
  );
}
