import { useMemo, useState } from 'react';
import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { pinched } from '@/collage/framing';
import type { Framing, Point, Rect, Size } from '@/collage/model';
import { turnedSize } from '@/collage/orientation';
import { distance, hitTest } from '@/collage/rect';
import type { Scene } from '@/collage/scene';
import { useSession } from '@/context/session';
import { t } from '@/i18n';

import { blockScrolling } from './blockScrolling';
import { NO_CELL, useGestureState, type LiveFraming } from './context';
import { useCommitFraming } from './useCommitFraming';

/** One finger that travels less than this is tapping. */
const TAP_DISTANCE = 8;

interface Fingers {
  count: number;
  centre: Point;
  span: number;
}

/** Where the fingers and the photo were when the number of fingers last changed. */
interface Anchor extends Fingers {
  cell: number;
  framing: Framing | null;
}

interface Target extends LiveFraming {
  photo: Size;
  rect: Rect;
}

function fingersOf({ allTouches }: GestureTouchEvent, origin: Point): Fingers {
  'worklet';
  const first = allTouches[0] ?? origin;
  const second = allTouches[1] ?? first;
  return {
    count: allTouches.length,
    centre: { x: (first.x + second.x) / 2 - origin.x, y: (first.y + second.y) / 2 - origin.y },
    span: Math.max(1, distance(first, second)),
  };
}

/**
 * Two fingers zoom and move the photo between them. Given an `adjustedCell`, one finger will do,
 * anywhere on the stage. It reads the touches itself, since a pinch recogniser loses the start of
 * the movement to its slop.
 */
export function useFramingGesture(
  { pictures }: Scene,
  origin: Point,
  adjustedCell: number | null,
  enabled: boolean,
): { gesture: ManualGesture; pinchedCell: number } {
  const { notify } = useSession();
  const commit = useCommitFraming();
  const { tapFilter, scroller, areas, liveFraming } = useGestureState();
  const [pinchedCell, setPinchedCell] = useState(NO_CELL);
  const anchor = useSharedValue<Anchor | null>(null);
  const active = useSharedValue(false);

  const gesture = useMemo(() => {
    const targets = pictures.flatMap(
      ({ cell, framing, photo, rect, fit, ...orientation }): Target[] =>
        fit === 'crop' ? [{ cell, framing, rect, photo: turnedSize(photo, orientation) }] : [],
    );
    const { reset } = tapFilter;
    const begin = (cell: number): void => {
      tapFilter.claim();
      setPinchedCell(cell);
      if (
        adjustedCell === null &&
        pictures.some((picture) => picture.cell === cell && picture.fit !== 'crop')
      )
        notify(t('hint.shownWhole'));
    };
    const end = (live: LiveFraming | null): void => {
      tapFilter.release();
      if (live) commit(live);
      setPinchedCell(NO_CELL);
    };

    const anchorAt = (fingers: Fingers): void => {
      'worklet';
      const cell = active.get() ? anchor.get()?.cell : adjustedCell;
      anchor.set({
        ...fingers,
        cell: cell ?? hitTest(areas.get(), fingers.centre),
        framing: active.get() ? (liveFraming.get()?.framing ?? null) : null,
      });
    };

    const finish = (): void => {
      'worklet';
      if (active.get()) scheduleOnRN(end, liveFraming.get());
      active.set(false);
      anchor.set(null);
    };

    const manual = Gesture.Manual()
      .withTestId('framing')
      .enabled(enabled)

      .onTouchesDown((event) => {
        if (event.numberOfTouches === 1) scheduleOnRN(reset);
        anchorAt(fingersOf(event, origin));
      })
      .onTouchesMove((event, manager) => {
        const fingers = fingersOf(event, origin);
        const from = anchor.get();
        if (from?.count !== fingers.count) return anchorAt(fingers);

        if (!active.get()) {
          const dragging =
            adjustedCell !== null && distance(from.centre, fingers.centre) >= TAP_DISTANCE;
          if (fingers.count < 2 && !dragging) return;
          active.set(true);
          manager.activate();
          scheduleOnRN(begin, from.cell);
        }
        const target = targets.find(({ cell }) => cell === from.cell);
        if (!target) return;
        const { rect } = target;
        const framing = pinched(from.framing ?? target.framing, target.photo, rect, {
          from: { x: from.centre.x - rect.x, y: from.centre.y - rect.y },
          to: { x: fingers.centre.x - rect.x, y: fingers.centre.y - rect.y },
          scale: fingers.span / from.span,
        });
        liveFraming.set({ cell: from.cell, framing });
      })
      .onTouchesUp(({ numberOfTouches }, manager) => {
        if (numberOfTouches > 0) return;
        if (active.get()) manager.end();
        else manager.fail();
      })
      // When the system takes the touches, iOS reports this and nothing more.
      .onTouchesCancelled(finish)
      .onFinalize(finish);
    return blockScrolling(manual, scroller);
  }, [
    pictures,
    origin,
    adjustedCell,
    enabled,
    notify,
    commit,
    tapFilter,
    scroller,
    areas,
    liveFraming,
    anchor,
    active,
  ]);

  return { gesture, pinchedCell };
}
