import { reloadAppAsync } from 'expo';
import {
  getMediaLibraryPermissionsAsync,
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

let picksPending = 0;

export const picker: Picker = {
  // Limited access is reported as granted; the system then decides what the picker offers.
  requestAccess: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  hasAccess: async () => (await getMediaLibraryPermissionsAsync()).granted,

  async pick(limit) {
    picksPending += 1;
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        selectionLimit: limit,
        orderedSelection: true,
        // Anything less makes Android decode each photo at full size and encode it again.
        quality: 1,
      });
      return assets?.map(toPicked) ?? [];
    } catch (error) {
      // Once Android has recreated the activity, every pick fails like this until a reload.
      if (String(error).includes('unregistered ActivityResultLauncher')) await reloadAppAsync();
      throw error;
    } finally {
      picksPending -= 1;
    }
  },

  // If Android destroys the activity under an open picker, that pick never settles, and
  // expo-image-picker answers every later one with "cancelled".
  async recover() {
    if (picksPending > 0) await reloadAppAsync();
  },
};
