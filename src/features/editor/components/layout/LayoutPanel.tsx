import { useCallback, type ReactElement } from 'react';

import { filledCells } from '@/collage/edits';
import { changeAspect } from '@/collage/fitting';
import type { Aspect } from '@/collage/model';
import { collageOf } from '@/collage/workspace';
import { AspectSection } from '@/components/pickers/AspectPicker';
import { Text } from '@/components/Text';
import { useEditor, useSession } from '@/context/session';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { shownCollage } from '@/stores/editor/state';

import { PreviewPanel } from '../PreviewPanel';
import { GridSection } from './GridSection';
import { Suggestions } from './Suggestions';

export function LayoutPanel(): ReactElement {
  const { preview } = useSession();
  const aspect = useEditor((state) => shownCollage(state).aspect);
  const dropped = useEditor(
    (state) =>
      filledCells(collageOf(state.workspace)).length - filledCells(shownCollage(state)).length,
  );
  const warning = dropped > 0 ? t('layout.drops', { count: dropped }) : null;
  useAnnouncement(warning);
  const onAspect = useCallback((next: Aspect) => preview(changeAspect(next)), [preview]);

  return (
    <PreviewPanel
      title={t('editor.tools.layout')}
      warning={
        warning && (
          <Text variant="note" tone="danger">
            {warning}
          </Text>
        )
      }
    >
      <Suggestions />
      <GridSection />
      <AspectSection value={aspect} onChange={onAspect} />
    </PreviewPanel>
  );
}
