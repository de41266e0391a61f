import { memo, useCallback, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { changeLayout } from '@/collage/edits';
import {
  equalGridOf,
  GRID_PRESETS,
  gridLayout,
  isPresetGrid,
  nearestGrid,
  sameGrid,
} from '@/collage/grid';
import type { Grid } from '@/collage/model';
import { collageOf } from '@/collage/workspace';
import { CHIP_GAP } from '@/components/choices/Chip';
import { ChoiceLink } from '@/components/choices/ChoiceLink';
import { GridChip } from '@/components/pickers/GridChip';
import { GridSteppers } from '@/components/pickers/GridSteppers';
import { ScrollIntoView } from '@/components/ScrollColumn';
import { ScrollRow } from '@/components/ScrollRow';
import { Section } from '@/components/Section';
import { useEditor, useSession } from '@/context/session';
import { t } from '@/i18n';
import { shownCollage } from '@/stores/editor/state';

export const GridSection = memo(function GridSection(): ReactElement {
  const { store, preview } = useSession();
  const grid = useEditor(useShallow((state) => equalGridOf(shownCollage(state).layout)));
  const nearest = useEditor(useShallow((state) => nearestGrid(shownCollage(state).layout)));
  const [asked, setAsked] = useState(false);
  const custom = asked || (!!grid && !isPresetGrid(grid));

  // From the cells that the panel opened on, so that passing through a small grid loses nothing.
  const show = useCallback(
    (next: Grid) =>
      preview(changeLayout(gridLayout(next), collageOf(store.getState().workspace).cells)),
    [preview, store],
  );
  const choosePreset = useCallback(
    (next: Grid) => {
      setAsked(false);
      show(next);
    },
    [show],
  );

  return (
    <Section
      title={t('setup.grid')}
      aside={
        <ChoiceLink
          role="radio"
          label={t('setup.custom')}
          open={custom}
          aria-checked={custom}
          onPress={() => setAsked(!custom)}
        />
      }
    >
      <ScrollRow
        role="radiogroup"
        aria-label={t('setup.grid')}
        gap={CHIP_GAP}
        startAt={GRID_PRESETS.findIndex((preset) => sameGrid(preset, grid)) / GRID_PRESETS.length}
      >
        {GRID_PRESETS.map((preset, index) => (
          <GridChip
            key={index}
            scrolling
            grid={preset}
            chosen={!custom && sameGrid(preset, grid)}
            onChoose={choosePreset}
          />
        ))}
      </ScrollRow>
      {custom && (
        <ScrollIntoView enabled={asked}>
          <GridSteppers
            value={nearest}
            onChange={(next) => {
              setAsked(true);
              show(next);
            }}
          />
        </ScrollIntoView>
      )}
    </Section>
  );
});
