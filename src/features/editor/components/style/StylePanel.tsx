import type { ReactElement } from 'react';
import { View } from 'react-native';

import { changeStyle } from '@/collage/edits';
import { spacingLimit } from '@/collage/scene';
import { MAX_SPACING, MAX_STYLE_PERCENT } from '@/collage/style';
import { Slider } from '@/components/Slider';
import { useEditor, useSession } from '@/context/session';
import { useScene } from '@/hooks/useScene';
import { t } from '@/i18n';
import { pixelsLabel } from '@/i18n/labels';
import { shownCollage } from '@/stores/editor/state';

import { PreviewPanel } from '../PreviewPanel';
import { BackgroundSection } from './BackgroundSection';

const STEPS_PER_PERCENT = 2;

function SpacingSlider(): ReactElement {
  const { preview } = useSession();
  const { spacing, areas } = useScene();
  const show = (spacingPx: number): void => preview(changeStyle({ spacingPx }));
  return (
    <Slider
      title={t('style.spacing')}
      label={t('setup.spacing')}
      value={spacing}
      format={pixelsLabel}
      min={0}
      max={Math.min(MAX_SPACING, spacingLimit(areas))}
      onSlide={show}
      onChange={show}
    />
  );
}

function PercentSlider({ field }: { field: 'marginPercent' | 'cornerPercent' }): ReactElement {
  const { preview } = useSession();
  const percent = useEditor((state) => shownCollage(state).style[field]);
  const show = (steps: number): void =>
    preview(changeStyle({ [field]: steps / STEPS_PER_PERCENT }));
  return (
    <Slider
      title={t(`style.${field}`)}
      label={t(`style.${field}`)}
      value={Math.round(percent * STEPS_PER_PERCENT)}
      format={(steps) => `${steps / STEPS_PER_PERCENT}%`}
      min={0}
      max={MAX_STYLE_PERCENT * STEPS_PER_PERCENT}
      onSlide={show}
      onChange={show}
    />
  );
}

export function StylePanel(): ReactElement {
  return (
    <PreviewPanel title={t('editor.tools.style')}>
      <BackgroundSection />
      <View>
        <SpacingSlider />
        <PercentSlider field="marginPercent" />
        <PercentSlider field="cornerPercent" />
      </View>
    </PreviewPanel>
  );
}
