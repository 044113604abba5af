import { turnSize, type Framing, type ImageSize, type Viewport } from '@repair-record/core';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colours } from '@/constants/theme';

/** The size at which a picture's framed part fills the room. */
export function fitFramed(picture: ImageSize, { turn, crop }: Framing, room: Viewport): Viewport {
  const [left, top, right, bottom] = crop;
  const { widthPx, heightPx } = turnSize(picture, turn);
  const [width, height] = [(right - left) * widthPx, (bottom - top) * heightPx];
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

interface Props {
  uri: string;
  framing: Framing;
  room: Viewport;
  /** Unknown until the picture has loaded and `onSize` has told it. */
  size: ImageSize | undefined;
  onSize: (size: ImageSize) => void;
}

/** The part of a picture that will become a drawing, the way up that it will be. */
export function FramedPicture({ uri, framing, room, size, onSize }: Props) {
  const [left, top, right, bottom] = framing.crop;
  const shown = size ? fitFramed(size, framing, room) : room;
  const turned = { widthPx: shown.width / (right - left), heightPx: shown.height / (bottom - top) };
  const { widthPx: width, heightPx: height } = turnSize(turned, framing.turn);
  const placing = {
    width,
    height,
    left: (0.5 - left) * turned.widthPx - width / 2,
    top: (0.5 - top) * turned.heightPx - height / 2,
    transform: [{ rotate: `${framing.turn}deg` }],
  };
  return (
    <View testID="picture" style={[styles.window, shown, !size && styles.unseen]}>
      <View style={[styles.picture, placing]}>
        <Image
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          onLoad={({ source }) => onSize({ widthPx: source.width, heightPx: source.height })}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colours.card },
  unseen: { opacity: 0 },
  picture: { position: 'absolute' },
});
