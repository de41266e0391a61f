import { useCallback } from 'react';

import { reframe } from '@/collage/edits';
import { useSession } from '@/context/session';

import { useGestureState, type LiveFraming } from './context';

/** Makes a live framing the collage's, and lets go of it once the canvas has been drawn with it. */
export function useCommitFraming(): (live: LiveFraming, mergeKey?: string) => void {
  const { edit } = useSession();
  const { liveFraming } = useGestureState();
  return useCallback(
    ({ cell, framing }, mergeKey) => {
      edit(reframe(cell, framing), mergeKey);
      setTimeout(() => liveFraming.set(null));
    },
    [edit, liveFraming],
  );
}
