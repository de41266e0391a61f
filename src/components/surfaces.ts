import type { ViewStyle } from 'react-native';

import { RADIUS, SHADOW } from '@/constants/metrics';
import type { Palette } from '@/constants/palettes';

export const cardSurface = (colors: Palette): ViewStyle => ({
  backgroundColor: colors.surface,
  borderRadius: RADIUS.lg,
  borderWidth: 1,
  borderColor: colors.hairline,
  boxShadow: SHADOW.card,
});

/** Invisible, yet enough to stop Android passing gestures through, as it does with `transparent`. */
export const TOUCH_BARRIER: ViewStyle = { backgroundColor: '#80808001' };

/** Sets a canvas off from the stage without taking any of its pixels. */
export const canvasEdge = (colors: Palette): ViewStyle => ({
  boxShadow: colors.scheme === 'dark' ? `0 0 0 1px ${colors.hairline}` : SHADOW.canvas,
});
