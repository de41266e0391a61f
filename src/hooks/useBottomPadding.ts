import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/metrics';

/** The space under the last button of a page or sheet, clear of the home bar if there is one. */
export const useBottomPadding = (): number =>
  Math.max(useSafeAreaInsets().bottom + SPACE.xs, SPACE.md);
