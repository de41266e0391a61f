import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rect } from '@/collage/model';
import { hitTest } from '@/collage/rect';
import { collageOf } from '@/collage/workspace';
import { useSession } from '@/context/session';

import type { TapGuard } from './useTapGuard';

/** A touch that travels this far is a drag; one that stays within it, a tap or a long-press. */
const DRAG_DISTANCE = 10;
const HOLD_MS = 500;
const OUTSIDE = -1;

export interface Drag {
  dx: number;
  dy: number;
  /** The cell under the finger, or -1. */
  over: number;
}

interface CanvasGestures {
  gesture: ComposedGesture;
  drag: SharedValue<Drag>;
  /** The cell being dragged, or -1. */
  lifted: number;
}

/** Long-press to clear and drag to swap, recognised on the UI thread for the whole canvas at once. */
export function useCanvasGestures(areas: Rect[], guard: TapGuard): CanvasGestures {
  const session = useSession();
  const [lifted, setLifted] = useState(OUTSIDE);
  const start = useSharedValue({ x: 0, y: 0, cell: OUTSIDE });
  const drag = useSharedValue<Drag>({ dx: 0, dy: 0, over: OUTSIDE });

  const gesture = useMemo(() => {
    const { reset, release } = guard;
    const cellAt = (x: number, y: number): number => {
      'worklet';
      return hitTest(areas, { x, y });
    };
    const follow = ({ x, y }: { x: number; y: number }): void => {
      'worklet';
      drag.set({ dx: x - start.get().x, dy: y - start.get().y, over: cellAt(x, y) });
    };
    const lift = (cell: number): void => {
      guard.take();
      setLifted(cell);
    };
    const drop = (from: number, to: number): void => {
      release();
      setLifted(OUTSIDE);
      const filled = collageOf(session.store.getState().workspace).cells[from];
      if (filled && to !== OUTSIDE) session.swapCells(from, to);
    };
    const hold = (cell: number): void => {
      guard.take();
      session.clearCell(cell);
    };

    const pan = Gesture.Pan()
      .minDistance(DRAG_DISTANCE)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        start.set({ x, y, cell: cellAt(x, y) });
        scheduleOnRN(reset);
      })
      .onStart((event) => {
        follow(event);
        scheduleOnRN(lift, start.get().cell);
      })
      .onUpdate(follow)
      .onEnd(({ x, y }, completed) =>
        scheduleOnRN(drop, start.get().cell, completed ? cellAt(x, y) : OUTSIDE),
      );

    const longPress = Gesture.LongPress()
      .withTestId('canvas-hold')
      .minDuration(HOLD_MS)
      .maxDistance(DRAG_DISTANCE)
      .onStart(({ x, y }) => scheduleOnRN(hold, cellAt(x, y)))
      .onEnd((_, completed) => {
        // Sliding away ends it with the finger still down, and letting go then is no tap either.
        if (completed) scheduleOnRN(release);
      });

    return Gesture.Race(pan, longPress);
  }, [session, guard, areas, start, drag]);

  return { gesture, drag, lifted };
}
