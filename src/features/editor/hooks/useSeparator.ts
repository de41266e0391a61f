import type { ViewStyle } from 'react-native';

import { useSettings } from '@/context/runtime';
import { usePalette } from '@/context/theme';

export const useHighContrast = (): boolean => useSettings(({ settings }) => settings.highContrast);

/** A divider on one side of a view: a hairline, or in high contrast 2 px at full strength. */
export function useSeparator(side: 'Top' | 'Bottom' | 'Left' | ''): ViewStyle {
  const { hairline, text } = usePalette();
  const strong = useHighContrast();
  return { [`border${side}Width`]: strong ? 2 : 1, borderColor: strong ? text : hairline };
}
