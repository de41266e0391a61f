import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { changeFit } from '@/collage/edits';
import { collageOf } from '@/collage/workspace';
import { FitPicker } from '@/components/pickers/FitPicker';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { useCompact } from '@/hooks/useCompact';

import { EditorBar } from './EditorBar';
import { Stage } from './Stage';
import { Strip } from './strip/Strip';
import { ToolRow } from './ToolRow';
import { useSeparator } from '../hooks/useSeparator';

function FitToggle(): ReactElement {
  const { edit } = useSession();
  const fit = useEditor(({ workspace }) => collageOf(workspace).fit);
  return <FitPicker value={fit} onChange={(next) => edit(changeFit(next))} />;
}

export function Editor({ onBack, onExport }: { onBack(): void; onExport(): void }): ReactElement {
  const styles = useStyles();
  const compact = useCompact();
  const [stageTop, setStageTop] = useState(0);

  // The middle scrolls only when large type leaves it no other way to fit.
  const scroller = useRef<ScrollView>(null);
  const { store } = useSession();
  useEffect(
    () =>
      store.subscribe(({ preview }, before) => {
        if (preview && !before.preview) scroller.current?.scrollTo({ y: 0, animated: false });
      }),
    [store],
  );

  return (
    <>
      <EditorBar onBack={onBack} />
      <ScrollView
        ref={scroller}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.middle}
        onLayout={({ nativeEvent }) => setStageTop(nativeEvent.layout.y)}
      >
        <Stage top={stageTop} />
        <View style={[styles.panel, useSeparator('Top')]}>
          <Strip compact={compact} />
          <View style={styles.fit}>
            <FitToggle />
          </View>
        </View>
      </ScrollView>
      <ToolRow onExport={onExport} />
    </>
  );
}

const useStyles = themed((colors) => ({
  middle: { flexGrow: 1 },
  panel: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm, gap: 6, backgroundColor: colors.surface },
  fit: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.md },
}));
