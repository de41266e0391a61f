import { newPlacement } from './edits';
import { layoutFor } from './fitting';
import type { Aspect, Collage, Layout, Size } from './model';

type Change = (collage: Collage) => Collage;

/** Keeps a layout fitted to photos that are still importing. */
export interface AutoLayout {
  /** Gives each photo its cell, by the size that it is expected to have. */
  start: Change;
  /** Fits again once a photo's real size is known, or it is skipped. A layout chosen since stays. */
  update(photoId: string, size: Size | null): Change;
}

/** `blank` is the collage before the import, whose layout comes back if every photo is skipped. */
export function createAutoLayout(expected: Map<string, Size>, blank: Collage): AutoLayout {
  const sizes = new Map(expected);
  const fitted = new Map<string, Layout>();

  function fit(aspect: Aspect): Layout {
    const shapes = [...sizes.values()];
    const key = [aspect, ...shapes.map(({ width, height }) => width / height)].join();
    const layout = fitted.get(key) ?? layoutFor(shapes, aspect);
    fitted.set(key, layout);
    return layout;
  }

  return {
    start: (collage) => ({
      ...collage,
      layout: fit(collage.aspect),
      cells: [...sizes.keys()].map(newPlacement),
    }),

    update(photoId, size) {
      if (size) sizes.set(photoId, size);
      else sizes.delete(photoId);
      return (collage) => {
        const cells = collage.cells.filter((cell) => size || cell?.photoId !== photoId);
        if (cells.length !== sizes.size || ![...fitted.values()].includes(collage.layout))
          return collage;
        return cells.length > 0
          ? { ...collage, layout: fit(collage.aspect), cells }
          : { ...collage, layout: blank.layout, cells: blank.cells };
      };
    },
  };
}
