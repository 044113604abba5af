import type { Plot } from '@repair-record/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { LiveText } from '@/components/common/LiveText';
import { Text } from '@/components/common/Text';
import { sizes } from '@/constants/theme';
import { canvasActions } from '@/services/store/canvasSlice';
import { useCanvas, useCanvasDispatch } from '@/services/store/canvasStore';
import { usePlots } from '@/services/sync/hooks';

/** From left to right, the same on every device. */
const acrossTheWall = ({ points: [a] }: Plot, { points: [b] }: Plot) => a.x - b.x || a.y - b.y;

function FocusTools({ drawingId, typeId }: { drawingId: string; typeId: string }) {
  const { t } = useTranslation();
  const dispatch = useCanvasDispatch();
  const all = usePlots(drawingId);
  const { plots, otherTypeIds } = useMemo(
    () => ({
      plots: all.filter((plot) => plot.repairTypeId === typeId).sort(acrossTheWall),
      otherTypeIds: [...new Set(all.map((plot) => plot.repairTypeId))].filter(
        (id) => id !== typeId,
      ),
    }),
    [all, typeId],
  );
  const selectedId = useCanvas((state) => state.selectedId);
  const isDrawing = useCanvas((state) => state.draft !== null);
  const alone = useCanvas((state) => otherTypeIds.every((id) => state.hiddenTypeIds.includes(id)));
  const index = plots.findIndex(({ id }) => id === selectedId);
  const count = plots.length;
  const disabled = isDrawing || count === 0;
  const visit = (at: number) => dispatch(canvasActions.plotVisited(plots[at]));

  return (
    <>
      <Button
        on={alone}
        label={t('legend.only')}
        disabled={otherTypeIds.length === 0}
        onPress={() => dispatch(canvasActions.typesHidden(alone ? [] : otherTypeIds))}
        style={styles.only}
      />
      <IconButton
        icon="chevron-left"
        tone="primary"
        label={t('legend.previous')}
        disabled={disabled}
        onPress={() => visit((index > 0 ? index : count) - 1)}
      />
      <LiveText role="status" size="value" weight="medium" numberOfLines={2} style={styles.words}>
        {index < 0
          ? t('common.plots', { count })
          : t('legend.position', { position: index + 1, count })}
      </LiveText>
      <IconButton
        icon="chevron-right"
        tone="primary"
        label={t('legend.next')}
        disabled={disabled}
        onPress={() => visit((index + 1) % count)}
      />
    </>
  );
}

/** What can be done with the type in front. It keeps its room while there is none. */
export function FocusBar({ drawingId, style }: { drawingId: string; style: ViewStyle }) {
  const { t } = useTranslation();
  const typeId = useCanvas((state) => state.focusTypeId);
  const height = Math.max(sizes.touch, 36 * useWindowDimensions().fontScale) + 8;
  return (
    <View style={[styles.bar, style, { height }]}>
      {typeId ? (
        <FocusTools drawingId={drawingId} typeId={typeId} />
      ) : (
        <Text size="label" tone="secondaryText" numberOfLines={2} style={styles.words}>
          {t('legend.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  only: { maxWidth: '45%', paddingHorizontal: 10, marginRight: 4 },
  words: { flex: 1, textAlign: 'center' },
});
