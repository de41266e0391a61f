import { useMemo } from 'react';

import { layOut, type Scene } from '@/collage/scene';
import { useEditor, useSession } from '@/context/session';
import { shownContent } from '@/stores/editor/state';

/** The open collage in export pixels, or its preview if there is one. */
export function useScene(autoBackground?: string): Scene {
  const { longEdge } = useSession();
  const workspace = useEditor((state) => state.workspace);
  const preview = useEditor((state) => state.preview);
  return useMemo(
    () => layOut(shownContent({ workspace, preview }), longEdge, autoBackground),
    [workspace, preview, longEdge, autoBackground],
  );
}
