import equal from 'fast-deep-equal';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Project } from '@/collage/model';
import { layOut } from '@/collage/scene';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { CollageView } from '@/components/collage/CollageView';
import { scaleScene } from '@/components/collage/scaleScene';
import { Icon } from '@/components/Icon';
import { paletteOn } from '@/constants/palettes';
import { useRuntime, useSettings } from '@/context/runtime';
import { themed, usePalette } from '@/context/theme';
import { ignore } from '@/services/failure';

/** A collage in a square, drawn live from its photos' thumbnails. */
export const ProjectThumb = memo(function ProjectThumb({
  project,
  side,
}: {
  project: Project;
  side: number;
}): ReactElement {
  const styles = useStyles();
  const { canvas } = usePalette();
  const { photoFiles } = useRuntime();
  const longEdge = useSettings(({ settings }) => settings.exportLongEdge);
  const scene = useMemo(
    () => scaleScene(layOut(project, longEdge, canvas), side / longEdge),
    [project, longEdge, canvas, side],
  );
  const [thumbs, setThumbs] = useState<Record<string, string | null>>({});

  useEffect(() => {
    let current = true;
    Promise.all(
      scene.pictures.map(
        async ({ photo }) => [photo.id, await photoFiles.locateThumb(project.id, photo)] as const,
      ),
    )
      .then((found) => current && setThumbs(Object.fromEntries(found)))
      .catch(ignore);
    return () => {
      current = false;
    };
  }, [photoFiles, project.id, scene]);

  const marks = paletteOn(scene.background);
  const vacant = { backgroundColor: marks.fill, borderRadius: scene.radius };
  return (
    <View testID="thumbnail" style={[styles.square, { width: side, height: side }]}>
      <View>
        <CollageView
          scene={scene}
          sourceOf={({ photo }) => {
            const uri = thumbs[photo.id];
            return uri ? { uri } : null;
          }}
        />
        {scene.cells.map((rect, index) => {
          const photoId = project.collage.cells[index]?.photoId;
          if (photoId && thumbs[photoId] !== null) return null;
          return (
            <View key={index} style={[absoluteRect(rect), styles.square, vacant]}>
              {photoId && (
                <Icon
                  name="broken-image"
                  color={marks.muted}
                  size={Math.min(18, rect.width, rect.height)}
                />
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}, equal);

const useStyles = themed((colors) => ({
  square: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.stage },
}));
