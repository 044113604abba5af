import type { Placement } from '@repair-record/core';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colours } from '@/constants/theme';
import { SHEET, transformBetween } from './camera';

/** At full resolution, or a zoom would blur it; faded, so that marks stand out. */
export function DrawingImage({ uri, placement }: { uri?: string; placement: Placement }) {
  return (
    <View
      style={[
        styles.sheet,
        uri ? styles.faded : styles.placeholder,
        { transform: transformBetween(SHEET, placement) },
      ]}
    >
      {uri && (
        <Image
          source={uri}
          contentFit="fill"
          allowDownscaling={false}
          loading="eager"
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { ...SHEET, position: 'absolute', transformOrigin: 'left top' },
  placeholder: { backgroundColor: colours.field },
  // Not on the image: Android would draw that into a texture of its layout size, and blur a zoom.
  faded: { opacity: 0.7 },
  image: { flex: 1 },
});
