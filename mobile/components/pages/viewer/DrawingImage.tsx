import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ownLayer } from './ownLayer';

/** At full resolution, or a zoom would blur it; faded, so that marks stand out. */
export const DrawingImage = memo(function DrawingImage({ uri }: { uri: string }) {
  return (
    <Image
      source={uri}
      contentFit="fill"
      allowDownscaling={false}
      loading="eager"
      style={styles.image}
    />
  );
});

const styles = StyleSheet.create({ image: { ...ownLayer, flex: 1, opacity: 0.7 } });
