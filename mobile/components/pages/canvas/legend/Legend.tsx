import { legendEntries, type Plot } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Fill, Inline } from '@/components/common/Inline';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { ZOOM_BUTTONS_WIDTH } from '@/components/pages/viewer/ZoomButtons';
import { colours } from '@/constants/theme';
import { drawingQuantity } from '@/services/quantityText';
import { useCanvas } from '@/services/store/canvasStore';
import { useDownloaded, useRepairTypes } from '@/services/sync/hooks';
import { useDrawingTotals } from '@/services/totals';
import { useSelectedPlot } from '../canvasHooks';
import { CORNERS, useCanvasPreferences } from '../canvasPreferences';
import { LegendOptions } from './LegendOptions';
import { LegendRow } from './LegendRow';
import { PlotStepper } from './PlotStepper';
import { RevealingList } from './RevealingList';

const WIDTH = { base: 240, quantities: 80, longNames: 110 };
const LONG_NAME = 20;

// Each points to the corner that it leads to.
const MOVE_ICONS = {
  bottomLeft: 'arrow-left',
  topLeft: 'arrow-up',
  topRight: 'arrow-right',
  bottomRight: 'arrow-down',
} as const;

export function Legend({
  drawingId,
  onVisit,
}: {
  drawingId: string;
  /** `shiftX` leads to the middle of what the legend leaves uncovered. */
  onVisit: (plot: Plot, shiftX: number) => void;
}) {
  const { t } = useTranslation();
  const { legendCorner, legendListsAll, totalsShown, prefer } = useCanvasPreferences();
  const entries = legendEntries(useRepairTypes(), useDrawingTotals(drawingId), {
    showAll: legendListsAll,
  });
  const downloaded = useDownloaded();
  const focusTypeId = useCanvas((state) => state.focusTypeId);
  const selectedTypeId = useSelectedPlot(drawingId)?.repairTypeId;
  const [optionsOpen, setOptionsOpen] = useState(false);
  const hasLongNames = entries.some(({ type }) => type.name.length > LONG_NAME);
  const width =
    (WIDTH.base + (totalsShown ? 0 : WIDTH.quantities) + (hasLongNames ? WIDTH.longNames : 0)) *
    Math.max(1, useWindowDimensions().fontScale);
  const shiftX = legendCorner.endsWith('Left') ? width / 2 : -(width + ZOOM_BUTTONS_WIDTH) / 2;
  const nextCorner = CORNERS[(CORNERS.indexOf(legendCorner) + 1) % CORNERS.length];

  return (
    <View style={[styles.room, styles[legendCorner]]}>
      <Card role="region" aria-label={t('legend.title')} style={[styles.legend, { width }]}>
        <Inline style={styles.heading}>
          <Fill>
            <Text role="heading" weight="medium">
              {t('legend.title')}
            </Text>
          </Fill>
          <IconButton
            icon="tune-variant"
            tone={optionsOpen ? 'primary' : 'secondaryText'}
            label={t('legend.options')}
            onPress={() => setOptionsOpen(!optionsOpen)}
          />
          <IconButton
            icon={MOVE_ICONS[nextCorner]}
            tone="secondaryText"
            label={t('legend.move')}
            onPress={() => prefer({ legendCorner: nextCorner })}
          />
        </Inline>
        {optionsOpen && <LegendOptions />}
        {!downloaded && <Notice text={t('totals.loading')} />}
        {downloaded && entries.length === 0 && <EmptyState text={t('totals.none')} />}
        <RevealingList revealKey={selectedTypeId}>
          {entries.map(({ type, total, keyLetter }) => (
            <LegendRow
              key={type.id}
              type={type}
              keyLetter={keyLetter}
              quantity={drawingQuantity(total)}
              showsQuantity={!totalsShown}
              highlighted={type.id === selectedTypeId}
            />
          ))}
        </RevealingList>
        {focusTypeId && (
          <PlotStepper
            drawingId={drawingId}
            typeId={focusTypeId}
            onVisit={(plot) => onVisit(plot, shiftX)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, pointerEvents: 'box-none' },
  topLeft: { justifyContent: 'flex-start', alignItems: 'flex-start' },
  topRight: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  bottomLeft: { justifyContent: 'flex-end', alignItems: 'flex-start' },
  bottomRight: { justifyContent: 'flex-end', alignItems: 'flex-end' },
  legend: {
    flexShrink: 1,
    maxWidth: '100%',
    padding: 4,
    gap: 0,
    borderWidth: 1,
    borderColor: colours.track,
  },
  heading: { gap: 0, paddingLeft: 8 },
});
