import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type Picture, type Scene } from '@/collage/scene';
import { CollageView } from '@/components/collage/CollageView';
import { scaleScene } from '@/components/collage/scaleScene';
import { previewsFrom } from '@/components/collage/sources';
import { canvasEdge } from '@/components/surfaces';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';

import { Cell } from './Cell';
import { DraggedPhoto } from './DraggedPhoto';
import { SettlingPicture } from './SettlingPicture';
import { useCanvasGestures } from '../../hooks/useCanvasGestures';
import { useCellNames } from '../../hooks/useCellNames';
import { useTapGuard } from '../../hooks/useTapGuard';

export function Canvas({ scene: full, scale }: { scene: Scene; scale: number }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const sourceOf = previewsFrom(useEditor(({ uris }) => uris));
  const scene = useMemo(() => scaleScene(full, scale), [full, scale]);
  const nameOf = useCellNames();
  const guard = useTapGuard();
  const { gesture, drag, lifted } = useCanvasGestures(scene.areas, guard);
  const onBroken = useCallback((cell: number) => session.markMissing(cell), [session]);

  const { cells } = scene;
  const pictureIn = (index: number): Picture | undefined =>
    scene.pictures.find(({ cell }) => cell === index);
  const inAir = pictureIn(lifted);
  const inAirSource = inAir && sourceOf(inAir);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="canvas" style={styles.canvas}>
        <CollageView
          scene={scene}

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
            radius={scene.radius}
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
