import { Semaphore } from 'async-mutex';

import type { Photo, Size } from '@/collage/model';
import { clamp } from '@/collage/rect';
import { bitmapBytes, decodeBytes, limitDecodeEdge } from '@/collage/renditions';

import { createDeadline } from './deadline';
import { ensureWhole } from './disk';
import { ignore } from './failure';
import type { Decoded, Encoding, Services } from './types';

const BUDGET_BYTES = 120e6;
const MAX_AT_ONCE = 4;

export type DecodedImage = Omit<Decoded, 'release'>;

interface DecodeRequest {
  uri: string;
  /** The file's size in pixels. Without it the cost is unknown, and the decode runs alone. */
  size: Size | null;
  /** The most detail that is needed. Without it the picture is decoded whole. */
  longEdge?: number;
  /** The size that will be cut, where that can be larger than the decoded picture. */
  output?: Size;
  /** A request that is aborted before its turn rejects without decoding. */
  signal?: AbortSignal;
}

type Work<T> = (image: DecodedImage) => Promise<T>;

/**
 * Every decode goes through here, in order and under one memory budget: small ones run together
 * and a large one alone. Each is released, and each file cut from it is verified.
 */
export interface DecodeQueue {
  withImage<T>(request: DecodeRequest, work: Work<T>): Promise<T>;
}

export const encodingFor = ({ alpha }: Pick<Photo, 'alpha'>, quality: number): Encoding =>
  alpha ? { format: 'png' } : { format: 'jpeg', quality };

function costOf({ size, longEdge, output }: DecodeRequest): number {
  const bytes = size ? decodeBytes(size, longEdge) + (output ? bitmapBytes(output) : 0) : Infinity;
  return clamp(bytes, BUDGET_BYTES / MAX_AT_ONCE, BUDGET_BYTES);
}

function limited(request: DecodeRequest, maxPixels: number): DecodeRequest {
  const { size, longEdge } = request;
  return size && longEdge
    ? { ...request, longEdge: limitDecodeEdge(size, longEdge, maxPixels) }
    : request;
}

export function createDecodeQueue({ imaging, files, system }: Services): DecodeQueue {
  const budget = new Semaphore(BUDGET_BYTES);
  const withDeadline = createDeadline(system);

  async function run<T>({ uri, longEdge, signal }: DecodeRequest, work: Work<T>): Promise<T> {
    if (signal?.aborted) throw new Error('The decode was cancelled');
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
    withImage(asked, work) {
      const request = limited(asked, imaging.maxPixels());
      return budget.runExclusive(() => withDeadline(run(request, work)), costOf(request));
    },
  };
}
