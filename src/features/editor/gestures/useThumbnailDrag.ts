import { useMemo } from 'react';
import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { measure, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/collage/model';
import { distance, hitTest } from '@/collage/rect';
import { useRuntime } from '@/context/runtime';
import { useSession } from '@/context/session';

import { blockScrolling, type ScrollerRef } from './blockScrolling';
import { NO_CELL, useGestureState, type DragOutcome } from './context';

const HOLD_MS = 300;
const START_DISTANCE = 10;
const SIDEWAYS_DISTANCE = 16;
const REMOVE_DISTANCE = 24;
const REMOVE_SPEED = 600;
/** A finger that stays within this distance for this long has come to rest. */
const REST_DISTANCE = 20;
const REST_MS = 70;
/** So has one that lifts at less than this speed. */
const REST_SPEED = 300;

interface Progress {
  start: Point;
  /** Where the finger has been, give or take, since it last moved on. */
  restingAt: Point;
  /** It began with a hold or has rested as high as the canvas, and so can no longer remove. */
  placing: boolean;
  moved: boolean;
}

/**
 * Dragging a thumbnail. One that was held first, or comes to rest over a cell, places its photo.
 * An upward swipe that does not stop removes it. A sideways move is left to the strip's scrolling.
 */
export function useThumbnailDrag(
  id: string,
  enabled: boolean,
  strip: ScrollerRef,
): ComposedGesture {
  const session = useSession();
  const { system } = useRuntime();
  const shared = useGestureState();
  const progress = useSharedValue<Progress | null>(null);

  return useMemo(() => {
    const { tapFilter, scroller, canvas, areas, dropCell, thumbnailDrag, draggedPhoto } = shared;
    const { reset } = tapFilter;
    const lift = (held: boolean): void => {
      tapFilter.claim();
      draggedPhoto.setState({ photoId: id });
      if (held) system.pulse();
    };
    const drop = (outcome: DragOutcome | 'select', cell: number): void => {
      tapFilter.release();
      draggedPhoto.setState({ photoId: null });
      if (outcome === 'place') session.placePhoto(id, cell);
      if (outcome === 'remove') session.removePhoto(id);
      if (outcome === 'select') session.select(id);
    };

    const cellAt = ({ x, y }: Point): number => {
      'worklet';
      const box = measure(canvas);
      return box ? hitTest(areas.get(), { x: x - box.pageX, y: y - box.pageY }) : NO_CELL;
    };
    const show = (at: Point, now: Progress): void => {
      'worklet';
      progress.set(now);
      const cell = now.placing ? cellAt(at) : NO_CELL;
      const removes = !now.placing && now.start.y - at.y > REMOVE_DISTANCE;
      dropCell.set(cell);
      thumbnailDrag.set({
        x: at.x,
        y: at.y,
        outcome: removes ? 'remove' : cell === NO_CELL ? 'nothing' : 'place',
      });
    };
    const rest = (now: Progress): void => {
      'worklet';
      const [at, box] = [thumbnailDrag.get(), measure(canvas)];
      if (box && at.y < box.pageY + box.height) show(at, { ...now, placing: true });
    };
    const follow = ({ absoluteX, absoluteY }: PanGestureHandlerEventPayload): void => {
      'worklet';
      const at = { x: absoluteX, y: absoluteY };
      const before = progress.get();
      if (!before) return;
      if (distance(before.restingAt, at) < REST_DISTANCE) return show(at, before);
      show(at, { ...before, restingAt: at, moved: true });
      setTimeout(() => {
        const later = progress.get();
        if (later && distance(later.restingAt, at) === 0) rest(later);
      }, REST_MS);
    };

    const drag = (held: boolean): PanGesture =>
      Gesture.Pan()
        .enabled(enabled)
        .onBegin(({ absoluteX: x, absoluteY: y }) => {
          progress.set({ start: { x, y }, restingAt: { x, y }, placing: false, moved: false });
          scheduleOnRN(reset);
        })
        .onStart((event) => {
          progress.set((begun) => begun && { ...begun, placing: held });
          follow(event);
          scheduleOnRN(lift, held);
        })
        .onUpdate(follow)
        .onEnd((event, completed) => {
          follow(event);
          const last = progress.get();
          const slowing = last && distance(last.restingAt, thumbnailDrag.get()) > 0;
          if (slowing && Math.hypot(event.velocityX, event.velocityY) < REST_SPEED) rest(last);
          let outcome: DragOutcome | 'select' = last?.moved
            ? thumbnailDrag.get().outcome
            : 'select';
          if (!last?.placing && event.velocityY < -REMOVE_SPEED) outcome = 'remove';
          scheduleOnRN(drop, completed ? outcome : 'nothing', dropCell.get());
          progress.set(null);
          dropCell.set(NO_CELL);
        });

    const afterHold = drag(true).activateAfterLongPress(HOLD_MS);
    const upward = drag(false)
      .activeOffsetY(-START_DISTANCE)
      .failOffsetY(START_DISTANCE)
      .failOffsetX([-SIDEWAYS_DISTANCE, SIDEWAYS_DISTANCE]);
    return Gesture.Race(afterHold, blockScrolling(upward, scroller, strip));
  }, [id, enabled, strip, session, system, shared, progress]);
}
