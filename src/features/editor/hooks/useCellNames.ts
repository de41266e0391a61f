import { gridOf } from '@/collage/grid';
import { collageOf, stripOf } from '@/collage/workspace';
import { useEditor } from '@/context/session';
import { t } from '@/i18n';

/** What a screen reader says of a cell. */
export function useCellNames(): (index: number) => string {
  const workspace = useEditor((state) => state.workspace);
  const uris = useEditor((state) => state.uris);
  const { cells, layout } = collageOf(workspace);
  const cols = gridOf(layout)?.cols ?? 1;
  const strip = stripOf(workspace).map(({ id }) => id);
  const describe = (photoId: string): string =>
    uris[photoId] ? t('cell.photo', { photo: strip.indexOf(photoId) + 1 }) : t('cell.missing');

  return (index) => {
    const placement = cells[index];
    return t('cell.name', {
      cell: index + 1,
      row: Math.floor(index / cols) + 1,
      col: (index % cols) + 1,
      holds: placement ? describe(placement.photoId) : t('cell.empty'),
    });
  };
}
