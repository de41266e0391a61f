import { useMemo } from 'react';

import { changeLayout } from '@/collage/edits';
import { layOut, type Scene } from '@/collage/geometry';
import { contentOf } from '@/collage/workspace';
import { useEditor, useSession } from '@/context/session';

/** The open collage as it is to be drawn, in the layout being tried on if there is one. */
export function useScene(): Scene {
  const { longEdge } = useSession();
  const workspace = useEditor((state) => state.workspace);
  const trial = useEditor((state) => state.trialLayout);
  return useMemo(() => {
    const content = contentOf(workspace);
    return layOut(
      trial ? { ...content, collage: changeLayout(trial)(content) } : content,
      longEdge,
    );
  }, [workspace, trial, longEdge]);
}
