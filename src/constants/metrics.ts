export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { sm: 6, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const SHADOW = {
  card: '0 1px 4px rgba(0, 0, 0, 0.07)',
  canvas: '0 2px 12px rgba(0, 0, 0, 0.12)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.22)',
} as const;

/** The tinted shape behind an icon. */
export const ICON_BOX = {
  width: 36,
  height: 36,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;
/** Around a thumbnail or a suggested layout, for the ring that marks the chosen one. */
export const RING_ROOM = 4;
/** Forms and sheets stop growing here on a tablet. */
export const COLUMN_WIDTH = 560;
export const FADE_MS = 200;
