import {
  WHOLE_PICTURE,
  type Crop,
  type Framing,
  type ImageSize,
  type Viewport,
} from '@repair-record/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colours } from '@/constants/theme';
import { dragCrop } from './dragCrop';
import { fitFramed, FramedPicture } from './FramedPicture';

/** Around the picture, so that a finger can take its edges. */
const MARGIN = 24;

interface Props {
  uri: string;
  framing: Framing;
  viewport: Viewport;
  onCrop: (crop: Crop) => void;
}

export function CropStage({ uri, framing: { turn, crop }, viewport, onCrop }: Props) {
  const [size, setSize] = useState<ImageSize>();
  const [dragged, setDragged] = useState<Crop>();
  const from = useSharedValue({ x: 0, y: 0 });
  const whole = { ...WHOLE_PICTURE, turn };
  const room = { width: viewport.width - 2 * MARGIN, height: viewport.height - 2 * MARGIN };
  const picture = size ? fitFramed(size, whole, room) : room;
  const [x, y] = [(viewport.width - picture.width) / 2, (viewport.height - picture.height) / 2];

  const onPicture = (touch: { x: number; y: number }) => ({ x: touch.x - x, y: touch.y - y });
  const pan = Gesture.Pan()
    .enabled(size !== undefined)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(6)
    .onBegin((touch) => from.set(onPicture(touch)))
    .onUpdate((touch) => setDragged(dragCrop(crop, from.get(), onPicture(touch), picture)))
    .onEnd(
      (touch, lifted) => lifted && onCrop(dragCrop(crop, from.get(), onPicture(touch), picture)),
    )
    .onFinalize(() => setDragged(undefined));

  const [left, top, right, bottom] = (dragged ?? crop).map((share, side) =>
    side % 2 === 0 ? x + share * picture.width : y + share * picture.height,
  );
  const box = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const outside = `M${x} ${y}h${picture.width}v${picture.height}H${x}Z${box}`;
  const corners = [left, right].flatMap((cx) => [top, bottom].map((cy) => `M${cx} ${cy}h0.01`));

  return (
    <GestureDetector gesture={pan}>
      <View testID="crop" collapsable={false} style={styles.stage}>
        <FramedPicture uri={uri} framing={whole} room={room} size={size} onSize={setSize} />
        {size && (
          <Svg {...viewport} style={styles.box}>
            <Path d={outside} fill={colours.scrim} fillRule="evenodd" />
            <Path d={box} fill="none" stroke={colours.link} strokeWidth={2} />
            <Path
              d={corners.join('')}
              stroke={colours.link}
              strokeWidth={16}
              strokeLinecap="round"
            />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.track,
  },
  box: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
