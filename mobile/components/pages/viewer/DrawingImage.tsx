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
        !uri && styles.placeholder,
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
  image: { flex: 1, opacity: 0.7 },
});
