import { z } from 'zod';

import { gridLayout, isValidGrid } from './grid';
import { ASPECTS, FITS, type Preset } from './model';
import { gridFields, layoutSchema, styleSchema } from './schema';
import bundled from './templates.json';

const look = {
  aspect: z.enum(ASPECTS),
  fit: z.enum(FITS),
  style: styleSchema.partial().optional(),
};

/** A template gives either `rows` and `cols`, or a `layout`. */
const presetSchema = z.object({ ...look, layout: layoutSchema }).or(
  z
    .object({ ...look, ...gridFields })
    .refine(isValidGrid)
    .transform(({ rows, cols, ...rest }) => ({ ...rest, layout: gridLayout({ rows, cols }) })),
);

export interface Template {
  id: string;
  title: string;
  /** Null when the template breaks the layout rules, and so cannot be opened. */
  preset: Preset | null;
}

export const loadTemplates = (entries: readonly { id: string; title: string }[]): Template[] =>
  entries.map(({ id, title, ...rest }) => ({
    id,
    title,
    preset: presetSchema.safeParse(rest).data ?? null,
  }));

export const TEMPLATES: readonly Template[] = loadTemplates(bundled);
