import type { ViewStyle } from 'react-native';

import type { Rect } from '@/collage/model';

type Placed = Pick<ViewStyle, 'position' | 'left' | 'top' | 'width' | 'height'>;

/** The style that puts a view at a rectangle. */
export const placed = ({ x, y, width, height }: Rect): Placed => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});
