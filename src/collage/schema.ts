import { z } from 'zod';

import { isValidLayout, MAX_LAYOUT_DEPTH, MAX_WEIGHT } from './layout';
import { BACKGROUNDS, MAX_CELLS, type Layout } from './model';
import { MAX_SPACING, MAX_STYLE_PERCENT } from './style';

const count = z.int().min(1).max(MAX_CELLS);
const percent = z.number().min(0).max(MAX_STYLE_PERCENT);
const cell = z.literal('cell');

export const gridFields = { rows: count, cols: count };

/** The length is checked first, so that a huge list is refused without being read. */
const fewOf = <T extends z.ZodType>(item: T): z.ZodType<z.output<T>[]> =>
  z
    .custom<z.input<T>[]>((list) => Array.isArray(list) && list.length <= MAX_CELLS)
    .pipe(z.array(item).min(2));

const nested = (depth: number): z.ZodType<Layout> =>
  depth === 0
    ? cell
    : cell.or(
        z
          .object({
            direction: z.enum(['row', 'column']),
            weights: fewOf(z.int().min(1).max(MAX_WEIGHT)),
            parts: fewOf(nested(depth - 1)),
          })
          .refine(({ weights, parts }) => weights.length === parts.length),
      );

export const layoutSchema = nested(MAX_LAYOUT_DEPTH).refine(isValidLayout, {
  when: ({ issues }) => issues.length === 0,
});

export const styleSchema = z.object({
  background: z.enum(BACKGROUNDS),
  spacingPx: z.int().min(0).max(MAX_SPACING),
  marginPercent: percent,
  cornerPercent: percent,
});

/** The object in a JSON text, or an empty one, which leaves the verdict to a schema. */
export function parseObject(text: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}
