import {
  useReducedMotion,
  type CSSAnimationKeyframes,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import { FADE_MS } from '@/constants/metrics';

/** The style that plays `keyframes` once, or none when the system asks for reduced motion. */
export function useMotion(keyframes: CSSAnimationKeyframes): CSSAnimationProperties | null {
  if (useReducedMotion()) return null;
  return {
    animationName: keyframes,
    animationDuration: FADE_MS,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'both',
  };
}
