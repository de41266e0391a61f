import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridLayout } from '@/collage/grid';
import { THEMES, type ThemeName } from '@/collage/settings';
import { RADIUS } from '@/constants/metrics';
import { PALETTES } from '@/constants/palettes';
import { t } from '@/i18n';

import { Cards } from '../choices/Cards';
import type { ChoiceProps } from '../choices/Choice';
import { Segments } from '../choices/Segments';
import type { IconName } from '../Icon';
import { LayoutGlyph } from '../LayoutGlyph';

const ICONS: Record<ThemeName, IconName> = { light: 'sun', dark: 'moon', amoled: 'circle' };

function ThemeArt({ theme }: { theme: ThemeName }): ReactElement {
  const { surface, hairline, muted, accent } = PALETTES[theme];
  return (
    <View style={[styles.screen, { backgroundColor: surface, borderColor: hairline }]}>
      <View style={[styles.title, { backgroundColor: muted }]} />
      <LayoutGlyph
        layout={gridLayout({ rows: 2, cols: 3 })}
        size={{ width: 58, height: 38 }}
        gap={2}
        radius={2}
      />
      <View style={[styles.button, { backgroundColor: accent }]} />
    </View>
  );
}

const OPTIONS = THEMES.map((theme) => ({
  value: theme,
  title: t(`theme.${theme}.title`),
  detail: t(`theme.${theme}.detail`),
  icon: ICONS[theme],
  art: <ThemeArt theme={theme} />,
}));

export function ThemePicker({
  pictured,
  ...choice
}: ChoiceProps<ThemeName> & { pictured?: boolean }): ReactElement {
  const props = { ...choice, label: t('theme.title'), options: OPTIONS };
  return pictured ? <Cards {...props} /> : <Segments {...props} />;
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  title: { width: 26, height: 4, borderRadius: 2 },
  button: { width: 58, height: 9, borderRadius: 3 },
});
