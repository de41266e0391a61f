import { z } from 'zod';

import { isValidGrid } from './grid';
import type { Setup } from './model';
import { setupFields } from './schema';
import bundled from './templates.json';

const setupSchema = z.object(setupFields).refine(isValidGrid);

export interface Template {
  id: string;
  title: string;
  /** Null when the template breaks the grid rules, and so cannot be opened. */
  setup: Setup | null;
}

export const loadTemplates = (entries: readonly { id: string; title: string }[]): Template[] =>
  entries.map(({ id, title, ...rest }) => ({
    id,
    title,
    setup: setupSchema.safeParse(rest).data ?? null,
  }));

export const TEMPLATES: readonly Template[] = loadTemplates(bundled);
