import { StackActions, useNavigation } from '@react-navigation/native';
import type { Drawing } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { Page } from '@/components/layout/Page';
import { SyncBadge } from '@/components/pages/settings/SyncBadge';
import { colours, sizes } from '@/constants/theme';
import { useProperty } from '@/services/sync/hooks';
import { CanvasActions } from './CanvasActions';
import { useCanvasPreferences } from './canvasPreferences';
import { CanvasProvider } from './CanvasProvider';
import { Panel } from './legend/Panel';
import { screenShares } from './legend/screenShares';
import { ModeBar } from './ModeBar';
import { Palette } from './palette/Palette';
import { Stage } from './Stage';
import { useDraftGuard } from './useDraftGuard';

function DraftGuard() {
  useDraftGuard();
  return null;
}

export function CanvasScreen({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Opened from a link, the canvas has no property beneath it to go back to.
  const toProperty = () =>
    navigation.dispatch(StackActions.popTo('Property', { propertyId: drawing.propertyId }));
  const { totalsShown, legendShown } = useCanvasPreferences();
  const property = useProperty(drawing.propertyId)?.name;
  const subtitle = t(drawing.metresPerPixel === null ? 'canvas.scaleNotSet' : 'canvas.scaleSet', {
    property,
  });
  const actions = <CanvasActions drawing={drawing} />;
  const { narrow, panel, paletteHeight } = screenShares(useWindowDimensions(), legendShown);
  return (
    <CanvasProvider key={drawing.id} drawingId={drawing.id}>
      <DraftGuard />
      <Page
        fixed
        title={drawing.name}
        subtitle={subtitle}
        onBack={toProperty}
        status={<SyncBadge />}
        actions={!narrow && actions}
      >
        {narrow && <Inline style={styles.actions}>{actions}</Inline>}
        <View style={styles.screen}>
          <View style={[styles.panels, panel === 'beside' && styles.sideBySide]}>
            <Card style={styles.drawing}>
              <Stage drawing={drawing} />
              <ModeBar drawing={drawing} />
            </Card>
            {(totalsShown || legendShown) && <Panel drawing={drawing} place={panel} />}
          </View>
          <Palette propertyId={drawing.propertyId} maxHeight={paletteHeight} />
        </View>
      </Page>
    </CanvasProvider>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: 2,
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingBottom: 6,
    backgroundColor: colours.card,
  },
  screen: { flex: 1, padding: sizes.gap, gap: sizes.gap },
  panels: { flex: 1, gap: sizes.gap },
  sideBySide: { flexDirection: 'row' },
  drawing: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
});
