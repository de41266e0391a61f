import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DEFAULT_SPACING } from '@/collage/settings';
import { SPACE } from '@/constants/metrics';
import { t } from '@/i18n';

import type { ChoiceProps } from '../choices/Choice';
import { Slider } from '../Slider';
import { Text } from '../Text';

export function SpacingSlider({
  value,
  onChange,
  onSlide,
}: ChoiceProps<number> & { onSlide?(value: number): void }): ReactElement {
  const [sliding, setSliding] = useState<number | null>(null);
  const text = t('common.pixels', { value: sliding ?? value });
  return (
    <View style={styles.row}>
      <Slider
        label={t('setup.spacing')}
        value={sliding ?? value}
        valueText={text}
        min={0}
        max={MAX_DEFAULT_SPACING}
        onSlide={onSlide ?? setSliding}
        onChange={(next) => {
          setSliding(null);
          onChange(next);
        }}
      />
      <Text weight="medium" tone="accent" style={styles.value}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  value: { minWidth: 46, flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
