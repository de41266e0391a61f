import { createCapture } from '@/services/device/capture';
import type { Capture } from '@/services/types';

import { cache, evict } from './blobs';

const viewShot = createCapture('data-uri');

/** The real capture, with its result put in the stand-in cache as a phone's is in a file. */
export const capture: Capture = {
  async take(view) {
    const { uri: data } = await viewShot.take(view);
    const uri = cache(await (await fetch(data)).blob());
    return { uri, release: () => evict(uri) };
  },
};
