import { useMemo } from 'react';

import { layOut, type Scene } from '@/collage/scene';
import { contentOf } from '@/collage/workspace';
import { useEditor, useSession } from '@/context/session';
import { usePalette } from '@/context/theme';

/** The open collage as the canvas shows it, or its preview if there is one. */
export function useScene(): Scene {
  const { longEdge } = useSession();
  const workspace = useEditor((state) => state.workspace);
  const preview = useEditor((state) => state.preview);
  const { canvas } = usePalette();
  return useMemo(() => {
    const { collage, photos } = contentOf(workspace);
    return layOut({ collage: preview ?? collage, photos }, longEdge, canvas);
  }, [workspace, preview, longEdge, canvas]);
}
