import { noteField, type Drawing, type Plot, type RepairType } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { typeChoice } from '@/components/common/marks/typeChoice';
import { choose } from '@/components/common/overlays/choose';
import { dateTimeText } from '@/services/dateText';
import { canvasActions } from '@/services/store/canvasSlice';
import { editPlot, type PlotEdit } from '@/services/store/canvasSteps';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { plotAtSpot } from '@/services/store/canvasTouches';
import { useOrigin } from '@/services/sync/authors';
import { useRepairTypes } from '@/services/sync/hooks';
import { askForText } from './askForText';
import { BarButton, BarRows, MainButton, shielded } from './BarRows';
import { ModeLabel } from './ModeLabel';
import { plotText } from './plotText';
import { QuantityControl } from './QuantityControl';

export interface PlotProps {
  drawing: Drawing;
  plot: Plot;
  type: RepairType;
}

/** The mode bar while a plot is selected. Delete stands furthest from where Done does. */
export function PlotEditor({ drawing, plot, type }: PlotProps) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const types = useRepairTypes();
  const offeredSpot = useCanvas((state) => state.offeredSpot);
  const { author, madeAt } = useOrigin(plot);
  const edit = (change: PlotEdit) => dispatch(editPlot(plot.id, change));

  const changeType = async () => {
    const sameShape = types.filter(
      (other) => other.shape === type.shape && (!other.archived || other === type),
    );
    const choice = await choose(t('canvas.changeType'), sameShape.map(typeChoice), type.id);
    if (choice) edit({ repairTypeId: choice.value });
  };
  const changeNote = async () => {
    const note = await askForText({
      label: t('canvas.note'),
      initial: plot.note,
      rule: noteField,
      multiline: true,
    });
    if (note !== undefined) edit({ note });
  };

  const deselect = shielded(() => dispatch(canvasActions.plotSelected(null)));
  return (
    <BarRows
      selected
      start={<IconButton icon="close" label={t('canvas.deselect')} onPress={deselect} />}
      label={
        <ModeLabel
          drawingId={drawing.id}
          type={type}
          title={t('canvas.selected', { name: type.name })}
          detail={plotText(type, drawing, plot)}
          note={plot.note}
          origin={[dateTimeText(madeAt), author].filter(Boolean).join(' · ')}
        />
      }
    >
      <IconButton
        icon="trash-can-outline"
        tone="danger"
        label={t('canvas.deletePlot')}
        onPress={shielded(() => edit({ deleted: true }))}
      />
      <BarButton icon="swap-horizontal" label={t('canvas.changeType')} onPress={changeType} />
      <BarButton icon="note-text-outline" label={t('canvas.note')} onPress={changeNote} />
      <QuantityControl drawing={drawing} type={type} plot={plot} />
      {offeredSpot && (
        <MainButton
          label={t('canvas.plotHere')}
          onPress={shielded(() => dispatch(plotAtSpot(offeredSpot)))}
        />
      )}
    </BarRows>
  );
}
