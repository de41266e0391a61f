import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { scaleRect, wholeOf, type Picture, type Scene } from '@/collage/geometry';
import { collageOf } from '@/collage/workspace';
import { CollageView } from '@/components/collage/CollageView';
import { previewsFrom } from '@/components/collage/sources';
import { canvasEdge } from '@/components/surfaces';
import { useEditor, useSession } from '@/context/session';
import { themed, usePalette } from '@/context/theme';

import { useCanvasGestures } from '../../hooks/useCanvasGestures';
import { useCellNames } from '../../hooks/useCellNames';
import { useTapGuard } from '../../hooks/useTapGuard';
import { Cell } from './Cell';
import { DraggedPhoto } from './DraggedPhoto';
import { SettlingPicture } from './SettlingPicture';

export function Canvas({ scene, scale }: { scene: Scene; scale: number }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const sourceOf = previewsFrom(useEditor(({ uris }) => uris));
  const grid = useEditor(({ trialLayout, workspace }) => trialLayout ?? collageOf(workspace));
  const nameOf = useCellNames();
  const guard = useTapGuard();
  const { gesture, drag, lifted } = useCanvasGestures(
    grid,
    scaleRect(wholeOf(scene.size), scale),
    guard,
  );
  const onBroken = useCallback(({ photo }: Picture) => session.markMissing(photo.id), [session]);

  const cells = scene.cells.map((rect) => scaleRect(rect, scale));
  const pictureIn = (index: number): Picture | undefined =>
    scene.pictures.find(({ cell }) => cell === index);
  const inAir = pictureIn(lifted);
  const inAirSource = inAir && sourceOf(inAir);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="canvas" style={styles.canvas}>
        <CollageView
          scene={scene}
          scale={scale}
          background={usePalette().canvas}
          sourceOf={sourceOf}
          PictureComponent={SettlingPicture}
          onBroken={onBroken}
        />
        {cells.map((rect, index) => {
          const picture = pictureIn(index);
          const filling = picture && sourceOf(picture) ? 'photo' : 'missing';
          return (
            <Cell
              key={index}
              index={index}
              name={nameOf(index)}
              holds={picture ? filling : 'nothing'}
              rect={rect}
              guard={guard}
            />
          );
        })}
        {inAirSource && (
          <DraggedPhoto
            picture={inAir}
            source={inAirSource}
            scale={scale}
            cells={cells}
            drag={drag}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((colors) => ({
  canvas: canvasEdge(colors),
}));
