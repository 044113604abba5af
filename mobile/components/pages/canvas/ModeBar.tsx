import type { Drawing } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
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
  const height = sizes.largeButton * Math.max(1, useWindowDimensions().fontScale) + sizes.gap;
  return (
    <ScrollView horizontal style={[styles.bar, { height }]} contentContainerStyle={styles.content}>
      <Mode drawing={drawing} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, borderTopWidth: 1, borderColor: colours.track },
  content: { width: '100%', minWidth: 640, alignItems: 'center', gap: 8, paddingHorizontal: 8 },
});
