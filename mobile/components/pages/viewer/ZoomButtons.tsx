import type { Box, Viewport } from '@repair-record/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { colours, sizes } from '@/constants/theme';
import { FIT } from './camera';
import type { CameraControls } from './useCamera';

const STEP = 2;
const MARGIN = 8;
const GAP = 4;
const LENGTH = 3 * sizes.touch + 2 * GAP;

/** What the buttons cover: a column, or a row where the viewer is too low for one. */
export function zoomButtonsBox(viewport: Viewport): Box {
  const fits = viewport.height >= LENGTH + MARGIN;
  const [width, height] = fits ? [sizes.touch, LENGTH] : [LENGTH, sizes.touch];
  return { left: viewport.width - MARGIN - width, top: MARGIN, width, height };
}

interface Props {
  controls: CameraControls;
  viewport: Viewport;
}

export const ZoomButtons = memo(function ZoomButtons({ controls, viewport }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.buttons, zoomButtonsBox(viewport)]}>
      <IconButton
        icon="plus"
        label={t('canvas.zoomIn')}
        onPress={() => controls.zoom(STEP)}
        style={styles.button}
      />
      <IconButton
        icon="minus"
        label={t('canvas.zoomOut')}
        onPress={() => controls.zoom(1 / STEP)}
        style={styles.button}
      />
      <IconButton
        icon="fit-to-screen-outline"
        label={t('canvas.fit')}
        onPress={() => controls.jump(FIT)}
        style={styles.button}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // Its ground also keeps a tap between two buttons off the drawing.
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP,
    borderRadius: sizes.smallRadius,
    backgroundColor: colours.card,
  },
  button: { borderRadius: sizes.smallRadius, backgroundColor: colours.field },
});
