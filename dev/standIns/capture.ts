import { createCapture } from '@/services/device/capture';
import type { Capture } from '@/services/types';

import { cache, evict } from './blobs';

const viewShot = createCapture('data-uri');

/** In a browser, view-shot first copies the whole page, less the elements that carry this. */
const IGNORE = 'data-html2canvas-ignore';

function siblingsUpToBody(element: Element): Element[] {
  const parent = element.parentElement;
  if (!parent || element === document.body) return [];
  return [
    ...[...parent.children].filter((sibling) => sibling !== element),
    ...siblingsUpToBody(parent),
  ];
}

/** The real capture, with its result put in the stand-in cache as a phone's is in a file. */
export const capture: Capture = {
  async take(view) {
    const others = siblingsUpToBody(view as unknown as Element);
    const leaveOut = (out: boolean): void =>
      others.forEach((other) => other.toggleAttribute(IGNORE, out));
    leaveOut(true);
    const { uri: data } = await viewShot.take(view).finally(() => leaveOut(false));
    const bytes = Uint8Array.fromBase64(data.slice(data.indexOf(',') + 1));
    const uri = cache(new Blob([bytes], { type: 'image/jpeg' }));
    return { uri, release: () => evict(uri) };
  },
};
