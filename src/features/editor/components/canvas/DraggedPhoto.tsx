import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Rect } from '@/collage/model';
import { wholeOf } from '@/collage/rect';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { PictureView, type PictureProps } from '@/components/collage/PictureView';
import { SHADOW } from '@/constants/metrics';
import { OVER_PHOTO } from '@/constants/palettes';
import { themed } from '@/context/theme';

import type { Drag } from '../../hooks/useCanvasGestures';

function Target({
  index,
  rect,
  drag,
}: {
  index: number;
  rect: Rect;
  drag: SharedValue<Drag>;
}): ReactElement {
  const styles = useStyles();
  const marked = useAnimatedStyle(() => ({ opacity: drag.get().over === index ? 1 : 0 }));
  return <Animated.View testID="drop-target" style={[absoluteRect(rect), styles.target, marked]} />;
}

interface Props extends Pick<PictureProps, 'picture' | 'source' | 'radius'> {
  /** In points. */
  cells: Rect[];
  drag: SharedValue<Drag>;
}

/** A photo in the air: its own cell fades, it follows the finger, and the cell beneath is marked. */
export function DraggedPhoto({ picture, source, radius, cells, drag }: Props): ReactElement {
  const styles = useStyles();
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: drag.get().dx }, { translateY: drag.get().dy }, { scale: 0.8 }],
  }));
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {cells.map((rect, index) =>
        index === picture.cell ? (
          <View key={index} style={[absoluteRect(rect), styles.vacated]} />
        ) : (
          <Target key={index} index={index} rect={rect} drag={drag} />
        ),
      )}
      <Animated.View
        testID="lifted-photo"
        style={[absoluteRect(picture.rect), styles.photo, following]}
      >
        <PictureView
          picture={{ ...picture, rect: wholeOf(picture.rect) }}
          source={source}
          radius={radius}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  layer: { pointerEvents: 'none' },
  vacated: { backgroundColor: colors.canvas, opacity: 0.75 },
  target: {
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 2px ${OVER_PHOTO.light}`,
  },
  photo: { backgroundColor: colors.canvas, boxShadow: SHADOW.floating },
}));
