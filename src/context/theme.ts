import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from '@/constants/palettes';

export const PaletteContext = createContext<Palette>(PALETTES.light);

export const usePalette = (): Palette => use(PaletteContext);

/** Makes a hook for a style sheet that follows the theme. Each theme's sheet is built once. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles(): T {
    const colors = usePalette();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
