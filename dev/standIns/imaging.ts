import { wrap, type Remote } from 'comlink';

import { imaging } from '@/services/device/imaging';
import type { Imaging } from '@/services/types';

import { blobAt, cache } from './blobs';
import type { ImagingWorker } from './imagingWorker';

/** Decodes and encodes in workers, as a phone does off the JavaScript thread. */
export function createImaging(): Imaging {
  const startWorker = (): Remote<ImagingWorker> =>
    wrap(new Worker(new URL('./imagingWorker', window.location.href)));
  const idle = Array.from({ length: 4 }, startWorker);

  return {
    ...imaging,

    async decode(uri, longEdge) {
      const worker = idle.pop() ?? startWorker();
      const release = (): void => {
        void worker.close();
        idle.push(worker);
      };
      try {
        return {
          ...(await worker.open(await blobAt(uri), longEdge)),
          cut: async (region, size, encoding) => cache(await worker.cut(region, size, encoding)),
          release,
        };
      } catch (error) {
        release();
        throw error;
      }
    },
  };
}
