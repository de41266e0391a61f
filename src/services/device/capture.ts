import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Capture } from '../types';

export const createCapture = (result: 'tmpfile' | 'data-uri'): Capture => ({
  async take(view) {
    // No width or height: both platforms would resample. iOS's default way of drawing can leave a
    // large view blank and still report success, hence `useRenderInContext`.
    const taken = await captureRef(view, {
      result,
      format: 'jpg',
      quality: 1,
      useRenderInContext: true,
    });
    return {
      // iOS gives a bare path, and releases only that.
      uri: taken.startsWith('/') ? `file://${taken}` : taken,
      release: () => releaseCapture(taken),
    };
  },
});
