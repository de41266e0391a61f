import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { canvasSize } from '@/collage/geometry';
import { shapeLabel } from '@/collage/grid';
import type { Setup } from '@/collage/model';
import { TEMPLATES } from '@/collage/templates';
import { Press } from '@/components/Press';
import { cardSurface } from '@/components/surfaces';
import { Text } from '@/components/Text';
import { LayoutGlyph } from '@/components/LayoutGlyph';
import { SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import { Failure } from '@/services/failure';
import { showFailure } from '@/stores/toast';

const ART_SIDE = 64;

export const TemplateRow = memo(function TemplateRow({
  onStart,
}: {
  onStart(setup: Setup): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {TEMPLATES.map(({ id, title, setup }) => {
        const caption = setup ? shapeLabel(setup) : t('draft.problem.damaged');
        return (
          <Press
            key={id}
            aria-label={`${title}, ${caption}`}
            onPress={() => (setup ? onStart(setup) : showFailure(new Failure('damaged')))}
            style={styles.card}
          >
            <View style={styles.art}>
              {setup && (
                <LayoutGlyph
                  grid={setup}
                  size={canvasSize(setup.aspect, ART_SIDE)}
                  gap={3}
                  radius={3}
                />
              )}
            </View>
            <Text variant="note" weight="semibold">
              {title}
            </Text>
            <Text variant="caption" weight="regular" tone="muted">
              {caption}
            </Text>
          </Press>
        );
      })}
    </ScrollView>
  );
});

const useStyles = themed((colors) => ({
  bleed: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.xs },
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  card: {
    ...cardSurface(colors),
    minWidth: 104,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 10,
  },
  art: { height: ART_SIDE, justifyContent: 'center', marginTop: 2, marginBottom: SPACE.sm },
}));
