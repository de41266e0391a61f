import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { canvasSize } from '@/collage/aspects';
import type { Setup } from '@/collage/model';
import { setupAsPreset } from '@/collage/settings';
import { SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import { shapeLabel } from '@/i18n/labels';

import { LayoutGlyph } from '../LayoutGlyph';
import { ScaleToFit } from '../ScaleToFit';
import { canvasEdge } from '../surfaces';

export function ShapePreview({
  setup,
  style,
}: {
  setup: Setup;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const shape = setupAsPreset(setup);
  const { width, height } = canvasSize(shape.aspect, 720);
  return (
    <View
      accessible
      role="img"
      aria-label={t('setup.preview', { shape: shapeLabel(shape) })}
      style={[styles.stage, style]}
    >
      <ScaleToFit size={{ width, height }} style={styles.room}>
        {(scale) => (
          <View style={styles.canvas}>
            <LayoutGlyph
              layout={shape.layout}
              size={{ width: width * scale - SPACE.sm, height: height * scale - SPACE.sm }}
              gap={3}
              radius={3}
            />
          </View>
        )}
      </ScaleToFit>
    </View>
  );
}

const useStyles = themed((colors) => ({
  stage: { backgroundColor: colors.stage },
  room: { flex: 1, margin: 14 },
  canvas: { ...canvasEdge(colors), padding: SPACE.xs, backgroundColor: colors.canvas },
}));
