import { memo, useCallback, useDeferredValue, useEffect, useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { Size } from '@/collage/model';
import { scaleToFit } from '@/collage/rect';
import { pictureIn } from '@/collage/scene';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { CollageView } from '@/components/collage/CollageView';
import { scaleScene } from '@/components/collage/scaleScene';
import { previewsFrom } from '@/components/collage/sources';
import { canvasEdge } from '@/components/surfaces';
import { paletteOn } from '@/constants/palettes';
import { useEditor, useSession } from '@/context/session';
import { PaletteContext, themed, usePalette } from '@/context/theme';
import { useScene } from '@/hooks/useScene';
import { shownCollage } from '@/stores/editor/state';

import { Cells } from './Cells';
import { DraggedPhoto } from './DraggedPhoto';
import { LivePhoto } from './LivePhoto';
import { CellRing, DropRing } from './rings';
import { SettlingPicture } from './SettlingPicture';
import { NO_CELL, useGestureState } from '../../gestures/context';
import { useCellGestures } from '../../gestures/useCellGestures';
import { useFramingGesture } from '../../gestures/useFramingGesture';
import { Dividers } from '../layout/Dividers';

const SIDE_MARGIN = 12;

/** The collage in the middle of its room, with the marks and gestures of whichever panel is open. */
export const Canvas = memo(function Canvas({ room }: { room: Size }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { canvas, areas, draggedPhoto } = useGestureState();
  const sourceOf = previewsFrom(useEditor(({ uris }) => uris));
  // The panel paints first. The canvas follows a frame later, when it learns its new size anyway.
  const panel = useDeferredValue(useEditor((state) => state.panel));
  const chosenCell = useEditor((state) => state.chosenCell);
  const draggingThumbnail = useStore(draggedPhoto, ({ photoId }) => photoId !== null);

  const fullScene = useScene(usePalette().canvas);
  const scale = scaleToFit(fullScene.size, { ...room, width: room.width - 2 * SIDE_MARGIN });
  const scene = useMemo(() => scaleScene(fullScene, scale), [fullScene, scale]);
  const x = PixelRatio.roundToNearestPixel((room.width - scene.size.width) / 2);
  const y = PixelRatio.roundToNearestPixel((room.height - scene.size.height) / 2);
  const origin = useMemo(() => ({ x, y }), [x, y]);
  useEffect(() => areas.set(scene.areas), [areas, scene]);

  const adjusting = panel === 'adjust';
  const { gesture, touch, draggedCell } = useCellGestures(origin, !panel);
  const framing = useFramingGesture(
    scene,
    origin,
    adjusting ? chosenCell : null,
    !panel || adjusting,
  );
  const dragged = pictureIn(scene, draggedCell);
  const framed = pictureIn(scene, adjusting ? chosenCell : framing.pinchedCell);

  const onBroken = useCallback(
    (cell: number) => {
      const placement = shownCollage(session.store.getState()).cells[cell];
      if (placement) void session.restorePhoto(placement.photoId);
    },
    [session],
  );

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(gesture, framing.gesture)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View
            ref={canvas}
            testID="canvas"
            style={[absoluteRect({ ...origin, ...scene.size }), styles.canvas]}
          >
            <CollageView
              scene={scene}
              sourceOf={sourceOf}
              PictureComponent={SettlingPicture}
              onBroken={onBroken}
            />
            <PaletteContext value={paletteOn(scene.background)}>
              <Cells scene={scene} enabled={!panel || adjusting} />
              {framed && (
                <LivePhoto
                  key={framed.cell}
                  scene={scene}
                  picture={framed}
                  source={sourceOf(framed)}
                />
              )}
              <CellRing scene={scene} cell={framed?.cell ?? chosenCell ?? NO_CELL} />
              {(dragged || draggingThumbnail) && <DropRing scene={scene} />}
              {dragged && (
                <DraggedPhoto
                  scene={scene}
                  picture={dragged}
                  source={sourceOf(dragged)}
                  touch={touch}
                />
              )}
            </PaletteContext>
          </View>
        </View>
      </GestureDetector>
      {panel === 'layout' && <Dividers scene={fullScene} scale={scale} origin={origin} />}
    </>
  );
});

const useStyles = themed((colors) => ({
  canvas: canvasEdge(colors),
}));
