import type { ViewStyle } from 'react-native';

import type { Rect } from '@/collage/model';

type AbsoluteRect = Pick<ViewStyle, 'position' | 'left' | 'top' | 'width' | 'height'>;

/** The style that puts a view at a rectangle. */
export const absoluteRect = ({ x, y, width, height }: Rect): AbsoluteRect => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});
