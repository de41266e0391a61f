import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useEditor } from '@/context/session';
import { themed } from '@/context/theme';
import { useCompact } from '@/hooks/useCompact';
import { useSize } from '@/hooks/useSize';

import { Canvas } from './canvas/Canvas';
import { Hint } from './Hint';
import { StatusLine } from './StatusLine';

/** The canvas with its two lines of text, in whatever room the tray or a panel leaves. */
export function Stage(): ReactElement {
  const styles = useStyles();
  const [room, onLayout] = useSize();
  const abovePanel = useEditor(({ panel }) => panel !== null);
  const bare = useCompact() && abovePanel;
  return (
    <View
      testID="stage"
      style={[styles.stage, bare && styles.bare, abovePanel && styles.abovePanel]}
    >
      {!bare && <StatusLine />}
      <View onLayout={onLayout} style={styles.room}>
        {room && <Canvas room={room} />}
      </View>
      {!abovePanel && <Hint />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  stage: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.stage },
  bare: { paddingTop: SPACE.sm },
  abovePanel: { paddingBottom: 12 },
  room: { flexGrow: 1, minHeight: 170, zIndex: 1 },
}));
