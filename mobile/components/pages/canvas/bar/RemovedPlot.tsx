import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { canvasActions } from '@/services/store/canvasSlice';
import { undo } from '@/services/store/canvasSteps';
import { useCanvasDispatch } from '@/services/store/canvasStore';
import { BarRows, MainButton, shielded } from './BarRows';
import { ModeLabel } from './ModeLabel';
import type { PlotProps } from './PlotEditor';
import { plotText } from './plotText';

/** The mode bar after Delete, until the next touch. */
export function RemovedPlot({ drawing, plot, type }: PlotProps) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const close = shielded(() => dispatch(canvasActions.plotSelected(null)));
  return (
    <BarRows
      start={<IconButton icon="close" label={t('common.close')} onPress={close} />}
      label={
        <ModeLabel
          drawingId={drawing.id}
          type={type}
          title={t('canvas.removed', { name: type.name })}
          detail={plotText(type, drawing, plot)}
        />
      }
    >
      <MainButton label={t('canvas.undoDelete')} onPress={shielded(() => dispatch(undo()))} />
    </BarRows>
  );
}
