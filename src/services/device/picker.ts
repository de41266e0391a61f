import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { PickedPhoto, Picker } from '../types';

const toPicked = ({
  uri,
  fileName,
  type,
  mimeType,
  width,
  height,
}: ImagePickerAsset): PickedPhoto => ({
  uri,
  name: fileName ?? null,
  // iOS knows no MIME type for some pictures that it decodes, such as a camera's raw files.
  mimeType: mimeType ?? (type === 'image' ? 'image/raw' : null),
  size: width > 0 && height > 0 ? { width, height } : null,
});

export const picker: Picker = {
  // Limited access is reported as granted; the system then decides what the picker offers.
  requestAccess: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  hasAccess: async () => (await getMediaLibraryPermissionsAsync()).granted,

  async pick(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: limit,
      orderedSelection: true,
      // Anything less makes Android decode each photo at full size and encode it again.
      quality: 1,
    });
    return assets?.map(toPicked) ?? [];
  },

  async interrupted() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && result.assets ? result.assets.map(toPicked) : [];
  },
};
