import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Scene } from '@/collage/scene';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { themed } from '@/context/theme';

import { useGestureState } from '../../gestures/context';
import { useHighContrast } from '../../hooks/useSeparator';

const OVERHANG = 3;

/** One line is dark and the other light, so the ring shows on any photo or background. */
function Lines({ radius }: { radius: number }): ReactElement {
  const styles = useStyles();
  // In high contrast every cell has an outline, from which the ring must stand out.
  const borderWidth = useHighContrast() ? 8 : OVERHANG;
  return (
    <View style={[styles.outer, { borderWidth, borderRadius: radius && radius + OVERHANG }]}>
      <View
        style={[styles.inner, { borderRadius: Math.max(0, radius + OVERHANG - borderWidth) }]}
      />
    </View>
  );
}

/** Marks the chosen cell. */
export function CellRing({
  scene,
  cell,
}: {
  scene: Scene;
  cell: number;
}): ReactElement | undefined {
  const styles = useStyles();
  const rect = scene.cells[cell];
  return (
    rect && (
      <View testID="cell-ring" style={[absoluteRect(rect), styles.ring]}>
        <Lines radius={scene.radius} />
      </View>
    )
  );
}

/** Marks the cell that a dragged photo would land in. */
export function DropRing({ scene: { cells, radius } }: { scene: Scene }): ReactElement {
  const styles = useStyles();
  const { dropCell } = useGestureState();
  const following = useAnimatedStyle(() => {
    const rect = cells[dropCell.get()];
    return rect
      ? { opacity: 1, left: rect.x, top: rect.y, width: rect.width, height: rect.height }
      : { opacity: 0 };
  });
  return (
    <Animated.View testID="drop-ring" style={[styles.ring, following]}>
      <Lines radius={radius} />
    </Animated.View>
  );
}

const useStyles = themed((colors) => ({
  ring: { position: 'absolute', pointerEvents: 'none' },
  outer: { flex: 1, margin: -OVERHANG, borderColor: colors.accent },
  inner: { flex: 1, borderWidth: 2, borderColor: colors.canvas },
}));
