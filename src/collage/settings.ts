import { z } from 'zod';

import { isValidGrid } from './grid';
import type { Setup } from './model';
import { setupFields, spacingField } from './schema';

export const THEMES = ['light', 'dark', 'amoled'] as const;
export const LONG_EDGES = [2048, 3000, 4096] as const;

/** Each field falls back to its default on its own. */
const settingsSchema = z.object({
  theme: z.enum(THEMES).catch('light'),
  highContrast: z.boolean().catch(false),
  defaultRows: setupFields.rows.catch(3),
  defaultCols: setupFields.cols.catch(3),
  defaultAspect: setupFields.aspect.catch('1:1'),
  defaultFit: setupFields.fit.catch('crop'),
  exportLongEdge: z.literal(LONG_EDGES).catch(3000),
  spacingPx: spacingField.catch(12),
  quizDone: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeName = Settings['theme'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const defaultSetup = (settings: Settings): Setup => ({
  rows: settings.defaultRows,
  cols: settings.defaultCols,
  aspect: settings.defaultAspect,
  fit: settings.defaultFit,
});

export const setupAsDefaults = ({ rows, cols, aspect, fit }: Setup): Partial<Settings> => ({
  defaultRows: rows,
  defaultCols: cols,
  defaultAspect: aspect,
  defaultFit: fit,
});

export function readSettings(stored: Record<string, unknown>): Settings {
  const settings = settingsSchema.parse(stored);
  const { defaultRows, defaultCols } = DEFAULT_SETTINGS;
  return isValidGrid(defaultSetup(settings)) ? settings : { ...settings, defaultRows, defaultCols };
}

export const exportBackground = (theme: ThemeName): string =>
  theme === 'amoled' ? '#000000' : '#FFFFFF';
