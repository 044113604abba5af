import type { Drawing } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Inline } from '@/components/common/Inline';
import { useNarrow } from '@/components/layout/useNarrow';
import { colours, sizes } from '@/constants/theme';
import { useCanvas } from '@/services/store/canvasStore';
import { useRepairType, useSelectedPlot } from './canvasHooks';
import { DrawingTools } from './DrawingTools';
import { ModeLabel } from './ModeLabel';
import { PlotEditor } from './PlotEditor';

function Mode({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const selected = useSelectedPlot(drawing.id);
  const hasDraft = useCanvas((state) => state.draft !== null);
  const typeId = useCanvas((state) => state.typeId);
  const type = useRepairType(selected?.repairTypeId ?? typeId);
  if (type && selected) return <PlotEditor drawing={drawing} plot={selected} type={type} />;
  if (type && (hasDraft || !type.archived)) return <DrawingTools drawing={drawing} type={type} />;
  return <ModeLabel drawingId={drawing.id} detail={t('canvas.selectHint')} />;
}

/** Says what a tap will do. Its height never changes, so the drawing never shifts under a finger. */
export function ModeBar({ drawing }: { drawing: Drawing }) {
  const rows = useNarrow() ? 2 : 1;
  const height =
    sizes.largeButton * rows * Math.max(1, useWindowDimensions().fontScale) + sizes.gap;
  return (
    <Inline wrap={rows > 1} style={[styles.bar, { height }]}>
      <Mode drawing={drawing} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderColor: colours.track,
  },
});
