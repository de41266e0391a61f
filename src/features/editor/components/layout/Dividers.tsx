import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { dividerAt, placeHandles } from '@/collage/dividerHandles';
import { dividersOf, moveDivider, snapDivider, SPAN, type Divider } from '@/collage/dividers';
import type { Point } from '@/collage/model';
import { squareAround } from '@/collage/rect';
import type { Scene } from '@/collage/scene';
import { Adjustable } from '@/components/Adjustable';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { RADIUS, SHADOW, TOUCH } from '@/constants/metrics';
import { OVER_PHOTO, PALETTES } from '@/constants/palettes';
import { useSession } from '@/context/session';
import { t } from '@/i18n';

/** In points. */
const SNAP_DISTANCE = 5;
const HANDLE_CLEARANCE = 36;
const KEY_STEP_PERCENT = 3;

interface Props {
  /** In export pixels. */
  scene: Scene;
  scale: number;
  /** The canvas's corner on the stage. */
  origin: Point;
}

type Drag = (to: Point) => void;

/** Lets one gesture outlive the renders that it causes: a touch asks the latest of them what it has grabbed. */
function createDragging(): {
  listen(onGrab: (at: Point) => Drag | undefined): void;
  grab: Drag;
  drag: Drag;
} {
  let start: ((at: Point) => Drag | undefined) | undefined;
  let drag: Drag | undefined;
  return {
    listen: (onGrab) => void (start = onGrab),
    grab: (at) => void (drag = start?.(at)),
    drag: (to) => drag?.(to),
  };
}

/** The handles that resize cells while Layout is open. A divider can be taken anywhere along its line. */
export function Dividers({ scene, scale, origin }: Props): ReactElement {
  const { preview } = useSession();
  const { layout, frame, areas } = scene;
  const dividers = dividersOf(layout, frame);
  const handles = placeHandles(dividers, areas, HANDLE_CLEARANCE / scale);

  const move = (divider: Divider, position: number, reach: number): void =>
    preview(({ collage }) => ({
      ...collage,
      layout: moveDivider(layout, divider, snapDivider(divider, dividers, position, reach)),
    }));

  const [{ listen, grab, drag }] = useState(createDragging);
  useEffect(() =>
    listen((from) => {
      const onCanvas = { x: (from.x - origin.x) / scale, y: (from.y - origin.y) / scale };
      const divider = dividerAt(dividers, handles, onCanvas, TOUCH / 2 / scale);
      if (!divider) return undefined;
      const { axis, position } = divider;
      return (to) =>
        move(divider, position + (to[axis] - from[axis]) / scale, SNAP_DISTANCE / scale);
    }),
  );
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(2)
        .maxPointers(1)
        .onBegin(({ x, y }) => scheduleOnRN(grab, { x, y }))
        .onUpdate(({ x, y }) => scheduleOnRN(drag, { x, y })),
    [grab, drag],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {dividers.map((divider, index) => {
          const { axis, position, min, max } = divider;
          const { x, y } = handles[index] ?? origin;
          const percent = frame[SPAN[axis]] / 100;
          const percentOf = (at: number): number => (at - frame[axis]) / percent;
          const value = Math.round(percentOf(position));
          const centre = { x: origin.x + x * scale, y: origin.y + y * scale };
          return (
            <Adjustable
              key={index}
              label={t(`layout.divider.${axis}`, { divider: index + 1, total: dividers.length })}
              vertical={axis === 'y'}
              value={value}
              valueText={`${value}%`}
              min={Math.floor(percentOf(min))}
              max={Math.ceil(percentOf(max))}
              step={KEY_STEP_PERCENT}
              onChange={(next) =>
                move(divider, frame[axis] + next * percent, (KEY_STEP_PERCENT * percent) / 2)
              }
              style={[absoluteRect(squareAround(centre, TOUCH / 2)), styles.target]}
            >
              <View style={[styles.handle, styles[axis]]} />
            </Adjustable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  handle: {
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: OVER_PHOTO.light,
    backgroundColor: PALETTES.light.accent,
    boxShadow: SHADOW.canvas,
  },
  x: { width: 11, height: 28 },
  y: { width: 28, height: 11 },
});
