import equal from 'fast-deep-equal';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';

import { changeLayout } from '@/collage/edits';
import { placementsToFit, suggestionsFor } from '@/collage/fitting';
import { layOut } from '@/collage/scene';
import { Choice } from '@/components/choices/Choice';
import { scaleScene } from '@/components/collage/scaleScene';
import { ScrollRow } from '@/components/ScrollRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { RADIUS, RING_ROOM, TOUCH } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed, usePalette } from '@/context/theme';
import { useCompact } from '@/hooks/useCompact';
import { t } from '@/i18n';
import { isFillingCells, shownCollage, usableContent } from '@/stores/editor/state';

import { Miniature } from './Miniature';

/** "For your 7 photos": layouts that fit them, each drawn with the photos themselves. */
export const Suggestions = memo(function Suggestions(): ReactElement | null {
  const styles = useStyles();
  const { canvas } = usePalette();
  const { preview, longEdge } = useSession();
  const side = useCompact() ? 56 : 72;
  const workspace = useEditor((state) => state.workspace);
  const uris = useEditor((state) => state.uris);
  const content = useMemo(() => usableContent({ workspace, uris }), [workspace, uris]);
  const placements = useMemo(() => placementsToFit(content), [content]);

  const waiting = useEditor(isFillingCells);
  // Null at first, so that the panel paints before any layout is searched for.
  const aspect = useDeferredValue(
    useEditor((state) => (waiting ? null : shownCollage(state).aspect)),
    null,
  );
  const suggestions = useMemo(() => {
    if (!aspect) return [];
    return suggestionsFor(content, aspect).map(({ layout, kind }) => {
      const collage = { ...content.collage, layout, cells: placements, aspect };
      const scene = scaleScene(layOut({ ...content, collage }, longEdge, canvas), side / longEdge);
      return { layout, kind, scene };
    });
  }, [content, placements, aspect, longEdge, canvas, side]);
  const chosen = useEditor((state) => {
    const { layout, cells } = shownCollage(state);
    return cells.every(Boolean) ? suggestions.findIndex((each) => equal(each.layout, layout)) : -1;
  });

  if (placements.length === 0) return null;
  const title = t('layout.forPhotos', { count: placements.length });
  return (
    <Section title={title}>
      <ScrollRow
        role="radiogroup"
        aria-label={title}
        gap={2}
        style={{ height: side + 2 * RING_ROOM }}
      >
        {waiting && (
          <Text variant="small" tone="muted" style={styles.waiting}>
            {t('hint.importing')}
          </Text>
        )}
        {suggestions.map(({ layout, kind, scene }, index) => (
          <Choice
            key={index}
            name={t('layout.suggestion', {
              number: index + 1,
              total: suggestions.length,
              words: t(`layout.kind.${kind}`),
            })}
            chosen={index === chosen}
            onPress={() => preview(changeLayout(layout, placements))}
            style={[styles.choice, index === chosen && styles.chosen]}
          >
            <Miniature scene={scene} />
          </Choice>
        ))}
      </ScrollRow>
    </Section>
  );
});

const useStyles = themed((colors) => ({
  choice: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: RING_ROOM - 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  waiting: { alignSelf: 'center' },
  chosen: { borderColor: colors.accent },
}));
