import { useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { toPoints } from '@/collage/scene';
import { CollageView } from '@/components/collage/CollageView';
import { useSession } from '@/context/session';
import { Failure } from '@/services/failure';
import type { CaptureRequest } from '@/stores/editor/exporting';

function FullSize({
  captureRequest: { scene, tiles, onReady, onFail },
}: {
  captureRequest: CaptureRequest;
}): ReactElement {
  const view = useRef<View>(null);
  // A set, because an image can report that it is shown more than once.
  const shown = useRef(new Set<number>());
  const inPoints = toPoints(scene, PixelRatio.get());

  const onShown = (cell: number): void => {
    shown.current.add(cell);
    // No paint is needed: an image reports once it is set on its view, and the capture draws the views.
    if (view.current && shown.current.size === scene.pictures.length) onReady(view.current);
  };

  // Padded to whole points, so that no platform's rounding can cost a pixel. The export crops it.
  const padded = {
    width: Math.ceil(inPoints.size.width),
    height: Math.ceil(inPoints.size.height),
  };

  return (
    <View aria-hidden style={styles.offscreen}>
      <View ref={view} collapsable={false} style={[padded, { backgroundColor: scene.background }]}>
        <CollageView
          scene={inPoints}
          sourceOf={({ cell }) => {
            const uri = tiles.get(cell);
            return uri ? { uri, cut: true } : null;
          }}
          onShown={onShown}
          onBroken={(cell) => onFail(new Failure('photoUnreadable', { cell }))}
        />
      </View>
    </View>
  );
}

/** Draws the collage off screen while it is exported, one export pixel to one physical pixel. */
export function ExportCanvas(): ReactElement | null {
  const captureRequest = useStore(useSession().exporting, (state) => state.captureRequest);
  return captureRequest && <FullSize key={captureRequest.serial} captureRequest={captureRequest} />;
}

const styles = StyleSheet.create({
  // Moved by a transform: a large `left` would enter the layout's rounding and shift cells.
  offscreen: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: 1,
    height: 1,
    overflow: 'hidden',
    transform: [{ translateX: -8 }],
  },
});
