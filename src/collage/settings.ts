import { z } from 'zod';

import { gridLayout, isValidGrid } from './grid';
import { BASIC_ASPECTS, FITS, type BasicAspect, type Preset, type Setup } from './model';
import { gridFields } from './schema';
import { BACKGROUND_COLORS, DEFAULT_STYLE } from './style';

export const THEMES = ['light', 'dark', 'amoled'] as const;
export const LONG_EDGES = [2048, 3000, 4096] as const;
export const MAX_DEFAULT_SPACING = 24;

/** Each field falls back to its default on its own. */
const settingsSchema = z.object({
  theme: z.enum(THEMES).catch('light'),
  highContrast: z.boolean().catch(false),
  defaultRows: gridFields.rows.catch(3),
  defaultCols: gridFields.cols.catch(3),
  defaultAspect: z.enum(BASIC_ASPECTS).catch('1:1'),
  defaultFit: z.enum(FITS).catch('crop'),
  exportLongEdge: z.literal(LONG_EDGES).catch(3000),
  spacingPx: z.int().min(0).max(MAX_DEFAULT_SPACING).catch(DEFAULT_STYLE.spacingPx),
  quizDone: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeName = Settings['theme'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const defaultSetup = (settings: Settings): Setup<BasicAspect> => ({
  rows: settings.defaultRows,
  cols: settings.defaultCols,
  aspect: settings.defaultAspect,
  fit: settings.defaultFit,
});

export const setupAsDefaults = ({
  rows,
  cols,
  aspect,
  fit,
}: Setup<BasicAspect>): Partial<Settings> => ({
  defaultRows: rows,
  defaultCols: cols,
  defaultAspect: aspect,
  defaultFit: fit,
});

export const setupAsPreset = ({ aspect, fit, ...grid }: Setup): Preset => ({
  layout: gridLayout(grid),
  aspect,
  fit,
});

export function readSettings(stored: Record<string, unknown>): Settings {
  const settings = settingsSchema.parse(stored);
  const { defaultRows, defaultCols } = DEFAULT_SETTINGS;
  return isValidGrid(defaultSetup(settings)) ? settings : { ...settings, defaultRows, defaultCols };
}

/** What the Auto background is in an export. */
export const exportBackground = (theme: ThemeName): string =>
  BACKGROUND_COLORS[theme === 'amoled' ? 'black' : 'white'];
