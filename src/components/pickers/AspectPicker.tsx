import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canvasSize } from '@/collage/geometry';
import { ASPECTS, type Aspect } from '@/collage/model';
import { t } from '@/i18n';

import { Chip, CHIP_GAP } from '../choices/Chip';
import type { ChoiceProps } from '../choices/Choice';
import { EvenRow } from '../EvenRow';

export function AspectPicker({ value, onChange }: ChoiceProps<Aspect>): ReactElement {
  return (
    <EvenRow role="radiogroup" aria-label={t('setup.aspect')} gap={CHIP_GAP}>
      {ASPECTS.map((aspect) => (
        <Chip
          key={aspect}
          title={aspect}
          chosen={aspect === value}
          glyph={(borderColor) => (
            <View style={[styles.shape, canvasSize(aspect, 22), { borderColor }]} />
          )}
          onPress={() => onChange(aspect)}
        />
      ))}
    </EvenRow>
  );
}

const styles = StyleSheet.create({
  shape: { borderWidth: 2, borderRadius: 3 },
});
