import { useState, type ReactElement } from 'react';

import { MAX_DEFAULT_SPACING } from '@/collage/settings';
import type { ChoiceProps } from '@/components/choices/Choice';
import { Slider } from '@/components/Slider';
import { t } from '@/i18n';

/** The setting is written when the thumb is let go, not at each step. */
export function SpacingSlider({ value, onChange }: ChoiceProps<number>): ReactElement {
  const [sliding, setSliding] = useState<number | null>(null);
  return (
    <Slider
      label={t('setup.spacing')}
      value={sliding ?? value}
      valueText={t('common.pixels', { value: sliding ?? value })}
      min={0}
      max={MAX_DEFAULT_SPACING}
      onSlide={setSliding}
      onChange={(next) => {
        setSliding(null);
        onChange(next);
      }}
    />
  );
}
