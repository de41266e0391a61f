import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand';

import type { Rect } from '@/collage/model';
import { hitTest, squareAround } from '@/collage/rect';

/** How far from the first tap of a double tap the second may land. */
const SLOP = 28;

/** The part of the window that takes no tap for a moment. `DoubleTapShield` covers it. */
export const doubleTapStore = createStore<{ area: Rect | null }>(() => ({ area: null }));

/**
 * Runs what a tap means and shields the spot, so that a second tap there reaches neither the same
 * control nor whatever has taken its place. A key or a screen reader's action has no spot.
 */
export function guardDoubleTap(event: GestureResponderEvent | undefined, action: () => void): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) {
    const { area } = doubleTapStore.getState();
    // A busy phone can deliver both taps before it has drawn the shield.
    if (area && hitTest([area], { x, y }) === 0) return;
    doubleTapStore.setState({ area: squareAround({ x, y }, SLOP) });
  }
  action();
}
