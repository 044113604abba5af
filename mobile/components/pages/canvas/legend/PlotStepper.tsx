import type { Plot } from '@repair-record/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Inline } from '@/components/common/Inline';
import { Text } from '@/components/common/Text';
import { colours } from '@/constants/theme';
import { canvasActions } from '@/services/store/canvasSlice';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { usePlots } from '@/services/sync/hooks';

/** From left to right, the same on every device. */
const acrossTheWall = ({ points: [a] }: Plot, { points: [b] }: Plot) => a.x - b.x || a.y - b.y;

interface Props {
  drawingId: string;
  typeId: string;
  onVisit: (plot: Plot) => void;
}

export function PlotStepper({ drawingId, typeId, onVisit }: Props) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const all = usePlots(drawingId);
  const plots = useMemo(
    () => all.filter(({ repairTypeId }) => repairTypeId === typeId).sort(acrossTheWall),
    [all, typeId],
  );
  const selectedId = useCanvas((state) => state.selectedId);
  const isDrawing = useCanvas((state) => state.draft !== null);
  const index = plots.findIndex(({ id }) => id === selectedId);
  const count = plots.length;
  const disabled = isDrawing || count === 0;

  const visit = (plot: Plot) => {
    dispatch(canvasActions.plotSelected(plot.id));
    onVisit(plot);
  };

  return (
    <Inline style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        tone="primary"
        label={t('legend.previous')}
        disabled={disabled}
        onPress={() => visit(plots[(index > 0 ? index : count) - 1])}
      />
      <Text role="status" size="value" weight="medium">
        {index < 0
          ? t('common.plots', { count })
          : t('legend.position', { position: index + 1, count })}
      </Text>
      <IconButton
        icon="chevron-right"
        tone="primary"
        label={t('legend.next')}
        disabled={disabled}
        onPress={() => visit(plots[(index + 1) % count])}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between', borderTopWidth: 1, borderColor: colours.track },
});
