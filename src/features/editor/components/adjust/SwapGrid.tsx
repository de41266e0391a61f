import type { ReactElement } from 'react';
import { View } from 'react-native';

import { scaleRect } from '@/collage/rect';
import { type Scene } from '@/collage/scene';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { CollageView } from '@/components/collage/CollageView';
import { scaleScene } from '@/components/collage/scaleScene';
import { previewsFrom } from '@/components/collage/sources';
import { Icon } from '@/components/Icon';
import { Press } from '@/components/Press';
import { ScaleToFit } from '@/components/ScaleToFit';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { OVER_PHOTO } from '@/constants/palettes';
import { useEditor } from '@/context/session';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

import { useCellNames } from '../../hooks/useCellNames';

interface Props {
  scene: Scene;
  from: number;
  onChoose(cell: number): void;
}

export function SwapGrid({ scene, from, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const sourceOf = previewsFrom(useEditor(({ uris }) => uris));
  const nameOf = useCellNames();
  return (
    <View style={styles.well}>
      <ScaleToFit size={scene.size} style={styles.room}>
        {(scale) => (
          <View>
            <CollageView scene={scaleScene(scene, scale)} sourceOf={sourceOf} />
            {scene.cells.map((rect, cell) => (
              <Press
                key={cell}
                aria-label={nameOf(cell)}
                onPress={() => onChoose(cell)}
                style={[
                  absoluteRect(scaleRect(rect, scale)),
                  styles.cell,
                  cell === from && styles.origin,
                ]}
              >
                {cell === from && <Icon name="repeat" size={16} color={OVER_PHOTO.light} />}
              </Press>
            ))}
          </View>
        )}
      </ScaleToFit>
      <Text variant="caption" tone="muted" centred>
        {t('adjust.swapHelp')}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  well: {
    flexGrow: 1,
    gap: SPACE.sm,
    padding: 12,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.fill,
  },
  room: { flexGrow: 1, minHeight: 170 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
  },
  origin: { backgroundColor: OVER_PHOTO.shade },
}));
