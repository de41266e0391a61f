import { useMemo, useState } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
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
import { NO_CELL, SLIP_DISTANCE, useGestureState, type LiveFraming } from './context';
import { fingersOf, type Fingers } from './fingers';
import { useCommitFraming } from './useCommitFraming';

/** One finger moves the photo after this far on its own cell. Elsewhere it may be a tap that slipped. */
const START_DISTANCE = 4;

/** Where the fingers and the photo were when the number of fingers last changed. */
interface Anchor extends Fingers {
  cell: number;
  framing: Framing | null;
}

interface Target extends LiveFraming {
  photo: Size;
  rect: Rect;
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
  const { notify, tapCell } = useSession();
  const commit = useCommitFraming();
  const { tapFilter, scroller, areas, liveFraming } = useGestureState();
  const [pinchedCell, setPinchedCell] = useState(NO_CELL);
  const anchor = useSharedValue<Anchor | null>(null);
  const travelled = useSharedValue(0);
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
      travelled.set(0);
    };

    const manual = Gesture.Manual()
      .withTestId('framing')
      .enabled(enabled)
      .onTouchesDown((event, manager) => {
        if (event.numberOfTouches === 1) scheduleOnRN(reset);
        // A second finger ends a swap that is under way, and starts nothing.
        if (!active.get() && travelled.get() >= SLIP_DISTANCE) manager.fail();
        else anchorAt(fingersOf(event, origin));
      })
      .onTouchesMove((event, manager) => {
        const fingers = fingersOf(event, origin);
        const from = anchor.get();
        if (from?.count !== fingers.count) return anchorAt(fingers);

        if (!active.get()) {
          travelled.set(distance(from.centre, fingers.centre));
          const onCell = hitTest(areas.get(), from.centre) === adjustedCell;
          const dragging =
            adjustedCell !== null && travelled.get() >= (onCell ? START_DISTANCE : SLIP_DISTANCE);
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
        if (active.get()) return manager.end();
        const from = anchor.get();
        const tapped = from && travelled.get() > 0 ? hitTest(areas.get(), from.centre) : NO_CELL;
        if (adjustedCell !== null && tapped !== NO_CELL) scheduleOnRN(tapCell, tapped);
        manager.fail();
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
    tapCell,
    commit,
    tapFilter,
    scroller,
    areas,
    liveFraming,
    anchor,
    active,
    travelled,
  ]);

  return { gesture, pinchedCell };
}
