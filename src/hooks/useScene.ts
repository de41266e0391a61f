import { useMemo } from 'react';

import { layOut, type Scene } from '@/collage/scene';
import { contentOf } from '@/collage/workspace';
import { useEditor, useSession } from '@/context/session';

/** The open collage in export pixels, or its preview if there is one. */
export function useScene(autoBackground?: string): Scene {
  const { longEdge } = useSession();
  const workspace = useEditor((state) => state.workspace);
  const preview = useEditor((state) => state.preview);
  return useMemo(() => {
    const { collage, photos } = contentOf(workspace);
    return layOut({ collage: preview ?? collage, photos }, longEdge, autoBackground);
  }, [workspace, preview, longEdge, autoBackground]);
}
