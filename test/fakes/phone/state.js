import { File, Paths } from 'expo-file-system';

import { JPEG } from '../disk';

/** What the fakes of the native libraries share. Each behaves as its Kotlin and Swift do. */
export const phone = {};

let serial = 0;

export const resetPhone = (changes) =>
  Object.assign(phone, {
    /** iOS: all, limited, add-only or none. Android: all or none, for the storage permissions. */
    access: 'all',
    api: 34,
    diskFull: false,
    prompts: 0,
    /** By URI, what a file shows once it is decoded. */
    pictures: new Map(),
    unreleased: new Set(),
    steps: [],
    picks: [],
    albums: [],
    gallery: [],
    ...changes,
  });

/** With a full disk the file is cut short and no one says so, as on Android. */
export function writePicture(folder, picture, bytes = JPEG) {
  const file = new File(Paths.cache, folder, `${++serial}.jpg`);
  file.create({ intermediates: true });
  file.write(Uint8Array.from(phone.diskFull ? bytes.slice(0, -2) : bytes));
  phone.pictures.set(file.uri, picture);
  return file.uri;
}

export function nativeObject(fields) {
  const object = { ...fields, release: () => phone.unreleased.delete(object) };
  phone.unreleased.add(object);
  return object;
}
