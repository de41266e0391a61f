import type { RefObject } from 'react';
import type { GestureType, ScrollView } from 'react-native-gesture-handler';

export type ScrollerRef = RefObject<ScrollView | null>;

/**
 * Makes scroll views wait until a gesture has failed. Android's would otherwise take the drag at
 * about 8 points, and even a waiting one cancels a gesture that is not also simultaneous with it.
 */
export function blockScrolling<T extends GestureType>(gesture: T, ...scrollers: ScrollerRef[]): T {
  gesture.blocksExternalGesture(...scrollers).simultaneousWithExternalGesture(...scrollers);
  return gesture;
}
