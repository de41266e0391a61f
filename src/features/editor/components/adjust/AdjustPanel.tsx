import type { ReactElement } from 'react';

import { enlargementOf, pictureIn, type Picture } from '@/collage/scene';
import { collageOf } from '@/collage/workspace';
import { Button } from '@/components/Button';
import { Panel } from '@/components/overlays/Panel';
import type { Tone } from '@/constants/palettes';
import { useEditor, useSession } from '@/context/session';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCompact } from '@/hooks/useCompact';
import { useScene } from '@/hooks/useScene';
import { t } from '@/i18n';
import type { en } from '@/i18n/en';
import type { EditorState } from '@/stores/editor/state';

import { CellStepper } from './CellStepper';
import { CropOnlyNotice } from './CropOnlyNotice';
import { FramingControls } from './FramingControls';
import { PlacementTools } from './PlacementTools';

/** A photo enlarged by more than this may look soft. */
const SHARP_ENLARGEMENT = 2;

type Status = keyof typeof en.adjust.status;

const URGENT_TONES: Partial<Record<Status, Tone>> = { soft: 'danger', swapping: 'accent' };

function statusOf(
  { swapping, uris, workspace }: EditorState,
  cell: number,
  picture?: Picture,
): Status {
  if (swapping) return 'swapping';
  if (!picture) return collageOf(workspace).cells[cell] ? 'importing' : 'empty';
  if (!uris[picture.photo.id]) return 'missing';
  if (enlargementOf(picture) > SHARP_ENLARGEMENT) return 'soft';
  return picture.fit === 'crop' ? 'movable' : 'whole';
}

/** The controls for the chosen cell, under a canvas that stays in view. */
export function AdjustPanel(): ReactElement {
  const { closePanel } = useSession();
  const compact = useCompact();
  const scene = useScene();
  const cell = useEditor(({ chosenCell }) => chosenCell ?? 0);
  const fit = useEditor(({ workspace }) => collageOf(workspace).fit);
  const picture = pictureIn(scene, cell);
  const status = useEditor((state) => statusOf(state, cell, picture));
  const words = t(`adjust.status.${status}`);
  useAnnouncement(status in URGENT_TONES ? words : null);

  return (
    <Panel
      dense={compact}
      title={t('editor.tools.adjust')}
      subtitle={
        status === 'swapping'
          ? words
          : `${t('adjust.cell', { cell: cell + 1, total: scene.cells.length })} · ${words}`
      }
      subtitleTone={URGENT_TONES[status]}
      aside={<CellStepper cell={cell} />}
      footer={<Button small={compact} label={t('common.done')} onPress={closePanel} />}
    >
      {fit === 'crop' ? (
        <FramingControls
          picture={picture?.fit === 'crop' && status !== 'missing' ? picture : undefined}
        />
      ) : (
        <CropOnlyNotice />
      )}
      <PlacementTools cell={cell} />
    </Panel>
  );
}
