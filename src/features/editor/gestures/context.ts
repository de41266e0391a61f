import { createContext, use, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import {
  useAnimatedRef,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import type { Framing, Point, Rect } from '@/collage/model';

import type { ScrollerRef } from './blockScrolling';
import { createTapFilter, type TapFilter } from './tapFilter';

export const NO_CELL = -1;
/** A touch that travels this far is a drag. Short of it, the finger has only slipped. */
export const SLIP_DISTANCE = 20;

/** What letting go of a dragged thumbnail would do. */
export type DragOutcome = 'nothing' | 'place' | 'remove';

export interface LiveFraming {
  cell: number;
  framing: Framing;
}

/** What the editor's gestures share with the views that follow them on the UI thread. */
interface GestureState {
  tapFilter: TapFilter;
  /** The editor's own scroll view. */
  scroller: ScrollerRef;
  canvas: AnimatedRef<View>;
  /** The cells' areas on the canvas, in points. */
  areas: SharedValue<Rect[]>;
  /** The cell that a dragged photo would land in. */
  dropCell: SharedValue<number>;
  /** A dragged thumbnail, in the window. */
  thumbnailDrag: SharedValue<Point & { outcome: DragOutcome }>;
  draggedPhoto: StoreApi<{ photoId: string | null }>;
  /** A framing that fingers or the zoom slider are changing, until it is committed. */
  liveFraming: SharedValue<LiveFraming | null>;
}

export const GestureContext = createContext<GestureState | null>(null);

export function useNewGestureState(): GestureState {
  const scroller = useRef<ScrollView>(null);
  const canvas = useAnimatedRef<View>();
  const areas = useSharedValue<Rect[]>([]);
  const dropCell = useSharedValue(NO_CELL);
  const thumbnailDrag = useSharedValue({ x: 0, y: 0, outcome: 'nothing' as DragOutcome });
  const liveFraming = useSharedValue<LiveFraming | null>(null);
  return useMemo(
    () => ({
      scroller,
      canvas,
      areas,
      dropCell,
      thumbnailDrag,
      liveFraming,
      tapFilter: createTapFilter(),
      draggedPhoto: createStore<{ photoId: string | null }>(() => ({ photoId: null })),
    }),
    [canvas, areas, dropCell, thumbnailDrag, liveFraming],
  );
}

export function useGestureState(): GestureState {
  const state = use(GestureContext);
  if (!state) throw new Error('useGestureState needs a GestureContext above it');
  return state;
}
