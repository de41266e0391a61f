import { newPlacement } from './edits';
import { layoutFor } from './fitting';
import type { Aspect, Collage, Size } from './model';

type Change = (collage: Collage) => Collage;

/** Keeps a layout fitted to photos that are still importing. */
export interface AutoLayout {
  /** Gives each photo its cell, by the size that it is expected to have. */
  start: Change;
  /** Fits again once a photo's real size is known, or it is skipped. A layout chosen since stays. */
  update(photoId: string, size: Size | null): Change;
}

export function createAutoLayout(expected: Map<string, Size>, aspect: Aspect): AutoLayout {
  const sizes = new Map(expected);
  let layout = layoutFor([...sizes.values()], aspect);
  return {
    start: (collage) => ({ ...collage, layout, cells: [...sizes.keys()].map(newPlacement) }),

    update(photoId, size) {
      const [before, was] = [layout, sizes.get(photoId)];
      if (size) sizes.set(photoId, size);
      else sizes.delete(photoId);
      if (sizes.size > 0 && (size?.width !== was?.width || size?.height !== was?.height))
        layout = layoutFor([...sizes.values()], aspect);
      return (collage) => {
        const cells = collage.cells.filter((cell) => size || cell?.photoId !== photoId);
        const fits = collage.layout === before && cells.length === sizes.size && cells.length > 0;
        return fits ? { ...collage, layout, cells } : collage;
      };
    },
  };
}
