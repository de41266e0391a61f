import equal from 'fast-deep-equal';

import { changeLayout } from '@/collage/edits';
import { changeAspect } from '@/collage/fitting';
import type { Collage, Content } from '@/collage/model';
import { collageOf, contentOf, stripOf, type Workspace } from '@/collage/workspace';

import type { EditorState } from './state';

/** Carries a preview over to content that an import has changed beneath it. */
function rebase(preview: Collage, before: Collage, content: Content): Collage {
  const { aspect, style, layout, cells } = preview;
  if (layout === before.layout && equal(cells, before.cells))
    return { ...changeAspect(aspect)(content), style };
  return equal(before.cells, content.collage.cells)
    ? preview
    : { ...changeLayout(layout)(content), aspect, style };
}

/** The change of state that puts a workspace in place, and keeps what refers to it valid. */
export function withWorkspace(state: EditorState, workspace: Workspace): Partial<EditorState> {
  const { selectedPhotoId, chosenCell, preview } = state;
  return {
    workspace,
    selectedPhotoId: stripOf(workspace).some(({ id }) => id === selectedPhotoId)
      ? selectedPhotoId
      : null,
    chosenCell: chosenCell && Math.min(chosenCell, collageOf(workspace).cells.length - 1),
    preview: preview && rebase(preview, collageOf(state.workspace), contentOf(workspace)),
  };
}
