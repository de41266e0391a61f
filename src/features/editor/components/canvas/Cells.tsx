import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { radiusIn, type Scene } from '@/collage/scene';
import { useEditor } from '@/context/session';
import { shownCollage } from '@/stores/editor/state';

import { Cell, type CellContent } from './Cell';
import { cellNames } from '../../cellNames';

/** What the editor lays over the collage's cells. No export sees it. */
export const Cells = memo(function Cells({
  scene,
  enabled,
}: {
  scene: Scene;
  enabled: boolean;
}): ReactElement {
  const state = useEditor(
    useShallow(({ workspace, preview, uris }) => ({ workspace, preview, uris })),
  );
  const { cells } = shownCollage(state);
  const names = cellNames(state);

  function contentOf(index: number): CellContent {
    const placement = cells[index];
    if (!placement) return 'nothing';
    const files = state.uris[placement.photoId];
    if (files === undefined) return 'importing';
    return files ? 'photo' : 'missing';
  }

  return (
    <View aria-hidden={!enabled} style={[StyleSheet.absoluteFill, !enabled && styles.disabled]}>
      {scene.cells.map((rect, index) => (
        <Cell
          key={index}
          index={index}
          name={names[index]}
          holds={contentOf(index)}
          rect={rect}
          radius={radiusIn(rect, scene.radius)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
