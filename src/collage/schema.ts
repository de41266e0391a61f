import { z } from 'zod';

import { ASPECTS, FITS, MAX_CELLS, MAX_SPACING } from './model';

const count = z.int().min(1).max(MAX_CELLS);

export const setupFields = { rows: count, cols: count, aspect: z.enum(ASPECTS), fit: z.enum(FITS) };
export const spacingField = z.int().min(0).max(MAX_SPACING);

/** The object in a JSON text, or an empty one, which leaves the verdict to a schema. */
export function parseObject(text: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}
