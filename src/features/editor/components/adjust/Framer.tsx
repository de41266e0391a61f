import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CENTRED, cropWindow, panned, zoomed } from '@/collage/framing';
import type { Framing, Size } from '@/collage/model';
import { scaleToFit } from '@/collage/rect';
import { TOUCH } from '@/constants/metrics';
import { OVER_PHOTO } from '@/constants/palettes';
import { usePalette } from '@/context/theme';

interface Props {
  uri: string;
  photo: Size;
  cell: Size;
  room: Size;
  /** Follows the fingers on the UI thread. */
  live: SharedValue<Framing>;
  /** Called once all fingers have lifted, so a drag and a pinch together are one undo step. */
  onSettle(framing: Framing): void;
}

/** The photo with the cell's frame over it: drag to move, pinch to zoom. */
export function Framer({ uri, photo, cell, room, live, onSettle }: Props): ReactElement {
  const { canvas } = usePalette();
  const scale = scaleToFit(cell, { width: room.width - 2 * TOUCH, height: room.height - TOUCH });
  const [width, height] = [cell.width * scale, cell.height * scale];
  const frame = useMemo(() => ({ width, height }), [width, height]);
  const unzoomed = cropWindow(photo, frame, CENTRED);
  const full = { width: width / unzoomed.width, height: height / unzoomed.height };

  const framed = useAnimatedStyle(() => {
    const { zoom } = live.get();
    const shown = cropWindow(photo, frame, live.get());
    return {
      transform: [
        { translateX: (0.5 - shown.x - shown.width / 2) * full.width * zoom },
        { translateY: (0.5 - shown.y - shown.height / 2) * full.height * zoom },
        { scale: zoom },
      ],
    };
  });

  const underWay = useSharedValue(0);
  const gesture = useMemo(() => {
    const begin = (): void => {
      'worklet';
      underWay.set(underWay.get() + 1);
    };
    const end = (): void => {
      'worklet';
      underWay.set(underWay.get() - 1);
      if (underWay.get() === 0) scheduleOnRN(onSettle, live.get());
    };
    return Gesture.Simultaneous(
      Gesture.Pan()
        .minDistance(2)
        .averageTouches(true)
        .onStart(begin)
        .onChange(({ changeX, changeY }) =>
          live.set(panned(live.get(), photo, frame, changeX / frame.width, changeY / frame.height)),
        )
        .onEnd(end),
      Gesture.Pinch()
        .onStart(begin)
        .onChange(({ scaleChange }) => live.set(zoomed(live.get(), live.get().zoom * scaleChange)))
        .onEnd(end),
    );
  }, [photo, frame, live, underWay, onSettle]);

  const surround = {
    borderLeftWidth: (room.width - width) / 2,
    borderRightWidth: (room.width - width) / 2,
    borderTopWidth: (room.height - height) / 2,
    borderBottomWidth: (room.height - height) / 2,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View testID="framer" collapsable={false} style={[StyleSheet.absoluteFill, styles.centre]}>
        <Animated.View style={[full, { backgroundColor: canvas }, framed]}>
          <Image
            source={{ uri }}
            contentFit="fill"
            cachePolicy="memory"

            draggable={false}
            accessibilityLabel=""
            style={full}
          />
        </Animated.View>
        <View style={[StyleSheet.absoluteFill, styles.dimmed, surround]}>
          <View style={styles.frame} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { borderColor: OVER_PHOTO.dim },
  frame: { flex: 1, borderWidth: 2, borderColor: OVER_PHOTO.light },
});
