import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pictureIn, type Scene } from '@/collage/scene';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { CollageView } from '@/components/collage/CollageView';
import { useEditor } from '@/context/session';
import { themed } from '@/context/theme';

/** A suggested layout, drawn from thumbnails. A cell that its photo does not cover is outlined. */
export const Miniature = memo(function Miniature({ scene }: { scene: Scene }): ReactElement {
  const styles = useStyles();
  const uris = useEditor((state) => state.uris);
  return (
    <View>
      <CollageView
        scene={scene}
        sourceOf={({ photo }) => {
          const uri = uris[photo.id]?.thumb;
          return uri ? { uri } : null;
        }}
      />
      {scene.cells.map((rect, cell) => {
        const picture = pictureIn(scene, cell);
        const covered =
          picture && picture.fit !== 'fit' && !picture.photo.alpha && uris[picture.photo.id];
        return !covered && <View key={cell} style={[absoluteRect(rect), styles.outline]} />;
      })}
    </View>
  );
});

const useStyles = themed((colors) => ({
  outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.outline, opacity: 0.5 },
}));
