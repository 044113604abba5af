import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { colours, sizes } from '@/constants/theme';
import { FIT } from './camera';
import type { CameraControls } from './useCamera';

const STEP = 2;

export const ZoomButtons = memo(function ZoomButtons({ controls }: { controls: CameraControls }) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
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
  column: {
    position: 'absolute',
    top: 8,
    right: 8,
    gap: 4,
    borderRadius: sizes.smallRadius,
    backgroundColor: colours.card,
  },
  button: { borderRadius: sizes.smallRadius, backgroundColor: colours.field },
});
