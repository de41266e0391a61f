import { keyValue } from '@/services/device/keyValue';
import type { Services } from '@/services/types';

import { files } from './files';

/** The real key-value store and the stand-in files, failing as a phone does when there is no room. */
export function createDisk({ full }: { full: boolean }): Pick<Services, 'keyValue' | 'files'> {
  async function write<T>(attempt: () => Promise<T>): Promise<T> {
    const noSpace = new Error('No space left on device');
    if (full) throw noSpace;
    return attempt().catch((error: Error) => {
      throw error.name === 'QuotaExceededError' ? noSpace : error;
    });
  }

  return {
    keyValue: { ...keyValue, set: (...entry) => write(() => keyValue.set(...entry)) },
    files: {
      ...files,
      store: (...file) => write(() => files.store(...file)),
      move: (...file) => write(() => files.move(...file)),
      freeBytes: full ? async () => 0 : files.freeBytes,
    },
  };
}
