import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { canvasSize } from '@/collage/geometry';
import { shapeLabel } from '@/collage/grid';
import type { Shape } from '@/collage/model';
import { SPACE } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

import { ScaleToFit } from '../ScaleToFit';
import { canvasEdge } from '../surfaces';
import { LayoutGlyph } from '../LayoutGlyph';

export function ShapePreview({
  shape,
  style,
}: {
  shape: Shape;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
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
              grid={shape}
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
