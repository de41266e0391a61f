import type { GestureTouchEvent } from 'react-native-gesture-handler';

import type { Point } from '@/collage/model';
import { distance } from '@/collage/rect';

export interface Fingers {
  count: number;
  centre: Point;
  span: number;
}

/** The middle of the first two fingers, from `origin`, and how far apart they are. */
export function fingersOf({ allTouches }: GestureTouchEvent, origin: Point): Fingers {
  'worklet';
  const first = allTouches[0] ?? origin;
  const second = allTouches[1] ?? first;
  return {
    count: allTouches.length,
    centre: { x: (first.x + second.x) / 2 - origin.x, y: (first.y + second.y) / 2 - origin.y },
    span: Math.max(1, distance(first, second)),
  };
}
