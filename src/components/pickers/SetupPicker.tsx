import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BasicAspect, Setup } from '@/collage/model';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useCompact } from '@/hooks/useCompact';

import { BasicAspectPicker } from './AspectPicker';
import { FitPicker } from './FitPicker';
import { GridPicker } from './GridPicker';
import { ShapePreview } from './ShapePreview';
import type { ChoiceProps } from '../choices/Choice';

export const SETUP_PARTS = ['grid', 'aspect', 'fit'] as const;
export type SetupPart = (typeof SETUP_PARTS)[number];

/** One part of a setup chosen on its own, with a picture of the result. */
export function SetupPicker({
  part,
  value,
  onChange,
}: ChoiceProps<Setup<BasicAspect>> & { part: SetupPart }): ReactElement {
  const height = useWindowDimensions().height * (part === 'grid' ? 0.24 : 0.33);
  // On a short phone the grid's chips are picture enough, and its steppers need the room.
  const previewed = !useCompact() || part === 'aspect';
  if (part === 'fit')
    return <FitPicker pictured value={value.fit} onChange={(fit) => onChange({ ...value, fit })} />;
  return (
    <View style={styles.picker}>
      {previewed && <ShapePreview setup={value} style={[styles.preview, { height }]} />}
      {part === 'grid' ? (
        <GridPicker value={value} onChange={(grid) => onChange({ ...value, ...grid })} />
      ) : (
        <BasicAspectPicker
          value={value.aspect}
          onChange={(aspect) => onChange({ ...value, aspect })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.md },
  preview: { borderRadius: RADIUS.lg },
});
