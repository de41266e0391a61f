import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Coverable } from '@/components/overlays/Coverable';
import { useEditor } from '@/context/session';

import { EditorBar } from './EditorBar';
import { EditorPanel } from './EditorPanel';
import { PhotoTray } from './PhotoTray';
import { Stage } from './Stage';
import { GestureContext, useNewGestureState } from '../gestures/context';
import { DraggedThumbnail } from './strip/DraggedThumbnail';
import { ToolRow } from './ToolRow';

interface Props {
  onBack(): void;
  onExport(): void;
}

export const Editor = memo(function Editor({ onBack, onExport }: Props): ReactElement {
  const gestures = useNewGestureState();
  const { scroller } = gestures;
  const panel = useEditor((state) => state.panel);

  return (
    <GestureContext value={gestures}>
      <EditorBar onBack={onBack} />
      {/* It scrolls only when large type leaves it no other way to fit. */}
      <ScrollView
        ref={scroller}
        alwaysBounceVertical={false}
        style={[styles.middle, panel && styles.abovePanel]}
        contentContainerStyle={styles.content}
      >
        <Stage />
        <View aria-hidden={!!panel} collapsable={false} style={panel && styles.hidden}>
          <PhotoTray />
        </View>
      </ScrollView>
      <Coverable covered={!!panel} style={panel && styles.hidden}>
        <ToolRow onExport={onExport} />
      </Coverable>
      {panel && <EditorPanel name={panel} />}
      <DraggedThumbnail />
    </GestureContext>
  );
});

const styles = StyleSheet.create({
  middle: { flex: 1 },
  // A panel that would take more than the rest scrolls instead.
  abovePanel: { minHeight: '37%' },
  content: { flexGrow: 1 },
  // Still mounted, so that the strip keeps its place and the panel closes quickly.
  hidden: { height: 0, overflow: 'hidden' },
});
