import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { colours, sizes } from '@/constants/theme';

const STEP = 2;

/** How much of the viewer's right edge the buttons take. */
export const ZOOM_BUTTONS_WIDTH = sizes.touch + 8;

export function ZoomButtons({
  onZoom,
  onFit,
}: {
  onZoom: (scale: number) => void;
  onFit: () => void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <IconButton
        icon="plus"
        label={t('canvas.zoomIn')}
        onPress={() => onZoom(STEP)}
        style={styles.button}
      />
      <IconButton
        icon="minus"
        label={t('canvas.zoomOut')}
        onPress={() => onZoom(1 / STEP)}
        style={styles.button}
      />
      <IconButton
        icon="fit-to-screen-outline"
        label={t('canvas.fit')}
        onPress={onFit}
        style={styles.button}
      />
    </View>
  );
}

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
