import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/constants/palettes';
import { FONTS, TYPE } from '@/constants/type';
import { usePalette } from '@/context/theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  weight?: keyof typeof FONTS;
  tone?: Tone;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      // iOS goes up to 3.57, at which no phone has room for a word.
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        { color },
        weight && { fontFamily: FONTS[weight] },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  // Large type wraps inside its row instead of pushing its neighbours out.
  text: { flexShrink: 1, maxWidth: '100%', textAlign: 'left' },
  centred: { textAlign: 'center' },
});
