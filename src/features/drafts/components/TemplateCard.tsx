import type { ReactElement } from 'react';
import { View } from 'react-native';

import { blankCollage } from '@/collage/edits';
import { countCells } from '@/collage/layout';
import type { Preset } from '@/collage/model';
import { scaleToFit } from '@/collage/rect';
import { layOut } from '@/collage/scene';
import { exportBackground } from '@/collage/settings';
import type { Template } from '@/collage/templates';
import { scaleScene } from '@/components/collage/scaleScene';
import { ColorBlocks } from '@/components/LayoutGlyph';
import { Press } from '@/components/Press';
import { cardSurface } from '@/components/surfaces';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/metrics';
import { useSettings } from '@/context/runtime';
import { themed } from '@/context/theme';
import { t } from '@/i18n';
import { aspectLabel } from '@/i18n/labels';
import { Failure } from '@/services/failure';
import { showFailure } from '@/stores/toast';

const ART_BOX = { width: 88, height: 64 };

/** A template as it would be exported, with blocks of colour for its photos. */
function TemplateArt({ preset }: { preset: Preset }): ReactElement {
  const styles = useStyles();
  const { spacingPx, exportLongEdge, theme } = useSettings(({ settings }) => settings);
  const full = layOut(
    { collage: blankCollage(preset, spacingPx), photos: [] },
    exportLongEdge,
    exportBackground(theme),
  );
  const { size, background, cells, radius } = scaleScene(full, scaleToFit(full.size, ART_BOX));
  return (
    <View style={[size, styles.canvas, { backgroundColor: background }]}>
      <ColorBlocks cells={cells} radius={radius} />
    </View>
  );
}

interface Props {
  template: Template;
  width?: number;
  onStart(preset: Preset): void;
}

export function TemplateCard({ template: { title, preset }, width, onStart }: Props): ReactElement {
  const styles = useStyles();
  const caption = preset
    ? t('home.templateCaption', {
        count: countCells(preset.layout),
        aspect: aspectLabel(preset.aspect),
      })
    : t('draft.problem.damaged');
  return (
    <Press
      aria-label={`${title}, ${caption}`}
      onPress={() => (preset ? onStart(preset) : showFailure(new Failure('damaged')))}
      style={[styles.card, { width }]}
    >
      <View style={styles.art}>{preset && <TemplateArt preset={preset} />}</View>
      <Text variant="note" weight="semibold" centred>
        {title}
      </Text>
      <Text variant="caption" weight="regular" tone="muted" centred>
        {caption}
      </Text>
    </Press>
  );
}

const useStyles = themed((colors) => ({
  card: {
    ...cardSurface(colors),
    minWidth: 104,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  art: {
    height: ART_BOX.height,
    justifyContent: 'center',
    marginTop: SPACE.xs,
    marginBottom: SPACE.sm,
  },
  canvas: { boxShadow: `0 0 0 1px ${colors.hairline}` },
}));
