import type { Imaging } from '@/services/types';
import { wrap, type Remote } from 'comlink';

import { blobAt, cache } from './blobs';
import type { Bench } from './imagingWorker';

/** Decodes and encodes in workers, as a phone does off the JavaScript thread. */
export function createImaging(): Imaging {
  const parallel = Math.min(4, navigator.hardwareConcurrency);
  const hire = (): Remote<Bench> =>
    wrap(new Worker(new URL('./imagingWorker', window.location.href)));
  const idle = Array.from({ length: parallel }, hire);

  return {
    clearCache: async () => undefined,

    async decode(uri, longEdge) {
      const worker = idle.pop() ?? hire();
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
