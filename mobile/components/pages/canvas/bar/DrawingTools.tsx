import {
  geometryProblem,
  MIN_VERTICES,
  plotQuantity,
  type Drawing,
  type RepairType,
} from '@repair-record/core';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { describeProblem } from '@/services/describeError';
import { quantityText } from '@/services/quantityText';
import { canvasActions, type CanvasState } from '@/services/store/canvasSlice';
import {
  cancelDraft,
  chooseType,
  finishDraft,
  finishRectangle,
} from '@/services/store/canvasSteps';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { usePlot } from '../canvasHooks';
import { BarButton, BarRows, MainButton, shielded } from './BarRows';
import { ModeLabel } from './ModeLabel';
import { plotText } from './plotText';
import { QuantityControl } from './QuantityControl';

interface Props {
  drawing: Drawing;
  type: RepairType;
}

const Tools = memo(function Tools({
  drawing,
  type,
  draft,
  madeId,
}: Props & Pick<CanvasState, 'draft' | 'madeId'>) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const hasVertices = type.shape !== 'point';
  const tracing = useCanvas((state) => state.tracing) && hasVertices;
  const inHand = usePlot(drawing.id, draft ? null : madeId);
  // A colleague may have changed its type.
  const made = inHand?.repairTypeId === type.id ? inHand : undefined;
  const crosses = draft !== null && geometryProblem(draft.shape, draft.points) === 'edges-cross';

  function detail() {
    if (made) return plotText(type, drawing, made);
    if (!draft) return t(tracing ? 'canvas.traceHint' : `canvas.${type.shape}Hint`);
    if (crosses) return describeProblem('edges-cross');
    const count = draft.points.length;
    if (count < MIN_VERTICES[draft.shape]) return t('canvas.vertices', { count });
    const quantity = plotQuantity(type, drawing, { points: draft.points, count: 1 });
    if (quantity === null) return `${t('canvas.vertices', { count })} · ${t('totals.unscaled')}`;
    return t('canvas.soFar', { count, quantity: quantityText(quantity, type.unit) });
  }

  // The pencil stands where the selected plot's bar has no button for a second tap to press.
  const start = (
    <>
      <Button
        look="outlined"
        label={t(draft ? 'common.cancel' : 'canvas.selectMode')}
        onPress={shielded(() => dispatch(draft ? cancelDraft() : chooseType(null)))}
      />
      <IconButton
        icon="pencil-outline"
        tone="primary"
        label={t('canvas.editPlot')}
        disabled={!made}
        onPress={() => dispatch(canvasActions.plotSelected(madeId))}
      />
    </>
  );
  const title = t('canvas.mode', { shape: t(`common.${type.shape}`), name: type.name });
  return (
    <BarRows
      start={start}
      label={
        <ModeLabel
          drawingId={drawing.id}
          {...{ type, title }}
          detail={detail()}
          isProblem={crosses}
        />
      }
    >
      {draft?.shape === 'area' && draft.points.length === 2 ? (
        <BarButton
          icon="rectangle-outline"
          label={t('canvas.rectangle')}
          onPress={shielded(() => dispatch(finishRectangle()))}
        />
      ) : (
        <QuantityControl drawing={drawing} type={type} plot={made} />
      )}
      {hasVertices && (
        <>
          <Button
            on={tracing}
            label={t('canvas.trace')}
            onPress={() => dispatch(canvasActions.traceToggled())}
          />
          <MainButton
            label={t('canvas.done')}
            disabled={!draft}
            onPress={() => dispatch(finishDraft())}
          />
        </>
      )}
    </BarRows>
  );
});

/** The mode bar while a type is chosen. It follows a tap once the mark and the total are painted. */
export function DrawingTools(props: Props) {
  const draft = useDeferredValue(useCanvas((state) => state.draft));
  const madeId = useDeferredValue(useCanvas((state) => state.madeId));
  return <Tools {...props} draft={draft} madeId={madeId} />;
}
