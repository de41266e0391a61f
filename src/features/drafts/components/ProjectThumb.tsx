import equal from 'fast-deep-equal';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { layOut, scaleRect } from '@/collage/geometry';
import type { Project } from '@/collage/model';
import { DEFAULT_SETTINGS } from '@/collage/settings';
import { CollageView } from '@/components/collage/CollageView';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { Icon } from '@/components/Icon';
import { useRuntime } from '@/context/runtime';
import { themed, usePalette } from '@/context/theme';
import { ignore } from '@/services/failure';

const LONG_EDGE = DEFAULT_SETTINGS.exportLongEdge;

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
  const { storage } = useRuntime();
  const scene = useMemo(() => layOut(project, LONG_EDGE), [project]);
  const scale = side / LONG_EDGE;
  const [thumbs, setThumbs] = useState<Record<string, string | null>>({});

  useEffect(() => {
    let current = true;
    Promise.all(
      scene.pictures.map(
        async ({ photo }) => [photo.id, await storage.locateThumb(project.id, photo)] as const,
      ),
    )
      .then((found) => current && setThumbs(Object.fromEntries(found)))
      .catch(ignore);
    return () => {
      current = false;
    };
  }, [storage, project.id, scene]);

  return (
    <View style={[styles.square, { width: side, height: side }]}>
      <View>
        <CollageView
          scene={scene}
          scale={scale}
          background={canvas}
          sourceOf={({ photo }) => {
            const uri = thumbs[photo.id];
            return uri ? { uri } : null;
          }}
        />
        {scene.cells.map((cell, index) => {
          const photoId = project.collage.cells[index]?.photoId;
          if (photoId && thumbs[photoId] !== null) return null;
          const rect = scaleRect(cell, scale);
          return (
            <View key={index} style={[absoluteRect(rect), styles.square, styles.vacant]}>
              {photoId && (
                <Icon
                  name="broken-image"
                  tone="muted"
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
  vacant: { borderWidth: 1, borderColor: colors.canvas, backgroundColor: colors.fill },
}));
