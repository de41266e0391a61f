import type { Background, Style } from './model';

export const MAX_SPACING = 120;
/** The limit of the margin and of the corners' radius. */
export const MAX_STYLE_PERCENT = 10;

export const DEFAULT_STYLE: Style = {
  background: 'auto',
  spacingPx: 12,
  marginPercent: 0,
  cornerPercent: 0,
};

export const BACKGROUND_COLORS: Record<Exclude<Background, 'auto'>, string> = {
  white: '#FFFFFF',
  black: '#000000',
  sand: '#F3E9DA',
  sage: '#DDE6DA',
  blush: '#F6DDE0',
  sky: '#DCE6F0',
  slate: '#2F3A45',
};
