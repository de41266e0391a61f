import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScaleToFit } from '@/components/ScaleToFit';
import { useEditor } from '@/context/session';
import { themed } from '@/context/theme';
import { useScene } from '@/hooks/useScene';

import { Canvas } from './canvas/Canvas';
import { Hint } from './Hint';
import { StatusLine } from './StatusLine';

const MARGIN = 12;

/** The canvas with its two lines of text. Under the layout sheet, it shrinks to what stays in view. */
export function Stage({ top }: { top: number }): ReactElement {
  const styles = useStyles();
  const scene = useScene();
  const sheetTop = useEditor((state) => state.sheetTop);
  const free = sheetTop === null;
  return (
    <View style={styles.stage}>
      {free && <StatusLine />}
      <ScaleToFit
        size={scene.size}
        style={free ? styles.room : { height: sheetTop - top - 2 * MARGIN, margin: MARGIN }}
      >
        {(scale) => <Canvas scene={scene} scale={scale} />}
      </ScaleToFit>
      {free && <Hint />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  stage: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.stage },
  room: { flexGrow: 1, minHeight: 170, marginHorizontal: MARGIN, zIndex: 1 },
}));
