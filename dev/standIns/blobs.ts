/** The browser's cache folder: blobs behind object URLs. */
const cached = new Map<string, Blob>();

export function cache(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  cached.set(uri, blob);
  return uri;
}

export function evict(uri: string): void {
  cached.delete(uri);
  URL.revokeObjectURL(uri);
}

export const evictAll = (): void => [...cached.keys()].forEach(evict);

export const blobAt = async (uri: string): Promise<Blob> =>
  cached.get(uri) ?? (await fetch(uri)).blob();

/** A blob that `Files.label` has named. */
export const fileAt = async (uri: string): Promise<File> => (await blobAt(uri)) as File;
