import pLimit from 'p-limit';

import type { Photo } from '@/collage/model';

import { withDeadline } from './deadline';
import { ensureWhole } from './disk';
import { ignore } from './failure';
import type { Decoded, Encoding, Services } from './types';

type Work<T> = (picture: Omit<Decoded, 'release'>) => Promise<T>;

/** Every decode goes through here: a bounded number at once, always released, each cut verified. */
export interface DecodeQueue {
  parallel: number;
  withImage<T>(uri: string, longEdge: number | undefined, work: Work<T>): Promise<T>;
}

export const encodingFor = ({ alpha }: Pick<Photo, 'alpha'>, quality: number): Encoding =>
  alpha ? { format: 'png' } : { format: 'jpeg', quality };

export function createDecodeQueue({ imaging, files }: Services): DecodeQueue {
  const limit = pLimit(imaging.parallel);

  async function run<T>(uri: string, longEdge: number | undefined, work: Work<T>): Promise<T> {
    const decoded = await imaging.decode(uri, longEdge);
    const cut: Decoded['cut'] = async (region, size, encoding) => {
      const result = await decoded.cut(region, size, encoding);
      try {
        await ensureWhole(files, result, encoding.format);
        return result;
      } catch (error) {
        await files.discard(result).catch(ignore);
        throw error;
      }
    };
    try {
      return await work({ width: decoded.width, height: decoded.height, cut });
    } finally {
      decoded.release();
    }
  }

  return {
    parallel: imaging.parallel,
    withImage: (uri, longEdge, work) => limit(() => withDeadline(run(uri, longEdge, work))),
  };
}
