import { Platform } from 'react-native';

import { phone, writePicture } from './state';

const android = Platform.OS === 'android';

function permission(writeOnly) {
  const granted =
    ['all', 'limited'].includes(phone.access) || (!!writeOnly && phone.access === 'add-only');
  return {
    granted,
    accessPrivileges: !granted
      ? 'none'
      : phone.access === 'limited' && !writeOnly
        ? 'limited'
        : 'all',
  };
}

function needs(allowed) {
  if (!allowed) throw new Error('Missing permissions');
}

/** `phone.gallery` holds "album/file" for each saved picture. */
function createAsset(uri, folder) {
  needs(android ? phone.api >= 30 || phone.access === 'all' : permission(true).granted);
  const name = uri.split('/').at(-1);
  return { name, index: phone.gallery.push(`${folder}/${name}`) - 1 };
}

const iosAlbum = (title) => ({
  async add([{ name, index }]) {
    if (phone.sharedAlbums.includes(title)) throw new Error('The operation couldn’t be completed.');
    phone.gallery[index] = `${title}/${name}`;
  },
});

export const mediaLibrary = {
  getPermissionsAsync: async (writeOnly) => permission(writeOnly),
  async requestPermissionsAsync(writeOnly) {
    phone.prompts += 1;
    return permission(writeOnly);
  },
  Asset: {
    // iOS saves the picture first, and adds it to the album in a second change.
    async create(uri, album) {
      const asset = createAsset(uri, android ? 'DCIM' : 'Recents');
      await album?.add([asset]);
      return asset;
    },
  },
  Album: {
    async get(title) {
      needs(phone.access === 'all');
      return [...phone.albums, ...phone.sharedAlbums].includes(title) ? iosAlbum(title) : null;
    },
    async create(title, [source]) {
      if (android) return createAsset(source, `Pictures/${title}`);
      needs(phone.access === 'all');
      const asset = typeof source === 'string' ? createAsset(source, 'Recents') : source;
      phone.albums.push(title);
      await iosAlbum(title).add([asset]);
    },
  },
};

const resultOf = (picks) =>
  picks.length === 0
    ? { canceled: true, assets: null }
    : {
        canceled: false,
        assets: picks.map((pick) => ({
          type: 'image',
          mimeType: 'image/jpeg',
          uri: writePicture('ImagePicker', pick),
          ...pick,
          ...pick.reported,
        })),
      };

const pickerPermission = async () =>
  android && phone.api >= 33 ? { granted: true } : permission(false);

export const imagePicker = {
  getMediaLibraryPermissionsAsync: pickerPermission,
  requestMediaLibraryPermissionsAsync: pickerPermission,
  async launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit }) {
    if (phone.isPickerOpen) return resultOf([]);
    if (phone.launcher === 'unregistered')
      throw new Error('Attempting to launch an unregistered ActivityResultLauncher with contract');
    if (phone.launcher === 'destroyed') {
      // The result waits under a key that nothing listens to any more.
      phone.isPickerOpen = true;
      return new Promise(() => {});
    }
    return resultOf(phone.picks.slice(0, allowsMultipleSelection ? selectionLimit || Infinity : 1));
  },
};
