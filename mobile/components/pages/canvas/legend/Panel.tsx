import type { Drawing } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { cardStyle } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import type { Scope } from '@/components/pages/totals/figures';
import { TotalRow } from '@/components/pages/totals/TotalRow';
import {
  DrawingTotals,
  PropertyTotals,
  type ListProps,
} from '@/components/pages/totals/TotalsList';
import { colours, sizes } from '@/constants/theme';
import { activePlotId } from '@/services/store/canvasSlice';
import { useCanvas } from '@/services/store/canvasStore';
import { useReplica } from '@/services/sync/hooks';
import { AfterDrawing } from '../AfterDrawing';
import { useCanvasPreferences } from '../canvasPreferences';
import { FocusBar } from './FocusBar';
import { LegendOptions } from './LegendOptions';
import { LegendRow } from './LegendRow';
import { ScrollList } from './ScrollList';

const WIDTH = 312;

export type PanelPlace = 'beside' | 'below' | 'belowTall';

interface RowsProps extends ListProps {
  drawingId: string;
  scope: Scope;
  half: boolean;
}

const Rows = ({ scope, half, ...list }: RowsProps) =>
  scope === 'property' ? <PropertyTotals {...list} /> : <DrawingTotals {...list} />;

function LegendRows(props: RowsProps) {
  const hiddenTypeIds = useCanvas((state) => state.hiddenTypeIds);
  const focusTypeId = useCanvas((state) => state.focusTypeId);
  const plotId = useCanvas(activePlotId);
  const activeTypeId = useReplica(
    (replica) => plotId && replica.plotOn(props.drawingId, plotId)?.repairTypeId,
  );
  return (
    <Rows
      {...props}
      renderRow={(figures) => {
        const { id } = figures.type;
        return (
          <LegendRow
            key={id}
            {...figures}
            half={props.half}
            hidden={hiddenTypeIds.includes(id)}
            focused={id === focusTypeId}
            highlighted={id === activeTypeId}
          />
        );
      }}
    />
  );
}

/**
 * The totals and the legend, as one list beside or below the drawing. Its size follows the window
 * alone, so the drawing never shifts when a row is added.
 */
export function Panel({ drawing, place }: { drawing: Drawing; place: PanelPlace }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { totalsShown, legendShown, legendListsAll } = useCanvasPreferences();
  const [scope, setScope] = useState<Scope>('drawing');
  const [optionsOpen, setOptionsOpen] = useState(false);
  const columnWidth = WIDTH * Math.max(1, (1 + fontScale) / 2);
  const beside = place === 'beside';
  const half = !beside && width >= 2.3 * columnWidth;
  const toolsInHead = !beside && width >= 1.85 * columnWidth;
  const rows = {
    propertyId: drawing.propertyId,
    drawingId: drawing.id,
    scope: totalsShown ? scope : 'drawing',
    half,
  };
  const title = totalsShown ? 'totals.title' : 'legend.title';

  return (
    <View
      role="region"
      aria-label={t(totalsShown && legendShown ? 'legend.withTotals' : title)}
      style={[styles.panel, beside ? { width: Math.min(columnWidth, width / 2) } : styles[place]]}
    >
      <AfterDrawing>
        <View style={styles.head}>
          {totalsShown ? (
            <Segmented
              hideLabel
              label={t(title)}
              options={[
                { value: 'drawing', label: t('totals.thisDrawing') },
                { value: 'property', label: t('totals.property') },
              ]}
              value={scope}
              onChange={(chosen) => {
                setScope(chosen);
                setOptionsOpen(false);
              }}
              style={styles.share}
            />
          ) : (
            <Text role="heading" weight="medium" style={styles.share}>
              {t(title)}
            </Text>
          )}
          {legendShown && toolsInHead && <FocusBar drawingId={drawing.id} style={styles.tools} />}
          {legendShown && (
            <IconButton
              icon={optionsOpen ? 'close' : 'tune-variant'}
              tone="primary"
              label={t('legend.options')}
              onPress={() => setOptionsOpen(!optionsOpen)}
              style={styles.options}
            />
          )}
        </View>
        <ScrollList>
          {!legendShown && (
            <Rows
              {...rows}
              renderRow={(figures) => <TotalRow key={figures.type.id} {...figures} half={half} />}
            />
          )}
          {legendShown &&
            (optionsOpen ? <LegendOptions /> : <LegendRows {...rows} showAll={legendListsAll} />)}
        </ScrollList>
        {legendShown && !toolsInHead && <FocusBar drawingId={drawing.id} style={styles.foot} />}
      </AfterDrawing>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...cardStyle, padding: 0, gap: 0, overflow: 'hidden' },
  below: { height: '32%' },
  belowTall: { height: '39%' },
  head: {
    minHeight: sizes.touch + 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    paddingHorizontal: sizes.gap,
  },
  share: { flex: 1 },
  tools: { flex: 1.35 },
  options: { marginLeft: -8, marginRight: -4 },
  foot: { paddingHorizontal: 8, borderTopWidth: 1, borderColor: colours.track },
});
