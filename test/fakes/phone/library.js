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

function add(uri, album) {
  needs(android ? phone.api >= 30 || phone.access === 'all' : permission(true).granted);
  phone.gallery.push(`${album}/${uri.split('/').at(-1)}`);
}

export const mediaLibrary = {
  getPermissionsAsync: async (writeOnly) => permission(writeOnly),
  async requestPermissionsAsync(writeOnly) {
    phone.prompts += 1;
    return permission(writeOnly);
  },
  Asset: { create: async (uri, album) => add(uri, album?.name ?? (android ? 'DCIM' : 'Recents')) },
  Album: {
    async get(name) {
      needs(phone.access === 'all');
      return phone.albums.includes(name) ? { name } : null;
    },
    async create(name, [uri]) {
      if (android) return add(uri, `Pictures/${name}`);
      needs(phone.access === 'all');
      phone.albums.push(name);
      add(uri, name);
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
        })),
      };

const pickerPermission = async () =>
  android && phone.api >= 33 ? { granted: true } : permission(false);

export const imagePicker = {
  getMediaLibraryPermissionsAsync: pickerPermission,
  requestMediaLibraryPermissionsAsync: pickerPermission,
  launchImageLibraryAsync: async ({ allowsMultipleSelection, selectionLimit }) =>
    resultOf(phone.picks.slice(0, allowsMultipleSelection ? selectionLimit || Infinity : 1)),
  getPendingResultAsync: async () =>
    android && phone.picks.length > 0 ? resultOf(phone.picks.splice(0)) : null,
};
