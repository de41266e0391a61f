import type { ThemeName } from '@/collage/settings';

export interface Palette {
  scheme: 'light' | 'dark';
  background: string;
  /** Bars, cards and sheets. */
  surface: string;
  /** Behind the canvas. */
  stage: string;
  canvas: string;
  /** Idle controls. */
  fill: string;
  /** The chosen part of a segmented control. */
  raised: string;
  tint: string;
  hairline: string;
  outline: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  danger: string;
  dangerTint: string;
  /** Hints and toasts, which stand out by swapping light and dark. */
  inverse: string;
  onInverse: string;
  accentOnInverse: string;
  scrim: string;
}

export type Tone = Exclude<keyof Palette, 'scheme'>;

const light: Palette = {
  scheme: 'light',
  background: '#F7F7F7',
  surface: '#FFFFFF',
  stage: '#ECEEEB',
  canvas: '#FFFFFF',
  fill: '#EAEAEA',
  raised: '#FFFFFF',
  tint: '#EBF0EA',
  hairline: '#E4E5E3',
  outline: '#808481',
  text: '#3C403D',
  muted: '#636764',
  accent: '#566852',
  onAccent: '#FFFFFF',
  danger: '#C22A39',
  dangerTint: '#FAEBEC',
  inverse: '#3C403D',
  onInverse: '#FFFFFF',
  accentOnInverse: '#CFE0CB',
  scrim: 'rgba(0, 0, 0, 0.42)',
};

const dark: Palette = {
  scheme: 'dark',
  background: '#151715',
  surface: '#1F221F',
  stage: '#0B0C0B',
  canvas: '#151715',
  fill: '#2D312D',
  raised: '#434843',
  tint: '#2A3529',
  hairline: '#303430',
  outline: '#7C827D',
  text: '#ECEFEC',
  muted: '#A9AFAA',
  accent: '#A2B59F',
  onAccent: '#14200F',
  danger: '#FF8F99',
  dangerTint: '#3B2528',
  inverse: '#ECEFEC',
  onInverse: '#151715',
  accentOnInverse: '#41533D',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

const amoled: Palette = {
  ...dark,
  background: '#000000',
  surface: '#000000',
  stage: '#000000',
  canvas: '#000000',
  fill: '#1C1C1C',
  raised: '#383838',
  tint: '#1B241A',
  hairline: '#2A2A2A',
  dangerTint: '#2B1618',
};

export const PALETTES: Record<ThemeName, Palette> = { light, dark, amoled };

/** The palette whose marks show on a `#RRGGBB` background. Green carries most of its brightness. */
export const paletteOn = (background: string): Palette =>
  parseInt(background.slice(3, 5), 16) < 128 ? dark : light;

/** Illustrations keep their colours in every theme. */
export const ART = {
  sage: '#758C71',
  mist: '#A2B59F',
  apricot: '#E8A87C',
  rose: '#C38D9E',
  sand: '#F6E4D3',
} as const;

/** Marks drawn over photos, which may be of any colour whatever the theme. */
export const OVER_PHOTO = {
  light: '#FFFFFF',
  shade: 'rgba(0, 0, 0, 0.68)',
  dim: 'rgba(0, 0, 0, 0.5)',
} as const;
