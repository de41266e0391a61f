import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FADE_MS } from '@/constants/metrics';
import { useSession } from '@/context/session';

import type { TapGuard } from './useTapGuard';

const START_DISTANCE = 10;
const REMOVE_DISTANCE = 24;
const REMOVE_SPEED = 600;

/** Swiping a thumbnail upward removes its photo. A sideways move is left to the strip's scrolling. */
export function useSwipeAway(
  id: string,
  enabled: boolean,
  guard: TapGuard,
): { gesture: PanGesture; style: AnimatedStyle<ViewStyle> } {
  const { removePhoto } = useSession();
  const rise = useSharedValue(0);

  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0.2, 1 - rise.get() / (3 * REMOVE_DISTANCE)),
    transform: [{ translateY: -rise.get() }],
  }));

  const gesture = useMemo(() => {
    const { reset, take, release } = guard;
    return Gesture.Pan()
      .enabled(enabled)
      .activeOffsetY(-START_DISTANCE)
      .failOffsetX([-START_DISTANCE, START_DISTANCE])
      .onBegin(() => scheduleOnRN(reset))
      .onStart(() => scheduleOnRN(take))
      .onUpdate(({ translationY }) => rise.set(Math.max(0, -translationY)))
      .onEnd(({ translationY, velocityY }, completed) => {
        scheduleOnRN(release);
        if (completed && (translationY < -REMOVE_DISTANCE || velocityY < -REMOVE_SPEED))
          scheduleOnRN(removePhoto, id);
        else rise.set(withTiming(0, { duration: FADE_MS }));
      });
  }, [id, enabled, guard, removePhoto, rise]);

  return { gesture, style };
}
