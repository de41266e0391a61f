import { useMemo, useState } from 'react';
import {
  Gesture,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clear } from '@/collage/edits';
import type { Point } from '@/collage/model';
import { distance, hitTest } from '@/collage/rect';
import { collageOf } from '@/collage/workspace';
import { useRuntime } from '@/context/runtime';
import { useSession } from '@/context/session';

import { blockScrolling } from './blockScrolling';
import { NO_CELL, SLIP_DISTANCE, useGestureState } from './context';

const HOLD_MS = 500;
/** A touch that travels this far can no longer be a long-press. */
const STILL_DISTANCE = 10;

export interface CellTouch {
  cell: number;
  start: Point;
  at: Point;
  held: boolean;
  slipped: boolean;
  dragged: boolean;
  /** A second finger has made it a pinch, or the system has taken it. */
  abandoned: boolean;
}

interface CellGestures {
  gesture: ComposedGesture;
  touch: SharedValue<CellTouch>;
  draggedCell: number;
}

const ZERO = { x: 0, y: 0 };
const IDLE: CellTouch = {
  cell: NO_CELL,
  start: ZERO,
  at: ZERO,
  held: false,
  slipped: false,
  dragged: false,
  abandoned: false,
};

/**
 * One finger on the canvas, whose corner is at `origin`. A hold clears, a drag swaps, and a press
 * that is slow or slips is still a tap. The hold's clearing is only previewed until the finger
 * lifts, so that moving on can turn it into a drag.
 */
export function useCellGestures(origin: Point, enabled: boolean): CellGestures {
  const session = useSession();
  const { system } = useRuntime();
  const { tapFilter, scroller, areas, dropCell } = useGestureState();
  const [draggedCell, setDraggedCell] = useState(NO_CELL);
  const touch = useSharedValue(IDLE);

  const gesture = useMemo(() => {
    const { reset, claim, release } = tapFilter;
    const isFilled = (cell: number): boolean =>
      !!collageOf(session.store.getState().workspace).cells[cell];

    const hold = (cell: number): void => {
      claim();
      if (!isFilled(cell)) return;
      session.preview(clear(cell));
      system.pulse();
    };
    const lift = (cell: number): void => {
      session.cancelPreview();
      setDraggedCell(cell);
    };
    const finish = ({ cell, held, slipped, dragged, abandoned }: CellTouch, to: number): void => {
      if (!held && !slipped) return;
      session.cancelPreview();
      setDraggedCell(NO_CELL);
      if (abandoned) return;
      release();
      if (cell === NO_CELL) return;
      if (!isFilled(cell)) {
        if (!dragged || to === cell) session.tapCell(cell);
      } else if (dragged) {
        if (to !== NO_CELL) session.swapCells(cell, to);
      } else if (held) session.clearCell(cell);
      else session.tapCell(cell);
    };

    const cellAt = ({ x, y }: Point): number => {
      'worklet';
      return hitTest(areas.get(), { x: x - origin.x, y: y - origin.y });
    };
    const note = (changes: Partial<CellTouch>): void => {
      'worklet';
      touch.set({ ...touch.get(), ...changes });
    };
    const yieldToPinch = (
      { numberOfTouches }: GestureTouchEvent,
      manager: { fail(): void },
    ): void => {
      'worklet';
      if (numberOfTouches < 2) return;
      note({ abandoned: true });
      manager.fail();
    };

    const pan = Gesture.Pan()
      .withTestId('cell-drag')
      .enabled(enabled)
      .minDistance(STILL_DISTANCE)
      .onTouchesDown(yieldToPinch)
      .onBegin(({ x, y }) => {
        touch.set({ ...IDLE, cell: cellAt({ x, y }), start: { x, y }, at: { x, y } });
        scheduleOnRN(reset);
      })
      .onStart(() => {
        note({ slipped: true });
        scheduleOnRN(claim);
      })
      .onUpdate(({ x, y }) => {
        const { cell, start, dragged } = touch.get();
        if (!dragged && distance(start, { x, y }) < SLIP_DISTANCE) return;
        note({ at: { x, y }, dragged: true });
        dropCell.set(cellAt({ x, y }));
        if (!dragged) scheduleOnRN(lift, cell);
      })
      .onFinalize((_, completed) => {
        if (touch.get().slipped && !completed) note({ abandoned: true });
        scheduleOnRN(finish, touch.get(), dropCell.get());
        note({ held: false, slipped: false });
        dropCell.set(NO_CELL);
      });

    const longPress = Gesture.LongPress()
      .withTestId('cell-hold')
      .enabled(enabled)
      .minDuration(HOLD_MS)
      .maxDistance(STILL_DISTANCE)
      .onTouchesDown(yieldToPinch)
      .onStart(() => {
        note({ held: true });
        scheduleOnRN(hold, touch.get().cell);
      });

    return Gesture.Simultaneous(blockScrolling(pan, scroller), longPress);
  }, [session, system, tapFilter, scroller, areas, dropCell, origin, enabled, touch]);

  return { gesture, touch, draggedCell };
}
