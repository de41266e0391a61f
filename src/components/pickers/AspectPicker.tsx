import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canvasSize } from '@/collage/aspects';
import type { Aspect } from '@/collage/model';
import { t } from '@/i18n';

import { Chip, CHIP_GAP } from '../choices/Chip';
import type { ChoiceProps } from '../choices/Choice';
import { EvenRow } from '../EvenRow';

export function AspectPicker<A extends Aspect>({
  options,
  value,
  onChange,
}: ChoiceProps<A> & { options: readonly A[] }): ReactElement {
  return (
    <EvenRow role="radiogroup" aria-label={t('setup.aspect')} gap={CHIP_GAP}>
      {options.map((aspect) => (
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
