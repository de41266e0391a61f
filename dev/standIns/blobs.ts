/** The browser's cache folder: blobs behind object URLs. */
const cached = new Set<string>();
/** Reading an object URL takes a round trip to the browser process, so each is read only once. */
const blobs = new Map<string, Blob>();

export function cache(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  cached.add(uri);
  blobs.set(uri, blob);
  return uri;
}

export function evict(uri: string): void {
  cached.delete(uri);
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}

export function evictAll(): void {
  cached.forEach(evict);
  blobs.clear();
}

export async function blobAt(uri: string): Promise<Blob> {
  const blob = blobs.get(uri) ?? (await (await fetch(uri)).blob());
  blobs.set(uri, blob);
  return blob;
}

/** A blob that `Files.label` has named. */
export const fileAt = async (uri: string): Promise<File> => (await blobAt(uri)) as File;
