import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { canvasSize } from '@/collage/aspects';
import type { Preset } from '@/collage/model';
import { TEMPLATES } from '@/collage/templates';
import { LayoutGlyph } from '@/components/LayoutGlyph';
import { Press } from '@/components/Press';
import { cardSurface } from '@/components/surfaces';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import { shapeLabel } from '@/i18n/labels';
import { Failure } from '@/services/failure';
import { showFailure } from '@/stores/toast';

const ART_SIDE = 64;

export const TemplateRow = memo(function TemplateRow({
  onStart,
}: {
  onStart(preset: Preset): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {TEMPLATES.map(({ id, title, preset }) => {
        const caption = preset ? shapeLabel(preset) : t('draft.problem.damaged');
        return (
          <Press
            key={id}
            aria-label={`${title}, ${caption}`}
            onPress={() => (preset ? onStart(preset) : showFailure(new Failure('damaged')))}
            style={styles.card}
          >
            <View style={styles.art}>
              {preset && (
                <LayoutGlyph
                  layout={preset.layout}
                  size={canvasSize(preset.aspect, ART_SIDE)}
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
