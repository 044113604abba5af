import { geometryProblem, plotQuantity, type Drawing, type RepairType } from '@repair-record/core';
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
import { useCanvas, useCanvasDispatch, useCanvasStore } from '@/services/store/canvasStore';
import { usePlot } from '../canvasHooks';
import { BarButton, BarRows, MainButton, shielded } from './BarRows';
import { ModeLabel } from './ModeLabel';
import { plotText } from './plotText';
import { QuantityControl } from './QuantityControl';

// Each part follows only what it shows, so that a tap renders little more than the label.

interface Props {
  drawing: Drawing;
  type: RepairType;
}

const useHasDraft = () => useCanvas((state) => state.draft !== null);

const madeIdOf = ({ draft, madeId }: CanvasState) => (draft ? null : madeId);

function useMadePlot({ drawing, type }: Props) {
  const plot = usePlot(drawing.id, useCanvas(madeIdOf));
  // A colleague may have changed its type.
  return plot?.repairTypeId === type.id ? plot : undefined;
}

function Label({ drawing, type }: Props) {
  const { t } = useTranslation();
  const draft = useCanvas((state) => state.draft);
  const tracing = useCanvas((state) => state.tracing) && type.shape !== 'point';
  const made = useMadePlot({ drawing, type });
  const crosses = draft !== null && geometryProblem(draft.shape, draft.points) === 'edges-cross';

  function detail() {
    if (made) return plotText(type, drawing, made);
    if (!draft) return t(tracing ? 'canvas.traceHint' : `canvas.${type.shape}Hint`);
    if (crosses) return describeProblem('edges-cross');
    const count = draft.points.length;
    const quantity = plotQuantity(type, drawing, { points: draft.points, count: 1 });
    if (quantity === null) return `${t('canvas.vertices', { count })} · ${t('totals.unscaled')}`;
    return t('canvas.soFar', { count, quantity: quantityText(quantity, type.unit) });
  }

  const title = t('canvas.mode', { shape: t(`common.${type.shape}`), name: type.name });
  return (
    <ModeLabel drawingId={drawing.id} {...{ type, title }} detail={detail()} isProblem={crosses} />
  );
}

function Leave() {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const hasDraft = useHasDraft();
  return (
    <Button
      look="outlined"
      label={t(hasDraft ? 'common.cancel' : 'canvas.selectMode')}
      onPress={shielded(() => dispatch(hasDraft ? cancelDraft() : chooseType(null)))}
    />
  );
}

/** It stands where the selected plot's bar has no button, so that a second tap presses nothing. */
function EditMade() {
  const { t } = useTranslation();
  const { dispatch, getState } = useCanvasStore();
  const hasMade = useCanvas((state) => madeIdOf(state) !== null);
  return (
    <IconButton
      icon="pencil-outline"
      tone="primary"
      label={t('canvas.editPlot')}
      disabled={!hasMade}
      onPress={() => dispatch(canvasActions.plotSelected(getState().madeId))}
    />
  );
}

function Offers(props: Props) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const made = useMadePlot(props);
  const twoCorners = useCanvas(({ draft }) => draft?.shape === 'area' && draft.points.length === 2);
  if (twoCorners) {
    const finish = shielded(() => dispatch(finishRectangle()));
    return <BarButton icon="rectangle-outline" label={t('canvas.rectangle')} onPress={finish} />;
  }
  return <QuantityControl {...props} plot={made} />;
}

function TraceSwitch() {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const tracing = useCanvas((state) => state.tracing);
  const toggle = () => dispatch(canvasActions.traceToggled());
  return <Button on={tracing} label={t('canvas.trace')} onPress={toggle} />;
}

function Done() {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const finish = () => dispatch(finishDraft());
  return <MainButton label={t('canvas.done')} disabled={!useHasDraft()} onPress={finish} />;
}

/** The mode bar while a type is chosen. */
export function DrawingTools(props: Props) {
  const hasVertices = props.type.shape !== 'point';
  return (
    <BarRows
      start={
        <>
          <Leave />
          <EditMade />
        </>
      }
      label={<Label {...props} />}
    >
      <Offers {...props} />
      {hasVertices && <TraceSwitch />}
      {hasVertices && <Done />}
    </BarRows>
  );
}
