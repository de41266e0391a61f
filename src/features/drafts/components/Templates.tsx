import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Preset } from '@/collage/model';
import { TEMPLATES } from '@/collage/templates';
import { ScrollRow } from '@/components/ScrollRow';
import { SPACE } from '@/constants/metrics';

import { TemplateCard } from './TemplateCard';

interface Props {
  /** Given a width for its cards, it shows them all instead of scrolling. */
  cardWidth?: number;
  onStart(preset: Preset): void;
}

export const Templates = memo(function Templates({ cardWidth, onStart }: Props): ReactElement {
  const cards = TEMPLATES.map((template) => (
    <TemplateCard key={template.id} template={template} width={cardWidth} onStart={onStart} />
  ));
  return cardWidth ? (
    <View style={styles.grid}>{cards}</View>
  ) : (
    <ScrollRow gap={SPACE.sm}>{cards}</ScrollRow>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
