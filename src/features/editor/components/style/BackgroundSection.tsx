import type { ReactElement } from 'react';
import { View } from 'react-native';

import { changeStyle } from '@/collage/edits';
import { BACKGROUNDS, type Background } from '@/collage/model';
import { BACKGROUND_COLORS } from '@/collage/style';
import { Choice } from '@/components/choices/Choice';
import { Icon } from '@/components/Icon';
import { ScrollRow } from '@/components/ScrollRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { RADIUS, TOUCH } from '@/constants/metrics';
import { paletteOn } from '@/constants/palettes';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';
import { shownCollage } from '@/stores/editor/state';

import { useExportsOnWhite } from '../../hooks/useExportsOnWhite';

function Swatch({ background, chosen }: { background: Background; chosen: boolean }): ReactElement {
  const styles = useStyles();
  if (background === 'auto') {
    return (
      <View style={styles.swatch}>
        <Text variant="caption">{t('style.backgrounds.auto')}</Text>
      </View>
    );
  }
  const color = BACKGROUND_COLORS[background];
  return (
    <View style={[styles.swatch, { backgroundColor: color }]}>
      {chosen && <Icon name="check" size={16} color={paletteOn(color).text} />}
    </View>
  );
}

export function BackgroundSection(): ReactElement {
  const styles = useStyles();
  const { preview } = useSession();
  const value = useEditor((state) => shownCollage(state).style.background);
  // A small phone cannot hold all eight, and this gap lets its edge cut through one.
  const gap = useCompact() ? 3 : 0;
  const detail = useExportsOnWhite() ? t('style.autoOnWhite') : t(`style.backgrounds.${value}`);
  return (
    <Section title={t('style.background')} detail={detail}>
      <ScrollRow role="radiogroup" aria-label={t('style.background')} gap={gap} style={styles.row}>
        {BACKGROUNDS.map((background) => (
          <Choice
            key={background}
            name={t(`style.backgrounds.${background}`)}
            chosen={background === value}
            onPress={() => preview(changeStyle({ background }))}
            style={[styles.ring, background === value && styles.chosen]}
          >
            <Swatch background={background} chosen={background === value} />
          </Choice>
        ))}
      </ScrollRow>
    </Section>
  );
}

const useStyles = themed((colors) => ({
  row: { justifyContent: 'space-between' },
  ring: {
    minWidth: TOUCH,
    height: TOUCH,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  chosen: { borderColor: colors.accent },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
}));
