import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import type { Point } from '@/collage/model';

/** Where a view's corner is in the window, measured on mounting and whenever `trigger` changes. */
export function useWindowOrigin(trigger: unknown): [RefObject<View | null>, Point] {
  const view = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });
  useLayoutEffect(
    () =>
      view.current?.measure((...[, , , , x = 0, y = 0]) =>
        setOrigin((known) => (known.x === x && known.y === y ? known : { x, y })),
      ),
    [trigger],
  );
  return [view, origin];
}
