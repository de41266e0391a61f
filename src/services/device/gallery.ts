import { Album, Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { Destination, Gallery } from '../types';

const ANDROID_FOLDER = 'Dozen';
const IOS_ALBUM = 'Pictures';
const ANDROID_11 = 30;

const android: Gallery = {
  // From Android 11 an app adds its own pictures freely, and asking would only show a prompt.
  requestAccess: async () =>
    Number(Platform.Version) >= ANDROID_11 || (await requestPermissionsAsync(false, [])).granted,

  // `Asset.create` would land in DCIM. This writes to Pictures/Dozen, whether or not it exists.
  async save(uri) {
    await Album.create(ANDROID_FOLDER, [uri]);
    return 'pictures';
  },
};

/** Can fail, since the album of that name may be a shared or a synced one. */
async function addToAlbum(asset: Asset): Promise<Destination> {
  // Albums need full access to the library, which saving alone is no reason to ask for.
  if ((await getPermissionsAsync(false)).accessPrivileges !== 'all') return 'photos';
  // Creating an album always adds another, even under a name that exists.
  const album = await Album.get(IOS_ALBUM);
  await (album ? album.add([asset]) : Album.create(IOS_ALBUM, [asset]));
  return 'pictures';
}

const ios: Gallery = {
  requestAccess: async () => (await requestPermissionsAsync(true)).granted,

  async save(uri) {
    // The picture is saved whether or not the album takes it, and a retry would save it twice.
    const asset = await Asset.create(uri);
    return addToAlbum(asset).catch(() => 'photos');
  },
};

export const gallery: Gallery = Platform.OS === 'android' ? android : ios;
