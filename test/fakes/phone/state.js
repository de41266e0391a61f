import { File, Paths } from 'expo-file-system';

/** What the fakes of the native libraries share. Each behaves as its Kotlin and Swift do. */
export const phone = {};

export const resetPhone = (changes) =>
  Object.assign(phone, {
    /** iOS: all, limited, add-only or none. Android: all or none, for the storage permissions. */
    access: 'all',
    api: 34,
    diskFull: false,
    prompts: 0,
    /** How long a decode, a render or a capture takes. At 0 it needs no timer. */
    nativeMs: 0,
    unreleased: new Set(),
    steps: [],
    /** Each decode: its URI, the pixels it read, and whether it read them from Glide's lossy copy. */
    decodes: [],
    /** How many decodes are under way, and the most there have been. */
    decoding: { now: 0, peak: 0 },
    /** The bytes of the bitmaps that something still refers to, and the most there have been. */
    bitmapBytes: { now: 0, peak: 0 },
    imageDiskCache: new Set(),
    imageMemoryCache: [],
    picks: [],
    /** Android's picker: ready, unregistered, or destroyed if the activity dies under the next pick. */
    launcher: 'ready',
    isPickerOpen: false,
    albums: [],
    /** The albums that iOS lets no app add to. */
    sharedAlbums: [],
    gallery: [],
    ...changes,
  });

const ENDS = {
  jpeg: { start: [0xff, 0xd8], end: [0xff, 0xd9] },
  png: { start: [0x89, 0x50], end: [0xae, 0x42, 0x60, 0x82] },
};
/** What each file shows once decoded. Its index is in its bytes, so that it survives a move. */
const pictures = [];

/** With a full disk the file is cut short and no one says so, as on Android. */
export function writePicture(folder, picture, format = 'jpeg') {
  const index = pictures.push(picture) - 1;
  const { start, end } = ENDS[format];
  const file = new File(Paths.cache, folder, `${index}.${picture?.extension ?? 'jpg'}`);
  file.create({ intermediates: true });
  file.write(Uint8Array.of(...start, index >> 8, index, ...(phone.diskFull ? [] : end)));
  return file.uri;
}

export function pictureAt(uri) {
  const [, , high, low] = new File(uri).bytesSync();
  return pictures[high * 256 + low];
}

export function count(gauge, change) {
  gauge.now += change;
  gauge.peak = Math.max(gauge.peak, gauge.now);
}

export const nativeWork = () =>
  phone.nativeMs && new Promise((resolve) => setTimeout(resolve, phone.nativeMs));

export function nativeObject(object, onRelease) {
  object.release = () => phone.unreleased.delete(object) && onRelease();
  phone.unreleased.add(object);
  return object;
}
