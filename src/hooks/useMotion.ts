import type { ViewStyle } from 'react-native';
import {
  useReducedMotion,
  type CSSAnimationKeyframes,
  type CSSStyle,
} from 'react-native-reanimated';

import { FADE_MS } from '@/constants/metrics';

/** The style that plays `keyframes` once, or none when the system asks for reduced motion. */
export function useMotion(
  keyframes: CSSAnimationKeyframes<ViewStyle> & { from: ViewStyle },
): CSSStyle<ViewStyle> | null {
  if (useReducedMotion()) return null;
  return {
    // A phone draws one frame of the plain style before the animation starts.
    ...keyframes.from,
    animationName: keyframes,
    animationDuration: FADE_MS,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'both',
  };
}
