import type { Drawing } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colours } from '@/constants/theme';
import { useCanvas } from '@/services/store/canvasStore';
import { AfterDrawing } from './AfterDrawing';
import { barHeight, BarRoom, BarRows, roomIn, type Room } from './bar/BarRows';
import { DrawingTools } from './bar/DrawingTools';
import { ModeLabel } from './bar/ModeLabel';
import { PlotEditor } from './bar/PlotEditor';
import { RemovedPlot } from './bar/RemovedPlot';
import { useRepairType, useSelectedPlot } from './canvasHooks';

function Mode({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const selected = useSelectedPlot(drawing.id);
  const removed = useCanvas((state) => state.removed);
  const typeId = useCanvas((state) => state.typeId);
  const type = useRepairType((selected ?? removed)?.repairTypeId ?? typeId);
  const usable = useCanvas((state) => !type?.archived || state.draft !== null);
  if (type && selected) return <PlotEditor drawing={drawing} plot={selected} type={type} />;
  if (type && removed) return <RemovedPlot drawing={drawing} plot={removed} type={type} />;
  if (type && usable) return <DrawingTools drawing={drawing} type={type} />;
  const detail = type ? t('canvas.typeArchived', { name: type.name }) : t('canvas.selectHint');
  const title = t('canvas.selectMode');
  return (
    <BarRows
      label={<ModeLabel drawingId={drawing.id} {...{ title, detail }} isProblem={!!type} />}
    />
  );
}

/** Says what a tap will do. Its height never changes, so the drawing never shifts under a finger. */
export function ModeBar({ drawing }: { drawing: Drawing }) {
  const { width, fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState<Room>();
  const room = measured ?? roomIn(width, fontScale);
  return (
    <View
      testID="bar"
      style={[styles.bar, { height: barHeight(room, fontScale) }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another covers measures nothing.
        const found = layout.width > 0 ? roomIn(layout.width, fontScale) : room;
        if (found !== room) setMeasured(found);
      }}
    >
      <BarRoom value={room}>
        <AfterDrawing>
          <Mode drawing={drawing} />
        </AfterDrawing>
      </BarRoom>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderTopWidth: 1, borderColor: colours.track } });
